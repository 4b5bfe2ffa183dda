import { Header } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';

export function GalleriesScreen() {
  return (
    <Screen>
      <Header title="Galleries" />
    </Screen>
  );
}

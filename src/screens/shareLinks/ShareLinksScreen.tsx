import { Header } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';

export function ShareLinksScreen() {
  return (
    <Screen>
      <Header title="Share links" />
    </Screen>
  );
}

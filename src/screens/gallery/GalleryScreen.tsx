import { Header } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';

export function GalleryScreen() {
  return (
    <Screen>
      <Header title="Gallery" />
    </Screen>
  );
}

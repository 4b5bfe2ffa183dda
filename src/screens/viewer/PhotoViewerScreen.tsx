import { Header } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';

export function PhotoViewerScreen() {
  return (
    <Screen>
      <Header title="Photo" />
    </Screen>
  );
}

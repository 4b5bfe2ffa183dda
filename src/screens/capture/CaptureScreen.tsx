import { Header } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';

export function CaptureScreen() {
  return (
    <Screen>
      <Header title="Capture" />
    </Screen>
  );
}

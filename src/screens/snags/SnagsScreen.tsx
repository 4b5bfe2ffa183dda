import { Header } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';

export function SnagsScreen() {
  return (
    <Screen>
      <Header title="Snags" />
    </Screen>
  );
}

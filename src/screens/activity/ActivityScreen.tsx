import { Header } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';

export function ActivityScreen() {
  return (
    <Screen>
      <Header title="Activity" />
    </Screen>
  );
}

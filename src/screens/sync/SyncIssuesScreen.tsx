import { Header } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';

export function SyncIssuesScreen() {
  return (
    <Screen>
      <Header title="Sync issues" />
    </Screen>
  );
}

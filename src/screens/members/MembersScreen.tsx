import { Header } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';

export function MembersScreen() {
  return (
    <Screen>
      <Header title="Members" />
    </Screen>
  );
}

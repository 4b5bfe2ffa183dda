import { Header } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';

export function SignOffHistoryScreen() {
  return (
    <Screen>
      <Header title="Sign-offs" />
    </Screen>
  );
}

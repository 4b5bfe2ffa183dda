import { Header } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';

export function SignOffScreen() {
  return (
    <Screen>
      <Header title="Sign off" />
    </Screen>
  );
}

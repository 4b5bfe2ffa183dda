import { Header } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';

export function AccountScreen() {
  return (
    <Screen>
      <Header title="Account" />
    </Screen>
  );
}

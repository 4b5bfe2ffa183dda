import type { ReactNode } from 'react';

import { useAccountRefresh } from '@/hooks/useAccountRefresh';
import { AccountContext } from '@/hooks/useSession';
import type { Account } from '@/store/sessionStorage';

export function SignedInProviders({
  account,
  children,
}: {
  account: Account;
  children: ReactNode;
}) {
  useAccountRefresh(account.user.id);
  return <AccountContext value={account}>{children}</AccountContext>;
}

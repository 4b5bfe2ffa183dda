import pLimit from 'p-limit';

import type { Device } from '@/device/types';
import type { Membership, User } from '@/types/api';

const TOKEN_KEY = 'session.token';
const ACCOUNT_KEY = 'session/account';

/** What the app knows about the signed-in user. It is cached so that the app opens offline. */
export interface Account {
  user: User;
  /** Active memberships and pending invitations. */
  memberships: Membership[];
  /** The user's last choice. It may name an organisation that they have since left. */
  selectedOrgId?: string;
  needsDisplayName?: boolean;
}

export interface StoredSession {
  token: string;
  account: Account;
}

/** Keeps the token in secure storage and the account beside the records. Calls run in order. */
export function createSessionStorage({
  storage,
  secureStorage,
}: Pick<Device, 'storage' | 'secureStorage'>) {
  const enqueue = pLimit(1);
  const writeAccount = (account: Account) => storage.setItem(ACCOUNT_KEY, JSON.stringify(account));

  return {
    /** The iOS keychain outlives an uninstall, so a token alone is not a session. */
    read: () =>
      enqueue(async (): Promise<StoredSession | undefined> => {
        const token = await secureStorage.getItem(TOKEN_KEY);
        const accountJson = await storage.getItem(ACCOUNT_KEY);
        return token && accountJson ? { token, account: JSON.parse(accountJson) } : undefined;
      }),
    /** Removes the account first, so a crash cannot pair one user's token with another's queue. */
    write: ({ token, account }: StoredSession) =>
      enqueue(async () => {
        await storage.removeItem(ACCOUNT_KEY);
        await secureStorage.setItem(TOKEN_KEY, token);
        await writeAccount(account);
      }),
    writeToken: (token: string) => enqueue(() => secureStorage.setItem(TOKEN_KEY, token)),
    writeAccount: (account: Account) => enqueue(() => writeAccount(account)),
    clear: () =>
      enqueue(() =>
        Promise.allSettled([secureStorage.removeItem(TOKEN_KEY), storage.removeItem(ACCOUNT_KEY)]),
      ),
  };
}

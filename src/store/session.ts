import type { AxiosAdapter } from 'axios';
import { jwtDecode } from 'jwt-decode';
import { createStore } from 'zustand';

import { endSession, refreshSession, verifySignIn } from '@/api/auth';
import { createApiClient } from '@/api/client';
import { getMe } from '@/api/me';
import type { Device } from '@/device/types';
import type { Membership, Schemas } from '@/types/api';

import { createSessionStorage, type Account } from './sessionStorage';

/** A token lasts 30 days, so one in use is renewed about weekly. */
const RENEWAL_WINDOW_MS = 23 * 24 * 60 * 60 * 1000;

export interface SessionState {
  /** False until the stored session has been read. */
  isRestored: boolean;
  token?: string;
  account?: Account;
  /** The address of the user whose session the server ended. */
  expiredEmail?: string;
}

/** The selected membership, else the first active one. Undefined if the user has none. */
export function getCurrentMembership({
  memberships,
  selectedOrgId,
}: Account): Membership | undefined {
  const activeMemberships = memberships.filter(({ status }) => status === 'active');
  return activeMemberships.find(({ orgId }) => orgId === selectedOrgId) ?? activeMemberships[0];
}

/** Owns who is signed in, and the API client that acts as them. It never touches the op queue. */
export function createSession(device: Device, adapter?: AxiosAdapter) {
  const storage = createSessionStorage(device);
  const store = createStore<SessionState>(() => ({ isRestored: false }));
  const client = createApiClient({
    baseUrl: device.apiUrl,
    adapter,
    getToken: () => store.getState().token,
    onUnauthorised: () => void clear(store.getState().account?.user.email),
  });

  async function clear(expiredEmail?: string) {
    store.setState({ isRestored: true, expiredEmail }, true);
    await storage.clear();
  }

  /** Does not check the token's expiry: with no signal, the user must be able to keep working. */
  async function restore() {
    if (store.getState().token) return;
    // The keychain refuses reads while the phone is locked. The next call tries again.
    const storedSession = await storage.read().catch(() => undefined);
    if (!store.getState().token) store.setState({ isRestored: true, ...storedSession });
  }

  async function signIn(credentials: Schemas['SignInVerification']) {
    const { token, isNewUser } = await verifySignIn(client, credentials);
    const me = await getMe({ ...client, getToken: () => token });
    const session = { token, account: { ...me, needsDisplayName: isNewUser } };
    await storage.write(session);
    revokeToken();
    store.setState({ isRestored: true, ...session }, true);
  }

  /** Best effort, so signing out works offline. An unrevoked token expires by itself. */
  function revokeToken() {
    if (store.getState().token) endSession(client).catch(() => undefined);
  }

  async function signOut() {
    revokeToken();
    await clear();
  }

  function updateAccount(getChanges: (account: Account) => Partial<Account>) {
    const { account } = store.getState();
    if (!account) return;
    const updatedAccount = { ...account, ...getChanges(account) };
    if (JSON.stringify(updatedAccount) === JSON.stringify(account)) return;
    store.setState({ account: updatedAccount });
    // The server holds the same data, so a failed write leaves only a stale cache.
    storage.writeAccount(updatedAccount).catch(() => undefined);
  }

  async function renewToken() {
    const { token } = store.getState();
    if (!token || (jwtDecode(token).exp ?? 0) * 1000 - Date.now() > RENEWAL_WINDOW_MS) return;
    const renewal = await refreshSession(client);
    if (store.getState().token !== token) return;
    store.setState({ token: renewal.token });
    await storage.writeToken(renewal.token);
  }

  /** Reloads the user and memberships. A response that a local change has overtaken is dropped. */
  async function refresh() {
    const { account } = store.getState();
    const me = await getMe(client);
    if (store.getState().account === account) updateAccount(() => me);
    await renewToken();
    return me;
  }

  return { store, client, restore, signIn, signOut, updateAccount, refresh };
}

import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import { getCurrentMembership } from '@/store/session';
import type { Account } from '@/store/sessionStorage';
import type { Membership } from '@/types/api';

import { useServices } from './useServices';

export const AccountContext = createContext<Account | null>(null);

export function useSessionState() {
  return useStore(useServices().session.store);
}

/** The signed-in user and their memberships. For screens that exist only while signed in. */
export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (!account) throw new Error('useAccount requires a signed-in user.');
  return account;
}

/** The user's membership of the organisation that the screens show. */
export function useCurrentMembership(): Membership {
  const membership = getCurrentMembership(useAccount());
  if (!membership) throw new Error('useCurrentMembership requires an active membership.');
  return membership;
}

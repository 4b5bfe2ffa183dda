import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import { getCurrentMembership } from '@/store/session';
import type { Account } from '@/store/sessionStorage';
import type { Workspace } from '@/store/workspace';
import type { Membership } from '@/types/api';

import { useServices } from './useServices';

export const SignedInUserContext = createContext<{ account: Account; workspace: Workspace } | null>(
  null,
);

export function useSessionState() {
  return useStore(useServices().session.store);
}

/** For components that exist only while a user is signed in, with or without an organisation. */
export function useSignedInUser() {
  const signedInUser = useContext(SignedInUserContext);
  if (!signedInUser) throw new Error('useSignedInUser requires a signed-in user.');
  return signedInUser;
}

export function useAccount(): Account {
  return useSignedInUser().account;
}

/** The user's membership of the organisation that the screens show. */
export function useCurrentMembership(): Membership {
  const membership = getCurrentMembership(useAccount());
  if (!membership) throw new Error('useCurrentMembership requires an active membership.');
  return membership;
}

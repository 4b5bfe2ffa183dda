import { useStore } from 'zustand';

import { hasErrorCode } from '@/api/errors';
import { deleteMe, updateMe } from '@/api/me';
import type { Schemas } from '@/types/api';
import { UserFacingError } from '@/utils/describeError';

import { useServices } from './useServices';
import { useSignedInUser } from './useSession';

const LAST_OWNER_MESSAGE =
  "You're the only owner of an organisation that has other members. Make one of them an owner first.";

/** Changes that wait to be sent or are in Sync issues, in all of the user's organisations. */
export function useUnsentChangeCount(): number {
  return useStore(
    useSignedInUser().workspace.status,
    (status) => status.pendingCount + status.issueCount,
  );
}

export function useAccountActions() {
  const { client, session } = useServices();
  const { workspace } = useSignedInUser();
  return {
    async updateProfile(changes: Schemas['UserUpdate']) {
      const user = await updateMe(client, changes);
      // Another user may have signed in while the request ran.
      session.updateAccount((account) => (account.user.id === user.id ? { user } : {}));
    },

    dismissNamePrompt: () => session.updateAccount(() => ({ needsDisplayName: false })),

    /** Removes the user's data from the phone only when the server is known to have all of it. */
    async signOut() {
      const { pendingCount, issueCount, lastSyncedAt } = workspace.status.getState();
      await session.signOut();
      if (lastSyncedAt && pendingCount + issueCount === 0) await workspace.removeLocalData();
    },

    async deleteAccount() {
      await deleteMe(client).catch((error: unknown) => {
        throw hasErrorCode(error, 'lastOwner') ? new UserFacingError(LAST_OWNER_MESSAGE) : error;
      });
      await session.signOut();
      await workspace.removeLocalData();
    },
  };
}

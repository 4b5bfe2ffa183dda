import { deleteMe, updateMe } from '@/api/me';
import type { Schemas } from '@/types/api';

import { useServices } from './useServices';

export function useAccountActions() {
  const { client, session } = useServices();
  return {
    async updateProfile(changes: Schemas['UserUpdate']) {
      const user = await updateMe(client, changes);
      session.updateAccount(() => ({ user }));
    },
    dismissNamePrompt: () => session.updateAccount(() => ({ needsDisplayName: false })),
    signOut: session.signOut,
    async deleteAccount() {
      await deleteMe(client);
      await session.signOut();
    },
  };
}

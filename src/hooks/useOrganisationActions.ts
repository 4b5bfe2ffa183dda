import { acceptInvitation, removeMember } from '@/api/members';
import { createOrganisation, updateOrganisation } from '@/api/organisations';
import type { Membership, Schemas } from '@/types/api';

import { useServices } from './useServices';

/** Changes to the user's own memberships. All but `switchTo` need a connection. */
export function useOrganisationActions() {
  const { client, session } = useServices();

  function switchTo(orgId: string) {
    session.updateAccount(() => ({ selectedOrgId: orgId }));
  }

  function updateMembership(orgId: string, changes: Partial<Membership>) {
    session.updateAccount(({ memberships }) => ({
      memberships: memberships.map((other) =>
        other.orgId === orgId ? { ...other, ...changes } : other,
      ),
    }));
  }

  return {
    switchTo,

    async create(name: string) {
      const organisation = await createOrganisation(client, name);
      const me = await session.refresh();
      session.updateAccount(() => ({ ...me, selectedOrgId: organisation.id }));
    },

    async update(orgId: string, changes: Schemas['OrganisationUpdate']) {
      const { name, logoBlobKey } = await updateOrganisation(client, orgId, changes);
      updateMembership(orgId, { orgName: name, orgLogoBlobKey: logoBlobKey });
    },

    async join({ id, orgId }: Membership) {
      updateMembership(orgId, await acceptInvitation(client, id));
      switchTo(orgId);
    },

    /** Leaves an organisation or declines its invitation. */
    async leave({ id, orgId }: Membership) {
      await removeMember(client, { orgId, membershipId: id });
      session.updateAccount(({ memberships }) => ({
        memberships: memberships.filter((other) => other.id !== id),
      }));
    },
  };
}

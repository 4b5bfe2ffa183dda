import { useQuery, useQueryClient } from '@tanstack/react-query';

import {
  inviteMember,
  listMembers,
  removeMember,
  resendInvitation,
  updateMemberRole,
} from '@/api/members';
import { ROLES } from '@/constants/roles';
import type { Role, Schemas } from '@/types/api';
import type { Member, ShareLink } from '@/types/records';
import { isLinkExpired } from '@/utils/shareLinks';
import { sortNaturally } from '@/utils/text';

import { useMembers, useShareLinks } from './useRecords';
import { useServices } from './useServices';
import { useCurrentOrganisation } from './useWorkspace';

const TEAM_QUERY_KEY = 'team';

/**
 * The server's list, so a change shows without waiting behind queued uploads. The synced members
 * stand in while it loads and when there is no signal.
 */
export function useTeam() {
  const { client } = useServices();
  const { orgId } = useCurrentOrganisation();
  const syncedMembers = useMembers();
  const { data, error, refetch } = useQuery({
    queryKey: [TEAM_QUERY_KEY, orgId, syncedMembers],
    queryFn: () => listMembers(client, orgId),
  });
  const team = sortNaturally<Member>(
    data ?? syncedMembers,
    ({ role, displayName, email }) => `${ROLES.indexOf(role)} ${displayName ?? email}`,
  );
  return {
    members: team.filter(({ status }) => status === 'active'),
    invitations: team.filter(({ status }) => status === 'invited'),
    error,
    reload: () => void refetch(),
  };
}

export function useActiveLinksOfMember({ userId }: Member): ShareLink[] {
  return useShareLinks().filter(
    (link) => link.createdBy === userId && !link.revoked && !isLinkExpired(link),
  );
}

/** An owner's changes to the team. They need a connection, and resolve once the list shows them. */
export function useTeamActions() {
  const { client, session } = useServices();
  const { orgId, userId, workspace, actions } = useCurrentOrganisation();
  const queryClient = useQueryClient();
  const getPath = ({ id }: Member) => ({ orgId, membershipId: id });

  async function reloadTeam() {
    void workspace.sync();
    await queryClient.invalidateQueries({ queryKey: [TEAM_QUERY_KEY] });
  }

  return {
    async invite(invitation: Schemas['MemberInvitation']) {
      await inviteMember(client, orgId, invitation);
      await reloadTeam();
    },
    async resend(invitation: Member) {
      await resendInvitation(client, getPath(invitation));
      await reloadTeam();
    },
    async changeRole(member: Member, role: Role) {
      await updateMemberRole(client, getPath(member), role);
      if (member.userId === userId) await session.refresh();
      await reloadTeam();
    },
    /** Also cancels an invitation. */
    async remove(member: Member, linksToRevoke: readonly ShareLink[]) {
      await removeMember(client, getPath(member));
      await actions.revokeShareLinks(linksToRevoke.map(({ id }) => id));
      await reloadTeam();
    },
  };
}

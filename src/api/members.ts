import type { Role, Schemas } from '@/types/api';

import { sendRequest, type ApiClient } from './client';

const MEMBERS_ROUTE = '/organisations/{orgId}/members';
const MEMBER_ROUTE = `${MEMBERS_ROUTE}/{membershipId}`;

type MemberPath = { orgId: string; membershipId: string };

export function listMembers(client: ApiClient, orgId: string) {
  return sendRequest(client, 'get', MEMBERS_ROUTE, { path: { orgId } });
}

export function inviteMember(client: ApiClient, orgId: string, body: Schemas['MemberInvitation']) {
  return sendRequest(client, 'post', MEMBERS_ROUTE, { path: { orgId }, body });
}

export function updateMemberRole(client: ApiClient, path: MemberPath, role: Role) {
  return sendRequest(client, 'patch', MEMBER_ROUTE, { path, body: { role } });
}

/** Also leaves an organisation, and cancels or declines an invitation. */
export function removeMember(client: ApiClient, path: MemberPath) {
  return sendRequest(client, 'delete', MEMBER_ROUTE, { path });
}

export function resendInvitation(client: ApiClient, path: MemberPath) {
  return sendRequest(client, 'post', `${MEMBER_ROUTE}/resend`, { path });
}

export function acceptInvitation(client: ApiClient, membershipId: string) {
  return sendRequest(client, 'post', '/invitations/{membershipId}/accept', {
    path: { membershipId },
  });
}

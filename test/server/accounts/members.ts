import { HttpError } from '../errors';
import type { RecordFields } from '../records/recordStore';
import { generateId, getTimestamp, type Organisation, type ServerState } from '../state';
import type { Schemas } from '../types';
import { parseInput } from '../validation';
import {
  deleteMember,
  listMemberships,
  presentMembership,
  requireOtherOwner,
  requireOwner,
  saveActiveMember,
} from './memberships';
import { normaliseEmail } from './users';

interface MemberRequest {
  user: Schemas['User'];
  params: { orgId: string; membershipId: string };
  body: unknown;
}

function requireMember(organisation: Organisation, membershipId: string): Schemas['Member'] {
  const member = organisation.records.find('members', membershipId);
  if (!member) throw new HttpError(404, 'notFound', 'This member was not found.');
  return member;
}

function findOwnMembership(state: ServerState, { user, params }: MemberRequest) {
  return listMemberships(state, user).find(({ member }) => member.id === params.membershipId);
}

function sendInvitation(
  state: ServerState,
  organisation: Organisation,
  member: RecordFields<'members'>,
): Schemas['Member'] {
  const subject = `Join ${organisation.details.name} on Snaglens`;
  state.sentMail.push({ to: member.email, subject, text: subject });
  return organisation.records.save('members', { ...member, invitedAt: getTimestamp(state) });
}

export function inviteMember(state: ServerState, { user, params, body }: MemberRequest) {
  const invitation = parseInput('MemberInvitation', body);
  const organisation = requireOwner(state, user.id, params.orgId);
  const email = normaliseEmail(invitation.email);
  if (organisation.records.list('members').some((member) => member.email === email)) {
    throw new HttpError(409, 'alreadyMember', 'This person is already a member or invited.');
  }
  const id = generateId(state);
  const { role } = invitation;
  return sendInvitation(state, organisation, { id, email, role, status: 'invited' });
}

export function resendInvitation(state: ServerState, { user, params }: MemberRequest) {
  const organisation = requireOwner(state, user.id, params.orgId);
  const member = requireMember(organisation, params.membershipId);
  if (member.status === 'active') {
    throw new HttpError(409, 'alreadyMember', 'This person has already joined.');
  }
  return sendInvitation(state, organisation, member);
}

export function acceptInvitation(state: ServerState, request: MemberRequest) {
  const invitation = findOwnMembership(state, request);
  if (!invitation) throw new HttpError(404, 'notFound', 'This invitation was not found.');
  const { organisation, member } = invitation;
  return presentMembership(organisation, saveActiveMember(organisation, request.user, member));
}

export function updateMember(state: ServerState, { user, params, body }: MemberRequest) {
  const { role } = parseInput('MemberUpdate', body);
  const organisation = requireOwner(state, user.id, params.orgId);
  const member = requireMember(organisation, params.membershipId);
  if (role !== 'owner') requireOtherOwner(organisation, member);
  return organisation.records.save('members', { ...member, role });
}

export function removeMember(state: ServerState, request: MemberRequest): void {
  const { orgId, membershipId } = request.params;
  const organisation =
    findOwnMembership(state, request)?.organisation ?? requireOwner(state, request.user.id, orgId);
  requireOtherOwner(organisation, requireMember(organisation, membershipId));
  deleteMember(organisation, membershipId);
}

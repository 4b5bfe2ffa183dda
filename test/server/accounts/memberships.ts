import { HttpError } from '../errors';
import type { Organisation, ServerState } from '../state';
import type { Schemas } from '../types';

export function findActiveMember(
  organisation: Organisation,
  userId: string,
): Schemas['Member'] | undefined {
  return organisation.records.list('members').find((member) => member.userId === userId);
}

export function requireMembership(state: ServerState, userId: string, orgId: string) {
  const organisation = state.organisations.get(orgId);
  const member = organisation && findActiveMember(organisation, userId);
  if (!organisation || !member) {
    throw new HttpError(403, 'forbidden', 'You are not a member of this organisation.');
  }
  return { organisation, role: member.role };
}

export function requireOwner(state: ServerState, userId: string, orgId: string): Organisation {
  const { organisation, role } = requireMembership(state, userId, orgId);
  if (role !== 'owner') throw new HttpError(403, 'forbidden', 'Only an owner can do this.');
  return organisation;
}

/** Throws 409 if no active owner would remain without `member`. */
export function requireOtherOwner(organisation: Organisation, member: Schemas['Member']): void {
  const hasOtherOwner = organisation.records
    .list('members')
    .some(({ id, role, status }) => id !== member.id && role === 'owner' && status === 'active');
  if (!hasOtherOwner) {
    throw new HttpError(409, 'lastOwner', 'An organisation must keep at least one owner.');
  }
}

export function saveActiveMember(
  organisation: Organisation,
  user: Schemas['User'],
  { id, role }: Pick<Schemas['Member'], 'id' | 'role'>,
): Schemas['Member'] {
  const { id: userId, email, displayName } = user;
  const status = 'active';
  return organisation.records.save('members', { id, userId, email, displayName, role, status });
}

export function deleteMember({ records }: Organisation, membershipId: string): void {
  const row = records.getRow('members', membershipId);
  if (row) records.delete(row);
}

/** Returns the user's active memberships and the invitations to their address. */
export function listMemberships(state: ServerState, user: Schemas['User']) {
  return [...state.organisations.values()].flatMap((organisation) =>
    organisation.records
      .list('members')
      .filter((member) => member.email === user.email)
      .map((member) => ({ organisation, member })),
  );
}

export function presentMembership(
  { details }: Organisation,
  { id, role, status }: Schemas['Member'],
): Schemas['Membership'] {
  const orgLogoBlobKey = details.logoBlobKey;
  return { id, orgId: details.id, orgName: details.name, orgLogoBlobKey, role, status };
}

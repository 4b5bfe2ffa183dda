import { generateId, getTimestamp, type ServerState } from '../state';
import type { Schemas } from '../types';
import { createRequestError, parseInput } from '../validation';
import {
  deleteMember,
  listMemberships,
  presentMembership,
  requireOtherOwner,
  saveActiveMember,
} from './memberships';

type User = Schemas['User'];

export function normaliseEmail(email: string): string {
  if (!/^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(email)) {
    throw createRequestError('email: must be an e-mail address');
  }
  return email.toLowerCase();
}

export function findUserByEmail(state: ServerState, email: string): User | undefined {
  return [...state.users.values()].find((user) => user.email === email);
}

export function createUser(state: ServerState, email: string, displayName?: string): User {
  const user = {
    id: generateId(state),
    email,
    displayName: displayName ?? email.slice(0, email.indexOf('@')),
    receivesActivityMail: true,
    createdAt: getTimestamp(state),
  };
  state.users.set(user.id, user);
  return user;
}

export function getMe(state: ServerState, user: User): Schemas['Me'] {
  const memberships = listMemberships(state, user).map(({ organisation, member }) =>
    presentMembership(organisation, member),
  );
  return { user, memberships };
}

function listActiveMemberships(state: ServerState, user: User) {
  return listMemberships(state, user).filter(({ member }) => member.status === 'active');
}

export function updateMe(state: ServerState, user: User, body: unknown): User {
  const { displayName, receivesActivityMail } = { ...user, ...parseInput('UserUpdate', body) };
  const updatedUser = { ...user, displayName, receivesActivityMail };
  state.users.set(user.id, updatedUser);
  for (const { organisation, member } of listActiveMemberships(state, user)) {
    if (member.displayName !== displayName) saveActiveMember(organisation, updatedUser, member);
  }
  return updatedUser;
}

export function deleteMe(state: ServerState, user: User): void {
  const memberships = listActiveMemberships(state, user).map((membership) => ({
    ...membership,
    hasOtherMembers: membership.organisation.records
      .list('members')
      .some(({ userId }) => userId !== undefined && userId !== user.id),
  }));
  for (const { organisation, member, hasOtherMembers } of memberships) {
    if (hasOtherMembers) requireOtherOwner(organisation, member);
  }
  for (const { organisation, member, hasOtherMembers } of memberships) {
    if (hasOtherMembers) deleteMember(organisation, member.id);
    else state.organisations.delete(organisation.details.id);
  }
  state.users.delete(user.id);
}

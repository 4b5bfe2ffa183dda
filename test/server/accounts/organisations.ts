import { RecordStore } from '../records/recordStore';
import { generateId, getTimestamp, type Organisation, type ServerState } from '../state';
import type { Schemas } from '../types';
import { createRequestError, parseInput } from '../validation';
import { requireOwner, saveActiveMember } from './memberships';

export function createOrganisation(
  state: ServerState,
  owner: Schemas['User'],
  body: unknown,
): Schemas['Organisation'] {
  const { name } = parseInput('OrganisationCreate', body);
  const id = generateId(state);
  const organisation: Organisation = {
    details: { id, name, createdAt: getTimestamp(state) },
    records: new RecordStore(state.now, () => state.changedOrgIds.add(id)),
    appliedOpKeys: new Set(),
    lastSnagNumberByProjectId: new Map(),
  };
  state.organisations.set(id, organisation);
  saveActiveMember(organisation, owner, { id: generateId(state), role: 'owner' });
  return organisation.details;
}

export function updateOrganisation(
  state: ServerState,
  userId: string,
  orgId: string,
  body: unknown,
): Schemas['Organisation'] {
  const changes = parseInput('OrganisationUpdate', body);
  const organisation = requireOwner(state, userId, orgId);
  if (changes.logoBlobKey && state.blobs.get(changes.logoBlobKey)?.orgId !== orgId) {
    throw createRequestError('logoBlobKey: is unknown in this organisation');
  }
  const { name, logoBlobKey } = { ...organisation.details, ...changes };
  organisation.details = { ...organisation.details, name, logoBlobKey: logoBlobKey ?? undefined };
  return organisation.details;
}

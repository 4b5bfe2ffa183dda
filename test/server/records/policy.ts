import { OpError } from '../errors';
import type { Schemas } from '../types';
import { getProject } from './ancestry';
import type { OpContext } from './opContext';
import type { Row } from './recordStore';

export function requirePermission(isPermitted: boolean): void {
  if (!isPermitted) throw new OpError('forbidden', 'Your role does not allow this change.');
}

export function requireEditor({ role }: OpContext): void {
  requirePermission(role !== 'viewer');
}

/** Permits an owner, and a member when every one of `creatorIds` is their own id. */
export function requireOwnerOrCreator(
  { role, userId }: OpContext,
  creatorIds: (string | undefined)[],
): void {
  requirePermission(
    role === 'owner' || (role === 'member' && creatorIds.every((id) => id === userId)),
  );
}

export function requireActiveProject({ records }: OpContext, row: Row): void {
  if (getProject(records, row).archived) {
    throw new OpError('forbidden', 'This project is archived.');
  }
}

/** Returns the row as a pull or a push result shows it to `role`. */
export function presentRow({ record, isDeleted }: Row, role: Schemas['Role']) {
  if (isDeleted) {
    return { id: record.id, deleted: true as const, serverChangedAt: record.serverChangedAt };
  }
  if (role === 'viewer' && 'token' in record) {
    const { token, url, ...linkWithoutCredential } = record;
    return linkWithoutCredential;
  }
  return record;
}

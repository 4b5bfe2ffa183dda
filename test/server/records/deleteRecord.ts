import { OpError } from '../errors';
import { isRowOf, listDescendants } from './ancestry';
import type { OpContext } from './opContext';
import {
  requireActiveProject,
  requireEditor,
  requireOwnerOrCreator,
  requirePermission,
} from './policy';
import type { Row } from './recordStore';

const DELETABLE_ENTITIES = ['project', 'gallery', 'photo', 'pin', 'attachment', 'stroke'];

function listCreatorIds(rows: Row[]): (string | undefined)[] {
  return rows.flatMap((row) =>
    isRowOf(row, 'photos') || isRowOf(row, 'pins') ? [row.record.createdBy] : [],
  );
}

function authoriseDelete(context: OpContext, row: Row, descendants: Row[]): void {
  if (isRowOf(row, 'projects')) {
    requirePermission(context.role === 'owner');
    return;
  }
  if (isRowOf(row, 'strokes')) {
    requireEditor(context);
    requirePermission(row.record.authorUserId === context.userId);
  } else if (isRowOf(row, 'attachments')) {
    requireOwnerOrCreator(context, [row.record.createdBy]);
  } else {
    requireOwnerOrCreator(context, listCreatorIds([row, ...descendants]));
  }
  requireActiveProject(context, row);
}

/** A delete of an unknown or already deleted record changes nothing. */
export function deleteRecord(context: OpContext, row: Row | undefined): void {
  if (!DELETABLE_ENTITIES.includes(context.op.entity)) {
    throw new OpError('invalid', `A ${context.op.entity} cannot be deleted`);
  }
  if (!row || row.isDeleted) return;
  const { records } = context;
  const descendants = listDescendants(records, row);
  authoriseDelete(context, row, descendants);
  records.delete(row, descendants);

  if (!isRowOf(row, 'galleries')) return;
  for (const link of records.list('shareLinks')) {
    if (link.galleryId === row.record.id && !link.revoked) {
      records.save('shareLinks', { ...link, revoked: true });
    }
  }
}

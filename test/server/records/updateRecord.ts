import { OpError } from '../errors';
import type { Schemas } from '../types';
import { getProject, isRowOf } from './ancestry';
import {
  appendPinEvent,
  capTimestamp,
  parsePayload,
  requireLiveRow,
  type OpContext,
} from './opContext';
import {
  requireActiveProject,
  requireEditor,
  requireOwnerOrCreator,
  requirePermission,
} from './policy';
import type { Row } from './recordStore';

type Versioned = { updatedAt: string };

/** Applies last-write-wins. A null in `changes` clears the field when the result is saved. */
function mergeChanges<R extends Versioned>(context: OpContext, record: R, changes: Versioned): R {
  if (Date.parse(changes.updatedAt) <= Date.parse(record.updatedAt)) {
    throw new OpError('superseded', 'Someone changed this more recently.');
  }
  const updatedAt = capTimestamp(context, changes.updatedAt, record.updatedAt);
  return { ...record, ...changes, updatedAt };
}

function requireWritableRow<C extends 'galleries' | 'photos' | 'pins' | 'pinTasks'>(
  context: OpContext,
  collection: C,
): Row<C> {
  const row = requireLiveRow(context, collection, context.op.entityId);
  requireEditor(context);
  requireActiveProject(context, row);
  return row;
}

function updateProject(context: OpContext): void {
  const changes = parsePayload(context, 'ProjectUpdate');
  const row = requireLiveRow(context, 'projects', context.op.entityId);
  requireEditor(context);
  if (changes.archived !== undefined) requirePermission(context.role === 'owner');
  const changesContent = 'name' in changes || 'siteRef' in changes;
  if (changes.archived === undefined || (changes.archived && changesContent))
    requireActiveProject(context, row);
  const project = mergeChanges(context, row.record, changes);
  const archivedAt = project.archived ? (project.archivedAt ?? project.updatedAt) : undefined;
  context.records.save('projects', { ...project, archivedAt });
}

function updateGallery(context: OpContext): void {
  const changes = parsePayload(context, 'GalleryUpdate');
  const { record } = requireWritableRow(context, 'galleries');
  if (changes.coverPhotoId) {
    const cover = requireLiveRow(context, 'photos', changes.coverPhotoId);
    if (cover.record.galleryId !== record.id) {
      throw new OpError('invalid', 'coverPhotoId must name a photo of this gallery');
    }
  }
  context.records.save('galleries', mergeChanges(context, record, changes));
}

function updatePhoto(context: OpContext): void {
  const changes = parsePayload(context, 'PhotoUpdate');
  const row = requireWritableRow(context, 'photos');
  if (changes.galleryId) {
    const destination = requireLiveRow(context, 'galleries', changes.galleryId);
    if (destination.record.projectId !== getProject(context.records, row).id) {
      throw new OpError('invalid', 'galleryId must name a gallery of the same project');
    }
  }
  context.records.save('photos', mergeChanges(context, row.record, changes));
}

function updatePin(context: OpContext): void {
  const changes = parsePayload(context, 'PinUpdate');
  const { record } = requireWritableRow(context, 'pins');
  const pin = mergeChanges(context, record, changes);
  if (pin.status === record.status) {
    context.records.save('pins', pin);
    return;
  }
  const isResolved = pin.status === 'resolved';
  context.records.save('pins', {
    ...pin,
    resolvedBy: isResolved ? context.userId : undefined,
    resolvedAt: isResolved ? pin.updatedAt : undefined,
  });
  const type = isResolved ? 'resolved' : 'reopened';
  appendPinEvent(context, { pinId: pin.id, type, createdAt: pin.updatedAt });
}

function isCurrentOrFormerMember({ records }: OpContext, userId: string): boolean {
  return records.listRows().some((row) => isRowOf(row, 'members') && row.record.userId === userId);
}

function updatePinTask(context: OpContext): void {
  const changes = parsePayload(context, 'PinTaskUpdate');
  const { record } = requireWritableRow(context, 'pinTasks');
  if (changes.assigneeUserId && !isCurrentOrFormerMember(context, changes.assigneeUserId)) {
    throw new OpError('invalid', 'assigneeUserId must name a member of this organisation');
  }
  const task = context.records.save('pinTasks', mergeChanges(context, record, changes));
  const hasNewAssignee = task.assigneeUserId && task.assigneeUserId !== record.assigneeUserId;
  const hasNewTrade = task.trade && task.trade.toLowerCase() !== record.trade?.toLowerCase();
  if (!hasNewAssignee && !hasNewTrade) return;
  appendPinEvent(context, {
    pinId: task.id,
    type: 'assigned',
    assigneeUserId: hasNewAssignee ? task.assigneeUserId : undefined,
    trade: hasNewTrade ? task.trade : undefined,
    createdAt: task.updatedAt,
  });
}

function updatePinNote(context: OpContext): void {
  parsePayload(context, 'PinNoteUpdate');
  const row = requireLiveRow(context, 'pinNotes', context.op.entityId);
  requirePermission(context.role === 'owner' || row.record.authorUserId === context.userId);
  requireActiveProject(context, row);
  context.records.save('pinNotes', { ...row.record, isShared: false });
}

function updateShareLink(context: OpContext): void {
  const changes = parsePayload(context, 'ShareLinkUpdate');
  const row = requireLiveRow(context, 'shareLinks', context.op.entityId);
  requireOwnerOrCreator(context, [row.record.createdBy]);
  if (changes.revoked) {
    context.records.save('shareLinks', { ...row.record, revoked: true });
    return;
  }
  if (row.record.revoked) throw new OpError('gone', 'This link was revoked.');
  const { updatedAt, allowDownload, ...otherChanges } = changes;
  const onlyDisablesDownloads = allowDownload === false && Object.keys(otherChanges).length === 0;
  if (!onlyDisablesDownloads) requireActiveProject(context, row);
  context.records.save('shareLinks', mergeChanges(context, row.record, changes));
}

const updaters: Partial<Record<Schemas['Entity'], (context: OpContext) => void>> = {
  project: updateProject,
  gallery: updateGallery,
  photo: updatePhoto,
  pin: updatePin,
  pinTask: updatePinTask,
  pinNote: updatePinNote,
  shareLink: updateShareLink,
};

export function updateRecord(context: OpContext): void {
  const update = updaters[context.op.entity];
  if (!update) throw new OpError('invalid', `A ${context.op.entity} is append-only`);
  update(context);
}

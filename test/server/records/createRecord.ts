import { OpError } from '../errors';
import { BASE_URL, generateToken, getTimestamp } from '../state';
import type { Collection, Schemas } from '../types';
import { getProject } from './ancestry';
import {
  appendPinEvent,
  capTimestamp,
  parsePayload,
  requireBlob,
  requireKnownRow,
  requireLiveRow,
  type OpContext,
} from './opContext';
import { requireActiveProject, requireEditor } from './policy';
import type { Row } from './recordStore';

const MAX_FILES_PER_PIN = 10;

function requireWritableParent<C extends Collection>(
  context: OpContext,
  collection: C,
  id: string,
): Row<C> {
  const parent = requireLiveRow(context, collection, id);
  requireEditor(context);
  requireActiveProject(context, parent);
  return parent;
}

/** Returns the server-owned fields of a record that has `createdBy` and `updatedAt`. */
function getAuthorship(context: OpContext, payload: { updatedAt: string }) {
  return {
    id: context.op.entityId,
    createdBy: context.userId,
    updatedAt: capTimestamp(context, payload.updatedAt),
  };
}

function createProject(context: OpContext): void {
  const payload = parsePayload(context, 'ProjectCreate');
  requireEditor(context);
  context.records.save('projects', {
    ...payload,
    ...getAuthorship(context, payload),
    orgId: context.organisation.details.id,
    archived: false,
  });
}

function createGallery(context: OpContext): void {
  const payload = parsePayload(context, 'GalleryCreate');
  requireWritableParent(context, 'projects', payload.projectId);
  context.records.save('galleries', { ...payload, ...getAuthorship(context, payload) });
}

function createPhoto(context: OpContext): void {
  const payload = parsePayload(context, 'PhotoCreate');
  requireWritableParent(context, 'galleries', payload.galleryId);
  requireBlob(context, payload.blobKey);
  const authorship = getAuthorship(context, payload);
  context.records.save('photos', { ...payload, ...authorship, lastPinNumber: 0 });
}

function createPin(context: OpContext): void {
  const { records, organisation } = context;
  const payload = parsePayload(context, 'PinCreate');
  const photo = requireWritableParent(context, 'photos', payload.photoId);
  const projectId = getProject(records, photo).id;
  const number = photo.record.lastPinNumber + 1;
  const snagNumber = (organisation.lastSnagNumberByProjectId.get(projectId) ?? 0) + 1;
  const authorship = getAuthorship(context, payload);

  organisation.lastSnagNumberByProjectId.set(projectId, snagNumber);
  records.save('photos', { ...photo.record, lastPinNumber: number });
  const { id, createdAt } = records.save('pins', {
    ...payload,
    ...authorship,
    number,
    snagReference: `S-${snagNumber}`,
    status: 'open',
    createdAt: authorship.updatedAt,
  });
  records.save('pinTasks', { id, priority: 'normal', updatedAt: new Date(0).toISOString() });
  appendPinEvent(context, { pinId: id, type: 'created', createdAt });
}

function createPinNote(context: OpContext): void {
  const payload = parsePayload(context, 'PinNoteCreate');
  const pin = requireLiveRow(context, 'pins', payload.pinId);
  if (payload.rejectsFix) requireEditor(context);
  requireActiveProject(context, pin);
  const { pinId, text, rejectsFix, createdAt } = context.records.save('pinNotes', {
    isShared: false,
    rejectsFix: false,
    ...payload,
    id: context.op.entityId,
    source: 'team',
    authorUserId: context.userId,
    reportsFix: false,
    createdAt: capTimestamp(context, payload.createdAt),
  });
  if (rejectsFix) appendPinEvent(context, { pinId, type: 'fixRejected', excerpt: text, createdAt });
}

function createAttachment(context: OpContext): void {
  const payload = parsePayload(context, 'AttachmentCreate');
  requireWritableParent(context, 'pins', payload.pinId);
  requireBlob(context, payload.blobKey);
  const fileCount = context.records
    .list('attachments')
    .filter(({ pinId, purpose }) => pinId === payload.pinId && purpose === 'file').length;
  if (fileCount >= MAX_FILES_PER_PIN) {
    throw new OpError('invalid', `A pin holds at most ${MAX_FILES_PER_PIN} files.`);
  }
  context.records.save('attachments', {
    ...payload,
    id: context.op.entityId,
    purpose: 'file',
    createdBy: context.userId,
    createdAt: capTimestamp(context, payload.createdAt),
  });
}

function createStroke(context: OpContext): void {
  const payload = parsePayload(context, 'StrokeCreate');
  requireWritableParent(context, 'photos', payload.photoId);
  context.records.save('strokes', {
    ...payload,
    id: context.op.entityId,
    authorUserId: context.userId,
    createdAt: capTimestamp(context, payload.createdAt),
  });
}

function createShareLink(context: OpContext): void {
  const payload = parsePayload(context, 'ShareLinkCreate');
  const scopeId = payload.galleryId ?? payload.projectId;
  if (!scopeId) throw new OpError('invalid', 'galleryId or projectId is required');
  const scope = requireWritableParent(
    context,
    payload.galleryId ? 'galleries' : 'projects',
    scopeId,
  );
  const authorship = getAuthorship(context, payload);
  const token = generateToken(context.state);
  context.records.save('shareLinks', {
    allowDownload: false,
    allowFixReports: false,
    allowSignOff: false,
    ...payload,
    ...authorship,
    projectId: getProject(context.records, scope).id,
    token,
    url: `${BASE_URL}/s/${token}`,
    revoked: false,
    commentCount: 0,
    createdAt: authorship.updatedAt,
  });
}

/** A sign-off is stored even when its gallery or project is deleted. */
function createSignOff(context: OpContext): void {
  const { signature, signerEmail, blobKey, ...fields } = parsePayload(context, 'SignOffCreate');
  const scope = fields.galleryId
    ? requireKnownRow(context, 'galleries', fields.galleryId)
    : requireKnownRow(context, 'projects', fields.projectId);
  requireEditor(context);
  requireActiveProject(context, scope);
  requireBlob(context, blobKey);
  context.records.save('signOffs', {
    ...fields,
    id: context.op.entityId,
    scopeName: scope.record.name,
    method: 'inPerson',
    createdBy: context.userId,
    createdAt: capTimestamp(context, fields.createdAt),
    receivedAt: getTimestamp(context.state),
  });
}

const creators: Partial<Record<Schemas['Entity'], (context: OpContext) => void>> = {
  project: createProject,
  gallery: createGallery,
  photo: createPhoto,
  pin: createPin,
  pinNote: createPinNote,
  attachment: createAttachment,
  stroke: createStroke,
  shareLink: createShareLink,
  signOff: createSignOff,
};

export function createRecord(context: OpContext): void {
  const create = creators[context.op.entity];
  if (!create) throw new OpError('invalid', `A device cannot create a ${context.op.entity}`);
  create(context);
}

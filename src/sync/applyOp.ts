import type { AnyRecord, PinEvent, PinTask } from '@/types/records';

import type { Entity, OpPayload, QueuedOp } from './ops';

export interface OpAuthor {
  userId: string;
  orgId: string;
  getFileUri(path: string): string;
}

type Fields = Record<string, unknown>;

/** The task that the server creates with each pin. Any edit is later than its `updatedAt`. */
export function createEmptyTask(pinId: string): PinTask {
  return { id: pinId, priority: 'normal', updatedAt: '1970-01-01T00:00:00.000Z' };
}

/** The values that the server gives to the fields that a create omits. */
function getDefaults(entity: Entity, payload: OpPayload, { userId, orgId }: OpAuthor): Fields {
  switch (entity) {
    case 'project':
      return { orgId, archived: false, createdBy: userId };
    case 'photo':
      return { lastPinNumber: 0, createdBy: userId };
    case 'pin':
      return { status: 'open', createdBy: userId, createdAt: payload.updatedAt };
    case 'pinNote':
      return {
        source: 'team',
        authorUserId: userId,
        isShared: false,
        reportsFix: false,
        rejectsFix: false,
      };
    case 'attachment':
      return { purpose: 'file', createdBy: userId };
    case 'stroke':
      return { authorUserId: userId };
    case 'shareLink':
      return {
        allowDownload: false,
        allowFixReports: false,
        allowSignOff: false,
        revoked: false,
        commentCount: 0,
        createdBy: userId,
        createdAt: payload.updatedAt,
      };
    case 'signOff':
      return { method: 'inPerson', createdBy: userId };
    default:
      return { createdBy: userId };
  }
}

/** The fields that the server derives from an update. Null clears a field. */
function getDerivedFields({ status, archived, updatedAt }: OpPayload, userId: string): Fields {
  if (status === 'resolved') return { resolvedBy: userId, resolvedAt: updatedAt };
  if (status === 'open') return { resolvedBy: null, resolvedAt: null };
  if (archived !== undefined) return { archivedAt: archived ? updatedAt : null };
  return {};
}

/** Returns `record` as it will be once the server has applied `op`. */
export function applyOp(
  record: AnyRecord | undefined,
  { entity, entityId, action, payload, provisional, file }: QueuedOp,
  author: OpAuthor,
): AnyRecord | undefined {
  if (action === 'delete') return undefined;

  if (action === 'create') {
    // The record already exists if the response to this op was lost.
    const fields = record ?? {
      id: entityId,
      ...getDefaults(entity, payload, author),
      ...payload,
      ...provisional,
    };
    const localFile = file && {
      localPath: file.path,
      localUri: author.getFileUri(file.path),
      needsCompression: file.needsCompression,
    };
    return { ...fields, ...localFile } as AnyRecord;
  }

  const base = record ?? (entity === 'pinTask' ? createEmptyTask(entityId) : undefined);
  if (!base) return undefined;
  const fields: Fields = { ...base, ...payload, ...getDerivedFields(payload, author.userId) };
  return Object.fromEntries(
    Object.entries(fields).filter(([, value]) => value !== null),
  ) as AnyRecord;
}

/** Returns the history entry that the server will write for `op`, so that it shows offline. */
export function predictPinEvent(op: QueuedOp, userId: string): PinEvent | undefined {
  const { pinId, status, rejectsFix, text, assigneeUserId, trade } = op.payload;
  const event = { id: op.id, pinId: op.entityId, actorUserId: userId, createdAt: op.createdAt };
  const asText = (value: unknown) => (typeof value === 'string' ? value : undefined);

  if (op.entity === 'pin' && op.action === 'create') return { ...event, type: 'created' };
  if (status) return { ...event, type: status === 'resolved' ? 'resolved' : 'reopened' };
  if (rejectsFix) {
    return { ...event, pinId: String(pinId), type: 'fixRejected', excerpt: asText(text) };
  }
  if (op.entity === 'pinTask' && (assigneeUserId || trade)) {
    const assignment = { assigneeUserId: asText(assigneeUserId), trade: asText(trade) };
    return { ...event, ...assignment, type: 'assigned' };
  }
  return undefined;
}

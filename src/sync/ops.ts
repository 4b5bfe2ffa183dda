import type { Schemas } from '@/types/api';
import type { FailureReason, RejectionReason } from '@/types/sync';

export type Entity = Schemas['Entity'];

/** The fields that the engine reads. Actions build payloads from the contract's own types. */
export interface OpPayload {
  [field: string]: unknown;
  updatedAt?: string;
  blobKey?: string;
  fileName?: string;
  photoId?: string;
}

export interface QueuedFile {
  /** Relative to the document directory. */
  path: string;
  mimeType: string;
  needsCompression?: boolean;
  /** The state of an upload in parts. */
  upload?: { id: string; receivedBytes: number };
}

export interface OpDraft {
  entity: Entity;
  entityId: string;
  action: 'create' | 'update' | 'delete';
  payload: OpPayload;
  /** Server-owned fields that the screens show until the create is applied. Never sent. */
  provisional?: { number?: number; projectId?: string; scopeName?: string };
  file?: QueuedFile;
  locationName?: string;
}

export interface QueuedOp extends OpDraft {
  id: string;
  /** The position in the queue. The clock does not order ops. */
  sequence: number;
  createdAt: string;
  attempts: number;
  /** Present while the op is in Sync issues. */
  failure?: { reason: FailureReason; message?: string };
}

export type FileOp = QueuedOp & { file: QueuedFile };

const REJECTION_REASONS: readonly string[] = [
  'superseded',
  'gone',
  'forbidden',
  'invalid',
] satisfies RejectionReason[];

/** The payload fields that hold the id of another record. */
export const REFERENCE_FIELDS = ['projectId', 'galleryId', 'photoId', 'pinId', 'coverPhotoId'];

export function isRejection(reason: string): boolean {
  return REJECTION_REASONS.includes(reason);
}

export function isRejected(op: QueuedOp): boolean {
  return op.failure !== undefined && isRejection(op.failure.reason);
}

export function hasFile(op: QueuedOp): op is FileOp {
  return op.file !== undefined;
}

/** An op that awaits its upload is not on the server, so it can still be edited or cancelled. */
export function awaitsUpload(op: QueuedOp): op is FileOp {
  return hasFile(op) && op.payload.blobKey === undefined;
}

export function isCreateOf(op: QueuedOp, entity: Entity): boolean {
  return op.action === 'create' && op.entity === entity;
}

export function toSyncOp({ id, entity, entityId, action, payload }: QueuedOp): Schemas['SyncOp'] {
  return action === 'delete'
    ? { id, entity, entityId, op: 'delete' }
    : { id, entity, entityId, op: 'upsert', payload };
}

/**
 * Maps the id of each op that satisfies `isRoot`, and of each op that needs a record created by
 * one of those, to the earliest root it needs. Ops must be added in sequence order.
 */
export class RootFinder {
  readonly rootsByOpId = new Map<string, QueuedOp>();
  private readonly rootsByRecordId = new Map<unknown, QueuedOp>();
  private readonly isRoot: (op: QueuedOp) => boolean;

  constructor(isRoot: (op: QueuedOp) => boolean) {
    this.isRoot = isRoot;
  }

  add(ops: readonly QueuedOp[]): this {
    for (const op of ops) {
      const root = this.findNeededRoot(op) ?? (this.isRoot(op) ? op : undefined);
      if (!root) continue;
      this.rootsByOpId.set(op.id, root);
      if (op.action === 'create') this.rootsByRecordId.set(op.entityId, root);
    }
    return this;
  }

  private findNeededRoot(op: QueuedOp): QueuedOp | undefined {
    if (this.rootsByRecordId.size === 0) return undefined;
    let root = this.rootsByRecordId.get(op.entityId);
    for (const field of REFERENCE_FIELDS) root ??= this.rootsByRecordId.get(op.payload[field]);
    return root;
  }
}

/** Returns the ops that satisfy `isRoot` together with their dependants, in sequence order. */
export function selectWithDependants(ops: readonly QueuedOp[], isRoot: (op: QueuedOp) => boolean) {
  const roots = new RootFinder(isRoot).add(ops).rootsByOpId;
  return ops.filter((op) => roots.has(op.id));
}

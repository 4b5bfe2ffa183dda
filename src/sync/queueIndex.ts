import { appendToGroup, removeFromGroup } from './collections';
import { awaitsUpload, type QueuedOp } from './ops';

/** What each edit asks of the queue, so that its cost does not grow with a day of offline work. */
export class QueueIndex {
  readonly failedOps = new Set<QueuedOp>();
  readonly opsAwaitingUpload = new Set<QueuedOp>();
  private readonly opsByPhotoId = new Map<string, QueuedOp[]>();

  /** Returns the creates of the photo's pins and strokes. */
  listPhotoOps(photoId: string): readonly QueuedOp[] {
    return this.opsByPhotoId.get(photoId) ?? [];
  }

  add(op: QueuedOp): void {
    if (op.failure) this.failedOps.add(op);
    if (awaitsUpload(op)) this.opsAwaitingUpload.add(op);
    if (op.payload.photoId) appendToGroup(this.opsByPhotoId, op.payload.photoId, op);
  }

  /** `op` must be the object that was added. */
  remove(op: QueuedOp): void {
    this.failedOps.delete(op);
    this.opsAwaitingUpload.delete(op);
    if (op.payload.photoId) removeFromGroup(this.opsByPhotoId, op.payload.photoId, op);
  }
}

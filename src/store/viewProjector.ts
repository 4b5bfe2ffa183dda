import { applyOp, predictPinEvent, type OpAuthor } from '@/sync/applyOp';
import { appendToGroup, removeFromGroup } from '@/sync/collections';
import type { ConfirmedRecords } from '@/sync/confirmedRecords';
import type { OpQueue } from '@/sync/opQueue';
import type { QueuedOp } from '@/sync/ops';
import type { AnyRecord, RecordType } from '@/types/records';

import type { RecordView } from './recordView';

interface ViewSources {
  queue: OpQueue;
  records: ConfirmedRecords;
  author: OpAuthor;
}

/** Keeps a view equal to the confirmed records with the queued ops on top, record by record. */
export class ViewProjector {
  private readonly view: RecordView;
  private readonly sources: ViewSources;
  /** A pin and its task share an id. */
  private readonly opIdsByRecordId = new Map<string, string[]>();
  /** Rejected ops and the dependants of rejected creates. */
  private hiddenOpIds = new Set<string>();
  /** Predicted events of applied ops, which stay until the server's own events are pulled. */
  private settledEventIds: string[] = [];

  constructor(view: RecordView, sources: ViewSources) {
    this.view = view;
    this.sources = sources;
  }

  /** Returns the queued ops of one record, in sequence order. */
  listOps(type: RecordType, id: string): QueuedOp[] {
    return (this.opIdsByRecordId.get(id) ?? [])
      .flatMap((opId) => this.sources.queue.get(opId) ?? [])
      .filter((op) => op.entity === type)
      .sort((first, second) => first.sequence - second.sequence);
  }

  projectRecords(type: RecordType, ids: readonly string[]): void {
    if (type === 'pinEvent' && ids.length > 0) this.removeSettledEvents();
    for (const id of ids) this.projectRecord(type, id);
  }

  projectOps(changedOps: readonly QueuedOp[]): void {
    const { queue } = this.sources;
    const previousHiddenOpIds = this.hiddenOpIds;
    this.hiddenOpIds = queue.findHiddenOpIds();
    const toggledOps = [...previousHiddenOpIds, ...this.hiddenOpIds]
      .filter((opId) => previousHiddenOpIds.has(opId) !== this.hiddenOpIds.has(opId))
      .flatMap((opId) => queue.get(opId) ?? []);

    for (const op of changedOps) {
      removeFromGroup(this.opIdsByRecordId, op.entityId, op.id);
      if (queue.get(op.id)) appendToGroup(this.opIdsByRecordId, op.entityId, op.id);
    }
    for (const op of [...changedOps, ...toggledOps]) {
      this.projectRecord(op.entity, op.entityId);
      this.projectEvent(op);
    }
  }

  removeSettledEvents(): void {
    this.settledEventIds.forEach((id) => this.view.set('pinEvent', id, undefined));
    this.settledEventIds = [];
  }

  private projectRecord(type: RecordType, id: string): void {
    const row = this.sources.records.get(type, id);
    let record: AnyRecord | undefined = row?.deleted ? undefined : row;
    if (!row?.deleted && this.opIdsByRecordId.has(id)) {
      for (const op of this.listOps(type, id)) {
        if (!this.hiddenOpIds.has(op.id)) record = applyOp(record, op, this.sources.author);
      }
    }
    this.view.set(type, id, record);
  }

  private projectEvent(op: QueuedOp): void {
    const event = predictPinEvent(op, this.sources.author.userId);
    if (!event) return;
    const isQueued = this.sources.queue.get(op.id) !== undefined;
    if (!isQueued && !op.failure) this.settledEventIds.push(op.id);
    else
      this.view.set(
        'pinEvent',
        op.id,
        isQueued && !this.hiddenOpIds.has(op.id) ? event : undefined,
      );
  }
}

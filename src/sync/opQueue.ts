import pLimit from 'p-limit';

import type { KeyValueStorage } from '@/device/types';

import { awaitsUpload, isRejected, RootFinder, type OpDraft, type QueuedOp } from './ops';
import { QueueIndex } from './queueIndex';
import { SegmentedTable } from './storage/segmentedTable';

interface OpQueueOptions {
  storage: KeyValueStorage;
  keyPrefix: string;
  createId(): string;
  getTimestamp(): string;
  /** Receives the added, changed and removed ops once the change is durable. */
  onChange(changedOps: readonly QueuedOp[]): void;
}

interface QueueChange {
  savedOps?: readonly QueuedOp[];
  removedOps?: readonly QueuedOp[];
}

/**
 * One organisation's unsent ops. Changes run one at a time, and readers see a change only after
 * it is stored. Each callback runs when its change starts, so it reads current state.
 */
export class OpQueue {
  readonly index = new QueueIndex();
  private readonly options: OpQueueOptions;
  private readonly table: SegmentedTable<QueuedOp>;
  private readonly limitWrites = pLimit(1);
  /** In sequence order. */
  private readonly opsById = new Map<string, QueuedOp>();
  private lastSequence = 0;
  /** Extended by an append, and discarded by any other change. */
  private issueRootFinder: RootFinder | undefined;

  constructor(options: OpQueueOptions) {
    this.options = options;
    this.table = new SegmentedTable(options.storage, options.keyPrefix);
  }

  async load(storedKeys: readonly string[]): Promise<void> {
    await this.table.load(storedKeys);
    const ops = this.table.list().sort((first, second) => first.sequence - second.sequence);
    this.lastSequence = ops[ops.length - 1]?.sequence ?? 0;
    this.publish({ savedOps: ops });
  }

  get(opId: string): QueuedOp | undefined {
    return this.opsById.get(opId);
  }

  list(): QueuedOp[] {
    return [...this.opsById.values()];
  }

  /** Maps the id of each op in Sync issues to the failed op under which it is listed. */
  findIssueRoots(): ReadonlyMap<string, QueuedOp> {
    this.issueRootFinder ??= new RootFinder((op) => op.failure !== undefined).add(
      this.index.failedOps.size > 0 ? this.list() : [],
    );
    return this.issueRootFinder.rootsByOpId;
  }

  /** Returns the ids of the rejected ops and of the dependants of rejected creates. */
  findHiddenOpIds(): Set<string> {
    return new Set(new RootFinder(isRejected).add(this.listIssueOps()).rootsByOpId.keys());
  }

  /** Returns the ops that are in Sync issues, in sequence order. */
  listIssueOps(): QueuedOp[] {
    return [...this.findIssueRoots().keys()].flatMap((opId) => this.get(opId) ?? []);
  }

  getCounts() {
    const issueOps = this.listIssueOps();
    return {
      pendingCount: this.opsById.size - issueOps.length,
      uploadCount: this.index.opsAwaitingUpload.size - issueOps.filter(awaitsUpload).length,
      issueCount: new Set(this.findIssueRoots().values()).size,
    };
  }

  /** Returns the ops that are neither failed nor dependants of a failed create. */
  listPending(): QueuedOp[] {
    const issueRoots = this.findIssueRoots();
    return this.list().filter((op) => !issueRoots.has(op.id));
  }

  append(buildDrafts: () => readonly OpDraft[]): Promise<void> {
    return this.write(() => ({
      savedOps: buildDrafts().map((draft) => ({
        ...draft,
        id: this.options.createId(),
        sequence: this.takeSequence(),
        createdAt: this.options.getTimestamp(),
        attempts: 0,
      })),
    }));
  }

  /** Merges `getChanges(op)` into the current version of each op that is still queued. */
  update(
    ops: readonly QueuedOp[],
    getChanges: (op: QueuedOp) => Partial<QueuedOp> | undefined,
  ): Promise<void> {
    return this.write(() => ({
      savedOps: ops.flatMap(({ id }) => {
        const op = this.get(id);
        const changes = op && getChanges(op);
        return changes ? [{ ...op, ...changes }] : [];
      }),
    }));
  }

  /** Removes ops in the order given, which a crash can interrupt between two segments. */
  remove(selectOps: () => readonly QueuedOp[]): Promise<void> {
    return this.write(() => ({ removedOps: selectOps() }));
  }

  /** Returns a sequence number after every queued op's. */
  takeSequence(): number {
    this.lastSequence += 1;
    return this.lastSequence;
  }

  private write(buildChange: () => QueueChange): Promise<void> {
    return this.limitWrites(async () => {
      const { savedOps = [], removedOps = [] } = buildChange();
      if (savedOps.length + removedOps.length === 0) return;
      savedOps.forEach((op) => this.table.put(op));
      removedOps.forEach((op) => this.table.delete(op.id));
      try {
        await this.table.flush();
      } catch (error) {
        savedOps.forEach((op) => this.restoreRow(op.id));
        throw error;
      }
      this.publish({ savedOps, removedOps });
    });
  }

  private restoreRow(opId: string): void {
    const publishedOp = this.get(opId);
    if (publishedOp) this.table.put(publishedOp);
    else this.table.delete(opId);
  }

  private publish({ savedOps = [], removedOps = [] }: QueueChange): void {
    const isAppend = removedOps.length === 0 && savedOps.every((op) => !this.get(op.id));
    this.issueRootFinder = isAppend ? this.issueRootFinder?.add(savedOps) : undefined;
    for (const op of savedOps) {
      const previousOp = this.get(op.id);
      if (previousOp) this.index.remove(previousOp);
      // Deleting first moves an op with a new sequence number to the end of the map.
      if (previousOp?.sequence !== op.sequence) this.opsById.delete(op.id);
      this.opsById.set(op.id, op);
      this.index.add(op);
    }
    for (const op of removedOps) {
      this.index.remove(this.get(op.id) ?? op);
      this.opsById.delete(op.id);
    }
    this.options.onChange([...savedOps, ...removedOps]);
  }
}

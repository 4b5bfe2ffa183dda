import type { AxiosResponse } from 'axios';

import { selectWithDependants, type QueuedOp } from '@/sync/ops';
import type { Schemas } from '@/types/api';

/** What the users saw saved and what the server answered, recorded outside the engine. */
export class ChangeLedger {
  /** Every op that was ever in a queue. */
  readonly savedOps = new Map<string, QueuedOp>();
  /** The marker of each record whose action resolved, by record id. */
  readonly markersByRecordId = new Map<string, string>();
  /** Ops whose effect the server holds, whether or not the response reached the phone. */
  readonly deliveredOpIds = new Set<string>();
  /** The photos and attachments that a user deleted, which cancels those not yet uploaded. */
  readonly deletedRecordIds = new Set<string>();
  /** Ops that the user withdrew, by deleting their record or copying it to another gallery. */
  readonly withdrawnOpIds = new Set<string>();

  observeQueue(ops: readonly QueuedOp[]): void {
    ops.forEach((op) => this.savedOps.set(op.id, op));
  }

  observePush(requestJson: string, response: AxiosResponse): void {
    if (response.status !== 200) return;
    const { ops } = JSON.parse(requestJson) as Schemas['PushRequest'];
    const { results } = JSON.parse(response.data as string) as Schemas['PushResult'];
    results.forEach((result, index) => {
      if (hasTakenEffect(ops[index], result)) this.deliveredOpIds.add(result.opId);
    });
  }

  withdrawOps(ops: readonly QueuedOp[], isRoot: (op: QueuedOp) => boolean): void {
    selectWithDependants(ops, isRoot).forEach((op) => this.withdrawnOpIds.add(op.id));
  }

  /** Returns the saved ops that were neither delivered nor withdrawn. */
  listUndeliveredOps(): QueuedOp[] {
    const ops = [...this.savedOps.values()];
    this.withdrawOps(ops, (op) => op.action === 'create' && this.deletedRecordIds.has(op.entityId));
    return ops.filter(({ id }) => !this.deliveredOpIds.has(id) && !this.withdrawnOpIds.has(id));
  }
}

function hasTakenEffect(
  op: Schemas['SyncOp'] | undefined,
  { status, record }: Schemas['OpResult'],
) {
  if (status !== 'superseded') return status === 'applied';
  const { updatedAt: _updatedAt, ...changes } = op?.payload as Record<string, unknown>;
  const storedFields: Record<string, unknown> = { ...record };
  return Object.keys(changes).every((field) => changes[field] === (storedFields[field] ?? null));
}

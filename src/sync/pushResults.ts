import type { Schemas } from '@/types/api';

import { createRejectionNotice, createRenumberedNotice } from './notices';
import { isRejection, type QueuedOp } from './ops';
import { RECORD_TYPES } from './recordTypes';
import { backOff, countAttempt } from './requestFailures';
import type { Replica, SyncContext } from './syncContext';

type OpResult = Schemas['OpResult'];

interface Outcome extends OpResult {
  op: QueuedOp;
}

/** Stores the returned records, then removes the settled ops, so a crash only repeats a push. */
export async function storePushResults(
  context: SyncContext,
  { queue, records }: Replica,
  ops: readonly QueuedOp[],
  results: readonly OpResult[],
): Promise<void> {
  const outcomes = ops.flatMap((op, index) => (results[index] ? { ...results[index], op } : []));
  for (const type of RECORD_TYPES) {
    const rows = outcomes.flatMap(({ op, record }) => (op.entity === type && record) || []);
    await records.store(type, rows);
  }

  const unsettledOutcomes = outcomes.filter((outcome) => !isSettled(outcome));
  const outcomesByOpId = new Map(unsettledOutcomes.map((outcome) => [outcome.op.id, outcome]));
  await queue.update(ops, (op) => {
    const outcome = outcomesByOpId.get(op.id);
    return outcome && getOpChanges(context, op, outcome);
  });

  const settledOps = outcomes.filter(isSettled).map(({ op }) => op);
  for (const op of settledOps) await context.files.handOver(op);
  await context.files.removeOps(queue, () => settledOps);

  notifyUser(context, outcomes);
}

/** True if the server's state is what the op asked for. */
function isSettled({ op, status, record }: Outcome): boolean {
  if (status === 'gone') return op.action === 'delete';
  if (status !== 'superseded' || !record) return status === 'applied';
  const storedFields: Record<string, unknown> = record;
  return Object.entries(op.payload).every(
    ([field, value]) => field === 'updatedAt' || (storedFields[field] ?? null) === value,
  );
}

function getOpChanges(
  context: SyncContext,
  op: QueuedOp,
  { status, message }: OpResult,
): Partial<QueuedOp> | undefined {
  switch (status) {
    case 'applied':
    case 'skipped':
      return undefined;
    case 'error':
      return backOff(context, op);
    case 'blobMissing':
      return {
        ...countAttempt(op),
        payload: { ...op.payload, blobKey: undefined },
        file: op.file && { ...op.file, upload: undefined },
      };
    default:
      return { failure: { reason: status, message } };
  }
}

function notifyUser({ notify }: SyncContext, outcomes: readonly Outcome[]): void {
  for (const { op, record } of outcomes) {
    const provisionalNumber = op.provisional?.number;
    if (provisionalNumber && record && 'number' in record && record.number !== provisionalNumber) {
      notify(createRenumberedNotice(provisionalNumber, record.number));
    }
  }
  const rejections = outcomes.filter(
    (outcome) => isRejection(outcome.status) && !isSettled(outcome),
  );
  if (rejections.length === 0) return;
  notify(createRejectionNotice(rejections.some(({ status }) => status === 'forbidden')));
}

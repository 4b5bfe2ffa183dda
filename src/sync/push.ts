import { pushOps } from '@/api/sync';

import { awaitsUpload, toSyncOp, type QueuedOp } from './ops';
import { storePushResults } from './pushResults';
import { handleRequestFailure } from './requestFailures';
import type { Replica, SyncContext } from './syncContext';

const MAX_OPS_PER_REQUEST = 100;
const MAX_REQUEST_BYTES = 256 * 1024;

/** Pushes in sequence order until an op awaits an upload or is backing off. */
export function pushReadyOps(context: SyncContext, replica: Replica): Promise<boolean> {
  return pushWhileProgressing(context, replica, () => {
    const ops = replica.queue.listPending();
    const blockedIndex = ops.findIndex((op) => awaitsUpload(op) || context.backoff.isDelayed(op));
    return blockedIndex === -1 ? ops : ops.slice(0, blockedIndex);
  });
}

/** Pushes the revokes of live links ahead of the queue, so that no upload keeps a link open. */
export function pushRevokes(context: SyncContext, replica: Replica): Promise<boolean> {
  return pushWhileProgressing(context, replica, () =>
    replica.queue
      .listPending()
      .filter((op) => op.payload.revoked === true && !context.backoff.isDelayed(op))
      .filter((op) => replica.records.get('shareLink', op.entityId)),
  );
}

/** Returns whether any op was settled, rejected or delayed. */
async function pushWhileProgressing(
  context: SyncContext,
  replica: Replica,
  selectOps: () => QueuedOp[],
): Promise<boolean> {
  let hasProgressed = false;
  for (;;) {
    const ops = limitToOneRequest(selectOps());
    if (ops.length === 0 || !(await pushRequest(context, replica, ops))) return hasProgressed;
    hasProgressed = true;
  }
}

async function pushRequest(context: SyncContext, replica: Replica, ops: QueuedOp[]) {
  const body = { orgId: replica.orgId, ops: ops.map(toSyncOp) };
  const results = await pushOps(context.client, body, context.signal).catch((error: unknown) =>
    handleRequestFailure(context, replica, ops, error),
  );
  if (!results) return true;
  await storePushResults(context, replica, ops, results);
  return results.some((result) => result.status !== 'skipped');
}

/** Always keeps the first op, even if it alone exceeds the size. */
function limitToOneRequest(ops: QueuedOp[]): QueuedOp[] {
  const encoder = new TextEncoder();
  let byteCount = 0;
  return ops.slice(0, MAX_OPS_PER_REQUEST).filter((op, index) => {
    byteCount += encoder.encode(JSON.stringify(toSyncOp(op))).length;
    return index === 0 || byteCount <= MAX_REQUEST_BYTES;
  });
}

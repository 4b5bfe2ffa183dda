import { pullChanges } from './pull';
import { pushReadyOps, pushRevokes } from './push';
import { CycleInterruption } from './requestFailures';
import type { Replica, SyncContext } from './syncContext';
import { uploadBatch } from './upload';

export type CycleOutcome = 'completed' | 'failed' | CycleInterruption['reason'];

/**
 * Uploads and pushes every replica's queue, then pulls. An organisation that is not among
 * `memberOrgIds` is pulled only while it has records on the phone. Rejects on a storage failure.
 */
export async function runSyncCycle(
  context: SyncContext,
  replicas: readonly Replica[],
  memberOrgIds: readonly string[],
): Promise<CycleOutcome> {
  if (context.backoff.isPaused()) return 'rateLimited';
  try {
    for (const replica of replicas) await sendQueue(context, replica);

    let outcome: CycleOutcome = 'completed';
    for (const replica of replicas) {
      await replica.load();
      if (!memberOrgIds.includes(replica.orgId) && replica.records.isEmpty()) continue;
      if ((await pullChanges(context, replica)) === 'failed') outcome = 'failed';
    }
    return outcome;
  } catch (error) {
    if (error instanceof CycleInterruption) return error.reason;
    throw error;
  }
}

async function sendQueue(context: SyncContext, replica: Replica): Promise<void> {
  if (replica.queue.listPending().length === 0) return;
  await replica.load();
  for (let hasProgressed = true; hasProgressed;) {
    await pushRevokes(context, replica);
    const hasUploaded = await uploadBatch(context, replica);
    const hasPushed = await pushReadyOps(context, replica);
    hasProgressed = hasUploaded || hasPushed;
  }
}

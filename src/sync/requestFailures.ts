import { ApiError, RequestFailedError } from '@/api/errors';
import { isServerReachable } from '@/api/health';

import { MAX_ATTEMPTS } from './backoff';
import { createRejectionNotice } from './notices';
import type { QueuedOp } from './ops';
import type { Replica, SyncContext } from './syncContext';

const DEFAULT_RETRY_AFTER_SECONDS = 5;

/** Ends the cycle without costing any op an attempt. */
export class CycleInterruption extends Error {
  readonly reason: 'offline' | 'unauthorised' | 'rateLimited';

  constructor(reason: CycleInterruption['reason']) {
    super(`The sync cycle was interrupted: ${reason}`);
    this.reason = reason;
  }
}

/**
 * Classifies the `error` of a request. Throws `CycleInterruption` if no further request can
 * succeed now, and rethrows an error that does not come from a request.
 */
export async function classifyFailure(
  context: SyncContext,
  error: unknown,
): Promise<'forbidden' | 'invalid' | 'transient'> {
  if (error instanceof ApiError && error.status < 500) {
    if (error.status === 401) throw new CycleInterruption('unauthorised');
    if (error.status === 429) {
      const seconds = error.retryAfterSeconds ?? DEFAULT_RETRY_AFTER_SECONDS;
      context.backoff.pauseRequests(seconds * 1000);
      throw new CycleInterruption('rateLimited');
    }
    return error.status === 403 ? 'forbidden' : 'invalid';
  }
  if (!(error instanceof ApiError || error instanceof RequestFailedError)) throw error;
  if (await isServerReachable(context.client, context.signal)) return 'transient';
  throw new CycleInterruption('offline');
}

/** Returns the changes to `op` that count one failed attempt. */
export function countAttempt(op: QueuedOp): Partial<QueuedOp> {
  const attempts = op.attempts + 1;
  return attempts < MAX_ATTEMPTS
    ? { attempts }
    : { attempts, failure: { reason: 'attemptsExhausted' } };
}

export function backOff(context: SyncContext, op: QueuedOp): Partial<QueuedOp> {
  context.backoff.delayOp(op, op.attempts + 1);
  return countAttempt(op);
}

/** Backs off or rejects `ops`, whose push or upload request failed with `error`. */
export async function handleRequestFailure(
  context: SyncContext,
  { queue }: Replica,
  ops: readonly QueuedOp[],
  error: unknown,
): Promise<void> {
  const reason = await classifyFailure(context, error);
  if (reason === 'transient') return queue.update(ops, (op) => backOff(context, op));
  const message = error instanceof ApiError ? error.message : undefined;
  await queue.update(ops, () => ({ failure: { reason, message } }));
  context.notify(createRejectionNotice(reason === 'forbidden'));
}

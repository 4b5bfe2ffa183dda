import type { QueuedOp } from './ops';

const BACKOFF_DELAYS_MS = [5_000, 30_000, 120_000, 600_000];
export const MAX_ATTEMPTS = BACKOFF_DELAYS_MS.length + 1;

interface Delay {
  startTime: number;
  endTime: number;
}

/**
 * When ops may be sent again. Delays are kept in memory, so a restart retries at once, and a
 * delay ends if the phone's clock is set to before its start.
 */
export class Backoff {
  private readonly getDeviceTime: () => number;
  private readonly delaysByOpId = new Map<string, Delay>();
  private pause: Delay | undefined;

  constructor(getDeviceTime: () => number) {
    this.getDeviceTime = getDeviceTime;
  }

  /** Delays `op` after its failed attempt number `attemptCount`. */
  delayOp(op: QueuedOp, attemptCount: number): void {
    this.delaysByOpId.set(op.id, this.createDelay(BACKOFF_DELAYS_MS[attemptCount - 1] ?? 0));
  }

  isDelayed(op: QueuedOp): boolean {
    if (this.getRemainingMs(this.delaysByOpId.get(op.id)) === 0) this.delaysByOpId.delete(op.id);
    return this.delaysByOpId.has(op.id);
  }

  /** Suspends all requests, as a 429 asks. */
  pauseRequests(durationMs: number): void {
    this.pause = this.createDelay(durationMs);
  }

  isPaused(): boolean {
    if (this.getRemainingMs(this.pause) === 0) this.pause = undefined;
    return this.pause !== undefined;
  }

  /** Returns the time until the pause or the earliest delay ends, and forgets ended delays. */
  takeNextRetryDelayMs(): number | undefined {
    if (this.isPaused()) return this.getRemainingMs(this.pause);
    let earliestMs: number | undefined;
    for (const [opId, delay] of this.delaysByOpId) {
      const remainingMs = this.getRemainingMs(delay);
      // A delay that ended during the last cycle still needs a cycle of its own.
      earliestMs = Math.min(earliestMs ?? remainingMs, remainingMs);
      if (remainingMs === 0) this.delaysByOpId.delete(opId);
    }
    return earliestMs;
  }

  private createDelay(durationMs: number): Delay {
    const startTime = this.getDeviceTime();
    return { startTime, endTime: startTime + durationMs };
  }

  private getRemainingMs(delay: Delay | undefined): number {
    const time = this.getDeviceTime();
    return delay && time >= delay.startTime ? Math.max(0, delay.endTime - time) : 0;
  }
}

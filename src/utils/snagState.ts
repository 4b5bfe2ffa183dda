import type { Pin, PinEvent, SnagCounts, SnagState } from '@/types/records';

export const NO_SNAGS: SnagCounts = { open: 0, readyToCheck: 0, resolved: 0 };

/** `events` is the pin's history, oldest first. */
export function getSnagState(pin: Pick<Pin, 'status'>, events: readonly PinEvent[]): SnagState {
  if (pin.status === 'resolved') return 'resolved';
  const statusEvents = events.filter(({ type }) => type !== 'assigned' && type !== 'commented');
  return statusEvents[statusEvents.length - 1]?.type === 'fixReported' ? 'readyToCheck' : 'open';
}

export function countStates(states: readonly SnagState[]): SnagCounts {
  const counts = { ...NO_SNAGS };
  for (const state of states) counts[state] += 1;
  return counts;
}

export function addCounts(first: SnagCounts, second: SnagCounts): SnagCounts {
  return {
    open: first.open + second.open,
    readyToCheck: first.readyToCheck + second.readyToCheck,
    resolved: first.resolved + second.resolved,
  };
}

/** Counts the pins whose status is open, which includes those that are ready to check. */
export function countOutstanding(counts: SnagCounts): number {
  return counts.open + counts.readyToCheck;
}

export function formatSnagReference(pin: Pick<Pin, 'snagReference'>): string {
  return pin.snagReference ?? 'New';
}

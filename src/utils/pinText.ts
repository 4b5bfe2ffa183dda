import type { PinEvent, Snag, SnagState } from '@/types/records';

const SNAG_STATE_LABELS: Record<SnagState, string> = {
  open: 'Open',
  readyToCheck: 'Ready to check',
  resolved: 'Resolved',
};

export function getSnagTitle({ pin, task }: Pick<Snag, 'pin' | 'task'>): string {
  return task.title ?? `Pin ${pin.number}`;
}

/** The label that a screen reader speaks: `Pin 1, Cracked tile, Open`. */
export function describePin({ pin, task, state }: Snag): string {
  return [`Pin ${pin.number}`, task.title, SNAG_STATE_LABELS[state]].filter(Boolean).join(', ');
}

const EVENT_PHRASES: Record<PinEvent['type'], string> = {
  created: 'added this pin',
  assigned: 'removed the assignment',
  commented: 'commented',
  fixReported: 'marked it as fixed',
  fixRejected: 'sent it back',
  resolved: 'marked it resolved',
  reopened: 'reopened it',
};

/** One line of a pin's history: `Maya Patel assigned it to Tiler and Tom Reid`. */
export function describePinEvent(event: PinEvent, getUserName: (userId?: string) => string) {
  const actor = event.clientName ?? getUserName(event.actorUserId);
  const assignee = event.assigneeUserId && getUserName(event.assigneeUserId);
  const assignment = [event.trade, assignee].filter(Boolean).join(' and ');
  if (event.type === 'assigned' && assignment) return `${actor} assigned it to ${assignment}`;
  return `${actor} ${EVENT_PHRASES[event.type]}`;
}

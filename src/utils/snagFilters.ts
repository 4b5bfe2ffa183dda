import type { Snag } from '@/types/records';

import { joinDetails } from './format';
import { isSameChoice } from './snagSuggestions';

/** In the order of the chips. */
export const STATUS_FILTERS = [
  'open',
  'readyToCheck',
  'overdue',
  'mine',
  'resolved',
  'all',
] as const;

export type StatusFilter = (typeof STATUS_FILTERS)[number];

export const STATUS_FILTER_LABELS: Record<StatusFilter, string> = {
  open: 'Open',
  readyToCheck: 'Ready to check',
  overdue: 'Overdue',
  mine: 'Mine',
  resolved: 'Resolved',
  all: 'All',
};

export interface SnagFilter {
  query: string;
  status: StatusFilter;
  trade?: string;
  galleryId?: string;
}

export const DEFAULT_SNAG_FILTER: SnagFilter = { query: '', status: 'open' };

interface StatusContext {
  userId: string;
  /** The phone's date as `yyyy-MM-dd`. Due dates compare as text, so no time zone shifts them. */
  today: string;
}

export function isOverdue({ state, task }: Snag, today: string): boolean {
  return state !== 'resolved' && task.dueDate !== undefined && task.dueDate < today;
}

/** `open` includes the snags that are ready to check; `mine` is open and assigned to the user. */
export function groupSnagsByStatus(
  snags: readonly Snag[],
  { userId, today }: StatusContext,
): Record<StatusFilter, readonly Snag[]> {
  const open = snags.filter((snag) => snag.state !== 'resolved');
  return {
    open,
    readyToCheck: open.filter((snag) => snag.state === 'readyToCheck'),
    overdue: open.filter((snag) => isOverdue(snag, today)),
    mine: open.filter((snag) => snag.task.assigneeUserId === userId),
    resolved: snags.filter((snag) => snag.state === 'resolved'),
    all: snags,
  };
}

export function matchesTradeAndGallery(
  { task, gallery }: Snag,
  { trade, galleryId }: Pick<SnagFilter, 'trade' | 'galleryId'>,
): boolean {
  return (
    (galleryId === undefined || gallery.id === galleryId) &&
    (trade === undefined || isSameChoice(trade, task.trade))
  );
}

/** Describes `filter` for a report's cover, where "Mine" would not say whose. */
export function describeSnagFilter(
  { status, trade, query }: SnagFilter,
  names: { userName: string; galleryName?: string },
): string {
  const statusText =
    status === 'mine' ? `Open, assigned to ${names.userName}` : STATUS_FILTER_LABELS[status];
  const searchText = Array.from(query.trim()).slice(0, 60).join('');
  return joinDetails(statusText, trade, names.galleryName, searchText && `“${searchText}”`);
}

import type { SyncStatus } from '@/types/sync';

import { formatCount, joinDetails } from './format';

export type SyncState = 'error' | 'offline' | 'pending' | 'checking' | 'synced';

function getSyncState(status: SyncStatus): SyncState {
  if (status.issueCount > 0 || status.hasError) return 'error';
  if (status.isOffline) return 'offline';
  if (status.pendingCount > 0) return 'pending';
  return status.lastSyncedAt === undefined ? 'checking' : 'synced';
}

interface SyncSummary {
  state: SyncState;
  label: string;
  /** Only the count, if `label` has one. */
  shortLabel: string;
}

/** The banner's state and text. "Synced" needs an empty queue and a completed cycle. */
export function summariseSync(status: SyncStatus): SyncSummary {
  const { isOffline, issueCount, pendingCount } = status;
  const state = getSyncState(status);
  const issueText = issueCount > 0 && formatCount(issueCount, 'issue');
  const countText = issueText || (pendingCount > 0 && `${pendingCount} pending`);
  const labels: Record<SyncState, string> = {
    error: joinDetails(isOffline ? 'Offline' : 'Error', countText),
    offline: joinDetails('Offline', countText),
    pending: joinDetails(countText),
    checking: 'Syncing',
    synced: 'Synced',
  };
  return { state, label: labels[state], shortLabel: countText || labels[state] };
}

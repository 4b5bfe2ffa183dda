import type { SyncStatus } from '@/types/sync';

import { summariseSync } from './syncSummary';

const SYNCED: SyncStatus = {
  pendingCount: 0,
  issueCount: 0,
  isOffline: false,
  hasError: false,
  lastSyncedAt: '2027-01-11T09:00:00Z',
};

describe('summariseSync', () => {
  it.each<[Partial<SyncStatus>, string]>([
    [{}, 'Synced'],
    [{ lastSyncedAt: undefined }, 'Syncing'],
    [{ pendingCount: 3 }, '3 pending'],
    [{ isOffline: true }, 'Offline'],
    [{ isOffline: true, pendingCount: 4 }, 'Offline · 4 pending'],
    [{ hasError: true, pendingCount: 2 }, 'Error · 2 pending'],
    [{ issueCount: 1 }, 'Error · 1 issue'],
    [{ isOffline: true, issueCount: 2 }, 'Offline · 2 issues'],
  ])('describes %j as %p', (changes, expected) => {
    expect(summariseSync({ ...SYNCED, ...changes }).label).toBe(expected);
  });

  it.each<[Partial<SyncStatus>, string]>([
    [{ isOffline: true }, 'Offline'],
    [{ isOffline: true, pendingCount: 4 }, '4 pending'],
    [{ issueCount: 1, pendingCount: 4 }, '1 issue'],
  ])('shortens %j to %p', (changes, expected) => {
    expect(summariseSync({ ...SYNCED, ...changes }).shortLabel).toBe(expected);
  });
});

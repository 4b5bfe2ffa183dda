import { useEffect } from 'react';

import { listProjectMedia } from '@/store/selectors/projectMedia';
import type { Workspace } from '@/store/workspace';
import { createMediaDownloader, type MediaPlan } from '@/sync/media/mediaDownloader';
import type { Membership } from '@/types/api';

function buildPlan(workspace: Workspace, memberships: readonly Membership[]): MediaPlan {
  const plan: MediaPlan = { projects: [], pendingOrgIds: [] };
  for (const { orgId, status } of memberships) {
    if (status !== 'active') continue;
    const { state, records, view } = workspace.getOrganisation(orgId).store;
    const isComplete = state.getState().isLoaded && records.cursor?.isComplete;
    if (isComplete) plan.projects.push(...listProjectMedia(view));
    else plan.pendingOrgIds.push(orgId);
  }
  return plan;
}

/** Downloads thumbnails and kept projects after each sync. Mount it once while signed in. */
export function useMediaDownloads(workspace: Workspace, memberships: readonly Membership[]): void {
  useEffect(() => {
    const { mediaCache, status } = workspace;
    const downloader = createMediaDownloader(mediaCache, () => buildPlan(workspace, memberships));
    // A failed run is repeated after the next sync.
    const run = () => void downloader.run().catch(() => undefined);
    const unsubscribers = [
      status.subscribe((current, previous) => {
        if (current.lastSyncedAt !== previous.lastSyncedAt) run();
      }),
      mediaCache.keptProjects.store.subscribe(run),
    ];
    run();
    return () => {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      downloader.stop();
    };
  }, [workspace, memberships]);
}

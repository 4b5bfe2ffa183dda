import { ApiError } from '@/api/errors';

import { coalesceTask } from '../async';
import { getFileName, type MediaFile } from './fileIndex';
import type { MediaCache } from './mediaCache';

/** Leaves most of the cache's download slots to the images on screen. */
const WORKER_COUNT = 2;
/** At about 40 KB each, these fit the cache's limit for thumbnails. */
const MAX_PREFETCHED_THUMBNAILS = 5000;

export interface ProjectMedia {
  id: string;
  orgId: string;
  isArchived: boolean;
  blobKeys: string[];
}

/** The projects of the user's organisations, in download order. */
export interface MediaPlan {
  projects: ProjectMedia[];
  /** Organisations whose records are incomplete. Their kept projects stay as they are. */
  pendingOrgIds: string[];
}

/** False if the other files would fail too, as with no signal or a full disk. */
function isFailureOfOneFile(error: unknown): error is ApiError {
  return (
    error instanceof ApiError && ['notFound', 'unsupportedMedia', 'internal'].includes(error.code)
  );
}

/** Prefetches the thumbnails of active projects, and the full photos of kept projects. */
export function createMediaDownloader(cache: MediaCache, getPlan: () => MediaPlan) {
  const { keptProjects } = cache;
  /** Not fetched again, so an evicted thumbnail cannot start a loop. */
  const settledNames = new Set<string>();
  let queue: MediaFile[] = [];
  let isStopped = false;

  async function updateKeptProjects({ projects, pendingOrgIds }: MediaPlan) {
    for (const [projectId, { orgId }] of Object.entries(keptProjects.store.getState())) {
      if (pendingOrgIds.includes(orgId)) continue;
      const project = projects.find(({ id }) => id === projectId);
      if (project) await keptProjects.update(projectId, { orgId, blobKeys: project.blobKeys });
      else await keptProjects.release(projectId);
    }
  }

  function listMissingFiles({ projects }: MediaPlan): MediaFile[] {
    const keptKeys = Object.values(keptProjects.store.getState()).flatMap((kept) => kept.blobKeys);
    const activeKeys = projects.flatMap((project) => (project.isArchived ? [] : project.blobKeys));
    const thumbnailKeys = [...keptKeys, ...activeKeys.slice(0, MAX_PREFETCHED_THUMBNAILS)];
    return [
      ...thumbnailKeys.map((blobKey) => ({ blobKey, size: 'thumbnail' as const })),
      ...keptKeys.map((blobKey) => ({ blobKey, size: 'original' as const })),
    ].filter((file) => !cache.findPath(file) && !settledNames.has(getFileName(file)));
  }

  async function runWorker() {
    for (let file = queue.shift(); file && !isStopped; file = queue.shift()) {
      try {
        await cache.load(file);
        if (file.size === 'thumbnail') settledNames.add(getFileName(file));
      } catch (error) {
        // The next run lists the missing files again.
        if (!isFailureOfOneFile(error)) return;
        if (error.status < 500) settledNames.add(getFileName(file));
      }
    }
  }

  const drainQueue = coalesceTask(async () => {
    await Promise.all(Array.from({ length: WORKER_COUNT }, runWorker));
  });

  return {
    /** Replaces the download queue with what is missing now, and resolves when it has run. */
    async run(): Promise<void> {
      await cache.open();
      const plan = getPlan();
      await updateKeptProjects(plan);
      await cache.evictExcess();
      queue = listMissingFiles(plan);
      await drainQueue();
    },
    stop() {
      isStopped = true;
    },
  };
}

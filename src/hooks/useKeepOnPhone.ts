import { useStore } from 'zustand';

import { listProjectBlobKeys } from '@/store/selectors/projectMedia';

import { useCurrentOrganisation } from './useWorkspace';

/** "Keep on this phone" for a project. `useMediaDownloads` does the downloading. */
export function useKeepOnPhone(projectId: string) {
  const { workspace, store, orgId } = useCurrentOrganisation();
  const { mediaCache } = workspace;
  const { keptProjects } = mediaCache;
  const blobKeys = useStore(keptProjects.store, (projects) => projects[projectId]?.blobKeys);
  const storedCount = useStore(
    mediaCache.store,
    () =>
      blobKeys?.filter((blobKey) => mediaCache.findPath({ blobKey, size: 'original' })).length ?? 0,
  );
  const isStorageFull = useStore(mediaCache.store, (state) => state.isStorageFull);
  const totalCount = blobKeys?.length ?? 0;

  /** Rejects if the choice cannot be stored. */
  async function setKept(isKept: boolean): Promise<void> {
    if (!isKept) return keptProjects.release(projectId);
    await keptProjects.keep(projectId, {
      orgId,
      blobKeys: listProjectBlobKeys(store.view, projectId),
    });
  }

  return {
    isKept: blobKeys !== undefined,
    setKept,
    /** Both counts are 0 unless the project is kept. */
    storedCount,
    totalCount,
    /** The download has stopped for lack of space. */
    isStorageFull: isStorageFull && storedCount < totalCount,
  };
}

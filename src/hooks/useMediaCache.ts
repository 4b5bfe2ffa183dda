import type { Workspace } from '@/store/workspace';
import { createMediaCache, type MediaCache } from '@/sync/media/mediaCache';

import { useServices } from './useServices';
import { useWorkspace } from './useWorkspace';

const cachesByWorkspace = new WeakMap<Workspace, MediaCache>();

export function useMediaCache(): MediaCache {
  const { device, client } = useServices();
  const workspace = useWorkspace();
  const cache =
    cachesByWorkspace.get(workspace) ??
    createMediaCache({ device, client, userId: workspace.userId });
  cachesByWorkspace.set(workspace, cache);
  return cache;
}

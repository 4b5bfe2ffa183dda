import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/device/types';

export interface KeptProject {
  orgId: string;
  /** Stored, so that the photos are safe from eviction before the records have loaded. */
  blobKeys: string[];
}

/** The projects with "Keep on this phone" on, by id. Each has one storage key. */
export function createKeptProjects(storage: KeyValueStorage, userId: string) {
  const keyPrefix = `keptProjects/${userId}/`;
  const store = createStore<Record<string, KeptProject>>(() => ({}));
  const enqueue = pLimit(1);
  let keptBlobKeys = new Set<string>();

  store.subscribe((projects) => {
    keptBlobKeys = new Set(Object.values(projects).flatMap(({ blobKeys }) => blobKeys));
  });

  async function load() {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
    for (const [key, json] of await storage.multiGet(keys)) {
      if (json) store.setState({ [key.slice(keyPrefix.length)]: JSON.parse(json) });
    }
  }

  async function save(projectId: string, project: KeptProject) {
    const json = JSON.stringify(project);
    if (json === JSON.stringify(store.getState()[projectId])) return;
    await storage.setItem(keyPrefix + projectId, json);
    store.setState({ [projectId]: project });
  }

  async function release(projectId: string) {
    await storage.removeItem(keyPrefix + projectId);
    const others = Object.entries(store.getState()).filter(([id]) => id !== projectId);
    store.setState(Object.fromEntries(others), true);
  }

  return {
    store,
    load: () => enqueue(load),
    keep: (projectId: string, project: KeptProject) => enqueue(save, projectId, project),
    /** Does nothing if the project has been released. */
    update: (projectId: string, project: KeptProject) =>
      enqueue(() => (projectId in store.getState() ? save(projectId, project) : undefined)),
    release: (projectId: string) => enqueue(release, projectId),
    clear: () => enqueue(() => Promise.all(Object.keys(store.getState()).map(release))),
    hasBlob: (blobKey: string) => keptBlobKeys.has(blobKey),
  };
}

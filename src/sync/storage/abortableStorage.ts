import type { KeyValueStorage } from '@/device/types';

/** Refuses writes once `signal` aborts, so unfinished work cannot recreate removed data. */
export function createAbortableStorage(
  storage: KeyValueStorage,
  signal: AbortSignal,
): KeyValueStorage {
  const write = (run: () => Promise<void>) =>
    signal.aborted ? Promise.reject(new Error('The stored data has been removed')) : run();

  return {
    getItem: (key) => storage.getItem(key),
    multiGet: (keys) => storage.multiGet(keys),
    getAllKeys: () => storage.getAllKeys(),
    setItem: (key, value) => write(() => storage.setItem(key, value)),
    removeItem: (key) => write(() => storage.removeItem(key)),
    multiRemove: (keys) => write(() => storage.multiRemove(keys)),
  };
}

import type { KeyValueStorage } from '@/device/types';

/** Refuses writes while `isStopped` returns true. */
export function createStoppableStorage(
  storage: KeyValueStorage,
  isStopped: () => boolean,
): KeyValueStorage {
  const write = (run: () => Promise<void>) =>
    isStopped() ? Promise.reject(new Error('The workspace is stopped')) : run();

  return {
    getItem: (key) => storage.getItem(key),
    multiGet: (keys) => storage.multiGet(keys),
    getAllKeys: () => storage.getAllKeys(),
    setItem: (key, value) => write(() => storage.setItem(key, value)),
    removeItem: (key) => write(() => storage.removeItem(key)),
    multiRemove: (keys) => write(() => storage.multiRemove(keys)),
  };
}

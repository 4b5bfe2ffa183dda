import { createStore, del, delMany, get, getMany, keys, set } from 'idb-keyval';

import type { KeyValueStorage } from '@/device/types';

import { assertStorageAvailable } from './phoneState';

export function createBrowserStorage(databaseName: string): KeyValueStorage {
  const store = createStore(databaseName, 'entries');
  return {
    getItem: async (key) => (await get<string>(key, store)) ?? null,
    async setItem(key, value) {
      assertStorageAvailable();
      await set(key, value, store);
    },
    removeItem: (key) => del(key, store),
    async multiGet(requestedKeys) {
      const values = await getMany<string | undefined>([...requestedKeys], store);
      return requestedKeys.map((key, index) => [key, values[index] ?? null] as const);
    },
    multiRemove: (removedKeys) => delMany([...removedKeys], store),
    getAllKeys: () => keys<string>(store),
  };
}

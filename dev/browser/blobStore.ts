import { createStore, delMany, entries, set } from 'idb-keyval';

import { DeviceError } from '@/device/deviceError';

import { assertStorageAvailable } from './phoneState';

export type BlobStore = Awaited<ReturnType<typeof openBlobStore>>;

/** Files by path, in IndexedDB. Their handles stay in memory, so look-ups are synchronous. */
export async function openBlobStore() {
  const store = createStore('snaglens-files', 'entries');
  const files = new Map(await entries<string, File>(store));
  const objectUrls = new Map<string, string>();

  return {
    find: (path: string) => files.get(path),
    read(path: string): File {
      const file = files.get(path);
      if (!file) throw new DeviceError('fileMissing', `No file at ${path}.`);
      return file;
    },
    listPaths: (directory: string) =>
      [...files.keys()].filter((path) => path.startsWith(`${directory}/`)),
    async write(path: string, blob: Blob) {
      assertStorageAvailable();
      // Copies the bytes, so that the file outlives a picked file or a deleted entry.
      const file = new File([await blob.arrayBuffer()], path, { type: blob.type });
      await set(path, file, store);
      files.set(path, file);
      objectUrls.delete(path);
    },
    async delete(paths: string[]) {
      await delMany(paths, store);
      for (const path of paths) {
        files.delete(path);
        objectUrls.delete(path);
      }
    },
    getUrl(path: string): string {
      const url = objectUrls.get(path) ?? URL.createObjectURL(files.get(path) ?? new Blob());
      objectUrls.set(path, url);
      return url;
    },
  };
}

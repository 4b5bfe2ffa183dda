import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import type { ApiClient } from '@/api/client';
import { downloadFile, type DownloadOptions } from '@/api/download';
import { isDeviceError } from '@/device/deviceError';
import type { Device } from '@/device/types';

import { memoiseTask } from '../async';
import { createFileIndex, getFileName, type CacheLimits, type MediaFile } from './fileIndex';
import { createKeptProjects } from './keptProjects';

const MEGABYTE = 1024 * 1024;
const DEFAULT_LIMITS: CacheLimits = { thumbnailBytes: 250 * MEGABYTE, otherBytes: 500 * MEGABYTE };
const MAX_PARALLEL_DOWNLOADS = 6;

export interface MediaCacheOptions {
  device: Pick<Device, 'files' | 'storage'>;
  client: ApiClient;
  userId: string;
  limits?: CacheLimits;
}

interface LoadOptions extends Pick<DownloadOptions, 'onProgress'> {
  /** Cancels a download that is still queued. One that has started runs to its end. */
  signal?: AbortSignal;
}

export type MediaCache = ReturnType<typeof createMediaCache>;

/**
 * One user's copies of files that the server holds. Unsent files belong to the op queue and live
 * outside its directory, so eviction cannot reach them.
 */
export function createMediaCache({ device, client, userId, limits }: MediaCacheOptions) {
  const { files } = device;
  const directory = `media/${userId}`;
  const index = createFileIndex(limits ?? DEFAULT_LIMITS);
  const keptProjects = createKeptProjects(device.storage, userId);
  /** Notifies whenever a file is added or removed. `isStorageFull` describes the last download. */
  const store = createStore(() => ({ totalBytes: 0, isStorageFull: false }));
  const limitDownloads = pLimit(MAX_PARALLEL_DOWNLOADS);
  const activeDownloads = new Map<string, Promise<void>>();
  let clearCount = 0;

  const getPath = (name: string) => `${directory}/${name}`;
  const publish = () => store.setState({ totalBytes: index.getTotalBytes() });

  const open = memoiseTask(async () => {
    await keptProjects.load();
    const storedFiles = await files.list(directory);
    // Use is not recorded on disk, so after a restart the oldest download is evicted first.
    storedFiles.sort((first, second) => first.modifiedAt - second.modifiedAt);
    storedFiles.forEach(({ path, sizeBytes }) =>
      index.add(path.slice(directory.length + 1), sizeBytes),
    );
    publish();
  });

  async function remove(names: string[]) {
    names.forEach(index.remove);
    publish();
    await Promise.all(names.map((name) => files.delete(getPath(name))));
  }

  const evictExcess = () => remove(index.listExcess(keptProjects.hasBlob));

  /** Indexes the file that `write` stores, unless the cache was cleared in the meantime. */
  async function add(name: string, write: (path: string) => Promise<void>) {
    const path = getPath(name);
    const initialClearCount = clearCount;
    await write(path);
    const sizeBytes = await files.getSize(path);
    if (sizeBytes === null || clearCount !== initialClearCount) return files.delete(path);
    index.add(name, sizeBytes);
    await evictExcess();
  }

  async function download(file: MediaFile, { onProgress }: LoadOptions) {
    const name = getFileName(file);
    const route = `/media/${file.blobKey}${file.size === 'original' ? '' : `?size=${file.size}`}`;
    try {
      await add(name, (path) => downloadFile(client, files, { route, path, onProgress }));
      store.setState({ isStorageFull: false });
    } catch (error) {
      if (isDeviceError(error, 'storageFull')) store.setState({ isStorageFull: true });
      throw error;
    } finally {
      activeDownloads.delete(name);
    }
  }

  /** Joins a download of the same file that is already running. */
  async function downloadIfMissing(file: MediaFile, options: LoadOptions) {
    const name = getFileName(file);
    if (index.has(name)) return;
    if (options.signal?.aborted) throw new Error(`The download of ${name} was cancelled.`);
    if (!activeDownloads.has(name)) activeDownloads.set(name, download(file, options));
    await activeDownloads.get(name);
  }

  return {
    store,
    keptProjects,
    open,
    evictExcess,

    /** Returns the path of `file` if it is cached. Finds nothing until `open` has resolved. */
    findPath(file: MediaFile): string | undefined {
      const name = getFileName(file);
      return index.has(name) ? getPath(name) : undefined;
    },

    /** Returns the path of `file`, downloading it if needed. */
    async load(file: MediaFile, options: LoadOptions = {}): Promise<string> {
      await open();
      const name = getFileName(file);
      if (!index.has(name)) await limitDownloads(downloadIfMissing, file, options);
      index.markUsed(name);
      return getPath(name);
    },

    /** Moves `file` to the back of the eviction order. */
    markUsed: (file: MediaFile) => index.markUsed(getFileName(file)),

    /** Moves a file that has been uploaded into the cache. On failure it stays where it is. */
    async adoptFile(sourcePath: string, blobKey: string): Promise<void> {
      const name = getFileName({ blobKey, size: 'original' });
      // The server holds the file, so a failure costs only a download.
      await open()
        .then(() => add(name, (path) => files.move(sourcePath, path)))
        .catch(() => undefined);
    },

    /** Downloads an API route that is not a blob, replacing the previous such file. */
    async loadRoute(route: string, { onProgress }: LoadOptions = {}): Promise<string> {
      const path = `downloads/${userId}/latest`;
      await downloadFile(client, files, { route, path, onProgress });
      return path;
    },

    async clear(): Promise<void> {
      await open();
      clearCount += 1;
      index.clear();
      publish();
      await keptProjects.clear();
      await files.delete(directory);
      await files.delete(`downloads/${userId}`);
    },
  };
}

import type { ImageSize } from '@/device/captureTypes';
import { DeviceError } from '@/device/deviceError';
import type { KeyValueStorage } from '@/device/types';

export interface FakeFile {
  bytes: Uint8Array;
  modifiedAt: number;
  /** Absent if the file is not a decodable image. */
  imageSize?: ImageSize;
}

/** What survives a restart. Pass it to `createFakeDevice` to launch the app again. */
export interface FakeDisk {
  storage: Map<string, string>;
  secureStorage: Map<string, string>;
  /** By path relative to the document directory. */
  files: Map<string, FakeFile>;
  /** Camera and picker results, by URI. */
  temporaryFiles: Map<string, FakeFile>;
  /** Change it to move the document directory, as an iOS update does. */
  documentDirectoryUri: string;
  /** While true, every write except a delete rejects with `storageFull`. */
  isFull: boolean;
  /** Runs before each write or delete. Throw from it to simulate a crash at that point. */
  onBeforeWrite?: (keyOrPath: string) => void;
}

export function createFakeDisk(): FakeDisk {
  return {
    storage: new Map(),
    secureStorage: new Map(),
    files: new Map(),
    temporaryFiles: new Map(),
    documentDirectoryUri: 'file:///documents/',
    isFull: false,
  };
}

export function assertWritable(disk: FakeDisk, keyOrPath: string): void {
  disk.onBeforeWrite?.(keyOrPath);
  if (disk.isFull) throw new DeviceError('storageFull', `No space left to write ${keyOrPath}.`);
}

export function createFakeStorage(disk: FakeDisk, entries: Map<string, string>): KeyValueStorage {
  function removeEntry(key: string) {
    disk.onBeforeWrite?.(key);
    entries.delete(key);
  }

  return {
    getItem: async (key) => entries.get(key) ?? null,
    async setItem(key, value) {
      assertWritable(disk, key);
      entries.set(key, value);
    },
    removeItem: async (key) => removeEntry(key),
    multiGet: async (keys) => keys.map((key) => [key, entries.get(key) ?? null] as const),
    multiRemove: async (keys) => keys.forEach(removeEntry),
    getAllKeys: async () => [...entries.keys()],
  };
}

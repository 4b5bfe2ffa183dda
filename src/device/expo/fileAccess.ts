import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { DeviceError } from '../deviceError';

/** Far above any one file, because Android's figure includes space reserved for the system. */
const LOW_DISK_SPACE_BYTES = 400 * 1024 * 1024;

export function resolveFile(path: string): File {
  return new File(Paths.document, path);
}

export function resolveExistingFile(path: string): File {
  const file = resolveFile(path);
  if (!file.exists) throw new DeviceError('fileMissing', `No file at ${path}.`);
  return file;
}

/** Resolves `path` and creates its parent directories. */
export function prepareTargetFile(path: string): File {
  const file = resolveFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** Passes an empty file in the cache directory to `operation`, and deletes it afterwards. */
export async function withTemporaryFile<Result>(
  operation: (file: File) => Promise<Result>,
): Promise<Result> {
  const directory = new Directory(Paths.cache, 'transfers');
  const name = randomUUID();
  try {
    const file = new File(directory, name);
    file.create({ intermediates: true });
    return await operation(file);
  } finally {
    // A new instance, because `move` points the original at its target.
    const leftover = new File(directory, name);
    if (leftover.exists) leftover.delete();
  }
}

/**
 * Reports a failure of `write` as `storageFull` if the disk is nearly full. The native errors
 * have no code for it, and iOS translates their messages.
 */
export async function detectFullStorage<Result>(write: () => Promise<Result>): Promise<Result> {
  try {
    return await write();
  } catch (cause) {
    if (cause instanceof DeviceError || Paths.availableDiskSpace >= LOW_DISK_SPACE_BYTES)
      throw cause;
    throw new DeviceError('storageFull', 'The write failed on a full disk.', { cause });
  }
}

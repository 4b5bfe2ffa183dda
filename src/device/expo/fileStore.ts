import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore, StoredFile } from '../fileTypes';
import {
  detectFullStorage,
  prepareTargetFile,
  resolveExistingFile,
  resolveFile,
} from './fileAccess';
import { downloadFile, uploadFile } from './transfers';

function listFiles(directory: Directory, directoryPath: string): StoredFile[] {
  return directory.list().flatMap((entry) => {
    const path = `${directoryPath}/${entry.name}`;
    if (entry instanceof Directory) return listFiles(entry, path);
    return { path, sizeBytes: entry.size, modifiedAt: entry.lastModified ?? 0 };
  });
}

export const fileStore: FileStore = {
  copyIn: (sourceUri, path) =>
    detectFullStorage(async () => {
      // Left in the cache directory, a day's raw shots would take gigabytes.
      const operation = sourceUri.startsWith(Paths.cache.uri) ? 'move' : 'copy';
      await new File(sourceUri)[operation](prepareTargetFile(path), { overwrite: true });
    }),
  writeText: (path, text) => detectFullStorage(async () => prepareTargetFile(path).write(text)),
  async getSize(path) {
    const file = resolveFile(path);
    return file.exists ? file.size : null;
  },
  exists: async (path) => resolveFile(path).exists,
  async move(sourcePath, targetPath) {
    await resolveExistingFile(sourcePath).move(prepareTargetFile(targetPath), { overwrite: true });
  },
  async delete(path) {
    const uri = Paths.join(Paths.document, path);
    const { exists, isDirectory } = Paths.info(uri);
    if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
  },
  async list(path) {
    const directory = new Directory(Paths.document, path);
    return directory.exists ? listFiles(directory, path) : [];
  },
  getUri: (path) => Paths.join(Paths.document, path),
  download: downloadFile,
  upload: uploadFile,
};

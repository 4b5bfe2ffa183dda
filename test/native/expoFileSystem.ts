import { Directory, File, Paths } from 'expo-file-system';

/** Empties jest-expo's in-memory file system. */
export function resetFileSystem(): void {
  for (const directory of [Paths.document, Paths.cache]) {
    directory.list().forEach((entry) => entry.delete());
  }
}

/** Creates a file in the cache directory, as the camera and the pickers do. */
export function createCacheFile(name: string, content: string): File {
  const file = new File(Paths.cache, name);
  file.write(content);
  return file;
}

export function readDocument(path: string): string {
  return new File(Paths.document, path).textSync();
}

export function listCacheDirectory(name: string): string[] {
  const directory = new Directory(Paths.cache, name);
  return directory.exists ? directory.list().map((entry) => entry.name) : [];
}

export function simulateFullDisk(): void {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(4096);
}

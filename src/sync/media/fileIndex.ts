/** A rendition, or the stored file itself. */
export type MediaSize = 'thumbnail' | 'display' | 'original';

export interface MediaFile {
  blobKey: string;
  size: MediaSize;
}

/** Limits on the files that are not kept. Thumbnails have their own, so photos cannot evict them. */
export interface CacheLimits {
  thumbnailBytes: number;
  otherBytes: number;
}

export const getFileName = ({ blobKey, size }: MediaFile) => `${blobKey}.${size}`;

/** The sizes of the cached files by name, from the least to the most recently used. */
export function createFileIndex(limits: CacheLimits) {
  const sizesByName = new Map<string, number>();
  let totalBytes = 0;

  function remove(name: string) {
    totalBytes -= sizesByName.get(name) ?? 0;
    sizesByName.delete(name);
  }

  function add(name: string, sizeBytes: number) {
    remove(name);
    sizesByName.set(name, sizeBytes);
    totalBytes += sizeBytes;
  }

  function markUsed(name: string) {
    const sizeBytes = sizesByName.get(name);
    if (sizeBytes !== undefined) add(name, sizeBytes);
  }

  /** Returns the least recently used files that exceed their limit and are not kept. */
  function listExcess(isKept: (blobKey: string) => boolean): string[] {
    if (totalBytes <= Math.min(limits.thumbnailBytes, limits.otherBytes)) return [];
    const remaining = { ...limits };
    return [...sizesByName].reverse().flatMap(([name, sizeBytes]) => {
      const [blobKey = '', size] = name.split('.');
      if (isKept(blobKey)) return [];
      const limit = size === 'thumbnail' ? 'thumbnailBytes' : 'otherBytes';
      remaining[limit] -= sizeBytes;
      return remaining[limit] < 0 ? [name] : [];
    });
  }

  return {
    add,
    remove,
    markUsed,
    listExcess,
    has: (name: string) => sizesByName.has(name),
    clear: () => [...sizesByName.keys()].forEach(remove),
    getTotalBytes: () => totalBytes,
  };
}

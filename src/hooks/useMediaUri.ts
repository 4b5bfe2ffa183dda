import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { ApiError } from '@/api/errors';
import type { MediaSize } from '@/sync/media/fileIndex';
import type { MediaCache } from '@/sync/media/mediaCache';

import { useDevice } from './useDevice';
import { useWorkspace } from './useWorkspace';

export type { MediaSize };

/** A photo, an attachment, or any other blob such as a logo. */
export interface MediaSource {
  blobKey?: string;
  localUri?: string;
}

const MAX_RETRY_DELAY_MS = 10_000;

/** The sizes that can stand in for each size, best first. */
const SUBSTITUTES: Record<MediaSize, MediaSize[]> = {
  thumbnail: ['thumbnail', 'display', 'original'],
  display: ['original', 'display', 'thumbnail'],
  original: ['original', 'display', 'thumbnail'],
};

function findBestSize(cache: MediaCache, blobKey: string | undefined, size: MediaSize) {
  if (!blobKey) return undefined;
  return SUBSTITUTES[size].find((substitute) => cache.findPath({ blobKey, size: substitute }));
}

/**
 * Returns a local URI of the image: its unsent file, else the best cached size while `size`
 * downloads. A failed download is repeated for as long as the component is mounted.
 */
export function useMediaUri({ blobKey, localUri }: MediaSource, size: MediaSize) {
  const { files } = useDevice();
  const { mediaCache } = useWorkspace();
  const cachedSize = useStore(mediaCache.store, () => findBestSize(mediaCache, blobKey, size));
  const isSufficient = cachedSize === size || (size === 'display' && cachedSize === 'original');
  const needsDownload = !!blobKey && !localUri && !isSufficient;

  const { failureCount } = useQuery({
    queryKey: ['media', blobKey, size],
    queryFn: ({ signal }) => mediaCache.load({ blobKey: blobKey ?? '', size }, { signal }),
    enabled: needsDownload,
    retry: (_, error) =>
      !(error instanceof ApiError) || error.status === 429 || error.status >= 500,
    retryDelay: (retryCount) => Math.min(1000 * 2 ** retryCount, MAX_RETRY_DELAY_MS),
  });

  useEffect(() => {
    if (blobKey && cachedSize) mediaCache.markUsed({ blobKey, size: cachedSize });
  }, [mediaCache, blobKey, cachedSize]);

  const path = blobKey && cachedSize && mediaCache.findPath({ blobKey, size: cachedSize });
  return {
    uri: localUri ?? (path && files.getUri(path)),
    isDownloading: needsDownload && failureCount === 0,
  };
}

import { useState } from 'react';

import { showToast } from '@/components/common/Toast';
import { describeError, UserFacingError } from '@/utils/describeError';
import { formatCount } from '@/utils/format';

import { useAsyncAction } from './useAsyncAction';
import { useDevice } from './useDevice';
import { useActions } from './useWorkspace';

export interface ImportProgress {
  savedCount: number;
  totalCount: number;
}

/** Copies library photos into a gallery in order. A failure stops it and keeps those saved. */
export function usePhotoImport(galleryId: string) {
  const { pickers } = useDevice();
  const { addPhoto } = useActions();
  const [progress, setProgress] = useState<ImportProgress>();

  const { run, isRunning } = useAsyncAction(async () => {
    const photos = await pickers.pickPhotos();
    const totalCount = photos.length;
    for (const [savedCount, photo] of photos.entries()) {
      setProgress({ savedCount, totalCount });
      await addPhoto(galleryId, photo).catch((cause: unknown) => {
        const summary = savedCount > 0 ? `Imported ${savedCount} of ${totalCount}. ` : '';
        throw new UserFacingError(`${summary}${describeError(cause)}`, { cause });
      });
    }
    if (totalCount > 0) showToast(`${formatCount(totalCount, 'photo')} imported.`);
  });

  async function importPhotos() {
    await run();
    setProgress(undefined);
  }

  return { importPhotos, isImporting: isRunning, progress };
}

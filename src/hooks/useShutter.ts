import pLimit from 'p-limit';
import { useRef, useState } from 'react';

import { showToast } from '@/components/common/Toast';
import type { CameraHandle } from '@/device/captureTypes';
import { describeError } from '@/utils/describeError';

import { useDevice } from './useDevice';
import { usePhotoLocator } from './usePhotoLocator';
import { useActions } from './useWorkspace';

/**
 * Takes a shot for every press, in order. The next shot waits only for the sensor, not for
 * storage, compression or a location fix.
 */
export function useShutter(galleryId: string, isCameraAllowed: boolean) {
  const device = useDevice();
  const { addPhoto } = useActions();
  const locator = usePhotoLocator(isCameraAllowed);
  const cameraRef = useRef<CameraHandle>(null);
  const [enqueue] = useState(() => pLimit(1));
  const [shotCount, setShotCount] = useState(0);
  const [savedPhotoIds, setSavedPhotoIds] = useState<string[]>([]);

  /** Resolves with the photo's id, or with undefined once a failure has been shown. */
  async function takeShot(): Promise<string | undefined> {
    device.playHaptic('impact');
    setShotCount((count) => count + 1);
    try {
      const image = await enqueue(() => cameraRef.current?.takePicture());
      if (!image) throw new Error('The camera was released before the shot.');
      const coordinates = locator.getLatestFix();
      const photoId = await addPhoto(galleryId, { ...image, coordinates });
      if (!coordinates) locator.locateLater(photoId);
      setSavedPhotoIds((photoIds) => [...photoIds, photoId]);
      return photoId;
    } catch (error) {
      showToast(describeError(error), { type: 'error' });
      return undefined;
    }
  }

  return {
    cameraRef,
    shotCount,
    savedPhotoIds,
    takeShot,
    /** Runs a callback once no shot needs the camera, because leaving the screen releases it. */
    runAfterShots: enqueue,
  };
}

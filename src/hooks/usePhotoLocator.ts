import { useEffect, useRef } from 'react';

import type { Coordinates } from '@/device/captureTypes';

import { useDevice } from './useDevice';
import { useActions } from './useWorkspace';

/** Tracks the location while `isEnabled`, so that a shot never waits for a fix. */
export function usePhotoLocator(isEnabled: boolean) {
  const { location } = useDevice();
  const { setPhotoLocation } = useActions();
  const latestFix = useRef<Coordinates>(null);
  const unlocatedPhotoIds = useRef<string[]>([]);

  useEffect(() => {
    if (!isEnabled) return;
    return location.watch((coordinates) => {
      latestFix.current = coordinates;
      for (const photoId of unlocatedPhotoIds.current.splice(0)) {
        // A location is optional, so a failure to store it is not worth an interruption.
        setPhotoLocation(photoId, coordinates).catch(() => undefined);
      }
    });
  }, [isEnabled, location, setPhotoLocation]);

  return {
    getLatestFix: () => latestFix.current,
    /** Gives the photo the next fix that arrives. */
    locateLater: (photoId: string) => void unlocatedPhotoIds.current.push(photoId),
  };
}

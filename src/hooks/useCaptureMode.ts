import { useEffect, useState } from 'react';

import { useAsyncAction } from './useAsyncAction';
import { useDevice } from './useDevice';

export type CaptureMode = 'shootOnly' | 'pinEachShot';

const STORAGE_KEY = 'preferences/captureMode';

/** The capture mode, remembered on this phone. */
export function useCaptureMode() {
  const { storage } = useDevice();
  const [mode, setMode] = useState<CaptureMode>('shootOnly');
  const selection = useAsyncAction((selectedMode: CaptureMode) => {
    setMode(selectedMode);
    return storage.setItem(STORAGE_KEY, selectedMode);
  });

  useEffect(() => {
    void storage.getItem(STORAGE_KEY).then((storedMode) => {
      if (storedMode === 'pinEachShot') setMode(storedMode);
    });
  }, [storage]);

  return { mode, selectMode: selection.run };
}

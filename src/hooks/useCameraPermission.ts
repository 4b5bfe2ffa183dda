import { useEffect, useState } from 'react';

import type { PermissionStatus } from '@/device/captureTypes';

import { useDevice } from './useDevice';

/** Prompts on mount, and checks again when the user returns from Settings. */
export function useCameraPermission(): PermissionStatus {
  const { camera, appState } = useDevice();
  const [status, setStatus] = useState<PermissionStatus>('undetermined');

  useEffect(() => {
    void camera.requestPermission().then(setStatus);
    return appState.subscribe((isForeground) => {
      if (isForeground) void camera.getPermission().then(setStatus);
    });
  }, [camera, appState]);

  return status;
}

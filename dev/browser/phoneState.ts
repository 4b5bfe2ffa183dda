import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';

import { DeviceError } from '@/device/deviceError';

import type { PhoneState } from '../previewSettings';

export const phoneState = createStore(
  persist<PhoneState>(
    () => ({
      isOffline: false,
      isStorageFull: false,
      cameraPermission: 'granted',
      coordinates: { lat: 51.7729, lng: 0.1023 },
    }),
    { name: 'preview.phoneState' },
  ),
);

export function assertStorageAvailable(): void {
  if (phoneState.getState().isStorageFull) {
    throw new DeviceError('storageFull', 'The preview simulates a full disk.');
  }
}

import {
  Accuracy,
  getForegroundPermissionsAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from 'expo-location';

import type { LocationService } from '../captureTypes';

const MIN_DISTANCE_METRES = 5;

/** Prompts only the first time, because location is optional. */
async function obtainPermission(): Promise<boolean> {
  const { status, granted } = await getForegroundPermissionsAsync();
  if (status !== PermissionStatus.UNDETERMINED) return granted;
  return (await requestForegroundPermissionsAsync()).granted;
}

export const location: LocationService = {
  watch(listener) {
    let isStopped = false;

    async function startWatching() {
      if (!(await obtainPermission()) || isStopped) return undefined;
      return watchPositionAsync(
        {
          accuracy: Accuracy.High,
          distanceInterval: MIN_DISTANCE_METRES,
          // Android would otherwise ask to turn location on each time the camera opens.
          mayShowUserSettingsDialog: false,
        },
        ({ coords }) => listener({ lat: coords.latitude, lng: coords.longitude }),
      );
    }

    // The start fails with location services off. Photos then have no coordinates.
    const subscription = startWatching().catch(() => undefined);
    return () => {
      isStopped = true;
      void subscription.then((started) => started?.remove());
    };
  },
};

import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';

import { openSocket } from '../openSocket';
import type { Device } from '../types';
import { createBackgroundTask } from './backgroundTask';
import { camera } from './camera';
import { fileStore } from './fileStore';
import { playHaptic } from './haptics';
import { imageCompressor } from './imageCompressor';
import { location } from './location';
import { pickers } from './pickers';
import { sharing } from './sharing';
import { secureStorage, storage } from './storage';
import { appState, createNetworkMonitor, deepLinks } from './systemEvents';

/** Call once, while the bundle loads. */
export function createExpoDevice(): Device {
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof apiUrl !== 'string') throw new Error('API_URL was not set when the app was built.');

  return {
    apiUrl,
    appVersion: Constants.expoConfig?.version ?? '',
    storage,
    secureStorage,
    files: fileStore,
    images: imageCompressor,
    camera,
    pickers,
    location,
    network: createNetworkMonitor(),
    appState,
    deepLinks,
    sharing,
    backgroundTask: createBackgroundTask(),
    createId: () => randomUUID(),
    async copyToClipboard(text) {
      await setStringAsync(text);
    },
    openSettings,
    openSocket,
    playHaptic,
  };
}

import type { Device } from '@/device/types';

import { version } from '../../package.json';
import type { PreviewSettings, SystemHandle } from '../previewSettings';
import { openBlobStore } from './blobStore';
import { camera } from './camera';
import { createBrowserFileStore } from './fileStore';
import { createBrowserImageCompressor } from './images';
import { network, openSwitchedSocket } from './network';
import { phoneState } from './phoneState';
import { pickers } from './pickers';
import { createBrowserStorage } from './storage';

const ignore = () => undefined;

function subscribeToVisibility(listener: (isForeground: boolean) => void) {
  const notify = () => listener(!document.hidden);
  document.addEventListener('visibilitychange', notify);
  return () => document.removeEventListener('visibilitychange', notify);
}

/** Browser stand-ins for the phone, and the handle that controls them. */
export async function createBrowserDevice({ apiUrl, initialUrl }: PreviewSettings) {
  const blobs = await openBlobStore();
  const urlListeners = new Set<(url: string) => void>();
  const handle: SystemHandle = {
    setPhoneState: (changes) => void phoneState.setState(changes),
    openUrl: (url) => urlListeners.forEach((listener) => listener(url)),
  };

  async function copyText(text: string) {
    handle.sharedText = text;
    // The Clipboard API needs a secure origin and a focused page.
    await navigator.clipboard?.writeText(text).catch(ignore);
  }

  const device: Device = {
    apiUrl,
    appVersion: version,
    storage: createBrowserStorage('snaglens-storage'),
    secureStorage: createBrowserStorage('snaglens-keychain'),
    files: createBrowserFileStore(blobs),
    images: createBrowserImageCompressor(blobs),
    camera,
    pickers,
    location: {
      watch(listener) {
        const { coordinates } = phoneState.getState();
        if (coordinates) listener(coordinates);
        return ignore;
      },
    },
    network,
    appState: { subscribe: subscribeToVisibility },
    deepLinks: {
      getInitialUrl: async () => initialUrl ?? null,
      subscribe(listener) {
        urlListeners.add(listener);
        return () => void urlListeners.delete(listener);
      },
    },
    sharing: {
      shareText: copyText,
      async shareFile({ path, fileName }) {
        const attributes = { href: blobs.getUrl(path), download: fileName };
        Object.assign(document.createElement('a'), attributes).click();
      },
    },
    backgroundTask: { register: () => ignore },
    createId: () => crypto.randomUUID(),
    copyToClipboard: copyText,
    // Acts as a user who allows the camera in Settings and returns to the app.
    async openSettings() {
      phoneState.setState({ cameraPermission: 'granted' });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    openSocket: openSwitchedSocket,
    playHaptic: ignore,
  };
  return { device, handle };
}

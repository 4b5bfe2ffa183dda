import type { Coordinates, PermissionStatus } from '@/device/captureTypes';

/** What a browser test can set before the page loads, through `window.previewSettings`. */
export interface PreviewSettings {
  apiUrl: string;
  /** The mail inbox. Without it, the preview controls are hidden. */
  inboxUrl?: string;
  /** The deep link that launches the app. */
  initialUrl?: string;
}

/** The simulated state of the phone. It survives a reload. */
export interface PhoneState {
  isOffline: boolean;
  isStorageFull: boolean;
  cameraPermission: PermissionStatus;
  /** Null behaves like a denied location permission. */
  coordinates: Coordinates | null;
}

/** Acts as the phone's operating system. */
export interface SystemHandle {
  setPhoneState(changes: Partial<PhoneState>): void;
  openUrl(url: string): void;
  /** The last text that the app copied or sent to the share sheet. */
  sharedText?: string;
}

/** What the preview controls and the browser tests reach through `window.preview`. */
export interface PreviewHandle extends SystemHandle {
  /** Submits a mailed code as the Sign-in screen does, then selects the named organisation. */
  signIn(credentials: { email: string; code: string }, organisationName: string): Promise<void>;
}

declare global {
  interface Window {
    previewSettings?: PreviewSettings;
    preview: PreviewHandle;
  }
}

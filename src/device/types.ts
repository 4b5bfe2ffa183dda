import type { Camera, ImageCompressor, LocationService, Pickers } from './captureTypes';
import type { FileStore } from './fileTypes';

export type Unsubscribe = () => void;

/** The subset of AsyncStorage that the app uses. Only a single-key write is atomic. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** The keychain or keystore. Keys may contain only letters, digits, `.`, `-` and `_`. */
export type SecureStorage = Pick<KeyValueStorage, 'getItem' | 'setItem' | 'removeItem'>;

export interface NetworkMonitor {
  /** Reports the current state soon after subscribing, then each change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface AppStateMonitor {
  /** Reports each move to or from the foreground. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface DeepLinks {
  /** The URL that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  /** Reports URLs opened while the app runs. */
  subscribe(listener: (url: string) => void): Unsubscribe;
}

/** The system share sheet. Dismissing it is not an error. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  /** Shares a copy of the stored file at `path` under the name `fileName`. */
  shareFile(file: { path: string; fileName: string; mimeType: string }): Promise<void>;
}

export type HapticEffect = 'selection' | 'impact' | 'success' | 'warning';

export interface SocketOptions {
  /** A `ws://` or `wss://` URL. */
  url: string;
  /** The session token that authenticates the handshake. */
  token: string;
  onOpen(): void;
  onMessage(data: string): void;
  /** Called once when the connection fails or ends, unless `close` ended it. */
  onClose(): void;
}

export interface BackgroundTask {
  /** Asks the system to call `handler` now and then while the app is in the background. */
  register(handler: () => Promise<void>): Unsubscribe;
}

/** Everything that the app needs from the phone. The entry point passes it to `<App>`. */
export interface Device {
  /** The server's origin, without a trailing slash. */
  apiUrl: string;
  appVersion: string;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  files: FileStore;
  images: ImageCompressor;
  camera: Camera;
  pickers: Pickers;
  location: LocationService;
  network: NetworkMonitor;
  appState: AppStateMonitor;
  deepLinks: DeepLinks;
  sharing: Sharing;
  backgroundTask: BackgroundTask;
  /** Returns a random version 4 UUID. */
  createId(): string;
  copyToClipboard(text: string): Promise<void>;
  openSettings(): Promise<void>;
  openSocket(options: SocketOptions): { close(): void };
  playHaptic(effect: HapticEffect): void;
}

import { randomUUID } from 'node:crypto';

import type { AxiosAdapter } from 'axios';

import type { Device, HapticEffect, SocketOptions } from '@/device/types';

import { createEmitter } from './emitter';
import { createCaptureControls, createFakeCapture, type CaptureControls } from './fakeCapture';
import { createFakeDisk, createFakeStorage, type FakeDisk } from './fakeDisk';
import { createFakeFileStore, createFakeImageCompressor } from './fakeFileStore';

export interface FakeDeviceOptions {
  apiUrl?: string;
  /** Carries uploads and downloads, such as the in-memory server's adapter. Default: real HTTP. */
  adapter?: AxiosAdapter;
  /** The disk of an earlier device, to simulate a restart. */
  disk?: FakeDisk;
  initialUrl?: string;
  createId?: () => string;
}

/** What the app has handed to the system. */
interface DeviceOutput {
  clipboardText: string | null;
  sharedTexts: string[];
  sharedFiles: { fileName: string; mimeType: string; bytes: Uint8Array | undefined }[];
  haptics: HapticEffect[];
  isSettingsOpen: boolean;
  /** Sockets that the app has not closed. Call their handlers to act as the server. */
  sockets: Set<SocketOptions>;
}

export interface FakeDevice extends Device {
  disk: FakeDisk;
  capture: CaptureControls;
  output: DeviceOutput;
  /** Only notifies the app. Cut the traffic with the server's own offline switch. */
  setConnected(isConnected: boolean): void;
  setForeground(isForeground: boolean): void;
  openUrl(url: string): void;
  runBackgroundTask(): Promise<void>;
}

/** An in-memory phone, for plain Node and for screen tests. */
export function createFakeDevice(options: FakeDeviceOptions = {}): FakeDevice {
  const disk = options.disk ?? createFakeDisk();
  const capture = createCaptureControls(disk);
  const connectionChanges = createEmitter<boolean>();
  const foregroundChanges = createEmitter<boolean>();
  const openedUrls = createEmitter<string>();
  const backgroundHandlers = new Set<() => Promise<void>>();
  const output: DeviceOutput = {
    clipboardText: null,
    sharedTexts: [],
    sharedFiles: [],
    haptics: [],
    isSettingsOpen: false,
    sockets: new Set(),
  };
  let isConnected = true;

  return {
    ...createFakeCapture(capture),
    apiUrl: options.apiUrl ?? 'http://snaglens.test',
    appVersion: '1.2.3',
    storage: createFakeStorage(disk, disk.storage),
    secureStorage: createFakeStorage(disk, disk.secureStorage),
    files: createFakeFileStore(disk, options.adapter),
    images: createFakeImageCompressor(disk),
    network: {
      subscribe(listener) {
        listener(isConnected);
        return connectionChanges.subscribe(listener);
      },
    },
    appState: foregroundChanges,
    deepLinks: {
      getInitialUrl: async () => options.initialUrl ?? null,
      subscribe: openedUrls.subscribe,
    },
    sharing: {
      shareText: async (text) => void output.sharedTexts.push(text),
      shareFile: async ({ path, ...file }) =>
        void output.sharedFiles.push({ ...file, bytes: disk.files.get(path)?.bytes }),
    },
    backgroundTask: {
      register(handler) {
        backgroundHandlers.add(handler);
        return () => void backgroundHandlers.delete(handler);
      },
    },
    createId: options.createId ?? randomUUID,
    copyToClipboard: async (text) => void (output.clipboardText = text),
    openSettings: async () => void (output.isSettingsOpen = true),
    openSocket(socket) {
      output.sockets.add(socket);
      return { close: () => void output.sockets.delete(socket) };
    },
    playHaptic: (effect) => void output.haptics.push(effect),

    disk,
    capture,
    output,
    setConnected(nextIsConnected) {
      isConnected = nextIsConnected;
      connectionChanges.emit(isConnected);
    },
    setForeground: foregroundChanges.emit,
    openUrl: openedUrls.emit,
    async runBackgroundTask() {
      await Promise.all([...backgroundHandlers].map((handler) => handler()));
    },
  };
}

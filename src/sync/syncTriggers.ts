import type { ApiClient } from '@/api/client';
import type { Device } from '@/device/types';

import { createChangeFeed } from './changeFeed';

export const POLL_INTERVAL_MS = 60_000;
export const LOCAL_CHANGE_DEBOUNCE_MS = 300;

interface SyncTriggerOptions {
  device: Device;
  client: ApiClient;
  sync(): void;
  onConnectionLost(): void;
}

export interface SyncTriggers {
  handleLocalChange(): void;
  /** Replaces the scheduled retry. Undefined cancels it. */
  scheduleRetry(delayMs: number | undefined): void;
  stop(): void;
}

/** Starts a cycle now, and on foreground, reconnect, a change notification and every 60 s. */
export function startSyncTriggers(options: SyncTriggerOptions): SyncTriggers {
  const { device, client, sync, onConnectionLost } = options;
  const changeFeed = createChangeFeed(device, client, sync);
  const pollTimer = setInterval(sync, POLL_INTERVAL_MS);
  let debounceTimer: ReturnType<typeof setTimeout> | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function resumeSync() {
    changeFeed.connect();
    sync();
  }

  // The network monitor can be wrong, so it starts cycles and never prevents one.
  resumeSync();
  let wasConnected = true;
  const unsubscribeFromNetwork = device.network.subscribe((isConnected) => {
    if (!isConnected) onConnectionLost();
    else if (!wasConnected) resumeSync();
    wasConnected = isConnected;
  });
  const unsubscribeFromAppState = device.appState.subscribe((isForeground) =>
    isForeground ? resumeSync() : changeFeed.disconnect(),
  );

  return {
    handleLocalChange() {
      clearTimeout(debounceTimer);
      debounceTimer = setTimeout(sync, LOCAL_CHANGE_DEBOUNCE_MS);
    },
    scheduleRetry(delayMs) {
      clearTimeout(retryTimer);
      if (delayMs !== undefined) retryTimer = setTimeout(sync, delayMs);
    },
    stop() {
      unsubscribeFromNetwork();
      unsubscribeFromAppState();
      changeFeed.disconnect();
      clearInterval(pollTimer);
      clearTimeout(debounceTimer);
      clearTimeout(retryTimer);
    },
  };
}

import type { ApiClient } from '@/api/client';
import type { Device } from '@/device/types';

const RECONNECT_DELAYS_MS = [1_000, 2_000, 5_000, 15_000];
const MAX_RECONNECT_DELAY_MS = 30_000;

export interface ChangeFeed {
  /** Replaces the connection, which can be dead without having closed. */
  connect(): void;
  disconnect(): void;
}

/**
 * Calls `onChange` for each change notification, and on each connection because notifications
 * sent while disconnected are not repeated. Reconnects until `disconnect`.
 */
export function createChangeFeed(
  device: Device,
  client: ApiClient,
  onChange: () => void,
): ChangeFeed {
  let socket: { close(): void } | undefined;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function disconnect() {
    clearTimeout(reconnectTimer);
    socket?.close();
    socket = undefined;
  }

  function connect() {
    disconnect();
    const token = client.getToken();
    if (!token) return;
    socket = device.openSocket({
      url: `${client.baseUrl.replace(/^http/, 'ws')}/sync/changes`,
      token,
      onOpen() {
        failureCount = 0;
        onChange();
      },
      onMessage: onChange,
      onClose() {
        const delayMs = RECONNECT_DELAYS_MS[failureCount] ?? MAX_RECONNECT_DELAY_MS;
        failureCount += 1;
        // Jitter keeps all phones from reconnecting at once after a server restart.
        reconnectTimer = setTimeout(connect, delayMs * (0.5 + Math.random() / 2));
      },
    });
  }

  return { connect, disconnect };
}

import { sendRequest, type ApiClient } from './client';

/** True only if the API itself answers, and not a proxy or a captive portal. */
export function isServerReachable(client: ApiClient, signal: AbortSignal): Promise<boolean> {
  return sendRequest(client, 'get', '/healthz', { signal }).then(
    (health) => health?.service === 'snaglens',
    () => false,
  );
}

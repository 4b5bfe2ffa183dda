import type { DownloadRequest, TransferResponse } from '@/device/fileTypes';

import { sendAuthorised, type ApiClient } from './client';

export const TRANSFER_IDLE_TIMEOUT_MS = 30_000;

type TransferOptions = Pick<DownloadRequest, 'signal' | 'onProgress'>;

function parseBody(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}

/**
 * Runs an upload or a download as `sendAuthorised` does, and returns the parsed response body.
 * It times out only after 30 s without progress.
 */
export async function sendTransfer(
  client: ApiClient,
  { signal, onProgress }: TransferOptions,
  transfer: (options: Omit<DownloadRequest, 'url' | 'path'>) => Promise<TransferResponse>,
): Promise<unknown> {
  const controller = new AbortController();
  const abortTransfer = () => controller.abort();
  let idleTimer = setTimeout(abortTransfer, TRANSFER_IDLE_TIMEOUT_MS);
  if (signal?.aborted) abortTransfer();
  signal?.addEventListener('abort', abortTransfer);

  return sendAuthorised(client, async (headers) => {
    const response = await transfer({
      headers,
      signal: controller.signal,
      onProgress(progress) {
        clearTimeout(idleTimer);
        idleTimer = setTimeout(abortTransfer, TRANSFER_IDLE_TIMEOUT_MS);
        onProgress?.(progress);
      },
    });
    return {
      status: response.status,
      body: parseBody(response.body),
      retryAfter: response.headers['retry-after'],
    };
  }).finally(() => {
    clearTimeout(idleTimer);
    signal?.removeEventListener('abort', abortTransfer);
  });
}

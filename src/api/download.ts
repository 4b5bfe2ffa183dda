import { isDeviceError } from '@/device/deviceError';
import type { DownloadRequest, FileStore, TransferResponse } from '@/device/fileTypes';

import type { ApiClient } from './client';
import { RequestFailedError } from './errors';
import { sendTransfer } from './transfer';

const NO_CONTENT_STATUS = 204;

export interface DownloadOptions extends Pick<DownloadRequest, 'path' | 'onProgress'> {
  /** An API route with its query string. */
  route: string;
}

/** The API serves an uploaded HTML file as an attachment, so any other page is a captive portal. */
function isWebPage({ headers }: TransferResponse): boolean {
  return !!headers['content-type']?.startsWith('text/html') && !headers['content-disposition'];
}

/** Stores an API file at `path`. Throws as `sendRequest` does, or a `storageFull` `DeviceError`. */
export async function downloadFile(
  client: ApiClient,
  files: FileStore,
  { route, path, onProgress }: DownloadOptions,
): Promise<void> {
  await sendTransfer(client, { onProgress }, async (options) => {
    const response = await files.download({ ...options, url: client.baseUrl + route, path });
    if (response.status !== 200) return response;
    // The body went into the file, so there is no JSON to check.
    if (!isWebPage(response)) return { ...response, status: NO_CONTENT_STATUS };
    await files.delete(path);
    throw new Error(`${route} answered with a web page.`);
  }).catch((error: unknown) => {
    const cause = error instanceof RequestFailedError ? error.cause : undefined;
    throw isDeviceError(cause, 'storageFull') ? cause : error;
  });
}

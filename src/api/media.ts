import type { FileStore } from '@/device/fileTypes';
import type { Schemas } from '@/types/api';

import { sendAuthorised, type ApiClient } from './client';
import { isJsonObject, RequestFailedError } from './errors';

export const UPLOAD_IDLE_TIMEOUT_MS = 30_000;

export interface MediaUpload {
  orgId: string;
  path: string;
  mimeType: string;
  /** Absent when the file is sent whole. */
  part?: { uploadId: string; offset: number; length: number; totalSize: number };
  signal?: AbortSignal;
  /** Reports the sent fraction of this request. */
  onProgress?: (fraction: number) => void;
}

function parseBody(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}

/** Sends a file, or one part of it. Times out only after 30 s without progress. */
export async function uploadMedia(
  client: ApiClient,
  files: FileStore,
  { orgId, path, mimeType, part, signal, onProgress }: MediaUpload,
): Promise<Schemas['StoredMedia'] | Schemas['UploadProgress']> {
  if (signal?.aborted) throw new RequestFailedError('The upload was aborted before it started');
  const controller = new AbortController();
  const abortUpload = () => controller.abort();
  let idleTimer = setTimeout(abortUpload, UPLOAD_IDLE_TIMEOUT_MS);
  signal?.addEventListener('abort', abortUpload);

  const partFields = part && {
    uploadId: part.uploadId,
    offset: String(part.offset),
    totalSize: String(part.totalSize),
  };
  const body = await sendAuthorised(client, async (headers) => {
    const response = await files.upload({
      url: `${client.baseUrl}/media`,
      path,
      mimeType,
      headers,
      fields: { orgId, ...partFields },
      range: part && { offset: part.offset, length: part.length },
      signal: controller.signal,
      onProgress({ transferredBytes, totalBytes }) {
        clearTimeout(idleTimer);
        idleTimer = setTimeout(abortUpload, UPLOAD_IDLE_TIMEOUT_MS);
        onProgress?.(transferredBytes / Math.max(totalBytes, 1));
      },
    });
    return {
      status: response.status,
      body: parseBody(response.body),
      retryAfter: response.headers['retry-after'],
    };
  }).finally(() => {
    clearTimeout(idleTimer);
    signal?.removeEventListener('abort', abortUpload);
  });

  const { blobKey, receivedBytes } = isJsonObject(body) ? body : {};
  if (typeof blobKey === 'string') return { blobKey };
  if (typeof receivedBytes === 'number') return { receivedBytes };
  throw new RequestFailedError('The upload response has neither blobKey nor receivedBytes');
}

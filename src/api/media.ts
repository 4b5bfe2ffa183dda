import type { FileStore } from '@/device/fileTypes';
import type { Schemas } from '@/types/api';

import type { ApiClient } from './client';
import { isJsonObject, RequestFailedError } from './errors';
import { sendTransfer } from './transfer';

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

/** Sends a file, or one part of it. */
export async function uploadMedia(
  client: ApiClient,
  files: FileStore,
  { orgId, path, mimeType, part, signal, onProgress }: MediaUpload,
): Promise<Schemas['StoredMedia'] | Schemas['UploadProgress']> {
  if (signal?.aborted) throw new RequestFailedError('The upload was aborted before it started');
  const partFields = part && {
    uploadId: part.uploadId,
    offset: String(part.offset),
    totalSize: String(part.totalSize),
  };
  const request = {
    url: `${client.baseUrl}/media`,
    path,
    mimeType,
    fields: { orgId, ...partFields },
    range: part && { offset: part.offset, length: part.length },
  };
  const body = await sendTransfer(
    client,
    {
      signal,
      onProgress: ({ transferredBytes, totalBytes }) =>
        onProgress?.(transferredBytes / Math.max(totalBytes, 1)),
    },
    (options) => files.upload({ ...request, ...options }),
  );

  const { blobKey, receivedBytes } = isJsonObject(body) ? body : {};
  if (typeof blobKey === 'string') return { blobKey };
  if (typeof receivedBytes === 'number') return { receivedBytes };
  throw new RequestFailedError('The upload response has neither blobKey nor receivedBytes');
}

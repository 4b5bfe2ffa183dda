import { FileMode, UploadType, type File } from 'expo-file-system';
import { fetch } from 'expo/fetch';

import { DeviceError } from '../deviceError';
import type { DownloadRequest, TransferResponse, UploadRequest } from '../fileTypes';
import {
  detectFullStorage,
  prepareTargetFile,
  resolveExistingFile,
  withTemporaryFile,
} from './fileAccess';

function throwTransferFailure(cause: unknown): never {
  throw new DeviceError('transferFailed', 'The transfer did not complete.', { cause });
}

async function postFile(file: File, request: UploadRequest): Promise<TransferResponse> {
  const response = await file
    .upload(request.url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: request.mimeType,
      parameters: request.fields,
      headers: request.headers,
      signal: request.signal,
      // An iOS background session waits silently for a connection instead of failing.
      sessionType: 'foreground',
      onProgress: ({ bytesSent, totalBytes }) =>
        request.onProgress?.({ transferredBytes: bytesSent, totalBytes }),
    })
    .catch(throwTransferFailure);
  const headers = Object.fromEntries(
    Object.entries(response.headers).map(([name, value]) => [name.toLowerCase(), value]),
  );
  return { ...response, headers };
}

function readRange(file: File, offset: number, length: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

export async function uploadFile(request: UploadRequest): Promise<TransferResponse> {
  const file = resolveExistingFile(request.path);
  const { range } = request;
  if (!range) return postFile(file, request);
  // The native upload sends whole files only.
  return detectFullStorage(() =>
    withTemporaryFile((part) => {
      part.write(readRange(file, range.offset, range.length));
      return postFile(part, request);
    }),
  );
}

/** Returns the number of bytes written. */
async function writeStream(
  stream: ReadableStream<Uint8Array> | null,
  file: File,
  onProgress: (writtenBytes: number) => void,
): Promise<number> {
  const reader = stream?.getReader();
  const handle = file.open(FileMode.WriteOnly);
  let writtenBytes = 0;
  try {
    for (;;) {
      const chunk = await reader?.read().catch(throwTransferFailure);
      if (!chunk || chunk.done) return writtenBytes;
      handle.writeBytes(chunk.value);
      writtenBytes += chunk.value.length;
      onProgress(writtenBytes);
    }
  } catch (error) {
    // Stops the native request, which would otherwise keep buffering.
    reader?.cancel().catch(() => undefined);
    throw error;
  } finally {
    handle.close();
  }
}

/** Streams through `fetch`, because `File.downloadFileAsync` hides the status and headers. */
export async function downloadFile(request: DownloadRequest): Promise<TransferResponse> {
  const response = await fetch(request.url, {
    // Without compression, Content-Length is the size of the file.
    headers: { ...request.headers, 'Accept-Encoding': 'identity' },
    signal: request.signal,
  }).catch(throwTransferFailure);
  const { status } = response;
  const headers = Object.fromEntries(response.headers.entries());
  if (status !== 200) {
    return { status, headers, body: await response.text().catch(throwTransferFailure) };
  }

  const totalBytes = Number(headers['content-length'] ?? 0);
  await detectFullStorage(() =>
    withTemporaryFile(async (file) => {
      const writtenBytes = await writeStream(response.body, file, (transferredBytes) =>
        request.onProgress?.({ transferredBytes, totalBytes }),
      );
      if (writtenBytes < totalBytes) {
        throw new DeviceError('transferFailed', `Received ${writtenBytes} of ${totalBytes} bytes.`);
      }
      await file.move(prepareTargetFile(request.path), { overwrite: true });
    }),
  );
  return { status, headers, body: '' };
}

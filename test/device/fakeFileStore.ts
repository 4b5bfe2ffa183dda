import { create as createAxios, type AxiosAdapter, type AxiosRequestConfig } from 'axios';

import type { ImageCompressor } from '@/device/captureTypes';
import { DeviceError } from '@/device/deviceError';
import type { FileStore, TransferResponse } from '@/device/fileTypes';
import { getCompressedSize } from '@/device/photoSize';

import { assertWritable, type FakeDisk, type FakeFile } from './fakeDisk';

function readFile(disk: FakeDisk, path: string): FakeFile {
  const file = disk.files.get(path);
  if (!file) throw new DeviceError('fileMissing', `No file at ${path}.`);
  return file;
}

function writeFile(disk: FakeDisk, path: string, file: Omit<FakeFile, 'modifiedAt'>): void {
  assertWritable(disk, path);
  disk.files.set(path, { ...file, modifiedAt: Date.now() });
}

function convertToBytes(data: unknown): Uint8Array {
  if (ArrayBuffer.isView(data))
    return new Uint8Array(data.buffer, data.byteOffset, data.byteLength);
  if (data instanceof ArrayBuffer) return new Uint8Array(data);
  return Buffer.from(typeof data === 'string' ? data : JSON.stringify(data ?? ''));
}

/** Transfers go through `adapter`, or over real HTTP without one. */
export function createFakeFileStore(disk: FakeDisk, adapter?: AxiosAdapter): FileStore {
  const client = createAxios({
    adapter: adapter ?? 'http',
    validateStatus: null,
    responseType: 'arraybuffer',
    transformResponse: convertToBytes,
  });

  async function sendRequest(config: AxiosRequestConfig) {
    const response = await client.request<Uint8Array>(config).catch((cause: unknown) => {
      throw new DeviceError('transferFailed', `No response from ${config.url}.`, { cause });
    });
    const headers: TransferResponse['headers'] = Object.fromEntries(
      Object.entries(response.headers).map(([name, value]) => [name.toLowerCase(), String(value)]),
    );
    return { status: response.status, headers, bytes: response.data };
  }

  const listPaths = (directory: string) =>
    [...disk.files.keys()].filter((path) => path.startsWith(`${directory}/`));

  return {
    async copyIn(sourceUri, path) {
      const source =
        disk.temporaryFiles.get(sourceUri) ??
        readFile(disk, sourceUri.replace(disk.documentDirectoryUri, ''));
      writeFile(disk, path, source);
    },
    writeText: async (path, text) => writeFile(disk, path, { bytes: Buffer.from(text) }),
    getSize: async (path) => disk.files.get(path)?.bytes.length ?? null,
    exists: async (path) => disk.files.has(path),
    async move(sourcePath, targetPath) {
      const file = readFile(disk, sourcePath);
      disk.onBeforeWrite?.(targetPath);
      disk.files.delete(sourcePath);
      disk.files.set(targetPath, file);
    },
    async delete(path) {
      disk.onBeforeWrite?.(path);
      [path, ...listPaths(path)].forEach((deletedPath) => disk.files.delete(deletedPath));
    },
    list: async (directory) =>
      listPaths(directory).map((path) => {
        const { bytes, modifiedAt } = readFile(disk, path);
        return { path, sizeBytes: bytes.length, modifiedAt };
      }),
    getUri: (path) => disk.documentDirectoryUri + path,
    async download({ url, path, headers, signal, onProgress }) {
      const { bytes, ...response } = await sendRequest({ url, headers, signal });
      if (response.status !== 200) return { ...response, body: Buffer.from(bytes).toString() };
      writeFile(disk, path, { bytes });
      onProgress?.({ transferredBytes: bytes.length, totalBytes: bytes.length });
      return { ...response, body: '' };
    },
    async upload({ url, path, headers, fields, mimeType, range, signal, onProgress }) {
      const content = readFile(disk, path).bytes.slice(
        range?.offset,
        range && range.offset + range.length,
      );
      const data = new FormData();
      Object.entries(fields).forEach(([name, value]) => data.append(name, value));
      data.append('file', new Blob([content], { type: mimeType }), 'file');
      const { bytes, ...response } = await sendRequest({
        method: 'post',
        url,
        headers,
        data,
        signal,
      });
      onProgress?.({ transferredBytes: content.length, totalBytes: content.length });
      return { ...response, body: Buffer.from(bytes).toString() };
    },
  };
}

/** Keeps the bytes, so a test can find a photo's content on the server. */
export function createFakeImageCompressor(disk: FakeDisk): ImageCompressor {
  return {
    async compress(sourcePath, targetPath) {
      const { bytes, imageSize } = readFile(disk, sourcePath);
      if (!imageSize) throw new DeviceError('unreadableImage', `${sourcePath} is not an image.`);
      const compressedSize = getCompressedSize(imageSize);
      writeFile(disk, targetPath, { bytes, imageSize: compressedSize });
      return compressedSize;
    },
  };
}

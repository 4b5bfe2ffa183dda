import { create as createAxios, type AxiosProgressEvent, type AxiosRequestConfig } from 'axios';

import { DeviceError } from '@/device/deviceError';
import type { DownloadRequest, FileStore } from '@/device/fileTypes';

import type { BlobStore } from './blobStore';
import { switchedAdapter } from './network';

const client = createAxios({
  adapter: switchedAdapter,
  responseType: 'blob',
  validateStatus: null,
});

async function transfer({ url, headers, signal }: DownloadRequest, config: AxiosRequestConfig) {
  const response = await client
    .request<Blob>({ url, headers, signal, ...config })
    .catch((cause: unknown) => {
      throw new DeviceError('transferFailed', `No response from ${url}.`, { cause });
    });
  const responseHeaders = Object.entries(response.headers).map(([name, value]) => [
    name,
    String(value),
  ]);
  return {
    status: response.status,
    headers: Object.fromEntries(responseHeaders),
    blob: response.data,
  };
}

function createProgressHandler({ onProgress }: DownloadRequest) {
  return ({ loaded, total }: AxiosProgressEvent) =>
    onProgress?.({ transferredBytes: loaded, totalBytes: total ?? 0 });
}

export function createBrowserFileStore(blobs: BlobStore): FileStore {
  return {
    copyIn: async (sourceUri, path) => blobs.write(path, await (await fetch(sourceUri)).blob()),
    writeText: (path, text) => blobs.write(path, new Blob([text])),
    getSize: async (path) => blobs.find(path)?.size ?? null,
    exists: async (path) => blobs.find(path) !== undefined,
    async move(sourcePath, targetPath) {
      await blobs.write(targetPath, blobs.read(sourcePath));
      await blobs.delete([sourcePath]);
    },
    delete: (path) => blobs.delete([path, ...blobs.listPaths(path)]),
    list: async (directory) =>
      blobs.listPaths(directory).map((path) => {
        const { size, lastModified } = blobs.read(path);
        return { path, sizeBytes: size, modifiedAt: lastModified };
      }),
    getUri: blobs.getUrl,
    async download(request) {
      const { blob, ...response } = await transfer(request, {
        onDownloadProgress: createProgressHandler(request),
      });
      if (response.status !== 200) return { ...response, body: await blob.text() };
      await blobs.write(request.path, blob);
      return { ...response, body: '' };
    },
    async upload(request) {
      const { path, fields, mimeType, range } = request;
      const content = blobs
        .read(path)
        .slice(range?.offset, range && range.offset + range.length, mimeType);
      const data = new FormData();
      Object.entries(fields).forEach(([name, value]) => data.append(name, value));
      data.append('file', content, 'file');
      const { blob, ...response } = await transfer(request, {
        method: 'post',
        data,
        onUploadProgress: createProgressHandler(request),
      });
      return { ...response, body: await blob.text() };
    },
  };
}

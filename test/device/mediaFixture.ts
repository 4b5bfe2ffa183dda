import type { AxiosAdapter, AxiosResponse } from 'axios';

import { createApiClient } from '@/api/client';
import type { CacheLimits, MediaFile } from '@/sync/media/fileIndex';
import { createMediaCache } from '@/sync/media/mediaCache';

import { createInMemoryServer } from '../server/inMemoryServer';
import { createFakeDevice } from './createFakeDevice';

interface Proxy {
  /** Answers in place of the server. */
  response?: Pick<AxiosResponse, 'status' | 'headers' | 'data'>;
  onRequest?: () => Promise<void>;
}

/** A media cache on a fake phone, connected to the in-memory server through a recording proxy. */
export function createMediaFixture(limits: Partial<CacheLimits> = {}) {
  const server = createInMemoryServer();
  const { token, orgId } = server.createAccount();
  const { baseUrl } = server;
  const proxy: Proxy = {};
  const requestedUrls: string[] = [];
  const adapter: AxiosAdapter = async (config) => {
    requestedUrls.push(config.url?.replace(baseUrl, '') ?? '');
    await proxy.onRequest?.();
    return proxy.response ? { ...proxy.response, statusText: '', config } : server.adapter(config);
  };
  const device = createFakeDevice({ apiUrl: baseUrl, adapter });
  const createCache = () =>
    createMediaCache({
      device,
      client: createApiClient({ baseUrl, getToken: () => token, onUnauthorised() {} }),
      userId: 'user',
      limits: { thumbnailBytes: 1000, otherBytes: 1000, ...limits },
    });

  return {
    server,
    proxy,
    device,
    requestedUrls,
    cache: createCache(),
    restart: createCache,
    storeOriginal: (sizeBytes = 10): MediaFile => ({
      blobKey: server.storeBlob(orgId, new Uint8Array(sizeBytes)),
      size: 'original',
    }),
    readBytes: (path: string) => device.disk.files.get(path)?.bytes,
    /** The blob keys of the files on disk, oldest first. */
    listCachedKeys: async () =>
      (await device.files.list('media/user')).map(({ path }) => /([^/]+)\.\w+$/.exec(path)?.[1]),
  };
}

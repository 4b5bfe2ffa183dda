import { RequestFailedError } from '@/api/errors';

import { createMediaFixture } from '../../../test/device/mediaFixture';

describe('the media cache', () => {
  it('serves a downloaded file with no signal after a restart', async () => {
    const { server, cache, restart, storeOriginal, readBytes } = createMediaFixture();
    const file = storeOriginal(5);
    await cache.load(file);
    server.switches.isOffline = true;

    const path = await restart().load(file);

    expect(readBytes(path)).toHaveLength(5);
  });

  it('downloads a file once for concurrent requests', async () => {
    const { cache, storeOriginal, requestedUrls } = createMediaFixture();
    const file = storeOriginal();

    await Promise.all([cache.load(file), cache.load(file)]);

    expect(requestedUrls).toEqual([`/media/${file.blobKey}`]);
  });

  it('skips a download that is cancelled while queued', async () => {
    const { cache, storeOriginal, requestedUrls } = createMediaFixture();

    const loading = cache.load(storeOriginal(), { signal: AbortSignal.abort() });

    await expect(loading).rejects.toThrow('cancelled');
    expect(requestedUrls).toEqual([]);
  });

  it('evicts the least recently used file above the limit', async () => {
    const { cache, storeOriginal, listCachedKeys } = createMediaFixture({ otherBytes: 20 });
    const [first, second, third] = [storeOriginal(), storeOriginal(), storeOriginal()];

    for (const file of [first, second, first, third]) await cache.load(file);

    expect(await listCachedKeys()).toEqual([first.blobKey, third.blobKey]);
  });

  it('does not let full photos evict thumbnails', async () => {
    const { cache, storeOriginal } = createMediaFixture({ otherBytes: 10, thumbnailBytes: 10 });
    const thumbnail = { ...storeOriginal(), size: 'thumbnail' as const };

    for (const file of [thumbnail, storeOriginal(), storeOriginal()]) await cache.load(file);

    expect(cache.findPath(thumbnail)).toBeDefined();
  });

  it('never evicts a kept photo, also after a restart', async () => {
    const { cache, restart, storeOriginal, listCachedKeys } = createMediaFixture({
      otherBytes: 10,
    });
    const [kept, evicted, latest] = [storeOriginal(), storeOriginal(), storeOriginal()];
    await cache.keptProjects.keep('project', { orgId: 'org', blobKeys: [kept.blobKey] });
    await cache.load(kept);

    const restartedCache = restart();
    for (const file of [evicted, latest]) await restartedCache.load(file);

    expect(await listCachedKeys()).toEqual([kept.blobKey, latest.blobKey]);
  });

  it('never evicts an unsent file', async () => {
    const { cache, device, storeOriginal } = createMediaFixture({ otherBytes: 10 });
    await device.files.writeText('queue/user/unsent.jpg', 'larger than the whole cache');

    for (const file of [storeOriginal(), storeOriginal()]) await cache.load(file);

    expect(await device.files.exists('queue/user/unsent.jpg')).toBe(true);
  });

  it('serves an uploaded file without downloading it', async () => {
    const { cache, device, readBytes, requestedUrls } = createMediaFixture();
    await device.files.writeText('queue/user/photo.jpg', 'photo');
    await cache.adoptFile('queue/user/photo.jpg', 'key');

    const path = await cache.load({ blobKey: 'key', size: 'original' });

    expect(readBytes(path)).toEqual(Buffer.from('photo'));
    expect(requestedUrls).toEqual([]);
  });

  it("does not store a captive portal's page as a photo", async () => {
    const { cache, proxy, storeOriginal, listCachedKeys } = createMediaFixture();
    proxy.response = { status: 200, headers: { 'content-type': 'text/html' }, data: '<html>' };

    await expect(cache.load(storeOriginal())).rejects.toThrow(RequestFailedError);

    expect(await listCachedKeys()).toEqual([]);
  });

  it('reports a full disk', async () => {
    const { cache, device, storeOriginal } = createMediaFixture();
    device.disk.isFull = true;

    await expect(cache.load(storeOriginal())).rejects.toMatchObject({ code: 'storageFull' });

    expect(cache.store.getState().isStorageFull).toBe(true);
  });

  it('leaves nothing on the phone once cleared', async () => {
    const { cache, device, storeOriginal } = createMediaFixture();
    const file = storeOriginal();
    await cache.keptProjects.keep('project', { orgId: 'org', blobKeys: [file.blobKey] });
    await cache.load(file);
    await cache.loadRoute(`/media/${file.blobKey}`);

    await cache.clear();

    expect([...device.disk.files, ...device.disk.storage]).toEqual([]);
  });

  it('discards a download that ends after the cache was cleared', async () => {
    const { cache, proxy, storeOriginal, listCachedKeys } = createMediaFixture();
    proxy.onRequest = () => cache.clear();

    await cache.load(storeOriginal());

    expect(await listCachedKeys()).toEqual([]);
  });
});

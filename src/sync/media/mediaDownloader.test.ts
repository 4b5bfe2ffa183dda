import { createMediaFixture } from '../../../test/device/mediaFixture';
import type { CacheLimits } from './fileIndex';
import { createMediaDownloader, type MediaPlan } from './mediaDownloader';

function createFixture({ photoCount = 1, isArchived = false }, limits?: Partial<CacheLimits>) {
  const fixture = createMediaFixture(limits);
  const blobKeys = Array.from({ length: photoCount }, () => fixture.storeOriginal().blobKey);
  const project = { id: 'project', orgId: 'org', isArchived, blobKeys };
  const plan: MediaPlan = { projects: [project], pendingOrgIds: [] };
  return {
    ...fixture,
    plan,
    blobKeys,
    downloader: createMediaDownloader(fixture.cache, () => plan),
    keepProject: () => fixture.cache.keptProjects.keep('project', { orgId: 'org', blobKeys: [] }),
    listKeptProjectIds: () => Object.keys(fixture.cache.keptProjects.store.getState()),
  };
}

describe('the media downloader', () => {
  it('prefetches only the thumbnails of an active project', async () => {
    const { downloader, blobKeys, requestedUrls } = createFixture({ photoCount: 2 });

    await downloader.run();

    expect(requestedUrls).toEqual(blobKeys.map((key) => `/media/${key}?size=thumbnail`));
  });

  it('prefetches nothing of an archived project', async () => {
    const { downloader, requestedUrls } = createFixture({ isArchived: true });

    await downloader.run();

    expect(requestedUrls).toEqual([]);
  });

  it('downloads the full photos added to a kept project', async () => {
    const { downloader, keepProject, blobKeys, requestedUrls } = createFixture({});
    await keepProject();

    await downloader.run();

    expect(requestedUrls).toContain(`/media/${blobKeys[0]}`);
  });

  it('resumes once the signal returns', async () => {
    const { server, downloader, listCachedKeys } = createFixture({ photoCount: 5 });
    server.switches.isOffline = true;
    await downloader.run();
    server.switches.isOffline = false;

    await downloader.run();

    expect(await listCachedKeys()).toHaveLength(5);
  });

  it('continues past files that the server does not have', async () => {
    const { server, downloader, blobKeys, listCachedKeys } = createFixture({ photoCount: 4 });
    blobKeys.slice(0, 3).forEach((blobKey) => server.deleteBlob(blobKey));

    await downloader.run();

    expect(await listCachedKeys()).toEqual(blobKeys.slice(3));
  });

  it('does not prefetch an evicted thumbnail again', async () => {
    const { downloader, requestedUrls } = createFixture({ photoCount: 3 }, { thumbnailBytes: 10 });
    await downloader.run();

    await downloader.run();

    expect(requestedUrls).toHaveLength(3);
  });

  it('releases a kept project that was deleted', async () => {
    const { downloader, plan, keepProject, listKeptProjectIds } = createFixture({});
    await keepProject();
    plan.projects = [];

    await downloader.run();

    expect(listKeptProjectIds()).toEqual([]);
  });

  it('holds on to a kept project whose organisation has not loaded', async () => {
    const { downloader, plan, keepProject, listKeptProjectIds } = createFixture({});
    await keepProject();
    Object.assign(plan, { projects: [], pendingOrgIds: ['org'] });

    await downloader.run();

    expect(listKeptProjectIds()).toEqual(['project']);
  });
});

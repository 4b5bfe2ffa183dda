import type { Point } from '@/types/records';

import { createSyncedSite } from '../../../test/builders/syncedSite';
import { dropRequest, interceptRoute } from '../../../test/builders/testPhone';
import { listShareLinks } from './children';
import { countSnags, getSnag, listActivityEvents, listSnags } from './snags';
import {
  getCoverPhoto,
  getSignOffStatus,
  isEntirelyOwnedBy,
  listProjectSummaries,
} from './summaries';

async function createSiteWithReportedFix() {
  const site = await createSyncedSite();
  const link = site.seed.createShareLink({ galleryId: site.gallery.id, allowFixReports: true });
  site.server.postFixReport(link.token, { name: 'Dan', pinId: site.pin.id });
  await site.phone.sync();
  return { ...site, view: site.phone.store.view };
}

async function createSignedSite() {
  const site = await createSyncedSite();
  const { phone, project } = site;
  const { phone: otherPhone } = await site.addPhone();
  const signOff = () =>
    phone.actions.createSignOff({
      projectId: project.id,
      signerName: 'Priya Nair',
      signature: [[[0, 0] as Point]],
      declaration: 'Inspected.',
      snags: listSnags(phone.store.view, undefined),
    });
  const hasChanged = () =>
    getSignOffStatus(phone.store.view, { type: 'project', id: project.id })?.hasChanged;
  return { ...site, otherPhone, signOff, hasChanged };
}

describe('snag state', () => {
  it('is ready to check after a fix report, which is listed in the activity', async () => {
    const { view } = await createSiteWithReportedFix();

    expect(countSnags(view, undefined)).toEqual({ open: 0, readyToCheck: 1, resolved: 0 });
    expect(listActivityEvents(view, 'user')).toMatchObject([
      { type: 'fixReported', clientName: 'Dan' },
    ]);
  });

  it('stays ready to check when the snag is reassigned', async () => {
    const { phone, pin, view } = await createSiteWithReportedFix();

    await phone.actions.updateTasks([pin.id], { trade: 'Joiner' });

    expect(getSnag(view, pin.id)?.state).toBe('readyToCheck');
  });

  it('is open from the moment a fix is sent back, also between the push and the pull', async () => {
    const { phone, pin, view } = await createSiteWithReportedFix();
    await phone.actions.sendBackFix(pin.id, 'Still loose');
    const offlineState = getSnag(view, pin.id)?.state;
    phone.interceptor = interceptRoute('/sync', dropRequest);

    await phone.sync();

    expect([offlineState, getSnag(view, pin.id)?.state]).toEqual(['open', 'open']);
  });

  it('has the same history before and after its changes are synced', async () => {
    const { phone, photo } = await createSyncedSite();
    const pinId = await phone.actions.createPin(photo.id, { x: 0, y: 0 }, { trade: 'Joiner' });
    await phone.actions.setPinStatus([pinId], 'resolved');
    await phone.actions.setPinStatus([pinId], 'open');
    const listTypes = async () =>
      (await phone.listChildren('pinEvent', pinId)).map(({ type }) => type);
    const offlineTypes = await listTypes();

    await phone.sync();

    expect(offlineTypes).toEqual(['created', 'assigned', 'resolved', 'reopened']);
    expect(await listTypes()).toEqual(offlineTypes);
  });
});

describe('lists and counts', () => {
  it('follow a photo to its new gallery', async () => {
    const { phone, project, gallery, photo } = await createSyncedSite();
    const galleryIds = [gallery.id, await phone.actions.createGallery(project.id, 'Flat 2')];
    const countOpen = () =>
      galleryIds.map((id) => countSnags(phone.store.view, { type: 'gallery', id }).open);
    const countsBefore = countOpen();

    await phone.actions.movePhotos([photo.id], galleryIds[1] ?? '');

    expect([countsBefore, countOpen()]).toEqual([
      [1, 0],
      [0, 1],
    ]);
  });

  it('order galleries naturally', async () => {
    const { phone, project } = await createSyncedSite();

    await phone.actions.createGalleries(project.id, ['Flat 10', 'flat 2']);

    const galleries = await phone.listChildren('gallery', project.id);
    expect(galleries.map(({ name }) => name)).toEqual(['Flat 1', 'flat 2', 'Flat 10']);
  });

  it('keep the identity of every snag but the edited one, through the sync', async () => {
    const { phone, seed, photo, pin } = await createSyncedSite();
    seed.createPin(photo.id);
    await phone.sync();
    const snagsBefore = listSnags(phone.store.view, undefined);

    await phone.actions.setPinStatus([pin.id], 'resolved');
    await phone.sync();

    const snags = listSnags(phone.store.view, undefined);
    expect(snags[0]?.state).toBe('resolved');
    expect(snags[1]).toBe(snagsBefore[1]);
  });

  it('give snags the new name of their project', async () => {
    const { phone, project } = await createSyncedSite();
    listSnags(phone.store.view, undefined);

    await phone.actions.updateProject(project.id, { name: 'Kingfisher Wharf' });

    expect(listSnags(phone.store.view, undefined)).toMatchObject([
      { project: { name: 'Kingfisher Wharf' } },
    ]);
  });

  it('omit everything in a gallery from the moment it is deleted', async () => {
    const { phone, gallery, pin, view } = await createSiteWithReportedFix();
    listProjectSummaries(view);

    await phone.actions.deleteGallery(gallery.id);

    expect(getSnag(view, pin.id)).toBeUndefined();
    expect(listShareLinks(view)).toEqual([]);
    expect(listProjectSummaries(view)).toMatchObject([
      { galleryCount: 0, counts: { readyToCheck: 0 } },
    ]);
  });

  it('use the first photo as the cover once the chosen one is deleted', async () => {
    const { phone, seed, gallery, photo } = await createSyncedSite();
    const coverPhoto = seed.createPhoto(gallery.id);
    seed.update('gallery', gallery.id, { coverPhotoId: coverPhoto.id });
    await phone.sync();
    const chosenId = getCoverPhoto(phone.store.view, gallery.id)?.id;

    await phone.actions.deletePhotos([coverPhoto.id]);

    expect([chosenId, getCoverPhoto(phone.store.view, gallery.id)?.id]).toEqual([
      coverPhoto.id,
      photo.id,
    ]);
  });

  it('stop treating a photo as the user’s own once someone else pins it', async () => {
    const { phone, seed, gallery, account } = await createSyncedSite();
    const id = await phone.takePhoto(gallery.id);
    const isOwn = () => isEntirelyOwnedBy(phone.store.view, { type: 'photo', id }, account.user.id);
    await phone.sync();
    const wasOwn = isOwn();

    seed.createPin(id);
    await phone.sync();

    expect([wasOwn, isOwn()]).toEqual([true, false]);
  });
});

describe('a sign-off', () => {
  it('is unchanged by the snags that it listed, or by resolving one', async () => {
    const { phone, photo, pin, signOff, hasChanged } = await createSignedSite();
    await phone.actions.createPin(photo.id, { x: 0, y: 0 });
    await signOff();

    await phone.actions.setPinStatus([pin.id], 'resolved');
    await phone.sync();

    expect(hasChanged()).toBe(false);
  });

  it('is changed by a snag that is reopened later', async () => {
    const { phone, pin, signOff, hasChanged } = await createSignedSite();
    await signOff();
    await phone.actions.setPinStatus([pin.id], 'resolved');

    await phone.actions.setPinStatus([pin.id], 'open');

    expect(hasChanged()).toBe(true);
  });

  it('is changed by a snag that another phone added offline before the signature', async () => {
    const { phone, otherPhone, photo, signOff, hasChanged } = await createSignedSite();
    await otherPhone.actions.createPin(photo.id, { x: 0, y: 0 });
    await signOff();

    await otherPhone.sync();
    await phone.sync();

    expect(hasChanged()).toBe(true);
  });
});

import { createSeeder } from '../../../test/builders/seedRecords';
import { createSyncedSite, type SyncedSite } from '../../../test/builders/syncedSite';

const archiveProject = ({ seed, project }: SyncedSite) =>
  seed.update('project', project.id, { archived: true });

/** A photo with a pin, its details and a note, and a note on a synced pin, all made offline. */
async function createSiteWithRejectedWork(withdrawAccess: (site: SyncedSite) => unknown) {
  const site = await createSyncedSite();
  const { phone, gallery, pin } = site;
  const photoId = await phone.takePhoto(gallery.id, { bytes: Buffer.from('cracked tile') });
  const pinId = await phone.actions.createPin(photoId, { x: 0.2, y: 0.4 }, { title: 'Tile' });
  await phone.actions.addNote(pinId, 'Replace it');
  await phone.actions.addNote(pin.id, 'Still leaking');
  withdrawAccess(site);
  await phone.sync();
  await phone.restart();
  const [photoIssue, noteIssue] = phone.issues;
  if (!photoIssue || !noteIssue) throw new Error('The work was not rejected');
  return { ...site, photoId, photoIssue, noteIssue };
}

describe.each<[string, string, (site: SyncedSite) => unknown]>([
  ['the project was archived', 'forbidden', archiveProject],
  ['the gallery was deleted', 'gone', ({ seed, gallery }) => seed.delete('gallery', gallery.id)],
  ['the user was removed', 'forbidden', ({ server, account }) => server.removeMember(account)],
])('offline work after %s', (_cause, reason, withdrawAccess) => {
  it('leaves the screens and is listed with its file, text and dependants', async () => {
    const { phone, photoId, photoIssue, noteIssue } =
      await createSiteWithRejectedWork(withdrawAccess);

    expect(phone.getRecord('photo', photoId)).toBeUndefined();
    expect(photoIssue).toMatchObject({
      reason,
      isRejected: true,
      locationName: 'Flat 1 · Riverside Court',
      dependants: [{ title: 'New pin 1' }, { text: 'Tile' }, { text: 'Replace it' }],
    });
    expect(phone.disk.files.get(photoIssue.file?.path ?? '')?.bytes.toString()).toBe(
      'cracked tile',
    );
    expect(noteIssue).toMatchObject({ reason, text: 'Still leaking' });
    expect(phone.status).toMatchObject({ pendingCount: 0, issueCount: 2 });
  });

  it('can be added to a gallery of another organisation', async () => {
    const { server, phone, account, photoIssue, noteIssue } =
      await createSiteWithRejectedWork(withdrawAccess);
    const personalAccount = server.createAccount({ email: account.user.email });
    const { orgId } = personalAccount;
    const seed = createSeeder(server, personalAccount);
    const gallery = seed.createGallery(seed.createProject().id);
    phone.workspace.setOrganisations([orgId]);
    await phone.sync();

    await phone.workspace.issueActions.addToGallery(photoIssue, { orgId, galleryId: gallery.id });
    await phone.sync();

    const [photo] = server.listRecords(orgId, 'photos');
    expect(Buffer.from(server.readBlob(photo?.blobKey ?? '') ?? []).toString()).toBe(
      'cracked tile',
    );
    expect(server.listRecords(orgId, 'pins')).toMatchObject([
      { photoId: photo?.id, x: 0.2, y: 0.4 },
    ]);
    expect(server.listRecords(orgId, 'pinTasks')).toMatchObject([{ title: 'Tile' }]);
    expect(server.listRecords(orgId, 'pinNotes')).toMatchObject([{ text: 'Replace it' }]);
    expect(phone.issues).toEqual([noteIssue]);
  });
});

describe('Sync issues', () => {
  it('sends everything on Retry all once the project is unarchived', async () => {
    const { phone, seed, project, listOnServer } = await createSiteWithRejectedWork(archiveProject);
    seed.update('project', project.id, { archived: false });

    await phone.workspace.issueActions.retryAll();
    await phone.sync();

    expect(listOnServer('pinNotes')).toMatchObject([
      { text: 'Replace it' },
      { text: 'Still leaking' },
    ]);
    expect(phone.issues).toEqual([]);
  });

  it('removes a discarded photo with its dependants and its file', async () => {
    const { phone, photoIssue, noteIssue } = await createSiteWithRejectedWork(archiveProject);

    await phone.workspace.issueActions.discard(photoIssue);

    expect(phone.store.queue.list()).toMatchObject([{ id: noteIssue.id }]);
    expect(phone.listQueuedFiles()).toEqual([]);
  });

  it('shows a photo in its old gallery again when the gallery it moved to is rejected', async () => {
    const { server, phone, project, gallery, photo } = await createSyncedSite();
    await phone.actions.movePhotos(
      [photo.id],
      await phone.actions.createGallery(project.id, 'Flat 2'),
    );
    server.switches.isForbidden = true;

    await phone.sync();

    expect(await phone.listChildren('photo', gallery.id)).toMatchObject([{ id: photo.id }]);
  });
});

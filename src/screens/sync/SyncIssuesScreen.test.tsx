import { act, screen } from '@testing-library/react-native';

import { press } from '../../../test/native/interactions';
import { createFixture, renderApp } from '../../../test/native/renderApp';

/** Takes a photo with a pin and a note in "Flat 1", with no signal. */
async function captureOffline() {
  const fixture = createFixture();
  const project = fixture.seed.createProject();
  const gallery = fixture.seed.createGallery(project.id, { name: 'Flat 1' });
  const otherGallery = fixture.seed.createGallery(project.id, { name: 'Flat 2' });
  const app = await renderApp(fixture);
  await app.setOnline(false);
  await act(async () => {
    const organisation = app.services.getWorkspace()?.getOrganisation(app.owner.orgId);
    if (!organisation) throw new Error('The app has no workspace');
    const { addPhoto, createPin, addNote } = organisation.actions;
    const photoId = await addPhoto(gallery.id, app.device.capture.createPhoto());
    await addNote(await createPin(photoId, { x: 0.5, y: 0.5 }), 'Hinge is bent');
  });
  await app.sync();
  return {
    ...app,
    project,
    gallery,
    otherGallery,
    listPhotos: () => app.server.listRecords(app.owner.orgId, 'photos'),
  };
}

/** A colleague deletes the gallery before the photo syncs. */
async function openRejectedPhoto() {
  const app = await captureOffline();
  app.seed.delete('gallery', app.gallery.id);
  await app.setOnline(true);
  await app.sync();
  await press('Sync status: Error · 1 issue');
  return app;
}

describe('Sync issues', () => {
  it('says when everything is synced', async () => {
    await renderApp();

    await press('Sync status: Synced');

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  });

  it('counts the changes that wait for signal', async () => {
    await captureOffline();

    await press('Sync status: Offline · 3 pending');

    expect(await screen.findByText('3 changes waiting')).toBeOnTheScreen();
  });

  it('says how much is left to upload', async () => {
    const { device, navigate } = await captureOffline();
    for (const file of device.disk.files.values()) file.bytes = new Uint8Array(1.5 * 1024 * 1024);

    await navigate('SyncIssues');

    expect(await screen.findByText('1.5 MB left')).toBeOnTheScreen();
  });

  it('lists a photo whose file is lost as not sent, with the reason', async () => {
    const { device, setOnline, sync, navigate } = await captureOffline();
    device.disk.files.clear();
    await setOnline(true);
    await sync();

    await navigate('SyncIssues');

    expect(await screen.findByText("Couldn't send · still on this phone")).toBeOnTheScreen();
    expect(screen.getByText('The file is no longer on this phone.')).toBeOnTheScreen();
  });

  it('adds a rejected photo, with its note, to another gallery', async () => {
    const { server, owner, otherGallery, sync, listPhotos } = await openRejectedPhoto();

    await press('Add to a gallery');
    await press(/Flat 2/);
    await sync();

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
    expect(listPhotos()).toMatchObject([{ galleryId: otherGallery.id }]);
    expect(server.listRecords(owner.orgId, 'pinNotes')).toMatchObject([{ text: 'Hinge is bent' }]);
  });

  it("hands a rejected photo's file to the share sheet", async () => {
    const { device } = await openRejectedPhoto();

    await press('Save a copy');

    expect(device.output.sharedFiles).toMatchObject([
      { mimeType: 'image/jpeg', bytes: expect.anything() },
    ]);
  });

  it("copies the text of a rejected photo's note", async () => {
    const { device } = await openRejectedPhoto();

    await press(/With 2 related changes/);
    await press('Copy the text of New note');

    expect(device.output.clipboardText).toBe('Hinge is bent');
  });

  it('discards an issue after a confirmation that names its dependants', async () => {
    await openRejectedPhoto();

    await press('Discard New photo');
    await screen.findByText(/gone for good, with 2 related changes/);
    await press('Discard');

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  });

  it('sends a refused photo on Retry all once the project is unarchived', async () => {
    const { seed, project, setOnline, sync, navigate, listPhotos } = await captureOffline();
    seed.update('project', project.id, { archived: true });
    await setOnline(true);
    await sync();
    seed.update('project', project.id, { archived: false });
    await navigate('SyncIssues');

    await press('Retry all');
    await sync();

    expect(listPhotos()).toHaveLength(1);
  });
});

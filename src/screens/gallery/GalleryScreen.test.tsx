import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Role } from '@/types/api';

import { press } from '../../../test/native/interactions';
import { createFixture, renderApp } from '../../../test/native/renderApp';

/** "Flat 1" has a photo with an open and a resolved pin, and a later photo with none. */
function seedGallery(role: Role = 'owner') {
  const fixture = createFixture({ role });
  const { seed } = fixture;
  const records = seed.createPinWithAncestors();
  seed.update('pin', seed.createPin(records.photo.id).id, { status: 'resolved' });
  const laterPhoto = seed.createPhoto(records.gallery.id, { takenAt: '2099-01-01T00:00:00Z' });
  return { ...fixture, ...records, laterPhoto };
}

async function openGallery(seeded = seedGallery()) {
  const app = await renderApp(seeded);
  await app.navigate('Gallery', { galleryId: seeded.gallery.id });
  await screen.findByRole('button', { name: 'Gallery options' });
  return { ...seeded, ...app };
}

async function selectPhoto(name: RegExp) {
  const tile = await screen.findByRole('button', { name });
  await act(async () => fireEvent(tile, 'longPress'));
}

const listTiles = () => screen.queryAllByRole('button', { name: /^Photo \d/ });

it('filters to the photos with open pins', async () => {
  await openGallery();

  await press('Open pins 1');

  expect(listTiles()).toHaveLength(1);
  expect(listTiles()[0]).toHaveAccessibleName('Photo 1, 1 open, 1 resolved');
});

it('keeps the filters visible when no photo matches', async () => {
  const seeded = seedGallery();
  seeded.seed.update('pin', seeded.pin.id, { status: 'resolved' });
  await openGallery(seeded);

  await press('Open pins 0');

  expect(screen.getByText('No open pins')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'All 2' })).toBeOnTheScreen();
});

it('marks a photo imported offline as waiting to upload', async () => {
  const { device, setOnline } = await openGallery();
  await setOnline(false);
  device.capture.pickedPhotos = [device.capture.createPhoto()];

  await press('Import');

  expect(await screen.findByRole('button', { name: /Waiting to upload/ })).toBeOnTheScreen();
});

it("imports several photos with each one's own time and location", async () => {
  const { device, server, owner, sync } = await openGallery();
  const takenAt = '2020-05-01T10:00:00.000Z';
  device.capture.pickedPhotos = [
    device.capture.createPhoto({ takenAt, coordinates: { lat: 51.5, lng: -0.1 } }),
    device.capture.createPhoto(),
  ];

  await press('Import');
  await screen.findByText('2 photos imported.');
  await sync();

  const photos = server.listRecords(owner.orgId, 'photos');
  expect(photos).toHaveLength(4);
  expect(Date.parse(photos.find(({ lat }) => lat === 51.5)?.takenAt ?? '')).toBe(
    Date.parse(takenAt),
  );
});

it('says how many photos were imported before one failed', async () => {
  const { device } = await openGallery();
  const photo = device.capture.createPhoto();
  device.capture.pickedPhotos = [photo, { ...photo, uri: 'file:///cache/missing' }];

  await press('Import');

  expect(await screen.findByText(/^Imported 1 of 2\./)).toBeOnTheScreen();
  expect(listTiles()).toHaveLength(3);
});

it('moves a selected photo to another gallery', async () => {
  const seeded = seedGallery();
  const target = seeded.seed.createGallery(seeded.project.id, { name: 'Flat 2' });
  const { navigate } = await openGallery(seeded);
  await selectPhoto(/^Photo 1/);

  await press('Move');
  await press('Flat 2');
  await screen.findByText('1 photo moved.');

  await navigate('Gallery', { galleryId: target.id });
  expect(await screen.findByRole('button', { name: /^Photo 1, 1 open/ })).toBeOnTheScreen();
});

it('makes a selected photo the cover', async () => {
  const { server, owner, laterPhoto, sync } = await openGallery();
  await selectPhoto(/^Photo 2/);

  await press('Set as cover');
  await sync();

  expect(server.listRecords(owner.orgId, 'galleries')).toMatchObject([
    { coverPhotoId: laterPhoto.id },
  ]);
});

it('deletes the selected photos after a confirmation', async () => {
  await openGallery();
  await selectPhoto(/^Photo 1/);
  await press('Select all');

  await press('Delete');
  await press('Delete photos');

  expect(await screen.findByText('No photos yet')).toBeOnTheScreen();
});

it("offers a member no way to delete a colleague's photo", async () => {
  await openGallery(seedGallery('member'));

  await selectPhoto(/^Photo 1/);

  expect(screen.getByRole('button', { name: 'Move' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});

it('is read-only in an archived project', async () => {
  const seeded = seedGallery();
  seeded.seed.update('project', seeded.project.id, { archived: true });

  await openGallery(seeded);

  expect(screen.getByText(/This project is archived/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Camera|Import/ })).toBeNull();
});

it('says so when a colleague deletes the open gallery', async () => {
  const { seed, gallery, sync } = await openGallery();

  seed.delete('gallery', gallery.id);
  await sync();

  expect(await screen.findByText('This gallery was deleted')).toBeOnTheScreen();
});

import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Role } from '@/types/api';

import { fillIn, press } from '../../../test/native/interactions';
import { createFixture, renderApp } from '../../../test/native/renderApp';
import { createSyncedLister } from '../../../test/native/syncedRecords';

function seedPin(role: Role = 'owner') {
  const fixture = createFixture({ role });
  return { ...fixture, ...fixture.seed.createPinWithAncestors() };
}

function seedFixReport() {
  const seeded = seedPin();
  const { seed, server, gallery, pin } = seeded;
  seed.update('pinTask', pin.id, { trade: 'Tiler' });
  const link = seed.createShareLink({
    galleryId: gallery.id,
    trade: 'Tiler',
    allowFixReports: true,
  });
  server.postFixReport(link.token, { name: 'Dan', pinId: pin.id, text: 'Tile replaced.' });
  return seeded;
}

async function openPin(seeded = seedPin()) {
  const app = await renderApp(seeded);
  await app.navigate('PhotoViewer', { photoId: seeded.photo.id, pinId: seeded.pin.id });
  await screen.findByText('Pin 1 · S-1');
  return { ...seeded, ...app, listSynced: createSyncedLister(app) };
}

describe('notes', () => {
  it('keeps a note off links by default', async () => {
    const { listSynced } = await openPin();
    await fillIn('Add a note', '  Fill and repaint ');

    await press('Save note');

    expect(await listSynced('pinNotes')).toMatchObject([
      { text: 'Fill and repaint', isShared: false },
    ]);
    expect(screen.getByLabelText('Add a note')).toHaveDisplayValue('');
  });

  it('shows the notes on Retry after a failed storage read', async () => {
    const seeded = seedPin();
    const { device, seed, photo, pin } = seeded;
    seed.createPinNote(pin.id, { text: 'Hinge is bent' });
    (await renderApp(seeded)).quit();
    const { navigate } = await renderApp(seeded);
    const multiGet = jest.spyOn(device.storage, 'multiGet').mockRejectedValue(new Error('I/O'));
    await navigate('PhotoViewer', { photoId: photo.id, pinId: pin.id });
    await screen.findByText("The notes saved on this phone couldn't be read.");
    multiGet.mockRestore();

    await press('Retry');

    expect(await screen.findByText('Hinge is bent')).toBeOnTheScreen();
  });

  it('takes a shared note off links', async () => {
    const seeded = seedPin();
    seeded.seed.createPinNote(seeded.pin.id, { isShared: true });
    const { listSynced } = await openPin(seeded);

    await press(/^On links/);
    await press('Stop showing');

    expect(await listSynced('pinNotes')).toMatchObject([{ isShared: false }]);
  });

  it('refuses a note over 2,000 characters', async () => {
    await openPin();

    await fillIn('Add a note', 'ż'.repeat(2001));

    expect(screen.getByText('Too long by 1 character.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save note' })).toBeDisabled();
  });

  it('keeps the text of a note that could not be saved', async () => {
    const { device } = await openPin();
    await fillIn('Add a note', 'Fill and repaint');
    device.disk.isFull = true;

    await press('Save note');

    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Add a note')).toHaveDisplayValue('Fill and repaint');
  });

  it('asks before closing over an unsent note', async () => {
    await openPin();
    await fillIn('Add a note', 'Fill and repaint');

    await act(async () => fireEvent.press(screen.getByTestId('overlay-backdrop')));

    expect(await screen.findByText('Discard what you typed?')).toBeOnTheScreen();
  });

  it('keeps an unsent note on screen when a colleague deletes the photo', async () => {
    const { seed, photo, sync } = await openPin();
    await fillIn('Add a note', 'Fill and repaint');

    seed.delete('photo', photo.id);
    await sync();

    expect(await screen.findByText('This pin has been deleted.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Add a note')).toHaveDisplayValue('Fill and repaint');
  });

  it('tags a comment from a client link "Client"', async () => {
    const seeded = seedPin();
    const { token } = seeded.seed.createShareLink({ galleryId: seeded.gallery.id });
    seeded.server.postLinkComment(token, { name: 'Jo', text: 'Still wet', pinId: seeded.pin.id });

    await openPin(seeded);

    expect(await screen.findByTestId('note')).toHaveTextContent(/JoClient.*Still wet/);
  });

  it('tags a fix report from a trade link "Trade"', async () => {
    await openPin(seedFixReport());

    expect(await screen.findByTestId('note')).toHaveTextContent(
      /DanTrade.*Marked as fixed\. Tile replaced\./,
    );
  });
});

describe('details', () => {
  it('picks the existing spelling of a typed trade', async () => {
    await openPin();
    await press('Trade: not set');
    await fillIn('Find or type a trade', ' tiler ');

    await act(async () =>
      fireEvent(screen.getByLabelText('Find or type a trade'), 'submitEditing'),
    );

    expect(await screen.findByRole('button', { name: 'Trade: Tiler' })).toBeOnTheScreen();
  });

  it('accepts a room that is not in the list', async () => {
    await openPin();
    await press('Room: not set');
    await fillIn('Find or type a room', 'Łazienka');

    await press('Use “Łazienka”');

    expect(await screen.findByRole('button', { name: 'Room: Łazienka' })).toBeOnTheScreen();
  });

  it('stores the day picked in the calendar', async () => {
    const { device, listSynced } = await openPin();
    device.capture.pickedDate = '2031-03-30';

    await press('Due date: not set');
    await press('Choose a date');

    expect(await listSynced('pinTasks')).toMatchObject([{ dueDate: '2031-03-30' }]);
  });

  it('clears the assignee', async () => {
    const seeded = seedPin();
    seeded.seed.update('pinTask', seeded.pin.id, { assigneeUserId: seeded.owner.user.id });
    await openPin(seeded);

    await press('Assignee: Maya Patel');
    await press('Unassign');

    expect(await screen.findByRole('button', { name: 'Assignee: not set' })).toBeOnTheScreen();
  });
});

describe('attachments', () => {
  it('attaches a photo from the camera', async () => {
    const { listSynced } = await openPin();

    await press('Attach a file');
    await press('Take a photo');
    await screen.findByRole('button', { name: /^Open Photo\.jpg/ });

    expect(await listSynced('attachments')).toMatchObject([{ mimeType: 'image/jpeg' }]);
  });

  it('refuses an eleventh file', async () => {
    const seeded = seedPin();
    for (let index = 0; index < 10; index++) seeded.seed.createAttachment(seeded.pin.id);
    await openPin(seeded);

    await press('Attach a file');
    await press('Take a photo');

    expect(await screen.findByText('A pin can have up to 10 attachments.')).toBeOnTheScreen();
  });

  it('deletes a file after a confirmation', async () => {
    const seeded = seedPin();
    seeded.seed.createAttachment(seeded.pin.id, { fileName: 'Order.pdf' });
    const { listSynced } = await openPin(seeded);

    await press('Delete Order.pdf');
    await press('Delete file');

    expect(await listSynced('attachments')).toEqual([]);
  });
});

it('sends a fix back offline, which ends "Ready to check"', async () => {
  const { setOnline } = await openPin(seedFixReport());
  await setOnline(false);

  await press('Send back');
  await fillIn('What still needs doing?', 'Grout is missing.');
  await press('Send back');

  expect(await screen.findByText('Sent back')).toBeOnTheScreen();
  expect(screen.queryByText('Open · Ready to check')).toBeNull();
});

it('deletes the pin after a confirmation', async () => {
  const { listSynced } = await openPin();

  await press('Pin options');
  await press('Delete pin');
  await screen.findByText('Delete pin 1?');
  await press('Delete pin');

  expect(await listSynced('pins')).toEqual([]);
});

it("offers a member no way to delete a colleague's pin", async () => {
  await openPin(seedPin('member'));

  await press('Pin options');

  expect(await screen.findByRole('button', { name: 'History' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete pin' })).toBeNull();
});

it('takes no note and no status change in an archived project', async () => {
  const seeded = seedPin();
  seeded.seed.update('project', seeded.project.id, { archived: true });

  await openPin(seeded);

  expect(screen.queryByLabelText('Add a note')).toBeNull();
  expect(screen.queryByRole('button', { name: 'Mark resolved' })).toBeNull();
});

import { buildDeleteOp } from '../builders/ops';
import { captureScreen } from '../e2e/support/captureScreen';
import { fillField, getControl, pressButtons } from '../e2e/support/controls';
import { expect, test } from '../e2e/support/fixtures';
import {
  dragOnPhoto,
  getPhotoTile,
  openGallery,
  openPin,
  seedGallery,
  tapPhoto,
} from '../e2e/support/photos';

test('gallery', async ({ demo, openPhone }) => {
  const { page } = await openPhone(demo.owner);
  await openGallery(page);
  await expect(getPhotoTile(page)).toBeVisible();
  await captureScreen(page, 'gallery');

  await pressButtons(page, 'Gallery options');
  await captureScreen(page, 'gallery-menu');

  await pressButtons(page, 'Select photos');
  await getControl(page, /^Photo 2,/, 'checkbox').click();
  await captureScreen(page, 'gallery-selection');

  await pressButtons(page, 'Move');
  await captureScreen(page, 'gallery-move');

  await pressButtons(page, 'Close', 'Delete');
  await captureScreen(page, 'gallery-delete-photo');
});

test('capture', async ({ createUser, openPhone }) => {
  const user = await createUser();
  await seedGallery(user);
  const phone = await openPhone(user);
  const { page } = phone;
  await openGallery(page);
  await expect(getControl(page, 'No photos yet', 'heading')).toBeVisible();
  await captureScreen(page, 'gallery-empty');

  await phone.setState({ cameraPermission: 'denied', isOffline: true });
  await pressButtons(page, 'Camera');
  await expect(getControl(page, 'Open Settings')).toBeVisible();
  await captureScreen(page, 'capture-denied');

  await phone.setState({ cameraPermission: 'granted' });
  await pressButtons(page, 'Back to gallery', 'Camera', 'Take photo', 'Take photo');
  await getControl(page, 'Pin each shot', 'tab').click();
  await expect(page.getByText('2 saved on this phone')).toBeVisible();
  await captureScreen(page, 'capture');

  await pressButtons(page, 'Take photo');
  await expect(page.getByTestId('active-photo')).toBeVisible();
  await captureScreen(page, 'viewer-no-pins');

  await tapPhoto(page, { x: 0.55, y: 0.6 });
  await pressButtons(page, /^Crack in plaster/);
  await captureScreen(page, 'pin-new');

  await pressButtons(page, /^Room/);
  await captureScreen(page, 'pin-room-picker');

  await pressButtons(page, 'Lounge', 'Save and next', 'Done');
  await captureScreen(page, 'gallery-offline');
});

test('viewer', async ({ createDemo, openPhone }) => {
  const { page } = await openPhone((await createDemo()).owner);
  await openGallery(page);
  await getPhotoTile(page).click();
  await expect(page.getByTestId('pin-list')).toBeVisible();
  await captureScreen(page, 'viewer-pin');

  await pressButtons(page, 'Photo options');
  await captureScreen(page, 'viewer-menu');

  await pressButtons(page, 'Photo details');
  await captureScreen(page, 'viewer-details');

  await pressButtons(page, 'Close', 'Back', /^Photo 3,/);
  await getControl(page, 'Draw', 'tab').click();
  await getControl(page, 'Yellow', 'radio').click();
  await dragOnPhoto(page, [
    { x: 0.3, y: 0.38 },
    { x: 0.45, y: 0.5 },
  ]);
  await captureScreen(page, 'viewer-draw');
});

test('pin detail', async ({ createDemo, openPhone }) => {
  const phone = await openPhone((await createDemo()).owner);
  const { page } = phone;
  await openGallery(page);
  await getPhotoTile(page).click();
  await openPin(page);
  await expect(page.getByText('Both hinges replaced.')).toBeVisible();
  await captureScreen(page, 'pin-detail');

  await pressButtons(page, 'Compare before and after');
  await captureScreen(page, 'pin-before-after');

  await pressButtons(page, 'Close', /^Due date/);
  await captureScreen(page, 'pin-date-picker');

  await pressButtons(page, 'Close', /^Assignee/);
  await captureScreen(page, 'pin-assignee-picker');

  await pressButtons(page, 'Close', 'Send back');
  await fillField(page, 'What still needs doing?', 'The door still catches at the top.');
  await captureScreen(page, 'pin-send-back');

  await pressButtons(page, 'Send back', 'Pin options', 'History');
  await captureScreen(page, 'pin-history');

  await pressButtons(page, 'Close');
  await expect(getControl(page, 'History', 'dialog')).toBeHidden();
  await pressButtons(page, 'Close');
  await openPin(page, 3);
  await pressButtons(page, 'Attach a file');
  await captureScreen(page, 'pin-attach');

  const buffer = Buffer.alloc(340_000);
  const file = { name: 'Worktop order 4471.pdf', mimeType: 'application/pdf', buffer };
  await phone.pickFiles(getControl(page, 'Choose a file'), file);
  await fillField(page, 'Add a note', 'Delivery is booked for Thursday morning.');
  await captureScreen(page, 'pin-note');
});

test('read-only photos', async ({ demo, openPhone }) => {
  const { page } = await openPhone(demo.viewer);
  await openGallery(page);
  await expect(getPhotoTile(page)).toBeVisible();
  await captureScreen(page, 'gallery-read-only');

  await getPhotoTile(page, 2).click();
  await expect(page.getByTestId('pin-list')).toBeVisible();
  await captureScreen(page, 'viewer-read-only');

  await openPin(page);
  await captureScreen(page, 'pin-read-only');
});

test('long text and deletion by a colleague', async ({ createUser, openPhone }) => {
  const user = await createUser('Aleksandra Wiśniewska-Fotheringham');
  const gallery = await seedGallery(user);
  const photo = await user.createPhoto(gallery.id, 'ceiling-stain');
  const pin = await user.create('pin', { photoId: photo.id, x: 0.4, y: 0.5 });
  await user.update('pinTask', pin, {
    title:
      'Water stain spreading across the ceiling beside the downlight, below the shower upstairs',
    room: 'Communal corridor outside the second-floor riser cupboard',
    assigneeUserId: user.user.id,
    dueDate: '2026-01-05',
    priority: 'high',
  });
  await user.create('pinNote', { pinId: pin.id, text: 'gap <3mm & rising 🔧', isShared: true });
  const { page } = await openPhone(user);
  await getControl(page, /^Snags/, 'tab').click();
  await pressButtons(page, /Water stain/);
  await expect(page.getByTestId('note')).toBeVisible();
  await captureScreen(page, 'pin-long-text');

  await pressButtons(page, 'Close');
  await captureScreen(page, 'viewer-zoomed');

  await user.applyOp(buildDeleteOp('pin', pin.id));
  await pressButtons(page, 'Back');
  await getControl(page, /^Projects/, 'tab').click();
  await openGallery(page);
  await pressButtons(page, 'Open pins 0');
  await captureScreen(page, 'gallery-no-matches');

  await pressButtons(page, 'Show all photos', /^Photo 1,/);
  await user.applyOp(buildDeleteOp('photo', photo.id));
  await expect(page.getByText('This photo was deleted')).toBeVisible();
  await captureScreen(page, 'viewer-deleted');
});

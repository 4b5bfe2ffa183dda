import type { Page } from '@playwright/test';

import type { ApiUser } from '../../dev/seed/apiUser';
import { fillField, getControl, pressButtons } from './support/controls';
import { expect, test as base } from './support/fixtures';
import {
  dragOnPhoto,
  expectPinAt,
  expectSyncStatus,
  getBox,
  getPhotoTile,
  locateOnPhoto,
  openGallery,
  openPin,
  pinchPhoto,
  seedGallery,
  tapPhoto,
} from './support/photos';

const test = base.extend<{ user: ApiUser }>({
  user: async ({ createUser }, provide) => provide(await createUser()),
});

const CENTRE = { x: 0.5, y: 0.5 };

async function seedPhoto(user: ApiUser) {
  return user.createPhoto((await seedGallery(user)).id);
}

async function seedPin(user: ApiUser) {
  return user.create('pin', { photoId: (await seedPhoto(user)).id, ...CENTRE });
}

async function openFirstPhoto(page: Page) {
  await openGallery(page);
  await getPhotoTile(page).click();
}

test('acceptance check 2: photos and a pin made offline reach a second device', async ({
  user,
  openPhone,
}) => {
  await seedGallery(user);
  const phone = await openPhone(user);
  const { page } = phone;
  await openGallery(page);
  await phone.setOffline(true);
  await expectSyncStatus(page, 'Offline');

  await pressButtons(page, 'Camera', 'Take photo', 'Take photo');
  await expect(page.getByText('2 saved on this phone')).toBeVisible();
  await pressButtons(page, 'Pin the last photo');
  await tapPhoto(page, CENTRE);
  await fillField(page, 'Note', 'Fill and repaint');
  await pressButtons(page, 'Save and next', 'Done');
  await expectSyncStatus(page, '4 pending');
  await phone.setOffline(false);
  await expectSyncStatus(page, 'Synced');

  const { page: secondPage } = await openPhone(user);
  await openGallery(secondPage);
  await expect(getPhotoTile(secondPage).getByTestId('photo-image')).toBeVisible();
  await pressButtons(secondPage, 'Photo 2, 1 open, 0 resolved');
  await expectPinAt(secondPage, 1, CENTRE);
  await openPin(secondPage);
  await expect(secondPage.getByText('Fill and repaint')).toBeVisible();
});

test('acceptance check 3: a pin stays on its spot after zooming and reopening', async ({
  user,
  openPhone,
}) => {
  await seedPhoto(user);
  const phone = await openPhone(user);
  const { page } = phone;
  await openFirstPhoto(page);

  await tapPhoto(page, CENTRE);
  await pressButtons(page, 'Save');
  await expectPinAt(page, 1, CENTRE);
  const markerWidth = (await getBox(page.getByTestId('pin-marker-1'))).width;

  await pinchPhoto(page, { x: 0.35, y: 0.4 });
  await expect
    .poll(async () => (await getBox(page.getByTestId('active-photo'))).width)
    .toBeGreaterThan(700);
  await expectPinAt(page, 1, CENTRE);
  expect((await getBox(page.getByTestId('pin-marker-1'))).width).toBeCloseTo(markerWidth);

  await phone.restart();
  await openFirstPhoto(page);
  await expectPinAt(page, 1, CENTRE);
});

test('acceptance check 4: resolving and reopening a pin change the badge', async ({
  user,
  openPhone,
}) => {
  const { photoId } = await seedPin(user);
  await user.create('pin', { photoId, x: 0.2, y: 0.7 });
  const { page } = await openPhone(user);
  await openGallery(page);

  await pressButtons(page, 'Photo 1, 2 open, 0 resolved');
  await page.getByTestId('pin-marker-1').click();
  await pressButtons(page, 'Mark resolved', 'Close', 'Back');
  await expect(getPhotoTile(page)).toHaveAccessibleName('Photo 1, 1 open, 1 resolved');

  await getPhotoTile(page).click();
  await getControl(page, 'View', 'tab').click();
  await page.getByTestId('pin-marker-1').tap();
  await pressButtons(page, 'Reopen', 'Close', 'Back');
  await expect(getPhotoTile(page)).toHaveAccessibleName('Photo 1, 2 open, 0 resolved');
});

test('acceptance check 5: undo leaves one of two strokes after reopening', async ({
  user,
  openPhone,
}) => {
  await seedPhoto(user);
  const phone = await openPhone(user);
  const { page } = phone;
  const strokes = page.getByTestId('stroke');
  await openFirstPhoto(page);
  await getControl(page, 'Draw', 'tab').click();

  await dragOnPhoto(page, [{ x: 0.2, y: 0.2 }, CENTRE]);
  await getControl(page, 'Blue', 'radio').click();
  await dragOnPhoto(page, [{ x: 0.8, y: 0.2 }, CENTRE]);
  await expect(strokes).toHaveCount(2);
  await pressButtons(page, 'Undo');
  await expect(strokes).toHaveCount(1);

  await phone.restart();
  await openFirstPhoto(page);
  await expect(strokes).toHaveCount(1);
  await expect(strokes).toHaveAttribute('stroke', '#FF3B30');
});

test('acceptance check 10: a viewer sees no pin or draw controls', async ({ demo, openPhone }) => {
  const { page } = await openPhone(demo.viewer);
  await openFirstPhoto(page);

  await expect(page.getByTestId('pin-list').getByRole('button')).toHaveCount(3);
  await expect(page.getByRole('tab')).toHaveCount(0);
  await openPin(page);
  await expect(getControl(page, 'Add a note', 'textbox')).toBeVisible();
  await expect(getControl(page, /Mark resolved|Attach a file/)).toHaveCount(0);
});

test('acceptance check 12: a 30 MB file is refused and nothing is queued', async ({
  user,
  openPhone,
}) => {
  await seedPin(user);
  const phone = await openPhone(user);
  const { page } = phone;
  await openFirstPhoto(page);
  await phone.setOffline(true);
  await openPin(page);

  await pressButtons(page, 'Attach a file');
  await phone.pickFiles(getControl(page, 'Choose a file'), {
    name: 'Survey.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.alloc(30 * 1024 * 1024),
  });

  await expect(page.getByText('File too large (max 25 MB)')).toBeVisible();
  await pressButtons(page, 'Close', 'Back');
  await expectSyncStatus(page, 'Offline');
});

test('three snags in a row take 4 taps each', async ({ user, openPhone }) => {
  await user.update('pinTask', await seedPin(user), { room: 'Kitchen' });
  const { page } = await openPhone(user);
  const snags = [
    { title: 'Touch up paint', trade: 'Decorator', room: 'Kitchen' },
    { title: 'Gap in sealant', trade: 'Mastic', room: 'Kitchen' },
    { title: 'Crack in plaster', trade: 'Plasterer', room: 'Kitchen' },
  ];
  await openGallery(page);
  await pressButtons(page, 'Camera');
  await getControl(page, 'Pin each shot', 'tab').click();

  for (const { title, trade } of snags) {
    await pressButtons(page, 'Take photo');
    await tapPhoto(page, CENTRE);
    await pressButtons(page, `${title} · ${trade}`);
    await pressButtons(page, 'Save and next');
  }

  await expect(page.getByText('3 saved on this phone')).toBeVisible();
  await expect
    .poll(() => user.list('pinTasks'))
    .toEqual(expect.arrayContaining(snags.map((snag) => expect.objectContaining(snag))));
});

test('a long press drags a pin', async ({ user, openPhone }) => {
  await seedPin(user);
  const { page } = await openPhone(user);
  await openFirstPhoto(page);
  const marker = page.getByTestId('pin-marker-1');
  const [x, y] = await locateOnPhoto(page, CENTRE);
  const photoBox = await getBox(page.getByTestId('active-photo'));
  const restingWidth = (await getBox(marker)).width;

  await page.mouse.move(x, y - 24);
  await page.mouse.down();
  await expect.poll(async () => (await getBox(marker)).width).toBeGreaterThan(restingWidth);
  await page.mouse.move(x + photoBox.width / 4, y - 24 + photoBox.height / 4, { steps: 5 });
  await page.mouse.up();

  await expect
    .poll(() => user.list('pins'))
    .toMatchObject([{ x: expect.closeTo(0.75), y: expect.closeTo(0.75) }]);
});

test('a swipe shows the next photo', async ({ demo, openPhone }) => {
  const { page } = await openPhone(demo.viewer);
  await openFirstPhoto(page);

  await dragOnPhoto(page, [
    { x: 0.9, y: 0.9 },
    { x: 0.1, y: 0.9 },
  ]);

  await expect(getControl(page, 'Flat 1 · Bathroom', 'heading')).toBeVisible();
});

test('a double tap zooms in View mode', async ({ demo, openPhone }) => {
  const { page } = await openPhone(demo.viewer);
  await openFirstPhoto(page);
  const photo = page.getByTestId('active-photo');
  const { width } = await getBox(photo);

  await page.mouse.dblclick(...(await locateOnPhoto(page, { x: 0.15, y: 0.5 })));

  await expect.poll(async () => (await getBox(photo)).width).toBeCloseTo(width * 2.5);
});

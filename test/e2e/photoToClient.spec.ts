import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { Page } from '@playwright/test';

import { getOpenSnag, postComment } from './support/clientPage';
import { fillField, getControl, pressButtons } from './support/controls';
import { expect, test } from './support/fixtures';
import {
  expectPinAt,
  expectSyncStatus,
  expectTipAt,
  getPhotoTile,
  openGallery,
  openPin,
  seedGallery,
  tapPhoto,
} from './support/photos';

const FIXTURES_DIRECTORY = process.env.PHOTO_FIXTURES_DIR;
const PIN_POSITION = { x: 0.25, y: 0.7 };
const ROTATED_PHOTOS = [
  { fileName: 'phone-iphone-5-gps.jpg', size: { width: 2560, height: 1920 } },
  { fileName: 'orientation-landscape-6.jpg', size: { width: 1800, height: 1200 } },
];

/** Decodes two images upright at 16 × 16 px, and returns their mean difference, from 0 to 255. */
function compareImages(page: Page, images: [Buffer, Buffer]): Promise<number> {
  return page.evaluate(
    async (encodedImages) => {
      const [first = [], second = []] = await Promise.all(
        encodedImages.map(async (encoded) => {
          const blob = new Blob([Uint8Array.from(atob(encoded), (byte) => byte.charCodeAt(0))]);
          const size = { resizeWidth: 16, resizeHeight: 16, resizeQuality: 'high' } as const;
          const context = new OffscreenCanvas(16, 16).getContext('2d');
          context?.drawImage(await createImageBitmap(blob, size), 0, 0);
          return Array.from(context?.getImageData(0, 0, 16, 16).data ?? []);
        }),
      );
      const differences = first.map((value, index) => Math.abs(value - (second[index] ?? 0)));
      return differences.reduce((sum, difference) => sum + difference) / differences.length;
    },
    images.map((image) => image.toString('base64')),
  );
}

for (const { fileName, size } of ROTATED_PHOTOS) {
  test(`${fileName} reaches the client upright, with its pin on the same spot`, async ({
    createUser,
    openPhone,
    openPage,
  }) => {
    test.skip(!FIXTURES_DIRECTORY, 'PHOTO_FIXTURES_DIR is not set.');
    const path = join(FIXTURES_DIRECTORY ?? '', fileName);
    const user = await createUser();
    const gallery = await seedGallery(user);
    const { url = '' } = await user.create('shareLink', { galleryId: gallery.id });
    const phone = await openPhone(user);
    const { page } = phone;
    await openGallery(page);

    await phone.pickFiles(getControl(page, 'Import'), path);
    await getPhotoTile(page).click();
    await tapPhoto(page, PIN_POSITION);
    await pressButtons(page, 'Save');
    await expectPinAt(page, 1, PIN_POSITION);
    await pressButtons(page, 'Back');
    await expectSyncStatus(page, 'Synced');
    expect(await user.list('photos')).toMatchObject([size]);

    const clientPage = await openPage();
    await clientPage.goto(url);
    await clientPage.getByRole('link', { name: /^Site photo 1/ }).click();
    const image = clientPage.getByRole('img', { name: 'Site photo 1' });
    const marker = clientPage.getByRole('link', { name: /^Pin 1, Open/ }).locator('use');
    await expectTipAt(marker, image, PIN_POSITION);
    const imageUrl = await image.evaluate((element: HTMLImageElement) => element.src);
    const servedImage = await (await clientPage.request.get(imageUrl)).body();
    expect(await compareImages(page, [await readFile(path), servedImage])).toBeLessThan(8);
  });
}

test('markup, emoji, Polish and Arabic stay text in the app and on the client page', async ({
  createUser,
  openPhone,
  openPage,
}) => {
  const title = '<script>alert(1)</script>';
  const note = 'gap <3mm & rising 🔧 Łazienka, pęknięcie شرخ في الجدار';
  const user = await createUser();
  const gallery = await seedGallery(user);
  const photo = await user.createPhoto(gallery.id);
  const { url } = await user.create('shareLink', { galleryId: gallery.id });
  const { page } = await openPhone(user);
  await openGallery(page);
  await getPhotoTile(page).click();

  await tapPhoto(page, PIN_POSITION);
  await fillField(page, 'What needs fixing?', title);
  await pressButtons(page, 'Save');
  await openPin(page);
  await fillField(page, 'Add a note', note);
  await getControl(page, 'Show on links', 'switch').click();
  await pressButtons(page, 'Save note');
  await expect(getControl(page, `Edit title: ${title}`)).toHaveText(title);
  await expect.poll(() => user.list('pinNotes')).toHaveLength(1);

  const clientPage = await openPage();
  await clientPage.goto(`${url}/photos/${photo.id}`);
  await clientPage.getByRole('link', { name: /^Pin 1, Open/ }).click();
  await expect(getOpenSnag(clientPage)).toContainText(title);
  await expect(getOpenSnag(clientPage)).toContainText(note);
  await postComment(clientPage, 'Żaneta', note);
  await expect(page.getByTestId('note')).toContainText([note, note]);
});

import { expect, type Locator, type Page } from '@playwright/test';

import type { Point } from '@/utils/pinGeometry';

import type { ApiUser } from '../../../dev/seed/apiUser';
import { getControl, pressButtons } from './controls';

/** Creates "Kingfisher Wharf" with an empty "Flat 1". */
export async function seedGallery(user: ApiUser) {
  const project = await user.create('project', { name: 'Kingfisher Wharf' });
  return user.create('gallery', { projectId: project.id, name: 'Flat 1' });
}

/** Goes from Projects to a gallery of "Kingfisher Wharf". */
export function openGallery(page: Page, name = 'Flat 1') {
  return pressButtons(page, /^Kingfisher Wharf/, new RegExp(`^${name} ·`));
}

export function getPhotoTile(page: Page, photoNumber = 1) {
  return getControl(page, new RegExp(`^Photo ${photoNumber},`));
}

/** Opens a pin from the list below the photo. */
export function openPin(page: Page, pinNumber = 1) {
  const name = new RegExp(`^Pin ${pinNumber},`);
  return page.getByTestId('pin-list').getByRole('button', { name }).click();
}

export async function getBox(locator: Locator) {
  await expect(locator).toBeVisible();
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box.`);
  return box;
}

/** Converts image fractions to a position on the page, once the photo has stopped moving. */
export async function locateOnPhoto(page: Page, { x, y }: Point): Promise<[number, number]> {
  const photo = page.getByTestId('active-photo');
  await photo.hover({ trial: true });
  const box = await getBox(photo);
  return [box.x + box.width * x, box.y + box.height * y];
}

export async function tapPhoto(page: Page, position: Point) {
  await page.touchscreen.tap(...(await locateOnPhoto(page, position)));
}

export async function dragOnPhoto(page: Page, [start, ...points]: [Point, ...Point[]]) {
  await page.mouse.move(...(await locateOnPhoto(page, start)));
  const box = await getBox(page.getByTestId('active-photo'));
  await page.mouse.down();
  for (const { x, y } of points) {
    await page.mouse.move(box.x + box.width * x, box.y + box.height * y, { steps: 4 });
  }
  await page.mouse.up();
}

/** Spreads two fingers from the position `centre` on the photo. */
export async function pinchPhoto(page: Page, centre: Point) {
  const [x, y] = await locateOnPhoto(page, centre);
  const session = await page.context().newCDPSession(page);
  for (let span = 20; span <= 110; span += 10) {
    await session.send('Input.dispatchTouchEvent', {
      type: span === 20 ? 'touchStart' : 'touchMove',
      touchPoints: [-span, span].map((offset, id) => ({ id, x: x + offset, y })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Expects the bottom centre of `marker` at `position` on `photo`, within 0.5% of its size. */
export async function expectTipAt(marker: Locator, photo: Locator, position: Point) {
  const measureTip = async () => {
    const [markerBox, photoBox] = await Promise.all([getBox(marker), getBox(photo)]);
    return {
      x: (markerBox.x + markerBox.width / 2 - photoBox.x) / photoBox.width,
      y: (markerBox.y + markerBox.height - photoBox.y) / photoBox.height,
    };
  };
  await expect
    .poll(measureTip)
    .toEqual({ x: expect.closeTo(position.x), y: expect.closeTo(position.y) });
}

export function expectPinAt(page: Page, pinNumber: number, position: Point) {
  const marker = page.getByTestId(`pin-marker-${pinNumber}`);
  return expectTipAt(marker, page.getByTestId('active-photo'), position);
}

export function expectSyncStatus(page: Page, status: string | RegExp) {
  const banner = getControl(page, /^Sync status/);
  return expect(banner).toHaveText(status, { timeout: 60_000 });
}

import type { Locator, Page } from '@playwright/test';

import {
  CLIENT_VIEWPORTS,
  expect,
  getOpenSnag,
  seedLinkedGallery,
  test,
} from './support/clientPage';

type Point = { x: number; y: number };

const getPhoto = (page: Page) => page.getByAltText('Site photo');
const getBounds = (element: Locator) =>
  element.evaluate((node) => node.getBoundingClientRect().toJSON() as DOMRect);

/** Returns the first marker's size and the position of its tip in fractions of the photo. */
async function measureMarker(page: Page) {
  const photo = await getBounds(getPhoto(page));
  const marker = await getBounds(page.getByRole('link', { name: 'Pin 1' }).locator('use'));
  return {
    photoWidth: photo.width,
    markerHeight: marker.height,
    x: (marker.left + marker.width / 2 - photo.left) / photo.width,
    y: (marker.bottom - photo.top) / photo.height,
  };
}

/** Moves one finger along each path, given as offsets from the photo's centre. */
async function dragFingers(page: Page, paths: [from: Point, to: Point][]) {
  const { left, top, width, height } = await getBounds(getPhoto(page));
  const getTouchPoints = (progress: number) =>
    paths.map(([from, to], id) => ({
      id,
      x: left + width / 2 + from.x + (to.x - from.x) * progress,
      y: top + height / 2 + from.y + (to.y - from.y) * progress,
    }));
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: getTouchPoints(0),
  });
  for (const progress of [0.25, 0.5, 0.75, 1]) {
    const touchPoints = getTouchPoints(progress);
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

async function pressTabUntilFocused(page: Page, element: Locator) {
  await page.waitForLoadState();
  await expect(async () => {
    await page.keyboard.press('Tab');
    expect(await element.evaluate((node) => node === document.activeElement)).toBe(true);
  }).toPass({ intervals: [0] });
}

const ZOOM_GESTURES = {
  pinch: (page: Page) =>
    dragFingers(page, [
      [
        { x: -30, y: 60 },
        { x: -90, y: 60 },
      ],
      [
        { x: 30, y: 60 },
        { x: 90, y: 60 },
      ],
    ]),
  async wheel(page: Page) {
    await getPhoto(page).hover({ force: true });
    await page.mouse.wheel(0, -500);
  },
};

for (const viewport of CLIENT_VIEWPORTS) {
  test.describe(`photo view at ${viewport.width} px`, () => {
    test.use({ viewport });

    test('keeps a marker on its spot and at its size when zoomed', async ({ page, createUser }) => {
      const { photoUrl } = await seedLinkedGallery(await createUser());

      for (const zoomIn of Object.values(ZOOM_GESTURES)) {
        await page.goto(photoUrl);
        const before = await measureMarker(page);
        await zoomIn(page);
        await expect
          .poll(async () => (await measureMarker(page)).photoWidth)
          .toBeGreaterThan(before.photoWidth * 2);

        const after = await measureMarker(page);
        expect(after.markerHeight).toBeCloseTo(before.markerHeight, 0);
        for (const { x, y } of [before, after]) {
          expect(x).toBeCloseTo(0.7, 2);
          expect(y).toBeCloseTo(0.35, 2);
        }
      }
    });

    test('changes photo by swipe and by arrow key', async ({ page, createUser }) => {
      const { photoUrl } = await seedLinkedGallery(await createUser());
      await page.goto(photoUrl);

      await dragFingers(page, [
        [
          { x: 100, y: 60 },
          { x: -100, y: 60 },
        ],
      ]);
      await expect(page.getByText('Photo 2 of 3')).toBeVisible();
      await page.waitForLoadState();

      await page.keyboard.press('ArrowRight');
      await expect(page.getByText('Photo 3 of 3')).toBeVisible();
      const { width, height } = await getBounds(getPhoto(page));
      expect(width / height).toBeCloseTo(3 / 4, 2);
    });
  });
}

test('a visitor opens a pin, comments and signs off by keyboard alone', async ({
  page,
  createUser,
}) => {
  const { url, photoUrl } = await seedLinkedGallery(await createUser(), { allowSignOff: true });
  const activate = async (element: Locator) => {
    await pressTabUntilFocused(page, element);
    await page.keyboard.press('Enter');
  };
  await page.goto(url);

  await activate(page.getByRole('link', { name: 'Bathroom' }));
  await page.waitForURL(photoUrl);
  await activate(page.getByRole('link', { name: 'Pin 2' }));
  await pressTabUntilFocused(page, getOpenSnag(page).getByLabel('Your name'));
  await page.keyboard.type('Jo Okafor');
  await page.keyboard.press('Tab');
  await page.keyboard.type('Looks good');
  await activate(page.getByRole('button', { name: 'Post comment' }));
  await expect(getOpenSnag(page)).toContainText(/Gap in sealant.*Looks good/s);

  await page.keyboard.press('Escape');
  await page.waitForURL(`${url}#*`);
  await activate(page.getByRole('link', { name: 'Sign off' }));
  await page.waitForURL(`${url}/sign-off`);
  await pressTabUntilFocused(page, page.getByRole('application', { name: 'Signature' }));
  for (const key of ['ArrowUp', 'ArrowRight', 'ArrowDown']) await page.keyboard.press(key);
  await activate(page.getByRole('button', { name: 'Accept' }));
  await expect(page.getByText('Signed off by Jo Okafor')).toBeVisible();
});

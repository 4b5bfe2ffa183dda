import { AxeBuilder } from '@axe-core/playwright';
import type { Locator, Page } from '@playwright/test';

import type { ApiUser } from '../../../dev/seed/apiUser';
import type { CreateFields } from '../../builders/ops';
import { expect, test as base } from './fixtures';

/** A phone, a tablet and a desktop browser. */
export const CLIENT_VIEWPORTS = [
  { width: 360, height: 740 },
  { width: 768, height: 1024 },
  { width: 1280, height: 800 },
];

/**
 * Creates "Flat 1" and a link to it. The bathroom photo has an open snag for the tiler, a resolved
 * one and a drawing; the kitchen photo has an open snag; the third photo has none.
 */
export async function seedLinkedGallery(user: ApiUser, linkFields?: CreateFields<'shareLink'>) {
  const project = await user.create('project', { name: 'Kingfisher Wharf' });
  const gallery = await user.create('gallery', { projectId: project.id, name: 'Flat 1' });
  const bathroom = await user.createPhoto(gallery.id, 'bathroom-tiles');
  const kitchen = await user.createPhoto(gallery.id, 'kitchen-units');
  await user.createPhoto(gallery.id, 'brickwork');

  const tilePin = await user.create('pin', { photoId: bathroom.id, x: 0.7, y: 0.35 });
  const sealantPin = await user.create('pin', { photoId: bathroom.id, x: 0.4, y: 0.75 });
  const doorPin = await user.create('pin', { photoId: kitchen.id, x: 0.5, y: 0.3 });
  await user.update('pinTask', tilePin, {
    title: 'Cracked tile',
    room: 'Bathroom',
    trade: 'Tiler',
  });
  await user.update('pinTask', sealantPin, { title: 'Gap in sealant', room: 'Bathroom' });
  await user.update('pinTask', doorPin, { title: 'Door dropped', room: 'Kitchen' });
  await user.update('pin', sealantPin, { status: 'resolved' });
  await user.create('stroke', { photoId: bathroom.id });

  const link = await user.create('shareLink', { galleryId: gallery.id, ...linkFields });
  const url = `${user.server.apiUrl}/s/${link.token}`;
  const photoUrl = `${url}/photos/${bathroom.id}`;
  return { project, gallery, bathroom, tilePin, sealantPin, link, url, photoUrl };
}

/** Returns the expanded snag in the panel of a photo's page. */
export function getOpenSnag(page: Page) {
  return page.locator('details[open]');
}

/** Fills in and submits the comment form that is on screen. */
export async function postComment(page: Page, name: string, text: string) {
  await page.getByRole('textbox', { name: 'Your name' }).fill(name);
  await page.getByRole('textbox', { name: 'Comment' }).fill(text);
  await page.getByRole('button', { name: 'Post comment' }).click();
}

/** Draws a zigzag on the signature pad with the mouse. */
export async function drawSignature(page: Page) {
  const pad = page.getByRole('application', { name: 'Signature' });
  await pad.hover({ position: { x: 50, y: 110 } });
  await page.mouse.down();
  for (let step = 1; step <= 8; step++) {
    await pad.hover({ position: { x: 50 + step * 24, y: step % 2 ? 40 + step * 6 : 115 } });
  }
  await page.mouse.up();
}

/** Waits until `image` has decoded. */
export async function expectLoaded(image: Locator) {
  await expect(image).toHaveJSProperty('complete', true);
  await expect(image).not.toHaveJSProperty('naturalWidth', 0);
}

/** Requires that axe-core finds no violation and that the page does not scroll sideways. */
export async function expectAccessible(page: Page) {
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  const scrollWidth = await page.evaluate(() => document.documentElement.scrollWidth);
  expect(scrollWidth).toBe(page.viewportSize()?.width);
}

/** Fails the test on an uncaught error or on anything that the content security policy blocks. */
export const test = base.extend({
  page: async ({ page }, provide) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      if (message.text().includes('Content Security Policy')) problems.push(message.text());
    });
    await provide(page);
    expect(problems).toEqual([]);
  },
});

export { expect };

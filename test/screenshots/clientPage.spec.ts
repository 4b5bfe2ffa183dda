import { join } from 'node:path';

import type { Page } from '@playwright/test';

import { getDemoPhotoPath } from '../../dev/demo/photos';
import { CLIENT_VIEWPORTS, drawSignature } from '../e2e/support/clientPage';
import { test } from '../e2e/support/fixtures';
import { ROOT_DIRECTORY } from '../e2e/support/previewBundle';

const getOutputPath = (fileName: string) => join(ROOT_DIRECTORY, 'build/screenshots', fileName);

/** Writes build/screenshots/client-<name>-<width>.png for each browser size. */
async function captureViewports(page: Page, name: string, { fullPage = false } = {}) {
  for (const viewport of CLIENT_VIEWPORTS) {
    await page.setViewportSize(viewport);
    await page.evaluate(async () => {
      const images = Array.from(document.images);
      images.forEach((image) => (image.loading = 'eager'));
      await Promise.allSettled([document.fonts.ready, ...images.map((image) => image.decode())]);
    });
    const path = getOutputPath(`client-${name}-${viewport.width}.png`);
    await page.screenshot({ path, fullPage, animations: 'disabled' });
  }
}

test('client link', async ({ page, demo }) => {
  await page.goto(demo.clientLinkUrl);
  await captureViewports(page, 'photos');
  await page.pdf({ path: getOutputPath('client-print-photos.pdf'), preferCSSPageSize: true });

  await page.getByRole('link', { name: 'Comments' }).click();
  await captureViewports(page, 'comments', { fullPage: true });

  await page.getByRole('link', { name: 'List' }).click();
  await captureViewports(page, 'list');

  await page.getByRole('link', { name: 'Cracked wall tile' }).click();
  await captureViewports(page, 'photo', { fullPage: true });
  await page.pdf({ path: getOutputPath('client-print-photo.pdf'), preferCSSPageSize: true });
});

test('sign-off', async ({ page, demo }) => {
  await page.goto(`${demo.clientLinkUrl}/sign-off`);
  await page.getByLabel('Your name').fill('Jo Okafor');
  await drawSignature(page);
  await captureViewports(page, 'sign-off', { fullPage: true });
});

test('trade link', async ({ page, demo }) => {
  await page.goto(`${demo.tradeLinkUrl}?view=list`);
  await captureViewports(page, 'trade-list');

  await page.getByRole('button', { name: 'Download' }).click();
  await captureViewports(page, 'downloads');
  await page.keyboard.press('Escape');

  await page.getByRole('link', { name: 'Ready to check' }).first().click();
  await captureViewports(page, 'trade-ready', { fullPage: true });

  await page.goBack();
  await page.getByRole('listitem').getByText('Open', { exact: true }).first().click();
  await captureViewports(page, 'trade-photo');

  await page.getByRole('button', { name: 'Mark as fixed' }).click();
  const sheet = page.getByRole('dialog');
  await sheet.getByLabel('Photo of the fix').setInputFiles(getDemoPhotoPath('kitchen-units-fixed'));
  await sheet.getByRole('button', { name: 'Send for checking' }).click();
  await captureViewports(page, 'trade-fix');
});

test('project link', async ({ page, createDemo }) => {
  const { owner } = await createDemo();
  const galleries = await owner.list('galleries');
  const projectId = galleries.find(({ name }) => name === 'Flat 1')?.projectId;
  const link = await owner.create('shareLink', { projectId });
  await page.goto(link.url ?? '');
  await captureViewports(page, 'project');
});

test('empty and unavailable links', async ({ page, demo, createUser }) => {
  const user = await createUser();
  const project = await user.create('project', { name: 'Kingfisher Wharf' });
  const link = await user.create('shareLink', { projectId: project.id });
  await page.goto(link.url ?? '');
  await captureViewports(page, 'empty');

  await page.goto(demo.revokedLinkUrl);
  await captureViewports(page, 'unavailable');
});

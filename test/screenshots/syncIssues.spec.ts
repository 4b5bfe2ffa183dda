import type { Route } from '@playwright/test';

import { captureScreen } from '../e2e/support/captureScreen';
import { fillField, getControl, openFirstFlat, pressButtons } from '../e2e/support/controls';
import { expect, test } from '../e2e/support/fixtures';
import { takePhotosOffline } from '../e2e/support/offlineWork';
import { seedGallery } from '../e2e/support/photos';

test('sync issues', async ({ openPhone, createUser }) => {
  const user = await createUser();
  const project = await user.create('project', { name: 'Kingfisher Wharf' });
  await user.create('gallery', { projectId: project.id, name: 'Flat 1' });
  const phone = await openPhone(user);
  const { page } = phone;
  await pressButtons(page, 'Sync status: Synced');
  await captureScreen(page, 'sync-issues-none');

  await pressButtons(page, 'Back');
  await openFirstFlat(page);
  await takePhotosOffline(phone, 2);
  await pressButtons(page, 'Back', 'Add gallery');
  await fillField(page, 'Gallery name', 'Plant room');
  await pressButtons(page, 'Create');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await pressButtons(page, 'Camera', 'Take photo');
  await expect(page.getByText('1 saved on this phone')).toBeVisible();
  await pressButtons(page, 'Done', /^Sync status/);
  await captureScreen(page, 'sync-issues-offline');

  await user.update('project', project, { archived: true });
  let releaseUploads = () => {};
  const uploadGate = new Promise<void>((resolve) => (releaseUploads = resolve));
  await page.route('**/media', (route) => uploadGate.then(() => route.continue()));
  await phone.setOffline(false);
  await expect(page.getByText(/^Uploading/)).toBeVisible();
  await captureScreen(page, 'sync-issues-sending');

  releaseUploads();
  await expect(page.getByText(/kept in Sync issues/)).toBeVisible();
  await expect(page.getByText(/kept in Sync issues/)).toBeHidden();
  await captureScreen(page, 'sync-issues');

  await pressButtons(page, /With 1 related change/);
  await captureScreen(page, 'sync-issues-details');
});

test('an upload that keeps failing', async ({ openPhone, createUser }) => {
  const user = await createUser();
  await seedGallery(user);
  const phone = await openPhone(user);
  const { page } = phone;
  await openFirstFlat(page);
  await takePhotosOffline(phone, 1);
  const heldUploads: Route[] = [];
  await page.route('**/media', (route) => heldUploads.push(route));
  await phone.setOffline(false);
  await expect.poll(() => heldUploads.length).toBeGreaterThan(0);
  await captureScreen(page, 'gallery-uploading');

  await page.route('**/media', (route) => route.abort());
  // A restart retries at once, which skips the backoff between attempts.
  await expect(async () => {
    await phone.restart();
    await expect(getControl(page, /1 issue/)).toBeVisible({ timeout: 2000 });
  }).toPass();
  await openFirstFlat(page);
  await captureScreen(page, 'gallery-upload-failed');

  await pressButtons(page, /^Sync status/);
  await expect(page.getByText(/^Couldn't send/)).toBeVisible();
  await captureScreen(page, 'sync-issues-not-sent');
});

test('full storage', async ({ openPhone, createUser }) => {
  const user = await createUser();
  await seedGallery(user);
  const phone = await openPhone(user);
  const { page } = phone;
  await openFirstFlat(page);
  await pressButtons(page, 'Camera');
  await phone.setState({ isStorageFull: true });
  await pressButtons(page, 'Take photo');
  await expect(page.getByText(/storage is full/)).toBeVisible();
  await captureScreen(page, 'capture-storage-full');
});

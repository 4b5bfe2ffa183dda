import { captureScreen } from '../e2e/support/captureScreen';
import { fillField, openFirstFlat, pressButtons } from '../e2e/support/controls';
import { expect, test } from '../e2e/support/fixtures';
import { takePhotosOffline } from '../e2e/support/offlineWork';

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

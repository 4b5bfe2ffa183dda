import { buildDeleteOp } from '../builders/ops';
import { captureScreen } from '../e2e/support/captureScreen';
import { fillField, getControl, openFirstFlat, pressButtons } from '../e2e/support/controls';
import { expect, test } from '../e2e/support/fixtures';

test('share links', async ({ openPhone, demo }) => {
  const phone = await openPhone(demo.owner);
  const { page } = phone;
  await openFirstFlat(page);
  await pressButtons(page, 'Share');
  await captureScreen(page, 'share-links');

  await pressButtons(page, /comments on Jo Okafor/);
  await captureScreen(page, 'share-links-comments');

  await phone.setOffline(true);
  await pressButtons(page, 'Close', 'New link');
  await getControl(page, 'For a trade', 'tab').click();
  await fillField(page, 'Label', 'Sparks Ltd');
  await pressButtons(page, /^Trade:/, 'Electrician', /^Expires:/, /In 2 weeks/);
  await captureScreen(page, 'share-links-new-trade');

  await pressButtons(page, 'Create link', 'Revoke DK Kitchens');
  await captureScreen(page, 'share-links-revoke');
  await pressButtons(page, 'Revoke link');
  await expect(page.getByText('Still live until synced')).toBeVisible();
  await captureScreen(page, 'share-links-offline');
});

test('share links for a viewer', async ({ openPhone, demo }) => {
  const { page } = await openPhone(demo.viewer);
  await pressButtons(page, /^Kingfisher Wharf/, 'Project links');
  await captureScreen(page, 'share-links-viewer');
});

test('a first share link', async ({ openPhone, createUser }) => {
  const user = await createUser();
  await user.create('project', { name: 'Kingfisher Wharf' });
  const { page } = await openPhone(user);
  await pressButtons(page, /^Kingfisher Wharf/, 'Project links');
  await captureScreen(page, 'share-links-empty');

  await pressButtons(page, 'New link');
  await captureScreen(page, 'share-links-new-client');
});

test('an edited, an expired and an archived link', async ({ openPhone, createUser }) => {
  const user = await createUser();
  const project = await user.create('project', { name: 'Kingfisher Wharf' });
  const projectId = project.id;
  await user.create('shareLink', { projectId, label: 'Jo Okafor', allowDownload: true });
  await user.create('shareLink', {
    projectId,
    label: 'Building control',
    expiresAt: '2020-01-01T00:00:00Z',
  });
  const { page } = await openPhone(user);
  await pressButtons(page, /^Kingfisher Wharf/, 'Project links');
  await expect(page.getByText('Expired', { exact: true })).toBeVisible();
  await captureScreen(page, 'share-links-expired');

  await pressButtons(page, 'Edit Jo Okafor');
  await captureScreen(page, 'share-links-edit');

  await pressButtons(page, 'Close');
  await user.update('project', project, { archived: true });
  await expect(page.getByText(/^This project is archived/)).toBeVisible();
  await captureScreen(page, 'share-links-archived');

  await user.applyOp(buildDeleteOp('project', projectId));
  await expect(page.getByText('Its links no longer work.')).toBeVisible();
  await captureScreen(page, 'share-links-deleted');
});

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

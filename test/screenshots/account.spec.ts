import { join } from 'node:path';

import type { Route } from '@playwright/test';

import { captureScreen } from '../e2e/support/captureScreen';
import { fillField, getControl, pressButtons } from '../e2e/support/controls';
import { expect, test } from '../e2e/support/fixtures';
import { ROOT_DIRECTORY } from '../e2e/support/previewBundle';

const LOGO_PATH = join(ROOT_DIRECTORY, 'assets/icon.png');

test('account', async ({ openPhone, demo }) => {
  const { page } = await openPhone(demo.owner);
  await getControl(page, 'Account', 'tab').click();
  await expect(getControl(page, 'Sync status: Synced')).toBeVisible();
  await captureScreen(page, 'account');

  await pressButtons(page, 'Sign out');
  await captureScreen(page, 'account-sign-out');
  await pressButtons(page, 'Cancel', 'Delete account');
  await captureScreen(page, 'account-delete');
});

test('organisations', async ({ openPhone, createUser }) => {
  const user = await createUser('Aleksandra Wiśniewska-Brzęczyszczykiewicz');
  const owner = await (
    await createUser()
  ).renameOrganisation('Northfield & Daughters Construction Management Ltd');
  await owner.invite(user.user.email, 'member');
  const { page } = await openPhone(user);
  await expect(getControl(page, /^Join/)).toBeVisible();
  await captureScreen(page, 'organisation-invitation');

  await pressButtons(page, /^Join/);
  await expect(getControl(page, /^Northfield/)).toBeVisible();
  await getControl(page, 'Account', 'tab').click();
  await captureScreen(page, 'account-long-names');

  await pressButtons(page, /switch organisation/);
  await captureScreen(page, 'organisation-switcher');
  await pressButtons(page, 'Create organisation', 'Create');
  await captureScreen(page, 'organisation-create-invalid');
});

test('no organisation', async ({ openPhone, createUser }) => {
  const user = await createUser();
  await user.addMember(await createUser('Tom Reid'), 'owner');
  const { page } = await openPhone(user);
  await getControl(page, 'Account', 'tab').click();
  await pressButtons(page, 'Leave organisation');
  await captureScreen(page, 'organisation-leave');

  await pressButtons(page, 'Leave');
  await expect(page.getByText("You're not in an organisation")).toBeVisible();
  await captureScreen(page, 'organisation-none');
});

test('members', async ({ openPhone, createDemo }) => {
  const { owner, member } = await createDemo();
  const [project] = await member.list('projects');
  await member.create('shareLink', { projectId: project?.id, label: 'Building control' });
  const phone = await openPhone(owner);
  const { page } = phone;
  await getControl(page, 'Account', 'tab').click();
  await pressButtons(page, /^Members/);
  await expect(page.getByText('Invited')).toBeVisible();
  await captureScreen(page, 'members');

  await pressButtons(page, /Tom Reid/);
  await captureScreen(page, 'members-role');
  await pressButtons(page, 'Remove from organisation');
  await captureScreen(page, 'members-remove');

  await pressButtons(page, 'Close', 'Invite someone');
  await fillField(page, 'Their e-mail', 'priya@harlowbuild.example');
  await captureScreen(page, 'members-invite');

  await phone.setOffline(true);
  await pressButtons(page, 'Close', 'Discard', 'Back', /^Members/);
  await expect(page.getByText(/Changes need a connection/)).toBeVisible();
  await captureScreen(page, 'members-offline');
});

test('company logo', async ({ openPhone, createUser }) => {
  const phone = await openPhone(await createUser());
  const { page } = phone;
  await getControl(page, 'Account', 'tab').click();
  await phone.pickFiles(getControl(page, /^Add a company logo/), LOGO_PATH);
  await expect(getControl(page, /^Company logo/)).toBeVisible();
  await captureScreen(page, 'account-logo');

  await pressButtons(page, /^Company logo/);
  await captureScreen(page, 'account-logo-menu');
});

test('members before the first download', async ({ openPhone, createUser }) => {
  const phone = await openPhone();
  const { page } = phone;
  const heldRequests: Route[] = [];
  await page.route(/\/sync\?/, (route) => route.abort());
  await page.route('**/members', (route) => heldRequests.push(route));
  await phone.signIn(await createUser());
  await getControl(page, 'Account', 'tab').click();
  await pressButtons(page, /^Members/);
  await expect.poll(() => heldRequests.length).toBeGreaterThan(0);
  await captureScreen(page, 'members-loading');

  await Promise.all(heldRequests.map((route) => route.abort()));
  await expect(getControl(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'members-error');
});

test('error boundary', async ({ openPhone, createUser }) => {
  const { page } = await openPhone(await createUser());
  // A member with neither a name nor an address makes the row throw.
  await page.route('**/members', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replace(/"(displayName|email)"/g, '"unknown"');
    await route.fulfill({ response, body });
  });
  await getControl(page, 'Account', 'tab').click();
  await pressButtons(page, /^Members/);
  await expect(getControl(page, 'Restart')).toBeVisible();
  await captureScreen(page, 'error-boundary');
});

import { captureScreen } from '../e2e/support/captureScreen';
import { fillField, getControl, pressButtons } from '../e2e/support/controls';
import { expect, test } from '../e2e/support/fixtures';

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

import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { fillField, getControl, pressButtons } from './support/controls';
import { expect, test } from './support/fixtures';

const generateEmail = () => `ben@${randomUUID().slice(0, 8)}.example`;

async function requestCode(page: Page, email: string) {
  await fillField(page, 'Work e-mail', email);
  await pressButtons(page, 'Send me a code');
  await expect(page.getByText('Check your e-mail')).toBeVisible();
}

test('acceptance check 1: a new address signs in to an empty "My organisation"', async ({
  openPhone,
  inbox,
}) => {
  const email = generateEmail();
  const { page } = await openPhone();

  await requestCode(page, email);
  await fillField(page, '6-digit code', (await inbox.getSignInMail(email)).code);
  await pressButtons(page, 'Skip');

  await expect(getControl(page, 'My organisation, switch organisation')).toBeVisible();
  await expect(page.getByText('No projects yet — create one')).toBeVisible();
});

test('the mailed link signs in through its page', async ({ openPhone, openPage, inbox }) => {
  const email = generateEmail();
  const phone = await openPhone();
  await requestCode(phone.page, email);
  const [mail] = await inbox.listMail(email);

  const mailBrowser = await openPage();
  await mailBrowser.goto(mail?.text.match(/http\S+token=\S+/)?.[0] ?? '');
  await phone.openUrl((await mailBrowser.getByRole('link').getAttribute('href')) ?? '');

  await expect(phone.page.getByText('What should we call you?')).toBeVisible();
});

test("an invited colleague joins and sees the team's project", async ({
  createUser,
  openPhone,
  inbox,
}) => {
  const owner = await (await createUser()).renameOrganisation('Harlow Build');
  await owner.create('project', { name: 'Kingfisher Wharf' });
  const colleague = await createUser('Tom Reid');
  const { page: ownerPage } = await openPhone(owner);

  await getControl(ownerPage, 'Account', 'tab').click();
  await pressButtons(ownerPage, /^Members/, 'Invite someone');
  await fillField(ownerPage, 'Their e-mail', colleague.user.email);
  await pressButtons(ownerPage, 'Send invitation');
  await expect(ownerPage.getByText('Invited')).toBeVisible();
  await expect
    .poll(async () => (await inbox.listMail(colleague.user.email))[0]?.subject)
    .toContain('Harlow Build');
  const { page: colleaguePage } = await openPhone(colleague);
  await pressButtons(colleaguePage, 'Join Harlow Build');

  await expect(getControl(colleaguePage, /^Kingfisher Wharf/)).toBeVisible();
  await expect(getControl(ownerPage, /Tom Reid/)).toBeVisible();
});

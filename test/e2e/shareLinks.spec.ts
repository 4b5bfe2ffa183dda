import type { Page } from '@playwright/test';

import { postComment, seedLinkedGallery } from './support/clientPage';
import { fillField, getControl, openFirstFlat, pressButtons } from './support/controls';
import { expect, test } from './support/fixtures';

const LINK_FIELDS = { label: 'Buyer' };

async function openShareLinks(page: Page) {
  await openFirstFlat(page);
  await pressButtons(page, 'Share');
}

test('acceptance check 6: a link with downloads off shows photos and pins with no sign-in', async ({
  createUser,
  openPhone,
  openPage,
}) => {
  const user = await createUser();
  await seedLinkedGallery(user);
  const phone = await openPhone(user);
  await openShareLinks(phone.page);

  await pressButtons(phone.page, 'New link');
  await fillField(phone.page, 'Label', 'Jo Okafor');
  await pressButtons(phone.page, 'Create link', 'Copy Jo Okafor');
  await expect(phone.page.getByText('Link copied.')).toBeVisible();
  const clientPage = await openPage();
  await clientPage.goto((await phone.getSharedText()) ?? '');

  await expect(clientPage.getByRole('img', { name: /^Site photo/ })).toHaveCount(3);
  await expect(getControl(clientPage, 'Download')).toHaveCount(0);
  await getControl(clientPage, /Bathroom/, 'link').click();
  await expect(getControl(clientPage, /^Pin 1, Open/, 'link')).toBeVisible();
  await expect(getControl(clientPage, 'Download')).toHaveCount(0);
});

test('acceptance check 7: switching downloads on shows the Download button', async ({
  createUser,
  openPhone,
  openPage,
}) => {
  const user = await createUser();
  const { url } = await seedLinkedGallery(user, LINK_FIELDS);
  const clientPage = await openPage();
  await clientPage.goto(url);
  await expect(getControl(clientPage, 'Download')).toHaveCount(0);
  const { page } = await openPhone(user);
  await openShareLinks(page);

  await getControl(page, 'Allow downloads', 'switch').click();
  await expect.poll(() => user.list('shareLinks')).toMatchObject([{ allowDownload: true }]);
  await clientPage.reload();

  await expect(getControl(clientPage, 'Download')).toBeVisible();
});

test('acceptance check 8: a client\'s comment appears in Pin detail, tagged "Client"', async ({
  createUser,
  openPhone,
  openPage,
}) => {
  const user = await createUser();
  const { photoUrl } = await seedLinkedGallery(user);
  const { page } = await openPhone(user);
  await openFirstFlat(page);
  await pressButtons(page, /^Photo \d, 1 open, 1 resolved/);
  await getControl(page, /^Pin 1, Cracked tile/)
    .last()
    .click();

  const clientPage = await openPage();
  await clientPage.goto(photoUrl);
  await getControl(clientPage, /^Pin 1, Open/, 'link').click();
  await postComment(clientPage, 'Jo Okafor', 'Is it from the same batch?');

  const pinDetail = page.getByRole('dialog');
  await expect(pinDetail.getByText('Is it from the same batch?')).toBeVisible();
  await expect(pinDetail.getByText('Client', { exact: true })).toBeVisible();
});

test('acceptance check 9: a revoked link is no longer available', async ({
  createUser,
  openPhone,
  openPage,
}) => {
  const user = await createUser();
  const { url } = await seedLinkedGallery(user, LINK_FIELDS);
  const clientPage = await openPage();
  await clientPage.goto(url);
  await expect(getControl(clientPage, 'Flat 1', 'heading')).toBeVisible();
  const { page } = await openPhone(user);
  await openShareLinks(page);

  await pressButtons(page, 'Revoke Buyer', 'Revoke link');
  await expect(page.getByText('Revoked today')).toBeVisible();
  await clientPage.reload();

  await expect(clientPage.getByText('This link is no longer available')).toBeVisible();
});

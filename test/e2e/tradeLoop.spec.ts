import type { Page } from '@playwright/test';

import { readDemoPhoto } from '../../dev/demo/photos';
import { getOpenSnag } from './support/clientPage';
import { fillField, getControl, pressButtons } from './support/controls';
import { expect, test } from './support/fixtures';
import { getPhotoTile, openGallery, openPin, seedGallery } from './support/photos';

async function reportFix(page: Page, comment: string) {
  const { file } = await readDemoPhoto('kitchen-units-fixed');
  const buffer = Buffer.from(await file.arrayBuffer());
  await pressButtons(page, 'Mark as fixed');
  const dialog = page.getByRole('dialog');
  await dialog.getByLabel('Your name').fill('Dan');
  await dialog
    .getByLabel('Photo of the fix')
    .setInputFiles({ name: 'fix.jpg', mimeType: 'image/jpeg', buffer });
  await dialog.getByLabel('What you did').fill(comment);
  await pressButtons(page, 'Send for checking');
}

test('a snag goes to a trade, is sent back, fixed again and resolved', async ({
  createUser,
  openPhone,
  openPage,
}) => {
  const user = await createUser('Maya Patel');
  const photo = await user.createPhoto((await seedGallery(user)).id);
  await user.create('pin', { photoId: photo.id });
  const phone = await openPhone(user);
  const { page } = phone;
  await openGallery(page);

  await test.step('assign the snag and send the trade link', async () => {
    await getPhotoTile(page).click();
    await openPin(page);
    await pressButtons(page, 'Trade: not set', 'Kitchen fitter');
    await expect(getControl(page, 'Trade: Kitchen fitter')).toBeVisible();
    await pressButtons(page, 'Close', 'Back', 'Share', 'New link');
    await getControl(page, 'For a trade', 'tab').click();
    await pressButtons(page, /^Trade/, 'Kitchen fitter');
    await fillField(page, 'Label', 'DK Kitchens');
    await pressButtons(page, 'Create link', /^Copy/, 'Back');
    await getPhotoTile(page).click();
    await openPin(page);
  });

  const tradePage = await openPage();
  await tradePage.setViewportSize({ width: 360, height: 740 });

  await test.step('the trade reports a fix', async () => {
    await tradePage.goto(`${await phone.getSharedText()}/photos/${photo.id}`);
    await tradePage.getByRole('link', { name: /^Pin 1, Open/ }).click();
    await reportFix(tradePage, 'Hinge tightened.');
    await expect(getControl(page, 'Compare before and after')).toBeVisible();
    await expect(page.getByTestId('note')).toContainText(/DanTrade.*Marked as fixed. Hinge/);
  });

  await test.step('the team sends it back', async () => {
    await pressButtons(page, 'Send back');
    await fillField(page, 'What still needs doing?', 'It still catches.');
    await pressButtons(page, 'Send back');
    await expect.poll(() => user.list('pinNotes')).toHaveLength(2);
    await tradePage.reload();
    await expect(getOpenSnag(tradePage)).toContainText('It still catches.');
  });

  await test.step('the trade reports again and the team resolves it', async () => {
    await reportFix(tradePage, 'Both hinges replaced.');
    await expect(page.getByText('Open · Ready to check')).toBeVisible();
    await pressButtons(page, 'Mark resolved', 'Pin options', 'History');
  });

  await expect(page.getByRole('listitem')).toContainText([
    'Maya Patel added this pin',
    'Maya Patel assigned it to Kitchen fitter',
    'Dan marked it as fixed',
    'Maya Patel sent it back',
    'Dan marked it as fixed',
    'Maya Patel marked it resolved',
  ]);
});

import { getDemoPhotoPath } from '../../dev/demo/photos';
import { createLinkVisitor } from '../../dev/seed/linkVisitor';
import {
  drawSignature,
  expect,
  expectAccessible,
  expectLoaded,
  getOpenSnag,
  postComment,
  seedLinkedGallery,
  test,
} from './support/clientPage';

test.use({ viewport: { width: 360, height: 740 } });

test('a comment is checked inline, counting characters', async ({ page, createUser }) => {
  await page.goto((await seedLinkedGallery(await createUser())).photoUrl);

  await postComment(page, ' ', '🛁'.repeat(1001));
  await expect(page.getByRole('textbox', { name: 'Your name' })).toHaveAccessibleDescription(
    'Enter your name.',
  );
  await expect(page.getByRole('textbox', { name: 'Comment' })).toHaveAccessibleDescription(
    /limit is 1000/,
  );
  await expectAccessible(page);

  await postComment(page, 'Jo', '🛁'.repeat(1000));
  await expect(getOpenSnag(page).getByRole('listitem')).toContainText('🛁'.repeat(1000));
});

test('a draft survives no signal, the rate limit and a reload', async ({
  page,
  context,
  createUser,
}) => {
  const user = await createUser();
  const { link, photoUrl } = await seedLinkedGallery(user);
  await page.goto(photoUrl);

  await context.setOffline(true);
  await postComment(page, 'Jo Okafor', 'Same batch?');
  await expect(getOpenSnag(page).getByRole('alert')).toContainText("Can't connect");

  await context.setOffline(false);
  const otherVisitor = createLinkVisitor(user.server.apiUrl, link, 'Sam');
  await Promise.all(Array.from({ length: 10 }, () => otherVisitor.postComment({ text: 'Hi' })));
  await page.getByRole('button', { name: 'Post comment' }).click();
  await expect(getOpenSnag(page).getByRole('alert')).toContainText('Wait a minute');

  await page.reload();
  await expect(page.getByRole('textbox', { name: 'Comment' })).toHaveValue('Same batch?');
});

test('an archived project says that comments are closed', async ({ page, createUser }) => {
  const user = await createUser();
  const { project, photoUrl } = await seedLinkedGallery(user);
  await user.update('project', project, { archived: true });

  await page.goto(photoUrl);

  await expect(getOpenSnag(page)).toContainText('Comments are closed');
  await expect(page.getByRole('textbox')).toHaveCount(0);
});

test('a trade reports a fix, reads why it was sent back and reports again', async ({
  page,
  createUser,
}) => {
  const user = await createUser();
  const { url, tilePin } = await seedLinkedGallery(user, { trade: 'Tiler', allowFixReports: true });
  const sheet = page.getByRole('dialog', { name: 'Mark as fixed' });
  await page.goto(`${url}?view=list`);
  await page.getByRole('link', { name: 'Cracked tile' }).click();
  await page.waitForLoadState();

  await page.getByRole('button', { name: 'Mark as fixed' }).click();
  await sheet.getByLabel('Your name').fill('Dan');
  await sheet
    .getByLabel('Photo of the fix')
    .setInputFiles(getDemoPhotoPath('bathroom-tiles-fixed'));
  await expectAccessible(page);
  await sheet.getByRole('button', { name: 'Send for checking' }).click();
  await expect(getOpenSnag(page)).toContainText('Ready to check');
  await page.getByAltText('after it was fixed').scrollIntoViewIfNeeded();
  await expectLoaded(page.getByAltText('after it was fixed'));
  await expectAccessible(page);

  await user.create('pinNote', { pinId: tilePin.id, text: 'Grout is missing', rejectsFix: true });
  await page.reload();
  await expect(getOpenSnag(page)).toContainText(/Sent back.*Grout is missing/s);

  await page.getByRole('button', { name: 'Mark as fixed' }).click();
  await sheet.getByLabel('What you did').fill('Regrouted');
  await sheet.getByRole('button', { name: 'Send for checking' }).click();
  await expect(getOpenSnag(page)).toContainText(/Ready to check.*Regrouted/s);
});

test('a signature on a changed list is refused and the new list is signed', async ({
  page,
  createUser,
}) => {
  const user = await createUser();
  const { url, tilePin } = await seedLinkedGallery(user, { allowSignOff: true });
  await page.goto(`${url}/sign-off`);
  await page.getByLabel('Your name').fill('Jo Okafor');
  await drawSignature(page);
  await expectAccessible(page);

  await user.update('pin', tilePin, { status: 'resolved' });
  await page.getByRole('button', { name: 'Accept with 2 outstanding' }).click();
  await expect(page.getByRole('alert')).toContainText('The snag list changed');
  await page.getByRole('button', { name: 'Accept with 1 outstanding' }).click();
  await expect(page.getByText('Draw your signature.')).toBeVisible();

  await drawSignature(page);
  await page.getByRole('button', { name: 'Accept with 1 outstanding' }).click();
  await expect(page.getByText('Signed off by Jo Okafor')).toBeVisible();
  expect(await user.list('signOffs')).toMatchObject([{ method: 'link', outstandingCount: 1 }]);
});

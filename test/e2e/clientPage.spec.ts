import {
  CLIENT_VIEWPORTS,
  expect,
  expectAccessible,
  expectLoaded,
  getOpenSnag,
  postComment,
  seedLinkedGallery,
  test,
} from './support/clientPage';

for (const viewport of CLIENT_VIEWPORTS) {
  test.describe(`client page at ${viewport.width} px`, () => {
    test.use({ viewport });

    test('shows progress, photos and a list that the filter narrows', async ({
      page,
      createUser,
    }) => {
      const { url } = await seedLinkedGallery(await createUser());
      const main = page.getByRole('main');

      await page.goto(url);
      await expect(page).toHaveTitle('Flat 1 · Kingfisher Wharf · Snaglens');
      await expect(main.getByText('1 of 3 resolved')).toBeVisible();
      await expect(main.getByRole('img')).toHaveCount(3);
      await expectLoaded(page.getByAltText('Site photo 1'));
      await expectAccessible(page);

      await page.getByRole('link', { name: 'Open 2' }).click();
      await expect(main.getByRole('img')).toHaveCount(2);
      await page.getByRole('link', { name: 'List' }).click();
      await expect(main.getByRole('listitem')).toHaveText([/Cracked tile/, /Door dropped/]);
      await expectAccessible(page);
    });

    test('gives each photo and pin a URL that Back returns from', async ({ page, createUser }) => {
      const { url, photoUrl, sealantPin } = await seedLinkedGallery(await createUser());
      await page.goto(url);

      await page.getByRole('link', { name: 'Bathroom' }).click();
      await page.waitForURL(photoUrl);
      await page.getByRole('link', { name: 'Pin 2, Resolved' }).click();
      await expect(page).toHaveURL(`${photoUrl}?pin=${sealantPin.id}`);
      await expectAccessible(page);

      await page.getByRole('link', { name: 'Next photo' }).click();
      await expect(page.getByRole('heading', { name: 'Kitchen' })).toBeVisible();
      await page.goBack();
      await expect(getOpenSnag(page)).toContainText('Gap in sealant');
      await page.goBack();
      await expect(page).toHaveURL(url);
    });

    test('posts comments and remembers the name', async ({ page, createUser }) => {
      const { url, photoUrl } = await seedLinkedGallery(await createUser());
      await page.goto(photoUrl);

      await postComment(page, 'Jo Okafor', 'Same batch?');
      await expect(getOpenSnag(page).getByRole('listitem')).toContainText('Same batch?');
      await expect(page.getByRole('textbox', { name: 'Comment' })).toHaveValue('');

      await page.goto(`${url}?view=comments`);
      await expect(page.getByLabel('Your name')).toHaveValue('Jo Okafor');
      await postComment(page, 'Jo Okafor', 'Thanks for the update');
      await expect(page.getByRole('link', { name: 'Comments 2' })).toBeVisible();
      await expect(page.getByRole('listitem')).toHaveText([/Thanks for the update/, /Same batch/]);
      await expectAccessible(page);
    });

    test('offers downloads only while the link allows them', async ({ page, createUser }) => {
      const user = await createUser();
      const { link, photoUrl } = await seedLinkedGallery(user);
      await page.goto(photoUrl);
      await expect(page.getByRole('button', { name: 'Download' })).toHaveCount(0);

      await user.update('shareLink', link, { allowDownload: true });
      await page.reload();
      await page.getByRole('button', { name: 'Download' }).click();
      await expectAccessible(page);

      for (const [name, expectedFileName] of [
        ['This photo', 'Flat 1 001 Bathroom.jpg'],
        ['All photos', 'Flat 1 photos.zip'],
        ['Snag report', 'Flat 1 snag report.pdf'],
      ]) {
        const download = page.waitForEvent('download');
        await page.getByRole('dialog').getByRole('link', { name }).click();
        expect((await download).suggestedFilename()).toBe(expectedFileName);
        expect(await (await download).failure()).toBeNull();
      }
    });

    test('shows a revoke on the open page at its next request', async ({ page, createUser }) => {
      const user = await createUser();
      const { link, photoUrl } = await seedLinkedGallery(user);
      await page.goto(photoUrl, { waitUntil: 'networkidle' });

      await user.update('shareLink', link, { revoked: true });
      await postComment(page, 'Jo Okafor', 'Hello?');

      await expect(page.getByRole('heading')).toHaveText('This link is no longer available');
      await expectAccessible(page);
    });

    test('explains an empty link', async ({ page, createUser }) => {
      const user = await createUser();
      const project = await user.create('project');
      const link = await user.create('shareLink', { projectId: project.id });

      await page.goto(`${user.server.apiUrl}/s/${link.token}`);

      await expect(page.getByRole('heading', { name: 'No photos yet' })).toBeVisible();
      await expectAccessible(page);
    });
  });
}

import {
  expect,
  expectAccessible,
  expectLoaded,
  getOpenSnag,
  postComment,
  seedLinkedGallery,
  test,
} from './support/clientPage';
import { seedLargeGallery } from './support/largeGallery';

const MAX_TRANSFER_BYTES = 100_000;
const PLAIN_TEXT = 'gap <3mm & rising 🛁 Łazienka الحمام';
const MARKUP_TEXT = `<script>"${PLAIN_TEXT}</script>`;

test.use({ viewport: { width: 360, height: 740 } });

test('every user field is displayed as text', async ({ page, createUser }) => {
  const user = await (await createUser()).renameOrganisation(`O ${MARKUP_TEXT}`);
  const { project, gallery, tilePin, url, photoUrl } = await seedLinkedGallery(user);
  await user.update('project', project, { name: `P ${MARKUP_TEXT}` });
  await user.update('gallery', gallery, { name: `G ${MARKUP_TEXT}` });
  const details = {
    title: `S ${MARKUP_TEXT}`,
    room: `R ${MARKUP_TEXT}`,
    trade: `T ${MARKUP_TEXT}`,
  };
  await user.update('pinTask', tilePin, details);
  await user.create('pinNote', { pinId: tilePin.id, text: `N ${MARKUP_TEXT}`, isShared: true });

  await page.goto(photoUrl);
  await postComment(page, PLAIN_TEXT, `<b>C</b> ${PLAIN_TEXT}`);
  await expect(getOpenSnag(page).getByText(`C ${PLAIN_TEXT}`, { exact: true })).toBeVisible();
  await expectAccessible(page);
  await page.goto(`${url}?view=comments`);

  await expect(page).toHaveTitle(`G ${MARKUP_TEXT} · P ${MARKUP_TEXT} · Snaglens`);
  for (const prefix of 'OPGSRTN') {
    await expect(page.locator('body')).toContainText(`${prefix} ${MARKUP_TEXT}`, {
      useInnerText: true,
    });
  }
  await expect(page.getByText(PLAIN_TEXT, { exact: true })).toBeVisible();
  await expectAccessible(page);
});

test('a due date is the same day in every time zone', async ({ browser, createUser }) => {
  const user = await createUser();
  const { url, tilePin } = await seedLinkedGallery(user, { allowFixReports: true });
  await user.update('pinTask', tilePin, { dueDate: '2031-03-04' });

  for (const [timezoneId, offset] of [
    ['Europe/London', 'Z'],
    ['Pacific/Auckland', '+13:00'],
    ['America/Los_Angeles', '-08:00'],
  ]) {
    const page = await browser.newPage({ timezoneId });
    await page.clock.setFixedTime(`2031-03-04T00:30${offset}`);
    await page.goto(`${url}?view=list`);
    await expect(page.getByText('Due today')).toBeVisible();
    await page.close();
  }
});

test('a page left open past the expiry renews its images and keeps its position', async ({
  page,
  createUser,
}) => {
  const url = await seedLargeGallery(await createUser(), 30);
  await page.goto(url, { waitUntil: 'networkidle' });
  const lastPhoto = page.getByAltText('Site photo 30');
  // The server's clock is real, so the page's copy of the URLs is made to look old instead.
  await lastPhoto.evaluate((image: HTMLImageElement) => {
    image.src = image.src.replace(/expires=\d+/, 'expires=1');
  });

  const refusal = page.waitForResponse((response) => response.status() === 403);
  await lastPhoto.scrollIntoViewIfNeeded();
  await refusal;

  await expectLoaded(lastPhoto);
  await expect(lastPhoto).toBeInViewport();
});

test('a dense screen replaces a visible thumbnail with the larger image', async ({
  browser,
  createUser,
}) => {
  const page = await browser.newPage({ deviceScaleFactor: 3 });

  await page.goto((await seedLinkedGallery(await createUser())).url);

  await expect(page.getByAltText('Site photo 1')).toHaveJSProperty('naturalWidth', 1600);
  await page.close();
});

test('200 photos transfer at most 100 KB and load lazily with no layout shift', async ({
  page,
  createUser,
}) => {
  await page.goto(await seedLargeGallery(await createUser(), 200), { waitUntil: 'networkidle' });
  const photos = page.getByAltText('Site photo');
  const measurePageHeight = () => page.evaluate(() => document.body.scrollHeight);
  const initialHeight = await measurePageHeight();

  const transfers = await page.evaluate(() =>
    performance
      .getEntries()
      .flatMap((entry) =>
        entry instanceof PerformanceResourceTiming
          ? [{ url: entry.name, bytes: entry.transferSize }]
          : [],
      ),
  );
  const codeTransfers = transfers.filter(({ url }) => !/\/images\/|\.woff2$/.test(url));
  expect(transfers.filter(({ url }) => new URL(url).origin !== new URL(page.url()).origin)).toEqual(
    [],
  );
  expect(codeTransfers.reduce((sum, { bytes }) => sum + bytes, 0)).toBeLessThan(MAX_TRANSFER_BYTES);
  expect(transfers.filter(({ url }) => url.includes('/images/')).length).toBeLessThan(20);
  await expect(photos).toHaveCount(200);

  await photos.last().scrollIntoViewIfNeeded();
  await expectLoaded(photos.last());
  expect(await measurePageHeight()).toBe(initialHeight);
});

test('printing lists the snags under each photo and leaves out the controls', async ({
  page,
  createUser,
}) => {
  await page.goto((await seedLinkedGallery(await createUser(), { allowDownload: true })).url);
  await expect(page.getByText('Cracked tile')).toBeHidden();

  await page.emulateMedia({ media: 'print' });

  await expect(page.getByText('Cracked tile')).toBeVisible();
  await expect(page.getByRole('button').or(page.getByRole('navigation'))).toHaveCount(0);
});

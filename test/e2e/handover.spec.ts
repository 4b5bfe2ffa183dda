import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { fillField, pressButtons } from './support/controls';
import { drawSignature } from './support/drawSignature';
import { expect, test } from './support/fixtures';
import { seedSnags } from './support/seedSnags';

/** Presses buttons that end in the share sheet, and returns the shared file. */
async function readSharedFile(page: Page, ...buttonNames: string[]) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButtons(page, ...buttonNames),
  ]);
  return {
    fileName: download.suggestedFilename(),
    content: await readFile(await download.path(), 'latin1'),
  };
}

test("a project's report and export reach the share sheet", async ({ createUser, openPhone }) => {
  const owner = await createUser();
  await seedSnags(owner, [{ title: 'Cracked tile' }]);
  const { page } = await openPhone(owner);
  await pressButtons(page, /^Riverside Court/);

  const report = await readSharedFile(page, 'Report', 'Create report');
  const archive = await readSharedFile(page, 'Close', 'Project menu', 'Export', 'Download ZIP');

  expect(report.fileName).toMatch(/Riverside Court.*\.pdf$/);
  expect(report.content).toMatch(/^%PDF-[^]*\/Subtype \/Image/);
  expect(archive.fileName).toBe('Riverside Court.zip');
  expect(archive.content).toMatch(/^PK[^]*\.xlsx/);
});

test('a sign-off taken offline survives a restart and gets its certificate', async ({
  createUser,
  openPhone,
}) => {
  const owner = await createUser();
  await seedSnags(owner, [{ title: 'Cracked tile' }]);
  const phone = await openPhone(owner);
  const { page } = phone;
  await pressButtons(page, /^Riverside Court/);
  await phone.setOffline(true);

  await pressButtons(page, 'Sign off');
  await fillField(page, 'Your name', 'Jo Okafor');
  await drawSignature(page);
  await pressButtons(page, 'Accept with 1 outstanding');
  await expect(page.getByText('Saved on this phone')).toBeVisible();
  await phone.restart();
  await pressButtons(page, /^Riverside Court.*Signed off$/, /Jo Okafor/);
  await phone.setOffline(false);
  const certificate = await readSharedFile(page, 'Certificate for Riverside Court');

  expect(certificate.content).toMatch(/^%PDF-/);
  expect(await owner.list('signOffs')).toMatchObject([
    { signerName: 'Jo Okafor', method: 'inPerson', resolvedCount: 0, outstandingCount: 1 },
  ]);
  await expect(page.getByText('Changed since sign-off')).toHaveCount(0);
});

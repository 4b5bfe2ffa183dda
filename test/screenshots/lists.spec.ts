import type { Page } from '@playwright/test';

import { captureScreen } from '../e2e/support/captureScreen';
import { drawSignature } from '../e2e/support/drawSignature';
import { expect, test } from '../e2e/support/fixtures';

const press = (page: Page, name: string | RegExp, role: 'button' | 'tab' | 'switch' = 'button') =>
  page.getByRole(role, { name, exact: true }).click();

test('projects and galleries', async ({ demo, openPhone }) => {
  const { page } = await openPhone(demo.owner);
  await expect(page.getByRole('button', { name: 'Sync status: Synced' })).toBeVisible();
  await captureScreen(page, 'projects');
  await press(page, 'Search');
  await page.getByRole('searchbox').fill('harbour');
  await captureScreen(page, 'projects-no-matches');
  await press(page, 'Close search');

  await press(page, /^Kingfisher Wharf/);
  await captureScreen(page, 'galleries');
  await press(page, 'Add gallery');
  await press(page, 'Numbered set', 'switch');
  await captureScreen(page, 'galleries-create-range');
  await press(page, 'Close');
  await press(page, 'Discard');
  await press(page, 'Project menu');
  await captureScreen(page, 'project-menu');
  await press(page, 'Export');
  await captureScreen(page, 'project-export');
  await press(page, 'Close');
  await press(page, 'Project menu');
  await press(page, 'Delete');
  await captureScreen(page, 'project-delete');
});

test('a new organisation', async ({ createUser, openPhone }) => {
  const phone = await openPhone(await createUser());
  const { page } = phone;
  await expect(page.getByText('No projects yet — create one')).toBeVisible();
  await phone.setOffline(true);
  await captureScreen(page, 'projects-empty-offline');
  await press(page, /^Snags/, 'tab');
  await captureScreen(page, 'snags-empty');
  await press(page, /^Activity/, 'tab');
  await captureScreen(page, 'activity-empty');

  await press(page, /^Projects/, 'tab');
  await press(page, 'New project');
  await page
    .getByLabel('Project name')
    .fill('The Old Granary and Maltings Conversion, Phase 2 (North Courtyard)');
  await captureScreen(page, 'project-create');
  await press(page, 'Create project');
  await captureScreen(page, 'galleries-empty');
  await press(page, 'Report');
  await captureScreen(page, 'report-offline');
  await press(page, 'Close');
  await press(page, 'Back');
  await captureScreen(page, 'projects-long-name');
});

test('snags and activity', async ({ demo, openPhone }) => {
  const { page } = await openPhone(demo.owner);
  await press(page, /^Kingfisher Wharf/);
  await press(page, 'Snags');
  await captureScreen(page, 'snags');
  await press(page, 'Filter by trade or gallery');
  await press(page, 'Flat 1');
  await captureScreen(page, 'snags-filter');
  await press(page, /^Show \d+ snags/);
  await press(page, 'Select snags');
  await page.getByRole('checkbox').nth(1).click();
  await captureScreen(page, 'snags-selecting');
  await press(page, 'Stop selecting');
  await page.getByRole('searchbox').fill('chimney');
  await captureScreen(page, 'snags-no-matches');

  await press(page, /^Activity/, 'tab');
  await captureScreen(page, 'activity');
});

test('sign-off', async ({ demo, openPhone }) => {
  const phone = await openPhone(demo.owner);
  const { page } = phone;
  await press(page, /^Activity/, 'tab');
  await press(page, /signed off Flat 3/);
  await captureScreen(page, 'sign-off-history');

  // Offline, so that the shared demo organisation stays unchanged.
  await phone.setOffline(true);
  await press(page, 'New sign-off');
  await page.getByLabel('Your name').fill('Jo Okafor');
  await drawSignature(page);
  await captureScreen(page, 'sign-off');
  await press(page, /^Accept/);
  await expect(page.getByText('Saved on this phone')).toBeVisible();
  await captureScreen(page, 'sign-off-history-offline');
});

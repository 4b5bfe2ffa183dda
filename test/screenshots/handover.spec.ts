import type { Schemas } from '@/types/api';

import { captureScreen } from '../e2e/support/captureScreen';
import { fillField, getControl, pressButtons } from '../e2e/support/controls';
import { drawSignature } from '../e2e/support/drawSignature';
import { expect, test } from '../e2e/support/fixtures';

test('report', async ({ demo, openPhone }) => {
  const { page } = await openPhone(demo.viewer);
  await pressButtons(page, /^Kingfisher Wharf/);
  await captureScreen(page, 'galleries-viewer');
  await pressButtons(page, 'Report');
  await captureScreen(page, 'report-options');

  // A real job ends too soon to be captured.
  let job: Partial<Schemas['Report']> = { status: 'running', progress: 0.4 };
  await page.route('**/reports/*', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: job });
  });
  await pressButtons(page, 'Create report');
  await captureScreen(page, 'report-progress');
  job = { status: 'failed' };
  await expect(getControl(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'report-failed');

  await page.unrouteAll({ behavior: 'wait' });
  await pressButtons(page, 'Retry');
  await expect(getControl(page, 'Share report')).toBeEnabled();
  await captureScreen(page, 'report-ready');
});

test('sign-off', async ({ demo, openPhone }) => {
  const phone = await openPhone(demo.owner);
  const { page } = phone;
  await pressButtons(page, /^Mill Lane/, 'Project menu', 'Past sign-offs');
  await captureScreen(page, 'sign-off-history-empty');
  await pressButtons(page, 'Back', 'Back', /^Kingfisher Wharf/, 'Sign off');
  await getControl(page, /^Show all/).hover();
  await captureScreen(page, 'sign-off-project');
  await pressButtons(page, 'Back');
  await getControl(page, /^Activity/, 'tab').click();
  await pressButtons(page, /signed off Flat 3/, 'New sign-off');
  await fillField(page, 'Your name', 'Jo Okafor');
  await drawSignature(page);
  await captureScreen(page, 'sign-off');

  // Offline, so that the shared demo organisation stays unchanged.
  await phone.setOffline(true);
  await pressButtons(page, /^Accept/);
  await expect(page.getByText('Saved on this phone')).toBeVisible();
  await captureScreen(page, 'sign-off-history');
});

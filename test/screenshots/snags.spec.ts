import { captureScreen } from '../e2e/support/captureScreen';
import { getControl, pressButtons } from '../e2e/support/controls';
import { expect, test } from '../e2e/support/fixtures';

test('snags', async ({ demo, openPhone }) => {
  const { page } = await openPhone(demo.owner);
  await pressButtons(page, /^Kingfisher Wharf/, 'Snags');
  await captureScreen(page, 'snags');
  await pressButtons(page, /switch project/);
  await captureScreen(page, 'snags-projects');
  await pressButtons(page, 'Close', 'Filter by trade or gallery', 'Flat 1');
  await captureScreen(page, 'snags-filter');
  await pressButtons(page, /^Show \d+ snags/, 'Select snags');
  await page.getByRole('checkbox').nth(1).click();
  await captureScreen(page, 'snags-selecting');
  await pressButtons(page, 'Stop selecting');
  await page.getByRole('searchbox').fill('chimney');
  await captureScreen(page, 'snags-no-matches');
});

test('activity', async ({ demo, openPhone }) => {
  const { page } = await openPhone(demo.owner);
  await getControl(page, /^Activity, \d+ unread/, 'tab').click();
  await captureScreen(page, 'activity');
});

test('no snags and no activity', async ({ createUser, openPhone }) => {
  const { page } = await openPhone(await createUser());
  await getControl(page, 'Snags', 'tab').click();
  await expect(page.getByText('No snags yet')).toBeVisible();
  await captureScreen(page, 'snags-empty');
  await getControl(page, 'Activity', 'tab').click();
  await captureScreen(page, 'activity-empty');
});

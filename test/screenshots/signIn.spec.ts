import { captureScreen } from '../e2e/support/captureScreen';
import { fillField, getControl, pressButtons } from '../e2e/support/controls';
import { expect, test } from '../e2e/support/fixtures';

const EMAIL = 'chris.dale@harlowbuild.example';

test('sign-in', async ({ openPhone, inbox }) => {
  const phone = await openPhone();
  const { page } = phone;
  await fillField(page, 'Work e-mail', EMAIL);
  await captureScreen(page, 'sign-in');

  await phone.setOffline(true);
  await pressButtons(page, 'Send me a code');
  await expect(page.getByText(/Can't connect/)).toBeVisible();
  await captureScreen(page, 'sign-in-offline');

  await phone.setOffline(false);
  await pressButtons(page, 'Send me a code');
  await fillField(page, '6-digit code', '481');
  await captureScreen(page, 'sign-in-code');

  const { code } = await inbox.getSignInMail(EMAIL);
  await fillField(page, '6-digit code', code === '481902' ? '481903' : '481902');
  await expect(page.getByText(/code isn't right/)).toBeVisible();
  await captureScreen(page, 'sign-in-wrong-code');

  await fillField(page, '6-digit code', code);
  await expect(getControl(page, 'Skip')).toBeVisible();
  await captureScreen(page, 'sign-in-name');

  await pressButtons(page, 'Skip');
  await phone.openUrl('snaglens://sign-in?token=other');
  await expect(page.getByText('Switch account?')).toBeVisible();
  await captureScreen(page, 'sign-in-switch-account');

  await pressButtons(page, 'Use this link');
  await expect(page.getByText(/link has expired/)).toBeVisible();
  await captureScreen(page, 'sign-in-link-expired');
});

test('an ended session', async ({ openPhone, createUser }) => {
  const phone = await openPhone(await createUser());
  const { page } = phone;
  await expect(getControl(page, 'Sync status: Synced')).toBeVisible();
  await page.route(/\/sync\?/, (route) =>
    route.fulfill({ status: 401, json: { code: 'unauthorised', message: 'The session ended.' } }),
  );
  await phone.restart();
  await expect(page.getByText(/been signed out/)).toBeVisible();
  await captureScreen(page, 'sign-in-session-ended');
});

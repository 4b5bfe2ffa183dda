import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeDevice } from '../../../test/device/createFakeDevice';
import { fillIn, press } from '../../../test/native/interactions';
import { createFixture, launchApp, renderApp, type Fixture } from '../../../test/native/renderApp';

const EMAIL = 'ben@example.com';
const RESEND_DELAY_MS = 30_000;
const CODE_LIFETIME_MS = 600_000;

async function requestCode({ server }: Fixture, typedEmail = EMAIL) {
  await fillIn('Work e-mail', typedEmail);
  await press('Send me a code');
  await screen.findByText('Check your e-mail');
  return server.inbox.getSignInMail(typedEmail.trim().toLowerCase()).code;
}

function requestLink({ server }: Fixture, email: string) {
  server.handleRequest({ method: 'post', url: '/auth/request', body: { email } });
  return `snaglens://sign-in?token=${server.inbox.getSignInMail(email).token}`;
}

async function launchSignedOut() {
  const fixture = createFixture();
  return { ...fixture, ...(await launchApp(fixture)) };
}

describe('signing in with a code', () => {
  it('puts a new user in "My organisation" under the name they give', async () => {
    const app = await launchSignedOut();

    await fillIn('6-digit code', await requestCode(app));
    await fillIn('Your name', ' Ben Cole ');
    await press('Continue');

    expect(await screen.findByText('My organisation')).toBeOnTheScreen();
    expect(app.services.session.store.getState().account?.user.displayName).toBe('Ben Cole');
  });

  it('accepts a padded address and a pasted code with spaces', async () => {
    const code = await requestCode(await launchSignedOut(), ' Maya@Example.com ');

    await fillIn('6-digit code', ` ${code.slice(0, 3)} ${code.slice(3)} `);

    expect(await screen.findByRole('heading', { name: 'Projects' })).toBeOnTheScreen();
  });

  it('says when the address is malformed', async () => {
    await launchSignedOut();

    await fillIn('Work e-mail', 'ben@example');
    await press('Send me a code');

    expect(await screen.findByText("That doesn't look like an e-mail address.")).toBeOnTheScreen();
  });

  it('says when the code is wrong', async () => {
    const code = await requestCode(await launchSignedOut());

    await fillIn('6-digit code', code === '000000' ? '111111' : '000000');

    expect(await screen.findByText(/That code isn't right/)).toBeOnTheScreen();
  });

  it('takes a code pasted after a wrong one', async () => {
    const code = await requestCode(await launchSignedOut(), 'maya@example.com');
    const wrongCode = code === '000000' ? '111111' : '000000';
    await fillIn('6-digit code', wrongCode);

    await fillIn('6-digit code', wrongCode + code);

    expect(await screen.findByRole('heading', { name: 'Projects' })).toBeOnTheScreen();
  });

  it('says "Can\'t connect" with no signal', async () => {
    const app = await launchSignedOut();
    await app.setOnline(false);

    await fillIn('Work e-mail', EMAIL);
    await press('Send me a code');

    expect(await screen.findByText(/Can't connect/)).toBeOnTheScreen();
  });

  it('says how long to wait after too many requests', async () => {
    const app = await launchSignedOut();
    for (let count = 0; count < 5; count += 1) requestLink(app, EMAIL);

    await fillIn('Work e-mail', EMAIL);
    await press('Send me a code');

    expect(await screen.findByText(/Too many tries. Try again in \d+ minutes/)).toBeOnTheScreen();
  });
});

describe('as time passes', () => {
  function advanceClock(durationMs: number) {
    jest.spyOn(Date, 'now').mockImplementation(() => new Date().getTime() + durationMs);
  }

  afterEach(() => {
    jest.useRealTimers();
    jest.spyOn(Date, 'now').mockRestore();
  });

  it('offers a new code only after 30 s', async () => {
    await requestCode(await launchSignedOut());
    expect(screen.queryByText('Send a new code')).toBeNull();

    advanceClock(RESEND_DELAY_MS);

    expect(await screen.findByText('Send a new code')).toBeOnTheScreen();
  });

  it('signs in with a resent code', async () => {
    const app = await launchSignedOut();
    await requestCode(app);
    advanceClock(RESEND_DELAY_MS);

    await press('Send a new code');
    await fillIn('6-digit code', app.server.inbox.getSignInMail(EMAIL).code);

    expect(app.server.inbox.listMail(EMAIL)).toHaveLength(2);
    expect(await screen.findByText('What should we call you?')).toBeOnTheScreen();
  });

  it('says how long to wait when a resend is rate-limited', async () => {
    const app = await launchSignedOut();
    for (let count = 0; count < 4; count += 1) requestLink(app, EMAIL);
    await requestCode(app);
    advanceClock(RESEND_DELAY_MS);

    await press('Send a new code');

    expect(await screen.findByText('Too many tries. Try again in 15 minutes.')).toBeOnTheScreen();
  });

  it('says when the code has expired', async () => {
    const code = await requestCode(await launchSignedOut());
    advanceClock(CODE_LIFETIME_MS);

    await fillIn('6-digit code', code);

    expect(await screen.findByText(/That code has expired/)).toBeOnTheScreen();
  });

  it('shows a spinner until the 15 s timeout, then "Can\'t connect"', async () => {
    const { server } = await launchSignedOut();
    server.switches.delayMs = 60_000;
    await fillIn('Work e-mail', EMAIL);
    // React schedules its work on these, and stalls if a faked callback is dropped.
    jest.useFakeTimers({
      doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'performance'],
    });
    // `press` would wait for the request to end.
    fireEvent.press(screen.getByRole('button', { name: 'Send me a code' }));

    await act(() => jest.advanceTimersByTimeAsync(14_000));
    expect(screen.getByRole('button', { name: 'Send me a code' })).toBeBusy();
    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(screen.getByText(/Can't connect/)).toBeOnTheScreen();
  });
});

describe('signing in with the mailed link', () => {
  it('signs in when the link launches the app', async () => {
    const fixture = createFixture();
    const { server } = fixture;
    const initialUrl = requestLink(fixture, 'maya@example.com');

    await launchApp({ server, device: createFakeDevice({ adapter: server.adapter, initialUrl }) });

    expect(await screen.findByRole('heading', { name: 'Projects' })).toBeOnTheScreen();
  });

  it('ignores the used link when the system relaunches the app with it', async () => {
    const fixture = createFixture();
    const { server } = fixture;
    const initialUrl = requestLink(fixture, 'maya@example.com');
    const device = createFakeDevice({ adapter: server.adapter, initialUrl });
    const firstLaunch = await launchApp({ server, device });
    await screen.findByRole('heading', { name: 'Projects' });
    firstLaunch.quit();

    await (await launchApp({ server, device })).sync();

    expect(screen.queryByText('Switch account?')).toBeNull();
  });

  it('says when the link cannot be used', async () => {
    const { device } = await launchSignedOut();

    await act(async () => device.openUrl('snaglens://sign-in?token=unknown'));

    expect(await screen.findByText(/link has expired or was already used/)).toBeOnTheScreen();
  });

  it('replaces a signed-in account only after the user confirms', async () => {
    const app = await renderApp();
    const getEmail = () => app.services.session.store.getState().account?.user.email;

    await act(async () => app.device.openUrl(requestLink(app, EMAIL)));
    await screen.findByText('Switch account?');
    expect(getEmail()).toBe('maya@example.com');
    await press('Use this link');

    await screen.findByText('What should we call you?');
    expect(getEmail()).toBe(EMAIL);
  });
});

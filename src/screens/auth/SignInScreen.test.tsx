import { act, screen } from '@testing-library/react-native';

import { createFakeDevice } from '../../../test/device/createFakeDevice';
import { fillIn, press } from '../../../test/native/interactions';
import { createFixture, launchApp, renderApp, type Fixture } from '../../../test/native/renderApp';

const EMAIL = 'ben@example.com';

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

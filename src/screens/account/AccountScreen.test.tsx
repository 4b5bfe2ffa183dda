import { act, screen, waitFor } from '@testing-library/react-native';

import { fillIn, press } from '../../../test/native/interactions';
import { createFixture, renderApp, type Fixture } from '../../../test/native/renderApp';

async function openAccount(fixture = createFixture()) {
  const app = await renderApp(fixture);
  await press('Account', 'tab');
  return app;
}

type App = Awaited<ReturnType<typeof openAccount>>;

async function createProjectOffline({ services, account, setOnline }: App) {
  await setOnline(false);
  const actions = services.getWorkspace()?.getOrganisation(account.orgId).actions;
  await act(async () => void (await actions?.createProject({ name: 'Basement' })));
}

async function signInAgain({ server, setOnline, sync }: App, email: string) {
  await setOnline(true);
  await fillIn('Work e-mail', email);
  await press('Send me a code');
  await screen.findByText('Check your e-mail');
  await fillIn('6-digit code', server.inbox.getSignInMail(email).code);
  await screen.findByRole('heading', { name: 'Projects' });
  await sync();
}

function receiveInvitation({ server, account }: Fixture) {
  const { token, orgId } = server.createAccount();
  const headers = { authorization: `Bearer ${token}` };
  const url = `/organisations/${orgId}`;
  server.handleRequest({ method: 'patch', url, headers, body: { name: 'Harlow Build' } });
  server.handleRequest({
    method: 'post',
    url: `${url}/members`,
    headers,
    body: { email: account.user.email, role: 'member' },
  });
}

describe('the profile', () => {
  it('turns activity e-mails off', async () => {
    const { server, account } = await openAccount();

    await press('Activity e-mails', 'switch');

    expect(await screen.findByRole('switch', { checked: false })).toBeOnTheScreen();
    expect(server.getMe(account).user.receivesActivityMail).toBe(false);
  });
});

describe('organisations', () => {
  it('switches to a newly created organisation', async () => {
    await openAccount();

    await press(/switch organisation/);
    await press('Create organisation');
    await fillIn('Organisation name', 'Harlow Build');
    await press('Create');

    expect(await screen.findByLabelText('Harlow Build, switch organisation')).toBeOnTheScreen();
  });

  it('switches organisation with no signal', async () => {
    const fixture = createFixture();
    receiveInvitation(fixture);
    const { setOnline } = await renderApp(fixture);
    await press('Join Harlow Build');
    await screen.findByLabelText('Harlow Build, switch organisation');
    await setOnline(false);

    await press(/switch organisation/);
    await press(/My organisation/, 'radio');

    expect(await screen.findByLabelText('My organisation, switch organisation')).toBeOnTheScreen();
  });

  it('declines an invitation', async () => {
    const fixture = createFixture();
    receiveInvitation(fixture);
    const { server, account } = await renderApp(fixture);

    await press('Decline Harlow Build');

    await waitFor(() => expect(screen.queryByText('Harlow Build')).toBeNull());
    expect(server.getMe(account).memberships).toHaveLength(1);
  });

  it('renames the organisation', async () => {
    await openAccount();

    await press('Rename organisation');
    await fillIn('Organisation name', 'Harlow Build');
    await press('Save');

    expect(await screen.findByText('Harlow Build · Owner')).toBeOnTheScreen();
  });

  it('stores a picked logo', async () => {
    const { server, account, device } = await openAccount();
    device.capture.pickedPhotos = [device.capture.createPhoto()];

    await press(/Add a company logo/);

    await screen.findByText('Company logo');
    expect(server.getMe(account).memberships[0]?.orgLogoBlobKey).toBeDefined();
  });

  it('offers to create an organisation after the user leaves their last one', async () => {
    await openAccount(createFixture({ role: 'viewer' }));

    await press('Leave organisation');
    await press('Leave');

    expect(await screen.findByText("You're not in an organisation")).toBeOnTheScreen();
  });

  it('shows a role that changed on the server after the next sync', async () => {
    const { server, account, sync } = await openAccount(createFixture({ role: 'member' }));

    server.setRole(account, 'viewer');
    await sync();

    expect(await screen.findByText('My organisation · Viewer')).toBeOnTheScreen();
  });
});

describe('leaving the account', () => {
  it("removes the user's synced records from the phone on sign-out", async () => {
    const fixture = createFixture();
    fixture.seed.createProject({ name: 'Kingfisher Wharf' });
    const { device } = await openAccount(fixture);

    await press('Sign out');
    await press('Sign out');

    await screen.findByText('Sign in or get started');
    await waitFor(() =>
      expect(JSON.stringify([...device.disk.storage])).not.toContain('Kingfisher'),
    );
  });

  it('sends work left unsent at sign-out when the same user signs in', async () => {
    const app = await openAccount();
    await createProjectOffline(app);

    await press('Sign out');
    await screen.findByText('1 change not sent yet');
    await press('Sign out anyway');
    await signInAgain(app, 'maya@example.com');

    expect(app.server.listRecords(app.owner.orgId, 'projects')).toMatchObject([
      { name: 'Basement' },
    ]);
  });

  it("does not send one user's work when a colleague signs in", async () => {
    const app = await openAccount(createFixture({ role: 'member' }));
    await createProjectOffline(app);

    await press('Sign out');
    await press('Sign out anyway');
    await signInAgain(app, 'maya@example.com');

    expect(app.server.listRecords(app.owner.orgId, 'projects')).toEqual([]);
  });

  it('keeps the queue when the server ends the session', async () => {
    const app = await openAccount();
    await createProjectOffline(app);

    app.server.revokeSessions(app.account);
    await app.setOnline(true);
    await screen.findByText(/You've been signed out/);
    await signInAgain(app, 'maya@example.com');

    expect(app.server.listRecords(app.owner.orgId, 'projects')).toMatchObject([
      { name: 'Basement' },
    ]);
  });

  it('deletes the account once its address is typed', async () => {
    const { server, account } = await openAccount();

    await press('Delete account');
    await fillIn('Type your e-mail address to confirm', 'Maya@example.com');
    await press('Delete account');

    expect(await screen.findByText('Sign in or get started')).toBeOnTheScreen();
    expect(server.createAccount({ email: account.user.email }).user.id).not.toBe(account.user.id);
  });

  it('refuses to delete the last owner of a team', async () => {
    const { server, owner } = await openAccount();
    server.createAccount({ orgId: owner.orgId });

    await press('Delete account');
    await fillIn('Type your e-mail address to confirm', 'maya@example.com');
    await press('Delete account');

    expect(await screen.findByText(/You're the only owner/)).toBeOnTheScreen();
  });
});

import { createFakeDevice } from '../../test/device/createFakeDevice';
import { createInMemoryServer } from '../../test/server/inMemoryServer';
import { createSession, getCurrentMembership } from './session';

const EMAIL = 'maya@example.com';
const DAY_MS = 24 * 60 * 60 * 1000;

async function signIn({ tokenAgeInDays = 0 } = {}) {
  const clock = { offsetMs: -tokenAgeInDays * DAY_MS };
  const server = createInMemoryServer({ now: () => Date.now() + clock.offsetMs });
  const account = server.createAccount({ email: EMAIL });
  const device = createFakeDevice();
  const session = createSession(device, server.adapter);
  server.handleRequest({ method: 'post', url: '/auth/request', body: { email: EMAIL } });
  await session.signIn({ token: server.inbox.getSignInMail(EMAIL).token });
  clock.offsetMs = 0;

  async function restart() {
    const restartedSession = createSession(device, server.adapter);
    await restartedSession.restore();
    return restartedSession.store.getState();
  }
  return { server, account, device, session, restart, token: session.store.getState().token };
}

describe('the session', () => {
  it('is restored with no signal, even with an expired token', async () => {
    const { server, restart } = await signIn({ tokenAgeInDays: 40 });
    server.switches.isOffline = true;

    expect((await restart()).account?.user.email).toBe(EMAIL);
  });

  it('keeps the token out of unencrypted storage', async () => {
    const { device, token } = await signIn();

    const entries = await device.storage.multiGet(await device.storage.getAllKeys());

    expect(JSON.stringify(entries)).not.toContain(token);
  });

  it('ignores a token that outlived an uninstall', async () => {
    const { device, restart } = await signIn();
    await device.storage.multiRemove(await device.storage.getAllKeys());

    expect((await restart()).token).toBeUndefined();
  });

  it('stores a renewed token once the old one is a week old', async () => {
    const { session, restart, token } = await signIn({ tokenAgeInDays: 8 });

    await session.refresh();

    expect(session.store.getState().token).not.toBe(token);
    expect((await restart()).token).toBe(session.store.getState().token);
  });

  it('ends on a 401 and remembers the address', async () => {
    const { server, account, session } = await signIn();
    server.revokeSessions(account);

    await expect(session.refresh()).rejects.toMatchObject({ status: 401 });

    expect(session.store.getState()).toEqual({ isRestored: true, expiredEmail: EMAIL });
  });

  it('revokes the token on sign-out', async () => {
    const { server, session, token } = await signIn();

    await session.signOut();

    const headers = { authorization: `Bearer ${token}` };
    expect(server.handleRequest({ method: 'get', url: '/me', headers }).status).toBe(401);
  });

  it('signs out with no signal', async () => {
    const { server, session, restart } = await signIn();
    server.switches.isOffline = true;

    await session.signOut();

    expect((await restart()).account).toBeUndefined();
  });

  it('falls back to another organisation when the selected one is left', async () => {
    const { server, account, session } = await signIn();
    const secondMembership = server.createAccount({
      email: EMAIL,
      orgId: server.createAccount().orgId,
    });
    session.updateAccount(() => ({ selectedOrgId: secondMembership.orgId }));
    server.removeMember(secondMembership);

    await session.refresh();

    const refreshedAccount = session.store.getState().account;
    expect(refreshedAccount && getCurrentMembership(refreshedAccount)?.orgId).toBe(account.orgId);
  });
});

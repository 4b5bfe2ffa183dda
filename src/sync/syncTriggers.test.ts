import { createSyncedSite, type SyncedSite } from '../../test/builders/syncedSite';
import { dropRequest, interceptRoute, type TestPhone } from '../../test/builders/testPhone';
import { LOCAL_CHANGE_DEBOUNCE_MS, POLL_INTERVAL_MS } from './syncTriggers';

let site: SyncedSite;

function getSocket(phone: TestPhone) {
  return [...phone.device.output.sockets][0];
}

function failSocket(phone: TestPhone): void {
  const socket = getSocket(phone);
  phone.device.output.sockets.clear();
  socket?.onClose();
}

beforeEach(async () => {
  jest.useFakeTimers();
  site = await createSyncedSite();
  site.phone.workspace.start();
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => {
  site.phone.workspace.stop();
  jest.useRealTimers();
});

describe('a started workspace', () => {
  it.each<[string, (phone: TestPhone) => unknown]>([
    ['every 60 s', () => jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS)],
    ['on foreground', ({ device }) => device.setForeground(true)],
    ['on reconnect', ({ device }) => [false, true].forEach(device.setConnected)],
    ['on a change notification', (phone) => getSocket(phone)?.onMessage('{}')],
    ['when its socket opens', (phone) => getSocket(phone)?.onOpen()],
  ])('pulls %s', async (_trigger, fireTrigger) => {
    const gallery = site.seed.createGallery(site.project.id);

    await fireTrigger(site.phone);
    await jest.advanceTimersByTimeAsync(0);

    expect(site.phone.getRecord('gallery', gallery.id)).toBeDefined();
  });

  it('sends a burst of local changes in one request', async () => {
    const { phone, pin, listOnServer } = site;
    for (const text of ['One', 'Two']) await phone.actions.addNote(pin.id, text);

    await jest.advanceTimersByTimeAsync(LOCAL_CHANGE_DEBOUNCE_MS);

    expect(listOnServer('pinNotes')).toHaveLength(2);
    expect(phone.requests.filter(({ url }) => url === '/sync/ops')).toHaveLength(1);
  });

  it('syncs although the network monitor reports no connection', async () => {
    const { phone, pin } = site;
    phone.device.setConnected(false);
    const wasOffline = phone.status.isOffline;

    await phone.actions.addNote(pin.id, 'Sent anyway');
    await jest.advanceTimersByTimeAsync(LOCAL_CHANGE_DEBOUNCE_MS);

    expect(wasOffline).toBe(true);
    expect(phone.status).toMatchObject({ isOffline: false, pendingCount: 0 });
  });

  it('retries when the back-off ends, before the next poll', async () => {
    const { phone, pin, advanceTime } = site;
    phone.interceptor = interceptRoute('/sync/ops', dropRequest);
    await phone.actions.addNote(pin.id, 'Second try');
    await jest.advanceTimersByTimeAsync(LOCAL_CHANGE_DEBOUNCE_MS);
    phone.interceptor = undefined;

    advanceTime(5000);
    await jest.advanceTimersByTimeAsync(5000);

    expect(phone.status.pendingCount).toBe(0);
  });

  it('reconnects a closed socket with the current token', async () => {
    const { phone } = site;
    phone.account = { ...phone.account, token: 'refreshed' };

    failSocket(phone);
    await jest.advanceTimersByTimeAsync(1000);

    expect(getSocket(phone)).toMatchObject({
      url: 'wss://api.snaglens.test/sync/changes',
      token: 'refreshed',
    });
  });

  it('closes its socket in the background', () => {
    site.phone.device.setForeground(false);

    expect(getSocket(site.phone)).toBeUndefined();
  });

  it('sends nothing after stop, and resumes on start', async () => {
    const { phone, pin, listOnServer } = site;
    await phone.actions.addNote(pin.id, 'Kept for later');
    phone.workspace.stop();
    phone.requests.length = 0;

    await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);
    await phone.sync();
    const requestCountWhileStopped = phone.requests.length;
    phone.workspace.start();
    await jest.advanceTimersByTimeAsync(0);

    expect(requestCountWhileStopped).toBe(0);
    expect(listOnServer('pinNotes')).toHaveLength(1);
  });

  it('runs one further cycle for any number of triggers during a cycle', async () => {
    const { phone } = site;
    phone.requests.length = 0;

    await Promise.all([phone.sync(), phone.sync(), phone.sync(), phone.sync()]);

    expect(phone.requests).toHaveLength(2);
  });
});

import type { Schemas } from '@/types/api';

import { createSyncedSite } from '../../test/builders/syncedSite';
import {
  dropRequest,
  interceptRoute,
  respondWith,
  type TestPhone,
} from '../../test/builders/testPhone';

const failPush = interceptRoute(
  '/sync/ops',
  respondWith(500, { code: 'internal', message: 'Fault' }),
);

function listPushBodies(phone: TestPhone): string[] {
  return phone.requests.filter(({ url }) => url === '/sync/ops').map(({ data }) => data);
}

function listPushedOps(phone: TestPhone) {
  return listPushBodies(phone).map((json) => (JSON.parse(json) as Schemas['PushRequest']).ops);
}

async function createSiteWithNote() {
  const site = await createSyncedSite();
  return { ...site, noteId: await site.phone.actions.addNote(site.pin.id, 'Reseal') };
}

describe('push requests', () => {
  it('hold at most 100 ops', async () => {
    const { phone, project } = await createSyncedSite();
    await phone.actions.createGalleries(
      project.id,
      Array.from({ length: 250 }, (_, index) => `Flat ${index}`),
    );

    await phone.sync();

    expect(listPushedOps(phone).map((ops) => ops.length)).toEqual([100, 100, 50]);
  });

  it('hold at most 256 KB of ops, counted in bytes', async () => {
    const { phone, pin } = await createSyncedSite();
    for (let index = 0; index < 60; index += 1)
      await phone.actions.addNote(pin.id, '漏'.repeat(2000));

    await phone.sync();

    expect(listPushedOps(phone).map((ops) => ops.length)).toEqual([41, 19]);
  });

  it('stop at the first op that awaits an upload', async () => {
    const { phone, pin, gallery, listOnServer } = await createSiteWithNote();
    await phone.takePhoto(gallery.id);
    await phone.actions.addNote(pin.id, 'After the photo');
    phone.interceptor = interceptRoute('/media', dropRequest);

    await phone.sync();

    expect(listOnServer('pinNotes')).toMatchObject([{ text: 'Reseal' }]);
  });

  it('carry the revoke of a live link before any upload', async () => {
    const { phone, seed, gallery } = await createSyncedSite({ role: 'owner' });
    const link = seed.createShareLink({ galleryId: gallery.id });
    await phone.sync();
    await phone.takePhoto(gallery.id);
    await phone.actions.revokeShareLinks([link.id]);
    phone.requests.length = 0;

    await phone.sync();

    expect(phone.requests[0]?.url).toBe('/sync/ops');
    expect(listPushedOps(phone)[0]).toMatchObject([
      { entityId: link.id, payload: { revoked: true } },
    ]);
  });
});

describe('a failing push', () => {
  it('waits 5 s, 30 s, 2 min and 10 min, then moves its op to Sync issues', async () => {
    const { phone, noteId, advanceTime } = await createSiteWithNote();
    phone.interceptor = failPush;
    await phone.sync();
    const pushCounts: number[] = [];

    for (const delayMs of [5_000, 30_000, 120_000, 600_000]) {
      for (const elapsedMs of [delayMs - 1000, 1000]) {
        advanceTime(elapsedMs);
        await phone.sync();
        pushCounts.push(listPushBodies(phone).length);
      }
    }

    expect(pushCounts).toEqual([1, 2, 2, 3, 3, 4, 4, 5]);
    expect(phone.issues).toMatchObject([{ reason: 'attemptsExhausted', isRejected: false }]);
    expect(phone.getRecord('pinNote', noteId)).toBeDefined();
  });

  it('is sent again by Retry after its attempts ran out', async () => {
    const { phone, advanceTime, listOnServer } = await createSiteWithNote();
    phone.interceptor = failPush;
    while (phone.issues.length === 0) await phone.sync().then(() => advanceTime(600_000));
    phone.interceptor = undefined;

    await phone.workspace.issueActions.retryAll();
    await phone.sync();

    expect(listOnServer('pinNotes')).toHaveLength(1);
  });

  it('costs an attempt only to the op with the error, not to the skipped ops', async () => {
    const { server, phone, pin } = await createSiteWithNote();
    await phone.actions.addNote(pin.id, 'Second');
    server.switches.getInjectedOpStatus = () => 'error';

    await phone.sync();

    expect(phone.store.queue.list()).toMatchObject([{ attempts: 1 }, { attempts: 0 }]);
  });

  it('waits for the Retry-After of a 429 at no cost', async () => {
    const { phone, advanceTime, listOnServer } = await createSiteWithNote();
    phone.interceptor = respondWith(
      429,
      { code: 'rateLimited', message: 'Slow' },
      { 'retry-after': '90' },
    );
    await phone.sync();
    phone.interceptor = undefined;

    advanceTime(89_000);
    await phone.sync();
    const opsDuringPause = phone.store.queue.list();
    advanceTime(1000);
    await phone.sync();

    expect(opsDuringPause).toMatchObject([{ attempts: 0 }]);
    expect(listOnServer('pinNotes')).toHaveLength(1);
  });

  it.each([
    [403, 'forbidden', 'forbidden'],
    [400, 'invalidRequest', 'invalid'],
  ])('with status %i rejects its ops and tells the user', async (status, code, reason) => {
    const { phone, noteId } = await createSiteWithNote();
    phone.interceptor = interceptRoute('/sync/ops', respondWith(status, { code, message: 'No' }));

    await phone.sync();

    expect(phone.getRecord('pinNote', noteId)).toBeUndefined();
    expect(phone.issues).toMatchObject([{ reason, isRejected: true, text: 'Reseal' }]);
    expect(phone.notices).toMatchObject([{ type: 'changeRejected' }]);
  });
});

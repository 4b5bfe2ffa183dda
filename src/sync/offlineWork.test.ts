import type { SyncStatus } from '@/types/sync';

import { createSyncedSite } from '../../test/builders/syncedSite';
import {
  dropRequest,
  dropResponse,
  interceptRoute,
  respondWith,
  TestPhone,
} from '../../test/builders/testPhone';

const MINUTE_MS = 60_000;

function waitForStatus(phone: TestPhone, isExpected: (status: SyncStatus) => boolean) {
  return new Promise<SyncStatus>((resolve) =>
    phone.workspace.status.subscribe((status) => isExpected(status) && resolve(status)),
  );
}

describe('work made offline', () => {
  it('delivers 600 photos with pins and notes once each, after a forced quit and a new sign-in', async () => {
    const { server, phone, account, gallery, listOnServer } = await createSyncedSite();
    const texts = Array.from({ length: 600 }, (_, index) => `Defect ${index}`);
    for (const text of texts) {
      const photoId = await phone.takePhoto(gallery.id, { bytes: Buffer.from(text) });
      await phone.actions.addNote(await phone.actions.createPin(photoId, { x: 0.5, y: 0.5 }), text);
    }

    phone.killAfterWrites(500);
    await phone.sync();
    await phone.restart();
    server.revokeSessions(account);
    await phone.sync();
    const pendingCountWhileSignedOut = phone.status.pendingCount;
    phone.account = server.createAccount({ email: account.user.email, orgId: account.orgId });
    await phone.sync();

    expect(phone.unauthorisedCount).toBeGreaterThan(0);
    expect(pendingCountWhileSignedOut).toBeGreaterThan(0);
    const contents = listOnServer('photos')
      .slice(1)
      .map(({ blobKey }) => Buffer.from(server.readBlob(blobKey) ?? []).toString());
    expect(contents).toEqual(texts);
    expect(listOnServer('pins')).toHaveLength(601);
    expect(listOnServer('pinNotes').map((note) => note.text)).toEqual(texts);
    expect(phone.status).toMatchObject({ pendingCount: 0, issueCount: 0 });
    expect(phone.listQueuedFiles()).toEqual([]);
  });

  it.each([
    ['with no signal', dropRequest],
    ['behind a portal that answers 200', respondWith(200, '<html>Log in</html>')],
    ['behind a proxy that answers 403', respondWith(403, '<html>Blocked</html>')],
    ['behind a proxy that answers 404', respondWith(404, '<html>Not found</html>')],
    ['behind a proxy that answers foreign JSON', respondWith(200, { status: 'ok' })],
  ])('loses nothing and lists no issue after a day %s', async (_network, interceptor) => {
    const { phone, gallery, pin, advanceTime, listOnServer } = await createSyncedSite();
    phone.interceptor = interceptor;
    await phone.sync();
    await phone.actions.addNote(pin.id, 'Still damp');
    await phone.sync();
    await phone.takePhoto(gallery.id);

    for (let minute = 0; minute < 24 * 60; minute += 5) {
      advanceTime(5 * MINUTE_MS);
      await phone.sync();
    }

    expect(phone.status).toMatchObject({ isOffline: true, pendingCount: 2, issueCount: 0 });
    expect(phone.getRecord('pin', pin.id)).toBeDefined();
    phone.interceptor = undefined;
    await phone.sync();
    expect([listOnServer('photos').length, listOnServer('pinNotes').length]).toEqual([2, 1]);
  });

  it('stores a note once when the response to its push is lost', async () => {
    const { phone, pin, advanceTime, listOnServer } = await createSyncedSite();
    await phone.actions.addNote(pin.id, 'Regrout');
    phone.interceptor = interceptRoute('/sync/ops', dropResponse);
    await phone.sync();
    const notesAfterPull = await phone.listChildren('pinNote', pin.id);

    phone.interceptor = undefined;
    advanceTime(MINUTE_MS);
    await phone.sync();

    expect(notesAfterPull).toHaveLength(1);
    expect(listOnServer('pinNotes')).toHaveLength(1);
    expect(phone.status.pendingCount).toBe(0);
  });

  it('opens and uploads its photos after the document directory has moved', async () => {
    const { server, phone, gallery, listOnServer } = await createSyncedSite();
    const photoId = await phone.takePhoto(gallery.id, { bytes: Buffer.from('crack') });
    phone.interceptor = dropRequest;
    await phone.sync();
    const previousDirectoryUri = phone.disk.documentDirectoryUri;

    phone.disk.documentDirectoryUri = 'file:///containers/updated/';
    await phone.restart();

    expect([...phone.disk.storage.values()].join()).not.toContain(previousDirectoryUri);
    expect(phone.getRecord('photo', photoId)?.localUri).toBe(
      `file:///containers/updated/${phone.listQueuedFiles()[0]}`,
    );
    phone.interceptor = undefined;
    await phone.sync();
    expect(
      Buffer.from(server.readBlob(listOnServer('photos')[1]?.blobKey ?? '') ?? []).toString(),
    ).toBe('crack');
  });

  it('is neither shown to nor sent by another user of the same phone', async () => {
    const { server, owner, phone, pin, gallery, listOnServer } = await createSyncedSite();
    await phone.actions.addNote(pin.id, 'Private draft');
    await phone.takePhoto(gallery.id);
    phone.workspace.stop();

    const ownerPhone = new TestPhone({ server, account: owner, disk: phone.disk });
    await ownerPhone.sync();

    expect(await ownerPhone.listChildren('pinNote', pin.id)).toEqual([]);
    expect(listOnServer('pinNotes')).toEqual([]);
    expect(phone.listQueuedFiles()).toHaveLength(1);
  });

  it('is not overwritten by a compression that outlives a sign-out', async () => {
    let reportStart = () => {};
    let finishCompression = () => {};
    const compressionStart = new Promise<void>((resolve) => (reportStart = resolve));
    const compressionDelay = new Promise<void>((resolve) => (finishCompression = resolve));
    const { server, account, phone, gallery, pin } = await createSyncedSite({
      decorateDevice: (device) => ({
        ...device,
        images: {
          compress: (...paths) =>
            device.images
              .compress(...paths)
              .finally(reportStart)
              .finally(() => compressionDelay),
        },
      }),
    });
    const shot = phone.takePhoto(gallery.id);
    await compressionStart;
    phone.workspace.stop();
    const nextSession = new TestPhone({ server, account, disk: phone.disk });
    await nextSession.actions.addNote(pin.id, 'After signing in again');

    finishCompression();
    await expect(shot).rejects.toThrow('stopped');
    await nextSession.restart();

    expect(nextSession.status.pendingCount).toBe(2);
  });

  it('stops reading as offline while its first upload is still running', async () => {
    const { phone, gallery } = await createSyncedSite();
    await phone.takePhoto(gallery.id);
    phone.interceptor = dropRequest;
    await phone.sync();
    const onlineStatus = waitForStatus(phone, ({ isOffline }) => !isOffline);
    phone.interceptor = interceptRoute('/media', (_request, send) => onlineStatus.then(send));

    await phone.sync();

    expect(await onlineStatus).toMatchObject({ uploadCount: 1 });
  });

  it('is sent for an organisation that the memberships no longer name', async () => {
    const { phone, pin, listOnServer } = await createSyncedSite();
    await phone.actions.addNote(pin.id, 'From the stored queue');
    await phone.restart();
    phone.workspace.setOrganisations([]);

    await phone.sync();

    expect(listOnServer('pinNotes')).toHaveLength(1);
  });

  it('is removed with the records and files when the account is deleted', async () => {
    const { phone, gallery } = await createSyncedSite();
    await phone.takePhoto(gallery.id);

    await phone.workspace.removeLocalData();

    expect([...phone.disk.storage.keys(), ...phone.disk.files.keys()]).toEqual([]);
  });
});

import { createSyncedSite } from '../../../test/builders/syncedSite';
import { TestPhone } from '../../../test/builders/testPhone';
import { createFakeDisk, createFakeStorage } from '../../../test/device/fakeDisk';
import fixture from '../../../test/fixtures/phoneStorageV1.json';
import { createInMemoryServer } from '../../../test/server/inMemoryServer';
import { listVisibleRecords } from '../../../test/simulation/visibleRecords';
import { migrateStorage, type Migration } from './migrations';
import { SEGMENT_SIZE } from './segmentedTable';
import { getWorkspaceKeys } from './storageKeys';

async function createLargeSite() {
  const site = await createSyncedSite();
  const pins = Array.from({ length: 1000 }, () => site.seed.createPin(site.photo.id));
  pins.forEach((pin) => site.seed.createPinNote(pin.id));
  await site.phone.sync();
  return { ...site, lastPin: pins[999] ?? site.pin };
}

describe('phone storage', () => {
  it('keeps every value near the segment size', async () => {
    const { phone } = await createLargeSite();

    const sizes = [...phone.disk.storage.values()].map((value) => value.length);

    expect(Math.max(...sizes)).toBeLessThan(SEGMENT_SIZE * 1.1);
  });

  it('writes one small key for an edit in a large organisation', async () => {
    const { phone, pin } = await createLargeSite();
    const writtenKeys: string[] = [];
    phone.disk.onBeforeWrite = (key) => writtenKeys.push(key);

    await phone.actions.setPinStatus([pin.id], 'resolved');

    expect(writtenKeys).toHaveLength(1);
    expect(phone.disk.storage.get(writtenKeys[0] ?? '')?.length).toBeLessThan(1000);
  });

  it('reads no note at start-up, and one segment for a pin', async () => {
    const { phone, lastPin } = await createLargeSite();
    const readSpy = jest.spyOn(phone.disk.storage, 'get');
    const countNoteReads = () =>
      readSpy.mock.calls.filter(([key]) => key.includes('/pinNote/')).length;

    await phone.restart();
    const startupReadCount = countNoteReads();
    const notes = await phone.listChildren('pinNote', lastPin.id);

    expect([startupReadCount, countNoteReads(), notes.length]).toEqual([0, 1, 1]);
  });

  it('has the project list from the last cycle before the records are read', async () => {
    const { server, account, phone } = await createSyncedSite();
    const { store } = new TestPhone({ server, account, disk: phone.disk });
    const earlySummaries: unknown[] = [];
    store.state.subscribe(
      ({ isLoaded }) => isLoaded || earlySummaries.push(...store.summaryCache.summaries),
    );

    await store.load();

    expect(earlySummaries).toMatchObject([{ galleryCount: 1, counts: { open: 1 } }]);
  });

  it('opens the stored fixture of format 1 whole', async () => {
    const disk = createFakeDisk();
    Object.entries(fixture.storage).forEach(([key, value]) =>
      disk.storage.set(key, JSON.stringify(value)),
    );
    fixture.filePaths.forEach((path) =>
      disk.files.set(path, { bytes: Buffer.from(path), modifiedAt: 0 }),
    );
    const account = { token: 'expired', user: { id: fixture.userId }, orgId: fixture.orgId };
    const phone = new TestPhone({ server: createInMemoryServer(), account, disk });

    await phone.sync();
    await phone.store.load();
    const { photo, pin } = listVisibleRecords(phone.store.view);
    for (const { id } of photo) await phone.store.loadChildren('stroke', id);
    for (const { id } of pin) await phone.store.loadChildren('pinNote', id);

    expect(listVisibleRecords(phone.store.view)).toEqual(fixture.expectedRecords);
    expect(phone.status).toMatchObject(fixture.expectedStatus);
    expect(phone.listQueuedFiles()).toEqual(fixture.filePaths);
  });
});

describe('migrateStorage', () => {
  function createStorage(formatVersion: number) {
    const disk = createFakeDisk();
    disk.storage.set(getWorkspaceKeys('user').formatVersion, String(formatVersion));
    return createFakeStorage(disk, disk.storage);
  }

  const appendToLog =
    (text: string): Migration =>
    async (storage) =>
      storage.setItem('log', ((await storage.getItem('log')) ?? '') + text);

  it('runs each migration after the stored version once, in order', async () => {
    const storage = createStorage(2);
    const migrations = ['a', 'b', 'c'].map(appendToLog);

    await migrateStorage(storage, 'user', migrations);
    await migrateStorage(storage, 'user', migrations);

    expect(await storage.getItem('log')).toBe('bc');
  });

  it('refuses data from a newer app', async () => {
    await expect(migrateStorage(createStorage(2), 'user', [])).rejects.toThrow('update the app');
  });
});

import { countSnags, listSnags } from '@/store/selectors/snags';
import { mapRecordTypes, PAGE_FIELDS, RECORD_TYPES } from '@/sync/recordTypes';
import type { AnyRecord, PinEvent } from '@/types/records';
import { countStates, getSnagState } from '@/utils/snagState';

import type { TestPhone } from '../builders/testPhone';
import type { ContractUser } from '../contract/contractUser';
import type { ChangeLedger } from './changeLedger';
import type { SimulatedTeam } from './simulatedTeam';
import { createImageBytes } from './userActions';
import { listVisibleRecords } from './visibleRecords';

/** The server sets these from a background job, at any time. */
const CERTIFICATE_FIELDS = ['snapshotSha256', 'certificateBlobKey', 'serverChangedAt'];

function serialiseRecords(records: readonly AnyRecord[], ignoredFields: string[] = []): string[] {
  return records
    .map((record) =>
      JSON.stringify(
        record,
        Object.keys(record)
          .filter((field) => !ignoredFields.includes(field))
          .sort(),
      ),
    )
    .sort();
}

async function pullLiveRecords(user: ContractUser) {
  const { data: page } = await user.sendRequest('get', '/sync', undefined, { orgId: user.orgId });
  const rows = (type: (typeof RECORD_TYPES)[number]): (AnyRecord & { deleted: boolean })[] =>
    page[PAGE_FIELDS[type]];
  return {
    ids: new Set(RECORD_TYPES.flatMap((type) => rows(type).map(({ id }) => id))),
    records: mapRecordTypes((type) => rows(type).filter((row) => !row.deleted)),
  };
}

async function loadAllRecords(phone: TestPhone) {
  const { photo, pin } = listVisibleRecords(phone.store.view);
  for (const { id } of photo) await phone.store.loadChildren('stroke', id);
  for (const { id } of pin) await phone.store.loadChildren('pinNote', id);
  return listVisibleRecords(phone.store.view);
}

/** After one more cycle, each phone shows exactly what the server returns to its user. */
export async function expectConvergence({ members }: SimulatedTeam): Promise<void> {
  for (const { phone, user } of members) {
    await phone.sync();
    expect(phone.status).toMatchObject({ pendingCount: 0, hasError: false, isOffline: false });

    const { records } = await pullLiveRecords(user);
    const shownRecords = await loadAllRecords(phone);
    const serialise = (recordsByType: typeof shownRecords) =>
      mapRecordTypes((type) =>
        serialiseRecords(recordsByType[type], type === 'signOff' ? CERTIFICATE_FIELDS : []),
      );
    expect(serialise(shownRecords)).toEqual(serialise(records));

    const snags = listSnags(phone.store.view, undefined);
    const events = records.pinEvent as PinEvent[];
    const expectedStates = snags.map(({ pin }) =>
      getSnagState(
        pin,
        events.filter(({ pinId }) => pinId === pin.id),
      ),
    );
    expect(serialiseRecords(snags.map(({ pin }) => pin))).toEqual(serialiseRecords(records.pin));
    expect(snags.map(({ state }) => state)).toEqual(expectedStates);
    expect(countSnags(phone.store.view, undefined)).toEqual(countStates(expectedStates));
  }
}

/** Each saved change is on the server, or is in Sync issues with its file. */
export async function expectNoLostChange(
  { administrator, members }: SimulatedTeam,
  ledger: ChangeLedger,
) {
  const listedOpIds = new Set<string>();
  const undeliveredOps = ledger.listUndeliveredOps();
  for (const { phone } of members) {
    const changes = phone.issues.flatMap((issue) => [issue, ...issue.dependants]);
    changes.forEach(({ id }) => listedOpIds.add(id));
    const getPaths = (items: typeof changes) => items.flatMap(({ file }) => file?.path ?? []);
    const undeliveredChanges = changes.filter(({ id }) =>
      undeliveredOps.some((op) => op.id === id),
    );
    expect(phone.listQueuedFiles()).toEqual(expect.arrayContaining(getPaths(undeliveredChanges)));
    expect(getPaths(changes)).toEqual(expect.arrayContaining(phone.listQueuedFiles()));
  }
  expect(undeliveredOps.filter(({ id }) => !listedOpIds.has(id))).toEqual([]);

  const { ids } = await pullLiveRecords(administrator);
  const unsentOps = [...ledger.savedOps.values()].filter(
    ({ id }) => !ledger.deliveredOpIds.has(id),
  );
  const lostRecordIds = [...ledger.markersByRecordId.keys()].filter(
    (id) => !ids.has(id) && !unsentOps.some((op) => op.action === 'create' && op.entityId === id),
  );
  expect(lostRecordIds).toEqual([]);
}

function expectUnique(values: readonly unknown[]): void {
  expect(values).toEqual([...new Set(values)]);
}

/** The server holds each record once, with the content that its user gave it. */
export async function expectNoDuplicates(
  { administrator, http }: SimulatedTeam,
  ledger: ChangeLedger,
) {
  const page = await administrator.pullPage();
  const pins = page.pins.filter((pin) => !pin.deleted);
  expectUnique(pins.map((pin) => `${pin.photoId}/${pin.number}`));
  expectUnique(
    page.pinEvents.flatMap((event) =>
      !event.deleted && event.type === 'created' ? event.pinId : [],
    ),
  );

  const savedRecordIds = new Set([...ledger.savedOps.values()].map((op) => op.entityId));
  for (const note of page.pinNotes.filter((row) => !row.deleted)) {
    if (note.source === 'team') expect(savedRecordIds).toContain(note.id);
    expect(note.text).toContain(ledger.markersByRecordId.get(note.id) ?? '');
  }
  for (const { id, blobKey } of [...page.photos, ...page.attachments].filter(
    (row) => !row.deleted,
  )) {
    const marker = ledger.markersByRecordId.get(id);
    if (!marker) continue;
    const { data } = await http.get<Uint8Array>(`/media/${blobKey}`, {
      headers: { Authorization: `Bearer ${administrator.session.token}` },
      responseType: 'arraybuffer',
    });
    expect(Buffer.from(data).equals(createImageBytes(marker))).toBe(true);
  }
}

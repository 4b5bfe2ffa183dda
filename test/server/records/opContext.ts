import { OpError } from '../errors';
import { generateId, type Organisation, type ServerState } from '../state';
import type { Collection, Schemas } from '../types';
import { parseInput } from '../validation';
import type { RecordFields, RecordStore, Row } from './recordStore';

export interface OpContext {
  state: ServerState;
  organisation: Organisation;
  records: RecordStore;
  userId: string;
  role: Schemas['Role'];
  op: Schemas['SyncOp'];
}

export function parsePayload<N extends keyof Schemas>({ op }: OpContext, name: N): Schemas[N] {
  return parseInput(name, op.payload, (message) => new OpError('invalid', message));
}

/** Returns a row that may be deleted; an unknown id makes the op `invalid`. */
export function requireKnownRow<C extends Collection>(
  { records }: OpContext,
  collection: C,
  id: string,
): Row<C> {
  const row = records.getRow(collection, id);
  if (!row) throw new OpError('invalid', `${collection} has no record with id ${id}`);
  return row;
}

export function requireLiveRow<C extends Collection>(
  context: OpContext,
  collection: C,
  id: string,
): Row<C> {
  const row = requireKnownRow(context, collection, id);
  if (row.isDeleted) throw new OpError('gone', 'This was deleted.');
  return row;
}

export function requireBlob({ state, organisation }: OpContext, blobKey: string): void {
  if (state.blobs.get(blobKey)?.orgId !== organisation.details.id) {
    throw new OpError('blobMissing', `blobKey ${blobKey} is unknown in this organisation`);
  }
}

/** Caps a device's timestamp at `max(now, storedTimestamp + 1 ms)`. */
export function capTimestamp(
  { state }: OpContext,
  timestamp: string,
  storedTimestamp?: string,
): string {
  const capMs = Math.max(state.now(), storedTimestamp ? Date.parse(storedTimestamp) + 1 : 0);
  return new Date(Math.min(Date.parse(timestamp), capMs)).toISOString();
}

export function appendPinEvent(
  { state, records, userId }: OpContext,
  fields: Omit<RecordFields<'pinEvents'>, 'id'>,
): void {
  records.save('pinEvents', { id: generateId(state), actorUserId: userId, ...fields });
}

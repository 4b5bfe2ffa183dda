import { requireMembership } from '../accounts/memberships';
import { getTimestamp, type ServerState } from '../state';
import type { Collection, Schemas } from '../types';
import { createRequestError, parseInput } from '../validation';
import { presentRow } from './policy';

const DEFAULT_LIMIT = 2000;
const MAX_LIMIT = 10_000;

export function pullChanges(
  state: ServerState,
  userId: string,
  query: URLSearchParams,
): Schemas['SyncPage'] {
  const orgId = parseInput('Id', query.get('orgId'));
  const since = query.get('since') ?? undefined;
  const limit = Number(query.get('limit') ?? DEFAULT_LIMIT);
  if (since !== undefined && Number.isNaN(Date.parse(since))) {
    throw createRequestError('since: must be a nextSince value');
  }
  if (!Number.isInteger(limit) || limit < 1 || limit > MAX_LIMIT) {
    throw createRequestError(`limit: must be an integer from 1 to ${MAX_LIMIT}`);
  }
  const { organisation, role } = requireMembership(state, userId, orgId);

  const changedRows = organisation.records
    .listRows()
    .filter((row) => row.record.serverChangedAt > (since ?? ''))
    .sort((a, b) => (a.record.serverChangedAt < b.record.serverChangedAt ? -1 : 1));
  const pageRows = changedRows.slice(0, limit);
  const listRecords = <C extends Collection>(collection: C) =>
    pageRows
      .filter((row) => row.collection === collection)
      .map((row) => presentRow(row, role)) as Schemas['SyncPage'][C];

  return {
    projects: listRecords('projects'),
    galleries: listRecords('galleries'),
    photos: listRecords('photos'),
    pins: listRecords('pins'),
    pinTasks: listRecords('pinTasks'),
    pinEvents: listRecords('pinEvents'),
    pinNotes: listRecords('pinNotes'),
    attachments: listRecords('attachments'),
    strokes: listRecords('strokes'),
    shareLinks: listRecords('shareLinks'),
    galleryComments: listRecords('galleryComments'),
    signOffs: listRecords('signOffs'),
    members: listRecords('members'),
    nextSince: pageRows.at(-1)?.record.serverChangedAt ?? since,
    hasMore: changedRows.length > limit,
    role,
    serverTime: getTimestamp(state),
  };
}

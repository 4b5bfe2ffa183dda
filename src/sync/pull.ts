import { pullPage } from '@/api/sync';
import type { Schemas } from '@/types/api';

import { ACCESS_REMOVED_NOTICE, createRoleChangedNotice } from './notices';
import { PAGE_FIELDS, RECORD_TYPES } from './recordTypes';
import { classifyFailure } from './requestFailures';
import type { Replica, SyncContext } from './syncContext';

export type PullOutcome = 'completed' | 'forbidden' | 'failed';

/** Pulls pages until `hasMore` is false. A 403 removes the confirmed records and keeps the ops. */
export async function pullChanges(context: SyncContext, replica: Replica): Promise<PullOutcome> {
  const { orgId, records } = replica;
  try {
    for (let hasMore = true; hasMore;) {
      const query = { orgId, since: records.cursor?.since, limit: context.pageSize };
      const page = await pullPage(context.client, query, context.signal);
      hasMore = await storePage(context, replica, page);
    }
  } catch (error) {
    if ((await classifyFailure(context, error)) !== 'forbidden') return 'failed';
    const hadAccess = records.cursor !== undefined;
    await records.clear();
    replica.finishPull();
    if (hadAccess) context.notify(ACCESS_REMOVED_NOTICE);
    return 'forbidden';
  }
  await records.purgeDeleted();
  replica.finishPull();
  return 'completed';
}

/** Stores the records, then the cursor. Returns whether another page must be pulled. */
async function storePage(context: SyncContext, { records }: Replica, page: Schemas['SyncPage']) {
  await context.clock.observeServerTime(page.serverTime);
  for (const type of RECORD_TYPES) await records.store(type, page[PAGE_FIELDS[type]]);

  const { since, role = page.role, isComplete = false } = records.cursor ?? {};
  const hasRoleChanged = role !== page.role;
  await records.storeCursor({
    // The role decides which fields the server returns, so every record is pulled again.
    since: hasRoleChanged ? undefined : (page.nextSince ?? since),
    role: page.role,
    isComplete: isComplete || !page.hasMore,
  });
  if (hasRoleChanged) context.notify(createRoleChangedNotice(page.role));
  return hasRoleChanged || page.hasMore;
}

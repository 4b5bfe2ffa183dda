import type { Schemas } from '@/types/api';

import { sendRequest, type ApiClient } from './client';
import { RequestFailedError } from './errors';

/** Returns one result per op, in the order of `body.ops`. */
export async function pushOps(
  client: ApiClient,
  body: Schemas['PushRequest'],
  signal: AbortSignal,
): Promise<Schemas['OpResult'][]> {
  const response = await sendRequest(client, 'post', '/sync/ops', { body, signal });
  if (!body.ops.every((op, index) => response?.results?.[index]?.opId === op.id)) {
    throw new RequestFailedError('The push response does not have a result for each op');
  }
  return response.results;
}

export async function pullPage(
  client: ApiClient,
  query: { orgId: string; since?: string; limit?: number },
  signal: AbortSignal,
): Promise<Schemas['SyncPage']> {
  const page = await sendRequest(client, 'get', '/sync', { query, signal });
  if (typeof page?.hasMore !== 'boolean') {
    throw new RequestFailedError('The pull response is not a sync page');
  }
  return page;
}

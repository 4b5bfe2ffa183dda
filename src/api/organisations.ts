import type { Schemas } from '@/types/api';

import { sendRequest, type ApiClient } from './client';

export function createOrganisation(client: ApiClient, name: string) {
  return sendRequest(client, 'post', '/organisations', { body: { name } });
}

export function updateOrganisation(
  client: ApiClient,
  orgId: string,
  body: Schemas['OrganisationUpdate'],
) {
  return sendRequest(client, 'patch', '/organisations/{orgId}', { path: { orgId }, body });
}

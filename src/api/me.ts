import type { Schemas } from '@/types/api';

import { sendRequest, type ApiClient } from './client';

export function getMe(client: ApiClient) {
  return sendRequest(client, 'get', '/me');
}

export function updateMe(client: ApiClient, body: Schemas['UserUpdate']) {
  return sendRequest(client, 'patch', '/me', { body });
}

export function deleteMe(client: ApiClient) {
  return sendRequest(client, 'delete', '/me');
}

import type { Schemas } from '@/types/api';

import { sendRequest, type ApiClient } from './client';

export function requestSignIn(client: ApiClient, email: string) {
  return sendRequest(client, 'post', '/auth/request', { body: { email } });
}

export function verifySignIn(client: ApiClient, body: Schemas['SignInVerification']) {
  return sendRequest(client, 'post', '/auth/verify', { body });
}

export function refreshSession(client: ApiClient) {
  return sendRequest(client, 'post', '/auth/refresh');
}

export function endSession(client: ApiClient) {
  return sendRequest(client, 'post', '/auth/sign-out');
}

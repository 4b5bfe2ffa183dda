import { sendRequest, type ApiClient } from '@/api/client';

import { createInboxReader } from '../../test/support/inboxReader';

/** Requests a sign-in mail and reads its code from the development inbox. */
export async function requestSignInCode(client: ApiClient, inboxUrl: string, email: string) {
  await sendRequest(client, 'post', '/auth/request', { body: { email } });
  return (await createInboxReader(inboxUrl).getSignInMail(email)).code;
}

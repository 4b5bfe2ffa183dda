import type { AxiosAdapter } from 'axios';

import { dropRequest, respondWith, type Interceptor } from '../../test/builders/testPhone';
import { createInMemoryServer } from '../../test/server/inMemoryServer';
import { createApiClient, sendRequest } from './client';
import { ApiError, RequestFailedError } from './errors';

function createClient(interceptor: Interceptor = (_, send) => send()) {
  const server = createInMemoryServer();
  const account = server.createAccount();
  const session: { token: string | undefined } = { token: account.token };
  const adapter: AxiosAdapter = (request) => interceptor(request, () => server.adapter(request));
  const client = createApiClient({
    baseUrl: server.baseUrl,
    adapter,
    getToken: () => session.token,
    onUnauthorised: () => (session.token = undefined),
  });
  return { server, account, session, client };
}

describe('sendRequest', () => {
  it('sends the token, the path parameters and the body', async () => {
    const { client, account } = createClient();

    const organisation = await sendRequest(client, 'patch', '/organisations/{orgId}', {
      path: { orgId: account.orgId },
      body: { name: 'Harlow Build' },
    });

    expect(organisation).toMatchObject({ id: account.orgId, name: 'Harlow Build' });
  });

  it('throws an ApiError with the code and the Retry-After of a refusal', async () => {
    const body = { code: 'rateLimited', message: 'Slow down' };
    const { client } = createClient(respondWith(429, body, { 'retry-after': '42' }));

    const error = await sendRequest(client, 'get', '/me').catch((cause: unknown) => cause);

    expect(error).toBeInstanceOf(ApiError);
    expect(error).toMatchObject({ status: 429, code: 'rateLimited', retryAfterSeconds: 42 });
  });

  it.each([
    ['no response', dropRequest],
    ['an HTML page with status 200', respondWith(200, '<html>Wi-Fi login</html>')],
    ['an HTML page with status 401', respondWith(401, '<html>Proxy login</html>')],
    ['foreign JSON with status 403', respondWith(403, { error: 'Blocked' })],
  ])('treats %s as a failed request and keeps the session', async (_case, interceptor) => {
    const { client, session } = createClient(interceptor);

    await expect(sendRequest(client, 'get', '/me')).rejects.toBeInstanceOf(RequestFailedError);

    expect(session.token).toBeDefined();
  });

  it('ends the session on a 401 from the API', async () => {
    const { client, server, account, session } = createClient();
    server.revokeSessions(account);

    await expect(sendRequest(client, 'get', '/me')).rejects.toMatchObject({ status: 401 });

    expect(session.token).toBeUndefined();
  });

  it('keeps a session that began while the refused request was running', async () => {
    const { client, server, account, session } = createClient();
    server.revokeSessions(account);

    const request = sendRequest(client, 'get', '/me');
    session.token = 'new token';

    await expect(request).rejects.toMatchObject({ status: 401 });
    expect(session.token).toBe('new token');
  });
});

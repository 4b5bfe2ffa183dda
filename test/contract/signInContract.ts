import { jwtDecode } from 'jwt-decode';

import {
  ContractUser,
  expectError,
  generateEmail,
  parseResponse,
  requestSignInMail,
  type ContractContext,
} from './contractUser';

function getWrongCode(code: string): string {
  return code === '000000' ? '111111' : '000000';
}

export function describeSignIn(context: ContractContext): void {
  const verifySignIn = (body: object) => context.target.http.post('/auth/verify', body);

  async function requestCredentials() {
    const email = generateEmail();
    return { email, ...(await requestSignInMail(context.target, email)) };
  }

  it('identifies the service on the health route', async () => {
    const response = await context.target.http.get('/healthz');

    expect(parseResponse('Health', response).service).toBe('snaglens');
  });

  it('makes a new user the owner of "My organisation"', async () => {
    const user = await ContractUser.signIn(context.target);

    expect(user.session.isNewUser).toBe(true);
    expect((await user.getMe()).memberships).toMatchObject([
      { orgName: 'My organisation', role: 'owner', status: 'active' },
    ]);
  });

  it('issues a token that expires in 30 days', () => {
    const { exp = 0 } = jwtDecode(context.owner.session.token);

    expect(Math.round((exp * 1000 - Date.now()) / 86_400_000)).toBe(30);
  });

  it('signs an existing user in with the link token', async () => {
    const { user } = context.outsider.session;
    const { token } = await requestSignInMail(context.target, user.email);

    const result = parseResponse('SignInResult', await verifySignIn({ token }));

    expect(result).toMatchObject({ isNewUser: false, user: { id: user.id } });
  });

  it('ignores letter case and spaces in the address and the code', async () => {
    const { email, code } = await requestCredentials();

    const response = await verifySignIn({
      email: ` ${email.toUpperCase()} `,
      code: `${code.slice(0, 3)} ${code.slice(3)}`,
    });

    expect(parseResponse('SignInResult', response).user.email).toBe(email);
  });

  it('refuses a wrong code', async () => {
    const { email, code } = await requestCredentials();

    expectError(await verifySignIn({ email, code: getWrongCode(code) }), 400, 'codeInvalid');
  });

  it('accepts a code only once', async () => {
    const { email, code } = await requestCredentials();
    await verifySignIn({ email, code });

    expectError(await verifySignIn({ email, code }), 400, 'codeExpired');
  });

  it('refuses the right code after five wrong attempts', async () => {
    const { email, code } = await requestCredentials();
    for (let attempt = 0; attempt < 5; attempt += 1) {
      await verifySignIn({ email, code: getWrongCode(code) });
    }

    expectError(await verifySignIn({ email, code }), 400, 'codeExpired');
  });

  it('limits an address to five requests, with Retry-After', async () => {
    const email = generateEmail();
    for (let count = 0; count < 5; count += 1) await requestSignInMail(context.target, email);

    const response = await context.target.http.post('/auth/request', { email });

    expectError(response, 429, 'rateLimited');
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  it('refuses a malformed address', async () => {
    const response = await context.target.http.post('/auth/request', { email: 'no address' });

    expectError(response, 400, 'invalidRequest');
  });

  it('answers 401 without a token', async () => {
    expectError(await context.target.http.get('/me'), 401, 'unauthorised');
  });

  it('refreshes a session with a token that works', async () => {
    const response = await context.owner.sendRequest('post', '/auth/refresh');
    const headers = { Authorization: `Bearer ${parseResponse('SessionToken', response).token}` };

    const me = parseResponse('Me', await context.target.http.get('/me', { headers }));

    expect(me.user.id).toBe(context.owner.userId);
  });

  it('ends the session on sign-out', async () => {
    const user = await ContractUser.signIn(context.target);

    await user.sendRequest('post', '/auth/sign-out');

    expectError(await user.sendRequest('get', '/me'), 401, 'unauthorised');
  });
}

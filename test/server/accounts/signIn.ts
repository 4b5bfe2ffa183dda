import { enforceRateLimit, HttpError } from '../errors';
import { BASE_URL, generateToken, type ServerState, type SignInCredential } from '../state';
import type { Schemas } from '../types';
import { createRequestError, parseInput } from '../validation';
import { createOrganisation } from './organisations';
import { createSession } from './sessions';
import { createUser, findUserByEmail, normaliseEmail } from './users';

export const DEFAULT_ORGANISATION = { name: 'My organisation' };

const MINUTE_MS = 60_000;
const CREDENTIAL_LIFETIME_MS = 10 * MINUTE_MS;
const MAX_FAILED_ATTEMPTS = 5;
const REQUEST_LIMITS = [
  { limit: 5, windowMs: 15 * MINUTE_MS },
  { limit: 20, windowMs: 24 * 60 * MINUTE_MS },
];

function listCredentials(state: ServerState, email: string): SignInCredential[] {
  return state.credentials.filter((credential) => credential.email === email);
}

export function requestSignIn(state: ServerState, body: unknown): void {
  const email = normaliseEmail(parseInput('SignInRequest', body).email);
  const createdAtMs = state.now();
  const requestTimesMs = listCredentials(state, email).map((request) => request.createdAtMs);
  for (const limit of REQUEST_LIMITS) enforceRateLimit(requestTimesMs, limit, createdAtMs);

  const code = String(482_913 + state.credentials.length);
  const token = generateToken(state);
  state.credentials.push({ email, code, token, createdAtMs, failedAttemptCount: 0, isUsed: false });
  state.sentMail.push({
    to: email,
    subject: `${code} is your Snaglens code`,
    text: `Enter ${code}, or open ${BASE_URL}/auth/link?token=${token}`,
  });
}

function findCredential(
  state: ServerState,
  { email, code, token }: Schemas['SignInVerification'],
): SignInCredential | undefined {
  if (token) return state.credentials.find((credential) => credential.token === token);
  if (!email || !code) throw createRequestError('email and code, or token, are required');
  const credentials = listCredentials(state, normaliseEmail(email));
  const match = credentials.find((credential) => credential.code === code.replace(/\s/g, ''));
  if (!match) for (const credential of credentials) credential.failedAttemptCount += 1;
  return match;
}

export function verifySignIn(state: ServerState, body: unknown): Schemas['SignInResult'] {
  const credential = findCredential(state, parseInput('SignInVerification', body));
  if (!credential) throw new HttpError(400, 'codeInvalid', 'That code is not right.');
  if (
    credential.isUsed ||
    credential.failedAttemptCount >= MAX_FAILED_ATTEMPTS ||
    state.now() >= credential.createdAtMs + CREDENTIAL_LIFETIME_MS
  ) {
    throw new HttpError(400, 'codeExpired', 'That code has expired. Ask for a new one.');
  }
  credential.isUsed = true;

  const existingUser = findUserByEmail(state, credential.email);
  const user = existingUser ?? createUser(state, credential.email);
  if (!existingUser) createOrganisation(state, user, DEFAULT_ORGANISATION);
  return { token: createSession(state, user), user, isNewUser: !existingUser };
}

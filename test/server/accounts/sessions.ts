import { jwtDecode } from 'jwt-decode';

import { HttpError } from '../errors';
import { generateId, type ServerState } from '../state';
import type { Schemas } from '../types';

const SESSION_LIFETIME_SECONDS = 30 * 24 * 60 * 60;

interface Claims {
  sub: string;
  jti: string;
  iat: number;
  exp: number;
}

export interface Session {
  id: string;
  user: Schemas['User'];
}

function encodeSegment(value: object): string {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

/** Returns a JWT with a constant signature segment, which this server does not verify. */
export function issueToken(state: ServerState, { id, user }: Session): string {
  const iat = Math.floor(state.now() / 1000);
  const claims: Claims = { sub: user.id, jti: id, iat, exp: iat + SESSION_LIFETIME_SECONDS };
  return `${encodeSegment({ alg: 'HS256', typ: 'JWT' })}.${encodeSegment(claims)}.unsigned`;
}

export function createSession(state: ServerState, user: Schemas['User']): string {
  const id = generateId(state);
  state.userIdBySessionId.set(id, user.id);
  return issueToken(state, { id, user });
}

function decodeClaims(token: string): Claims | undefined {
  try {
    return jwtDecode<Claims>(token);
  } catch {
    return undefined;
  }
}

export function requireSession(state: ServerState, token: string): Session {
  const claims = decodeClaims(token);
  const user = claims && state.users.get(state.userIdBySessionId.get(claims.jti) ?? '');
  if (!claims || !user || claims.exp * 1000 <= state.now()) {
    throw new HttpError(401, 'unauthorised', 'Sign in again.');
  }
  return { id: claims.jti, user };
}

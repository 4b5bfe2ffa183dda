import type { Schemas } from './types';

/** Fails the request with a `{code, message}` body. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: Schemas['ErrorCode'],
    message: string,
    readonly headers?: Record<string, string>,
  ) {
    super(message);
  }
}

/** Fails one op of a push. It must be thrown before the op's first write. */
export class OpError extends Error {
  constructor(
    readonly status: Exclude<Schemas['OpStatus'], 'applied' | 'skipped'>,
    message: string,
  ) {
    super(message);
  }
}

/** Throws 429 when `limit` of the ascending `timesMs` fall within the last `windowMs`. */
export function enforceRateLimit(
  timesMs: number[],
  { limit, windowMs }: { limit: number; windowMs: number },
  nowMs: number,
): void {
  const remainingMs = (timesMs.at(-limit) ?? -Infinity) + windowMs - nowMs;
  if (remainingMs > 0) {
    throw new HttpError(429, 'rateLimited', 'Too many requests. Try again shortly.', {
      'retry-after': String(Math.ceil(remainingMs / 1000)),
    });
  }
}

import type { ErrorCode, Schemas } from '@/types/api';

/** The API refused a request with its own `{code, message}` body. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly status: number;
  readonly code: ErrorCode;
  /** The `Retry-After` header of a 429. */
  readonly retryAfterSeconds: number | undefined;

  constructor(status: number, body: Schemas['Error'], retryAfterSeconds?: number) {
    super(body.message);
    this.status = status;
    this.code = body.code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** No answer came from the API: no signal, a timeout, or a proxy's or captive portal's page. */
export class RequestFailedError extends Error {
  override readonly name = 'RequestFailedError';
}

export function isJsonObject(body: unknown): body is Record<string, unknown> {
  return typeof body === 'object' && body !== null;
}

function isErrorBody(body: unknown): body is Schemas['Error'] {
  return isJsonObject(body) && typeof body.code === 'string' && typeof body.message === 'string';
}

export interface HttpResponse {
  status: number;
  body: unknown;
  retryAfter?: string;
}

/** Returns the error that `response` represents, or undefined for a success from the API. */
export function findResponseError({ status, body, retryAfter }: HttpResponse) {
  if (status >= 400 && isErrorBody(body)) {
    return new ApiError(status, body, Number(retryAfter) || undefined);
  }
  if (status === 204 || (status < 300 && isJsonObject(body))) return undefined;
  return new RequestFailedError(`HTTP ${status} response does not have an API body`);
}

export function hasErrorCode(error: unknown, code: ErrorCode): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

const DEFAULT_TIMEOUT_MS = 15_000;
export const TRANSFER_TIMEOUT_MS = 300_000;

/** A failed request. Its message is written for the visitor. */
export class RequestError extends Error {
  /**
   * @param {string} message
   * @param {string} [code] The API's error code, if the API answered.
   */
  constructor(message, code) {
    super(message);
    this.code = code;
  }
}

/**
 * Returns a successful response or throws a RequestError. If the link is no longer available it
 * also reloads the page, which then says so.
 * @param {string} url
 * @param {RequestInit} options
 * @param {number} timeoutMs
 */
export async function sendRequest(url, options = {}, timeoutMs = DEFAULT_TIMEOUT_MS) {
  const response = await fetch(url, { ...options, signal: AbortSignal.timeout(timeoutMs) }).catch(
    () => {
      throw new RequestError("Can't connect. Check your signal and try again.");
    },
  );
  if (response.ok) return response;

  /** @type {{ code?: string, message?: string }} */
  const body = await response.json().catch(() => ({}));
  if (body.code === 'linkUnavailable') location.reload();
  throw new RequestError(body.message ?? 'Something went wrong. Try again.', body.code);
}

/**
 * @param {string} url
 * @param {object} body
 */
export function postJson(url, body) {
  return sendRequest(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
}

/** @param {unknown} error */
export function describeError(error) {
  return error instanceof RequestError ? error.message : 'Something went wrong. Try again.';
}

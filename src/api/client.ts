import { create as createAxios, type AxiosAdapter, type AxiosInstance } from 'axios';

import { ApiError, findResponseError, RequestFailedError, type HttpResponse } from './errors';
import type { paths } from './schema';

const JSON_TIMEOUT_MS = 15_000;

export interface ApiClientOptions {
  baseUrl: string;
  getToken: () => string | undefined;
  /** Called when the API answers 401 to the token that `getToken` still returns. */
  onUnauthorised: () => void;
  adapter?: AxiosAdapter;
}

export interface ApiClient extends Omit<ApiClientOptions, 'adapter'> {
  http: AxiosInstance;
}

export function createApiClient({ adapter, ...options }: ApiClientOptions): ApiClient {
  const http = createAxios({
    baseURL: options.baseUrl,
    timeout: JSON_TIMEOUT_MS,
    // `findResponseError` classifies by body, because a proxy can answer with any status.
    validateStatus: null,
    adapter,
  });
  return { ...options, http };
}

/**
 * Runs `send` with the session's headers and returns the response body.
 * Throws `ApiError` for a refusal by the API and `RequestFailedError` for any other failure.
 */
export async function sendAuthorised(
  client: ApiClient,
  send: (headers: Record<string, string>) => Promise<HttpResponse>,
): Promise<unknown> {
  const token = client.getToken();
  const response = await send(token ? { Authorization: `Bearer ${token}` } : {}).catch(
    (cause: unknown) => {
      throw new RequestFailedError('The request got no response', { cause });
    },
  );
  const error = findResponseError(response);
  if (!error) return response.body;
  const isUnauthorised = error instanceof ApiError && error.status === 401;
  if (isUnauthorised && token && token === client.getToken()) client.onUnauthorised();
  throw error;
}

type Method = 'get' | 'post' | 'patch' | 'delete';

type RouteWith<M extends Method> = {
  [Route in keyof paths]: paths[Route] extends Record<M, object> ? Route : never;
}[keyof paths];

type JsonContent<T> = { content: { 'application/json': T } };

type RequestOptions<Operation> = { signal?: AbortSignal } & (Operation extends {
  parameters: { path: infer Path };
}
  ? { path: Path }
  : unknown) &
  (Operation extends { parameters: { query: infer Query } } ? { query: Query } : unknown) &
  (Operation extends { requestBody: JsonContent<infer Body> } ? { body: Body } : unknown);

type SuccessBody<Operation> = Operation extends { responses: infer Responses }
  ? Responses[keyof Responses & (200 | 201 | 202)] extends infer Success
    ? [Success] extends [never]
      ? void
      : Success extends JsonContent<infer Body>
        ? Body
        : never
    : never
  : never;

interface UntypedOptions {
  path?: Record<string, string>;
  query?: object;
  body?: object;
  signal?: AbortSignal;
}

/** Sends one JSON request. The route's parameters, body and result are typed by the contract. */
export function sendRequest<M extends Method, Route extends RouteWith<M>>(
  client: ApiClient,
  method: M,
  route: Route,
  ...options: object extends RequestOptions<paths[Route][M]>
    ? [RequestOptions<paths[Route][M]>?]
    : [RequestOptions<paths[Route][M]>]
): Promise<SuccessBody<paths[Route][M]>>;
export function sendRequest(
  client: ApiClient,
  method: Method,
  route: string,
  { path = {}, query, body, signal }: UntypedOptions = {},
): Promise<unknown> {
  const url = route.replace(/\{(\w+)\}/g, (_, name: string) =>
    encodeURIComponent(path[name] ?? ''),
  );
  return sendAuthorised(client, async (headers) => {
    const response = await client.http.request<unknown>({
      method,
      url,
      headers,
      params: query,
      data: body,
      signal,
    });
    return {
      status: response.status,
      body: response.data,
      retryAfter: response.headers['retry-after'],
    };
  });
}

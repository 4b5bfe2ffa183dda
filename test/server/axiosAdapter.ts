import {
  Axios,
  AxiosError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import type { ServerRequest, ServerResponse, Switches } from './types';

const uriBuilder = new Axios({});

async function parseBody(data: unknown): Promise<unknown> {
  if (typeof data === 'string') return JSON.parse(data);
  if (!(data instanceof FormData)) return undefined;
  const fields: Record<string, string | Uint8Array> = {};
  for (const [name, value] of data as unknown as Iterable<[string, string | Blob]>) {
    fields[name] = typeof value === 'string' ? value : new Uint8Array(await value.arrayBuffer());
  }
  return fields;
}

async function simulateNetwork(switches: Switches, config: InternalAxiosRequestConfig) {
  const timeoutMs = config.timeout || Infinity;
  const { delayMs } = switches;
  if (delayMs > 0) {
    await new Promise((resolve) => setTimeout(resolve, Math.min(delayMs, timeoutMs)));
  }
  if (switches.isOffline) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  if (delayMs >= timeoutMs) {
    throw new AxiosError(`timeout of ${timeoutMs}ms exceeded`, AxiosError.ECONNABORTED, config);
  }
}

/** Bodies pass through JSON in both directions, so no object is shared with the server. */
export function createAxiosAdapter(
  handleRequest: (request: ServerRequest) => ServerResponse,
  switches: Switches,
): AxiosAdapter {
  return async (config) => {
    await simulateNetwork(switches, config);
    const { status, headers, body } = handleRequest({
      method: config.method ?? 'get',
      url: uriBuilder.getUri({ url: config.url, params: config.params }),
      headers: { authorization: config.headers.get('Authorization')?.toString() },
      body: await parseBody(config.data),
    });
    const response: AxiosResponse = {
      status,
      statusText: '',
      headers: { 'content-type': 'application/json', ...headers },
      data: ArrayBuffer.isView(body) ? body : (JSON.stringify(body) ?? ''),
      config,
    };
    if (config.validateStatus?.(status) ?? true) return response;
    const message = `Request failed with status code ${status}`;
    throw new AxiosError(message, AxiosError.ERR_BAD_REQUEST, config, undefined, response);
  };
}

import { QueryClient } from '@tanstack/react-query';
import type { AxiosAdapter } from 'axios';

import type { Device } from '@/device/types';

import { createSession } from './session';

export type Services = ReturnType<typeof createServices>;

/** Builds the objects that live as long as the JavaScript runtime. Call it once, at start-up. */
export function createServices(device: Device, adapter?: AxiosAdapter) {
  const session = createSession(device, adapter);
  const queryClient = new QueryClient({
    // A request is always tried, and its failure is shown at once with Retry.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, gcTime: 0 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  return { device, session, client: session.client, queryClient };
}

import { QueryClient } from '@tanstack/react-query';
import type { AxiosAdapter } from 'axios';

import type { Device } from '@/device/types';

import { createSession } from './session';
import { createWorkspace, type Workspace } from './workspace';

export type Services = ReturnType<typeof createServices>;

/**
 * Builds the objects that live as long as the JavaScript runtime. Call it once, at start-up and
 * outside React: Android runs the background task without mounting the app.
 */
export function createServices(device: Device, adapter?: AxiosAdapter) {
  const session = createSession(device, adapter);
  const { client } = session;
  const queryClient = new QueryClient({
    // A request is always tried, and its failure is shown at once with Retry.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, gcTime: 0 },
    },
  });
  let workspace: Workspace | undefined;

  // This runs synchronously with the change of token, so one user's queue is never sent as another.
  session.store.subscribe(({ account }) => {
    const userId = account?.user.id;
    if (userId === workspace?.userId) return;
    workspace?.stop();
    queryClient.clear();
    workspace = userId ? createWorkspace({ device, client, userId }) : undefined;
  });

  device.backgroundTask.register(async () => {
    await session.restore();
    await workspace?.sync();
  });

  return { device, session, client, queryClient, getWorkspace: () => workspace };
}

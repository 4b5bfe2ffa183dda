import { createNavigationContainerRef } from '@react-navigation/native';
import { act, render, waitFor } from '@testing-library/react-native';

import type { RootStackParamList } from '@/navigation/types';
import { createServices, type Services } from '@/store/services';
import { createSessionStorage } from '@/store/sessionStorage';
import type { Role } from '@/types/api';

import { App } from '../../App';
import { createSeeder } from '../builders/seedRecords';
import { createFakeDevice, type FakeDevice } from '../device/createFakeDevice';
import { createInMemoryServer } from '../server/inMemoryServer';

const runningServices = new Set<Services>();

function stopServices(services: Services) {
  services.getWorkspace()?.stop();
  services.queryClient.clear();
  runningServices.delete(services);
}

afterEach(() => runningServices.forEach(stopServices));

export type Fixture = ReturnType<typeof createFixture>;

/**
 * A server with one organisation, and a phone for `account`, who has `role` in it.
 * `seed` writes records as the owner, Maya Patel. With another role, `account` is Tom Reid.
 */
export function createFixture({ role = 'owner' }: { role?: Role } = {}) {
  const server = createInMemoryServer();
  const owner = server.createAccount({ email: 'maya@example.com', displayName: 'Maya Patel' });
  const account =
    role === 'owner'
      ? owner
      : server.createAccount({
          email: 'tom@example.com',
          displayName: 'Tom Reid',
          orgId: owner.orgId,
          role,
        });
  const device = createFakeDevice({ apiUrl: server.baseUrl, adapter: server.adapter });
  return { server, owner, account, device, seed: createSeeder(server, owner) };
}

/** Renders the whole app with whatever session `device` has stored. */
export async function launchApp({
  server,
  device,
}: {
  server: Fixture['server'];
  device: FakeDevice;
}) {
  const services = createServices(device, server.adapter);
  runningServices.add(services);
  const navigation = createNavigationContainerRef<RootStackParamList>();
  const { unmount } = render(<App services={services} navigationRef={navigation} />);
  // The session and the launch URL load in promises, whose updates must run inside `act`.
  await act(async () => {});
  await waitFor(() => expect(navigation.isReady()).toBe(true));

  return {
    services,
    navigation,
    /** Ends the process. `launchApp` with the same device is then a restart. */
    quit() {
      unmount();
      stopServices(services);
    },
    navigate: <Route extends keyof RootStackParamList>(
      name: Route,
      params?: RootStackParamList[Route],
    ) => act(async () => navigation.dispatch({ type: 'NAVIGATE', payload: { name, params } })),
    /** Cuts or restores the traffic, and tells the app. */
    setOnline: (isOnline: boolean) =>
      act(async () => {
        server.switches.isOffline = !isOnline;
        device.setConnected(isOnline);
      }),
    /** Runs one sync cycle to its end. */
    sync: () => act(async () => services.getWorkspace()?.sync()),
  };
}

/** Renders the whole app on Projects, signed in as `fixture.account`, after its first sync. */
export async function renderApp(fixture: Fixture = createFixture()) {
  const { server, account, device } = fixture;
  await createSessionStorage(device).write({
    token: account.token,
    account: { ...server.getMe(account), selectedOrgId: account.orgId },
  });
  const app = await launchApp(fixture);
  await app.sync();
  return { ...fixture, ...app };
}

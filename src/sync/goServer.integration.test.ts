import { create as createAxios, getAdapter } from 'axios';
import { WebSocket } from 'ws';

import type { SocketOptions } from '@/device/types';

import { dropResponse, interceptRoute, TestPhone } from '../../test/builders/testPhone';
import { ContractUser } from '../../test/contract/contractUser';
import { startGoServer, type GoServer } from '../../test/support/startGoServer';

let goServer: GoServer;

beforeAll(async () => {
  goServer = await startGoServer();
});

afterAll(() => goServer.stop());

async function createSite(openSocket?: (options: SocketOptions) => { close(): void }) {
  const { apiUrl: baseUrl, inbox } = goServer;
  const http = createAxios({ baseURL: baseUrl, validateStatus: null });
  const user = await ContractUser.signIn({ http, inbox });
  const records = await user.createPinWithAncestors();
  const phone = new TestPhone({
    server: { baseUrl, adapter: getAdapter('http'), now: () => Date.now() },
    account: { ...user.session, orgId: user.orgId },
    decorateDevice: (device) => ({ ...device, openSocket: openSocket ?? device.openSocket }),
  });
  await phone.sync();
  return { ...records, http, user, phone };
}

describe('the sync engine on the Go server', () => {
  it('resumes a 25 MB upload at the part whose response was lost', async () => {
    const { http, user, phone, pin } = await createSite();
    const bytes = Buffer.alloc(25 * 1024 * 1024, 'snaglens!');
    await phone.actions.addAttachment(pin.id, phone.device.capture.createDocument({ bytes }));
    let partCount = 0;
    phone.interceptor = interceptRoute('/media', (request, send) =>
      (partCount += 1) === 7 ? dropResponse(request, send) : send(),
    );

    await phone.sync();
    await phone.restart();
    await phone.sync();

    const [attachment] = await user.pullRecords('attachments');
    const { data } = await http.get<Buffer>(`/media/${attachment?.blobKey}`, {
      headers: { Authorization: `Bearer ${user.session.token}` },
      responseType: 'arraybuffer',
    });
    expect(partCount).toBe(13 + 1);
    expect(bytes.equals(data)).toBe(true);
  });

  it('pulls another device’s change when the WebSocket announces it', async () => {
    let notificationCount = 0;
    let socket: WebSocket | undefined;
    const { user, phone, project } = await createSite(({ url, token, onMessage }) => {
      socket = new WebSocket(url, ['snaglens', token]);
      socket.on('message', (data) => {
        notificationCount += 1;
        onMessage(String(data));
      });
      return socket;
    });
    phone.workspace.start();
    await Promise.all([phone.sync(), new Promise((resolve) => socket?.once('open', resolve))]);
    const hasGallery = () => phone.store.view.getChildren('gallery', project.id).length === 2;
    const arrival = new Promise<void>((resolve) =>
      phone.store.state.subscribe(() => hasGallery() && resolve()),
    );

    await user.createRecord('gallery', { projectId: project.id });
    await arrival;
    phone.workspace.stop();

    expect(notificationCount).toBeGreaterThan(0);
  });
});

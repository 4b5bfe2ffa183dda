import {
  AxiosError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import { createApiClient } from '@/api/client';
import { listChildren } from '@/store/selectors/children';
import { createWorkspace } from '@/store/workspace';
import { isLazyType } from '@/sync/recordTypes';
import type { RecordType } from '@/types/records';
import type { SyncNotice } from '@/types/sync';

import { createFakeDevice, type FakeDevice } from '../device/createFakeDevice';
import { createFakeDisk, type FakeDisk } from '../device/fakeDisk';

/** Stands between a phone and the server. Calling `send` delivers the request. */
export type Interceptor = (
  request: InternalAxiosRequestConfig,
  send: () => Promise<AxiosResponse>,
) => Promise<AxiosResponse>;

export interface TestPhoneOptions {
  server: { baseUrl: string; adapter: AxiosAdapter; now(): number };
  account: { token: string; user: { id: string }; orgId: string };
  disk?: FakeDisk;
  pageSize?: number;
  createId?: () => string;
  /** Replaces parts of the device at each launch. */
  decorateDevice?: (device: FakeDevice) => FakeDevice;
}

export const dropRequest: Interceptor = (request) =>
  Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, request));

export const dropResponse: Interceptor = (request, send) =>
  send().then(() => dropRequest(request, send));

export function respondWith(status: number, body: unknown, headers = {}): Interceptor {
  const data = typeof body === 'string' ? body : JSON.stringify(body);
  return async (config) => ({ status, statusText: '', headers, data, config });
}

/** Applies `interceptor` to the requests whose path ends in `route`. */
export function interceptRoute(route: string, interceptor: Interceptor): Interceptor {
  return (request, send) => (request.url?.endsWith(route) ? interceptor(request, send) : send());
}

/** The real workspace and sync engine on an in-memory phone. Nothing syncs until `sync`. */
export class TestPhone {
  readonly disk: FakeDisk;
  readonly notices: SyncNotice[] = [];
  /** The requests that reached the interceptor or the server. */
  readonly requests: InternalAxiosRequestConfig[] = [];
  account: TestPhoneOptions['account'];
  interceptor: Interceptor | undefined;
  clockSkewMs = 0;
  unauthorisedCount = 0;
  private readonly options: TestPhoneOptions;
  private launch;

  constructor(options: TestPhoneOptions) {
    this.options = options;
    this.account = options.account;
    this.disk = options.disk ?? createFakeDisk();
    this.launch = this.createLaunch();
  }

  get device() {
    return this.launch.device;
  }
  get workspace() {
    return this.launch.workspace;
  }
  get store() {
    return this.workspace.getOrganisation(this.account.orgId).store;
  }
  get actions() {
    return this.workspace.getOrganisation(this.account.orgId).actions;
  }
  get status() {
    return this.workspace.status.getState();
  }
  get issues() {
    return this.workspace.listIssues();
  }
  get isKilled() {
    return this.launch.remainingWriteCount < 0;
  }

  sync(): Promise<void> {
    return this.workspace.sync();
  }

  getRecord<Type extends RecordType>(type: Type, id: string) {
    return this.store.view.get(type, id);
  }

  async listChildren<Type extends RecordType>(type: Type, parentId?: string) {
    if (isLazyType(type) && parentId) await this.store.loadChildren(type, parentId);
    return listChildren(this.store.view, type, parentId);
  }

  listQueuedFiles(): string[] {
    return [...this.disk.files.keys()].filter((path) => path.startsWith('queue/'));
  }

  /** Resolves once the photo is compressed, so no write is left running. */
  async takePhoto(galleryId: string, ...options: Parameters<FakeDevice['capture']['createPhoto']>) {
    const photoId = await this.actions.addPhoto(
      galleryId,
      this.device.capture.createPhoto(...options),
    );
    const { writer } = this.workspace.getOrganisation(this.account.orgId);
    for (const op of this.store.projector.listOps('photo', photoId)) {
      await writer.context.files.compress(this.store.queue, op.id);
    }
    return photoId;
  }

  /** Lets `writeCount` more writes succeed. From the next one on, every write and request fails. */
  killAfterWrites(writeCount: number): void {
    this.launch.remainingWriteCount = writeCount;
  }

  /** Kills the app without warning, launches it on the same disk and waits for its records. */
  async restart(): Promise<void> {
    this.launch.remainingWriteCount = -1;
    this.workspace.stop();
    this.launch = this.createLaunch();
    await this.store.load();
  }

  private createLaunch() {
    const { server, createId, pageSize, decorateDevice = (device) => device } = this.options;
    const adapter: AxiosAdapter = (request) => {
      const send = () => server.adapter(request);
      if (launch.remainingWriteCount < 0) return dropRequest(request, send);
      this.requests.push(request);
      return this.interceptor ? this.interceptor(request, send) : send();
    };
    // Each launch has its own write hook, so a killed launch stays dead after a restart.
    const disk: FakeDisk = Object.create(this.disk, {
      onBeforeWrite: {
        value: (keyOrPath: string) => {
          launch.remainingWriteCount -= 1;
          if (launch.remainingWriteCount < 0) throw new Error(`Killed before writing ${keyOrPath}`);
          this.disk.onBeforeWrite?.(keyOrPath);
        },
      },
    });
    const device = decorateDevice(
      createFakeDevice({ apiUrl: server.baseUrl, adapter, disk, createId }),
    );
    const client = createApiClient({
      baseUrl: server.baseUrl,
      adapter,
      getToken: () => this.account.token,
      onUnauthorised: () => (this.unauthorisedCount += 1),
    });
    const getTime = () => server.now() + this.clockSkewMs;
    const workspace = createWorkspace({
      device,
      client,
      userId: this.account.user.id,
      getTime,
      pageSize,
    });
    workspace.setOrganisations([this.account.orgId]);
    workspace.subscribeToNotices((notice) => this.notices.push(notice));
    const launch: Launch = { device, workspace, remainingWriteCount: Infinity };
    return launch;
  }
}

interface Launch {
  device: FakeDevice;
  workspace: ReturnType<typeof createWorkspace>;
  remainingWriteCount: number;
}

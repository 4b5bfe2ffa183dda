import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { createInboxReader, type InboxReader } from './inboxReader';
import { waitUntilReady } from './waitUntilReady';

const SERVER_DIRECTORY = join(__dirname, '../../server');

export interface GoServerOptions {
  /** Overrides variables of server/dev, such as `HTTP_ADDR`, `INBOX_ADDR` or `CORS_ORIGINS`. */
  env?: Record<string, string>;
  /** By default the sign-in and request limits are raised. */
  hasProductionLimits?: boolean;
}

export interface GoServer {
  apiUrl: string;
  inboxUrl: string;
  inbox: InboxReader;
  processId: number | undefined;
  /** Stops the process and removes its database and media directory. */
  stop: () => Promise<void>;
}

/** Holds both listeners open at once, so the two ports differ. */
export async function findFreeAddresses() {
  const listeners = [0, 1].map(() => createServer().listen(0, '127.0.0.1'));
  await Promise.all(listeners.map((listener) => once(listener, 'listening')));
  const [api, inbox] = listeners.map((listener) => (listener.address() as AddressInfo).port);
  await Promise.all(listeners.map((listener) => once(listener.close(), 'close')));
  return { HTTP_ADDR: `127.0.0.1:${api}`, INBOX_ADDR: `127.0.0.1:${inbox}` };
}

/** Builds and starts server/dev with a temporary database on the server at `TEST_DATABASE_URL`. */
export async function startGoServer(options: GoServerOptions = {}): Promise<GoServer> {
  const workingDirectory = await mkdtemp(join(tmpdir(), 'snaglens-server-'));
  const binaryPath = join(workingDirectory, 'server');
  await promisify(execFile)('go', ['-C', SERVER_DIRECTORY, 'build', '-o', binaryPath, './dev']);

  const settings = { ...(await findFreeAddresses()), ...options.env };
  const apiUrl = `http://${settings.HTTP_ADDR}`;
  const inboxUrl = `http://${settings.INBOX_ADDR}`;
  const flags = ['-temporary-database', `-production-limits=${!!options.hasProductionLimits}`];
  const child = spawn(binaryPath, flags, {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      // An empty value selects the default of server/dev, so a test never sends real mail.
      DATABASE_URL: process.env.TEST_DATABASE_URL ?? '',
      REDIS_URL: '',
      SMTP_URL: '',
      PUBLIC_URL: apiUrl,
      MEDIA_DIR: join(workingDirectory, 'media'),
      ...settings,
    },
  });
  const exit = once(child, 'exit');

  async function stop(): Promise<void> {
    child.kill('SIGTERM');
    await exit;
    await rm(workingDirectory, { recursive: true, force: true });
  }

  try {
    await waitUntilReady(`${apiUrl}/readyz`, child);
  } catch (error) {
    await stop();
    throw error;
  }
  return { apiUrl, inboxUrl, inbox: createInboxReader(inboxUrl), processId: child.pid, stop };
}

import { spawn, spawnSync, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { homedir, networkInterfaces } from 'node:os';
import { resolve } from 'node:path';

import { waitUntilReady } from '../test/support/waitUntilReady';
import { API_PORT, DEV_ADDRESSES, INBOX_PORT, PREVIEW_PORT } from './addresses';
import { seedDemo } from './demo/seedDemo';

const SERVER_BINARY = resolve('build/dev/server');
/** Outside the clone, because every clone on this computer shares the default database. */
const DEFAULT_MEDIA_DIRECTORY = resolve(homedir(), '.snaglens-dev/media');

const { apiUrl, inboxUrl, previewUrl } = DEV_ADDRESSES;
/** The address at which a phone on the same network reaches the API. */
const publicUrl = process.env.PUBLIC_URL ?? `http://${findLanAddress()}:${API_PORT}`;

const children: ChildProcess[] = [];

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((address) => address?.family === 'IPv4' && !address.internal);
  return lanAddress?.address ?? 'localhost';
}

/** Stops every child, then exits. */
async function stop(exitCode: number): Promise<never> {
  const running = children.filter((child) => child.exitCode === null && child.signalCode === null);
  await Promise.all(running.map((child) => child.kill() && once(child, 'exit')));
  process.exit(exitCode);
}

function startChild(command: string, args: string[], env: Record<string, string>): ChildProcess {
  const child = spawn(command, args, { stdio: 'inherit', env: { ...process.env, ...env } });
  child.once('exit', (exitCode) => void stop(exitCode ?? 0));
  children.push(child);
  return child;
}

/** `go run` would not pass a termination signal on to the server. */
function buildServer(): void {
  console.log('Building the server. The first build takes about a minute.');
  const build = spawnSync('go', ['-C', 'server', 'build', '-o', SERVER_BINARY, './dev'], {
    stdio: 'inherit',
  });
  if (build.error) throw new Error('Go is not on the PATH. Install it from https://go.dev/dl.');
  if (build.status !== 0) throw new Error('The server did not compile.');
}

async function start(): Promise<void> {
  buildServer();
  const server = startChild(SERVER_BINARY, [], {
    HTTP_ADDR: `:${API_PORT}`,
    INBOX_ADDR: `127.0.0.1:${INBOX_PORT}`,
    PUBLIC_URL: publicUrl,
    MEDIA_DIR: process.env.MEDIA_DIR ?? DEFAULT_MEDIA_DIRECTORY,
    CORS_ORIGINS: `${previewUrl},http://127.0.0.1:${PREVIEW_PORT}`,
  });
  await waitUntilReady(`${apiUrl}/readyz`, server);
  // Seeding reads sign-in codes from the local inbox, which SMTP_URL replaces.
  const demo = process.env.SMTP_URL ? undefined : await seedDemo({ apiUrl, inboxUrl });

  const expo = startChild(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', '--port', PREVIEW_PORT],
    {
      API_URL: publicUrl,
      // Development needs neither an Expo account nor Expo's servers.
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_FOLDER: 'dev/public',
      EXPO_PUBLIC_PREVIEW_API_URL: apiUrl,
      EXPO_PUBLIC_PREVIEW_INBOX_URL: inboxUrl,
    },
  );
  await waitUntilReady(`${previewUrl}/status`, expo);

  console.log(`\n  Preview       ${previewUrl}\n  API           ${publicUrl}`);
  if (!demo) return;
  console.log(`  Mail inbox    ${inboxUrl}
  Client link   ${demo.clientLinkUrl}
  Trade link    ${demo.tradeLinkUrl}
  Demo sign-in  ${demo.owner.user.email} (the code arrives in the inbox)\n`);
}

process.on('SIGINT', () => void stop(0));
process.on('SIGTERM', () => void stop(0));
start().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  return stop(1);
});

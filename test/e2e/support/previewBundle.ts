import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { rm, utimes } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { promisify } from 'node:util';

import express from 'express';

export const ROOT_DIRECTORY = join(__dirname, '../../..');
const OUTPUT_DIRECTORY = join(ROOT_DIRECTORY, 'build/preview');
const PUBLIC_DIRECTORY = join(ROOT_DIRECTORY, 'dev/public');
/** Written last, and stamped with the time at which the build started. */
const STYLES_PATH = join(OUTPUT_DIRECTORY, 'tailwind.css');

function listSourcePaths(): string[] {
  const listDirectory = (name: string, recursive: boolean) =>
    readdirSync(join(ROOT_DIRECTORY, name), { recursive, encoding: 'utf8' }).map((path) =>
      join(ROOT_DIRECTORY, name, path),
    );
  return [
    ...listDirectory('.', false).filter((path) => /\.(tsx?|js|json|css)$/.test(path)),
    ...['src', 'dev', 'assets'].flatMap((name) => listDirectory(name, true)),
  ];
}

function isBuildCurrent(): boolean {
  if (!existsSync(STYLES_PATH)) return false;
  const builtAtMs = statSync(STYLES_PATH).mtimeMs;
  return listSourcePaths().every((path) => statSync(path).mtimeMs < builtAtMs);
}

function runPackageBinary(command: string[]) {
  const env = { ...process.env, EXPO_OFFLINE: '1' };
  return promisify(execFile)('npx', command, { cwd: ROOT_DIRECTORY, env });
}

/** Bundles dev/index.ts if a source has changed, so that no Metro process runs during the tests. */
export async function buildPreview(): Promise<void> {
  if (isBuildCurrent()) return;
  const startedAt = new Date();
  await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  // `expo export` accepts no entry file. `export:embed` does, but writes no CSS.
  await runPackageBinary([
    'expo',
    'export:embed',
    '--entry-file=dev/index.ts',
    '--platform=web',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${join(OUTPUT_DIRECTORY, 'index.js')}`,
    `--assets-dest=${OUTPUT_DIRECTORY}`,
  ]);
  await runPackageBinary(['tailwindcss', '--input=global.css', `--output=${STYLES_PATH}`]);
  await utimes(STYLES_PATH, startedAt, startedAt);
}

/** Serves the preview's page, with the output of `buildPreview` in place of Metro's bundle. */
export async function servePreview() {
  const html = readFileSync(join(PUBLIC_DIRECTORY, 'index.html'), 'utf8')
    .replace(/\/dev\/index\.bundle[^"]*/, '/index.js')
    .replace('</head>', '<link rel="stylesheet" href="/tailwind.css" /></head>');
  const server = express()
    .get('/', (_request, response) => void response.send(html))
    .use(express.static(PUBLIC_DIRECTORY), express.static(OUTPUT_DIRECTORY))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  };
}

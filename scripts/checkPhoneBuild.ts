// Checks what can be checked without a phone: both bundles, and both generated native projects.
import { execFileSync } from 'node:child_process';
import {
  cpSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTES = 6 * 1024 * 1024;
const EXPORT_DIRECTORY = resolve('build/export');
/** Source map paths are relative to the project root and start with a slash. */
const FORBIDDEN_SOURCE = /^\/?(dev|test)\/|\.test\.tsx?$|\/node_modules\/react-(dom|native-web)\//;
/** What the app config reads. */
const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'plugins', 'src/constants'];

const problems: string[] = [];

function check(isMet: boolean, problem: string): void {
  if (!isMet) problems.push(problem);
}

function runExpo(args: string[], cwd: string): void {
  const env = { ...process.env, API_URL: 'https://snaglens.example', EXPO_OFFLINE: '1', CI: '1' };
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd,
    env,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function checkBundle(platform: string): void {
  const directory = join(EXPORT_DIRECTORY, '_expo/static/js', platform);
  const mapName = readdirSync(directory).find((name) => name.endsWith('.map')) ?? '';
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(join(directory, mapName), 'utf8'),
  );
  const { size } = statSync(join(directory, mapName.replace(/\.map$/, '')));
  console.log(`${platform}: ${(size / 1024 / 1024).toFixed(2)} MB, ${sources.length} modules`);

  check(
    size <= MAX_BUNDLE_BYTES,
    `The ${platform} bundle has ${size} bytes, above ${MAX_BUNDLE_BYTES}.`,
  );
  // This also proves that FORBIDDEN_SOURCE is written for the map's path format.
  const adapterPath = '/src/device/expo/createExpoDevice.ts';
  check(sources.includes(adapterPath), `The ${platform} bundle lacks ${adapterPath}.`);
  for (const source of sources) {
    check(!FORBIDDEN_SOURCE.test(source), `The ${platform} bundle includes ${source}.`);
  }
}

function checkNativeProjects(directory: string): void {
  const checkFile = (path: string, pattern: RegExp, isExpected = true) =>
    check(
      pattern.test(readFileSync(join(directory, path), 'utf8')) === isExpected,
      `${path} ${isExpected ? 'lacks' : 'has'} ${pattern}.`,
    );
  const manifestPath = 'android/app/src/main/AndroidManifest.xml';
  const infoPlistPath = 'ios/Snaglens/Info.plist';

  checkFile('android/gradle.properties', /^AsyncStorage_db_size_in_MB=\d+$/m);
  checkFile(manifestPath, /android:scheme="snaglens"/);
  checkFile(manifestPath, /RECORD_AUDIO" tools:node="remove"/);
  checkFile(infoPlistPath, /<string>snaglens<\/string>/);
  checkFile(infoPlistPath, /BGTaskSchedulerPermittedIdentifiers/);
  checkFile(infoPlistPath, /NSMicrophoneUsageDescription/, false);
  // A plugin's default permission text says nothing about why the app asks.
  checkFile(infoPlistPath, /Allow \$\(PRODUCT_NAME\) to/, false);
}

/** Prebuild edits package.json, so it runs on a copy. */
function prebuildCopy(directory: string): void {
  PREBUILD_INPUTS.forEach((path) => cpSync(path, join(directory, path), { recursive: true }));
  symlinkSync(resolve('node_modules'), join(directory, 'node_modules'));
  runExpo(['prebuild', '--no-install'], directory);
}

const platformFlags = PLATFORMS.map((platform) => `--platform=${platform}`);
runExpo(['export', ...platformFlags, '--source-maps', `--output-dir=${EXPORT_DIRECTORY}`], '.');
PLATFORMS.forEach(checkBundle);

const prebuildDirectory = mkdtempSync(join(tmpdir(), 'snaglens-prebuild-'));
try {
  prebuildCopy(prebuildDirectory);
  checkNativeProjects(prebuildDirectory);
} finally {
  rmSync(prebuildDirectory, { recursive: true, force: true });
}

problems.forEach((problem) => console.error(problem));
process.exitCode = problems.length > 0 ? 1 : 0;

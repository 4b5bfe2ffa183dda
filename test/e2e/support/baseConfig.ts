import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

/** Undefined selects the browser from `npx playwright install chromium`. */
function findChromium(): string | undefined {
  const directories: string[] = process.env.PATH?.split(delimiter) ?? [];
  const candidates = CHROMIUM_COMMANDS.flatMap((command) =>
    directories.map((directory) => join(directory, command)),
  );
  return process.env.CHROMIUM_PATH ?? candidates.find((path) => existsSync(path));
}

export const baseConfig: PlaywrightTestConfig = {
  testMatch: '*.spec.ts',
  // A worker runs its own server, and a second one would compete for the preview's build.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
};

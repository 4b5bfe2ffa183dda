import { defineConfig } from '@playwright/test';

import { baseConfig } from '../e2e/support/baseConfig';

export default defineConfig(baseConfig, {
  outputDir: '../../build/test-results/screenshots',
  timeout: 300_000,
  use: { deviceScaleFactor: 2 },
});

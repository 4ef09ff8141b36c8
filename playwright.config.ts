import { defineConfig } from '@playwright/test';

import { PHONE_CONTEXT_OPTIONS } from './dev/browser/appPage';
import { getChromiumLaunchOptions } from './dev/server/chromium';

export default defineConfig({
  testDir: 'test/browser',
  outputDir: 'build/browser-test-results',
  globalSetup: './test/browser/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    actionTimeout: 30_000,
    launchOptions: getChromiumLaunchOptions(),
    screenshot: 'only-on-failure',
  },
});

import { defineConfig } from '@playwright/test';

import { PHONE_CONTEXT_OPTIONS } from './dev/browser/appPage';
import { getTestLaunchOptions } from './test/browser/support/launchOptions';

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
    launchOptions: getTestLaunchOptions(),
    screenshot: 'only-on-failure',
  },
});

import { defineConfig } from '@playwright/test';

import { getLaunchOptions, PHONE_VIEWPORT } from './scripts/support/chromium';

export default defineConfig({
  testDir: 'test/browser',
  outputDir: 'build/test-results',
  globalSetup: './test/browser/support/globalSetup.ts',
  fullyParallel: true,
  workers: '75%',
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: getLaunchOptions(),
    viewport: PHONE_VIEWPORT,
    locale: 'en-GB',
    actionTimeout: 20_000,
  },
});

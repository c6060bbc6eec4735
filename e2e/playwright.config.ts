import {defineConfig} from '@playwright/test';
import {chromiumOptions} from './support/chromium';

// Workers load this file again, and inherit the id. With a folder each, two runs can go at once.
process.env.E2E_RUN_ID ??= String(process.pid);

export default defineConfig({
  outputDir: `../test-results/${process.env.E2E_RUN_ID}`,
  globalSetup: './support/globalSetup.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // Generous, since a limit is there to end a hang and not to measure speed.
  timeout: 90_000,
  expect: {timeout: 15_000},
  use: {
    launchOptions: chromiumOptions(),
    actionTimeout: 20_000,
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    // Far from the business's, so that a time shown in the phone's own zone fails a test.
    timezoneId: 'Pacific/Auckland',
    screenshot: 'only-on-failure',
  },
});

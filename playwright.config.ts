import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/stack/chromium';

// Playwright empties its output directory at the start, so concurrent runs need one each.
// Worker processes load this file again and inherit the variable.
process.env.E2E_OUTPUT_DIRECTORY ??= `test-results/${process.pid}`;

export default defineConfig({
  testDir: 'e2e',
  outputDir: process.env.E2E_OUTPUT_DIRECTORY,
  globalSetup: './e2e/support/globalSetup.ts',
  // Each worker starts its own API, Celery and browser.
  workers: process.env.CI ? 2 : 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
});

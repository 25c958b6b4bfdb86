import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';
import type { ScreenOptions } from './support/fixtures';

/** Runs the specs of this directory with screenshots, and regenerates the documentation's images. */
export default defineConfig<ScreenOptions>(baseConfig, {
  testDir: '.',
  testMatch: ['*.spec.ts', '*.capture.ts'],
  outputDir: `../../${baseConfig.outputDir}`,
  globalSetup: '../support/globalSetup.ts',
  workers: 2,
  timeout: 600_000,
  use: {
    capturesScreenshots: true,
    // A phone has no subpixel antialiasing.
    launchOptions: {
      ...baseConfig.use?.launchOptions,
      args: ['--disable-lcd-text'],
    },
  },
});

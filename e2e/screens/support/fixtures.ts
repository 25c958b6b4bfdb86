import path from 'node:path';
import { PROJECT_DIRECTORY } from '../../../dev/stack/paths';
import { expect, test as base } from '../../support';
import { captureVariants, waitForStableLayout } from './captureVariants';
import { findViolations } from './findViolations';

const SCREENSHOT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'screenshots');

export interface ScreenOptions {
  capturesScreenshots: boolean;
}

interface ScreenFixtures {
  /** Asserts that the current screen is accessible, and saves its screenshots if `capturesScreenshots` is set. */
  checkScreen(stateName: string): Promise<void>;
}

export const test = base.extend<ScreenOptions & ScreenFixtures>({
  capturesScreenshots: [false, { option: true }],

  checkScreen: ({ phone, capturesScreenshots }, provide, testInfo) =>
    provide(async stateName => {
      await waitForStableLayout(phone.page);
      await expect.soft
        .poll(() => phone.page.evaluate(findViolations), {
          message: `accessibility of state ${stateName}`,
          timeout: 5_000,
        })
        .toEqual([]);
      if (capturesScreenshots) {
        const featureName = path.basename(testInfo.file, '.spec.ts');
        await captureVariants(
          phone,
          path.join(SCREENSHOT_DIRECTORY, featureName, stateName),
        );
      }
    }),
});

import { expect, type Page, type ViewportSize } from '@playwright/test';
import type { Phone } from '../../support';

type ColorScheme = 'light' | 'dark';

const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
/** Shows the content that a phone would have to scroll to. */
const UNSCROLLED_PAGE = { width: 320, height: 1600 };

/** The default comes last, so that the test continues with it. */
const VARIANTS = [
  { viewport: LARGE_PHONE, colorScheme: 'dark', textSizePercent: '100' },
  { viewport: SMALL_PHONE, colorScheme: 'dark', textSizePercent: '100' },
  { viewport: SMALL_PHONE, colorScheme: 'light', textSizePercent: '100' },
  { viewport: SMALL_PHONE, colorScheme: 'light', textSizePercent: '200' },
  { viewport: UNSCROLLED_PAGE, colorScheme: 'light', textSizePercent: '200' },
  { viewport: LARGE_PHONE, colorScheme: 'light', textSizePercent: '200' },
  { viewport: LARGE_PHONE, colorScheme: 'light', textSizePercent: '100' },
] as const;

/** Resolves once no element has moved for several frames. */
export function waitForStableLayout(page: Page): Promise<void> {
  return page.evaluate(async () => {
    // A sheet starts to move a few frames after its window has changed.
    const stableFrameCount = document.querySelector('[role=dialog]') ? 12 : 3;
    let previousLayout = '';
    for (let frameCount = 0; frameCount < stableFrameCount;) {
      await new Promise(requestAnimationFrame);
      // The bounds of a spinner change with every frame.
      const layout = [...document.querySelectorAll('[dir], [role=dialog]')]
        .map(element => element.getBoundingClientRect())
        .map(({ x, y, height }) => [x, y, height])
        .join();
      frameCount = layout === previousLayout ? frameCount + 1 : 0;
      previousLayout = layout;
    }
  });
}

/** react-native-web misses a change that arrives during a render, so this retries until the colours differ. */
async function switchColorScheme(
  page: Page,
  previousScheme: ColorScheme,
  nextScheme: ColorScheme,
): Promise<void> {
  async function readTextColors(colorScheme: ColorScheme): Promise<string[]> {
    await page.emulateMedia({ colorScheme });
    await waitForStableLayout(page);
    return page
      .locator('[dir]')
      .evaluateAll(elements =>
        [...new Set(elements.map(text => getComputedStyle(text).color))].sort(),
      );
  }

  await expect(async () => {
    const previousColors = await readTextColors(previousScheme);
    expect(await readTextColors(nextScheme)).not.toEqual(previousColors);
  }).toPass();
}

async function resizeWindow(
  page: Page,
  { width, height }: ViewportSize,
): Promise<void> {
  // An open sheet takes its position from the previous window size, so it needs further resizes.
  const isSheetOpen = (await page.getByRole('dialog').count()) > 0;
  for (const extraHeight of isSheetOpen ? [2, 1, 0] : [0]) {
    await page.setViewportSize({ width, height: height + extraHeight });
    await waitForStableLayout(page);
  }
}

/** Saves one file for each variant, such as `pathPrefix`.390x844-dark-100.png. */
export async function captureVariants(
  phone: Phone,
  pathPrefix: string,
): Promise<void> {
  const { page } = phone;
  let currentScheme: ColorScheme = 'light';
  for (const { viewport, colorScheme, textSizePercent } of VARIANTS) {
    if (colorScheme !== currentScheme) {
      await switchColorScheme(page, currentScheme, colorScheme);
      currentScheme = colorScheme;
    }
    await phone.updateSettings({ textSizePercent });
    await resizeWindow(page, viewport);
    await page.screenshot({
      path: `${pathPrefix}.${viewport.width}x${viewport.height}-${colorScheme}-${textSizePercent}.png`,
    });
  }
}

import path from 'node:path';
import type { Browser, Page } from '@playwright/test';
import { PROJECT_DIRECTORY } from '../../dev/stack/paths';
import {
  expect,
  LOGINS,
  openMenuItem,
  openProduct,
  pressButton,
  selectTab,
  signInAndSync,
  test,
  waitForText,
} from './support';
import { waitForStableLayout } from './support/captureVariants';

const IMAGE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'docs/images');

test.use({ database: 'demo', deviceScaleFactor: 2 });

async function captureScreen(page: Page): Promise<Buffer> {
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await waitForStableLayout(page);
  return page.screenshot();
}

/** Saves `screens` side by side, each in the outline of a phone, on a transparent background. */
async function saveImage(
  browser: Browser,
  imageName: string,
  screens: Buffer[],
): Promise<void> {
  const page = await browser.newPage({
    viewport: { width: 1800, height: 900 },
    deviceScaleFactor: 1,
  });
  const images = screens.map(
    screen => `<img src="data:image/png;base64,${screen.toString('base64')}">`,
  );
  await page.setContent(`
    <style>
      main { display: inline-flex; gap: 20px; }
      img { width: 320px; border: 5px solid #334155; border-radius: 34px; }
    </style>
    <main>${images.join('')}</main>`);
  await page.locator('main').screenshot({
    path: path.join(IMAGE_DIRECTORY, `${imageName}.png`),
    omitBackground: true,
  });
  await page.close();
}

test('the images of the README and the guide', async ({
  browser,
  page,
  phone,
}) => {
  await signInAndSync(phone, LOGINS.manager);
  const dashboard = await captureScreen(page);
  await pressButton(page, 'Jobs');
  const jobList = await captureScreen(page);

  await phone.launch();
  await openProduct(phone, 'SH-1118');
  await pressButton(page, 'Assign');
  await page.getByRole('radio', { name: /open/ }).first().click();
  const assignSheet = await captureScreen(page);

  await phone.launch();
  await page.emulateMedia({ colorScheme: 'dark' });
  await openProduct(phone, 'UNI-063');
  await pressButton(page, 'Review form');
  await expect(page.locator('img')).toHaveCount(3);
  const review = await captureScreen(page);
  await page.emulateMedia({ colorScheme: 'light' });
  await saveImage(browser, 'overview', [
    dashboard,
    jobList,
    assignSheet,
    review,
  ]);

  await phone.launch();
  await openMenuItem(page, 'Orders');
  await pressButton(page, /Harbour Hotel/);
  await waitForText(page, 'View garments');
  await saveImage(browser, 'order', [await captureScreen(page)]);

  await pressButton(page, /^Assign \d+ unassigned/);
  await pressButton(page, /^Assign \d+ garments/);
  await selectTab(page, 'Share evenly');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Select all' })
    .click();
  await saveImage(browser, 'bulk-assignment', [await captureScreen(page)]);

  await phone.launch();
  await openMenuItem(page, 'Reports');
  await selectTab(page, 'Quality');
  await waitForText(page, 'Why work came back');
  await saveImage(browser, 'report', [await captureScreen(page)]);

  await phone.launch();
  await pressButton(page, 'Scan');
  await selectTab(page, 'Collect several');
  for (const productId of ['UNI-118', 'UNI-119', 'UNI-120']) {
    await phone.scanCode(productId);
    await waitForText(page, `${productId} · `);
  }
  await saveImage(browser, 'scan', [await captureScreen(page)]);
});

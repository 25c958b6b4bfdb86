import type { Page } from '@playwright/test';
import { expect, getButton, getTextbox, getVisibleText } from '../../support';

type Name = string | RegExp;

export async function pressButton(page: Page, name: Name): Promise<void> {
  await getButton(page, name).first().click();
}

export async function selectTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

export async function fillField(
  page: Page,
  name: string,
  text: string,
): Promise<void> {
  await getTextbox(page, name).fill(text);
}

export async function waitForText(page: Page, text: Name): Promise<void> {
  await expect(getVisibleText(page, text).first()).toBeVisible({
    timeout: 40_000,
  });
}

export async function waitForSkeleton(page: Page): Promise<void> {
  await expect(
    page.getByLabel('Loading').filter({ visible: true }).first(),
  ).toBeVisible();
}

export async function openSheet(page: Page, buttonName: Name): Promise<void> {
  await pressButton(page, buttonName);
  await expect(page.getByRole('dialog').last()).toBeVisible();
}

export async function closeSheet(page: Page): Promise<void> {
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Leaves Product Detail and the Scan screen that `openProduct` opened. */
export async function closeProduct(page: Page): Promise<void> {
  await pressButton(page, 'Back');
  await pressButton(page, 'Close');
}

/**
 * Holds the API requests under `apiPath`, which shows a loading state.
 * The returned function answers them, and all later ones, with status 500.
 */
export async function holdRequests(
  page: Page,
  apiPath: string,
): Promise<() => void> {
  let release = () => {};
  const released = new Promise<void>(resolve => {
    release = resolve;
  });
  await page.route(
    url => (url.pathname + url.search).startsWith(`/api${apiPath}`),
    async route => {
      await released;
      await route.fulfill({
        status: 500,
        json: { code: 'internal_error', message: 'Simulated failure' },
      });
    },
  );
  return release;
}

export async function failRequests(page: Page, apiPath: string): Promise<void> {
  (await holdRequests(page, apiPath))();
}

import type { Page } from '@playwright/test';
import { expect, getButton, test } from './support';

async function openScanScreen(page: Page) {
  await getButton(page, 'Scan').click();
  await expect(page.getByRole('heading', { name: 'Scan' })).toBeVisible();
}

async function enterProductId(page: Page, productId: string) {
  await page.getByRole('textbox', { name: 'Product ID' }).fill(productId);
  await page.getByRole('button', { name: 'Find garment' }).click();
}

test('a scanned label opens its product without waiting for the server', async ({
  page,
  phone,
  workshop,
}) => {
  const row = await workshop.createProduct();
  await phone.signIn(workshop.supervisor);
  await expect(
    page.getByRole('button', { name: 'Unassigned: 1' }),
  ).toBeVisible();
  await openScanScreen(page);
  // The handler never answers, so only the phone's own records can open the product.
  await page.route('**/api/product?*', () => undefined);

  await phone.scanCode(row.id);

  await expect(page.getByRole('heading', { name: row.id })).toBeVisible();
  await expect(page.getByText(row.instructions)).toBeVisible();
});

test('twenty reads open one screen, and the label scans again after going back', async ({
  page,
  phone,
  workshop,
}) => {
  const row = await workshop.createProduct();
  await phone.signIn(workshop.supervisor);
  await openScanScreen(page);

  await phone.scanCode(row.id, 20);
  await expect(page.getByRole('heading', { name: row.id })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('heading', { name: 'Scan' })).toBeVisible();
  await phone.scanCode(row.id, 20);

  await expect(page.getByRole('heading', { name: row.id })).toBeVisible();
});

test('an unknown code shows "Product not found" and offers manual entry', async ({
  page,
  phone,
  workshop,
}) => {
  const row = await workshop.createProduct();
  await phone.signIn(workshop.supervisor);
  await openScanScreen(page);

  await phone.scanCode(`https://example.com/${'a'.repeat(200)}`);

  await expect(page.getByText('Product not found')).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Create product' }),
  ).toBeHidden();
  await page.getByRole('button', { name: 'Enter ID by hand' }).click();
  await enterProductId(page, ` ${row.id.toLowerCase()} `);
  await expect(page.getByRole('heading', { name: row.id })).toBeVisible();
});

test('a manager can create the product of an unknown code', async ({
  page,
  phone,
  workshop,
}) => {
  const productId = `NEW/${workshop.suffix} #1`;
  await phone.signIn(await workshop.createUser('manager'));
  await openScanScreen(page);

  await phone.scanCode(productId);
  await page.getByRole('button', { name: 'Create product' }).click();

  await expect(page.getByRole('textbox', { name: 'Product ID' })).toHaveValue(
    productId,
  );
});

test('with the camera permission denied, the manual field opens a product', async ({
  page,
  phone,
  workshop,
}) => {
  const row = await workshop.createProduct();
  await phone.updateSettings({ cameraPermission: 'denied' });
  await phone.signIn(workshop.supervisor);

  await openScanScreen(page);

  await expect(page.getByText('Camera access is off')).toBeVisible();
  await enterProductId(page, row.id);
  await expect(page.getByRole('heading', { name: row.id })).toBeVisible();
});

test('offline, an unknown code is "Not available offline" and a known one opens', async ({
  page,
  phone,
  workshop,
}) => {
  const row = await workshop.createProduct();
  await phone.signIn(workshop.supervisor);
  await expect(
    page.getByRole('button', { name: 'Unassigned: 1' }),
  ).toBeVisible();
  await phone.goOffline();
  await openScanScreen(page);

  await phone.scanCode('UNKNOWN-1');
  await expect(page.getByText('Not available offline')).toBeVisible();
  await phone.scanCode(row.id);

  await expect(page.getByRole('heading', { name: row.id })).toBeVisible();
});

import { expect, type Locator, type Page } from '@playwright/test';
import { getButton, getHeading, getVisibleText } from './locators';
import type { Phone } from './Phone';

export async function signInAndSync(
  phone: Phone,
  login: { email: string },
): Promise<void> {
  await phone.signIn(login);
  await expect(getVisibleText(phone.page, 'Last synced')).toBeVisible();
}

/** Starts on the Dashboard. */
export async function openMenuItem(page: Page, name: string): Promise<void> {
  await getButton(page, 'Menu').click();
  await getButton(page, name).click();
}

export async function scanProduct(
  phone: Phone,
  productId: string,
): Promise<void> {
  await getButton(phone.page, 'Scan').click();
  await phone.scanCode(productId);
}

/** Opens Product Detail from the Dashboard. Back returns to the Scan screen. */
export async function openProduct(
  phone: Phone,
  productId: string,
): Promise<void> {
  await scanProduct(phone, productId);
  await expect(getHeading(phone.page, productId)).toBeVisible();
}

/** Chooses an option in the open `sheet` and waits for the sheet to close. */
export async function chooseOption(
  sheet: Locator,
  name: string | RegExp,
): Promise<void> {
  await expect(sheet.getByRole('radio').first()).toBeVisible();
  // A long list has a search field and renders only its first options.
  const searchField = sheet.getByRole('searchbox');
  if (typeof name === 'string' && (await searchField.isVisible())) {
    await searchField.fill(name);
  }
  await sheet.getByRole('radio', { name }).click();
  await expect(sheet).toBeHidden();
}

export async function selectFieldOption(
  page: Page,
  fieldName: RegExp,
  optionName: string | RegExp,
): Promise<void> {
  await getButton(page, fieldName).click();
  await chooseOption(page.getByRole('dialog'), optionName);
}

export async function confirmAction(page: Page, name: string): Promise<void> {
  await getButton(page.getByRole('alertdialog'), name).click();
}

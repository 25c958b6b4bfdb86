import type { Page } from '@playwright/test';
import { getButton } from './locators';
import { LOGINS, type Phone } from './Phone';
import { openMenuItem } from './steps';

/** Signs in as the admin and opens a tab of Staff & Teams. */
export async function openStaffTab(phone: Phone, name: string): Promise<void> {
  await phone.signIn(LOGINS.admin);
  await openMenuItem(phone.page, 'Staff & Teams');
  await phone.page.getByRole('tab', { name }).click();
}

export async function openStaffRecord(page: Page, name: string): Promise<void> {
  await page.getByRole('searchbox').fill(name);
  await getButton(page, new RegExp(name)).click();
}

import type { Page } from '@playwright/test';
import type { Phone } from './Phone';
import type { Workshop } from './Workshop';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getTextbox(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true });
}

export async function scanProduct(phone: Phone, id: string) {
  await getButton(phone.page, 'Scan').click();
  await phone.scanCode(id);
}

export function buildId(workshop: Workshop, ending: string) {
  return `P${workshop.suffix}-${ending}`.toUpperCase();
}

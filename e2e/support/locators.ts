import type { Locator, Page } from '@playwright/test';

export function getButton(
  parent: Page | Locator,
  name: string | RegExp,
): Locator {
  return parent.getByRole('button', { name, exact: true });
}

export function getTextbox(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export function getHeading(page: Page, name: string): Locator {
  return page.getByRole('heading', { name, exact: true });
}

/** Screens lower in the stack stay in the DOM, hidden. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true });
}

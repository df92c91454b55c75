import type { Locator, Page } from '@playwright/test';

/** A text names a button exactly; a pattern finds a card by what it holds. */
export function button(within: Page | Locator, name: string | RegExp): Locator {
  return within.getByRole('button', { name, exact: true });
}

/** Screens stay mounted behind the top one, with the same words on them. */
export function shown(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function field(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

/** Answers the open dialog or menu. */
export function choose(page: Page, name: string): Promise<void> {
  return button(page.getByRole('dialog').last(), name).click();
}

import type { Locator, Page } from '@playwright/test';

type Name = string | RegExp;

export const chatPath = ({ id }: { id: string }): string => `/chat/${id}`;

export const button = (within: Page | Locator, name: Name): Locator =>
  within.getByRole('button', { name, exact: true });

export const press = (within: Page | Locator, name: Name): Promise<void> =>
  button(within, name).click();

export const dialog = (page: Page): Locator => page.getByRole('dialog');

export const thread = (page: Page): Locator => page.getByRole('group', { name: /^Messages with/ });

export const bubble = (page: Page, text: Name): Locator => button(thread(page), text);

export const composer = (page: Page): Locator =>
  page.getByRole('textbox', { name: 'Message', exact: true });

export async function say(page: Page, text: string): Promise<void> {
  await composer(page).fill(text);
  await press(page, 'Send');
}

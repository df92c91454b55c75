import type { Locator, Page } from '@playwright/test';

import { button, field } from './locators';

type Name = string | RegExp;

export const chatPath = ({ id }: { id: string }): string => `/chat/${id}`;

export const press = (within: Page | Locator, name: Name): Promise<void> =>
  button(within, name).click();

export const dialog = (page: Page): Locator => page.getByRole('dialog');

export const thread = (page: Page): Locator => page.getByRole('group', { name: /^Messages with/ });

export const bubble = (page: Page, text: Name): Locator => button(thread(page), text);

export const composer = (page: Page): Locator => field(page, 'Message');

export async function say(page: Page, text: string): Promise<void> {
  await composer(page).fill(text);
  await press(page, 'Send');
}

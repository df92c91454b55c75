import type { Session } from '@art-jobs/contract/accounts/schemas';
import { findChromium } from '@art-jobs/server/testing/requirements';
import {
  chromium,
  expect as playwrightExpect,
  type Browser,
  type BrowserContextOptions,
} from '@playwright/test';

export type Language = 'zh' | 'en';

/** Generous, since it only ever runs out in a failing test. */
export const WAIT_MS = 20_000;

export const PHONE: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  timezoneId: 'Asia/Shanghai',
};

/** Assertions on pages and locators wait until they hold. */
export const expect = playwrightExpect.configure({ timeout: WAIT_MS });

export function launchChromium(): Promise<Browser> {
  const executablePath = findChromium();
  if (!executablePath) throw new Error('Chromium is needed on PATH or at CHROMIUM_PATH.');
  return chromium.launch({ executablePath, args: ['--disable-gpu', '--disable-quic'] });
}

/** What the app has in the browser's storage once it is signed in. */
export function storedState(
  origin: string,
  session: Session | undefined,
): BrowserContextOptions['storageState'] {
  const localStorage = session ? [{ name: 'artjobs:session', value: JSON.stringify(session) }] : [];
  return { cookies: [], origins: [{ origin, localStorage }] };
}

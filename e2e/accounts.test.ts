import { readFile } from 'node:fs/promises';
import { createAdminSetupLink } from '@art-jobs/server/features/accounts/admins';
import { issueLink } from '@art-jobs/server/features/accounts/oneTimeLinks';
import { TEST_PASSWORD } from '@art-jobs/server/testing/fixtures';
import type { Page } from '@playwright/test';
import { test } from 'vitest';
import { expect, setUpWebApp } from './support';
import { expectAccessible } from './support/access';
import { button } from './support/locators';

const app = setUpWebApp({ config: { demo: true } });

const press = (page: Page, name: string | RegExp) => button(page, name).click();
const field = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true }).and(page.locator('input'));
const onboarding = (page: Page) => page.getByRole('radio', { name: 'Looking for work' });
const verification = (page: Page) => page.getByRole('textbox', { name: /credit code/i });

// First, while the server has no admin.
test('the set-up link makes the first admin', async () => {
  const link = await createAdminSetupLink(app.server.context, app.server.url);
  const page = await app.open({ path: link! });
  await field(page, 'Email').fill('first@example.com');
  await field(page, 'Password').fill('a-long-password');
  await press(page, 'Create account');
  await press(page, 'Settings');
  await expect(page.getByText('first@example.com')).toBeVisible();
  await expect(page.getByText('Switch role')).toHaveCount(0);
});

test('acceptance 1: a new seeker signs in and gets Onboarding, not Verification', async () => {
  const page = await app.open();
  await expect(button(page, /I'm hiring/)).toBeVisible();
  await press(page, /I'm looking for work/);
  await field(page, 'Phone number').fill('+86 166-0013-8000');
  await press(page, 'Send code');
  await expect(page.getByRole('button', { name: /^Resend in/ })).toBeDisabled();
  await field(page, 'Code').fill('111111');
  await press(page, 'Sign in');
  await expect(page.getByText('The code is wrong or has expired')).toBeVisible();
  await expectAccessible(page);

  await field(page, 'Code').fill('000000');
  await press(page, 'Sign in');
  await expect(onboarding(page)).toBeVisible();
  await expect(verification(page)).toHaveCount(0);
});

test('a new employer registers, gets Verification, and can switch role from there', async () => {
  const page = await app.open();
  await press(page, /I'm hiring/);
  await page.getByRole('tab', { name: 'Email' }).click();
  await press(page, 'New here? Register');
  await field(page, 'Email').fill(' Zhou@Example.COM ');
  await field(page, 'Password').fill('a-long-password');
  await press(page, 'Create account');
  await expect(verification(page)).toBeVisible();

  await press(page, 'Settings');
  await press(page, /^Switch role/);
  await press(page, 'Switch');
  await expect(onboarding(page)).toBeVisible();
});

test('the language follows the device until it is switched, and the switch is remembered', async () => {
  const page = await app.open({ language: 'zh' });
  await expect(page.getByRole('button', { name: /我要找工作/ })).toBeVisible();
  await press(page, 'English');
  await page.reload();
  await expect(page.getByRole('button', { name: /I'm hiring/ })).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'en');
});

test('a reset link signs in, and Settings changes the password and hands over the data', async () => {
  const seeker = await app.server.seeker();
  const token = await issueLink(app.server.context, 'passwordReset', seeker.id);
  const page = await app.open({ path: `/reset/${token}` });
  await field(page, 'New password').fill('the-second-password');
  await press(page, 'Save');
  await page.getByRole('tab', { name: 'Me', exact: true }).click();
  await expect(button(page, 'Settings')).toBeVisible();
  await press(page, 'Settings');
  await expect(button(page, 'Sign out')).toBeVisible();

  await press(page, 'Change password');
  await field(page, 'Current password').fill(TEST_PASSWORD);
  await field(page, 'New password').fill('the-third-password');
  await press(page, 'Save');
  await expect(page.getByText('This is not your current password')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Current password').fill('the-second-password');
  await press(page, 'Save');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await app.server.signedOut.call('POST /auth/login', {
    body: { email: seeker.email, password: 'the-third-password' },
  });

  await page.getByRole('switch', { name: 'Notifications' }).click();
  await expect.poll(async () => (await seeker.newSession()).profile.notifications).toBe(false);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    press(page, 'Download my data'),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toContain(seeker.email);
});

import { TEST_PASSWORD, type TestUser } from '@art-jobs/server/testing/fixtures';
import { MINUTE } from '@art-jobs/server/testing/testClock';
import type { Page } from '@playwright/test';
import { beforeAll, test } from 'vitest';
import { expect, setUpWebApp } from './support';
import { button } from './support/locators';

const app = setUpWebApp();
let jobId: string;

beforeAll(async () => {
  ({ id: jobId } = await app.server.job(await app.server.employer(), {
    title: 'Cello teacher',
    description: 'Two evenings a week.',
  }));
});

const press = (page: Page, name: string | RegExp) => button(page, name).click();
const jobCard = (page: Page) => page.getByText('Cello teacher');
const offlineBanner = (page: Page) => page.getByText("You're offline");
const stored = (page: Page) => page.evaluate<string>('JSON.stringify(localStorage)');
const cutApi = (page: Page) => page.route('**/api/**', (route) => route.abort());

function recordRequests(page: Page, path: string, into: string[]): void {
  page.on(
    'request',
    (request) => new URL(request.url()).pathname === path && into.push(request.url()),
  );
}

async function signIn(page: Page, user: TestUser): Promise<void> {
  await page.getByLabel('Email', { exact: true }).fill(user.email);
  await page.getByLabel('Password', { exact: true }).fill(TEST_PASSWORD);
  await press(page, 'Sign in');
}

async function typeNameDraft(page: Page, name: string): Promise<void> {
  await page.goto('/settings');
  await press(page, /^Name/);
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await press(page, 'Close');
}

test('the first jobs need one request, and none of the code for other screens', async () => {
  const feeds: string[] = [];
  let scripts = 0;
  const page = await app.open({
    as: await app.server.seeker(),
    async prepare(page) {
      recordRequests(page, '/api/jobs', feeds);
      await page.route('**/api/me', () => {});
      await page.route('**/*.js', (route) => (++scripts === 1 ? route.continue() : undefined));
    },
  });
  await expect(jobCard(page)).toBeVisible();
  expect(feeds).toHaveLength(1);
});

test('jobs that arrive before the script are in the first draw', async () => {
  const page = await app.open({
    as: await app.server.seeker(),
    async prepare(page) {
      await page.addInitScript(`new MutationObserver(() => {
        window.firstDraw ||= document.getElementById('root')?.textContent;
      }).observe(document, { childList: true, subtree: true })`);
      await page.route(
        '**/*.js',
        async (route) => {
          await expect.poll(() => page.evaluate('window.headStart?.outcome?.status')).toBe(200);
          await route.continue();
        },
        { times: 1 },
      );
    },
  });
  await expect(jobCard(page)).toBeVisible();
  expect(await page.evaluate('window.firstDraw')).toContain(await jobCard(page).textContent());
});

test('an expired token is refreshed once, and a second tab stays signed in', async () => {
  const page = await app.open({ as: await app.server.seeker() });
  await expect(jobCard(page)).toBeVisible();
  const other = await page.context().newPage();
  await other.goto('/settings');
  await expect(other.getByRole('heading', { name: 'Settings' })).toBeVisible();

  // A background request of either tab could otherwise be the one to meet the expiry.
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await other.route('**/api/**', (route) => released.then(() => route.continue()));
  await page.goto('about:blank');

  const refreshes: string[] = [];
  recordRequests(page, '/api/auth/refresh', refreshes);
  app.server.clock.advance(16 * MINUTE);
  await Promise.all([
    page.waitForResponse((response) => response.url().includes('/api/jobs?') && response.ok()),
    page.goto('/'),
  ]);
  expect(refreshes).toHaveLength(1);
  release();

  await press(other, /^Name/);
  await other.getByRole('textbox', { name: 'Name' }).fill('Lin Xi');
  await press(other, 'Save');
  await expect(other.getByRole('button', { name: /^Name.*Lin Xi/ })).toBeVisible();

  await press(other, 'Sign out');
  await expect(page.getByRole('button', { name: /I'm hiring/ })).toBeVisible();
});

test('without a network the saved list shows, and a failed refresh signs nobody out', async () => {
  const page = await app.open({ as: await app.server.seeker() });
  await expect.poll(() => stored(page)).toContain('Cello teacher');
  app.server.clock.advance(16 * MINUTE);
  await page.route('**/api/auth/refresh', (route) => route.abort());
  await Promise.all([
    page.waitForEvent('requestfailed', (request) => request.url().endsWith('/refresh')),
    page.reload(),
  ]);
  await cutApi(page);
  await page.reload();
  await expect(offlineBanner(page)).toBeVisible();
  await expect(jobCard(page)).toBeVisible();

  await page.unrouteAll();
  await expect(offlineBanner(page)).toHaveCount(0);
  await expect(jobCard(page)).toBeVisible();
});

test('a session that the server ended leads to Sign-in, and the draft waits', async () => {
  const seeker = await app.server.seeker();
  const session = await seeker.newSession();
  const page = await app.open({ as: session });
  await typeNameDraft(page, 'Half a name');
  await app.server.signedOut.call('POST /auth/logout', {
    body: { refreshToken: session.refreshToken },
  });
  // The open socket is what tells the app.

  await expect(page.getByText('Your session has ended')).toBeVisible();
  await signIn(page, seeker);
  await expect(jobCard(page)).toBeVisible();
  await page.goto('/settings');
  await press(page, /^Name/);
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Half a name');
});

test('after A signs out and B signs in, an offline restart shows nothing of A', async () => {
  const [first, second] = [
    await app.server.seeker(),
    await app.server.seeker({ discipline: 'dance', city: '110100' }),
  ];
  const page = await app.open({ as: first });
  await expect.poll(() => stored(page)).toContain('Cello teacher');
  await typeNameDraft(page, 'Private note');
  await press(page, 'Sign out');

  await press(page, /I'm hiring/);
  await signIn(page, second);
  await expect(page.getByText('No jobs match yet')).toBeVisible();
  await cutApi(page);
  await page.reload();
  await expect(offlineBanner(page)).toBeVisible();
  await expect(jobCard(page)).toHaveCount(0);
  expect(await stored(page)).not.toMatch(new RegExp(`${first.id}|Private note|Cello`));
});

test('a link opened cold leads to its screen, after sign-in if needed', async () => {
  const page = await app.open({ path: `/jobs/${jobId}` });
  await expect(page.getByText('Sign in to open your link')).toBeVisible();
  await press(page, /I'm looking for work/);
  await signIn(page, await app.server.seeker());
  await expect(page.getByText('Two evenings a week.')).toBeVisible();

  await page.reload();
  await expect(page.getByText('Two evenings a week.')).toBeVisible();
  await press(page, 'Back');
  await expect(page.getByRole('tab', { name: 'Jobs' })).toBeVisible();
});

test('a server that does not answer gets 15 s, then a Retry button', async () => {
  const page = await app.open({
    path: '/sign-in',
    prepare: (page) => page.route('**/api/config', () => {}, { times: 1 }),
  });
  await expect(page.getByRole('progressbar')).toBeVisible();
  await expect(page.getByText('The server took too long to answer')).toBeVisible({
    timeout: 40_000,
  });
  await press(page, 'Retry');
  await expect(page.getByLabel('Email', { exact: true })).toBeVisible();
});

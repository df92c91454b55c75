import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Session } from '@art-jobs/contract/accounts/schemas';
import { seedDemo } from '@art-jobs/server/demo/seedDemo';
import { createCleanups } from '@art-jobs/server/platform/cleanups';
import { builtWebDir } from '@art-jobs/server/platform/packagePaths';
import type { TestUser } from '@art-jobs/server/testing/fixtures';
import {
  startTestServer,
  type TestServer,
  type TestServerOptions,
} from '@art-jobs/server/testing/testServer';
import type { Browser, BrowserContextOptions, Page } from '@playwright/test';
import { afterAll, afterEach, beforeAll, expect } from 'vitest';
import { launchChromium, PHONE, storedState, WAIT_MS, type Language } from './chromium';

export interface OpenOptions {
  /** Starts signed in, on a session of its own. */
  as?: TestUser | Session;
  path?: string;
  /** The device's language; English by default. */
  language?: Language;
  /** Such as `viewport`, `colorScheme`, `hasTouch` or `permissions`. */
  device?: BrowserContextOptions;
  /** Runs before the first request, for `page.route` and the like. */
  prepare?(page: Page): Promise<unknown>;
}

export interface WebApp {
  /** Set once the file's tests are running. */
  server: TestServer;
  /** Opens the app on a new phone-sized device, which is closed after the test. */
  open(options?: OpenOptions): Promise<Page>;
}

/** A copy, so that a rebuild cannot pull files from under the tests. */
function copyWebBuild(): string {
  const built = builtWebDir();
  if (!built) throw new Error('The web app is not built. Run "npm run build:web".');
  const copy = mkdtempSync(join(tmpdir(), 'art-jobs-web-'));
  cpSync(built, copy, { recursive: true });
  return copy;
}

/**
 * Call at the top of a test file: gives it the real server with the web build, and one Chromium.
 * An uncaught error or a breach of the content security policy on any page fails the test.
 */
export function setUpWebApp(options: TestServerOptions & { demoData?: boolean } = {}): WebApp {
  const fileCleanups = createCleanups();
  let browser: Browser;
  const pageErrors: string[] = [];

  const webApp = {
    async open({ as, path = '/', language = 'en', device, prepare }: OpenOptions = {}) {
      const { url } = webApp.server;
      const session = as && 'newSession' in as ? await as.newSession() : as;
      const context = await browser.newContext({
        ...PHONE,
        baseURL: url,
        locale: language === 'zh' ? 'zh-CN' : 'en-US',
        storageState: storedState(url, session),
        ...device,
      });
      context.setDefaultTimeout(WAIT_MS);
      context.on('weberror', (failure) =>
        pageErrors.push(failure.error().stack || failure.error().message),
      );
      context.on('console', (message) => {
        if (/Content Security Policy/i.test(message.text())) pageErrors.push(message.text());
      });
      const page = await context.newPage();
      await prepare?.(page);
      await page.goto(path);
      return page;
    },
  } as WebApp;

  beforeAll(async () => {
    const webDir = copyWebBuild();
    fileCleanups.add(() => rmSync(webDir, { recursive: true }));
    const config = { webDir, demo: options.demoData ?? false, ...options.config };
    [webApp.server, browser] = await Promise.all([
      startTestServer({ ...options, config }),
      launchChromium(),
    ]);
    fileCleanups.add(() => webApp.server.close());
    fileCleanups.add(() => browser.close());
    if (options.demoData) await seedDemo(webApp.server.context);
  });

  afterEach(async ({ task }) => {
    if (task.result?.state === 'fail') await savePictures(browser, task.id);
    await Promise.all(browser.contexts().map((context) => context.close()));
    expect(pageErrors.splice(0), 'errors on the page').toEqual([]);
  });

  afterAll(fileCleanups.run);
  return webApp;
}

async function savePictures(browser: Browser, testId: string): Promise<void> {
  for (const [index, page] of browser
    .contexts()
    .flatMap((context) => context.pages())
    .entries()) {
    const path = join(tmpdir(), 'art-jobs-failures', `${testId}-${index}.png`);
    const picture = await page.screenshot({ path }).catch(() => null);
    if (picture) console.error(`${page.url()} looked like ${path}`);
  }
}

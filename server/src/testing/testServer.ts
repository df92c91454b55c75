import { createApp, type App } from '../app';
import type { Config } from '../platform/config';
import type { Context } from '../platform/feature';
import type { SmsGateway } from '../platform/sms';
import { createFixtures, type Fixtures } from './fixtures';
import { openTestPlatform } from './openTestPlatform';
import { createTestClient, type TestClient } from './testClient';
import { createTestClock, type TestClock } from './testClock';

export interface TestServer extends Fixtures {
  url: string;
  app: App;
  context: Context;
  clock: TestClock;
  signedOut: TestClient;
  /** Runs every background task once, now. */
  runTasks(): Promise<void>;
  close(): Promise<void>;
}

export interface TestServerOptions {
  config?: Partial<Config>;
  sms?: SmsGateway;
}

/** The real server on a fresh database and a free loopback port. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const clock = createTestClock();
  const platform = await openTestPlatform({
    ...options,
    clock,
    config: { host: '127.0.0.1', port: 0, ...options.config },
  });
  const app = await createApp(platform);
  const url = await app.listen();
  return {
    ...createFixtures(platform, url),
    url,
    app,
    context: app.context,
    clock,
    signedOut: createTestClient(url),
    async runTasks() {
      for (const task of app.tasks) await task.run();
    },
    async close() {
      await app.close();
      await platform.close();
    },
  };
}

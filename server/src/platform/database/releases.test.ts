import { readFileSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, expect, test } from 'vitest';
import { freshDatabase } from '../../testing/openTestPlatform';
import { createTestClient } from '../../testing/testClient';
import { startTestServer } from '../../testing/testServer';
import { createCleanups } from '../cleanups';
import type { Config } from '../config';
import { createLog } from '../log';
import { openDatabase } from './database';
import { migrate, readMigrations } from './migrate';

/** Each release that changes the tables adds a line here, and its data in releases/. */
const RELEASES = [{ version: '0.1.0', migrations: 1 }];

const cleanups = createCleanups();
afterEach(cleanups.run);

/** A store that outlives its first opening. */
async function lastingStore(): Promise<Pick<Config, 'database' | 'dataDir'>> {
  const dataDir = await mkdtemp(join(tmpdir(), 'art-jobs-release-'));
  cleanups.add(() => rm(dataDir, { recursive: true }));
  const database = await freshDatabase(cleanups);
  return { dataDir, database: database.kind === 'server' ? database : { kind: 'disk' } };
}

test.each(RELEASES)('data written by $version still serves', async ({ version, migrations }) => {
  const config = await lastingStore();
  const old = await openDatabase(config, createLog('error'));
  cleanups.add(old.close);
  await migrate(old.pool, readMigrations().slice(0, migrations));
  await old.pool.query(readFileSync(new URL(`./releases/${version}.sql`, import.meta.url), 'utf8'));
  await old.close();

  const server = await startTestServer({ config });
  cleanups.add(server.close);
  const body = { email: 'employer@example.com', password: 'release-password' };
  const { accessToken } = await server.signedOut.call('POST /auth/login', { body });
  const employer = createTestClient(server.url, () => accessToken);

  expect((await employer.call('GET /me/jobs')).items).toMatchObject([
    { title: '钢琴老师', salaryMax: 12_000 },
  ]);
  const [chat] = (await employer.call('GET /conversations')).items;
  expect(chat.unread).toBe(1);
  const history = await employer.call('GET /conversations/:id/messages', {
    params: { id: chat.id },
  });
  expect(history.items).toMatchObject([{ seq: 1, body: '您好，还在招人吗？' }]);
});

import { readFileSync } from 'node:fs';
import { afterEach, expect, test } from 'vitest';
import { freshDatabase } from '../../testing/openTestPlatform';
import { scratchFolder } from '../../testing/scratchFolder';
import { createTestClient } from '../../testing/testClient';
import { startTestServer } from '../../testing/testServer';
import { createCleanups } from '../cleanups';
import type { Config } from '../config';
import { createLog } from '../log';
import { openDatabase } from './database';
import { migrate, readMigrations } from './migrate';

/** Each release that changes the columns adds a line here, and its data in releases/. */
const RELEASES = [{ version: '0.1.0', migrations: 1 }];

const cleanups = createCleanups();
afterEach(cleanups.run);

/** A store that outlives its first opening. */
async function lastingStore(): Promise<Pick<Config, 'database' | 'dataDir'>> {
  const dataDir = await scratchFolder(cleanups);
  const database = await freshDatabase(cleanups);
  return { dataDir, database: database.kind === 'server' ? database : { kind: 'disk' } };
}

/** Today's server, on a release's data and whatever `moreData` adds to it. */
async function upgradeFrom({ version, migrations }: (typeof RELEASES)[number], moreData = '') {
  const config = await lastingStore();
  const old = await openDatabase(config, createLog('error'));
  cleanups.add(old.close);
  await migrate(old.pool, readMigrations().slice(0, migrations));
  const data = readFileSync(new URL(`./releases/${version}.sql`, import.meta.url), 'utf8');
  await old.pool.query(data + moreData);
  await old.close();

  const server = await startTestServer({ config });
  cleanups.add(server.close);
  return server;
}

test.each(RELEASES)('data written by $version still serves', async (release) => {
  const server = await upgradeFrom(release);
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

test("a job's report from 0.1.0 still names the poster", async () => {
  const server = await upgradeFrom(
    RELEASES[0],
    `insert into reports (reporter_id, target_type, target_id, institution_id, reason, state, created_at)
     select user_id, 'job', id, institution_id, '押金', 'open', created_at from seekers, jobs`,
  );
  const admin = await server.user('admin');
  expect((await admin.call('GET /admin/reports')).items).toMatchObject([
    { user: { name: '周明远' } },
  ]);
});

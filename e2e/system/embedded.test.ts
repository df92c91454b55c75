import fs from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runUpkeep } from '@art-jobs/server/platform/database/embeddedUpkeep';
import { openCluster } from '@art-jobs/server/platform/database/pgliteCluster';
import { openTestPlatform } from '@art-jobs/server/testing/openTestPlatform';
import { expect, onTestFinished, test, vi } from 'vitest';

test('every commit flushes the log to the disk before it is acknowledged', async () => {
  const parent = await mkdtemp(join(tmpdir(), 'art-jobs-fsync-'));
  const pglite = await openCluster({ kind: 'disk', dir: join(parent, 'database') });
  const flush = vi.spyOn(fs, 'fsyncSync');
  onTestFinished(async () => {
    flush.mockRestore();
    await pglite.close();
    await rm(parent, { recursive: true });
  });
  await pglite.exec('create table notes (id int)');

  for (const id of [1, 2, 3]) {
    flush.mockClear();
    await pglite.query('insert into notes values ($1)', [id]);
    const flushedFiles = flush.mock.calls.map(([descriptor]) => fs.fstatSync(descriptor).ino);
    const { rows } = await pglite.query<{ name: string }>(
      'select pg_walfile_name(pg_current_wal_lsn()) as name',
    );
    expect(flushedFiles).toContain(
      fs.statSync(join(parent, 'database', 'pg_wal', rows[0].name)).ino,
    );
  }
});

test('upkeep reclaims dead rows and refreshes the statistics', async () => {
  const { pool, close } = await openTestPlatform();
  onTestFinished(close);
  await pool.query('create table notes as select generate_series(1, 5000) as id');
  await pool.query('delete from notes where id > 100');
  await runUpkeep(pool);
  const { rows } = await pool.query(
    `select reltuples, relpages from pg_class where relname = 'notes'`,
  );
  expect(rows).toEqual([{ reltuples: 100, relpages: 1 }]);
});

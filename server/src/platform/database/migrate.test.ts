import { afterEach, beforeEach, expect, test } from 'vitest';
import { freshDatabase } from '../../testing/openTestPlatform';
import { createCleanups } from '../cleanups';
import { createLog } from '../log';
import { openDatabase, type OpenDatabase } from './database';
import { appliedMigrations, migrate } from './migrate';

const first = {
  hash: 'first',
  statements: ['create table notes (body text)', `insert into notes values ('kept')`],
};
const second = {
  hash: 'second',
  statements: ['alter table notes add is_read boolean default false'],
};

const cleanups = createCleanups();
let pool: OpenDatabase['pool'];
beforeEach(async () => {
  const opened = await openDatabase(
    { database: await freshDatabase(cleanups), dataDir: '' },
    createLog('error'),
  );
  cleanups.add(opened.close);
  pool = opened.pool;
});
afterEach(cleanups.run);

const notes = async () => (await pool.query('select * from notes')).rows;

test('processes that start together migrate once, and an older release is then refused', async () => {
  await Promise.all([1, 2, 3, 4].map(() => migrate(pool, [first, second])));
  await expect(migrate(pool, [first])).rejects.toThrow('newer release');
  expect(await notes()).toEqual([{ body: 'kept', is_read: false }]);
  expect(await appliedMigrations(pool)).toEqual(['first', 'second']);
});

test('an upgrade that fails halfway leaves the data as the last release had it', async () => {
  await migrate(pool, [first]);
  await expect(
    migrate(pool, [first, second, { hash: 'broken', statements: ['select 1 / 0'] }]),
  ).rejects.toThrow();
  expect(await notes()).toEqual([{ body: 'kept' }]);
  await migrate(pool, [first, second]);
  expect(await notes()).toEqual([{ body: 'kept', is_read: false }]);
});

import { sql } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { openTestPlatform } from '../../testing/openTestPlatform';
import { isUniqueViolation } from './errors';

const { db, pool, close } = await openTestPlatform();
afterAll(close);
await pool.query('create table notes (id int primary key, body text)');

const insertNote = (id: number, body = '') =>
  pool.query({
    name: 'insert-note',
    text: 'insert into notes values ($1, $2) returning *',
    values: [id, body],
  });

test('values come back as the same types on either store', async () => {
  const at = new Date('2026-03-01T08:00:00.123Z');
  const { rows } = await pool.query(
    'select $1::timestamptz as at, 7::bigint as big, 1.5::float8 as ratio, $2::text[] as words, $3::jsonb as meta, $4::bytea as bytes',
    [at, ['钢琴', 'a"b', null], { emoji: '🎹' }, Buffer.from([0, 255])],
  );
  expect(rows).toEqual([
    {
      at,
      big: '7',
      ratio: 1.5,
      words: ['钢琴', 'a"b', null],
      meta: { emoji: '🎹' },
      bytes: Buffer.from([0, 255]),
    },
  ]);
});

test('a prepared statement names the constraint that it broke, and works afterwards', async () => {
  await insertNote(1);
  const error: unknown = await insertNote(1).catch((failure) => failure);
  expect(isUniqueViolation(error, 'notes_pkey')).toBe(true);
  expect(isUniqueViolation(error, 'another_key')).toBe(false);
  expect((await insertNote(2)).rowCount).toBe(1);
});

test('a failed transaction undoes its own writes and nobody else’s', async () => {
  const failing = db.transaction(async (tx) => {
    await tx.execute(sql`insert into notes values (10)`);
    await tx.execute(sql`insert into notes values (10)`);
  });
  const [error] = await Promise.all([failing.catch((failure) => failure), insertNote(11)]);
  expect(isUniqueViolation(error)).toBe(true);
  expect((await pool.query('select id from notes where id in (10, 11)')).rows).toEqual([
    { id: 11 },
  ]);
});

test('a value of several megabytes goes there and back', async () => {
  const body = '芭蕾'.repeat(1_000_000);
  expect((await insertNote(20, body)).rows[0].body === body).toBe(true);
});

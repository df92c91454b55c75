import { sql } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { openTestPlatform } from '../testing/openTestPlatform';
import { createLog } from './log';

const PHONE = '13800138000';
const { db, close } = await openTestPlatform();
afterAll(close);

function logged(fields: object, message?: string): string {
  let text = '';
  createLog('info', { write: (line) => (text += line) }).error(fields, message);
  return text;
}

test('tokens and contact details are hidden', () => {
  const line = logged(
    { token: 'abc.def', user: { phone: PHONE, email: 'lin@example.com' } },
    'Failed',
  );
  expect(line).not.toMatch(/abc\.def|138|lin@/);
});

test.each([
  ['a duplicate', sql`insert into installation values (${PHONE}, ''), (${PHONE}, '')`, '23505'],
  ['a value of the wrong type', sql`select ${`\n    at ${PHONE}`}::uuid`, '22P02'],
])('a query that failed on %s is logged without its values', async (_name, query, code) => {
  const err: unknown = await db.execute(query).catch((error) => error);
  for (const line of [logged({ err }, 'Failed'), logged({ err }), logged(err as Error)]) {
    expect(line).toContain(code);
    expect(line).not.toContain(PHONE);
  }
});

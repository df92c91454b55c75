import { validate } from '@art-jobs/contract/validate';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { send, startWalk } from './walk/stories';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
const cursorOf = (position) => Buffer.from(JSON.stringify(position)).toString('base64url');
const awkwardTexts = [
  'a\u0000b',
  `'; -- %_\\ </script> $1 {{x}}`,
  '🎹'.repeat(5001),
  UNKNOWN_ID,
  '0000-01-01',
  '9999-12-31T23:59:59-12:00',
  '99999999999999999999',
  cursorOf(['0000-01-01T00:00:00.000Z', UNKNOWN_ID]),
  cursorOf([1e30]),
  cursorOf(1e30),
  cursorOf('\u0000'),
];
const awkwardValues = [
  ...awkwardTexts,
  '\ud800',
  '',
  undefined,
  null,
  true,
  -1,
  0.5,
  2 ** 31,
  1e300,
  [],
  [UNKNOWN_ID, UNKNOWN_ID],
  [null],
  {},
];

let server;
const calls = new Map();

beforeAll(async () => {
  const walk = await startWalk();
  server = walk.server;
  const played = [];
  await walk.play((call) => void played.push(call));
  const deletion = played.find(({ route }) => route.key === 'DELETE /me');
  for (const call of played) if (call.token !== deletion.token) calls.set(call.route.key, call);
  // The people who made these two calls have left by the end of their stories.
  const { token } = calls.get('PATCH /me/seeker');
  for (const key of ['PUT /me/seeker', 'PUT /me/password']) {
    calls.set(key, { ...played.find(({ route }) => route.key === key), token });
  }
}, 120_000);
afterAll(() => server.close());

/** The call again with one field changed, and whether the contract refuses that field. */
function* variantsOf(call) {
  const { route, url } = call;
  const refuses = (schema, input, field) =>
    Object.keys(validate(schema, input).problems ?? {}).some((path) => path.startsWith(field));
  for (const field of Object.keys(route.body?.shape ?? {})) {
    for (const value of awkwardValues) {
      const body = { ...JSON.parse(call.body), [field]: value };
      yield {
        ...call,
        field,
        value,
        body: JSON.stringify(body),
        isInvalid: refuses(route.body, body, field),
      };
    }
  }
  for (const field of Object.keys(route.query?.shape ?? {})) {
    for (const value of awkwardTexts.filter((text) => text.length < 200)) {
      const changed = new URL(url);
      changed.searchParams.set(field, value);
      yield {
        ...call,
        field,
        value,
        url: changed,
        isInvalid: refuses(route.query, Object.fromEntries(changed.searchParams), field),
      };
    }
  }
  for (const field of Object.keys(route.params.shape)) {
    for (const value of ['a%00b', '%27;--', UNKNOWN_ID]) {
      const changed = new URL(`/api${route.path.replace(/[:*]\w+/, value)}`, url);
      yield { ...call, field, value, url: changed, isInvalid: value !== UNKNOWN_ID };
    }
  }
}

async function answerTo(variant) {
  const response = await send(variant.url, variant);
  const text = await response.text();
  const error = response.ok ? undefined : JSON.parse(text).error;
  if (error?.code !== 'rate_limited') return { status: response.status, error };
  server.clock.advance(error.values.wait * 1000);
  return answerTo(variant);
}

async function faultsAmong(isInvalid, isRight) {
  const variants = [...calls.values()]
    .flatMap((call) => [...variantsOf(call)])
    .filter((variant) => variant.isInvalid === isInvalid);
  expect(variants.length).toBeGreaterThan(500);
  const faults = [];
  for (const variant of variants) {
    const answer = await answerTo(variant);
    if (!isRight(answer, variant))
      faults.push(
        `${variant.route.key} ${variant.field}=${JSON.stringify(variant.value)?.slice(0, 40)}: ${answer.status}`,
      );
  }
  return faults;
}

async function fingerprint() {
  const { pool } = server.context;
  const { rows } = await pool.query(
    `select tablename from pg_tables where schemaname = 'public' and tablename not like 'task%' order by 1`,
  );
  const sums = rows.map(
    ({ tablename }) => `(select sum(hashtext(t::text)) from ${tablename} t) as ${tablename}`,
  );
  return (await pool.query(`select ${sums.join(', ')}`)).rows;
}

test('an invalid field of any route gets a 400 that names it, and nothing is stored', async () => {
  const before = await fingerprint();
  const namesField = ({ status, error }, { field }) =>
    status === 400 && Object.keys(error.fields).some((path) => path.startsWith(field));
  expect(await faultsAmong(true, namesField)).toEqual([]);
  expect(await fingerprint()).toEqual(before);
}, 180_000);

test('an awkward but well-formed field of any route is never a fault', async () => {
  expect(await faultsAmong(false, ({ status }) => status < 500)).toEqual([]);
}, 180_000);

test('an empty PATCH is valid, unless the route has just one field, which it then names', async () => {
  const patches = [...calls.values()].filter(({ route }) => route.key.startsWith('PATCH'));
  const refusals = {};
  for (const call of patches) {
    const { error } = await answerTo({ ...call, body: '{}' });
    if (error?.code === 'invalid') refusals[call.route.key] = error.fields;
  }
  expect(refusals).toEqual({
    'PATCH /applications/:id': { state: 'This is required' },
    'PATCH /me/works/:id': { caption: 'This is required' },
  });
});

test.each([
  ['broken JSON', { body: '{"displayName":' }, 400, /not a JSON object/],
  ['a list for a record', { body: '[]' }, 400, /body: Expected object/],
  [
    'a form for JSON',
    { body: new URLSearchParams({ displayName: 'Lin' }) },
    400,
    /application\/json/,
  ],
  [
    'a body over 100 KB',
    { body: JSON.stringify({ displayName: 'a'.repeat(103_000) }) },
    413,
    /100 KB/,
  ],
])('%s is refused with the cause', async (_name, change, status, message) => {
  const answer = await answerTo({ ...calls.get('PATCH /me'), ...change });
  expect(answer).toMatchObject({ status, error: { message: expect.stringMatching(message) } });
});

import { afterAll, beforeAll, expect, test } from 'vitest';
import { addSeekers } from '../../testing/bulkSeekers';
import { DAY } from '../../testing/testClock';
import { startTestServer } from '../../testing/testServer';

let server;
let employer;
const daysAgo = (days) => new Date(server.clock.now().getTime() - days * DAY).toISOString();

async function search(query) {
  const names = [];
  for (let cursor; cursor !== null;) {
    const page = await employer.call('GET /seekers', { query: { ...query, cursor } });
    names.push(...page.items.map(({ displayName }) => displayName));
    cursor = page.nextCursor;
  }
  return names;
}

// The named seekers lie behind a crowd, so they are found through the text index.
beforeAll(async () => {
  server = await startTestServer();
  employer = await server.employer();
  const named = [
    { displayName: '甲', bio: '钢琴老师，考级通过率100%' },
    { displayName: '乙', bio: '小提琴 Ｐｉａｎｏ', city: '110100' },
    { displayName: '丙', bio: '芭蕾舞老师 1000 课时', discipline: 'dance' },
    { displayName: 'Anna Li', bio: 'piano, jazz_band', status: 'open' },
    { displayName: '拼', bio: 'pia ian ano' },
    { displayName: '隐', bio: '钢琴', visible: false },
    { displayName: '歇', bio: '钢琴', status: 'notLooking' },
  ];
  await addSeekers(server.context, [
    ...named.map((seeker, index) => ({ ...seeker, updatedAt: daysAgo(100 + index) })),
    ...Array.from({ length: 4100 }, (_, index) => ({
      displayName: `众${index}`,
      bio: index % 100 === 0 ? '古筝' : '',
      // Ties in time make the cursor's id matter.
      updatedAt: daysAgo(1 + Math.floor(index / 300)).slice(0, 10),
    })),
  ]);
});
afterAll(() => server.close());

test.each([
  ['钢琴', ['甲']],
  ['琴', ['甲', '乙']],
  ['芭蕾', ['丙']],
  ['PIANO', ['乙', 'Anna Li']],
  ['钢琴 老师', ['甲']],
  ['老师　芭蕾', ['丙']],
  ['100%', ['甲']],
  ['_', ['Anna Li']],
  ['anna', ['Anna Li']],
  ["'; --", []],
  ['芭\u0000蕾', ['丙']],
])('%j finds %j', async (q, names) => {
  expect(await search({ q })).toEqual(names);
});

test('filters work with and without words', async () => {
  expect(await search({ discipline: 'dance' })).toEqual(['丙']);
  expect(await search({ city: '北京' })).toEqual(['乙']);
  expect(await search({ q: '老师', discipline: 'music', city: 'chengdu' })).toEqual(['甲']);
  expect(await search({ q: '琴', city: '110100' })).toEqual(['乙']);
});

test('paging neither repeats nor skips, whichever way a page is found', async () => {
  const all = await search({ q: '古筝', limit: 100 });
  expect(new Set(all).size).toBe(41);
  expect(await search({ q: '古筝', limit: 3 })).toEqual(all);
});

test('follows her name, history and captions as they change', async () => {
  const her = await server.seeker({ displayName: '顾南' });
  const body = { kind: 'education', org: '中央美术学院', title: '油画', start: '2015' };
  const entry = await her.call('POST /me/experiences', { body });
  await her.call('POST /me/works', { body: { ...(await server.image(her)), caption: '敦煌临摹' } });
  await her.call('PATCH /me', { body: { displayName: '顾北' } });
  expect(await search({ q: '顾北 美术学院 敦煌' })).toEqual(['顾北']);

  await her.call('DELETE /me/experiences/:id', { params: entry });
  expect([await search({ q: '美术学院' }), await search({ q: '顾南' })]).toEqual([[], []]);
});

test('a member who is also a seeker does not find herself', async () => {
  const { seeker } = await (await server.seeker()).call('GET /me');
  await employer.call('PUT /me/seeker', { body: { ...seeker, displayName: '本人' } });
  expect(await search({ q: '本人' })).toEqual([]);
});

test('a consultant must name a request, and a bad cursor is refused', async () => {
  const consultant = await server.user('consultant');
  expect((await consultant.refused('GET /seekers')).fields).toHaveProperty('requestId');
  const query = { requestId: crypto.randomUUID() };
  expect((await consultant.refused('GET /seekers', { query })).status).toBe(404);
  expect((await employer.refused('GET /seekers', { query: { cursor: 'x' } })).status).toBe(400);
});

import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { encodeCursor } from '../../../platform/http/cursor';
import { DAY } from '../../../testing/testClock';
import { startTestServer } from '../../../testing/testServer';
import { replyFigures } from '../../chat/tables';

let server, seeker;
beforeAll(async () => {
  server = await startTestServer();
  seeker = await server.seeker();
});
afterAll(() => server.close());

const feed = async (query, viewer = seeker) => (await viewer.call('GET /jobs', { query })).items;
const titles = async (query) => (await feed(query)).map(({ title }) => title).sort();

describe('search', () => {
  const city = '杭州';
  beforeAll(async () => {
    const employer = await server.employer({ name: '西湖Harmony艺术中心' });
    for (const [title, description, type] of [
      ['钢琴老师', '一对一', 'fullTime'],
      ['钢琴陪练', '协助老师备课', 'partTime'],
      ['小提琴首席', '课时费100%发放', 'fullTime'],
      ['少儿芭蕾', '每班100人以内，a_b', 'fullTime'],
      ['Ｐｉａｎｏ Tutor', "<script>'; -- \\ 𠮷田", 'intern'],
      ['合唱指挥', '合唱 唱歌', 'fullTime'],
    ]) {
      await server.job(employer, { title, description, type, city, requirements: '会吉他' });
    }
  });

  describe.each(['recommended', 'latest'])('in %s', (tab) => {
    test.each([
      ['钢琴', ['钢琴老师', '钢琴陪练']],
      ['琴', ['小提琴首席', '钢琴老师', '钢琴陪练']],
      ['芭蕾', ['少儿芭蕾']],
      ['PIANO', ['Ｐｉａｎｏ Tutor']],
      ['ｔｕｔｏｒ', ['Ｐｉａｎｏ Tutor']],
      ['钢琴 老师', ['钢琴老师', '钢琴陪练']],
      ['　钢琴　陪练 ', ['钢琴陪练']],
      ['100%', ['小提琴首席']],
      ['%', ['小提琴首席']],
      ['_', ['少儿芭蕾']],
      ['\\', ['Ｐｉａｎｏ Tutor']],
      ["'; --", ['Ｐｉａｎｏ Tutor']],
      ['𠮷', ['Ｐｉａｎｏ Tutor']],
      ['芭\u0000蕾', ['少儿芭蕾']],
      ['harmony 芭蕾', ['少儿芭蕾']],
      ['合唱歌', []],
      ['芭蕾西湖', []],
      ['吉他', []],
    ])('%j finds %j', async (q, found) => {
      expect(await titles({ tab, q, city })).toEqual(found);
    });

    test('combines with filters, and a blank search is no search', async () => {
      expect(await titles({ tab, q: '钢琴', city, type: 'partTime' })).toEqual(['钢琴陪练']);
      expect(await titles({ tab, q: '钢琴', city, salaryMin: 12_001 })).toEqual([]);
      expect(await titles({ tab, q: '芭蕾', city, salaryMin: '1.2万' })).toEqual(['少儿芭蕾']);
      expect(await titles({ tab, q: ' \u200b ', city })).toHaveLength(6);
    });
  });
});

test('a card says who is hiring, how soon they answer, and what she has done about it', async () => {
  const employer = await server.employer({ name: '锦江琴院', displayName: '何静' });
  const job = await server.job(employer, { salaryMin: 9000, salaryMax: 13_000 });
  const card = async () => (await feed({ q: '锦江琴院', tab: 'latest' }))[0];
  expect(await card()).toMatchObject({
    id: job.id,
    description: job.description,
    publishedAt: job.publishedAt,
    institution: { name: '锦江琴院' },
    verified: true,
    match: { score: 98, discipline: 40, city: 25, salary: 23, fresh: 10 },
    recruiter: { displayName: '何静', title: '校长', lastActive: 'today', replyRate: null },
    application: null,
    saved: false,
    blocked: false,
    own: false,
  });

  const { id } = await seeker.call('POST /jobs/:id/applications', { params: { id: job.id } });
  await seeker.call('PUT /me/saved-jobs/:jobId', { params: { jobId: job.id } });
  const { institutionId } = employer;
  await seeker.call('PUT /me/blocks/:institutionId', { params: { institutionId } });
  await server.context.db
    .insert(replyFigures)
    .values({ userId: employer.id, percent: 92, minutes: 35 });
  server.clock.advance(8 * DAY);
  expect(await card()).toMatchObject({
    match: { score: 88, fresh: 0 },
    recruiter: { lastActive: 'thisMonth', replyRate: 92, replyMinutes: 35 },
    application: { id, state: 'sent' },
    saved: true,
    blocked: true,
  });

  const [own] = await feed({ q: '锦江琴院' }, employer);
  expect(own).toMatchObject({ own: true, match: null, application: null, blocked: false });
  expect(await employer.refused('GET /jobs', { query: { tab: 'recommended' } })).toMatchObject({
    status: 403,
    code: 'seeker_profile_required',
  });
});

test('saved jobs and an institution’s jobs are paged, newest first', async () => {
  const [employer, saver] = [await server.employer(), await server.seeker()];
  const draft = await server.job(employer, { state: 'draft' });
  const ids = [];
  for (let made = 0; made < 3; made++) {
    server.clock.advance(1000);
    ids.unshift((await server.job(employer)).id);
    await saver.call('PUT /me/saved-jobs/:jobId', { params: { jobId: ids[0] } });
  }
  await saver.call('PUT /me/saved-jobs/:jobId', { params: { jobId: ids[2] } });
  const params = { id: employer.institutionId };
  for (const route of ['GET /me/saved-jobs', 'GET /institutions/:id/jobs']) {
    const first = await saver.call(route, { params, query: { limit: 2 } });
    const rest = await saver.call(route, { params, query: { limit: 2, cursor: first.nextCursor } });
    expect([...first.items, ...rest.items].map(({ id }) => id)).toEqual(ids);
    expect(rest.nextCursor).toBeNull();
  }

  await employer.call('PATCH /jobs/:id', { params: { id: ids[0] }, body: { state: 'closed' } });
  await saver.call('DELETE /me/saved-jobs/:jobId', { params: { jobId: ids[1] } });
  const { items } = await saver.call('GET /me/saved-jobs');
  expect(items.map(({ id, state }) => [id, state])).toEqual([
    [ids[0], 'closed'],
    [ids[2], 'open'],
  ]);
  const detail = await server.signedOut.call('GET /jobs/:id', { params: { id: ids[2] } });
  expect(detail).toMatchObject({ institutionOpenJobs: 2, recruiter: null, saved: false });
  const refusal = await saver.refused('PUT /me/saved-jobs/:jobId', { params: { jobId: draft.id } });
  expect(refusal.status).toBe(404);
});

const [time, id] = ['2027-01-01T00:00:00.000Z', '5b0f3c1e-0000-4000-8000-000000000000'];
test.each([
  [{ limit: 0 }, 'limit'],
  [{ limit: 101 }, 'limit'],
  [{ tab: 'popular' }, 'tab'],
  [{ city: 'Suzhou' }, 'city'],
  [{ salaryMin: '面议' }, 'salaryMin'],
  [{ salaryMin: '99999999999' }, 'salaryMin'],
  [{ q: '琴'.repeat(101) }, 'q'],
  [{ cursor: 'nonsense' }, 'cursor'],
  [{ cursor: encodeCursor([time, 1e12, time, id]) }, 'cursor'],
  [{ cursor: encodeCursor([time, 90, time, id]), tab: 'latest' }, 'cursor'],
])('%j is refused by name', async (query, field) => {
  const { status, fields } = await seeker.refused('GET /jobs', { query });
  expect([status, Object.keys(fields)]).toEqual([400, [field]]);
});

test.each(['1000-01-01T00:00:00.000Z', '2149-06-08T00:00:00.000Z', '2999-12-31T23:59:59.999Z'])(
  'a cursor dated %s is answered',
  async (far) => {
    const cursor = encodeCursor([far, 100, far, id]);
    expect(await feed({ cursor, q: '竖琴' })).toEqual([]);
  },
);

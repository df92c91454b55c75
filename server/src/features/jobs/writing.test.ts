import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { DAY } from '../../testing/testClock';
import { startTestServer } from '../../testing/testServer';
import { takeDownJob } from './stewardship';
import { jobs } from './tables';

let server, admin, seeker, employer;
beforeAll(async () => {
  server = await startTestServer();
  [admin, seeker, employer] = await Promise.all([
    server.user('admin'),
    server.seeker(),
    server.employer(),
  ]);
});
afterAll(() => server.close());

const form = {
  title: '古筝老师',
  discipline: 'music',
  type: 'fullTime',
  city: '成都',
  salaryMin: 8000,
  salaryMax: 12_000,
  description: '小班课',
  requirements: '本科',
  headcount: 2,
  state: 'open',
};
const about = ({ id }, body?) => ({ params: { id }, body });
const patch = (who, job, body) => who.call('PATCH /jobs/:id', about(job, body));
const refusedPatch = (who, job, body) => who.refused('PATCH /jobs/:id', about(job, body));
const suspend = ({ institutionId }, suspended) =>
  admin.call('PUT /admin/institutions/:id/suspension', about({ id: institutionId }, { suspended }));
async function isListed({ id }, q?) {
  const { items } = await seeker.call('GET /jobs', { query: { tab: 'latest', limit: 100, q } });
  return items.some((job) => job.id === id);
}

describe('the verification gate', () => {
  test.each(['pending', 'rejected'])('a %s institution saves drafts only', async (verifyState) => {
    const waiting = await server.employer({ verifyState });
    const gate = { status: 403, code: 'not_verified' };
    expect(await waiting.refused('POST /jobs', { body: form })).toMatchObject(gate);
    const draft = await server.job(waiting, { state: 'draft', clientId: waiting.id });
    expect(await patch(waiting, draft, { title: '改过' })).toMatchObject({ publishedAt: null });
    expect(await refusedPatch(waiting, draft, { state: 'open' })).toMatchObject(gate);
    const retry = { body: { ...form, clientId: waiting.id } };
    expect(await waiting.refused('POST /jobs', retry)).toMatchObject(gate);
    expect((await seeker.refused('GET /jobs/:id', about(draft))).status).toBe(404);
    expect(await waiting.call('GET /jobs/:id', about(draft))).toMatchObject({ verified: false });
    expect(await waiting.call('GET /me/jobs/totals')).toMatchObject({ draft: 1, open: 0 });
  });

  test('a draft is published once the institution is approved', async () => {
    const waiting = await server.employer({ verifyState: 'pending' });
    const draft = await server.job(waiting, { state: 'draft' });
    const review = about({ id: waiting.institutionId }, { verifyState: 'approved' });
    await admin.call('POST /admin/institutions/:id/review', review);
    expect(await patch(waiting, draft, { state: 'open' })).toMatchObject({ state: 'open' });
    expect(await isListed(draft)).toBe(true);
  });

  test('suspension hides jobs and stops all but closing, until it is lifted', async () => {
    const owner = await server.employer();
    const [kept, closed] = [await server.job(owner), await server.job(owner)];
    await seeker.call('PUT /me/saved-jobs/:jobId', { params: { jobId: kept.id } });
    await suspend(owner, true);

    expect(await isListed(kept)).toBe(false);
    expect((await seeker.refused('GET /jobs/:id', about(kept))).status).toBe(404);
    expect((await seeker.refused('POST /jobs/:id/applications', about(kept))).code).toBe(
      'job_closed',
    );
    const [saved] = (await seeker.call('GET /me/saved-jobs')).items;
    expect(saved).toMatchObject({ state: 'closed', description: '', verified: false });
    expect((await refusedPatch(owner, kept, { title: '新' })).code).toBe('institution_suspended');
    await patch(owner, closed, { state: 'closed' });
    expect((await refusedPatch(owner, closed, { state: 'open' })).status).toBe(403);

    await suspend(owner, false);
    expect([await isListed(kept), await isListed(closed)]).toEqual([true, false]);
  });

  test('no job published during a suspension stays in the feed', async () => {
    const owner = await server.employer();
    const post = async () =>
      expect([201, 403]).toContain((await owner.send('POST /jobs', { body: form })).status);
    await Promise.all([post(), post(), suspend(owner, true), post(), post()]);
    const theirs = await seeker.call(
      'GET /institutions/:id/jobs',
      about({ id: owner.institutionId }),
    );
    expect(theirs.items).toEqual([]);
  });
});

describe('fields', () => {
  test('are read as people type them', async () => {
    const typed = {
      title: ' 古筝\u0000老师\n',
      city: 'Chengdu',
      salaryMin: '8k',
      salaryMax: '１.２万',
    };
    expect(await server.job(employer, { ...typed, description: 'a\u0000b\n\tc' })).toMatchObject({
      title: '古筝老师',
      city: '510100',
      salaryMin: 8000,
      salaryMax: 12_000,
      description: 'ab\n\tc',
    });
  });

  test('may reach their limits, counted in code points', async () => {
    const longest = { title: '🎹'.repeat(60), description: '🎻'.repeat(5000), headcount: 999 };
    expect(await server.job(employer, longest)).toMatchObject(longest);
  });

  test.each([
    [{ salaryMin: 8000, salaryMax: 5000 }, 'salaryMax', 'Max must be at least min'],
    [{ salaryMin: 900, salaryMax: 500 }, 'salaryMax', 'Max must be at least min'],
    [{ salaryMin: 999, salaryMax: 2000 }, 'salaryMin', '1,000'],
    [{ salaryMin: 100_000, salaryMax: 200_001 }, 'salaryMax', '200,000'],
    [{ salaryMin: 4000, salaryMax: 12_001 }, 'salaryMax', '3 times'],
    [{ salaryMin: 8000.5 }, 'salaryMin', 'whole number'],
    [{ salaryMax: '面议' }, 'salaryMax', 'figure is required'],
    [{ salaryMax: null }, 'salaryMax', 'required'],
    [{ title: '琴'.repeat(61) }, 'title', '60'],
    [{ title: ' ' }, 'title', 'required'],
    [{ requirements: '琴'.repeat(5001) }, 'requirements', '5000'],
    [{ headcount: 0 }, 'headcount', 'at least 1'],
    [{ city: 'Suzhou' }, 'city', '宿州'],
  ])(
    'case %# is refused on drafts and edits too, and stores nothing',
    async (bad, field, words) => {
      const job = await server.job(employer);
      const totals = await employer.call('GET /me/jobs/totals');
      for (const { status, fields } of [
        await employer.refused('POST /jobs', { body: { ...form, ...bad } }),
        await employer.refused('POST /jobs', { body: { ...form, ...bad, state: 'draft' } }),
        await refusedPatch(employer, job, bad),
      ]) {
        expect([status, fields]).toEqual([400, { [field]: expect.stringContaining(words) }]);
      }
      expect(await employer.call('GET /me/jobs/:id', about(job))).toEqual(job);
      expect(await employer.call('GET /me/jobs/totals')).toEqual(totals);
    },
  );

  test('an edit is judged with the rest of the job, also against a racing edit', async () => {
    const job = await server.job(employer);
    const { message } = await refusedPatch(employer, job, { salaryMin: 13_000 });
    expect(message).toBe('Max must be at least min');
    const replies = await Promise.all(
      [{ salaryMin: 11_000 }, { salaryMax: 9000 }].map((body) =>
        employer.send('PATCH /jobs/:id', about(job, body)),
      ),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 400]);
  });
});

describe('a job’s life', () => {
  test('editing and reopening keep the first publication time, and search follows', async () => {
    const job = await server.job(employer, { title: '扬琴老师', address: '春熙路 1 号' });
    server.clock.advance(DAY);
    await patch(employer, job, { state: 'closed' });
    expect(await isListed(job)).toBe(false);
    const reopened = await patch(employer, job, { state: 'open', title: '琵琶老师' });
    expect(reopened).toMatchObject({ publishedAt: job.publishedAt, address: '春熙路 1 号' });
    expect([await isListed(job, '扬琴'), await isListed(job, '琵琶')]).toEqual([false, true]);
    expect((await refusedPatch(employer, job, { state: 'draft' })).code).toBe('job_state_move');
  });

  test('a deleted job reads as closed, and a deleted draft is gone', async () => {
    const job = await server.job(employer);
    const draft = await server.job(employer, { state: 'draft' });
    for (const each of [job, draft]) await employer.call('DELETE /jobs/:id', about(each));
    expect(await isListed(job)).toBe(false);
    expect(await seeker.call('GET /jobs/:id', about(job))).toMatchObject({ state: 'closed' });
    expect((await refusedPatch(employer, job, { state: 'open' })).status).toBe(404);
    expect((await employer.refused('GET /jobs/:id', about(draft))).status).toBe(404);
    const mine = await employer.call('GET /me/jobs', { query: { limit: 100 } });
    expect(mine.items.filter(({ id }) => id === job.id || id === draft.id)).toEqual([]);
  });

  test('a job that was taken down is withheld and cannot return', async () => {
    const job = await server.job(employer);
    await server.context.db.transaction((tx) => takeDownJob(tx, server.clock.now(), job.id));
    expect(await isListed(job)).toBe(false);
    expect((await seeker.refused('GET /jobs/:id', about(job))).status).toBe(404);
    expect((await admin.call('GET /jobs/:id', about(job))).description).toBe(job.description);
    expect(await employer.call('GET /me/jobs/:id', about(job))).toMatchObject({ takenDown: true });
    expect((await refusedPatch(employer, job, { state: 'open' })).code).toBe('job_taken_down');
  });

  test('repeating a save with its clientId makes one job', async () => {
    const owner = await server.employer();
    const clientId = randomUUID();
    const saves = await Promise.all([1, 2, 3].map(() => server.job(owner, { clientId })));
    expect(new Set(saves.map(({ id }) => id)).size).toBe(1);
    expect(await owner.call('GET /me/jobs/totals')).toMatchObject({ open: 1 });
  });

  test('another institution can neither read nor change it', async () => {
    const [job, rival] = [await server.job(employer), await server.employer()];
    for (const route of ['PATCH /jobs/:id', 'DELETE /jobs/:id']) {
      expect((await rival.refused(route, about(job, { title: '改' }))).status).toBe(404);
      expect((await seeker.refused(route, about(job, { title: '改' }))).status).toBe(403);
    }
    expect((await rival.refused('GET /me/jobs/:id', about(job))).status).toBe(404);
    expect(await employer.call('GET /me/jobs/:id', about(job))).toEqual(job);
  });

  test('My Jobs is paged and filtered by state', async () => {
    const owner = await server.employer();
    const ids = [];
    for (const state of ['open', 'draft', 'open', 'open']) {
      server.clock.advance(1000);
      const job = await server.job(owner, { state });
      if (state === 'open') ids.unshift(job.id);
    }
    const query = { state: 'open', limit: 2 };
    const first = await owner.call('GET /me/jobs', { query });
    const rest = await owner.call('GET /me/jobs', {
      query: { ...query, cursor: first.nextCursor },
    });
    expect([...first.items, ...rest.items].map(({ id }) => id)).toEqual(ids);
  });
});

test('an institution has at most 500 open jobs, however many publish at once', async () => {
  const owner = await server.employer();
  const draft = await server.job(owner, { state: 'draft' });
  const { id, ...open } = await server.job(owner);
  await server.context.db.insert(jobs).values(Array(497).fill(open));
  const replies = await Promise.all(
    [1, 2, 3, 4, 5].map(() => owner.send('POST /jobs', { body: form })),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([201, 201, 409, 409, 409]);
  expect((await refusedPatch(owner, draft, { state: 'open' })).message).toContain('500 open jobs');
  await patch(owner, { id }, { title: '仍可编辑', state: 'open' });
});

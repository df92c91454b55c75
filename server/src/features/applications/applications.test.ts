import { hasSalaryChanged } from '@art-jobs/contract/applications/states';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { nextEvent } from '../../testing/testClient';
import { startTestServer } from '../../testing/testServer';
import { moveToInterview } from './moves';

let server, employer, seeker;
beforeAll(async () => {
  server = await startTestServer();
  [employer, seeker] = [await server.employer(), await server.seeker()];
});
afterAll(() => server.close());

const about = ({ id }, body?) => ({ params: { id }, body });
const apply = (who, job) => who.call('POST /jobs/:id/applications', about(job));
const refusedApply = (who, job) => who.refused('POST /jobs/:id/applications', about(job));
const move = (who, application, state) =>
  who.call('PATCH /applications/:id', about(application, { state }));
const tryMove = (who, application, state) =>
  who.send('PATCH /applications/:id', about(application, { state }));
const applicants = async (who, job, query?) =>
  (await who.call('GET /jobs/:id/applications', { ...about(job), query })).items;
const fresh = async () => apply(seeker, await server.job(employer));

describe('applying', () => {
  test('simultaneous taps make one application, and the others hear "Already applied"', async () => {
    const job = await server.job(employer);
    const taps = await Promise.all(
      Array.from({ length: 8 }, () => seeker.send('POST /jobs/:id/applications', about(job))),
    );
    expect(taps.map(({ status }) => status).sort()).toEqual([201, ...Array(7).fill(409)]);
    expect((await refusedApply(seeker, job)).message).toBe('Already applied');
    expect(await applicants(employer, job)).toHaveLength(1);
  });

  test('withdrawal is final', async () => {
    const application = await fresh();
    await move(seeker, application, 'withdrawn');
    expect((await refusedApply(seeker, application.job)).code).toBe('already_applied');
  });

  test('a closed job and a draft take none', async () => {
    const job = await server.job(employer);
    await employer.call('PATCH /jobs/:id', about(job, { state: 'closed' }));
    expect(await refusedApply(seeker, job)).toMatchObject({
      status: 409,
      message: 'No longer hiring',
    });
    const draft = await server.job(employer, { state: 'draft' });
    expect((await refusedApply(seeker, draft)).status).toBe(404);
  });

  test('not to her own institution, nor to one she blocks', async () => {
    const [job, her] = [await server.job(employer), await server.seeker()];
    const { institutionId } = employer;
    await her.call('PUT /me/blocks/:institutionId', { params: { institutionId } });
    expect(await refusedApply(her, job)).toMatchObject({
      code: 'apply_blocked',
      values: { institutionId },
    });

    const { token } = await employer.call('POST /me/institution/invites');
    await her.call('POST /invites/accept', { body: { token, title: 'HR' } });
    expect((await refusedApply(her, job)).code).toBe('apply_own_institution');
  });

  test('her list keeps the salary she applied at, her chat, and a job deleted since', async () => {
    const [job, her] = [await server.job(employer), await server.seeker()];
    await apply(her, job);
    const chat = await her.call('POST /conversations', { body: { jobId: job.id } });
    await employer.call('PATCH /jobs/:id', about(job, { salaryMin: 6000, salaryMax: 9000 }));
    expect(await applicants(employer, job)).toMatchObject([{ conversationId: chat.id }]);
    await employer.call('DELETE /jobs/:id', about(job));

    const [sent] = (await her.call('GET /me/applications')).items;
    expect(sent).toMatchObject({ salaryMin: 8000, salaryMax: 12_000, conversationId: chat.id });
    expect(sent.job).toMatchObject({ salaryMin: 6000, state: 'closed' });
    expect(hasSalaryChanged(sent, sent.job)).toBe(true);
  });
});

describe('states', () => {
  test('only the employer opening that application marks it viewed, and she hears at once', async () => {
    const application = await fresh();
    const socket = await seeker.connect();
    expect(await applicants(employer, application.job)).toMatchObject([{ state: 'sent' }]);
    expect((await seeker.call('GET /applications/:id', about(application))).state).toBe('sent');

    const heard = nextEvent(socket, 'application.changed');
    expect((await employer.call('GET /applications/:id', about(application))).state).toBe('viewed');
    expect(await heard).toEqual({ id: application.id, jobId: application.jobId, state: 'viewed' });
    socket.close();
  });

  const targets = ['sent', 'viewed', 'interview', 'hired', 'rejected', 'withdrawn'];
  test.each([
    ['sent', [200, 200, 200, 200, 200, 200]],
    ['viewed', [409, 200, 200, 200, 200, 200]],
    ['interview', [409, 409, 200, 200, 200, 409]],
    ['hired', [409, 409, 409, 200, 409, 409]],
    ['rejected', [409, 409, 409, 409, 200, 409]],
    ['withdrawn', [409, 409, 409, 409, 409, 200]],
  ])('from %s they move forward only', async (from, statuses) => {
    const mover = (state) => (state === 'withdrawn' ? seeker : employer);
    const answers = await Promise.all(
      targets.map(async (to) => {
        const application = await fresh();
        await move(mover(from), application, from);
        return (await tryMove(mover(to), application, to)).status;
      }),
    );
    expect(answers).toEqual(statuses);
  });

  test('neither side makes the other’s move, and a stranger makes none', async () => {
    const application = await fresh();
    expect((await tryMove(seeker, application, 'hired')).status).toBe(403);
    expect((await tryMove(employer, application, 'withdrawn')).status).toBe(403);
    for (const stranger of [await server.employer(), await server.seeker()]) {
      expect((await tryMove(stranger, application, 'rejected')).status).toBe(404);
      expect((await stranger.send('GET /applications/:id', about(application))).status).toBe(404);
      expect((await stranger.send('GET /jobs/:id/applications', about(application.job))).ok).toBe(
        false,
      );
    }
    expect(await applicants(employer, application.job)).toMatchObject([{ state: 'sent' }]);
  });

  test('of a withdrawal and a hire at once, one wins', async () => {
    const application = await fresh();
    const replies = await Promise.all([
      tryMove(seeker, application, 'withdrawn'),
      tryMove(employer, application, 'hired'),
    ]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test('an invite moves a live application to interview, and no other', async () => {
    const [live, decided] = [await fresh(), await fresh()];
    await move(employer, decided, 'rejected');
    const invite = (application) =>
      moveToInterview(server.context.db, server.clock.now(), application);
    expect(await invite(live)).toMatchObject([{ state: 'interview' }]);
    expect(await invite(decided)).toEqual([]);
  });
});

describe('the employer’s view', () => {
  test('has scores, a filter, pages, counts, and says when the headcount is filled', async () => {
    const owner = await server.employer();
    const job = await server.job(owner, { headcount: 2 });
    const sent = [];
    for (const profile of [{}, { city: '北京' }, { discipline: 'dance' }]) {
      server.clock.advance(1000);
      sent.push(await apply(await server.seeker(profile), job));
    }
    const first = await owner.call('GET /jobs/:id/applications', {
      ...about(job),
      query: { limit: 2 },
    });
    const rest = await applicants(owner, job, { cursor: first.nextCursor });
    expect([...first.items, ...rest].map(({ match }) => match.score)).toEqual([60, 75, 100]);

    expect((await move(owner, sent[0], 'hired')).headcountFilled).toBe(false);
    expect((await move(owner, sent[1], 'hired')).headcountFilled).toBe(true);
    expect(await applicants(owner, job, { state: 'sent' })).toMatchObject([{ id: sent[2].id }]);
    const [managed] = (await owner.call('GET /me/jobs')).items;
    expect(managed.applicants).toMatchObject({ sent: 1, hired: 2, viewed: 0 });
    expect((await owner.call('GET /me/jobs/totals')).newApplications).toBe(1);
  });

  async function traces(owner, application) {
    const { applicants: counts } = await owner.call('GET /me/jobs/:id', about(application.job));
    return {
      listed: (await applicants(owner, application.job)).length,
      counted: Object.values(counts).reduce((sum, count) => sum + count),
      unopened: (await owner.call('GET /me/jobs/totals')).newApplications,
      opened: (await owner.send('GET /applications/:id', about(application))).status,
      moved: (await tryMove(owner, application, 'interview')).status,
    };
  }
  const none = { listed: 0, counted: 0, unopened: 0, opened: 404, moved: 404 };
  const all = { listed: 1, counted: 1, unopened: 1, opened: 200, moved: 200 };

  test('keeps an applicant who hid her profile', async () => {
    const [owner, her] = [await server.employer(), await server.seeker({ visible: false })];
    expect(await traces(owner, await apply(her, await server.job(owner)))).toEqual(all);
  });

  test('loses every trace of one who blocks it, until she unblocks', async () => {
    const [owner, her] = [await server.employer(), await server.seeker()];
    const application = await apply(her, await server.job(owner));
    const params = { institutionId: owner.institutionId };
    await her.call('PUT /me/blocks/:institutionId', { params });
    expect(await traces(owner, application)).toEqual(none);
    await her.call('DELETE /me/blocks/:institutionId', { params });
    expect(await traces(owner, application)).toEqual(all);
  });

  test('hears nothing when one who blocks it withdraws', async () => {
    const [owner, her] = [await server.employer(), await server.seeker()];
    const application = await apply(her, await server.job(owner));
    await her.call('PUT /me/blocks/:institutionId', {
      params: { institutionId: owner.institutionId },
    });
    const socket = await owner.connect();
    const heard = nextEvent(socket, 'application.changed');
    await move(her, application, 'withdrawn');
    const later = await apply(seeker, application.job);
    expect(await heard).toMatchObject({ id: later.id });
    socket.close();
  });

  test('loses every trace of one who deleted her account', async () => {
    const [owner, her] = [await server.employer(), await server.seeker()];
    const application = await apply(her, await server.job(owner));
    await her.call('DELETE /me');
    expect(await traces(owner, application)).toEqual(none);
  });
});

import { randomUUID } from 'node:crypto';
import { limits } from '@art-jobs/contract/limits';
import { afterAll, beforeAll, expect, test } from 'vitest';
import type { TestUser } from '../../testing/fixtures';
import { addColleague } from '../../testing/staffFixtures';
import { startTestServer, type TestServer } from '../../testing/testServer';

let server: TestServer;
let consultant: TestUser;
beforeAll(async () => {
  server = await startTestServer();
  consultant = await server.user('consultant', '许安然');
});
afterAll(() => server.close());

const READ = 'GET /consultant-requests/:id';
const CHANGE = 'PATCH /consultant-requests/:id';
const CLAIM = { state: 'inProgress' } as const;

async function openRequest() {
  const employer = await server.employer();
  const { id: jobId } = await server.job(employer);
  const { id } = await employer.call('POST /consultant-requests', {
    body: { jobId, note: '急聘' },
  });
  return { employer, jobId, params: { id } };
}

test('the employer gets the shortlist in order, without those who have since gone out of sight', async () => {
  const { employer, params } = await openRequest();
  const seekers = [await server.seeker(), await server.seeker(), await server.seeker()] as const;
  const shortlist = seekers.map(({ id }) => id);
  const body = { shortlist: [...shortlist, seekers[0].id], state: 'done' as const };
  expect(await consultant.call(CHANGE, { params, body })).toMatchObject({ shortlist, seekers: [] });

  const done = await employer.call(READ, { params });
  expect(done).toMatchObject({ state: 'done', shortlist, consultantName: '许安然' });
  expect(done.seekers.map(({ userId }) => userId)).toEqual(shortlist);

  const { institutionId } = employer;
  await seekers[0].call('PUT /me/blocks/:institutionId', { params: { institutionId } });
  await seekers[1].call('PATCH /me/seeker', { body: { visible: false } });
  const left = { shortlist: [seekers[2].id] };
  expect(await employer.call(READ, { params })).toMatchObject({ ...left, seekers: [{}] });
  expect((await employer.call('GET /consultant-requests')).items).toMatchObject([left]);
});

test('a blocking, hidden and unknown seeker are refused alike, and nothing is claimed', async () => {
  const { employer, params } = await openRequest();
  const blocking = await server.seeker({ blockedInstitutionIds: [employer.institutionId] });
  const hidden = await server.seeker({ visible: false });
  for (const id of [blocking.id, hidden.id, randomUUID()]) {
    const { problems } = await consultant.refused(CHANGE, { params, body: { shortlist: [id] } });
    expect(problems).toEqual({ shortlist: { code: 'unknownRecord' } });
  }
  expect((await employer.call(READ, { params })).state).toBe('open');
});

test('one of five claims wins, and the others lose sight of the request', async () => {
  const { employer, params } = await openRequest();
  const racers = await Promise.all(Array.from({ length: 5 }, () => server.user('consultant')));
  const answers = await Promise.all(racers.map((it) => it.send(CHANGE, { params, body: CLAIM })));
  const statuses = answers.map(({ status }) => status);
  expect(statuses.toSorted()).toEqual([200, 409, 409, 409, 409]);
  const winner = racers[statuses.indexOf(200)]!;
  expect((await employer.call(READ, { params })).consultantId).toBe(winner.id);
  expect((await racers[statuses.indexOf(409)]!.refused(READ, { params })).status).toBe(404);
  expect(
    (await winner.call('GET /consultant-requests/queue', { query: CLAIM })).items,
  ).toMatchObject([params]);

  await winner.call(CHANGE, { params, body: { state: 'open' } });
  expect((await consultant.call(CHANGE, { params, body: CLAIM })).consultantId).toBe(consultant.id);
});

test('a consultant sees seekers only inside a request that is hers to work on', async () => {
  const { params } = await openRequest();
  const seeker = await server.seeker();
  const status = async (viewer: TestUser, requestId?: string) =>
    (
      await viewer.send('GET /seekers/:userId', {
        params: { userId: seeker.id },
        query: { requestId },
      })
    ).status;
  expect(await status(consultant)).toBe(404);
  await consultant.call(CHANGE, { params, body: CLAIM });
  expect(await status(consultant, params.id)).toBe(200);
  expect(await status(await server.user('consultant'), params.id)).toBe(404);
  expect(await status(await server.seeker(), params.id)).toBe(404);
  await consultant.call(CHANGE, { params, body: { state: 'done' } });
  expect(await status(consultant, params.id)).toBe(404);
});

test('a member may cancel and do nothing else; a cancelled request takes no more work', async () => {
  const { employer, params } = await openRequest();
  for (const body of [{ state: 'done' }, { shortlist: [] }])
    expect((await employer.refused(CHANGE, { params, body })).status).toBe(403);
  const body = { state: 'cancelled' } as const;
  expect((await consultant.refused(CHANGE, { params, body })).status).toBe(403);
  const colleague = await addColleague(server, employer);
  expect((await colleague.call(CHANGE, { params, body })).state).toBe('cancelled');
  expect((await consultant.refused(CHANGE, { params, body: CLAIM })).code).toBe('request_finished');
});

test('of a cancellation and a finish at once, one stands', async () => {
  const { employer, params } = await openRequest();
  const answers = await Promise.all([
    employer.send(CHANGE, { params, body: { state: 'cancelled' } }),
    consultant.send(CHANGE, { params, body: { state: 'done' } }),
  ]);
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('strangers find neither the request nor its job', async () => {
  const { jobId, params } = await openRequest();
  const rival = await server.employer();
  for (const stranger of [rival, await server.seeker(), await server.user('admin')]) {
    expect((await stranger.refused(READ, { params })).status).toBe(404);
    expect((await stranger.refused(CHANGE, { params, body: { state: 'cancelled' } })).status).toBe(
      404,
    );
  }
  expect((await rival.refused('POST /consultant-requests', { body: { jobId } })).status).toBe(404);
});

test('the limits on requests and on a shortlist are named', async () => {
  const { employer, jobId, params } = await openRequest();
  const body = { jobId };
  for (let made = 1; made < limits.liveConsultantRequests; made += 1)
    await employer.call('POST /consultant-requests', { body });
  expect((await employer.refused('POST /consultant-requests', { body })).message).toContain(
    'limit of 50',
  );
  const shortlist = Array.from({ length: limits.shortlist + 1 }, () => randomUUID());
  expect((await consultant.refused(CHANGE, { params, body: { shortlist } })).fields).toEqual({
    shortlist: 'Choose at most 20',
  });
});

import { matchScore } from '@art-jobs/contract/jobs/match';
import fc from 'fast-check';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { addSeekers } from '../../testing/bulkSeekers';
import { addColleague } from '../../testing/staffFixtures';
import { DAY, HOUR } from '../../testing/testClock';
import { startTestServer } from '../../testing/testServer';
import { seekers } from '../seekers/tables';
import { listDay } from './listDay';

let server;
let employer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

/** 06:00 in Shanghai. */
const DAWN = Date.parse('2030-03-10T06:00:00+08:00');
const at = (offset) => server.clock.freezeAt(new Date(DAWN + offset));

async function startOver() {
  at(0);
  await server.context.db.delete(seekers);
  employer = await server.employer();
}
beforeEach(startOver);

const add = (...people) => addSeekers(server.context, people);
const crowd = (count) => add(...Array.from({ length: count }, () => ({})));
const today = async (query, user = employer) =>
  (await user.call('GET /candidates/today', { query })).items;
const ids = async (user) => (await today({}, user)).map(({ userId }) => userId);
const names = async (query) => (await today(query)).map(({ displayName }) => displayName);

test('lists those who fit an open job, best match first, with that job', async () => {
  await add(
    { displayName: 'elsewhere', city: '110100' },
    { displayName: 'dear', salaryMin: 20_000, salaryMax: 30_000, city: '110100' },
    { displayName: 'perfect', status: 'open' },
    { displayName: 'dancer', discipline: 'dance', salaryMin: 10_000, salaryMax: 15_000 },
    { displayName: 'draft only', discipline: 'design' },
    { displayName: 'hidden', visible: false },
    { displayName: 'resting', status: 'notLooking' },
  );
  expect(await employer.call('GET /candidates/today')).toMatchObject({
    items: [],
    hasOpenJobs: false,
  });
  await server.job(employer, { title: 'low', salaryMin: 3000, salaryMax: 4000 });
  await server.job(employer, { title: 'piano' });
  await server.job(employer, { title: 'ballet', discipline: 'dance' });
  await server.job(employer, { discipline: 'design', state: 'draft' });

  expect((await today()).map(({ displayName, match }) => [displayName, match.score])).toEqual([
    ['perfect', 100],
    ['dancer', 95],
    ['elsewhere', 75],
    ['dear', 50],
  ]);
  expect((await today()).slice(0, 2).map(({ job }) => job.title)).toEqual(['piano', 'ballet']);
  expect(await names({ discipline: 'dance' })).toEqual(['dancer']);
  expect(await names({ city: '北京' })).toEqual(['elsewhere', 'dear']);
  const { nextCursor: cursor } = await employer.call('GET /candidates/today', {
    query: { limit: 3 },
  });
  expect(await names({ cursor })).toEqual(['dear']);
});

test('picks the same scores as ranking every seeker would', async () => {
  const terms = fc
    .record({
      discipline: fc.constantFrom('music', 'dance'),
      city: fc.constantFrom('510100', '110100', '310100'),
      from: fc.integer({ min: 4, max: 20 }),
      width: fc.integer({ min: 0, max: 8 }),
    })
    .map(({ from, width, ...rest }) => ({
      ...rest,
      salaryMin: from * 1000,
      salaryMax: (from + width) * 1000,
    }));
  const jobsAndSeekers = [
    fc.array(fc.tuple(terms, fc.boolean()), { minLength: 1, maxLength: 3 }),
    fc.array(terms, { minLength: 30, maxLength: 180, size: 'max' }),
  ];
  await fc.assert(
    fc.asyncProperty(...jobsAndSeekers, async (offers, people) => {
      await startOver();
      const jobs = [];
      for (const [offer, isOld] of offers) {
        at(isOld ? -8 * DAY : 0);
        jobs.push(await server.job(employer, offer));
      }
      at(0);
      await add(...people);
      const best = people
        .map((her) =>
          jobs
            .filter((job) => job.discipline === her.discipline)
            .map((job) => matchScore(her, job, server.clock.now()).score),
        )
        .filter((scores) => scores.length > 0)
        .map((scores) => Math.max(...scores))
        .sort((a, b) => b - a);
      expect((await today()).map(({ match }) => match.score)).toEqual(best.slice(0, 20));
    }),
    { seed: 5, numRuns: 10 },
  );
});

test('colleagues get one list of 20, which holds until 06:00', async () => {
  await server.job(employer);
  await crowd(45);
  const colleague = await addColleague(server, employer);
  const [first, colleagues] = await Promise.all([ids(), ids(colleague)]);
  expect(first).toHaveLength(20);
  expect(colleagues).toEqual(first);

  at(DAY - 1);
  await crowd(1);
  expect(await ids()).toEqual(first);
  at(DAY);
  const second = await ids();
  expect(new Set([...first, ...second]).size).toBe(40);
  at(2 * DAY);
  expect(await ids()).toHaveLength(6);
});

test('a short list is topped up, and never passes 20', async () => {
  await server.job(employer);
  const her = await server.seeker();
  expect(await ids()).toEqual([her.id]);
  at(HOUR);
  await crowd(25);
  const full = await ids();
  expect([full[0], full.length]).toEqual([her.id, 20]);

  await her.call('PUT /me/blocks/:institutionId', { params: employer });
  const without = await ids();
  expect([without.slice(0, 19), without.length]).toEqual([full.slice(1), 20]);
  await her.call('DELETE /me/blocks/:institutionId', { params: employer });
  expect(await ids()).toEqual(full);
});

test('someone shown rests for 7 days, at that institution only', async () => {
  await server.job(employer);
  const shown = await crowd(1);
  expect(await ids()).toEqual(shown);

  at(8 * DAY - 1);
  await server.runTasks();
  expect(await ids()).toEqual([]);
  const other = await server.employer();
  await server.job(other);
  expect(await ids(other)).toEqual(shown);
  at(8 * DAY);
  expect(await ids()).toEqual(shown);
});

test('a profile drops out after 30 days, and "Still looking" brings it back', async () => {
  const stale = await server.seeker();
  at(1);
  const edge = await server.seeker();
  at(30 * DAY + 1);
  await server.job(employer);
  expect(await ids()).toEqual([edge.id]);
  await stale.call('POST /me/seeker/still-looking');
  expect(await ids()).toEqual([edge.id, stale.id]);
});

test.each([
  ['Asia/Shanghai', '2030-01-01T05:59:59+08:00', '2029-12-31'],
  ['Asia/Shanghai', '2030-01-01T06:00:00+08:00', '2030-01-01'],
  ['Asia/Urumqi', '2030-01-01T07:59:59+08:00', '2029-12-31'],
  // The night on which that zone's clocks go forward.
  ['Europe/Berlin', '2030-03-31T06:00:00+02:00', '2030-03-31'],
])('in %s, %s belongs to %s', (timeZone, time, day) => {
  expect(listDay({ clock: { now: () => new Date(time) }, config: { timeZone } })).toBe(day);
});

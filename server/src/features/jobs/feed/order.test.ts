import { FRESH_MS, matchScore, RECOMMENDED_SCORE } from '@art-jobs/contract/jobs/match';
import { jobTypes } from '@art-jobs/contract/vocabulary';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { DAY } from '../../../testing/testClock';
import { startTestServer } from '../../../testing/testServer';
import { relistJobs } from '../listings';
import { jobs } from '../tables';
import { createRanker } from './ranking';

const now = new Date('2027-03-10T04:00:00.000Z');
let server, employer, seeker, published;

// Few distinct values, so that ties, touching ranges and the edge of freshness are common.
const discipline = fc.constantFrom('music', 'music', 'dance', 'fineArt');
const city = fc.constantFrom('510100', '510100', '110100', '320500');
const figure = fc.oneof(
  { weight: 4, arbitrary: fc.integer({ min: 4, max: 14 }).map((thousands) => thousands * 1000) },
  { weight: 1, arbitrary: fc.integer({ min: 1000, max: 40_000 }) },
);
const range = fc
  .tuple(figure, figure)
  .map((ends) => ({ salaryMin: Math.min(...ends), salaryMax: Math.max(...ends) }));
const age = fc.oneof(
  fc.constantFrom(0, DAY, FRESH_MS, FRESH_MS + 1, 20 * DAY),
  fc.integer({ min: 0, max: 15 * 24 }).map((hours) => hours * 60 * 60 * 1000),
);
const anyJob = fc.record({
  id: fc.uuid(),
  title: fc.constantFrom('钢琴老师', '芭蕾老师', '小提琴陪练', 'Piano tutor'),
  type: fc.constantFrom(...jobTypes),
  pay: range.filter(({ salaryMin, salaryMax }) => salaryMax <= 3 * salaryMin),
  discipline,
  city,
  age,
});
const anySeeker = fc
  .tuple(discipline, city, range)
  .map(([discipline, city, pay]) => ({ discipline, city, ...pay }));
const sometimes = (arbitrary) =>
  fc.oneof({ weight: 3, arbitrary: fc.constant(undefined) }, { weight: 1, arbitrary });
const anyFilters = fc.record({
  discipline: sometimes(discipline),
  city: sometimes(city),
  type: sometimes(fc.constantFrom(...jobTypes)),
  salaryMin: sometimes(figure),
  q: sometimes(fc.constantFrom('琴', '老师', '钢琴 老师', 'piano', '琴陪', '师钢')),
});
const anyTab = fc.constantFrom('recommended', 'recommended', 'latest');

/** The feed by its definition: score every job, filter, sort. */
function expectedFeed(tab, expectations, filters) {
  const falling = (a, b) => Number(a < b) - Number(a > b);
  const rankScore = ({ score }) => (tab === 'latest' ? 0 : score);
  return published
    .filter((job) => ['discipline', 'city', 'type'].every((f) => (filters[f] ?? job[f]) === job[f]))
    .filter((job) => job.salaryMax >= (filters.salaryMin ?? 0))
    .filter((job) => (filters.q ?? '').split(' ').every((w) => job.title.toLowerCase().includes(w)))
    .map((job) => ({ ...job, score: matchScore(expectations, job, now).score }))
    .filter(({ score }) => tab === 'latest' || score >= RECOMMENDED_SCORE)
    .sort(
      (a, b) =>
        rankScore(b) - rankScore(a) || falling(a.publishedAt, b.publishedAt) || falling(a.id, b.id),
    );
}

beforeAll(async () => {
  server = await startTestServer();
  server.clock.freezeAt(now);
  [employer, seeker] = [await server.employer(), await server.seeker()];
  const samples = fc.sample(anyJob, { seed: 11, numRuns: 240, unbiased: true });
  const rows = samples.map(({ pay, age, ...job }) => {
    const time = new Date(now.getTime() - age).toISOString();
    return {
      ...job,
      ...pay,
      institutionId: employer.institutionId,
      postedBy: employer.id,
      description: '',
      requirements: '',
      headcount: 1,
      state: 'open',
      createdAt: time,
      updatedAt: time,
      publishedAt: time,
    };
  });
  published = await server.context.db.insert(jobs).values(rows).returning();
  await relistJobs(server.context.db, employer.institutionId);
});
afterAll(() => server.close());

test('walking every page gives the order and scores of the score function, while time passes and jobs appear', async () => {
  const limits = fc.integer({ min: 9, max: 60 });
  await fc.assert(
    fc.asyncProperty(anySeeker, anyTab, anyFilters, limits, async (her, tab, filters, limit) => {
      server.clock.freezeAt(now);
      await seeker.call('PATCH /me/seeker', { body: her });
      const walked = [];
      let cursor;
      do {
        const page = await seeker.call('GET /jobs', { query: { tab, ...filters, limit, cursor } });
        walked.push(...page.items.map(({ id, match }) => [id, match.score]));
        if (page.nextCursor) expect(page.items).toHaveLength(limit);
        // Half a minute is enough to turn the jobs at the edge stale.
        server.clock.advance(30_000);
        if (!cursor) {
          await server.job(employer, { ...her, salaryMax: her.salaryMin, city: her.city });
        }
        cursor = page.nextCursor;
      } while (cursor);
      expect(walked).toEqual(expectedFeed(tab, her, filters).map(({ id, score }) => [id, score]));
    }),
    { seed: 5, numRuns: 40 },
  );
});

test('a page can start after any job, whether the probe finds enough or the sweep takes over', async () => {
  const counts = fc.integer({ min: 1, max: 12 });
  const probeRows = fc.constantFrom(2, 10, 1000);
  await fc.assert(
    fc.asyncProperty(
      fc.tuple(anySeeker, anyTab, anyFilters),
      fc.nat(),
      counts,
      probeRows,
      async ([her, tab, filters], depth, count, probed) => {
        const feed = expectedFeed(tab, her, filters).map(({ id, publishedAt, score }) => ({
          id,
          publishedMs: Date.parse(publishedAt),
          score: tab === 'latest' ? 0 : score,
        }));
        const start = depth % (feed.length + 1);
        const expectations = tab === 'latest' ? null : her;
        const words = filters.q?.split(' ') ?? [];
        const walk = {
          viewerId: seeker.id,
          now,
          expectations,
          filters,
          words,
          after: feed[start - 1] ?? null,
        };
        const ranks = await createRanker(server.context, probed)(walk, count);
        expect(ranks).toMatchObject(feed.slice(start, start + count));
      },
    ),
    { seed: 7, numRuns: 600 },
  );
});

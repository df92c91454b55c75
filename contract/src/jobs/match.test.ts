import fc from 'fast-check';
import { expect, test } from 'vitest';
import { activityLevel } from './activity';
import { FRESH_MS, matchReasons, matchScore, salaryPoints } from './match';

const now = new Date('2027-03-10T04:00:00.000Z');
const DAY = 24 * 60 * 60 * 1000;
const [CHENGDU, BEIJING] = ['510100', '110100'];
const seeker = { discipline: 'music', city: CHENGDU, salaryMin: 8000, salaryMax: 12_000 } as const;
const ago = (ms) => new Date(now.getTime() - ms);

test.each([
  ['music', CHENGDU, 8000, 12_000, 0, 100, 'discipline city payInRange fresh'],
  ['music', CHENGDU, 10_000, 10_000, 0, 100, 'discipline city payInRange fresh'],
  ['music', CHENGDU, 9000, 13_000, 0, 98, 'discipline city payInRange fresh'],
  ['music', CHENGDU, 10_000, 15_000, 0, 95, 'discipline city payInRange fresh'],
  ['music', CHENGDU, 5000, 8000, 0, 90, 'discipline city payInRange fresh'],
  ['music', CHENGDU, 8000, 12_000, 8, 90, 'discipline city payInRange'],
  ['music', CHENGDU, 4000, 7000, 0, 75, 'discipline city payBelow fresh'],
  ['music', CHENGDU, 13_000, 18_000, 0, 75, 'discipline city payAbove fresh'],
  ['dance', CHENGDU, 8000, 12_000, 0, 60, 'city payInRange fresh'],
  ['music', BEIJING, 4000, 7000, 0, 50, 'discipline payBelow fresh'],
  ['music', BEIJING, 4000, 7000, 8, 40, 'discipline payBelow'],
] as const)(
  '%s in %s at %i–%i, %i days old, scores %i',
  (discipline, city, salaryMin, salaryMax, days, score, reasons) => {
    const publishedAt = ago(days * DAY).toISOString();
    const job = { discipline, city, salaryMin, salaryMax, publishedAt };
    const match = matchScore(seeker, job, now);
    expect(match.score).toBe(score);
    expect(match.discipline + match.city + match.salary + match.fresh).toBe(score);
    expect(matchReasons(match, seeker, job).join(' ')).toBe(reasons);
  },
);

test('a job is fresh for exactly 168 hours, and a draft never is', () => {
  const freshAt = (publishedAt) => matchScore(seeker, { ...seeker, publishedAt }, now).fresh;
  expect(freshAt(ago(FRESH_MS).toISOString())).toBe(10);
  expect(freshAt(ago(FRESH_MS + 1).toISOString())).toBe(0);
  expect(freshAt(null)).toBe(0);
});

test('salary points are the ratio rounded half up, whichever range is hers', () => {
  const figure = fc.oneof(
    fc.integer({ min: 1000, max: 200_000 }),
    fc.integer({ min: 10, max: 50 }).map((hundreds) => hundreds * 100),
  );
  const range = fc
    .tuple(figure, figure)
    .map((ends) => ({ salaryMin: Math.min(...ends), salaryMax: Math.max(...ends) }));
  fc.assert(
    fc.property(range, range, (a, b) => {
      const points = salaryPoints(a, b);
      const overlap = Math.min(a.salaryMax, b.salaryMax) - Math.max(a.salaryMin, b.salaryMin);
      const shorter = Math.min(a.salaryMax - a.salaryMin, b.salaryMax - b.salaryMin);
      expect(salaryPoints(b, a)).toBe(points);
      if (overlap < 0) return void expect(points).toBe(0);
      if (shorter === 0) return void expect(points).toBe(25);
      // points − ½ ≤ 25 × (0.6 + 0.4 × overlap ÷ shorter) < points + ½, multiplied out.
      expect(30 * shorter + 20 * overlap).toBeGreaterThanOrEqual((2 * points - 1) * shorter);
      expect(30 * shorter + 20 * overlap).toBeLessThan((2 * points + 1) * shorter);
    }),
    { seed: 3, numRuns: 3000 },
  );
});

test.each([
  [0.9, 'today'],
  [1, 'thisWeek'],
  [7, 'thisMonth'],
  [30, 'longer'],
])('a recruiter last seen %f days ago was active %s', (days, level) => {
  expect(activityLevel(ago(days * DAY), now)).toBe(level);
});

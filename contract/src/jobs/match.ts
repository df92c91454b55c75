import type { SalaryRange } from '../salary';
import type { Discipline } from '../vocabulary';

/** The most that each part can add. */
export const matchWeights = { discipline: 40, city: 25, salary: 25, fresh: 10 } as const;
export type MatchPart = keyof typeof matchWeights;

/** What two ranges earn for sharing one figure: the 0.6 in 25 × (0.6 + 0.4 × overlap). */
export const SALARY_TOUCH_POINTS = 15;
export const RECOMMENDED_SCORE = 50;
export const FRESH_MS = 168 * 60 * 60 * 1000;

/** Whole points, which add up to `score`. */
export type Match = Record<MatchPart | 'score', number>;

/** What a seeker expects, or a job offers. */
export interface MatchTerms extends SalaryRange {
  discipline: Discipline;
  city: string;
}

export function salaryPoints(expected: SalaryRange, offered: SalaryRange): number {
  const overlap =
    Math.min(expected.salaryMax, offered.salaryMax) -
    Math.max(expected.salaryMin, offered.salaryMin);
  if (overlap < 0) return 0;
  const shorter = Math.min(
    expected.salaryMax - expected.salaryMin,
    offered.salaryMax - offered.salaryMin,
  );
  if (shorter === 0) return matchWeights.salary;
  const span = matchWeights.salary - SALARY_TOUCH_POINTS;
  // span × overlap ÷ shorter, rounded half up in integers: 0.6 and 0.4 are inexact in binary.
  return SALARY_TOUCH_POINTS + Math.floor((2 * span * overlap + shorter) / (2 * shorter));
}

export function matchScore(
  seeker: MatchTerms,
  job: MatchTerms & { publishedAt: string | null },
  now: Date,
): Match {
  const isFresh =
    job.publishedAt !== null && now.getTime() - Date.parse(job.publishedAt) <= FRESH_MS;
  const discipline = seeker.discipline === job.discipline ? matchWeights.discipline : 0;
  const city = seeker.city === job.city ? matchWeights.city : 0;
  const salary = salaryPoints(seeker, job);
  const fresh = isFresh ? matchWeights.fresh : 0;
  return { score: discipline + city + salary + fresh, discipline, city, salary, fresh };
}

export type PayFit = 'payInRange' | 'payAbove' | 'payBelow';

export function payFit(expected: SalaryRange, offered: SalaryRange): PayFit {
  if (offered.salaryMax < expected.salaryMin) return 'payBelow';
  return offered.salaryMin > expected.salaryMax ? 'payAbove' : 'payInRange';
}

export type MatchReason = 'discipline' | 'city' | PayFit | 'fresh';

/** The parts that earned points, and always a word on pay. Only `payBelow` speaks against the job. */
export function matchReasons(
  match: Match,
  expected: SalaryRange,
  offered: SalaryRange,
): MatchReason[] {
  const earned = (part: MatchPart & MatchReason): MatchReason[] => (match[part] > 0 ? [part] : []);
  return [
    ...earned('discipline'),
    ...earned('city'),
    payFit(expected, offered),
    ...earned('fresh'),
  ];
}

import type { JobFilters } from '@art-jobs/contract/jobs/schemas';
import type { Expectations } from '../../../platform/http/viewer';

/** A listing's place in time. */
export interface Place {
  publishedAt: string;
  id: string;
}

/** Feeds fall by score, then time, then id. */
export interface Rank extends Place {
  score: number;
}

/** One step through a feed. */
export interface Walk {
  /** When the walk began. Freshness is judged then, and later jobs are left out. */
  now: Date;
  /** Null for Latest, where every score is 0. */
  expectations: Expectations | null;
  filters: JobFilters;
  after: Rank | null;
}

/** The next `count` listings of a walk, in order. */
export type Ranker = (walk: Walk, count: number) => Promise<Rank[]>;

function descending<Value>(a: Value, b: Value): number {
  return Number(a < b) - Number(a > b);
}

export function byTime(a: Place, b: Place): number {
  return descending(a.publishedAt, b.publishedAt) || descending(a.id, b.id);
}

export function byRank(a: Rank, b: Rank): number {
  return b.score - a.score || byTime(a, b);
}

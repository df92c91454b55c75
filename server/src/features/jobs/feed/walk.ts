import { FRESH_MS } from '@art-jobs/contract/jobs/match';
import type { JobFilters } from '@art-jobs/contract/jobs/schemas';
import type { Expectations } from '../../../platform/http/viewer';
import type { CardRow } from '../cardsQuery';

/** A listing's place in time. */
export interface Place {
  publishedMs: number;
  id: string;
}

/** Feeds fall by score, then time, then id. */
export interface Rank extends Place {
  score: number;
}

/** One step through a feed. */
export interface Walk {
  viewerId: string;
  /** When the walk began. Freshness is judged then, and later jobs are left out. */
  now: Date;
  /** Null for Latest, where every score is 0. */
  expectations: Expectations | null;
  filters: Omit<JobFilters, 'q'>;
  words: string[];
  after: Rank | null;
}

export function freshSince({ now }: Walk): number {
  return now.getTime() - FRESH_MS;
}

export type RankedCardRow = CardRow & Rank;

/** The next `count` listings of a walk, in order. */
export type Ranker = (walk: Walk, count: number) => Promise<RankedCardRow[]>;

function descending<Value>(a: Value, b: Value): number {
  return Number(a < b) - Number(a > b);
}

export function byTime(a: Place, b: Place): number {
  return descending(a.publishedMs, b.publishedMs) || descending(a.id, b.id);
}

export function byRank(a: Rank, b: Rank): number {
  return b.score - a.score || byTime(a, b);
}

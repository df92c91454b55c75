import {
  matchWeights,
  RECOMMENDED_SCORE,
  SALARY_TOUCH_POINTS,
} from '@art-jobs/contract/jobs/match';
import type { Discipline } from '@art-jobs/contract/vocabulary';
import type { Walk } from './walk';

/** With neither set, any value fits. */
export interface Choice<Value> {
  is?: Value;
  isNot?: Value;
}

/** Listings that agree on every part of the score but the amount of salary overlap. */
export interface Band {
  discipline: Choice<Discipline>;
  city: Choice<string>;
  isFresh: boolean;
  /** Whether the salary shares a figure with her range. */
  pay: 'overlaps' | 'apart' | 'any';
  /** The score without salary points. */
  base: number;
  best: number;
  worst: number;
}

/** Null when the filter leaves nothing. */
function choose<Value>(hers: Value, isSame: boolean, filter?: Value): Choice<Value> | null {
  if (filter === undefined) return isSame ? { is: hers } : { isNot: hers };
  return (filter === hers) === isSame ? { is: filter } : null;
}

const both = [true, false];

/** Together the bands hold each listing of the feed once. The most promising comes first. */
export function bandsOf({ expectations, filters }: Walk): Band[] {
  if (!expectations) {
    const chosen = { discipline: { is: filters.discipline }, city: { is: filters.city } };
    return both.map((isFresh) => ({ ...chosen, isFresh, pay: 'any', base: 0, best: 0, worst: 0 }));
  }
  const bands: Band[] = [];
  for (const isFresh of both) {
    for (const isHerDiscipline of both) {
      for (const isHerCity of both) {
        const discipline = choose(expectations.discipline, isHerDiscipline, filters.discipline);
        const city = choose(expectations.city, isHerCity, filters.city);
        if (!discipline || !city) continue;
        const base =
          (isHerDiscipline ? matchWeights.discipline : 0) +
          (isHerCity ? matchWeights.city : 0) +
          (isFresh ? matchWeights.fresh : 0);
        const shared = { discipline, city, isFresh, base };
        const worst = Math.max(base + SALARY_TOUCH_POINTS, RECOMMENDED_SCORE);
        bands.push(
          { ...shared, pay: 'overlaps', best: base + matchWeights.salary, worst },
          { ...shared, pay: 'apart', best: base, worst: base },
        );
      }
    }
  }
  // The sort is stable, so among equals the fresh bands stay first.
  return bands.filter(({ best }) => best >= RECOMMENDED_SCORE).sort((a, b) => b.best - a.best);
}

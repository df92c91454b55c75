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

export type Age = 'fresh' | 'older';

/** Listings that agree on discipline and city, and on whether the salary shares a figure with hers. */
export interface Band {
  discipline: Choice<Discipline>;
  city: Choice<string>;
  pay: 'overlaps' | 'apart' | 'any';
  /** The points for discipline and city. */
  base: number;
}

/**
 * A band's listings of one age. Freshness is worth as much as the widest gap in salary points, so
 * the fresh half of a band always ranks above its older half.
 */
export interface Half {
  band: Band;
  age: Age;
  best: number;
  worst: number;
}

/** Null when the filter leaves nothing. */
function choose<Value>(hers: Value, isSame: boolean, filter?: Value): Choice<Value> | null {
  if (filter === undefined) return isSame ? { is: hers } : { isNot: hers };
  return (filter === hers) === isSame ? { is: filter } : null;
}

const ages = ['fresh', 'older'] as const;

/** Together they hold each listing of the feed once. The most promising comes first. */
export function halvesOf({ expectations, filters }: Walk): Half[] {
  if (!expectations) {
    const [discipline, city] = [{ is: filters.discipline }, { is: filters.city }];
    const band: Band = { discipline, city, pay: 'any', base: 0 };
    return ages.map((age) => ({ band, age, best: 0, worst: 0 }));
  }
  const halves: Half[] = [];
  for (const isHerDiscipline of [true, false]) {
    for (const isHerCity of [true, false]) {
      const discipline = choose(expectations.discipline, isHerDiscipline, filters.discipline);
      const city = choose(expectations.city, isHerCity, filters.city);
      if (!discipline || !city) continue;
      const base =
        (isHerDiscipline ? matchWeights.discipline : 0) + (isHerCity ? matchWeights.city : 0);
      const overlapping: Band = { discipline, city, base, pay: 'overlaps' };
      const apart: Band = { discipline, city, base, pay: 'apart' };
      for (const age of ages) {
        const points = base + (age === 'fresh' ? matchWeights.fresh : 0);
        const worst = Math.max(points + SALARY_TOUCH_POINTS, RECOMMENDED_SCORE);
        halves.push(
          { band: overlapping, age, best: points + matchWeights.salary, worst },
          { band: apart, age, best: points, worst: points },
        );
      }
    }
  }
  return halves
    .filter(({ best }) => best >= RECOMMENDED_SCORE)
    .sort((a, b) => b.best - a.best || ages.indexOf(a.age) - ages.indexOf(b.age));
}

import { matchWeights } from '@art-jobs/contract/jobs/match';
import { limits } from '@art-jobs/contract/limits';
import { disciplines, jobTypes } from '@art-jobs/contract/vocabulary';
import type { Age, Band } from './bands';
import { salaryPointsSql } from './scoreSql';
import { HAS_WORDS, hasKeysSql } from './search';

/** All that the text of a band's statement depends on. The rest is in `given`. */
export interface Shape {
  inDiscipline: boolean;
  inCity: boolean;
  pay: Band['pay'];
  hasType: boolean;
  hasLeastPay: boolean;
  hasWords: boolean;
  ages: Age[];
}

const NEWEST_FIRST = 'published_at desc, job_id desc';

const paySql = {
  overlaps: 'salary_max >= given.her_min and salary_min <= given.her_max',
  apart: '(salary_max < given.her_min or salary_min > given.her_max)',
  any: 'true',
};

const ageSql = {
  fresh: 'published_at between given.fresh_since and given.began_at',
  older: 'published_at < given.fresh_since',
};

const oneOf = (values: readonly string[]): string => `any('{${values.join()}}'::text[])`;

function all(...conditions: (string | false)[]): string {
  return conditions.filter(Boolean).join(' and ') || 'true';
}

/**
 * The probe reads newest first and stops once it has enough at the top score. Only when those are
 * scarce does a sweep rank every listing that fits, through the index on what made them scarce.
 */
function bestOfAge(shape: Shape, age: Age, count: string): string {
  const { inDiscipline, inCity, pay, hasType, hasLeastPay, hasWords } = shape;
  const top = `given.${age}_top`;
  const hasScores = pay === 'overlaps';
  const score = hasScores
    ? `(given.base + ${age === 'fresh' ? matchWeights.fresh : 0}
        + ${salaryPointsSql('given.her_min', 'given.her_max')})`
    : top;
  const inScope = all(
    inDiscipline && 'discipline = given.discipline',
    inCity && 'city = given.city',
  );
  const isAtTop = all(
    age === 'fresh' && 'published_at >= given.fresh_since',
    `(published_at, job_id) < (given.${age}_start_at, given.${age}_start_id)`,
  );
  const fits = all(
    !inDiscipline && 'discipline <> given.other_discipline',
    !inCity && 'city <> given.other_city',
    hasType && 'type = given.type',
    hasLeastPay && 'salary_max >= given.least_pay',
    paySql[pay],
  );
  const belongs = all(fits, hasWords && HAS_WORDS);

  const newest = (rows: string): string => `(
    select * from listings where ${inScope} and ${isAtTop}
    order by ${NEWEST_FIRST} limit ${rows}) newest`;
  const glance = newest('given.glance_rows');
  const probe = `
    select ${top} as score, published_at, job_id from ${newest('given.probe_rows')}
    where exists (select from ${glance} where ${belongs})
      and ${all(belongs, hasScores && `${score} = ${top}`)}
    order by ${NEWEST_FIRST} limit ${count}`;

  // The score is written once, since setting up each copy costs more than running it.
  const ranked = (rows: string, condition = 'true'): string => {
    const scored = `select ${score} as score, published_at, job_id
      from (select * from listings where ${rows}) fitting where ${condition}`;
    return hasScores
      ? `select * from (${scored} and ${ageSql[age]} offset 0) scored
        where score >= given.bottom
          and (score, published_at, job_id) < (given.after_score, given.after_at, given.after_id)
        order by score desc, ${NEWEST_FIRST}`
      : `${scored} and ${isAtTop} order by ${NEWEST_FIRST}`;
  };
  // These change no result. They spell out what lets a pay index find the rows.
  const reachesIndex = all(
    !inDiscipline && `discipline = ${oneOf(disciplines)}`,
    !hasType && `type = ${oneOf(jobTypes)}`,
    hasScores && `salary_max <= ${limits.salary.spread} * given.her_max`,
  );
  // `offset 0` keeps the planner from scanning by time again, where that could be a long way.
  const isFenced =
    hasWords || hasType || hasLeastPay || (hasScores && !(inCity && age === 'fresh'));
  const byPay = ranked(`${all(inScope, fits, reachesIndex)} ${isFenced ? 'offset 0' : ''}`);
  const byText = ranked(`${hasKeysSql(inDiscipline, age)} offset 0`, all(inScope, belongs));

  const isShort = `(select count(*) from probed) < ${count}`;
  const sweep = hasWords
    ? `select swept.* from (
        select count(*) filter (where ${fits}) < count(*) filter (where ${HAS_WORDS}) as is_pay_rarer
        from ${glance}) seen,
      lateral (
        (select * from (${byPay} offset 0) best where seen.is_pay_rarer
          and (select ${HAS_WORDS} from listings where job_id = best.job_id) limit ${count})
        union all select * from (${byText} limit ${count}) best where not seen.is_pay_rarer
        offset 0) swept
      where ${isShort}`
    : `select * from (${byPay} limit ${count}) best where ${isShort}`;

  return `
    with probed as materialized (${probe})
    select * from probed where not ${isShort}
    union all (${sweep})`;
}

/** The best `given.wanted` listings of a band. Older ones are read only if the fresh fall short. */
export function bandSql(shape: Shape): string {
  const [first, second] = shape.ages as [Age, Age?];
  const best = bestOfAge(shape, first, 'given.wanted');
  if (!second) return best;
  return `
    with best as materialized (${best})
    select * from best
    union all
    select rest.* from (select given.wanted - count(*) as count from best) missing,
      lateral (select * from (${bestOfAge(shape, second, 'missing.count')}) older
        where missing.count > 0 offset 0) rest`;
}

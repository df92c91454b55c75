import { FRESH_MS } from '@art-jobs/contract/jobs/match';
import { limits } from '@art-jobs/contract/limits';
import { searchWords } from '@art-jobs/contract/typed';
import { disciplines, jobTypes } from '@art-jobs/contract/vocabulary';
import type { QueryConfig } from 'pg';
import { dayKeys, facetKey, keysOfWord, keysWithin } from '../searchKeys';
import type { Band } from './bands';
import { salaryPointsSql } from './scoreSql';
import { plannedStatement, preparedStatement, type Bind } from './statement';
import { byTime, type Rank, type Walk } from './walk';

/** What is still wanted of a band: its best `count` listings with scores from `top` to `bottom`. */
export interface Demand {
  top: number;
  bottom: number;
  count: number;
  /** How many of the band's newest listings to try before an index on pay or text takes over. */
  probeRows: number;
}

/** When nothing fits in this first share of its rows, the probe gives up at once. */
const GLANCE = 1 / 16;

const FIRST_ID = '00000000-0000-0000-0000-000000000000';
const LAST_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

type Place = Omit<Rank, 'score'>;
type Conditions = (string | false | null | undefined)[];

const all = (conditions: Conditions): string => conditions.filter(Boolean).join(' and ') || 'true';
const oneOf = (values: readonly string[]): string => `any('{${values.join()}}'::text[])`;

function freshSince(now: Date): string {
  return new Date(now.getTime() - FRESH_MS).toISOString();
}

/** The band's listings with this score all lie before this place. */
function startOf({ now, after }: Walk, band: Band, score: number | null): Place {
  const edge = band.isFresh
    ? { publishedAt: now.toISOString(), id: LAST_ID }
    : { publishedAt: freshSince(now), id: FIRST_ID };
  return after?.score === score && byTime(after, edge) > 0 ? after : edge;
}

function searchCondition({ now, filters }: Walk, band: Band, words: string[], bind: Bind): string {
  const keys = words.flatMap(keysOfWord);
  if (band.city.is) keys.push(facetKey.city(band.city.is));
  if (filters.type) keys.push(facetKey.type(filters.type));
  const freshDays = band.isFresh ? dayKeys(freshSince(now), now.toISOString()) : null;
  const { is, isNot } = band.discipline;
  const choices = (is ? [is] : disciplines.filter((each) => each !== isNot)).map((discipline) =>
    all([
      `search_keys @> ${bind(keysWithin(discipline, keys), 'int[]')}`,
      freshDays && `search_keys && ${bind(keysWithin(discipline, freshDays), 'int[]')}`,
    ]),
  );
  return `(${choices.join(' or ')})`;
}

function writeBandQuery(walk: Walk, band: Band, demand: Demand, bind: Bind): string {
  const { now, expectations, filters, after } = walk;
  const { discipline, city, pay } = band;
  const words = searchWords(filters.q ?? '');
  const before = ({ publishedAt, id }: Place): string =>
    `(published_at, job_id) < (${bind(publishedAt, 'timestamptz')}, ${bind(id, 'uuid')})`;

  const min = expectations && bind(expectations.salaryMin, 'int');
  const max = expectations && bind(expectations.salaryMax, 'int');
  const [top, count] = [bind(demand.top, 'int'), bind(demand.count, 'int')];
  const score =
    pay === 'overlaps' ? `(${bind(band.base, 'int')} + ${salaryPointsSql(min!, max!)})` : top;

  const inScope = all([
    discipline.is && `discipline = ${bind(discipline.is, 'text')}`,
    city.is && `city = ${bind(city.is, 'text')}`,
  ]);
  const isRecent = band.isFresh && `published_at >= ${bind(freshSince(now), 'timestamptz')}`;
  const inTime = (forScore: number | null): string =>
    all([isRecent, before(startOf(walk, band, forScore))]);
  const fits = all([
    discipline.isNot && `discipline <> ${bind(discipline.isNot, 'text')}`,
    city.isNot && `city <> ${bind(city.isNot, 'text')}`,
    filters.type && `type = ${bind(filters.type, 'text')}`,
    filters.salaryMin !== undefined && `salary_max >= ${bind(filters.salaryMin, 'int')}`,
    pay === 'overlaps' && `salary_max >= ${min} and salary_min <= ${max}`,
    pay === 'apart' && `(salary_max < ${min} or salary_min > ${max})`,
    ...words.map((word) => `strpos(search_text, ${bind(word, 'text')}) > 0`),
  ]);
  // These change no result. They spell out what lets the pay and search indexes find the rows.
  const reachesIndex = all([
    !discipline.is && `discipline = ${oneOf(disciplines)}`,
    !filters.type && `type = ${oneOf(jobTypes)}`,
    pay === 'overlaps' && `salary_max <= ${limits.salary.spread} * ${max}`,
    words.length > 0 && searchCondition(walk, band, words, bind),
  ]);
  const cursor = after ?? { score: demand.top + 1, publishedAt: now.toISOString(), id: LAST_ID };
  const isInDemand = all([
    pay === 'overlaps' && `${score} >= ${bind(demand.bottom, 'int')}`,
    pay === 'overlaps' &&
      `(${score}, published_at, job_id) < (${bind(cursor.score, 'int')},
        ${bind(cursor.publishedAt, 'timestamptz')}, ${bind(cursor.id, 'uuid')})`,
  ]);

  const probeTime = inTime(demand.top);
  const newest = (rows: number): string => `(
    select * from listings where ${inScope} and ${probeTime}
    order by published_at desc, job_id desc limit ${rows}) newest`;
  // `offset 0` keeps the planner from scanning by time again, where that could mean the whole band.
  const fence = words.length > 0 || (pay === 'overlaps' && !band.isFresh) ? 'offset 0' : '';

  return `
    with probed as materialized (
      select ${top} as score, published_at, job_id from ${newest(demand.probeRows)}
      where exists (select from ${newest(Math.ceil(demand.probeRows * GLANCE))} where ${fits})
        and ${fits} and ${score} = ${top}
      order by published_at desc, job_id desc limit ${count})
    select * from probed where (select count(*) from probed) = ${count}
    union all (
      select ${score} as score, published_at, job_id
      from (select * from listings where ${inScope} and ${fits} and ${reachesIndex} ${fence}) fitting
      where (select count(*) from probed) < ${count}
        and ${inTime(demand.top === demand.bottom ? demand.top : null)} and ${isInDemand}
      order by ${pay === 'overlaps' ? '1 desc,' : ''} published_at desc, job_id desc limit ${count})`;
}

/**
 * Two ways to the same rows, in one statement. The probe reads the band newest first and stops once
 * it has enough at the top score. Only when those are scarce does the sweep run and rank every
 * listing that fits, and what made them scarce (her pay, a filter, a word) also narrows its index.
 */
export function bandQuery(walk: Walk, band: Band, demand: Demand): QueryConfig {
  const { q, type, salaryMin } = walk.filters;
  const statement = q || type || salaryMin !== undefined ? plannedStatement : preparedStatement;
  return statement((bind) => writeBandQuery(walk, band, demand, bind));
}

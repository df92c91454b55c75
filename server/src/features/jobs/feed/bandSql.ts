import { FRESH_MS } from '@art-jobs/contract/jobs/match';
import { limits } from '@art-jobs/contract/limits';
import { searchWords } from '@art-jobs/contract/typed';
import { disciplines, jobTypes } from '@art-jobs/contract/vocabulary';
import { dayKeys, facetKey, keysOfWord, keysWithin } from '../searchKeys';
import type { Band } from './bands';
import { salaryPointsSql } from './scoreSql';
import type { Bind } from './statement';
import { byTime, type Place, type Walk } from './walk';

/** A band under a walk's filters and cursor, as SQL on `listings`. */
export interface BandSql {
  /** Null when the whole band has one score. */
  score: string | null;
  /** What an index by time starts with. */
  inScope: string;
  /** The band's span of time; given a score, only the part where that score is past the cursor. */
  inTime(score: number | null): string;
  /** The rest of what makes a listing belong. */
  fits: string;
  /** Changes no result. It spells out what lets the pay and search indexes find the rows. */
  reachesIndex: string;
  hasWords: boolean;
}

const FIRST_ID = '00000000-0000-0000-0000-000000000000';
const LAST_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

export function all(conditions: (string | false | null | undefined)[]): string {
  return conditions.filter(Boolean).join(' and ') || 'true';
}

const oneOf = (values: readonly string[]): string => `any('{${values.join()}}'::text[])`;

export function placeSql({ publishedAt, id }: Place, bind: Bind): string {
  return `${bind(publishedAt, 'timestamptz')}, ${bind(id, 'uuid')}`;
}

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
  const choices = (is ? [is] : disciplines.filter((each) => each !== isNot)).map((discipline) => {
    const hasKeys = `search_keys @> ${bind(keysWithin(discipline, keys), 'int[]')}`;
    // Said twice, which squares the planner's estimate. It takes any unknown key for one in a few
    // hundred, and would then read a whole pay index as well, to narrow down a handful of rows.
    return all([
      hasKeys,
      hasKeys,
      freshDays && `search_keys && ${bind(keysWithin(discipline, freshDays), 'int[]')}`,
    ]);
  });
  return `(${choices.join(' or ')})`;
}

export function bandSql(walk: Walk, band: Band, bind: Bind): BandSql {
  const { now, expectations, filters } = walk;
  const { discipline, city, pay } = band;
  const words = searchWords(filters.q ?? '');
  const min = expectations && bind(expectations.salaryMin, 'int');
  const max = expectations && bind(expectations.salaryMax, 'int');
  const isRecent = band.isFresh && `published_at >= ${bind(freshSince(now), 'timestamptz')}`;
  return {
    score:
      pay === 'overlaps' ? `(${bind(band.base, 'int')} + ${salaryPointsSql(min!, max!)})` : null,
    inScope: all([
      discipline.is && `discipline = ${bind(discipline.is, 'text')}`,
      city.is && `city = ${bind(city.is, 'text')}`,
    ]),
    inTime: (score) =>
      all([isRecent, `(published_at, job_id) < (${placeSql(startOf(walk, band, score), bind)})`]),
    fits: all([
      discipline.isNot && `discipline <> ${bind(discipline.isNot, 'text')}`,
      city.isNot && `city <> ${bind(city.isNot, 'text')}`,
      filters.type && `type = ${bind(filters.type, 'text')}`,
      filters.salaryMin !== undefined && `salary_max >= ${bind(filters.salaryMin, 'int')}`,
      pay === 'overlaps' && `salary_max >= ${min} and salary_min <= ${max}`,
      pay === 'apart' && `(salary_max < ${min} or salary_min > ${max})`,
      ...words.map((word) => `strpos(search_text, ${bind(word, 'text')}) > 0`),
    ]),
    reachesIndex: all([
      !discipline.is && `discipline = ${oneOf(disciplines)}`,
      !filters.type && `type = ${oneOf(jobTypes)}`,
      pay === 'overlaps' && `salary_max <= ${limits.salary.spread} * ${max}`,
      words.length > 0 && searchCondition(walk, band, words, bind),
    ]),
    hasWords: words.length > 0,
  };
}

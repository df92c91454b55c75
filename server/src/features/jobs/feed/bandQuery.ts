import type { QueryConfig } from 'pg';
import { isoTime } from '../../../platform/isoTime';
import { cardsSql } from '../cardsQuery';
import { bandSql, type Shape } from './bandSql';
import type { Age, Band } from './bands';
import { searchTerms } from './search';
import { preparedStatement, type Terms } from './statement';
import { byTime, freshSince, type Place, type Rank, type Walk } from './walk';

/** What is still wanted of a band: its best `count` listings that score `bottom` or more. */
export interface Demand {
  /** Fresh first, each with the highest score that it can still give. */
  ages: { age: Age; top: number }[];
  bottom: number;
  count: number;
  /** How many of the newest listings to try before an index on pay or text takes over. */
  probeRows: number;
}

/** When nothing fits in this first share of its rows, the probe gives up at once. */
const GLANCE = 1 / 16;
const FIRST_ID = '00000000-0000-0000-0000-000000000000';
const LAST_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';
const ABOVE_ALL: Rank = { score: 101, publishedMs: 0, id: FIRST_ID };

const instant = (ms: number): Terms[string] => ['timestamptz', isoTime(ms)];

/** The listings of this age and score that the walk has yet to show all lie before this place. */
function startOf(walk: Walk, age: Age, score: number): Place {
  const { now, after } = walk;
  const edge =
    age === 'fresh'
      ? { publishedMs: now.getTime(), id: LAST_ID }
      : { publishedMs: freshSince(walk), id: FIRST_ID };
  return after?.score === score && byTime(after, edge) > 0 ? after : edge;
}

function termsOf(walk: Walk, band: Band, demand: Demand): Terms {
  const { expectations, filters } = walk;
  const after = walk.after ?? ABOVE_ALL;
  const terms: Terms = {
    viewer_id: ['uuid', walk.viewerId],
    discipline: ['text', band.discipline.is],
    other_discipline: ['text', band.discipline.isNot ?? ''],
    city: ['text', band.city.is],
    other_city: ['text', band.city.isNot ?? ''],
    type: ['text', filters.type],
    least_pay: ['int', filters.salaryMin],
    her_min: ['int', expectations?.salaryMin],
    her_max: ['int', expectations?.salaryMax],
    base: ['int', band.base],
    bottom: ['int', demand.bottom],
    wanted: ['int', demand.count],
    probe_rows: ['int', demand.probeRows],
    glance_rows: ['int', Math.ceil(demand.probeRows * GLANCE)],
    began_at: instant(walk.now.getTime()),
    fresh_since: instant(freshSince(walk)),
    after_score: ['int', after.score],
    after_at: instant(after.publishedMs),
    after_id: ['uuid', after.id],
  };
  for (const { age, top } of demand.ages) {
    const start = startOf(walk, age, top);
    terms[`${age}_top`] = ['int', top];
    terms[`${age}_start_at`] = instant(start.publishedMs);
    terms[`${age}_start_id`] = ['uuid', start.id];
  }
  return walk.words.length > 0 ? { ...terms, ...searchTerms(walk, band) } : terms;
}

/** The listings in demand, with their cards, in one round trip. */
export function bandQuery(walk: Walk, band: Band, demand: Demand): QueryConfig {
  const shape: Shape = {
    inDiscipline: band.discipline.is !== undefined,
    inCity: band.city.is !== undefined,
    pay: band.pay,
    hasType: walk.filters.type !== undefined,
    hasLeastPay: walk.filters.salaryMin !== undefined,
    hasWords: walk.words.length > 0,
    ages: demand.ages.map(({ age }) => age),
  };
  return preparedStatement(`feed ${Object.values(shape).join()}`, termsOf(walk, band, demand), () =>
    cardsSql(`(${bandSql(shape)}) wanted`, 'score', 'given.viewer_id'),
  );
}

import type { QueryConfig } from 'pg';
import { all, bandSql, placeSql } from './bandSql';
import type { Band } from './bands';
import { plannedStatement, preparedStatement, type Bind } from './statement';
import type { Walk } from './walk';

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

function writeBandQuery(walk: Walk, band: Band, demand: Demand, bind: Bind): string {
  const { score, inScope, inTime, fits, reachesIndex, hasWords } = bandSql(walk, band, bind);
  const { after } = walk;
  const [top, count] = [bind(demand.top, 'int'), bind(demand.count, 'int')];

  const atTopScore = inTime(demand.top);
  const newest = (rows: number): string => `(
    select * from listings where ${inScope} and ${atTopScore}
    order by published_at desc, job_id desc limit ${rows}) newest`;
  const probe = `
    select ${top} as score, published_at, job_id from ${newest(demand.probeRows)}
    where exists (select from ${newest(Math.ceil(demand.probeRows * GLANCE))} where ${fits})
      and ${all([fits, score && `${score} = ${top}`])}
    order by published_at desc, job_id desc limit ${count}`;

  const isInDemand = all([
    inTime(demand.top === demand.bottom ? demand.top : null),
    score && `${score} >= ${bind(demand.bottom, 'int')}`,
    score &&
      after &&
      `(${score}, published_at, job_id) < (${bind(after.score, 'int')}, ${placeSql(after, bind)})`,
  ]);
  // `offset 0` keeps the planner from scanning by time again, where that could mean the whole band.
  const fence = hasWords || (score && !band.isFresh) ? 'offset 0' : '';
  const sweep = `
    select ${score ?? top} as score, published_at, job_id
    from (select * from listings where ${inScope} and ${fits} and ${reachesIndex} ${fence}) fitting
    where (select count(*) from probed) < ${count} and ${isInDemand}
    order by ${score ? 'score desc,' : ''} published_at desc, job_id desc limit ${count}`;

  return `
    with probed as materialized (${probe})
    select * from probed where (select count(*) from probed) = ${count}
    union all (${sweep})`;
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

import type { Platform } from '../../../platform/platform';
import { bandQuery } from './bandQuery';
import { bandsOf, type Band } from './bands';
import { byRank, type Rank, type Ranker } from './walk';

const PROBE_ROWS = 2000;

export interface RankRow {
  score: number;
  published_at: Date;
  job_id: string;
}

export function toRank(row: RankRow): Rank {
  return { score: row.score, publishedAt: row.published_at.toISOString(), id: row.job_id };
}

/** Reads band after band, and skips each one that can no longer win a place. The order is exact. */
export function createRanker({ pool }: Pick<Platform, 'pool'>, probeRows = PROBE_ROWS): Ranker {
  return async (walk, count) => {
    const leaders: (Rank & { band: Band })[] = [];
    for (const band of bandsOf(walk)) {
      const top = Math.min(band.best, walk.after?.score ?? band.best);
      const bottom = Math.max(band.worst, leaders[count - 1]?.score ?? band.worst);
      // At equal scores a fresh job beats any older one.
      const settled = leaders.filter(
        (leader) =>
          leader.score > top || (leader.score === top && leader.band.isFresh && !band.isFresh),
      );
      if (top < bottom || settled.length === count) continue;

      const demand = { top, bottom, count: count - settled.length, probeRows };
      const { rows } = await pool.query<RankRow>(bandQuery(walk, band, demand));
      leaders.push(...rows.map((row) => ({ ...toRank(row), band })));
      leaders.sort(byRank).splice(count);
    }
    return leaders.map(({ band: _band, ...rank }) => rank);
  };
}

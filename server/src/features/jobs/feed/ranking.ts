import type { Platform } from '../../../platform/platform';
import { bandQuery, type Demand } from './bandQuery';
import { halvesOf, type Half } from './bands';
import { byRank, freshSince, type Rank, type RankedCardRow, type Ranker, type Walk } from './walk';

const PROBE_ROWS = 2000;

type Opening = Demand['ages'][number] & Pick<Demand, 'bottom' | 'count'>;

/** What a half can still add to the best `count` listings so far, if anything. */
function openingFor(
  { age, best, worst }: Half,
  walk: Walk,
  leaders: Rank[],
  count: number,
): Opening[] {
  const top = Math.min(best, walk.after?.score ?? best);
  const bottom = Math.max(worst, leaders[count - 1]?.score ?? worst);
  // At equal scores a fresh job beats any older one.
  const settled = leaders.filter(
    ({ score, publishedMs }) =>
      score > top || (score === top && age === 'older' && publishedMs >= freshSince(walk)),
  );
  return top < bottom || settled.length === count
    ? []
    : [{ age, top, bottom, count: count - settled.length }];
}

/** Reads band after band, and skips each one that can no longer win a place. The order is exact. */
export function createRanker({ pool }: Pick<Platform, 'pool'>, probeRows = PROBE_ROWS): Ranker {
  return async (walk, count) => {
    const leaders: RankedCardRow[] = [];
    let unread = halvesOf(walk);
    while (unread[0]) {
      const { band } = unread[0];
      // The two halves of a band share a round trip.
      const halves = unread.filter((half) => half.band === band);
      unread = unread.filter((half) => half.band !== band);
      const ages = halves.flatMap((half) => openingFor(half, walk, leaders, count));
      if (!ages[0]) continue;

      const demand = { ages, count: ages[0].count, bottom: ages.at(-1)!.bottom, probeRows };
      leaders.push(...(await pool.query<RankedCardRow>(bandQuery(walk, band, demand))).rows);
      leaders.sort(byRank).splice(count);
    }
    return leaders;
  };
}

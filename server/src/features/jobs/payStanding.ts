import { MIN_PAY_SAMPLE } from '@art-jobs/contract/jobs/pay';
import type { PayQuery, PayStanding } from '@art-jobs/contract/jobs/schemas';
import type { Platform } from '../../platform/platform';
import { WHOLE_COUNTRY } from './payTallies';

/** A figure and how many institutions pay it. Lists of these rise by figure. */
type Tally = [pay: number, institutions: number];

const MOST_BARS = 12;
const BAR_WIDTHS = [500, 1000, 2000, 2500, 5000, 10_000, 20_000];
/** The share at each end that may fold into the outer bars, so that an outlier cannot flatten them. */
const TAIL = 0.02;

const talliesQuery = {
  name: 'pay-tallies',
  text: `
    select coalesce(json_agg(array[pay, institutions] order by pay), '[]') as tallies
    from pay_tallies where discipline = $1 and type = $2 and area = $3`,
};

const sampleSize = (tallies: Tally[]): number => tallies.reduce((sum, [, count]) => sum + count, 0);

function payAtRank(tallies: Tally[], rank: number): number {
  let passed = 0;
  return tallies.find(([, count]) => (passed += count) > rank)![0];
}

/** Interpolates between neighbours, as spreadsheets and `percentile_cont` do. */
function quantile(tallies: Tally[], share: number): number {
  const rank = (sampleSize(tallies) - 1) * share;
  const lower = payAtRank(tallies, Math.floor(rank));
  return Math.round(lower + (payAtRank(tallies, Math.ceil(rank)) - lower) * (rank % 1));
}

function barsOf(tallies: Tally[]): PayStanding['bars'] {
  const size = sampleSize(tallies);
  const folded = Math.floor(size * TAIL);
  const [low, high] = [payAtRank(tallies, folded), payAtRank(tallies, size - 1 - folded)];
  const barCount = (width: number): number =>
    Math.floor(high / width) - Math.floor(low / width) + 1;
  const width = BAR_WIDTHS.find((candidate) => barCount(candidate) <= MOST_BARS)!;
  const start = low - (low % width);
  const bars = Array.from({ length: barCount(width) }, (_, index) => ({
    from: start + index * width,
    to: start + (index + 1) * width,
    institutions: 0,
  }));
  for (const [pay, count] of tallies) {
    const shownAt = Math.min(Math.max(pay, low), high);
    bars[Math.floor((shownAt - start) / width)]!.institutions += count;
  }
  return bars;
}

export async function readPayStanding(
  { pool }: Platform,
  { discipline, type, city }: PayQuery,
): Promise<PayStanding | null> {
  for (const scope of ['city', 'country'] as const) {
    const values = [discipline, type, scope === 'city' ? city : WHOLE_COUNTRY];
    const { rows } = await pool.query<{ tallies: Tally[] }>({ ...talliesQuery, values });
    const { tallies } = rows[0]!;
    const institutions = sampleSize(tallies);
    if (institutions < MIN_PAY_SAMPLE) continue;
    return {
      scope,
      institutions,
      lowerQuartile: quantile(tallies, 0.25),
      median: quantile(tallies, 0.5),
      upperQuartile: quantile(tallies, 0.75),
      bars: barsOf(tallies),
    };
  }
  return null;
}

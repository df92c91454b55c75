import type { SalaryRange } from '../salary';
import type { PayStanding } from './schemas';

/** With fewer, a chart would say more about one employer than about the market. */
export const MIN_PAY_SAMPLE = 5;

export function midpoint({ salaryMin, salaryMax }: SalaryRange): number {
  return (salaryMin + salaryMax) / 2;
}

export type PayPosition =
  'bottomQuarter' | 'belowMedian' | 'atMedian' | 'aboveMedian' | 'topQuarter';

/** Where a job's midpoint stands among the institutions of a chart. */
export function payPosition(standing: PayStanding, job: SalaryRange): PayPosition {
  const pay = Math.round(midpoint(job));
  if (pay === standing.median) return 'atMedian';
  if (pay < standing.median) return pay < standing.lowerQuartile ? 'bottomQuarter' : 'belowMedian';
  return pay > standing.upperQuartile ? 'topQuarter' : 'aboveMedian';
}

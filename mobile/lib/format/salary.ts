import type { SalaryRange } from '@art-jobs/contract/salary';

// Not toLocaleString: its first call loads locale data, just as the first job card is due.
const grouped = (figure: number): string => figure.toFixed(0).replace(/\B(?=(\d{3})+$)/g, ',');

/** `¥8,000` */
export function formatMoney(figure: number): string {
  return `¥${grouped(figure)}`;
}

/** `¥8,000–12,000`, or one figure when both ends are equal. */
export function formatSalary({ salaryMin, salaryMax }: SalaryRange): string {
  const from = formatMoney(salaryMin);
  return salaryMin === salaryMax ? from : `${from}–${grouped(salaryMax)}`;
}

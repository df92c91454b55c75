import type { SalaryRange } from '@art-jobs/contract/salary';

const grouped = (figure: number): string => Math.round(figure).toLocaleString('en-US');

/** `¥8,000` */
export function formatMoney(figure: number): string {
  return `¥${grouped(figure)}`;
}

/** `¥8,000–12,000`, or one figure when both ends are equal. */
export function formatSalary({ salaryMin, salaryMax }: SalaryRange): string {
  const from = formatMoney(salaryMin);
  return salaryMin === salaryMax ? from : `${from}–${grouped(salaryMax)}`;
}

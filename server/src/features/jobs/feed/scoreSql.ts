import { matchWeights, SALARY_TOUCH_POINTS } from '@art-jobs/contract/jobs/match';

/** The contract's `salaryPoints` for a row of `listings`. The arguments are SQL for her range. */
export function salaryPointsSql(min: string, max: string): string {
  const overlap = `(least(salary_max, ${max}) - greatest(salary_min, ${min}))`;
  const shorter = `least(salary_max - salary_min, ${max} - ${min})`;
  const span = matchWeights.salary - SALARY_TOUCH_POINTS;
  return `(case
    when salary_max < ${min} or salary_min > ${max} then 0
    else coalesce(
      ${SALARY_TOUCH_POINTS} + (${2 * span} * ${overlap} + ${shorter}) / nullif(2 * ${shorter}, 0),
      ${matchWeights.salary}) end)`;
}

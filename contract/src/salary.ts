import { limits } from './limits';
import type { Problem } from './problems';

/** Monthly, pre-tax CNY. */
export interface SalaryRange {
  salaryMin: number;
  salaryMax: number;
}

export type SalaryProblems = Partial<Record<keyof SalaryRange, Problem>>;

/** A seeker may expect any range; only a job's is capped in width. */
export type SalaryOwner = 'job' | 'seeker';

export function salaryProblems(
  { salaryMin, salaryMax }: Partial<SalaryRange>,
  owner: SalaryOwner,
): SalaryProblems {
  const hasBoth = salaryMin !== undefined && salaryMax !== undefined;
  if (hasBoth && salaryMax < salaryMin) return { salaryMax: { code: 'salaryOrder' } };
  const problems = { salaryMin: boundProblem(salaryMin), salaryMax: boundProblem(salaryMax) };
  if (problems.salaryMin || problems.salaryMax) return problems;
  const isTooWide = owner === 'job' && hasBoth && salaryMax > limits.salary.spread * salaryMin;
  return isTooWide ? { salaryMax: { code: 'salarySpread' } } : {};
}

function boundProblem(figure: number | undefined): Problem | undefined {
  if (figure === undefined) return undefined;
  if (figure < limits.salary.min) return { code: 'salaryTooLow' };
  return figure > limits.salary.max ? { code: 'salaryTooHigh' } : undefined;
}

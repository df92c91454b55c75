import { errors, type ErrorCode, type ErrorDetails } from '@art-jobs/contract/errors';
import { describeProblem, type Problems } from '@art-jobs/contract/problems';
import { fillTemplate, type TemplateValues } from '@art-jobs/contract/template';
import { validate } from '@art-jobs/contract/validate';
import type { z } from 'zod';

/** A refusal that the caller may read. Any other error is a fault, logged and kept private. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly values?: TemplateValues,
    readonly problems?: Problems,
  ) {
    super(fillTemplate(errors[code].message, values));
  }

  get status(): number {
    return errors[this.code].status;
  }

  get details(): ErrorDetails {
    const { code, message, values, problems } = this;
    if (!problems) return { code, message, values };
    const fields = Object.entries(problems).map(([field, problem]) => [
      field,
      describeProblem(problem),
    ]);
    return { code, message, values, fields: Object.fromEntries(fields), problems };
  }
}

export function invalid(problems: Problems): ApiError {
  const sentences = Object.entries(problems).map(([field, problem]) =>
    // This one names its fields itself, and clients rely on its exact words.
    problem.code === 'salaryOrder'
      ? describeProblem(problem)
      : `${field}: ${describeProblem(problem)}`,
  );
  return new ApiError('invalid', { detail: sentences.slice(0, 10).join('; ') }, problems);
}

export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
  rootName?: string,
): z.output<Schema> {
  const result = validate(schema, input, rootName);
  if (!result.ok) throw invalid(result.problems);
  return result.value;
}

/** The record, or a 404 when there is none. */
export function found<Row>(row: Row | undefined | null, code: ErrorCode = 'not_found'): Row {
  if (row === undefined || row === null) throw new ApiError(code);
  return row;
}

import type { z } from 'zod';
import type { Problem, Problems } from './problems';

export type Validated<T> = { ok: true; value: T } | { ok: false; problems: Problems };

/** The one validation path of forms, routes and socket events: the first problem of each field. */
export function validate<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
  rootName = 'body',
): Validated<z.output<Schema>> {
  const result = schema.safeParse(input);
  if (result.success) return { ok: true, value: result.data };
  // Any option makes zod four times slower, so only bad input is parsed with one.
  const { issues } = schema.safeParse(input, { reportInput: true }).error ?? result.error;
  const problems: Problems = {};
  for (const issue of issues) {
    problems[issue.path.join('.') || rootName] ??= problemOf(issue);
  }
  return { ok: false, problems };
}

/** Reports a problem from inside a transform or refinement. */
export function addProblem(context: z.core.ParsePayload, problem: Problem, field?: string): never {
  context.issues.push({
    code: 'custom',
    params: problem,
    input: context.value,
    path: field ? [field] : [],
  });
  // zod ignores the value of a transform that reported an issue.
  return undefined as never;
}

function problemOf(issue: z.core.$ZodIssue): Problem {
  if (issue.code === 'custom') return (issue.params as Problem | undefined) ?? { code: 'invalid' };
  if (issue.input === undefined || issue.input === null || issue.input === '')
    return { code: 'required' };
  switch (issue.code) {
    case 'invalid_type':
      return { code: 'wrongType', values: { expected: issue.expected } };
    case 'invalid_value':
      return { code: 'oneOf', values: { options: issue.values.join(', ') } };
    case 'too_small':
      return { code: boundCodes(issue.origin)[0], values: { min: Number(issue.minimum) } };
    case 'too_big':
      return { code: boundCodes(issue.origin)[1], values: { max: Number(issue.maximum) } };
    default:
      return { code: 'invalid' };
  }
}

function boundCodes(origin: string): [Problem['code'], Problem['code']] {
  if (origin === 'string') return ['tooShort', 'tooLong'];
  return origin === 'array' ? ['tooFew', 'tooMany'] : ['tooSmall', 'tooLarge'];
}

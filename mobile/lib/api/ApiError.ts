import type { ErrorCode, ErrorDetails } from '@art-jobs/contract/errors';
import type { Problems } from '@art-jobs/contract/problems';
import type { TemplateValues } from '@art-jobs/contract/template';

/** The server's codes, and the ways in which a request can get no answer. */
export type ApiErrorCode = ErrorCode | 'offline' | 'timeout' | 'cancelled';

type Details = Pick<ErrorDetails, 'message' | 'values' | 'problems'> & { code: ApiErrorCode };

export class ApiError extends Error {
  /** 0 when there was no answer. */
  readonly status: number;
  readonly code: ApiErrorCode;
  readonly values?: TemplateValues;
  readonly problems?: Problems;

  constructor(status: number, { code, message, values, problems }: Details) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.values = values;
    this.problems = problems;
  }
}

export function isApiError(error: unknown, code?: ApiErrorCode): error is ApiError {
  return error instanceof ApiError && (code === undefined || error.code === code);
}

export function unanswered(code: 'offline' | 'timeout' | 'cancelled'): ApiError {
  return new ApiError(0, { code, message: `No answer: ${code}` });
}

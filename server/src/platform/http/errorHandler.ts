import type { ErrorBody } from '@art-jobs/contract/errors';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { ApiError } from './ApiError';

/** What a caller may be told of any error, over HTTP or the socket. Faults are logged here. */
export function toApiError(error: unknown, log: Logger): ApiError {
  if (error instanceof ApiError) return error;
  // Express and its body parser mark what they refuse with a 4xx status.
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 413) return new ApiError('payload_too_large');
  if (status === 404) return new ApiError('not_found');
  if (error instanceof Error && status >= 400 && status < 500) {
    const detail = error instanceof SyntaxError ? 'the body is not a JSON object' : error.message;
    return new ApiError('malformed_request', { detail });
  }
  log.error({ err: error }, 'fault');
  return new ApiError('internal');
}

export function createErrorHandler(log: Logger): ErrorRequestHandler {
  return (error, _request, response, _next) => {
    const refusal = toApiError(error, log);
    if (response.headersSent) {
      response.destroy();
      return;
    }
    const wait = refusal.values?.wait;
    if (refusal.status === 429 && wait !== undefined)
      response.setHeader('Retry-After', String(wait));
    const body: ErrorBody = { error: refusal.details };
    response.status(refusal.status).type('json').json(body);
  };
}

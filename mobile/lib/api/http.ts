import { commonErrors, type ErrorBody } from '@art-jobs/contract/errors';
import { onlineManager } from '@tanstack/react-query';
import { create, isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';
import { apiBase } from './address';
import { ApiError, unanswered } from './ApiError';
import { takeHeadStart, type Reply } from './headStart';

export const http = create({
  baseURL: apiBase,
  timeout: 15_000,
  validateStatus: () => true,
  transitional: { clarifyTimeoutError: true },
});

async function exchange(request: AxiosRequestConfig): Promise<Reply> {
  const early = await takeHeadStart(http.getUri(request), request.headers?.Authorization);
  return early ?? http.request(request);
}

/** One request. Every failure is an `ApiError`, and every outcome updates the offline banner. */
export async function send<Result>(request: AxiosRequestConfig): Promise<Result> {
  const { status, data } = await exchange(request).catch((error: unknown) => {
    if (isCancel(error)) throw unanswered('cancelled');
    if (!isAxiosError(error)) throw error;
    if (error.code === 'ETIMEDOUT') throw unanswered('timeout');
    onlineManager.setOnline(false);
    throw unanswered('offline');
  });
  onlineManager.setOnline(true);
  if (status < 400) return status === 204 ? (undefined as Result) : (data as Result);

  // A proxy in front of a stopped server answers with a page of its own.
  const fallback = { code: 'unavailable', message: commonErrors.unavailable.message } as const;
  throw new ApiError(status, (data as Partial<ErrorBody> | null)?.error ?? fallback);
}

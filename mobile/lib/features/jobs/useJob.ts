import type { JobCard, JobDetail } from '@art-jobs/contract/jobs/schemas';
import type { UseQueryResult } from '@tanstack/react-query';
import { isApiError } from '@/lib/api/ApiError';
import { useApiQuery } from '@/lib/api/useApiQuery';
import { findListedJob } from './jobCache';

export type KnownJob = JobCard & Partial<JobDetail>;

type JobQuery = Pick<UseQueryResult, 'error' | 'isFetching' | 'refetch'> & {
  data: KnownJob | undefined;
};

/** One job. Until the server answers, and offline, it is what a list knew. */
export function useJob(id: string): JobQuery {
  const { data, error, isFetching, refetch } = useApiQuery('GET /jobs/:id', { params: { id } });
  const isGone = isApiError(error) && error.status === 404;
  return { data: data ?? (isGone ? undefined : findListedJob(id)), error, isFetching, refetch };
}

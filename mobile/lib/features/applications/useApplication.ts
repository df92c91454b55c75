import type { ApplicationDetail } from '@art-jobs/contract/applications/schemas';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useApiQuery } from '@/lib/api/useApiQuery';
import { showApplicationChange } from './applicationCache';

/** One application. An employer's reading marks it viewed, which lists and counts then show. */
export function useApplication(id: string): UseQueryResult<ApplicationDetail> {
  const query = useApiQuery('GET /applications/:id', { params: { id } });
  const { jobId, state } = query.data ?? {};
  useEffect(() => {
    if (jobId && state === 'viewed') showApplicationChange({ id, jobId, state });
  }, [id, jobId, state]);
  return query;
}

import type { Institution } from '@art-jobs/contract/institutions/schemas';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { showError } from '@/lib/api/queryClient';
import { useApiQuery } from '@/lib/api/useApiQuery';
import { refreshMe, REVIEW_POLL_MS } from '@/lib/session/profile';
import { useMe } from '@/stores/session';

/** Follows a review while it lasts, and passes its outcome on to the rest of the app. */
export function useOwnInstitution(): UseQueryResult<Institution> {
  const known = useMe().membership?.institution;
  const query = useApiQuery(
    'GET /me/institution',
    {},
    {
      persist: true,
      refetchInterval: ({ state }) => state.data?.submission.state === 'pending' && REVIEW_POLL_MS,
    },
  );
  const fresh = query.isFetchedAfterMount && query.isSuccess ? query.data : undefined;
  const isAhead =
    fresh !== undefined && (fresh.verifyState !== known?.verifyState || fresh.name !== known.name);
  useEffect(() => {
    if (isAhead) refreshMe().catch(showError);
  }, [isAhead]);
  return query;
}

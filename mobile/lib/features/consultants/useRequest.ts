import type {
  ConsultantRequestChange,
  ConsultantRequestDetail,
} from '@art-jobs/contract/consultants/schemas';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { setApiData, useApiQuery } from '@/lib/api/useApiQuery';

export interface RequestHandle {
  query: UseQueryResult<ConsultantRequestDetail>;
  change: (body: ConsultantRequestChange, onDone?: () => void) => void;
  isChanging: boolean;
}

/** One request, for its institution or its consultant. It holds seekers, so it is not persisted. */
export function useRequest(id: string): RequestHandle {
  const params = { id };
  const query = useApiQuery('GET /consultant-requests/:id', { params });
  const changing = useApiMutation('PATCH /consultant-requests/:id', {
    invalidates: ['GET /consultant-requests', 'GET /consultant-requests/queue'],
    onSuccess: (changed) => setApiData('GET /consultant-requests/:id', { params }, changed),
    // A refusal usually means that someone else claimed, finished or cancelled it.
    onError: () => void query.refetch(),
  });
  return {
    query,
    change: (body, onDone) => changing.mutate({ params, body }, { onSuccess: onDone }),
    isChanging: changing.isPending,
  };
}

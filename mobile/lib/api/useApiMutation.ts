import type { RouteInput, RouteKey, RouteOutput } from '@art-jobs/contract/api';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { callRoute } from './api';
import { invalidate } from './queryClient';

interface MutationOptions<Key extends RouteKey> {
  /** Routes whose data this changes. */
  invalidates?: RouteKey[];
  onSuccess?: (result: RouteOutput<Key>, input: RouteInput<Key>) => unknown;
  onError?: (error: Error, input: RouteInput<Key>) => unknown;
  /** The caller shows a failure itself; otherwise a toast does. */
  silent?: boolean;
}

/** Writes through one route: `mutate({ params, body })`. */
export function useApiMutation<Key extends RouteKey>(
  route: Key,
  { invalidates = [], onSuccess, onError, silent }: MutationOptions<Key> = {},
): UseMutationResult<RouteOutput<Key>, Error, RouteInput<Key>> {
  return useMutation({
    mutationFn: (input: RouteInput<Key>) => callRoute(route, input),
    meta: { silent },
    onError,
    async onSuccess(result, input) {
      await onSuccess?.(result, input);
      void invalidate(...invalidates);
    },
  });
}

import type { RouteInput, RouteKey, RouteOutput } from '@art-jobs/contract/api';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { callRoute } from './api';
import { cachingOptions, useRefetchOnReturn, type CachingOptions } from './caching';
import { queryClient } from './queryClient';

export type ReadRoute = Extract<RouteKey, `GET ${string}`>;

type QueryOptions<Data> = CachingOptions &
  Pick<UseQueryOptions<Data>, 'placeholderData' | 'refetchInterval'>;

/** Reads one route. It refetches when its screen comes back into view. */
export function useApiQuery<Key extends ReadRoute>(
  route: Key,
  input: RouteInput<Key>,
  options: QueryOptions<RouteOutput<Key>> = {},
): UseQueryResult<RouteOutput<Key>> {
  const queryKey = [route, input];
  useRefetchOnReturn(queryKey);
  return useQuery({
    queryKey,
    queryFn: ({ signal }) => callRoute(route, input, { signal }),
    ...cachingOptions(options),
  });
}

/** Puts a record that a save returned where `useApiQuery` will find it. */
export function setApiData<Key extends ReadRoute>(
  route: Key,
  input: RouteInput<Key>,
  data: RouteOutput<Key>,
): void {
  queryClient.setQueryData<unknown>([route, input], data);
}

export function getApiData<Key extends ReadRoute>(
  route: Key,
  input: RouteInput<Key>,
): RouteOutput<Key> | undefined {
  return queryClient.getQueryData([route, input]);
}

import { NavigationContext } from '@react-navigation/native';
import { hashKey, type QueryKey } from '@tanstack/react-query';
import { use, useEffect } from 'react';
import { CACHE_LIFETIME_MS } from './persistedCache';
import { queryClient } from './queryClient';

export interface CachingOptions {
  /** Keeps the data on the device, for offline use. Never for seekers' cards or portfolios, which a block must take away. */
  persist?: boolean;
  enabled?: boolean;
  staleTime?: number;
}

export function cachingOptions<Options extends CachingOptions>({
  persist,
  ...options
}: Options): Omit<Options, 'persist'> {
  return persist ? { ...options, meta: { persist }, gcTime: CACHE_LIFETIME_MS } : options;
}

/** A long list is not reloaded unasked: every page would be fetched again, one after another. */
export function isQuickToReload(query: { state: { data: unknown } }): boolean {
  const { pages = [] } = (query.state.data ?? {}) as { pages?: unknown[] };
  return pages.length <= 3;
}

/** Screens stay mounted behind others, so coming back to one stands in for mounting it. */
export function useRefetchOnReturn(queryKey: QueryKey): void {
  const navigation = use(NavigationContext);
  const hash = hashKey(queryKey);
  useEffect(
    () =>
      navigation?.addListener('focus', () => {
        void queryClient.refetchQueries(
          { stale: true, predicate: (query) => query.queryHash === hash && isQuickToReload(query) },
          { cancelRefetch: false },
        );
      }),
    [navigation, hash],
  );
}

import type { RouteKey } from '@art-jobs/contract/api';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { toast } from '@/stores/toast';
import { isApiError } from './ApiError';
import { errorText } from './errorText';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { persist?: boolean };
    mutationMeta: { silent?: boolean };
  }
}

/** Tells the user why something failed. */
export function showError(error: unknown): void {
  if (!isApiError(error, 'cancelled')) toast(errorText(error), 'danger');
}

/** The signed-in account's server data. Keys start with the route: `['GET /jobs', input]`. */
export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    onError(error, query) {
      const isGone = isApiError(error) && (error.status === 404 || error.status === 403);
      if (isGone) query.setState({ data: undefined, dataUpdatedAt: 0 });
    },
  }),
  mutationCache: new MutationCache({
    onError(error, _input, _result, mutation) {
      if (!mutation.meta?.silent) showError(error);
    },
  }),
  // Offline, a request fails at once and says so, rather than waiting behind a spinner.
  defaultOptions: {
    queries: { networkMode: 'always', refetchOnReconnect: true, retry: false },
    mutations: { networkMode: 'always' },
  },
});

/** Refetches what is on screen from these routes, and marks the rest of their data stale. */
export async function invalidate(...routes: RouteKey[]): Promise<void> {
  await Promise.all(routes.map((route) => queryClient.invalidateQueries({ queryKey: [route] })));
}

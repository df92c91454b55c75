import type { RouteInput, RouteOutput } from '@art-jobs/contract/api';
import type { Page } from '@art-jobs/contract/paging';
import {
  infiniteQueryOptions,
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { callRoute, earlyResult } from './api';
import {
  cachingOptions,
  isQuickToReload,
  useRefetchOnReturn,
  type CachingOptions,
} from './caching';
import { queryClient } from './queryClient';
import type { ReadRoute } from './useApiQuery';

export type PagedRoute = {
  [Key in ReadRoute]: RouteOutput<Key> extends Page<unknown> ? Key : never;
}[ReadRoute];

export type ItemOf<Key extends PagedRoute> =
  RouteOutput<Key> extends Page<infer Item> ? Item : never;

type Pages<Item> = InfiniteData<Page<Item>, string | undefined>;

export interface PagedQuery<Item, FirstPage = unknown> {
  /** Undefined until the first page is there. */
  items: Item[] | undefined;
  /** For whatever the route returns beside its items. */
  firstPage: FirstPage | undefined;
  error: Error | null;
  isFetching: boolean;
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMoreFailed: boolean;
  loadMore: () => void;
  refresh: () => Promise<unknown>;
}

interface PagedOptions extends CachingOptions {
  /** While a changed search loads, the last one's results stay. */
  keepPrevious?: boolean;
}

const listsOf = (route: PagedRoute): string[] => [route, 'pages'];

/** Reads a list page by page, for `PagedList`. */
export function usePagedQuery<Key extends PagedRoute>(
  route: Key,
  input: RouteInput<Key>,
  { keepPrevious, ...options }: PagedOptions = {},
): PagedQuery<ItemOf<Key>, RouteOutput<Key>> {
  const queryKey = [...listsOf(route), input];
  useRefetchOnReturn(queryKey);
  const definition = infiniteQueryOptions({
    queryKey,
    queryFn: async ({ pageParam: cursor, signal }) => {
      const paged = { ...input, query: { ...(input as { query?: object }).query, cursor } };
      return (await callRoute(route, paged, { signal })) as Page<ItemOf<Key>>;
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    ...cachingOptions(options),
  });
  const query = useInfiniteQuery({
    ...definition,
    // Spares the first screen a draw with a spinner. The fetch at mount then takes the same reply.
    initialData: () => {
      const page = earlyResult(route, input) as Page<ItemOf<Key>> | undefined;
      return page && { pages: [page], pageParams: [undefined] };
    },
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    refetchOnWindowFocus: isQuickToReload,
  });
  const pages = query.data?.pages;

  return {
    items: useMemo(() => pages?.flatMap((page) => page.items), [pages]),
    firstPage: pages?.[0] as RouteOutput<Key> | undefined,
    error: query.error,
    isFetching: query.isFetching,
    hasMore: query.hasNextPage,
    isLoadingMore: query.isFetchingNextPage,
    loadMoreFailed: query.isFetchNextPageError,
    loadMore() {
      // During a reload, the next page is asked for once the reload has ended.
      const next = (): unknown => query.fetchNextPage({ cancelRefetch: false });
      if (!query.hasNextPage || query.isFetchingNextPage) return;
      if (query.isFetching) void query.refetch({ cancelRefetch: false }).then(next);
      else next();
    },
    async refresh() {
      // Only the first page is fetched again, and the loaded ones stay until it has come.
      await queryClient.cancelQueries({ queryKey, exact: true });
      // A failure shows through `error`.
      await queryClient
        .infiniteQuery({ ...definition, pages: 1, staleTime: 0 })
        .catch(() => undefined);
    },
  };
}

/** An item from any loaded list of the route, so that its own screen can draw at once. */
export function findListed<Key extends PagedRoute>(
  route: Key,
  matches: (item: ItemOf<Key>) => boolean,
): ItemOf<Key> | undefined {
  return queryClient
    .getQueriesData<Pages<ItemOf<Key>>>({ queryKey: listsOf(route) })
    .flatMap(([, data]) => data?.pages.flatMap((page) => page.items) ?? [])
    .find(matches);
}

/** Changes items in every loaded list of the route, without a request. `null` removes one. */
export function updateListed<Key extends PagedRoute>(
  route: Key,
  update: (item: ItemOf<Key>) => ItemOf<Key> | null,
): void {
  queryClient.setQueriesData<Pages<ItemOf<Key>>>(
    { queryKey: listsOf(route) },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({
          ...page,
          items: page.items.flatMap((item) => update(item) ?? []),
        })),
      },
  );
}

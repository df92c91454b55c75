import type { Conversation } from '@art-jobs/contract/chat/schemas';
import type { InboxFilter } from '@art-jobs/contract/chat/vocabulary';
import { foldText, searchWords } from '@art-jobs/contract/typed';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { isQuickToReload, useRefetchOnReturn } from '@/lib/api/caching';
import type { PagedQuery } from '@/lib/api/usePagedQuery';
import { useDebounced } from '@/lib/useDebounced';
import { useChatClient } from './accountClient';
import { inboxOrder } from './client/knownConversation';

export interface InboxView {
  filter?: InboxFilter;
  jobId?: string;
  q: string;
}

function fitsView(conversation: Conversation, { filter, jobId, q }: InboxView): boolean {
  const { unread, interview, peer, institution, job } = conversation;
  if (filter === 'unread' && unread === 0) return false;
  if (filter === 'interview' && !interview) return false;
  if (jobId && conversation.jobId !== jobId) return false;
  if (!q) return true;
  const names = foldText([peer.displayName, institution.name, job?.title].join('\n'));
  return searchWords(q).every((word) => names.includes(word));
}

/**
 * Filters what the device knows, at once and offline too, while the server's pages for the same
 * view add what it does not.
 */
export function useInbox({ filter, jobId, q }: InboxView): PagedQuery<Conversation> {
  const client = useChatClient();
  const search = { filter, jobId, q: useDebounced(q.trim()) || undefined };
  const queryKey = ['GET /conversations', search];
  useRefetchOnReturn(queryKey);
  const query = useInfiniteQuery({
    queryKey,
    async queryFn({ pageParam: cursor }) {
      const { items, nextCursor } = await client.sync.list({ ...search, cursor });
      return { last: items.at(-1), nextCursor };
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    refetchOnWindowFocus: isQuickToReload,
  });

  const known = useStore(client.inbox.store, (state) => state.conversations);
  const fitting = useMemo(
    () =>
      [...known.values()].filter((each) => fitsView(each, { filter, jobId, q })).sort(inboxOrder),
    [known, filter, jobId, q],
  );
  // Past the last page there may be holes, which would fill in under the reader's thumb.
  const edge = query.hasNextPage && !query.error ? query.data?.pages.at(-1)?.last : undefined;
  const items = useMemo(
    () =>
      edge ? fitting.filter((each) => each.id === edge.id || inboxOrder(each, edge) < 0) : fitting,
    [fitting, edge],
  );
  const isSettled = query.data !== undefined || (query.error !== null && known.size > 0);

  return {
    items: items.length > 0 || isSettled ? items : undefined,
    firstPage: undefined,
    error: query.error,
    isFetching: query.isFetching,
    hasMore: query.hasNextPage,
    isLoadingMore: query.isFetchingNextPage,
    loadMoreFailed: query.isFetchNextPageError,
    loadMore: () => void (query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })),
    refresh: query.refetch,
  };
}

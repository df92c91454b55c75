import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useRefetchOnReturn } from '@/lib/api/caching';
import { useChatClient } from './accountClient';
import type { KnownConversation } from './client/knownConversation';

interface ConversationQuery {
  data: KnownConversation | undefined;
  error: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

/** What the inbox knew, at once, then the server's record and each change to it. */
export function useConversation(id: string): ConversationQuery {
  const client = useChatClient();
  const queryKey = ['GET /conversations/:id', id];
  useRefetchOnReturn(queryKey);
  const { error, isFetching, refetch } = useQuery({
    queryKey,
    queryFn: () => client.sync.fetch(id).then(() => true),
  });
  const data = useStore(client.inbox.store, ({ conversations }) => conversations.get(id));
  return { data, error, isFetching, refetch };
}

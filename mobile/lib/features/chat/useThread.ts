import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useMe } from '@/stores/session';
import { useChatClient } from './accountClient';
import type { KnownConversation } from './client/knownConversation';
import { buildRows, type Row } from './rows';

export interface ThreadView {
  rows: Row[];
  lastSeq: number;
  hasOlder: boolean;
  isLoadingOlder: boolean;
  error: unknown;
  loadOlder: () => void;
}

/** The rows of an open conversation, kept current. */
export function useThread(conversation: KnownConversation): ThreadView {
  const { id, peerReadSeq } = conversation;
  const client = useChatClient();
  const userId = useMe().id;
  const [thread] = useState(() => client.threads.use(id));
  const [unreadAfter] = useState(conversation.unread > 0 ? conversation : undefined);
  useEffect(() => client.watch(id), [client, id]);

  const { messages, isLoadingOlder, error } = useStore(thread.store);
  const outgoing = useStore(
    client.outbox.queue.store,
    useShallow((entries) => entries.filter((entry) => entry.conversationId === id)),
  );
  const rows = useMemo(
    () => buildRows({ messages, outgoing, userId, peerReadSeq, unreadAfter }),
    [messages, outgoing, userId, peerReadSeq, unreadAfter],
  );

  const { hasOlder, lastSeq } = thread;
  const loadOlder = (): void => void thread.loadOlder();
  // A thread that began from the inbox's last message fills the screen without being scrolled.
  const isShort = hasOlder && messages.length < 20;
  const isOnline = useStore(client.connection.state) === 'online';
  useEffect(() => {
    if (isShort) void thread.loadOlder();
  }, [thread, isShort, isOnline]);

  return { rows, lastSeq, hasOlder, isLoadingOlder, error, loadOlder };
}

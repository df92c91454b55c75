import type { Message } from '@art-jobs/contract/chat/messages';
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { onOnlineChange } from '@/lib/api/online';
import { invalidate } from '@/lib/api/queryClient';
import { onSignOut } from '@/lib/session/signOut';
import { setUnreadTotal } from '@/stores/unread';
import { showApplicationChange } from '../applications/applicationCache';
import { useChatClient } from './accountClient';
import { unreadTotal } from './client/Inbox';
import { forgetCard } from './useCard';

function updateCaches(messages: readonly Message[]): void {
  const events = messages.flatMap((message) => (message.type === 'event' ? message.meta : []));
  for (const { kind, targetId } of events) if (kind === 'recalled') forgetCard(targetId);
  if (events.length > 0 || messages.some(({ type }) => type === 'invite')) {
    void invalidate('GET /interviews');
  }
}

/** Ties the chat client to the rest of the app: the network, the foreground, the badge, the caches. */
export function useChatUpkeep(): void {
  const client = useChatClient();
  useEffect(() => {
    const { connection, inbox, outbox } = client;
    const showTotal = (): void => setUnreadTotal(unreadTotal(inbox.store.getState()));
    showTotal();
    const stops = [
      inbox.store.subscribe(showTotal),
      focusManager.subscribe((focused) => focused && connection.checkNow()),
      onOnlineChange((online) => (online ? connection.checkNow() : connection.drop())),
      client.appended.listen(updateCaches),
      client.applicationChanged.listen(showApplicationChange),
      client.outdated.listen(() => void invalidate('GET /conversations', 'GET /interviews')),
      onSignOut({ unsent: () => outbox.unsent.length }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [client]);
}

import { randomUUID } from 'expo-crypto';
import { useCallback, useEffect, useState } from 'react';
import { navigationRef } from '@/app/navigation/navigationRef';
import { useOnline } from '@/lib/api/online';
import { accountStorage } from '@/lib/platform/storage';
import { onSignOut } from '@/lib/session/signOut';
import { useMe } from '@/stores/session';
import { useChatClient } from '../chat/accountClient';
import { localPushGateway } from './localPushGateway';
import type { Push } from './PushGateway';

const TOKEN_NAME = 'pushToken';

/** With no vendor to issue a token, the app makes one for each account on this device. */
async function deviceToken(userId: string): Promise<string> {
  const storage = accountStorage(userId);
  const token = (await storage.get<string>(TOKEN_NAME)) ?? randomUUID();
  await storage.set(TOKEN_NAME, token);
  return token;
}

function isOpen(conversationId: string): boolean {
  const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
  return route?.name === 'Conversation' && route.params.conversationId === conversationId;
}

/** Registers this device, and holds the latest push that deserves a banner. */
export function usePush(): { push: Push | undefined; dismiss: () => void } {
  const { id: userId, notifications } = useMe();
  const client = useChatClient();
  const online = useOnline();
  const [gateway] = useState(() => localPushGateway(client));
  const [push, setPush] = useState<Push>();

  useEffect(() => {
    if (!online) return;
    // The socket raises pushes either way, and the next return online tries again.
    deviceToken(userId)
      .then((token) => gateway.register(token))
      .catch(() => undefined);
  }, [gateway, userId, online]);

  useEffect(() => onSignOut({ cleanUp: () => gateway.unregister() }), [gateway]);

  useEffect(() => {
    if (!notifications) return;
    return gateway.onReceive((next) => isOpen(next.conversationId) || setPush(next));
  }, [gateway, notifications]);

  // A banner must not go on showing what has been recalled, or read in the meantime.
  useEffect(() => {
    if (!push) return;
    return client.inbox.store.subscribe(({ conversations }) => {
      const { lastMessage: last, readSeq = 0 } = conversations.get(push.conversationId) ?? {};
      const isRecalled = last?.type === 'event' && last.meta.targetId === push.messageId;
      if (isRecalled || (last && readSeq >= last.seq)) setPush(undefined);
    });
  }, [client, push]);

  return { push, dismiss: useCallback(() => setPush(undefined), []) };
}

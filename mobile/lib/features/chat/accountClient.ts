import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { callRoute } from '@/lib/api/api';
import { freshAccessToken, renewAccessToken } from '@/lib/api/tokens';
import { serverOrigin } from '@/lib/platform/serverOrigin';
import { accountStorage } from '@/lib/platform/storage';
import { useMe, useSession } from '@/stores/session';
import { discardMedia, uploadMedia, type QueuedMedia } from '../media/queuedMedia';
import { ChatClient } from './client/ChatClient';
import type { Content, Outgoing } from './client/OutboxQueue';
import { socketTransport } from './client/socketTransport';

export type AppChatClient = ChatClient<QueuedMedia>;
export type OutgoingContent = Content<QueuedMedia>;
export type OutgoingMessage = Outgoing<QueuedMedia>;

let running: { userId: string; client: AppChatClient } | undefined;

useSession.subscribe(({ session }) => {
  if (running?.userId === session?.profile.id) return;
  running?.client.leave();
  running = undefined;
});

/** The signed-in account's client. It starts on first use, and stops when the session ends. */
export function chatClientOf(userId: string): AppChatClient {
  running ??= {
    userId,
    client: new ChatClient({
      userId,
      transport: socketTransport(serverOrigin),
      request: callRoute,
      tokens: { fresh: freshAccessToken, renew: renewAccessToken },
      storage: accountStorage(userId),
      files: {
        upload: async (file: QueuedMedia, onProgress) =>
          (await uploadMedia(file, onProgress)).mediaPath,
        discard: discardMedia,
      },
      newId: randomUUID,
    }),
  };
  return running.client;
}

export function useChatClient(): AppChatClient {
  const { id } = useMe();
  return useState(() => chatClientOf(id))[0];
}

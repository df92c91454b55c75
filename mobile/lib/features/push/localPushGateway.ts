import { countsAsUnread } from '@art-jobs/contract/chat/rules';
import type { DevicePlatform } from '@art-jobs/contract/chat/vocabulary';
import { Platform } from 'react-native';
import { api } from '@/lib/api/api';
import type { AppChatClient } from '../chat/accountClient';
import { messagePreview, peerName } from '../chat/wording';
import type { PushGateway } from './PushGateway';

/** Raises pushes from the chat socket, so they arrive only while the app is open. */
export function localPushGateway(client: AppChatClient): PushGateway {
  let registered: string | undefined;
  return {
    async register(token) {
      if (token === registered) return;
      await api('POST /devices', { body: { token, platform: Platform.OS as DevicePlatform } });
      registered = token;
    },
    async unregister() {
      const token = registered;
      registered = undefined;
      if (token) await api('DELETE /devices', { body: { token } });
    },
    onReceive: (handler) =>
      client.incoming.listen(async (message) => {
        const { id: messageId, conversationId } = message;
        if (!countsAsUnread(message)) return;
        const conversation =
          client.inbox.find(conversationId) ??
          (await client.sync.fetch(conversationId).catch(() => undefined));
        if (!conversation || conversation.muted) return;
        const body = messagePreview(message, false);
        handler({ conversationId, messageId, title: peerName(conversation), body });
      }),
  };
}

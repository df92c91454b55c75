import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useChatClient } from '@/lib/features/chat/accountClient';
import type { KnownConversation } from '@/lib/features/chat/client/knownConversation';
import { useConversationActions } from '@/lib/features/chat/useConversationActions';
import { useIsReconnecting } from '@/lib/features/chat/useIsReconnecting';
import { peerAffiliation, peerName } from '@/lib/features/chat/wording';
import { useTranslation } from '@/lib/i18n';
import { ConversationFooter } from '../composer/ConversationFooter';
import { useIsKeyboardUp } from '../composer/useIsKeyboardUp';
import { ChatSheets } from '../sheets/ChatSheets';
import { MessageList } from './MessageList';
import { PinnedJob } from './PinnedJob';

export function ConversationView({
  conversation,
}: {
  conversation: KnownConversation;
}): ReactElement {
  const { t } = useTranslation();
  const { id, job } = conversation;
  const { openMenu } = useConversationActions(conversation);
  const isTyping = useStore(useChatClient().typing.store, (typists) => id in typists);
  const isReconnecting = useIsReconnecting();
  // A small phone has room for the keyboard and the messages, and little else.
  const isKeyboardUp = useIsKeyboardUp();
  const activity = isReconnecting ? t('chat.connecting') : isTyping && t('chat.typing');

  return (
    <ChatSheets conversation={conversation}>
      <Screen
        scroll={false}
        title={peerName(conversation)}
        subtitle={activity || peerAffiliation(conversation)}
        actions={
          <IconButton icon="ellipsis-horizontal" label={t('chat.menu.open')} onPress={openMenu} />
        }
        toolbar={job && !isKeyboardUp && <PinnedJob conversation={conversation} job={job} />}
        footer={<ConversationFooter conversation={conversation} />}
      >
        <View className="flex-1 bg-surface">
          <MessageList conversation={conversation} />
        </View>
      </Screen>
    </ChatSheets>
  );
}

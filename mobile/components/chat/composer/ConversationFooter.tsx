import type { Conversation } from '@art-jobs/contract/chat/schemas';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { useConversationActions } from '@/lib/features/chat/useConversationActions';
import { useTranslation } from '@/lib/i18n';
import { Composer } from './Composer';
import { Tools } from './Tools';

export function ConversationFooter({ conversation }: { conversation: Conversation }): ReactElement {
  const { t } = useTranslation();
  const { reopen, unblock } = useConversationActions(conversation);
  const { id, closed, closedByMe, blockedByMe } = conversation;

  if (closed) {
    return (
      <Notice
        tone="neutral"
        icon="lock-closed-outline"
        className="flex-1"
        message={t(closedByMe ? 'chat.closedByMe' : 'chat.closed')}
        action={closedByMe ? { label: t('chat.menu.reopen'), onPress: reopen } : undefined}
      />
    );
  }
  return (
    <View className="-mx-2 -my-1 flex-1 gap-1">
      {blockedByMe && (
        <Notice
          tone="warning"
          icon="ban-outline"
          message={t('chat.blocked')}
          action={{ label: t('chat.menu.unblock'), onPress: unblock }}
        />
      )}
      <Tools conversation={conversation} />
      <Composer conversationId={id} />
    </View>
  );
}

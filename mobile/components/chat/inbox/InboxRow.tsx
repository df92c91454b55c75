import type { Conversation } from '@art-jobs/contract/chat/schemas';
import { clsx } from 'clsx';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';
import { useAppNavigation } from '@/app/navigation/navigationRef';
import { Avatar } from '@/components/ui/Avatar';
import { Badge, CountBadge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Text, type TextTone } from '@/components/ui/Text';
import { useChatClient } from '@/lib/features/chat/accountClient';
import { useConversationActions } from '@/lib/features/chat/useConversationActions';
import { useMessageDraft } from '@/lib/features/chat/useMessageDraft';
import { contentPreview, inboxTime, messagePreview, peerName } from '@/lib/features/chat/wording';
import { formatSalary } from '@/lib/format/salary';
import { formatDay, formatTime } from '@/lib/format/time';
import { useTranslation } from '@/lib/i18n';

interface Preview {
  text: string;
  /** Goes before the text, in colour. */
  flag?: { label: string; tone: TextTone };
}

/** The most pressing of: typing, something unread, a draft, an unsent message, the last message. */
function usePreview({ id, lastMessage, peer, unread }: Conversation): Preview {
  const { t } = useTranslation();
  const { typing, outbox } = useChatClient();
  const [draft] = useMessageDraft(id);
  const isTyping = useStore(typing.store, (typists) => id in typists);
  const unsent = useStore(outbox.queue.store, (entries) =>
    entries.findLast((entry) => entry.conversationId === id && entry.seq === undefined),
  );

  if (isTyping) return { text: '', flag: { label: t('chat.typing'), tone: 'link' } };
  if (unread === 0 && draft.trim()) {
    const text = contentPreview({ type: 'text', body: draft });
    return { text, flag: { label: t('chat.inbox.draft'), tone: 'danger' } };
  }
  if (unread === 0 && unsent) {
    const flag: Preview['flag'] = unsent.refusal
      ? { label: t('chat.inbox.notSent'), tone: 'danger' }
      : { label: t('chat.status.queued'), tone: 'warning' };
    return { text: contentPreview(unsent.content), flag };
  }
  if (!lastMessage) return { text: t('chat.inbox.sayHello') };
  return { text: messagePreview(lastMessage, lastMessage.senderId !== peer.id) };
}

function InboxRowView({ conversation }: { conversation: Conversation }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { openMenu } = useConversationActions(conversation);
  const { text, flag } = usePreview(conversation);
  const { id, peer, side, institution, job, interview, unread, pinned, muted } = conversation;
  const name = peerName(conversation);
  const time = inboxTime(conversation.lastMessageAt);
  const appointment =
    interview &&
    `${t('chat.inbox.interview')} · ${formatDay(interview.at)} ${formatTime(interview.at)}`;

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Conversation', { conversationId: id })}
      onLongPress={openMenu}
      className={clsx(
        'flex-row gap-3 px-4 py-3 active:bg-sunken',
        pinned ? 'bg-primary-soft' : 'bg-surface',
      )}
    >
      <Avatar name={name} url={peer.avatarUrl} size={48} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-1.5">
          <Text
            variant="subheading"
            tone={peer.deleted ? 'muted' : 'ink'}
            numberOfLines={1}
            className="shrink"
          >
            {name}
          </Text>
          <Text variant="caption" tone="muted" numberOfLines={1} className="flex-1">
            {side === 'seeker' ? institution.name : ''}
          </Text>
          <Text variant="caption" tone="muted">
            {time}
          </Text>
        </View>
        {job && (
          <View className="flex-row gap-1.5">
            <Text variant="caption" tone="muted" numberOfLines={1} className="shrink">
              {job.title}
            </Text>
            <Text variant="tag" tone="link" className="shrink-0">
              {formatSalary(job)}
            </Text>
          </View>
        )}
        <View className="flex-row items-center gap-1.5">
          <Text tone={unread > 0 ? 'ink' : 'muted'} numberOfLines={1} className="flex-1">
            {flag && <Text variant="label" tone={flag.tone}>{`${flag.label} `}</Text>}
            {text}
          </Text>
          {pinned && (
            <View role="img" aria-label={t('chat.inbox.pinned')}>
              <Icon name="pin" size={14} color="hint" />
            </View>
          )}
          {muted && (
            <View role="img" aria-label={t('chat.inbox.muted')}>
              <Icon name="notifications-off" size={14} color="hint" />
            </View>
          )}
          {unread > 0 && (
            <View role="img" aria-label={t('chat.inbox.unreadCount', { count: unread })}>
              <CountBadge count={unread} />
            </View>
          )}
        </View>
        {appointment && (
          <Badge
            icon="calendar-outline"
            label={appointment}
            tone={interview.state === 'accepted' ? 'success' : 'warning'}
            className="mt-1 self-start"
          />
        )}
      </View>
    </Pressable>
  );
}

export const InboxRow = memo(InboxRowView);

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text, type TextTone } from '@/components/ui/Text';
import { refusalText } from '@/lib/api/errorText';
import { useChatClient } from '@/lib/features/chat/accountClient';
import { isStored, type Row } from '@/lib/features/chat/rows';
import { formatTime } from '@/lib/format/time';
import { useTranslation } from '@/lib/i18n';

const marks = {
  queued: { icon: 'time-outline', tone: 'muted' },
  sending: { icon: 'time-outline', tone: 'muted' },
  sent: { icon: 'checkmark', tone: 'muted' },
  read: { icon: 'checkmark-done', tone: 'link' },
} satisfies Record<string, { icon: IconName; tone: TextTone }>;

/** Under a bubble: its time, and for an own message how far it has come. */
export function MessageStatus({ row }: { row: Row }): ReactElement {
  const { t } = useTranslation();
  const { connection, outbox } = useChatClient();
  const { source, delivery } = row;
  const mark = useStore(connection.state, (state) => {
    if (delivery !== 'waiting') return delivery;
    return state === 'online' ? 'sending' : 'queued';
  });

  if (mark === 'refused') {
    return (
      <View className="max-w-[90%] flex-row items-center gap-1">
        <Icon name="alert-circle" size={16} color="danger" />
        <Text role="alert" variant="caption" tone="danger" className="shrink">
          {!isStored(source) && source.refusal && refusalText(source.refusal)}
        </Text>
        <IconButton
          icon="refresh"
          color="link"
          label={t('chat.message.resend')}
          onPress={() => outbox.retry(source.clientId)}
        />
      </View>
    );
  }
  return (
    <View className="flex-row items-center gap-1 px-1 pb-1.5 pt-0.5">
      <Text variant="caption" tone="muted">
        {formatTime(new Date(row.time))}
      </Text>
      {mark && (
        <>
          <Icon name={marks[mark].icon} size={14} color={marks[mark].tone} />
          <Text variant="caption" tone={marks[mark].tone}>
            {t(`chat.status.${mark}`)}
          </Text>
        </>
      )}
    </View>
  );
}

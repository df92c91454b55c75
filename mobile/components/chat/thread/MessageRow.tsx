import { clsx } from 'clsx';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useChatClient } from '@/lib/features/chat/accountClient';
import { openMessageMenu } from '@/lib/features/chat/messageActions';
import { isSameRow, isStored, type Row } from '@/lib/features/chat/rows';
import { noticeText } from '@/lib/features/chat/wording';
import { formatDay } from '@/lib/format/time';
import { useTranslation } from '@/lib/i18n';
import { MessageBody } from './MessageBody';
import { MessageStatus } from './MessageStatus';

interface MessageRowProps {
  row: Row;
  /** The reader cannot write, so cards offer no answers. */
  closed: boolean;
}

function Day({ time }: { time: number }): ReactElement {
  return (
    <Text variant="tag" tone="muted" className="pb-3 pt-2 text-center">
      {formatDay(new Date(time))}
    </Text>
  );
}

function MessageRowView({ row, closed }: MessageRowProps): ReactElement {
  const { t } = useTranslation();
  const client = useChatClient();
  const { source, isMine } = row;
  const notice = isStored(source) ? noticeText(source, isMine) : undefined;

  return (
    <View testID="message" className="px-3">
      {row.isFirst && <Day time={row.time} />}
      {notice ? (
        <View className="mb-3 mt-1 self-center rounded-full bg-sunken px-3 py-1">
          <Text variant="caption" tone="muted" className="text-center">
            {notice}
          </Text>
        </View>
      ) : (
        <View className={clsx('pb-1', isMine ? 'items-end' : 'items-start')}>
          <MessageBody row={row} closed={closed} onMenu={() => openMessageMenu(client, row)} />
          {row.endsRun && <MessageStatus row={row} />}
        </View>
      )}
      {row.nextDay !== undefined && <Day time={row.nextDay} />}
      {row.precedesUnread && (
        <View className="flex-row items-center gap-3 pb-3 pt-1">
          <View className="h-px flex-1 bg-primary-tint" />
          <Text variant="tag" tone="link">
            {t('chat.thread.firstUnread')}
          </Text>
          <View className="h-px flex-1 bg-primary-tint" />
        </View>
      )}
    </View>
  );
}

export const MessageRow = memo(
  MessageRowView,
  (before, after) => before.closed === after.closed && isSameRow(before.row, after.row),
);

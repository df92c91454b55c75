import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { Platform, View, type NativeScrollEvent } from 'react-native';
import { CountBadge } from '@/components/ui/Badge';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ErrorState } from '@/components/ui/QueryState';
import { Spinner } from '@/components/ui/Spinner';

import type { KnownConversation } from '@/lib/features/chat/client/knownConversation';
import { isStored, type Row } from '@/lib/features/chat/rows';
import { useReading } from '@/lib/features/chat/useReading';
import { useThread } from '@/lib/features/chat/useThread';
import { peerName } from '@/lib/features/chat/wording';
import { useTranslation } from '@/lib/i18n';
import { shadows } from '@/lib/theme/palette';
import { MessageRow } from './MessageRow';
import { ThreadStart } from './ThreadStart';

/** The share of the list's height within which the reader counts as being at its end. */
const NEAR_END = 0.25;
const anchoring = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: NEAR_END,
  animateAutoScrollToBottom: false,
};

// In a browser, scrolling to a new message would count as a drag.
const dismissMode = Platform.OS === 'web' ? 'none' : 'on-drag';

const keyOf = (row: Row): string => row.key;
const typeOf = ({ source }: Row): string => (isStored(source) ? source : source.content).type;
const EndGap = (): ReactElement => <View className="h-2" />;

function isNearEnd({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): boolean {
  return contentSize.height - contentOffset.y <= layoutMeasurement.height * (1 + NEAR_END);
}

function MessageListView({ conversation }: { conversation: KnownConversation }): ReactElement {
  const { t } = useTranslation();

  const { id, unread, closed } = conversation;
  const thread = useThread(conversation);
  const { rows, lastSeq } = thread;
  const list = useRef<FlashListRef<Row>>(null);
  const [isAtEnd, setAtEnd] = useState(true);
  const name = peerName(conversation);

  useReading(id, lastSeq, isAtEnd);

  const scrollToEnd = (): void => void list.current?.scrollToEnd({ animated: false });
  const last = rows.at(-1);
  const justSent = last?.delivery === 'waiting' ? last.key : undefined;
  useEffect(() => {
    if (justSent && !isAtEnd) scrollToEnd();
    // eslint-disable-next-line react-hooks/exhaustive-deps -- scrolling away again must not pull back
  }, [justSent]);

  if (rows.length === 0 && conversation.lastSeq > 0) {
    return thread.error ? (
      <ErrorState error={thread.error} onRetry={thread.loadOlder} />
    ) : (
      <Spinner />
    );
  }
  if (rows.length === 0) {
    return (
      <View className="flex-1 overflow-hidden">
        <EmptyState
          icon="chatbubbles-outline"
          title={t('chat.thread.empty', { name })}
          message={t('chat.thread.emptyHint')}
        />
      </View>
    );
  }
  return (
    <View
      role="group"
      aria-label={t('chat.thread.label', { name })}
      // The keyboard, or a draft of several lines, must not cover the newest messages.
      onLayout={() => isAtEnd && scrollToEnd()}
      className="flex-1"
    >
      <FlashList
        ref={list}
        testID="messages"
        data={rows}
        keyExtractor={keyOf}
        getItemType={typeOf}
        renderItem={({ item }) => <MessageRow row={item} closed={closed} />}
        maintainVisibleContentPosition={anchoring}
        onStartReached={thread.loadOlder}
        onStartReachedThreshold={1.5}
        onScroll={({ nativeEvent }) => setAtEnd(isNearEnd(nativeEvent))}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={dismissMode}
        ListHeaderComponent={<ThreadStart thread={thread} side={conversation.side} />}
        ListFooterComponent={EndGap}
      />
      {!isAtEnd && (
        <View
          className="absolute bottom-3 right-3 rounded-full border border-line bg-surface"
          style={shadows.floating}
        >
          <IconButton icon="chevron-down" label={t('chat.thread.latest')} onPress={scrollToEnd} />
          <View className="absolute -top-2 self-center">
            <CountBadge count={unread} />
          </View>
        </View>
      )}
    </View>
  );
}

export const MessageList = memo(MessageListView);

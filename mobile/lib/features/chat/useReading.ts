import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useChatClient } from './accountClient';
import { messagePreview } from './wording';

const subscribe = (listener: () => void): (() => void) => focusManager.subscribe(listener);
const isInForeground = (): boolean => focusManager.isFocused();

/** While the chat is in view: speaks what arrives, and marks it read if the list is at its end. */
export function useReading(conversationId: string, lastSeq: number, isAtEnd: boolean): void {
  const client = useChatClient();
  const isOnTop = useIsFocused();
  const isInView = useSyncExternalStore(subscribe, isInForeground) && isOnTop;

  useEffect(() => {
    if (isInView && isAtEnd) client.markRead(conversationId, lastSeq);
  }, [client, conversationId, lastSeq, isInView, isAtEnd]);

  useEffect(() => {
    if (!isInView) return;
    return client.incoming.listen((message) => {
      if (message.conversationId !== conversationId) return;
      AccessibilityInfo.announceForAccessibility(messagePreview(message, false));
    });
  }, [client, conversationId, isInView]);
}

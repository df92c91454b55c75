import type { ReactElement } from 'react';
import { useChatUpkeep } from '@/lib/features/chat/useChatUpkeep';
import { usePush } from '@/lib/features/push/usePush';
import { PushBanner } from './PushBanner';

/** Mounted once beside the screens, for as long as an account is signed in. */
export function ChatHost(): ReactElement | null {
  useChatUpkeep();
  const { push, dismiss } = usePush();
  return push ? <PushBanner push={push} onDismiss={dismiss} /> : null;
}

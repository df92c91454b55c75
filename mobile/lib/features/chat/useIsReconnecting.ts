import { useStore } from 'zustand';
import { useOnline } from '@/lib/api/online';
import { useDebounced } from '@/lib/useDebounced';
import { useChatClient } from './accountClient';

const BLINK_MS = 1000;

/** The socket has been down for more than a blink, and the offline banner does not say so already. */
export function useIsReconnecting(): boolean {
  const isDown = useStore(useChatClient().connection.state, (state) => state !== 'online');
  const wasDown = useDebounced(isDown, BLINK_MS);
  return useOnline() && isDown && wasDown;
}

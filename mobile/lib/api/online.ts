import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { watchNetwork } from '@/lib/platform/network';
import { apiBase } from './address';
import { send } from './http';

const PROBE_INTERVAL_MS = 5000;

/** Whether the server can be reached, judged by the device's network and the last request. */
export const isOnline = (): boolean => onlineManager.isOnline();

export const onOnlineChange = (listener: (online: boolean) => void): (() => void) =>
  onlineManager.subscribe(listener);

export function useOnline(): boolean {
  return useSyncExternalStore(onOnlineChange, isOnline);
}

/** Follows the network and the foreground, and while offline asks whether the server is back. */
export function watchConnection(): void {
  onlineManager.setEventListener((setOnline) => watchNetwork(`${apiBase}/health`, setOnline));
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) =>
      setFocused(state === 'active'),
    );
    return () => subscription.remove();
  });

  let probe: ReturnType<typeof setInterval> | undefined;
  onOnlineChange((online) => {
    clearInterval(probe);
    if (online) return;
    probe = setInterval(() => send({ url: '/health' }).catch(() => undefined), PROBE_INTERVAL_MS);
  });
}

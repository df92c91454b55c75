import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribe = (listener: () => void): (() => void) => focusManager.subscribe(listener);
const isInForeground = (): boolean => focusManager.isFocused();

/** Whether this screen is on top, in an app that is in the foreground. */
export function useIsReading(): boolean {
  const isOnTop = useIsFocused();
  return useSyncExternalStore(subscribe, isInForeground) && isOnTop;
}

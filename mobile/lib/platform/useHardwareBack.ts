import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While the screen is in front, Android's back button calls `onBack` instead of leaving it. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  const isActive = onBack !== undefined;
  const latest = useRef(onBack);
  useEffect(() => {
    latest.current = onBack;
  });
  // The newest listener is asked first, so listening anew would take the button from an open sheet.
  useFocusEffect(
    useCallback(() => {
      if (!isActive || Platform.OS !== 'android') return undefined;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        latest.current?.();
        return true;
      });
      return () => listener.remove();
    }, [isActive]),
  );
}

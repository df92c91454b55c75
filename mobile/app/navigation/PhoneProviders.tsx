import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

export function PhoneProviders({ children }: { children: ReactNode }): ReactElement {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type ScrollViewProps } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const styles = StyleSheet.create({ fill: { flex: 1 } });
const ACTION_STRIP_CLEARANCE = 112;

/** Scrolls the focused field clear of the keyboard and of the action strip above it. */
export function KeyboardScroll(props: ScrollViewProps): ReactElement {
  return <KeyboardAwareScrollView bottomOffset={ACTION_STRIP_CLEARANCE} {...props} />;
}

/** Rides on top of the keyboard. */
export function KeyboardSticky({ children }: { children: ReactNode }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return <KeyboardStickyView offset={{ opened: bottom }}>{children}</KeyboardStickyView>;
}

/** Fills the screen, and shrinks to the space that the keyboard leaves. */
export function KeyboardShrink({ children }: { children: ReactNode }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.fill}>
      {children}
    </KeyboardAvoidingView>
  );
}

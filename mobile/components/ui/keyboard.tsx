import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type ScrollViewProps } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';

export interface KeyboardFrameProps {
  /** The padding that the content keeps for the home bar, which the keyboard may cover. */
  bottomInset: number;
  children: ReactNode;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
const ACTION_STRIP_CLEARANCE = 112;

/** Scrolls the focused field clear of the keyboard and of the action strip above it. */
export function KeyboardScroll(props: ScrollViewProps): ReactElement {
  return <KeyboardAwareScrollView bottomOffset={ACTION_STRIP_CLEARANCE} {...props} />;
}

/** Rides on top of the keyboard. */
export function KeyboardSticky({ bottomInset, children }: KeyboardFrameProps): ReactElement {
  return <KeyboardStickyView offset={{ opened: bottomInset }}>{children}</KeyboardStickyView>;
}

/** Fills the screen, and shrinks to the space that the keyboard leaves. */
export function KeyboardShrink({ bottomInset, children }: KeyboardFrameProps): ReactElement {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.fill}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

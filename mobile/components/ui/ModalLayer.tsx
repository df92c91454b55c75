import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, View } from 'react-native';

interface ModalLayerProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** iOS refuses to present a `Modal` while the last one closes, as when a menu leads to a question. */
function RootLayer({ label, onClose, children }: ModalLayerProps): ReactElement {
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <View
      aria-modal
      aria-label={label}
      onAccessibilityEscape={onClose}
      className="absolute inset-0"
    >
      {children}
    </View>
  );
}

/** Covers the app and holds the focus. On iOS it must be drawn at the app's root. */
export function ModalLayer(props: ModalLayerProps): ReactElement {
  if (Platform.OS === 'ios') return <RootLayer {...props} />;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={props.label}
      onRequestClose={props.onClose}
    >
      {props.children}
    </Modal>
  );
}

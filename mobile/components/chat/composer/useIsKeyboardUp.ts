import { useKeyboardState } from 'react-native-keyboard-controller';

export function useIsKeyboardUp(): boolean {
  return useKeyboardState((keyboard) => keyboard.isVisible);
}

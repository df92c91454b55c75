import type { RefObject } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

/** On a phone the field grows by itself, and Return starts a new line. */
export function useComposerInput(
  _input: RefObject<TextInput | null>,
  _text: string,
  _send: () => void,
): TextInputProps {
  return {};
}

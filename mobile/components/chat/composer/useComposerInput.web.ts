import { useLayoutEffect, type RefObject } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

/** Safari ends a composition before the Enter that confirmed it, and marks that key with this code. */
const INPUT_METHOD_KEY = 229;

function fitHeight(field: HTMLElement): void {
  field.style.height = '0';
  field.style.height = `${field.scrollHeight}px`;
}

/** Grows the field with its text. Enter sends, unless it confirms an input method's candidate. */
export function useComposerInput(
  input: RefObject<TextInput | null>,
  text: string,
  send: () => void,
): TextInputProps {
  useLayoutEffect(() => fitHeight(input.current as unknown as HTMLElement), [input, text]);

  return {
    enterKeyHint: 'send',
    onKeyPress(event) {
      const { key, shiftKey, isComposing, keyCode } = event.nativeEvent as KeyboardEvent;
      if (key !== 'Enter' || shiftKey || isComposing || keyCode === INPUT_METHOD_KEY) return;
      event.preventDefault();
      send();
    },
  };
}

import { clsx } from 'clsx';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useColors } from '@/lib/theme/useColors';
import { useTextScale } from './textScale';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  invalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The frame of every control that looks like a text box. */
export function inputFrame(invalid: boolean, focused = false): string {
  const border = focused ? 'border-link' : 'border-outline';
  return clsx(
    'min-h-12 flex-row items-center gap-2 rounded-input border bg-surface',
    invalid ? 'border-danger' : border,
  );
}

export function Input({
  invalid = false,
  leading,
  trailing,
  className,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <View className={clsx(inputFrame(invalid, focused), 'pl-3', className)}>
      {leading}
      <TextInput
        aria-invalid={invalid}
        placeholderTextColor={useColors().hint}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        className={clsx(
          'min-w-0 flex-1 py-3 text-[16px] text-ink web:outline-none',
          props.multiline && 'min-h-32',
          !trailing && 'pr-3',
        )}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...useTextScale()}
        {...props}
      />
      {trailing}
    </View>
  );
}

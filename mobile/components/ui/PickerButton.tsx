import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Icon, type IconName } from './Icon';
import { inputFrame } from './Input';
import { Text } from './Text';

interface PickerButtonProps {
  label: string;
  value: string | undefined;
  placeholder: string;
  onPress: () => void;
  icon?: IconName;
  invalid?: boolean;
}

/** Looks like a text box, and opens a picker. */
export function PickerButton({
  label,
  value,
  placeholder,
  onPress,
  icon,
  invalid = false,
}: PickerButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${value || placeholder}`}
      onPress={onPress}
      className={clsx(inputFrame(invalid), 'px-3 py-2 active:opacity-70')}
    >
      {icon && <Icon name={icon} size={18} />}
      <Text variant="prose" tone={value ? 'ink' : 'muted'} className="flex-1">
        {value || placeholder}
      </Text>
      <Icon name="chevron-down" size={18} />
    </Pressable>
  );
}

import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  /** What a screen reader says, where the label alone would not tell what a tap does. */
  spokenLabel?: string;
  onPress: () => void;
  selected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  role?: 'button' | 'radio' | 'checkbox';
}

export function Chip({
  label,
  spokenLabel = label,
  onPress,
  selected = false,
  icon,
  trailingIcon,
  role = 'button',
}: ChipProps): ReactElement {
  const tone = selected ? 'link' : 'ink';
  return (
    <Pressable
      role={role}
      aria-label={spokenLabel}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={onPress}
      className="min-h-11 max-w-full justify-center py-1 active:opacity-70"
    >
      <View
        className={clsx(
          'min-h-9 flex-row items-center gap-1 rounded-full border px-3.5 py-1',
          selected ? 'border-link bg-primary-soft' : 'border-line bg-surface',
        )}
      >
        {icon && <Icon name={icon} size={16} color={tone} />}
        <Text variant={selected ? 'label' : 'body'} tone={tone} className="shrink">
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={tone} />}
      </View>
    </Pressable>
  );
}

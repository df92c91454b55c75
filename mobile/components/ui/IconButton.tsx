import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import type { ColorName } from '@/lib/theme/palette';
import { Icon, type IconName } from './Icon';

interface IconButtonProps extends Omit<PressableProps, 'children' | 'onPress'> {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: () => unknown;
  color?: ColorName;
  /** A blue disc, as for Send. */
  filled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'ink',
  filled = false,
  className,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full active:opacity-60',
        filled && 'bg-primary',
        props.disabled && 'opacity-40',
        className,
      )}
      {...props}
    >
      <Icon name={icon} size={22} color={filled ? 'on-primary' : color} />
    </Pressable>
  );
}

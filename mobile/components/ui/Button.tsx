import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, type PressableProps } from 'react-native';
import { useColors } from '@/lib/theme/useColors';
import { Icon, type IconName } from './Icon';
import { Text, type TextTone } from './Text';

const variants = {
  primary: { box: 'bg-primary', text: 'on-primary' },
  secondary: { box: 'bg-primary-tint', text: 'link' },
  outline: { box: 'border border-line bg-surface', text: 'ink' },
  ghost: { box: '', text: 'link' },
  danger: { box: 'bg-alert', text: 'on-primary' },
  dangerSoft: { box: 'bg-danger-soft', text: 'danger' },
} satisfies Record<string, { box: string; text: TextTone }>;

const disabledLook = { box: 'bg-sunken', text: 'muted' } as const;

export interface ButtonProps extends Omit<PressableProps, 'children' | 'onPress'> {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof variants;
  size?: 'regular' | 'small';
  icon?: IconName;
  loading?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  loading = false,
  disabled,
  className,
  ...props
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { box, text } = disabled ? disabledLook : variants[variant];
  const small = size === 'small';
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      className={clsx(
        'flex-row items-center justify-center gap-1.5 rounded-button py-2 active:opacity-70',
        small ? 'min-h-11 px-3' : 'min-h-12 px-4',
        box,
        className,
      )}
      {...props}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={colors[text]} />
      ) : (
        icon && <Icon name={icon} size={18} color={text} />
      )}
      <Text variant={small ? 'label' : 'subheading'} tone={text} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}

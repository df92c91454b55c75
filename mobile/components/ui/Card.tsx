import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View, type ViewProps } from 'react-native';
import { shadows } from '@/lib/theme/palette';

interface CardProps extends Omit<ViewProps, 'style'> {
  /** Makes the whole card one button, so it must hold no other control. */
  onPress?: () => void;
  /** No padding, for a card of list rows or one that starts with a picture. */
  flush?: boolean;
}

export function Card({ onPress, flush = false, className, ...props }: CardProps): ReactElement {
  const look = clsx(
    'rounded-card border border-line bg-surface',
    flush ? 'overflow-hidden' : 'p-4',
    className,
  );
  return onPress ? (
    <Pressable
      role="button"
      onPress={onPress}
      className={clsx(look, 'active:opacity-70')}
      style={shadows.card}
      {...props}
    />
  ) : (
    <View className={look} style={shadows.card} {...props} />
  );
}

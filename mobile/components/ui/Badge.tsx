import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { tones, type Tone } from './tones';
import { TEXT_SCALE } from './textScale';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  className?: string;
}

/** A pill that states something. One that can be tapped is a `Chip`. */
export function Badge({ label, tone = 'neutral', icon, className }: BadgeProps): ReactElement {
  const { fill, text } = tones[tone];
  return (
    <View
      className={clsx(
        'max-w-full flex-row items-center gap-1 rounded-full px-2 py-0.5',
        fill,
        className,
      )}
    >
      {icon && <Icon name={icon} size={13} color={text} />}
      <Text variant="tag" tone={text} className="shrink">
        {label}
      </Text>
    </View>
  );
}

/** The red unread count. Nothing at zero. */
export function CountBadge({ count }: { count: number }): ReactElement | null {
  if (count <= 0) return null;
  return (
    <View className="min-w-[18px] items-center rounded-full bg-alert px-1">
      <Text variant="tag" tone="on-primary" maxFontSizeMultiplier={TEXT_SCALE.bars}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { tones, type Tone } from './tones';

export interface Action {
  label: string;
  onPress: () => unknown;
}

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
  className?: string;
}

/** A tinted note within a screen: why something is disabled, what went wrong, what comes next. */
export function Notice({
  message,
  title,
  tone = 'primary',
  icon = tone === 'danger' ? 'alert-circle' : 'information-circle',
  action,
  className,
}: NoticeProps): ReactElement {
  const { fill, text } = tones[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      className={clsx(
        'flex-row items-center gap-2 rounded-button pl-3',
        !action && 'pr-3',
        fill,
        className,
      )}
    >
      <Icon name={icon} color={text} />
      <View className="flex-1 py-3">
        {title ? (
          <Text variant="label" tone={text}>
            {title}
          </Text>
        ) : null}
        <Text tone={text}>{message}</Text>
      </View>
      {action && <Button variant="ghost" size="small" className="max-w-[40%]" {...action} />}
    </View>
  );
}

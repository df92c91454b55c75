import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import type { Action } from './Notice';
import { Text } from './Text';
import type { Tone } from './tones';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: Action;
  tone?: Tone;
}

export function EmptyState({ icon, title, message, action, tone }: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-8 py-16">
      <IconDisc icon={icon} tone={tone} size={72} />
      <Text variant="subheading" className="mt-2 text-center">
        {title}
      </Text>
      {message ? (
        <Text tone="muted" className="text-center">
          {message}
        </Text>
      ) : null}
      {action && <Button variant="secondary" className="mt-3 min-w-32" {...action} />}
    </View>
  );
}

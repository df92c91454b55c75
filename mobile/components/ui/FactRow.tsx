import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';

interface FactRowProps {
  icon: IconName;
  label: string;
  value: string;
}

export function FactRow({ icon, label, value }: FactRowProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <IconDisc icon={icon} />
      <View className="flex-1">
        <Text variant="caption" tone="muted">
          {label}
        </Text>
        <Text variant="prose" selectable>
          {value}
        </Text>
      </View>
    </View>
  );
}

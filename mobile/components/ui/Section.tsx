import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

interface SectionProps {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text role="heading" aria-level={2} variant="subheading" className="shrink">
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}

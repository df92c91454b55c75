import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { TEXT_SCALE } from '@/components/ui/textScale';

/** A strip of two or three figures, each under its name. */
export function Figures({
  figures,
}: {
  figures: { label: string; value: string }[];
}): ReactElement {
  return (
    <View className="flex-row rounded-button bg-sunken py-2">
      {figures.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          className={clsx('flex-1 justify-between px-1', index > 0 && 'border-l border-line')}
        >
          <Text variant="caption" tone="muted" className="text-center">
            {label}
          </Text>
          <Text
            variant="subheading"
            maxFontSizeMultiplier={TEXT_SCALE.bars}
            className="text-center"
          >
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

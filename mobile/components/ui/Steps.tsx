import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '@/lib/i18n';
import { Icon } from './Icon';
import { Text } from './Text';
import { TEXT_SCALE } from './textScale';

interface StepsProps {
  labels: readonly string[];
  /** Counted from 0. */
  current: number;
}

export function Steps({ labels, current }: StepsProps): ReactElement {
  const { t } = useTranslation();
  const link = (shown: boolean, reached: boolean): ReactElement => (
    <View className={clsx('h-0.5 flex-1', shown && (reached ? 'bg-primary' : 'bg-line'))} />
  );
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.step', {
        step: current + 1,
        total: labels.length,
        name: labels[current],
      })}
      aria-valuemin={1}
      aria-valuemax={labels.length}
      aria-valuenow={current + 1}
      className="flex-row"
    >
      {labels.map((label, index) => (
        <View key={label} className="flex-1 items-center gap-1">
          <View className="flex-row items-center gap-1.5 self-stretch">
            {link(index > 0, index <= current)}
            <View
              className={clsx(
                'h-7 w-7 items-center justify-center rounded-full',
                index <= current ? 'bg-primary' : 'bg-line',
              )}
            >
              {index < current ? (
                <Icon name="checkmark" size={16} color="on-primary" />
              ) : (
                <Text
                  variant="tag"
                  tone={index === current ? 'on-primary' : 'muted'}
                  maxFontSizeMultiplier={TEXT_SCALE.none}
                >
                  {index + 1}
                </Text>
              )}
            </View>
            {link(index < labels.length - 1, index < current)}
          </View>
          <Text
            variant={index === current ? 'tag' : 'caption'}
            tone={index === current ? 'link' : 'muted'}
            className="text-center"
          >
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

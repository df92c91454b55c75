import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '@/lib/i18n';
import { Badge } from './Badge';
import { Text } from './Text';
import { tones } from './tones';

const levels = [
  { from: 90, name: 'excellent', tone: 'success', bar: 'bg-bar-success' },
  { from: 80, name: 'strong', tone: 'primary', bar: 'bg-primary' },
  { from: 60, name: 'good', tone: 'warning', bar: 'bg-bar-warning' },
  { from: 40, name: 'fair', tone: 'caution', bar: 'bg-bar-caution' },
] as const;
const lowest = { from: 0, name: 'low', tone: 'neutral', bar: 'bg-outline' } as const;

function scoreLevel(score: number): (typeof levels)[number] | typeof lowest {
  return levels.find((level) => score >= level.from) ?? lowest;
}

interface ScoreProps {
  score: number;
  className?: string;
}

export function ScorePill({ score, className }: ScoreProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Badge label={t('score.pill', { score })} tone={scoreLevel(score).tone} className={className} />
  );
}

/** A thin bar, with the level in words beside it. */
export function ScoreBar({ score, className }: ScoreProps): ReactElement {
  const { t } = useTranslation();
  const { name, tone, bar } = scoreLevel(score);
  return (
    <View className={clsx('flex-row items-center gap-2', className)}>
      <View className="h-1 flex-1 overflow-hidden rounded-full bg-line">
        <View className={clsx('h-full rounded-full', bar)} style={{ width: `${score}%` }} />
      </View>
      <Text variant="tag" tone={tones[tone].text}>
        {t(`score.${name}`)}
      </Text>
    </View>
  );
}

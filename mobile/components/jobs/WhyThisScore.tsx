import {
  matchWeights,
  payFit,
  type Match,
  type MatchPart,
  type MatchTerms,
} from '@art-jobs/contract/jobs/match';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import { ScorePill } from '@/components/ui/Score';
import { Text } from '@/components/ui/Text';
import { formatCity } from '@/lib/format/city';
import { useTranslation } from '@/lib/i18n';
import { Panel } from './Panel';
import { RangeComparison } from './RangeComparison';

const parts: [MatchPart, IconName][] = [
  ['discipline', 'color-palette-outline'],
  ['city', 'location-outline'],
  ['salary', 'wallet-outline'],
  ['fresh', 'time-outline'],
];

interface WhyThisScoreProps {
  match: Match;
  expected: MatchTerms;
  offered: MatchTerms;
  /** Names the expected range: the reader's own, or an applicant's. */
  expectedLabel: string;
  children?: ReactNode;
}

/** The four parts of a score, each with its points and its reason. */
export function WhyThisScore({
  match,
  expected,
  offered,
  expectedLabel,
  children,
}: WhyThisScoreProps): ReactElement {
  const { t } = useTranslation();
  const compare = <Value,>(
    wanted: Value,
    given: Value,
    nameOf: (value: Value) => string,
  ): string =>
    wanted === given
      ? t('jobs.why.same', { value: nameOf(given) })
      : t('jobs.why.different', { offered: nameOf(given), expected: nameOf(wanted) });
  const reasons: Record<MatchPart, string> = {
    discipline: compare(expected.discipline, offered.discipline, (name) => t(`discipline.${name}`)),
    city: compare(expected.city, offered.city, formatCity),
    salary: t(`jobs.why.pay.${payFit(expected, offered)}`),
    fresh: t(match.fresh > 0 ? 'jobs.why.fresh' : 'jobs.why.old'),
  };
  return (
    <Panel title={t('jobs.why.title')} action={<ScorePill score={match.score} />}>
      <View role="list" className="gap-3">
        {parts.map(([part, icon]) => {
          const isEarned = match[part] > 0;
          return (
            <View key={part} accessible role="listitem" className="flex-row items-center gap-3">
              <IconDisc icon={icon} tone={isEarned ? 'success' : 'neutral'} />
              <View className="flex-1">
                <Text variant="label">{t(`jobs.why.part.${part}`)}</Text>
                <Text variant="caption" tone="muted">
                  {reasons[part]}
                </Text>
              </View>
              <Text variant="heading" tone={isEarned ? 'success' : 'muted'}>
                {match[part]}
                <Text variant="caption" tone="muted" className="font-normal">
                  {` / ${matchWeights[part]}`}
                </Text>
              </Text>
            </View>
          );
        })}
      </View>
      <RangeComparison expected={expected} expectedLabel={expectedLabel} offered={offered} />
      {children}
    </Panel>
  );
}

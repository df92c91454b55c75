import { matchReasons, type Match } from '@art-jobs/contract/jobs/match';
import type { SalaryRange } from '@art-jobs/contract/salary';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { ScoreBar } from '@/components/ui/Score';
import { useTranslation } from '@/lib/i18n';
import { useMe } from '@/stores/session';

const ticked = { tone: 'success', icon: 'checkmark' } as const;
const looks = {
  discipline: ticked,
  city: ticked,
  payInRange: ticked,
  payAbove: { tone: 'success', icon: 'arrow-up' },
  payBelow: { tone: 'caution', icon: 'arrow-down' },
} as const;

/** Why a job fits, at a glance. The posting date beside it speaks for freshness. */
export function MatchReasons({
  job,
  match,
}: {
  job: SalaryRange;
  match: Match;
}): ReactElement | null {
  const { t } = useTranslation();
  const { seeker } = useMe();
  if (!seeker) return null;
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap gap-1">
        {matchReasons(match, seeker, job)
          .filter((reason) => reason !== 'fresh')
          .map((reason) => (
            <Badge key={reason} label={t(`jobs.reason.${reason}`)} {...looks[reason]} />
          ))}
      </View>
      <ScoreBar score={match.score} />
    </View>
  );
}

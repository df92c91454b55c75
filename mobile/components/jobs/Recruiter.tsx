import type { Recruiter } from '@art-jobs/contract/jobs/schemas';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { t, useTranslation } from '@/lib/i18n';
import { Figures } from './Figures';

interface RecruiterProps {
  recruiter: Recruiter;
}

function nameOf({ displayName, title }: Recruiter): string {
  return [displayName, title].filter(Boolean).join(' · ');
}

function formatWait(minutes: number): string {
  const hours = Math.round(minutes / 60);
  if (minutes < 60) return t('jobs.recruiter.minutes', { count: Math.max(minutes, 1) });
  return hours < 24
    ? t('jobs.recruiter.hours', { count: hours })
    : t('jobs.recruiter.days', { count: Math.round(hours / 24) });
}

function Activity({
  recruiter: { lastActive },
  detail,
}: RecruiterProps & { detail?: string }): ReactElement {
  const { t } = useTranslation();
  const isToday = lastActive === 'today';
  return (
    <View className="max-w-full flex-row items-center gap-1">
      <View
        className={clsx('h-1.5 w-1.5 rounded-full', isToday ? 'bg-bar-success' : 'bg-outline')}
      />
      <Text variant="caption" tone={isToday ? 'success' : 'muted'} className="shrink">
        {t(`jobs.recruiter.active.${lastActive}`)}
        {detail && ` · ${detail}`}
      </Text>
    </View>
  );
}

/** The foot of a card: who would answer, and how likely. */
export function RecruiterLine({ recruiter }: RecruiterProps): ReactElement {
  const { t } = useTranslation();
  const { replyRate: rate } = recruiter;
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
      <View className="max-w-full flex-row items-center gap-1.5">
        <Avatar name={recruiter.displayName} size={22} />
        <Text variant="caption" className="shrink">
          {nameOf(recruiter)}
        </Text>
      </View>
      <Activity
        recruiter={recruiter}
        detail={rate === null ? undefined : t('jobs.recruiter.replyRate', { rate })}
      />
    </View>
  );
}

export function RecruiterProfile({ recruiter }: RecruiterProps): ReactElement {
  const { t } = useTranslation();
  const { replyRate, replyMinutes } = recruiter;
  const figures = [
    replyRate !== null && { label: t('jobs.recruiter.rateLabel'), value: `${replyRate}%` },
    replyMinutes !== null && {
      label: t('jobs.recruiter.waitLabel'),
      value: formatWait(replyMinutes),
    },
  ].filter((figure) => figure !== false);
  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-3">
        <Avatar name={recruiter.displayName} />
        <View className="flex-1">
          <Text variant="subheading">{nameOf(recruiter)}</Text>
          <Activity recruiter={recruiter} />
        </View>
      </View>
      {figures.length > 0 && <Figures figures={figures} />}
    </View>
  );
}

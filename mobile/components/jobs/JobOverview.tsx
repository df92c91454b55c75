import type { JobCard } from '@art-jobs/contract/jobs/schemas';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { formatCity } from '@/lib/format/city';
import { formatAgo } from '@/lib/format/time';
import { useTranslation } from '@/lib/i18n';
import { MatchReasons } from './MatchReasons';
import { RecruiterProfile } from './Recruiter';
import { Salary } from './Salary';

/** The top of Job Detail. */
export function JobOverview({ job }: { job: JobCard }): ReactElement {
  const { t } = useTranslation();
  const isOpen = job.state === 'open';
  return (
    <Card className="gap-3">
      <View className="gap-0.5">
        <Text role="heading" aria-level={2} variant="title" selectable>
          {job.title}
        </Text>
        <Salary range={job} size="display" faded={job.state === 'closed'} />
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text tone="muted" className="shrink">
            {job.institution.name}
          </Text>
          {job.publishedAt ? (
            <Text variant="caption" tone="muted">
              {formatAgo(job.publishedAt)}
            </Text>
          ) : null}
        </View>
      </View>
      <View className="flex-row flex-wrap gap-1">
        <Badge icon="location-outline" label={formatCity(job.city)} />
        <Badge label={t(`discipline.${job.discipline}`)} />
        <Badge label={t(`jobType.${job.type}`)} />
        <Badge label={t('jobs.detail.headcount', { count: job.headcount })} />
      </View>
      {isOpen && job.match && !job.own && <MatchReasons job={job} match={job.match} />}
      {isOpen && job.recruiter && (
        <>
          <Divider />
          <RecruiterProfile recruiter={job.recruiter} />
        </>
      )}
    </Card>
  );
}

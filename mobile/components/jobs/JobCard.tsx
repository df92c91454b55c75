import type { JobCard as Job } from '@art-jobs/contract/jobs/schemas';
import { memo, type ComponentProps, type ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { ScorePill } from '@/components/ui/Score';
import { useAppNavigation } from '@/app/navigation/navigationRef';
import { formatAgo } from '@/lib/format/time';
import { useTranslation } from '@/lib/i18n';
import { JobHeadline } from './JobHeadline';
import { MatchReasons } from './MatchReasons';
import { RecruiterLine } from './Recruiter';

interface JobCardProps {
  job: ComponentProps<typeof JobHeadline>['job'] &
    Pick<Job, 'institution' | 'recruiter' | 'match' | 'application' | 'publishedAt'>;
  onPress?: () => void;
}

/** What a job pays, why it fits and whether anyone will answer. */
export function JobCard({ job, onPress }: JobCardProps): ReactElement {
  const { t } = useTranslation();
  const isClosed = job.state === 'closed';
  const match = isClosed ? null : job.match;
  return (
    <Card onPress={onPress} className="gap-2">
      <JobHeadline
        job={job}
        byline={job.institution.name}
        date={job.publishedAt ? formatAgo(job.publishedAt) : undefined}
        badge={
          isClosed ? <Badge label={t('jobs.closed')} /> : match && <ScorePill score={match.score} />
        }
        mark={
          job.application && <Badge tone="primary" icon="paper-plane" label={t('jobs.applied')} />
        }
      />
      {match && <MatchReasons job={job} match={match} />}
      {job.recruiter && !isClosed && <RecruiterLine recruiter={job.recruiter} />}
    </Card>
  );
}

/** A card in a list, which opens its job. */
export const JobLink = memo(function JobLink({ job }: { job: Job }): ReactElement {
  const navigation = useAppNavigation();
  return <JobCard job={job} onPress={() => navigation.navigate('JobDetail', { jobId: job.id })} />;
});

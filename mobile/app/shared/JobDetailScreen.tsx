import type { ReactElement } from 'react';
import { InstitutionCard } from '@/components/jobs/InstitutionCard';
import { JobContactButtons } from '@/components/jobs/JobContactButtons';
import { JobHeaderActions } from '@/components/jobs/JobHeaderActions';
import { JobNotices } from '@/components/jobs/JobNotices';
import { JobOverview } from '@/components/jobs/JobOverview';
import { JobText } from '@/components/jobs/JobText';
import { PayChart } from '@/components/jobs/PayChart';
import { WhyThisScore } from '@/components/jobs/WhyThisScore';
import { Button } from '@/components/ui/Button';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useJob, type KnownJob } from '@/lib/features/jobs/useJob';
import { useTranslation } from '@/lib/i18n';
import { useMe } from '@/stores/session';
import { useAppNavigation } from '../navigation/navigationRef';
import type { ScreenProps } from '../routes';

function JobSections({ job }: { job: KnownJob }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { seeker } = useMe();
  const isClosed = job.state === 'closed';
  return (
    <>
      <JobNotices job={job} />
      <JobOverview job={job} />
      <JobText job={job} />
      {seeker && job.match && !isClosed && !job.own && (
        <WhyThisScore
          match={job.match}
          expected={seeker}
          offered={job}
          expectedLabel={t('jobs.why.yours')}
        >
          <Button
            variant="secondary"
            size="small"
            icon="create-outline"
            label={t('jobs.editExpectations')}
            onPress={() => navigate('Expectations')}
          />
        </WhyThisScore>
      )}
      {!isClosed && <PayChart kind={job} offered={job} />}
      <InstitutionCard
        job={job}
        onPress={() => navigate('InstitutionJobs', { institutionId: job.institutionId })}
      />
      {!job.own && (
        <Button
          variant="ghost"
          size="small"
          icon="flag-outline"
          label={t('jobs.detail.report')}
          onPress={() => navigate('Report', { targetType: 'job', targetId: job.id })}
          className="self-center"
        />
      )}
    </>
  );
}

export function JobDetailScreen({ route }: ScreenProps<'JobDetail'>): ReactElement {
  const { t } = useTranslation();
  const { seeker } = useMe();
  const query = useJob(route.params.jobId);
  const job = query.data;
  const canContact = seeker !== null && job?.state === 'open' && !job.own;
  return (
    <Screen
      title={t('jobs.detail.title')}
      actions={job && <JobHeaderActions job={job} />}
      footer={canContact && <JobContactButtons job={job} />}
    >
      <QueryState query={query}>{(known) => <JobSections job={known} />}</QueryState>
    </Screen>
  );
}

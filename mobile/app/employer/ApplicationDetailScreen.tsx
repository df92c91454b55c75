import type { ApplicationDetail } from '@art-jobs/contract/applications/schemas';
import { hasSalaryChanged } from '@art-jobs/contract/applications/states';
import type { ReactElement } from 'react';
import { ApplicationBadge } from '@/components/applications/ApplicationBadge';
import { ChatButton, DecideButton } from '@/components/applications/ApplicationButtons';
import { SentApplicationCard } from '@/components/applications/SentApplicationCard';
import { JobHeadline } from '@/components/jobs/JobHeadline';
import { WhyThisScore } from '@/components/jobs/WhyThisScore';
import { PortfolioView } from '@/components/portfolio/PortfolioView';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { QueryState } from '@/components/ui/QueryState';
import { ScorePill } from '@/components/ui/Score';
import { Screen } from '@/components/ui/Screen';
import { useApiQuery } from '@/lib/api/useApiQuery';
import { useApplication } from '@/lib/features/applications/useApplication';
import { formatSalary } from '@/lib/format/salary';
import { formatDate } from '@/lib/format/time';
import { useTranslation } from '@/lib/i18n';
import { useMe } from '@/stores/session';
import type { ScreenProps } from '../routes';

function Received({ application }: { application: ApplicationDetail }): ReactElement {
  const { t } = useTranslation();
  const { job, seeker, match, state, createdAt } = application;
  const portfolio = useApiQuery('GET /seekers/:userId', { params: { userId: seeker.userId } });
  return (
    <>
      <Card>
        <JobHeadline
          job={job}
          byline={t(`discipline.${job.discipline}`)}
          date={t('applications.appliedOn', { date: formatDate(createdAt) })}
          badge={<ScorePill score={match.score} />}
          mark={<ApplicationBadge state={state} side="employer" />}
        />
      </Card>
      {hasSalaryChanged(application, job) && (
        <Notice
          tone="warning"
          icon="swap-vertical"
          message={t('applications.applicants.appliedAt', { pay: formatSalary(application) })}
        />
      )}
      <QueryState query={portfolio}>{(loaded) => <PortfolioView portfolio={loaded} />}</QueryState>
      <WhyThisScore
        match={match}
        expected={seeker}
        offered={job}
        expectedLabel={t('jobs.why.theirs')}
      />
    </>
  );
}

export function ApplicationDetailScreen({
  route,
  navigation,
}: ScreenProps<'ApplicationDetail'>): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const query = useApplication(route.params.applicationId);
  // A seeker can open a link to her own application.
  const received = query.data?.seekerId === me.id ? undefined : query.data;
  return (
    <Screen
      title={t('applications.applicants.one')}
      actions={
        received && (
          <IconButton
            icon="flag-outline"
            label={t('applications.applicants.report')}
            onPress={() =>
              navigation.navigate('Report', { targetType: 'seeker', targetId: received.seekerId })
            }
          />
        )
      }
      footer={
        received && (
          <>
            <DecideButton variant="secondary" application={received} className="flex-auto" />
            <ChatButton
              conversationId={received.conversationId}
              target={{ seekerId: received.seekerId, jobId: received.jobId }}
              className="flex-auto"
            />
          </>
        )
      }
    >
      <QueryState query={query}>
        {(application) =>
          received ? (
            <Received application={received} />
          ) : (
            <SentApplicationCard application={application} />
          )
        }
      </QueryState>
    </Screen>
  );
}

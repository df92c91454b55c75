import type { SentApplication } from '@art-jobs/contract/applications/schemas';
import { canWithdraw, hasSalaryChanged } from '@art-jobs/contract/applications/states';
import type { ReactElement } from 'react';
import { useAppNavigation } from '@/app/navigation/navigationRef';
import { ActionCard } from '@/components/jobs/ActionCard';
import { JobHeadline } from '@/components/jobs/JobHeadline';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useMoveApplication } from '@/lib/features/applications/useMoveApplication';
import { formatSalary } from '@/lib/format/salary';
import { formatDate } from '@/lib/format/time';
import { useTranslation } from '@/lib/i18n';
import { ApplicationBadge } from './ApplicationBadge';
import { ChatButton } from './ApplicationButtons';
import { ApplicationProgress } from './ApplicationProgress';

/** An application as its seeker follows it. */
export function SentApplicationCard({
  application,
}: {
  application: SentApplication;
}): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { withdraw, isMoving } = useMoveApplication();
  const { job, jobId, state, conversationId } = application;
  const canChat = conversationId !== null || job.state === 'open';
  const small = { variant: 'ghost', size: 'small' } as const;
  return (
    <ActionCard
      onPress={() => navigate('JobDetail', { jobId })}
      actions={
        (canChat || canWithdraw(state)) && (
          <>
            {canWithdraw(state) && (
              <Button
                {...small}
                icon="arrow-undo-outline"
                label={t('applications.withdraw')}
                loading={isMoving}
                onPress={() => withdraw(application, job.title)}
              />
            )}
            {canChat && (
              <ChatButton {...small} conversationId={conversationId} target={{ jobId }} />
            )}
          </>
        )
      }
    >
      <JobHeadline
        job={job}
        byline={job.institution.name}
        date={t('applications.appliedOn', { date: formatDate(application.createdAt) })}
        badge={<ApplicationBadge state={state} side="seeker" />}
        mark={job.state === 'closed' && <Badge label={t('jobs.closed')} />}
      />
      {hasSalaryChanged(application, job) && (
        <Notice
          tone="warning"
          icon="swap-vertical"
          message={t('applications.salaryChanged', { pay: formatSalary(application) })}
        />
      )}
      <ApplicationProgress state={state} />
    </ActionCard>
  );
}

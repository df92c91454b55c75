import type { JobCard } from '@art-jobs/contract/jobs/schemas';
import type { ReactElement } from 'react';
import { applicationLooks } from '@/components/applications/ApplicationBadge';
import { Notice } from '@/components/ui/Notice';
import { useTranslation } from '@/lib/i18n';

/** Where the reader stands with this job. */
export function JobNotices({ job }: { job: JobCard }): ReactElement {
  const { t } = useTranslation();
  const { application } = job;
  return (
    <>
      {job.state === 'closed' && (
        <Notice
          tone="warning"
          icon="lock-closed"
          title={t('jobs.closed')}
          message={t('jobs.closedHint')}
        />
      )}
      {job.own && job.state !== 'closed' && (
        <Notice
          icon="eye"
          message={t(job.state === 'draft' ? 'jobs.detail.draft' : 'jobs.detail.own')}
        />
      )}
      {job.blocked && <Notice tone="neutral" icon="eye-off" message={t('jobs.detail.blocked')} />}
      {application && (
        <Notice
          {...applicationLooks[application.state]}
          message={t(`applications.status.${application.state}`)}
        />
      )}
    </>
  );
}

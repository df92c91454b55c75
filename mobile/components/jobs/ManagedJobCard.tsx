import type { ManagedJob } from '@art-jobs/contract/jobs/schemas';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '@/app/navigation/navigationRef';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { chooseAction } from '@/components/ui/dialogs';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { countApplicants } from '@/lib/features/applications/countApplicants';
import { closeJob, deleteJob, openJob } from '@/lib/features/jobs/jobCommands';
import { usePublishObstacle } from '@/lib/features/jobs/publishGate';
import { formatAgo } from '@/lib/format/time';
import { useTranslation } from '@/lib/i18n';
import { ActionCard } from './ActionCard';
import { JobHeadline } from './JobHeadline';

function Hiring({ job }: { job: ManagedJob }): ReactElement {
  const { t } = useTranslation();
  const { hired } = job.applicants;
  const { headcount } = job;
  return (
    <View className="flex-row items-center gap-2 rounded-button bg-sunken px-3 py-2.5">
      <Icon name="people-outline" size={18} color="ink" />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="label">
          {t('jobs.mine.applicants', { count: countApplicants(job.applicants) })}
        </Text>
        <Text tone={hired >= headcount ? 'success' : 'muted'}>
          {t('jobs.mine.hired', { hired, headcount })}
        </Text>
      </View>
      <Icon name="chevron-forward" size={16} />
    </View>
  );
}

function JobButtons({ job }: { job: ManagedJob }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const canPublish = usePublishObstacle() === undefined;
  const { id: jobId, state } = job;

  async function offerMore(): Promise<void> {
    const run = await chooseAction<() => unknown>(job.title, [
      {
        icon: 'eye-outline',
        label: t('jobs.mine.view'),
        value: () => navigate('JobDetail', { jobId }),
      },
      {
        icon: 'copy-outline',
        label: t('jobs.mine.duplicate'),
        value: () => navigate('JobForm', { copyOf: jobId }),
      },
      state === 'open' && {
        icon: 'ribbon-outline',
        label: t('jobs.mine.consultant'),
        value: () => navigate('ConsultantRequests', { jobId }),
      },
      {
        icon: 'trash-outline',
        label: t('common.delete'),
        destructive: true,
        value: () => deleteJob(job),
      },
    ]);
    await run?.();
  }

  const small = { variant: 'ghost', size: 'small' } as const;
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        color="muted"
        label={t('jobs.mine.more', { title: job.title })}
        onPress={offerMore}
        className="mr-auto"
      />
      {!job.takenDown && (
        <Button
          {...small}
          icon="create-outline"
          label={t('common.edit')}
          onPress={() => navigate('JobForm', { jobId })}
        />
      )}
      {state === 'open' && (
        <Button
          {...small}
          icon="lock-closed-outline"
          label={t('jobs.mine.close')}
          onPress={() => closeJob(job)}
        />
      )}
      {state !== 'open' && !job.takenDown && (
        <Button
          {...small}
          icon="megaphone-outline"
          label={t(state === 'draft' ? 'jobs.form.publish' : 'jobs.mine.reopen')}
          disabled={!canPublish}
          onPress={() => openJob(job)}
        />
      )}
    </>
  );
}

/** A job in My Jobs. It opens its applicants, or a draft its form. */
export function ManagedJobCard({ job }: { job: ManagedJob }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const isDraft = job.state === 'draft';
  const unopened = job.applicants.sent;
  return (
    <ActionCard
      onPress={() =>
        isDraft
          ? navigate('JobForm', { jobId: job.id })
          : navigate('JobApplications', { jobId: job.id })
      }
      actions={<JobButtons job={job} />}
    >
      <JobHeadline
        job={job}
        byline={t(`discipline.${job.discipline}`)}
        date={formatAgo(job.publishedAt ?? job.updatedAt)}
        badge={
          unopened > 0 && <Badge tone="danger" label={t('jobs.mine.fresh', { count: unopened })} />
        }
        mark={job.takenDown && <Badge tone="danger" label={t('jobs.mine.takenDown')} />}
      />
      {!isDraft && <Hiring job={job} />}
    </ActionCard>
  );
}

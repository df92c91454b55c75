import type { JobCard } from '@art-jobs/contract/jobs/schemas';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { useApply } from '@/lib/features/applications/useApply';
import { useStartChat } from '@/lib/features/chat/useStartChat';
import { useTranslation } from '@/lib/i18n';

export function JobContactButtons({ job }: { job: JobCard }): ReactElement {
  const { t } = useTranslation();
  const { apply, isApplying } = useApply(job);
  const { startChat, isStarting } = useStartChat();
  return (
    <>
      <Button
        variant="secondary"
        icon={job.application ? 'checkmark' : 'paper-plane-outline'}
        label={t(job.application ? 'jobs.applied' : 'jobs.detail.apply')}
        loading={isApplying}
        onPress={apply}
        className="flex-auto"
      />
      <Button
        icon="chatbubble-ellipses"
        label={t('jobs.detail.chat')}
        loading={isStarting}
        onPress={() => startChat({ jobId: job.id })}
        className="shrink grow-[3]"
      />
    </>
  );
}

import type { JobCard } from '@art-jobs/contract/jobs/schemas';
import { isApiError } from '@/lib/api/ApiError';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { t } from '@/lib/i18n';
import { haptic } from '@/lib/platform/haptics';
import { toast } from '@/stores/toast';
import { patchJob } from '../jobs/jobCache';
import { askToUnblock } from '../seekers/blocks';
import { refreshApplications } from './applicationCache';

/** Applies once. A seeker who blocks the institution is asked to unblock it first. */
export function useApply(job: JobCard): { apply: () => Promise<void>; isApplying: boolean } {
  const { mutate, isPending } = useApiMutation('POST /jobs/:id/applications', {
    onSuccess({ id, state }) {
      patchJob(job.id, { application: { id, state } });
      haptic('success');
      toast(t('applications.sent'));
      void refreshApplications();
    },
    onError(error) {
      // The job may have closed, or another device applied or blocked, since it was read.
      if (isApiError(error) && error.status === 409) void refreshApplications();
    },
  });
  return {
    isApplying: isPending,
    async apply() {
      if (job.application) return toast(t('applications.already'), 'neutral');
      if (job.blocked && !(await askToUnblock(job.institution))) return;
      mutate({ params: { id: job.id } });
    },
  };
}

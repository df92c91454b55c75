import type { JobCard } from '@art-jobs/contract/jobs/schemas';
import { useMutation } from '@tanstack/react-query';
import { api } from '@/lib/api/api';
import { invalidate } from '@/lib/api/queryClient';
import { t } from '@/lib/i18n';
import { haptic } from '@/lib/platform/haptics';
import { toast } from '@/stores/toast';
import { patchJob } from './jobCache';

/** The bookmark turns at once, and turns back if the server does not follow. */
export function useSavedMark(job: JobCard): { saved: boolean; toggle: () => void } {
  const { mutate, variables, isPending } = useMutation({
    // Quick taps reach the server in the order they were made.
    scope: { id: `saved:${job.id}` },
    mutationFn: (saved: boolean) =>
      api(saved ? 'PUT /me/saved-jobs/:jobId' : 'DELETE /me/saved-jobs/:jobId', {
        params: { jobId: job.id },
      }),
    onSuccess(_result, saved) {
      patchJob(job.id, { saved });
      void invalidate('GET /me/saved-jobs', 'GET /jobs/:id');
      if (saved) toast(t('jobs.saved.added'));
    },
  });
  const saved = isPending ? variables : job.saved;
  return {
    saved,
    toggle() {
      haptic('tap');
      mutate(!saved);
    },
  };
}

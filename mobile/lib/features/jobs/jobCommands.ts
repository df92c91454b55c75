import type { Job } from '@art-jobs/contract/jobs/schemas';
import { confirm } from '@/components/ui/dialogs';
import { api } from '@/lib/api/api';
import { invalidate, showError } from '@/lib/api/queryClient';
import { t } from '@/lib/i18n';
import { toast } from '@/stores/toast';
import { managedJobRoutes } from './jobCache';
import { showJobState } from './shownJobState';

type JobRef = Pick<Job, 'id' | 'state'>;

export function refreshOwnJobs(): Promise<void> {
  return invalidate(...managedJobRoutes, 'GET /jobs/:id', 'GET /institutions/:id/jobs');
}

/** After a refusal too the lists reload, since a colleague may have changed the job. */
async function report(request: Promise<unknown>, done: string): Promise<void> {
  await request.then(() => toast(done), showError);
  await refreshOwnJobs();
}

/** Publishes a draft, or reopens a closed job. */
export function openJob({ id, state }: JobRef): Promise<void> {
  const request = api('PATCH /jobs/:id', { params: { id }, body: { state: 'open' } });
  return report(
    request.then(() => showJobState('open')),
    t(state === 'draft' ? 'jobs.mine.done.published' : 'jobs.mine.done.reopened'),
  );
}

/** Asks first, in the usual words or the caller's. */
export async function closeJob(
  { id }: JobRef,
  wording?: Partial<Parameters<typeof confirm>[0]>,
): Promise<void> {
  const confirmed = await confirm({
    icon: 'lock-closed-outline',
    title: t('jobs.mine.closeTitle'),
    message: t('jobs.mine.closeMessage'),
    confirmLabel: t('jobs.mine.close'),
    ...wording,
  });
  if (!confirmed) return;
  const request = api('PATCH /jobs/:id', { params: { id }, body: { state: 'closed' } });
  await report(request, t('jobs.mine.done.closed'));
}

export async function deleteJob({ id, state }: JobRef): Promise<void> {
  const confirmed = await confirm({
    destructive: true,
    title: t('jobs.mine.deleteTitle'),
    message: t(state === 'draft' ? 'jobs.mine.deleteDraftMessage' : 'jobs.mine.deleteMessage'),
    confirmLabel: t('common.delete'),
  });
  if (!confirmed) return;
  await report(api('DELETE /jobs/:id', { params: { id } }), t('jobs.mine.done.deleted'));
}

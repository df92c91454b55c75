import type { ApplicationChanged } from '@art-jobs/contract/applications/events';
import { invalidate } from '@/lib/api/queryClient';
import { updateListed } from '@/lib/api/usePagedQuery';
import { findListedJob, managedJobRoutes, patchJob } from '../jobs/jobCache';

export function refreshApplications(): Promise<void> {
  return invalidate(
    'GET /me/applications',
    'GET /jobs/:id/applications',
    'GET /applications/:id',
    'GET /jobs/:id',
    ...managedJobRoutes,
  );
}

/** Brings every list and count up to date, after an own move or one that the socket announces. */
export function showApplicationChange({ id, jobId, state }: ApplicationChanged): void {
  const withState = <Item extends { id: string }>(item: Item): Item =>
    item.id === id ? { ...item, state } : item;
  updateListed('GET /me/applications', withState);
  updateListed('GET /jobs/:id/applications', withState);
  if (findListedJob(jobId)?.application?.id === id) patchJob(jobId, { application: { id, state } });
  void refreshApplications();
}

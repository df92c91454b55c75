import type { RouteKey } from '@art-jobs/contract/api';
import type { JobCard } from '@art-jobs/contract/jobs/schemas';
import { getApiData, setApiData } from '@/lib/api/useApiQuery';
import { findListed, updateListed } from '@/lib/api/usePagedQuery';

const cardLists = ['GET /jobs', 'GET /me/saved-jobs', 'GET /institutions/:id/jobs'] as const;

/** What an institution reads of its own jobs. */
export const managedJobRoutes: RouteKey[] = [
  'GET /me/jobs',
  'GET /me/jobs/:id',
  'GET /me/jobs/totals',
];

/** The job as some loaded list knows it. */
export function findListedJob(id: string): JobCard | undefined {
  for (const route of cardLists) {
    const job = findListed(route, (listed) => listed.id === id);
    if (job) return job;
  }
  return findListed('GET /me/applications', ({ jobId }) => jobId === id)?.job;
}

/** Shows a change wherever the job appears, so that a long list need not load again. */
export function patchJob(id: string, change: Partial<JobCard>): void {
  for (const route of cardLists) {
    updateListed(route, (job) => (job.id === id ? { ...job, ...change } : job));
  }
  const input = { params: { id } };
  const detail = getApiData('GET /jobs/:id', input);
  if (detail) setApiData('GET /jobs/:id', input, { ...detail, ...change });
}

import type { JobCard } from '@art-jobs/contract/jobs/schemas';
import type { Page, PageQuery } from '@art-jobs/contract/paging';
import { and, desc, eq } from 'drizzle-orm';
import { ApiError } from '../../platform/http/ApiError';
import { pastCursor, toPage } from '../../platform/http/cursor';
import type { Viewer } from '../../platform/http/viewer';
import type { Platform } from '../../platform/platform';
import { readJobCards } from './cards';
import { findJobCard } from './reading';
import { savedJobs } from './tables';

export async function saveJob(platform: Platform, viewer: Viewer, jobId: string): Promise<void> {
  const job = await findJobCard(platform, viewer, jobId);
  if (!job?.publishedAt) throw new ApiError('job_unavailable');
  await platform.db
    .insert(savedJobs)
    .values({ seekerId: viewer.userId, jobId, createdAt: platform.clock.now().toISOString() })
    .onConflictDoNothing();
}

export async function forgetJob({ db }: Platform, viewer: Viewer, jobId: string): Promise<void> {
  await db
    .delete(savedJobs)
    .where(and(eq(savedJobs.seekerId, viewer.userId), eq(savedJobs.jobId, jobId)));
}

/** Closed ones stay, so that she learns what became of them. */
export async function listSavedJobs(
  platform: Platform,
  viewer: Viewer,
  { cursor, limit }: PageQuery,
): Promise<Page<JobCard>> {
  const { seekerId, jobId, createdAt } = savedJobs;
  const rows = await platform.db
    .select({ jobId, createdAt })
    .from(savedJobs)
    .where(and(eq(seekerId, viewer.userId), pastCursor(cursor, [createdAt, jobId])))
    .orderBy(desc(createdAt), desc(jobId))
    .limit(limit + 1);
  const page = toPage(rows, limit, (last) => [last.createdAt, last.jobId]);
  const ids = page.items.map((row) => row.jobId);
  return { ...page, items: await readJobCards(platform, viewer, ids) };
}

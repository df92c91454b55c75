import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Queryable } from '../../platform/database/database';
import { found } from '../../platform/http/ApiError';
import { lockInstitution } from '../institutions/standing';
import { relistJobs } from './listings';
import { jobs } from './tables';

const NOBODY = '00000000-0000-0000-0000-000000000000';

/** "Chat now" follows `postedBy`, so a leaving member's jobs need another. */
export async function handOverJobs(
  tx: Queryable,
  institutionId: string,
  fromUserId: string,
  toUserId: string,
): Promise<void> {
  await tx
    .update(jobs)
    .set({ postedBy: toUserId })
    .where(and(eq(jobs.institutionId, institutionId), eq(jobs.postedBy, fromUserId)));
}

/** All of an institution's open jobs, or one member's. */
export async function closeJobsOf(
  tx: Queryable,
  now: Date,
  institutionId: string,
  postedBy?: string,
): Promise<void> {
  await lockInstitution(tx, institutionId);
  const isTheirs = postedBy ? eq(jobs.postedBy, postedBy) : undefined;
  await tx
    .update(jobs)
    .set({ state: 'closed', updatedAt: now.toISOString() })
    .where(and(eq(jobs.institutionId, institutionId), eq(jobs.state, 'open'), isTheirs));
  await relistJobs(tx, institutionId);
}

/** Closes a job for good, and withholds its text from everyone outside its institution. */
export async function takeDownJob(tx: Queryable, now: Date, jobId: string): Promise<void> {
  const [job] = await tx
    .select({ institutionId: jobs.institutionId })
    .from(jobs)
    .where(eq(jobs.id, jobId));
  const { institutionId } = found(job, 'job_unavailable');
  await lockInstitution(tx, institutionId);
  await tx
    .update(jobs)
    .set({
      state: sql`case when ${jobs.state} = 'draft' then 'draft' else 'closed' end`,
      takenDownAt: now.toISOString(),
      updatedAt: now.toISOString(),
    })
    .where(and(eq(jobs.id, jobId), isNull(jobs.takenDownAt)));
  await relistJobs(tx, institutionId, jobId);
}

/**
 * For the purge. A leaver's jobs pass to a colleague, so only an institution that nobody is left in
 * still names her.
 */
export async function forgetPoster(tx: Queryable, userId: string): Promise<void> {
  await tx.update(jobs).set({ postedBy: NOBODY }).where(eq(jobs.postedBy, userId));
}

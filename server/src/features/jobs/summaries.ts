import type { JobSummary } from '@art-jobs/contract/jobs/schemas';
import type { JobState } from '@art-jobs/contract/vocabulary';
import { and, eq, inArray, isNotNull, sql } from 'drizzle-orm';
import type { Queryable } from '../../platform/database/database';
import { ApiError, found } from '../../platform/http/ApiError';
import { institutions } from '../institutions/tables';
import { jobs, type JobRow } from './tables';

/** The state for people outside the institution. The query must join `institutions`. */
export const shownJobState = sql<JobState>`(case
  when ${jobs.state} = 'open' and ${institutions.suspendedAt} is not null then 'closed'
  else ${jobs.state} end)`;

/** Drafts are included: the caller decides who may be told of an id. */
export async function readJobSummaries(
  db: Queryable,
  ids: string[],
): Promise<Map<string, JobSummary>> {
  if (ids.length === 0) return new Map();
  const { id, institutionId, title, discipline, type, city, salaryMin, salaryMax } = jobs;
  const rows = await db
    .select({
      id,
      institutionId,
      title,
      discipline,
      type,
      city,
      salaryMin,
      salaryMax,
      state: shownJobState,
      institutionName: institutions.name,
    })
    .from(jobs)
    .innerJoin(institutions, eq(institutions.id, institutionId))
    .where(inArray(id, [...new Set(ids)]));
  return new Map(rows.map((row) => [row.id, row]));
}

/** A job that takes applications and new chats. In a transaction it stays so until the commit. */
export async function requireHiringJob(db: Queryable, jobId: string): Promise<JobRow> {
  const [row] = await db
    .select({ job: jobs, state: shownJobState })
    .from(jobs)
    .innerJoin(institutions, eq(institutions.id, jobs.institutionId))
    .where(and(eq(jobs.id, jobId), isNotNull(jobs.publishedAt)))
    .for('share', { of: jobs });
  const { job, state } = found(row, 'job_unavailable');
  if (state !== 'open') throw new ApiError('job_closed');
  return job;
}

import type { JobTotals, ManagedJob, ManagedJobsQuery } from '@art-jobs/contract/jobs/schemas';
import type { Page } from '@art-jobs/contract/paging';
import { and, count, desc, eq, isNull, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../platform/database/database';
import { found } from '../../platform/http/ApiError';
import { pastCursor, toPage } from '../../platform/http/cursor';
import type { MemberViewer } from '../../platform/http/viewer';
import { countApplicants, countUnopened } from '../applications/counts';
import { jobs, type JobRow } from './tables';

export function isManagedBy({ membership }: MemberViewer): SQL | undefined {
  return and(eq(jobs.institutionId, membership.institutionId), isNull(jobs.deletedAt));
}

export async function requireManagedJob(
  db: Queryable,
  viewer: MemberViewer,
  jobId: string,
): Promise<JobRow> {
  const [row] = await db
    .select()
    .from(jobs)
    .where(and(eq(jobs.id, jobId), isManagedBy(viewer)));
  return found(row, 'job_unavailable');
}

async function toManagedJobs(
  db: Queryable,
  viewer: MemberViewer,
  rows: JobRow[],
): Promise<ManagedJob[]> {
  const counts = await countApplicants(
    db,
    viewer,
    rows.map(({ id }) => id),
  );
  return rows.map(({ clientId: _clientId, deletedAt: _deletedAt, takenDownAt, ...job }) => ({
    ...job,
    applicants: counts.get(job.id)!,
    takenDown: takenDownAt !== null,
  }));
}

export async function toManagedJob(
  db: Queryable,
  viewer: MemberViewer,
  row: JobRow,
): Promise<ManagedJob> {
  return found((await toManagedJobs(db, viewer, [row]))[0]);
}

export async function readManagedJob(
  db: Queryable,
  viewer: MemberViewer,
  jobId: string,
): Promise<ManagedJob> {
  return toManagedJob(db, viewer, await requireManagedJob(db, viewer, jobId));
}

export async function listManagedJobs(
  db: Queryable,
  viewer: MemberViewer,
  { state, cursor, limit }: ManagedJobsQuery,
): Promise<Page<ManagedJob>> {
  const rows = await db
    .select()
    .from(jobs)
    .where(
      and(
        isManagedBy(viewer),
        state && eq(jobs.state, state),
        pastCursor(cursor, [jobs.createdAt, jobs.id]),
      ),
    )
    .orderBy(desc(jobs.createdAt), desc(jobs.id))
    .limit(limit + 1);
  const page = toPage(rows, limit, ({ createdAt, id }) => [createdAt, id]);
  return { ...page, items: await toManagedJobs(db, viewer, page.items) };
}

export async function readJobTotals(db: Queryable, viewer: MemberViewer): Promise<JobTotals> {
  const [byState, newApplications] = await Promise.all([
    db
      .select({ state: jobs.state, total: count() })
      .from(jobs)
      .where(isManagedBy(viewer))
      .groupBy(jobs.state),
    countUnopened(db, viewer),
  ]);
  const totals = { draft: 0, open: 0, closed: 0, newApplications };
  for (const { state, total } of byState) totals[state] = total;
  return totals;
}

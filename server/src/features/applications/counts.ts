import type { ApplicantCounts } from '@art-jobs/contract/jobs/schemas';
import { applicationStates } from '@art-jobs/contract/vocabulary';
import { and, count, eq, inArray, isNull, sql } from 'drizzle-orm';
import type { Queryable } from '../../platform/database/database';
import type { MemberViewer } from '../../platform/http/viewer';
import { jobs } from '../jobs/tables';
import { seekers } from '../seekers/tables';
import { seekerVisibleTo, type Onlooker } from '../visibility/visibility';
import { applications } from './tables';

function noApplicants(): ApplicantCounts {
  return Object.fromEntries(applicationStates.map((state) => [state, 0])) as ApplicantCounts;
}

/** Counts only the seekers that the lists show, or the difference would give a block away. */
export async function countApplicants(
  db: Queryable,
  onlooker: Onlooker,
  jobIds: string[],
): Promise<Map<string, ApplicantCounts>> {
  const counts = new Map(jobIds.map((jobId) => [jobId, noApplicants()]));
  if (jobIds.length === 0) return counts;
  const { jobId, state } = applications;
  const rows = await db
    .select({ jobId, state, total: count() })
    .from(applications)
    .innerJoin(seekers, eq(seekers.userId, applications.seekerId))
    .where(and(inArray(jobId, jobIds), seekerVisibleTo(onlooker)))
    .groupBy(jobId, state);
  for (const row of rows) counts.get(row.jobId)![row.state] = row.total;
  return counts;
}

export async function countUnopened(db: Queryable, viewer: MemberViewer): Promise<number> {
  const [row] = await db
    .select({ total: count() })
    .from(applications)
    .innerJoin(jobs, and(eq(jobs.id, applications.jobId), isNull(jobs.deletedAt)))
    .innerJoin(seekers, eq(seekers.userId, applications.seekerId))
    .where(
      and(
        eq(applications.institutionId, viewer.membership.institutionId),
        sql`${applications.state} = 'sent'`,
        seekerVisibleTo(viewer),
      ),
    );
  return row!.total;
}

import type {
  Applicant,
  Application,
  ApplicationsQuery,
  SentApplication,
} from '@art-jobs/contract/applications/schemas';
import { matchScore } from '@art-jobs/contract/jobs/match';
import type { Page } from '@art-jobs/contract/paging';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../platform/database/database';
import { pastCursor, toPage } from '../../platform/http/cursor';
import type { MemberViewer, Viewer } from '../../platform/http/viewer';
import type { Platform } from '../../platform/platform';
import { readJobCards } from '../jobs/cards';
import { requireManagedJob } from '../jobs/managed';
import { readSeekerCards } from '../seekers/cards';
import { seekers } from '../seekers/tables';
import { seekerVisibleTo } from '../visibility/visibility';
import { applications } from './tables';

/** Her own applications, and those to the viewer's institution by seekers whom it may see. */
export function readApplications(
  db: Queryable,
  viewer: Viewer,
  which: SQL | undefined,
  limit = 1,
): Promise<Application[]> {
  const { id, jobId, seekerId, institutionId, state, salaryMin, salaryMax, createdAt, updatedAt } =
    applications;
  const conversationId = sql<string | null>`(select chat.id from conversations chat
    where chat.seeker_id = ${seekerId} and chat.institution_id = ${institutionId}
      and chat.job_id = ${jobId} and ${viewer.userId} in (chat.seeker_id, chat.employer_id)
    order by chat.last_message_at desc limit 1)`;
  const isParty = sql`(${seekerId} = ${viewer.userId}
    or ${institutionId} = ${viewer.membership?.institutionId ?? null})`;
  return db
    .select({
      id,
      jobId,
      seekerId,
      state,
      salaryMin,
      salaryMax,
      createdAt,
      updatedAt,
      conversationId,
    })
    .from(applications)
    .innerJoin(seekers, eq(seekers.userId, seekerId))
    .where(and(which, isParty, seekerVisibleTo(viewer)))
    .orderBy(desc(createdAt), desc(id))
    .limit(limit);
}

async function readPage(
  db: Queryable,
  viewer: Viewer,
  list: SQL,
  { state, cursor, limit }: ApplicationsQuery,
): Promise<Page<Application>> {
  const which = and(
    list,
    state && eq(applications.state, state),
    pastCursor(cursor, [applications.createdAt, applications.id]),
  );
  const rows = await readApplications(db, viewer, which, limit + 1);
  return toPage(rows, limit, (last) => [last.createdAt, last.id]);
}

export async function withJobCards(
  platform: Platform,
  viewer: Viewer,
  rows: Application[],
): Promise<SentApplication[]> {
  const jobIds = rows.map(({ jobId }) => jobId);
  const cards = new Map((await readJobCards(platform, viewer, jobIds)).map((job) => [job.id, job]));
  return rows.map((row) => ({ ...row, job: cards.get(row.jobId)! }));
}

export async function listSentApplications(
  platform: Platform,
  viewer: Viewer,
  query: ApplicationsQuery,
): Promise<Page<SentApplication>> {
  const page = await readPage(platform.db, viewer, eq(applications.seekerId, viewer.userId), query);
  return { ...page, items: await withJobCards(platform, viewer, page.items) };
}

export async function listApplicants(
  platform: Platform,
  viewer: MemberViewer,
  jobId: string,
  query: ApplicationsQuery,
): Promise<Page<Applicant>> {
  const { db, clock } = platform;
  const job = await requireManagedJob(db, viewer, jobId);
  const page = await readPage(db, viewer, eq(applications.jobId, jobId), query);
  const seekerIds = page.items.map(({ seekerId }) => seekerId);
  const cards = await readSeekerCards(platform, viewer, seekerIds);
  const now = clock.now();
  const items = page.items.flatMap((row) => {
    const seeker = cards.get(row.seekerId);
    return seeker ? { ...row, seeker, match: matchScore(seeker, job, now) } : [];
  });
  return { ...page, items };
}

import type { JobCard, JobDetail } from '@art-jobs/contract/jobs/schemas';
import type { Page, PageQuery } from '@art-jobs/contract/paging';
import { and, desc, eq } from 'drizzle-orm';
import { found } from '../../platform/http/ApiError';
import { pastCursor, toPage } from '../../platform/http/cursor';
import type { Viewer } from '../../platform/http/viewer';
import type { Platform } from '../../platform/platform';
import { readCardsWithStanding, readJobCards } from './cards';
import { listings } from './tables';

/** Null for an unknown id, another institution's draft, and a job that moderation withholds. */
export async function findJobCard(
  platform: Platform,
  viewer: Viewer | null,
  jobId: string,
): Promise<JobCard | null> {
  const [reading] = await readCardsWithStanding(platform, viewer, [jobId]);
  return reading && !reading.isWithheld ? reading.card : null;
}

export async function readJobDetail(
  platform: Platform,
  viewer: Viewer | null,
  jobId: string,
): Promise<JobDetail> {
  const card = found(await findJobCard(platform, viewer, jobId), 'job_unavailable');
  const ofInstitution = eq(listings.institutionId, card.institutionId);
  return { ...card, institutionOpenJobs: await platform.db.$count(listings, ofInstitution) };
}

export async function listInstitutionJobs(
  platform: Platform,
  viewer: Viewer,
  institutionId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<JobCard>> {
  const { jobId, publishedAt } = listings;
  const rows = await platform.db
    .select({ jobId, publishedAt })
    .from(listings)
    .where(and(eq(listings.institutionId, institutionId), pastCursor(cursor, [publishedAt, jobId])))
    .orderBy(desc(publishedAt), desc(jobId))
    .limit(limit + 1);
  const page = toPage(rows, limit, (last) => [last.publishedAt, last.jobId]);
  const ids = page.items.map((row) => row.jobId);
  return { ...page, items: await readJobCards(platform, viewer, ids) };
}

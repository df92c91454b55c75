import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../../platform/database/database';
import { isVerifiedInstitution, lockInstitution } from '../institutions/standing';
import { institutions } from '../institutions/tables';
import { retally, type PaidListing } from './payTallies';
import { facetKey, keysOfText, keysWithin, searchTextOf } from './searchKeys';
import { jobs, listings, type JobRow } from './tables';

type Listing = typeof listings.$inferSelect;
type Listable = PaidListing &
  Pick<JobRow, 'id' | 'institutionId' | 'title' | 'description' | 'publishedAt'>;

export function listingOf(job: Listable, institutionName: string): Listing {
  const { institutionId, discipline, type, city, salaryMin, salaryMax } = job;
  const publishedAt = job.publishedAt!;
  const searchText = searchTextOf([job.title, institutionName, job.description]);
  return {
    jobId: job.id,
    institutionId,
    publishedAt,
    salaryMin,
    salaryMax,
    discipline,
    type,
    city,
    searchText,
    searchKeys: keysWithin(discipline, [
      facetKey.type(type),
      facetKey.city(city),
      facetKey.day(publishedAt),
      ...keysOfText(searchText),
    ]),
  };
}

function readPaidListings(
  tx: Queryable,
  institutionId: string,
): Promise<(PaidListing & { jobId: string })[]> {
  const { jobId, discipline, type, city, salaryMin, salaryMax } = listings;
  return tx
    .select({ jobId, discipline, type, city, salaryMin, salaryMax })
    .from(listings)
    .where(eq(listings.institutionId, institutionId));
}

/**
 * Brings the feed, search and pay charts in line with an institution's jobs, or with one of them.
 * Call it in the transaction that changed those jobs, or the institution's name or standing.
 */
export async function relistJobs(
  tx: Queryable,
  institutionId: string,
  jobId?: string,
): Promise<void> {
  const { name } = await lockInstitution(tx, institutionId);
  const before = await readPaidListings(tx, institutionId);
  const listable = await tx
    .select({ job: jobs })
    .from(jobs)
    .innerJoin(institutions, and(eq(institutions.id, jobs.institutionId), isVerifiedInstitution))
    .where(
      and(
        jobId ? eq(jobs.id, jobId) : eq(jobs.institutionId, institutionId),
        eq(jobs.state, 'open'),
      ),
    );
  const renewed = listable.map(({ job }) => listingOf(job, name));
  const untouched = jobId ? before.filter((listing) => listing.jobId !== jobId) : [];

  if (untouched.length < before.length) {
    await tx
      .delete(listings)
      .where(jobId ? eq(listings.jobId, jobId) : eq(listings.institutionId, institutionId));
  }
  if (renewed.length > 0) await tx.insert(listings).values(renewed);
  await retally(tx, before, [...untouched, ...renewed]);
}

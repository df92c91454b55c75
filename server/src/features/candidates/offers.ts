import type { Candidate } from '@art-jobs/contract/candidates/schemas';
import { matchScore, type MatchTerms } from '@art-jobs/contract/jobs/match';
import { and, desc, eq } from 'drizzle-orm';
import type { Queryable } from '../../platform/database/database';
import { jobs } from '../jobs/tables';

/** An open job, as far as matching reads it. */
export type Offer = MatchTerms & Candidate['job'] & { publishedAt: string | null };

export function readOffers(db: Queryable, institutionId: string): Promise<Offer[]> {
  const { id, title, discipline, city, salaryMin, salaryMax, publishedAt } = jobs;
  return db
    .select({ id, title, discipline, city, salaryMin, salaryMax, publishedAt })
    .from(jobs)
    .where(and(eq(jobs.institutionId, institutionId), eq(jobs.state, 'open')))
    .orderBy(desc(publishedAt), id);
}

/** Undefined when no open job is in her discipline. */
export function bestFit(
  seeker: MatchTerms,
  offers: Offer[],
  now: Date,
): Pick<Candidate, 'match' | 'job'> | undefined {
  let best: ReturnType<typeof bestFit>;
  for (const offer of offers) {
    if (offer.discipline !== seeker.discipline) continue;
    const match = matchScore(seeker, offer, now);
    if (!best || match.score > best.match.score)
      best = { match, job: { id: offer.id, title: offer.title } };
  }
  return best;
}

import { z } from 'zod';
import { city, discipline, id } from '../fields';
import { match } from '../jobs/schemas';
import { pageQuery } from '../paging';
import { seekerCard } from '../seekers/profile';

export const candidate = seekerCard.extend({
  match,
  /** The institution's open job that she fits best. */
  job: z.object({ id, title: z.string() }),
});
export type Candidate = z.infer<typeof candidate>;

export const candidateQuery = pageQuery.extend({
  discipline: discipline.optional(),
  city: city.optional(),
});
export type CandidateQuery = z.output<typeof candidateQuery>;

export const candidateList = z.object({
  items: z.array(candidate),
  nextCursor: z.string().nullable(),
  /** False explains an empty list. */
  hasOpenJobs: z.boolean(),
});
export type CandidateList = z.infer<typeof candidateList>;

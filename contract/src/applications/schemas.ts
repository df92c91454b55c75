import { z } from 'zod';
import { id, timestamp } from '../fields';
import { jobCard, match } from '../jobs/schemas';
import { pageQuery } from '../paging';
import { seekerCard } from '../seekers/profile';
import { applicationStates } from '../vocabulary';

const applicationState = z.enum(applicationStates);

export const application = z.object({
  id,
  jobId: id,
  seekerId: id,
  state: applicationState,
  /** The job's salary when she applied. */
  salaryMin: z.int(),
  salaryMax: z.int(),
  createdAt: timestamp,
  updatedAt: timestamp,
  /** The caller's chat about this application, once there is one. */
  conversationId: id.nullable(),
});
export type Application = z.infer<typeof application>;

/** In the seeker's list. */
export const sentApplication = application.extend({ job: jobCard });
export type SentApplication = z.infer<typeof sentApplication>;

/** In the employer's list. */
export const applicant = application.extend({ seeker: seekerCard, match });
export type Applicant = z.infer<typeof applicant>;

export const applicationDetail = applicant.extend({
  job: jobCard,
  /** For the employer: the job is still open although its headcount is hired. */
  headcountFilled: z.boolean(),
});
export type ApplicationDetail = z.infer<typeof applicationDetail>;

export const applicationsQuery = pageQuery.extend({ state: applicationState.optional() });
export type ApplicationsQuery = z.output<typeof applicationsQuery>;

export const applicationChange = z.object({ state: applicationState });

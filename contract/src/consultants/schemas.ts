import { z } from 'zod';
import { discipline, id, paragraphs, timestamp } from '../fields';
import { limits } from '../limits';
import { pageQuery } from '../paging';
import { seekerCard } from '../seekers/profile';
import { requestStates } from './states';

export const consultantRequest = z.object({
  id,
  jobId: id,
  requestedBy: id,
  note: z.string(),
  state: z.enum(requestStates),
  consultantId: id.nullable(),
  consultantName: z.string().nullable(),
  /** Without those whom the institution may not see now. */
  shortlist: z.array(id),
  institutionName: z.string(),
  job: z.object({
    title: z.string(),
    discipline,
    city: z.string(),
    salaryMin: z.int(),
    salaryMax: z.int(),
    requirements: z.string(),
  }),
  createdAt: timestamp,
});
export type ConsultantRequest = z.infer<typeof consultantRequest>;

export const consultantRequestDetail = consultantRequest.extend({
  /** The shortlist's cards. A consultant gets them only while working on the request. */
  seekers: z.array(seekerCard),
});
export type ConsultantRequestDetail = z.infer<typeof consultantRequestDetail>;

export const newConsultantRequest = z.object({
  jobId: id,
  note: paragraphs(limits.message, { allowEmpty: true }).default(''),
});

export const consultantRequestChange = z
  .object({
    state: z.enum(requestStates),
    shortlist: z
      .array(id)
      .max(limits.shortlist)
      .transform((ids) => [...new Set(ids)]),
  })
  .partial();
export type ConsultantRequestChange = z.output<typeof consultantRequestChange>;

export const consultantQueueQuery = pageQuery.extend({
  state: z.enum(requestStates).default('open'),
});

import { z } from 'zod';
import { discipline, id, timestamp } from '../fields';
import { seekerStatuses } from '../vocabulary';

const seekerFacts = z.object({
  userId: id,
  discipline,
  city: z.string(),
  yearsExp: z.int(),
  salaryMin: z.int(),
  salaryMax: z.int(),
  status: z.enum(seekerStatuses),
  updatedAt: timestamp,
});

/** Her own record. */
export const seekerProfile = seekerFacts.extend({ bio: z.string(), visible: z.boolean() });
export type SeekerProfile = z.infer<typeof seekerProfile>;

/** What a list, an application or a résumé card shows of her. */
export const seekerCard = seekerFacts.extend({
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
});
export type SeekerCard = z.infer<typeof seekerCard>;

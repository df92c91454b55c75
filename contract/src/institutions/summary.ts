import { z } from 'zod';
import { discipline, id } from '../fields';
import { verifyStates } from '../vocabulary';

/** What anyone may know of an institution. */
export const institutionSummary = z.object({
  id,
  name: z.string(),
  city: z.string(),
  disciplines: z.array(discipline),
  verifyState: z.enum(verifyStates),
});
export type InstitutionSummary = z.infer<typeof institutionSummary>;

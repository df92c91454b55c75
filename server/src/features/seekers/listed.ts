import { sql, type SQL } from 'drizzle-orm';
import { seekerVisibleTo, type Onlooker } from '../visibility/visibility';

/** On top of `isListed`, the condition on `seekers` for a place in this onlooker's lists. */
export function isOfferedTo(onlooker: Onlooker): SQL {
  // The rule lets her see herself, but she is not her own candidate.
  return sql`(seekers.user_id <> ${onlooker.userId} and ${seekerVisibleTo(onlooker)})`;
}

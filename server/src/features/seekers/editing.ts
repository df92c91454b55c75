import type { SeekerProfile } from '@art-jobs/contract/seekers/profile';
import { foldText } from '@art-jobs/contract/typed';
import { eq, sql } from 'drizzle-orm';
import type { Queryable } from '../../platform/database/database';
import type { Platform } from '../../platform/platform';
import { lockUser } from '../accounts/users';
import { facetKey, keysOfText } from '../jobs/searchKeys';
import { seekers } from './tables';

type Facets = Pick<SeekerProfile, 'discipline' | 'city'>;

export function facetKeysOf({ discipline, city }: Partial<Facets>): number[] {
  return [
    ...(discipline ? [facetKey.discipline(discipline)] : []),
    ...(city ? [facetKey.city(city)] : []),
  ];
}

/** The two columns that search reads. */
export function searchColumnsOf(
  text: string,
  facets: Facets,
): { searchText: string; searchKeys: number[] } {
  const searchText = foldText(text);
  return { searchText, searchKeys: [...keysOfText(searchText), ...facetKeysOf(facets)] };
}

/** Does nothing for a user without a seeker profile. */
export async function reindexSeeker(db: Queryable, userId: string): Promise<void> {
  const { rows } = await db.execute<Facets & { text: string }>(sql`
    select seekers.discipline, seekers.city, concat_ws(' ', users.display_name, seekers.bio,
      (select string_agg(org || ' ' || title, ' ') from experiences where seeker_id = users.id),
      (select string_agg(caption, ' ') from works where seeker_id = users.id)) as text
    from seekers join users on users.id = seekers.user_id where users.id = ${userId}`);
  for (const { text, ...facets } of rows)
    await db.update(seekers).set(searchColumnsOf(text, facets)).where(eq(seekers.userId, userId));
}

/**
 * Every edit to a profile or its portfolio runs in here. It counts as an update for the 30-day
 * rule, and her edits take turns, so limits and order hold.
 */
export function editSeeker<Result>(
  { db, clock }: Platform,
  userId: string,
  edit: (tx: Queryable) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => {
    await lockUser(tx, userId);
    const updatedAt = clock.now().toISOString();
    await tx.update(seekers).set({ updatedAt }).where(eq(seekers.userId, userId));
    const result = await edit(tx);
    await reindexSeeker(tx, userId);
    return result;
  });
}

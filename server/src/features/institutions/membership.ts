import { isStaffRole } from '@art-jobs/contract/vocabulary';
import { eq } from 'drizzle-orm';
import type { Queryable } from '../../platform/database/database';
import { ApiError } from '../../platform/http/ApiError';
import { updateUser } from '../accounts/profile';
import { lockUser } from '../accounts/users';
import { reindexSeeker } from '../seekers/editing';
import { members } from './tables';

export type Member = typeof members.$inferSelect;

export async function findMember(tx: Queryable, userId: string): Promise<Member | undefined> {
  const [member] = await tx.select().from(members).where(eq(members.userId, userId));
  return member;
}

/** Holds the account still, so that a double tap or a deletion cannot cross its joining. */
export async function lockApplicant(tx: Queryable, userId: string): Promise<void> {
  const { role } = await lockUser(tx, userId);
  // Staff would be reviewing, and picking candidates for, themselves.
  if (isStaffRole(role)) throw new ApiError('staff_cannot_hire');
}

/** The account has one name, which a seeker profile beside the membership is also found by. */
export async function nameApplicant(
  tx: Queryable,
  userId: string,
  displayName?: string,
): Promise<void> {
  if (displayName === undefined) return;
  await updateUser(tx, userId, { displayName });
  await reindexSeeker(tx, userId);
}

import { and, eq, isNull } from 'drizzle-orm';
import type { Queryable } from '../../platform/database/database';
import { ApiError, found } from '../../platform/http/ApiError';
import { updateUser } from '../accounts/profile';
import { users } from '../accounts/tables';
import { reindexSeeker } from '../seekers/editing';
import { members } from './tables';

export type Member = typeof members.$inferSelect;

export async function findMember(tx: Queryable, userId: string): Promise<Member | undefined> {
  const [member] = await tx.select().from(members).where(eq(members.userId, userId));
  return member;
}

/** Holds the account still, so that a double tap or a deletion cannot cross its joining. */
export async function lockApplicant(tx: Queryable, userId: string): Promise<void> {
  const [user] = await tx
    .select({ role: users.role })
    .from(users)
    .where(and(eq(users.id, userId), isNull(users.deletedAt)))
    .for('no key update');
  const { role } = found(user, 'unauthenticated');
  // Staff would be reviewing, and picking candidates for, themselves.
  if (role === 'admin' || role === 'consultant') throw new ApiError('staff_cannot_hire');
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

import { and, eq, isNull } from 'drizzle-orm';
import type { Queryable } from '../../platform/database/database';
import { ApiError, found } from '../../platform/http/ApiError';
import { users } from './tables';

export type User = typeof users.$inferSelect;
export type NewUser = Pick<
  typeof users.$inferInsert,
  'role' | 'displayName' | 'email' | 'passwordHash'
>;

export async function createUser(db: Queryable, now: Date, user: NewUser): Promise<User> {
  const createdAt = now.toISOString();
  const [created] = await db
    .insert(users)
    .values({ ...user, createdAt, lastActiveAt: createdAt })
    .onConflictDoNothing()
    .returning();
  if (!created) throw new ApiError('email_taken');
  return created;
}

export async function findUserByEmail(db: Queryable, email: string): Promise<User | undefined> {
  const [user] = await db.select().from(users).where(eq(users.email, email));
  return user;
}

/**
 * A user's own changes start here, before any seeker or institution row. So they take turns without
 * deadlock, and none lands after the account's deletion.
 */
export async function lockUser(tx: Queryable, userId: string): Promise<Pick<User, 'role'>> {
  const [user] = await tx
    .select({ role: users.role })
    .from(users)
    .where(and(eq(users.id, userId), isNull(users.deletedAt)))
    .for('no key update');
  return found(user, 'unauthenticated');
}

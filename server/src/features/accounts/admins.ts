import { registration, type Session } from '@art-jobs/contract/accounts/schemas';
import type { Parsed } from '@art-jobs/contract/api';
import { and, eq, isNull } from 'drizzle-orm';
import type { Queryable } from '../../platform/database/database';
import { ApiError, parseInput } from '../../platform/http/ApiError';
import type { Platform } from '../../platform/platform';
import { issueLink, redeemLink } from './oneTimeLinks';
import { hashPassword, replacePassword } from './passwords';
import { startSession, type SessionContext } from './sessions';
import { oneTimeLinks, users } from './tables';
import { createUser, findUserByEmail, type User } from './users';

async function hasAdmin(db: Queryable): Promise<boolean> {
  return (await db.$count(users, and(eq(users.role, 'admin'), isNull(users.deletedAt)))) > 0;
}

async function createAdmin(
  db: Queryable,
  now: Date,
  email: string,
  password: string,
): Promise<User> {
  const passwordHash = await hashPassword(password);
  await db.delete(oneTimeLinks).where(eq(oneTimeLinks.purpose, 'adminSetup'));
  return createUser(db, now, {
    role: 'admin',
    email,
    passwordHash,
    displayName: email.split('@')[0],
  });
}

/** Creates an admin, or resets an admin's password. */
export async function addAdmin(
  context: SessionContext,
  typedEmail: string,
  typedPassword: string,
): Promise<'created' | 'reset'> {
  const { email, password } = parseInput(registration.pick({ email: true, password: true }), {
    email: typedEmail,
    password: typedPassword,
  });
  const existing = await findUserByEmail(context.db, email);
  if (!existing) {
    await createAdmin(context.db, context.clock.now(), email, password);
    return 'created';
  }
  // Emails are unverified, so whoever registered this one need not be its owner.
  if (existing.role !== 'admin') throw new ApiError('email_not_staff', { email });
  await replacePassword(context, existing.id, password);
  return 'reset';
}

/** Null once there is an admin. */
export async function createAdminSetupLink(
  platform: Platform,
  baseUrl: string,
): Promise<string | null> {
  return (await hasAdmin(platform.db))
    ? null
    : `${baseUrl}/setup/${await issueLink(platform, 'adminSetup')}`;
}

export async function setUpFirstAdmin(
  platform: Platform,
  { token, email, password }: Parsed<'POST /auth/setup', 'body'>,
): Promise<Session> {
  const now = platform.clock.now();
  const admin = await platform.db.transaction(async (tx) => {
    await redeemLink(tx, now, 'adminSetup', token);
    if (await hasAdmin(tx)) throw new ApiError('link_expired');
    return createAdmin(tx, now, email, password);
  });
  return startSession(platform, admin);
}

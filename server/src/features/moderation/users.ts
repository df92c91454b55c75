import { email, phone } from '@art-jobs/contract/accounts/fields';
import type { Parsed } from '@art-jobs/contract/api';
import type { ManagedUser, PasswordLink, UserQuery } from '@art-jobs/contract/moderation/schemas';
import type { Page } from '@art-jobs/contract/paging';
import { and, desc, eq, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../platform/database/database';
import { ApiError, found } from '../../platform/http/ApiError';
import { pastCursor, toPage } from '../../platform/http/cursor';
import type { Viewer } from '../../platform/http/viewer';
import type { Platform } from '../../platform/platform';
import { issueLink } from '../accounts/oneTimeLinks';
import { users } from '../accounts/tables';
import { createUser, findUserByEmail } from '../accounts/users';
import { logStaffAction } from './logStaffAction';

const managedColumns = {
  id: users.id,
  role: users.role,
  displayName: users.displayName,
  // Admins have no need of other people's addresses.
  email: sql<string | null>`case when ${users.role} = 'consultant' then ${users.email} end`,
  suspended: isNotNull(users.suspendedAt).mapWith(Boolean),
  createdAt: users.createdAt,
};

export async function readManagedUser(db: Queryable, id: string): Promise<ManagedUser> {
  const [user] = await db
    .select(managedColumns)
    .from(users)
    .where(and(eq(users.id, id), isNull(users.deletedAt)));
  return found(user);
}

/** Only a whole address or number finds anyone, so the console cannot be used to browse people. */
function usersIn({ group, q }: UserQuery): SQL {
  if (!q)
    return group === 'suspended' ? isNotNull(users.suspendedAt) : eq(users.role, 'consultant');
  const number = phone.safeParse(q).data;
  return number ? eq(users.phone, number) : eq(users.email, email.safeParse(q).data ?? '');
}

export async function listUsers({ db }: Platform, query: UserQuery): Promise<Page<ManagedUser>> {
  const past = pastCursor(query.cursor, [users.createdAt, users.id]);
  const rows = await db
    .select(managedColumns)
    .from(users)
    .where(and(usersIn(query), isNull(users.deletedAt), past))
    .orderBy(desc(users.createdAt), desc(users.id))
    .limit(query.limit + 1);
  return toPage(rows, query.limit, ({ createdAt, id }) => [createdAt, id]);
}

/**
 * Always a new account. Emails are unverified, so promoting an existing one would hand the role to
 * whoever registered the address first.
 */
export async function appointConsultant(
  platform: Platform,
  admin: Viewer,
  consultant: Parsed<'POST /admin/consultants', 'body'>,
): Promise<PasswordLink> {
  const now = platform.clock.now();
  const user = await platform.db.transaction(async (tx) => {
    if (await findUserByEmail(tx, consultant.email))
      throw new ApiError('consultant_email_taken', { email: consultant.email });
    const { id } = await createUser(tx, now, { ...consultant, role: 'consultant' });
    await logStaffAction(tx, now, admin, { action: 'appointConsultant', subjectUserId: id });
    return readManagedUser(tx, id);
  });
  return { user, token: await issueLink(platform, 'passwordReset', user.id) };
}

/** Never for an admin: one admin could otherwise act under another's name. */
export async function issueResetLink(
  platform: Platform,
  admin: Viewer,
  userId: string,
): Promise<PasswordLink> {
  const { db, clock } = platform;
  const user = await readManagedUser(db, userId);
  if (user.role === 'admin') throw new ApiError('admin_protected');
  if (user.suspended) throw new ApiError('account_suspended');
  if ((await db.$count(users, and(eq(users.id, userId), isNull(users.email)))) > 0)
    throw new ApiError('no_password');
  // Logged first, so that no link exists without its entry.
  await logStaffAction(db, clock.now(), admin, { action: 'issueResetLink', subjectUserId: userId });
  return { user, token: await issueLink(platform, 'passwordReset', userId) };
}

import type { Profile, ProfileChange } from '@art-jobs/contract/accounts/schemas';
import { isStaffRole } from '@art-jobs/contract/vocabulary';
import { eq, isNotNull } from 'drizzle-orm';
import type { Queryable } from '../../platform/database/database';
import { ApiError, found } from '../../platform/http/ApiError';
import type { Viewer } from '../../platform/http/viewer';
import type { Platform } from '../../platform/platform';
import { institutions, members } from '../institutions/tables';
import { mediaUrl } from '../media/links';
import { factColumns } from '../seekers/cards';
import { reindexSeeker } from '../seekers/editing';
import { seekers } from '../seekers/tables';
import { users } from './tables';
import { lockUser } from './users';

export async function readProfile(
  platform: Platform,
  viewer: Pick<Viewer, 'userId' | 'sessionId'>,
): Promise<Profile> {
  const [row] = await platform.db
    .select({
      user: {
        id: users.id,
        role: users.role,
        displayName: users.displayName,
        phone: users.phone,
        email: users.email,
        avatarPath: users.avatarPath,
        notifications: users.notifications,
        createdAt: users.createdAt,
      },
      seeker: { ...factColumns, bio: seekers.bio, visible: seekers.visible },
      member: { title: members.title, isOwner: members.isOwner },
      institution: {
        id: institutions.id,
        name: institutions.name,
        city: institutions.city,
        disciplines: institutions.disciplines,
        verifyState: institutions.verifyState,
      },
      suspended: isNotNull(institutions.suspendedAt).mapWith(Boolean),
    })
    .from(users)
    .leftJoin(seekers, eq(seekers.userId, users.id))
    .leftJoin(members, eq(members.userId, users.id))
    .leftJoin(institutions, eq(institutions.id, members.institutionId))
    .where(eq(users.id, viewer.userId));
  const { user, seeker, member, institution, suspended } = found(row, 'unauthenticated');
  const { avatarPath, ...account } = user;
  return {
    ...account,
    avatarUrl: avatarPath && mediaUrl(platform, viewer, avatarPath),
    seeker,
    membership: member && institution && { ...member, institution: { ...institution, suspended } },
  };
}

export async function updateUser(
  db: Queryable,
  userId: string,
  change: Partial<typeof users.$inferInsert>,
): Promise<void> {
  if (Object.values(change).every((value) => value === undefined)) return;
  await db.update(users).set(change).where(eq(users.id, userId));
}

export async function changeProfile(
  platform: Platform,
  viewer: Viewer,
  change: ProfileChange,
): Promise<Profile> {
  // Nothing could switch a staff account back.
  if (change.role && isStaffRole(viewer.role)) throw new ApiError('staff_role_fixed');
  await platform.db.transaction(async (tx) => {
    await lockUser(tx, viewer.userId);
    await updateUser(tx, viewer.userId, change);
    if (change.displayName && viewer.seeker) await reindexSeeker(tx, viewer.userId);
  });
  return readProfile(platform, viewer);
}

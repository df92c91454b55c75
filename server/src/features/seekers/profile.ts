import { salaryProblems } from '@art-jobs/contract/salary';
import type { Onboarding, SeekerChange } from '@art-jobs/contract/seekers/inputs';
import type { SeekerProfile } from '@art-jobs/contract/seekers/profile';
import { isStaffRole } from '@art-jobs/contract/vocabulary';
import { eq, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../platform/database/database';
import type { Context } from '../../platform/feature';
import { ApiError, found, invalid } from '../../platform/http/ApiError';
import type { Viewer } from '../../platform/http/viewer';
import type { Platform } from '../../platform/platform';
import { updateUser } from '../accounts/profile';
import { users } from '../accounts/tables';
import { removeMedia } from '../media/removal';
import { media } from '../media/tables';
import { requireOwnUpload } from '../media/uploads';
import { addBlocks, announceBlocks, requireBlockable } from './blocks';
import { factColumns } from './cards';
import { editSeeker } from './editing';
import { seekers } from './tables';

const profileColumns = { ...factColumns, bio: seekers.bio, visible: seekers.visible };

function hiddenAtAfter(visible: boolean | undefined, now: string): SQL | undefined {
  return visible === false
    ? sql`case when ${seekers.visible} then ${now}::timestamptz else ${seekers.hiddenAt} end`
    : undefined;
}

/** One transaction, so that no employer sees her between the profile and its blocks. */
export async function saveOnboarding(
  context: Context,
  { userId, role }: Pick<Viewer, 'userId' | 'role'>,
  { displayName, blockedInstitutionIds = [], blockedNames, ...fields }: Onboarding,
): Promise<SeekerProfile> {
  if (isStaffRole(role)) throw new ApiError('staff_role_fixed');
  await requireBlockable(context.db, blockedInstitutionIds, 'blockedInstitutionIds');
  const now = context.clock.now().toISOString();
  const { profile, blocked } = await editSeeker(context, userId, async (tx) => {
    const [profile] = await tx
      .insert(seekers)
      .values({ ...fields, userId, updatedAt: now })
      .onConflictDoUpdate({
        target: seekers.userId,
        set: { ...fields, hiddenAt: hiddenAtAfter(fields.visible, now) },
      })
      .returning(profileColumns);
    await updateUser(tx, userId, { displayName });
    const wanted = { institutionIds: blockedInstitutionIds, names: blockedNames };
    return { profile, blocked: await addBlocks(tx, userId, wanted, now) };
  });
  await announceBlocks(context, userId, blocked);
  return found(profile);
}

/** With no fields it only marks the profile as current, which is what "Still looking" does. */
export function changeSeeker(
  platform: Platform,
  userId: string,
  { displayName, ...fields }: SeekerChange = {},
): Promise<SeekerProfile> {
  const now = platform.clock.now().toISOString();
  return editSeeker(platform, userId, async (tx) => {
    const isHers = eq(seekers.userId, userId);
    const [current] = await tx.select(factColumns).from(seekers).where(isHers);
    const problems = Object.entries(salaryProblems({ ...current, ...fields }, 'seeker')).filter(
      ([, problem]) => problem,
    );
    if (problems.length > 0) throw invalid(Object.fromEntries(problems));
    await updateUser(tx, userId, { displayName });
    const [profile] = await tx
      .update(seekers)
      .set({ ...fields, updatedAt: now, hiddenAt: hiddenAtAfter(fields.visible, now) })
      .where(isHers)
      .returning(profileColumns);
    return found(profile);
  });
}

/** Null removes the photo. Lists show it small, so its thumbnail is what is kept as the avatar. */
export async function setAvatar(
  platform: Platform,
  userId: string,
  path: string | null,
): Promise<void> {
  const replaced = await editSeeker(platform, userId, async (tx) => {
    const upload = path ? await requireOwnUpload(tx, userId, path, 'mediaPath', 'image') : null;
    const before = await tx
      .select({ path: media.path })
      .from(users)
      .innerJoin(media, eq(media.thumbPath, users.avatarPath))
      .where(eq(users.id, userId));
    await updateUser(tx, userId, { avatarPath: upload?.thumbPath ?? null });
    return before.map((row) => row.path);
  });
  await removeMedia(platform, replaced);
}

/** Takes a deleted user out of the list indexes and ends her link, ahead of the purge. */
export async function retireSeeker(tx: Queryable, userId: string): Promise<void> {
  await tx
    .update(seekers)
    .set({ visible: false, shareToken: null })
    .where(eq(seekers.userId, userId));
}

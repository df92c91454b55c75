import { eq } from 'drizzle-orm';
import type { Queryable } from '../../platform/database/database';
import type { Context } from '../../platform/feature';
import { ApiError } from '../../platform/http/ApiError';
import type { Viewer } from '../../platform/http/viewer';
import { revokeLinks } from '../accounts/oneTimeLinks';
import { updateUser } from '../accounts/profile';
import { endUserSessions } from '../accounts/sessions';
import { announceSuspension } from '../chat/standing';
import { releaseClaims } from '../consultants/claims';
import { lockInstitution } from '../institutions/standing';
import { institutions, members } from '../institutions/tables';
import { relistJobs } from '../jobs/listings';
import { closeJobsOf } from '../jobs/stewardship';
import { logStaffAction } from './logStaffAction';
import { readManagedUser } from './users';

/** What must wait for the commit, such as closing sockets. */
export type FollowUp = (context: Context) => Promise<void>;

export async function commitThenFollowUp(
  context: Context,
  work: (tx: Queryable, now: Date) => Promise<FollowUp | undefined>,
): Promise<void> {
  const followUp = await context.db.transaction((tx) => work(tx, context.clock.now()));
  await followUp?.(context);
}

export async function setUserSuspended(
  tx: Queryable,
  now: Date,
  admin: Viewer,
  userId: string,
  suspended: boolean,
): Promise<FollowUp | undefined> {
  const user = await readManagedUser(tx, userId);
  if (user.role === 'admin') throw new ApiError('admin_protected');
  if (user.suspended !== suspended) {
    await updateUser(tx, userId, { suspendedAt: suspended ? now.toISOString() : null });
    const action = suspended ? 'suspendUser' : 'restoreUser';
    await logStaffAction(tx, now, admin, { action, subjectUserId: userId });
  }
  if (!suspended) return undefined;
  await revokeLinks(tx, userId);
  await releaseClaims(tx, userId);
  // "Chat now" goes to a job's poster, who can no longer answer.
  const [member] = await tx.select().from(members).where(eq(members.userId, userId));
  if (member) await closeJobsOf(tx, now, member.institutionId, userId);
  return (context) => endUserSessions(context, userId);
}

export async function setInstitutionSuspended(
  tx: Queryable,
  now: Date,
  admin: Viewer,
  id: string,
  suspended: boolean,
): Promise<FollowUp | undefined> {
  const { name, suspendedAt } = await lockInstitution(tx, id);
  if ((suspendedAt !== null) === suspended) return undefined;
  await tx
    .update(institutions)
    .set({ suspendedAt: suspended ? now.toISOString() : null })
    .where(eq(institutions.id, id));
  await relistJobs(tx, id);
  const action = suspended ? 'suspendInstitution' : 'restoreInstitution';
  await logStaffAction(tx, now, admin, { action, label: name });
  return (context) => announceSuspension(context, id);
}

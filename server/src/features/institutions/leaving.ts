import { and, asc, eq, isNotNull } from 'drizzle-orm';
import type { Queryable } from '../../platform/database/database';
import { users } from '../accounts/tables';
import { cancelRequestsOf } from '../consultants/claims';
import { closeJobsOf, handOverJobs } from '../jobs/stewardship';
import { findMember } from './membership';
import { lockInstitution } from './standing';
import { colleagueInvites, institutions, members, submissions } from './tables';

async function dissolve(tx: Queryable, now: Date, institutionId: string): Promise<void> {
  await closeJobsOf(tx, now, institutionId);
  await cancelRequestsOf(tx, institutionId);
  await tx.delete(submissions).where(eq(submissions.institutionId, institutionId));
  // The row stays for old jobs, chats and blocks. The licence photo is let go.
  await tx
    .update(institutions)
    .set({ dissolvedAt: now.toISOString(), licencePath: '' })
    .where(eq(institutions.id, institutionId));
}

/** The owner or, when she is the one who left, the longest-standing member who can sign in. */
async function findSteward(tx: Queryable, institutionId: string): Promise<string | undefined> {
  const [steward] = await tx
    .select({ userId: members.userId })
    .from(members)
    .innerJoin(users, eq(users.id, members.userId))
    .where(eq(members.institutionId, institutionId))
    .orderBy(
      asc(eq(members.isOwner, false)),
      asc(isNotNull(users.suspendedAt)),
      asc(members.joinedAt),
      asc(members.userId),
    )
    .limit(1);
  return steward?.userId;
}

/** Does nothing for someone who belongs to no institution. */
export async function leaveInstitution(tx: Queryable, now: Date, userId: string): Promise<void> {
  const institutionId = (await findMember(tx, userId))?.institutionId;
  if (!institutionId) return;
  await lockInstitution(tx, institutionId);
  const [leaver] = await tx
    .delete(members)
    .where(and(eq(members.userId, userId), eq(members.institutionId, institutionId)))
    .returning();
  if (!leaver) return;
  // Otherwise a former owner could let herself back in.
  if (leaver.isOwner)
    await tx.delete(colleagueInvites).where(eq(colleagueInvites.institutionId, institutionId));

  const stewardId = await findSteward(tx, institutionId);
  if (!stewardId) return dissolve(tx, now, institutionId);
  await tx.update(members).set({ isOwner: true }).where(eq(members.userId, stewardId));
  await handOverJobs(tx, institutionId, userId, stewardId);
}

import type { Colleague } from '@art-jobs/contract/institutions/schemas';
import type { Page, PageQuery } from '@art-jobs/contract/paging';
import { and, asc, eq } from 'drizzle-orm';
import type { Context } from '../../platform/feature';
import { ApiError } from '../../platform/http/ApiError';
import { pastCursor, toPage } from '../../platform/http/cursor';
import type { MemberViewer } from '../../platform/http/viewer';
import { users } from '../accounts/tables';
import { closeChatsOfMember } from '../chat/standing';
import { leaveInstitution } from './leaving';
import { findMember } from './membership';
import { lockInstitution } from './standing';
import { members } from './tables';

export async function listColleagues(
  { db }: Context,
  { membership }: MemberViewer,
  { cursor, limit }: PageQuery,
): Promise<Page<Colleague>> {
  const { userId, title, isOwner, joinedAt } = members;
  const rows = await db
    .select({ userId, displayName: users.displayName, title, isOwner, joinedAt })
    .from(members)
    .innerJoin(users, eq(users.id, userId))
    .where(
      and(
        eq(members.institutionId, membership.institutionId),
        pastCursor(cursor, [joinedAt, userId], 'oldestFirst'),
      ),
    )
    .orderBy(asc(joinedAt), asc(userId))
    .limit(limit + 1);
  return toPage(rows, limit, (last) => [last.joinedAt, last.userId]);
}

export async function removeColleague(
  context: Context,
  viewer: MemberViewer,
  userId: string,
): Promise<void> {
  const { institutionId } = viewer.membership;
  await context.db.transaction(async (tx) => {
    await lockInstitution(tx, institutionId);
    const remover = await findMember(tx, viewer.userId);
    if (userId !== viewer.userId && !remover?.isOwner) throw new ApiError('owner_only');
    const member = await findMember(tx, userId);
    if (member?.institutionId !== institutionId) throw new ApiError('not_found');
    await leaveInstitution(tx, context.clock.now(), userId);
  });
  await closeChatsOfMember(context, userId);
}

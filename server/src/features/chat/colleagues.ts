import { and, desc, eq, gt, max, ne } from 'drizzle-orm';
import type { Queryable } from '../../platform/database/database';
import type { MemberViewer } from '../../platform/http/viewer';
import { users } from '../accounts/tables';
import { members } from '../institutions/tables';
import { conversations } from './tables';

export interface TalkingColleague {
  userId: string;
  displayName: string;
  lastMessageAt: string;
}

/** The caller checks that the viewer may see the seeker. */
export async function colleaguesTalkingTo(
  db: Queryable,
  { userId, membership: { institutionId } }: MemberViewer,
  seekerId: string,
): Promise<TalkingColleague[]> {
  const { employerId } = conversations;
  const lastMessageAt = max(conversations.lastMessageAt);
  const rows = await db
    .select({ userId: users.id, displayName: users.displayName, lastMessageAt })
    .from(conversations)
    .innerJoin(
      members,
      and(eq(members.userId, employerId), eq(members.institutionId, institutionId)),
    )
    .innerJoin(users, eq(users.id, employerId))
    .where(
      and(
        eq(conversations.seekerId, seekerId),
        eq(conversations.institutionId, institutionId),
        ne(employerId, userId),
        gt(conversations.lastSeq, 0),
      ),
    )
    .groupBy(users.id)
    .orderBy(desc(lastMessageAt));
  return rows as TalkingColleague[];
}

import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Queryable } from '../../platform/database/database';
import { found } from '../../platform/http/ApiError';
import type { Viewer } from '../../platform/http/viewer';
import { seekers } from '../seekers/tables';

/** Who is looking. A consultant inside a request looks as its institution's member would. */
export interface Onlooker<Id = string> {
  userId: Id;
  role: Viewer['role'];
  membership: { institutionId: Id; isVerified: boolean } | null;
}

/** Rule 3: she blocks the institution or works there. */
export function shutsOut(
  seekerId: SQLWrapper | string,
  institutionId: SQLWrapper | string,
): SQL<boolean> {
  return sql`(
    exists (select from blocks seen_block
      where seen_block.seeker_id = ${seekerId} and seen_block.institution_id = ${institutionId})
    or exists (select from members seen_member
      where seen_member.user_id = ${seekerId} and seen_member.institution_id = ${institutionId}))`;
}

/**
 * The one rule for every surface that shows a seeker, as a condition on the `seekers` table, which
 * the query must hold under that name. The first `when` that fits wins. docs/privacy.md lists them.
 */
export function seekerVisibleTo({
  userId,
  role,
  membership,
}: Onlooker<SQLWrapper | string>): SQL<boolean> {
  const her = sql`seekers.user_id`;
  const institutionId = membership?.institutionId ?? null;
  return sql`(case
    when ${her} = ${userId} then true
    when (select seen_user.deleted_at is not null from users seen_user where seen_user.id = ${her}) then false
    when ${institutionId ? shutsOut(her, institutionId) : sql`false`} then false
    when ${sql.raw(String(role === 'admin'))} and exists (select from reports seen_report
      where seen_report.subject_user_id = ${her} and seen_report.state = 'open'
        and seen_report.target_type <> 'job') then true
    when ${sql.raw(String(!membership?.isVerified))} then false
    when (select seen_user.suspended_at is not null from users seen_user where seen_user.id = ${her}) then false
    else seekers.visible
      or exists (select from applications seen_application
        where seen_application.seeker_id = ${her} and seen_application.institution_id = ${institutionId})
      or exists (select from conversations seen_chat
        where seen_chat.seeker_id = ${her} and seen_chat.institution_id = ${institutionId}
          and seen_chat.resume_sent_at > coalesce(seekers.hidden_at, '-infinity'))
  end)`;
}

/** Hidden, blocked and non-existent profiles give the same answer. */
export async function requireVisibleSeeker(
  db: Queryable,
  onlooker: Onlooker,
  seekerId: string,
): Promise<void> {
  const [seeker] = await db
    .select({ userId: seekers.userId })
    .from(seekers)
    .where(and(eq(seekers.userId, seekerId), seekerVisibleTo(onlooker)));
  found(seeker, 'profile_unavailable');
}

import { and, eq, isNotNull } from 'drizzle-orm';
import type { Queryable } from '../../platform/database/database';
import { reports, staffLog } from './tables';

/**
 * An institution answers for a member's jobs and chats after she is gone, and staff for what they
 * did to her account. Those rows stay, without her id. Call it before her row is removed.
 */
export async function forgetSubject(tx: Queryable, userId: string): Promise<void> {
  await tx
    .update(reports)
    .set({ subjectUserId: null })
    .where(and(eq(reports.subjectUserId, userId), isNotNull(reports.institutionId)));
  await tx.update(staffLog).set({ subjectUserId: null }).where(eq(staffLog.subjectUserId, userId));
}

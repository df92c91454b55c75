import type { StaffLogEntry, WaitingCounts } from '@art-jobs/contract/moderation/schemas';
import type { Page, PageQuery } from '@art-jobs/contract/paging';
import { and, desc, eq, isNull, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { found } from '../../platform/http/ApiError';
import { pastCursor, toPage } from '../../platform/http/cursor';
import type { Platform } from '../../platform/platform';
import { users } from '../accounts/tables';
import { staffLog } from './tables';

const actors = alias(users, 'actors');

export async function listStaffLog(
  { db }: Platform,
  { cursor, limit }: PageQuery,
): Promise<Page<StaffLogEntry>> {
  const rows = await db
    .select({
      id: staffLog.id,
      action: staffLog.action,
      actorName: actors.displayName,
      subject: sql<string | null>`coalesce(${staffLog.label}, ${users.displayName})`,
      createdAt: staffLog.createdAt,
    })
    .from(staffLog)
    .leftJoin(actors, and(eq(actors.id, staffLog.actorId), isNull(actors.deletedAt)))
    .leftJoin(users, and(eq(users.id, staffLog.subjectUserId), isNull(users.deletedAt)))
    .where(pastCursor(cursor, [staffLog.createdAt, staffLog.id]))
    .orderBy(desc(staffLog.createdAt), desc(staffLog.id))
    .limit(limit + 1);
  return toPage(rows, limit, ({ createdAt, id }) => [createdAt, id]);
}

/** A badge shows "99+", so counting stops at 100. */
export async function countWaiting({ db }: Platform): Promise<WaitingCounts> {
  const { rows } = await db.execute<WaitingCounts>(sql`select
    (select count(*)::int from (select from submissions where state = 'pending' limit 100) s) as institutions,
    (select count(*)::int from (select from reports where state = 'open' limit 100) r) as reports,
    (select count(*)::int from (select from tickets join users on users.id = tickets.user_id
      where state = 'open' and deleted_at is null limit 100) t) as tickets`);
  return found(rows[0]);
}

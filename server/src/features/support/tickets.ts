import type { Parsed } from '@art-jobs/contract/api';
import type { Page, PageQuery } from '@art-jobs/contract/paging';
import type { QueuedTicket, Ticket } from '@art-jobs/contract/support/schemas';
import { and, asc, desc, eq, getTableColumns, isNull } from 'drizzle-orm';
import { ApiError, found } from '../../platform/http/ApiError';
import { pastCursor, toPage } from '../../platform/http/cursor';
import type { Viewer } from '../../platform/http/viewer';
import type { Platform } from '../../platform/platform';
import { users } from '../accounts/tables';
import { logStaffAction } from '../moderation/logStaffAction';
import { tickets } from './tables';

export async function openTicket(
  { db, clock }: Platform,
  { userId }: Viewer,
  body: string,
): Promise<Ticket> {
  const [ticket] = await db
    .insert(tickets)
    .values({ userId, body, state: 'open', createdAt: clock.now().toISOString() })
    .returning();
  return found(ticket);
}

export async function listOwnTickets(
  { db }: Platform,
  { userId }: Viewer,
  { cursor, limit }: PageQuery,
): Promise<Page<Ticket>> {
  const rows = await db
    .select()
    .from(tickets)
    .where(and(eq(tickets.userId, userId), pastCursor(cursor, [tickets.createdAt, tickets.id])))
    .orderBy(desc(tickets.createdAt), desc(tickets.id))
    .limit(limit + 1);
  return toPage(rows, limit, ({ createdAt, id }) => [createdAt, id]);
}

export async function closeTicket(
  { db }: Platform,
  { userId }: Viewer,
  id: string,
): Promise<Ticket> {
  const [ticket] = await db
    .update(tickets)
    .set({ state: 'closed' })
    .where(and(eq(tickets.id, id), eq(tickets.userId, userId)))
    .returning();
  return found(ticket);
}

export async function listTicketQueue(
  { db }: Platform,
  { state, cursor, limit }: Parsed<'GET /admin/tickets', 'query'>,
): Promise<Page<QueuedTicket>> {
  const isWaiting = state === 'open';
  const direction = isWaiting ? asc : desc;
  const order = isWaiting ? 'oldestFirst' : 'newestFirst';
  const rows = await db
    .select({
      ...getTableColumns(tickets),
      author: { displayName: users.displayName, role: users.role },
    })
    .from(tickets)
    .innerJoin(users, and(eq(users.id, tickets.userId), isNull(users.deletedAt)))
    .where(
      and(eq(tickets.state, state), pastCursor(cursor, [tickets.createdAt, tickets.id], order)),
    )
    .orderBy(direction(tickets.createdAt), direction(tickets.id))
    .limit(limit + 1);
  return toPage(rows, limit, ({ createdAt, id }) => [createdAt, id]);
}

export function answerTicket(
  { db, clock }: Platform,
  admin: Viewer,
  id: string,
  reply: string,
): Promise<Ticket> {
  const now = clock.now();
  return db.transaction(async (tx) => {
    const [row] = await tx.select().from(tickets).where(eq(tickets.id, id)).for('update');
    const ticket = found(row);
    if (ticket.state === 'closed') throw new ApiError('ticket_closed');
    const answer = { state: 'answered', reply, repliedAt: now.toISOString() } as const;
    await tx.update(tickets).set(answer).where(eq(tickets.id, id));
    await logStaffAction(tx, now, admin, { action: 'answerTicket', subjectUserId: ticket.userId });
    return { ...ticket, ...answer };
  });
}

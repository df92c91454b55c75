import type { Message } from '@art-jobs/contract/chat/messages';
import type { HistoryQuery } from '@art-jobs/contract/chat/schemas';
import type { Page } from '@art-jobs/contract/paging';
import { and, between, eq, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Queryable } from '../../platform/database/database';
import { found } from '../../platform/http/ApiError';
import { decodeCursor, encodeCursor } from '../../platform/http/cursor';
import { takeSeat, type Seat } from './access';
import { messages } from './tables';

const { id, conversationId, seq, clientId, senderId, type, body, meta, sentAt } = messages;
export const messageColumns = {
  id,
  conversationId,
  seq,
  clientId,
  senderId,
  type,
  body,
  meta,
  sentAt,
};

export async function readMessages(db: Queryable, which: SQL | undefined): Promise<Message[]> {
  const rows = await db.select(messageColumns).from(messages).where(which).orderBy(seq);
  return rows as Message[];
}

/** A message with the caller's seat in its conversation. Under a lock it is read after the wait. */
export async function takeMessage(
  db: Queryable,
  userId: string,
  messageId: string,
  lock?: 'lock',
): Promise<{ seat: Seat; message: Message }> {
  const read = async (): Promise<Message> => found((await readMessages(db, eq(id, messageId)))[0]);
  const message = await read();
  const seat = await takeSeat(db, userId, message.conversationId, lock);
  return { seat, message: lock ? await read() : message };
}

const bounds = z.strictObject({
  afterSeq: z.int().min(0).optional(),
  beforeSeq: z.int().min(0).optional(),
});

/** `seq` has no gaps, so a page is a range that is known before it is read. */
export async function readHistory(
  db: Queryable,
  { id: seatId, lastSeq }: Seat,
  { cursor, limit, ...query }: HistoryQuery,
): Promise<Page<Message>> {
  const { afterSeq, beforeSeq } = cursor === undefined ? query : decodeCursor(cursor, bounds);
  const lowest = (afterSeq ?? 0) + 1;
  const highest = Math.min(lastSeq, (beforeSeq ?? Infinity) - 1);
  if (lowest > highest) return { items: [], nextCursor: null };

  const isForward = afterSeq !== undefined;
  const from = isForward ? lowest : Math.max(lowest, highest - limit + 1);
  const to = Math.min(highest, from + limit - 1);
  const rest = isForward
    ? to < highest && { afterSeq: to, beforeSeq }
    : from > lowest && { beforeSeq: from };
  return {
    items: await readMessages(db, and(eq(conversationId, seatId), between(seq, from, to))),
    nextCursor: rest ? encodeCursor(rest) : null,
  };
}

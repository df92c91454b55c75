import { sides } from '@art-jobs/contract/chat/vocabulary';
import { and, eq, gte, inArray, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Context } from '../../platform/feature';
import type { GapListener } from '../../platform/realtime/relay';
import type { Audience } from './announce';
import { readMessages } from './history';
import { conversations, messages, unreadTotals } from './tables';

function selectChanged({ db }: Context, userIds: string[], since: Date) {
  const seeker = alias(unreadTotals, 'seeker_total');
  const employer = alias(unreadTotals, 'employer_total');
  const { seekerId, employerId, changedAt } = conversations;
  const connected = sql`any (${sql.param(userIds)}::uuid[])`;
  return db
    .select({
      row: conversations,
      seeker: { total: seeker.total, version: seeker.version },
      employer: { total: employer.total, version: employer.version },
      seqBefore: sql<number>`coalesce((select seq from messages
        where conversation_id = conversations.id and sent_at < ${since.toISOString()}
        order by seq desc limit 1), 0)`,
    })
    .from(conversations)
    .leftJoin(seeker, eq(seeker.userId, seekerId))
    .leftJoin(employer, eq(employer.userId, employerId))
    .where(
      and(
        or(eq(seekerId, connected), eq(employerId, connected)),
        gte(changedAt, since.toISOString()),
      ),
    );
}

/**
 * Tells this process's sockets, from the database, what other processes committed while the relay
 * was down. The spans that it is asked about overlap, so it remembers what it told last time.
 */
export function createReplay(context: Context): GapListener {
  const { io } = context.realtime;
  const here = (...userIds: [string, ...string[]]): Audience => io.local.to(userIds);
  let told = new Map<string, { lastSeq: number; state: string }>();

  return async (since) => {
    const userIds = new Set([...io.sockets.sockets.values()].map((socket) => socket.data.userId));
    if (userIds.size === 0) return;
    const recent = (await selectChanged(context, [...userIds], since)).map((chat) => ({
      ...chat,
      state: JSON.stringify(chat.row),
    }));
    const untold = recent.filter(({ row, state }) => told.get(row.id)?.state !== state);

    const ranges = untold.map(({ row, seqBefore }) => ({
      id: row.id,
      after: Math.max(seqBefore, told.get(row.id)?.lastSeq ?? 0),
      last: row.lastSeq,
    }));
    const missedIds = sql`(select missed.id
      from json_to_recordset(${JSON.stringify(ranges)}::json) as span(id uuid, after int, last int)
      join messages missed on missed.conversation_id = span.id and missed.seq > after and missed.seq <= last)`;
    const rowOf = new Map(untold.map(({ row }) => [row.id, row]));
    for (const message of await readMessages(context.db, inArray(messages.id, missedIds))) {
      const { seekerId, employerId } = rowOf.get(message.conversationId)!;
      here(seekerId, employerId).emit('message.new', message);
    }

    for (const { row, ...totals } of untold) {
      const { id: conversationId, lastSeq } = row;
      const both = here(row.seekerId, row.employerId);
      for (const side of sides) {
        const userId = row[`${side}Id`];
        const readSeq = row[`${side}ReadSeq`];
        const count = side === 'seeker' ? row.unreadSeeker : row.unreadEmployer;
        const total = totals[side];
        if (readSeq > 0) both.emit('read', { conversationId, userId, seq: readSeq });
        if (total)
          here(userId).emit('unread.count', { conversationId, count, ...total, lastSeq, readSeq });
      }
      both.emit('conversation.changed', { conversationId });
    }
    told = new Map(recent.map(({ row, state }) => [row.id, { lastSeq: row.lastSeq, state }]));
  };
}

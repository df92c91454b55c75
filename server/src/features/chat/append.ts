import type { MessageAck, UnreadCount } from '@art-jobs/contract/chat/events';
import type { Message } from '@art-jobs/contract/chat/messages';
import { countsAsUnread } from '@art-jobs/contract/chat/rules';
import type { ErrorCode } from '@art-jobs/contract/errors';
import { fillPlaceholders, sql } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import type { Queryable } from '../../platform/database/database';
import { ApiError } from '../../platform/http/ApiError';
import { isoTime } from '../../platform/isoTime';
import type { Platform } from '../../platform/platform';
import { appendStatement } from './appendStatement';
import { countAppended, statementName } from './statementName';

export type Content<Each = Message> = Each extends Message
  ? Pick<Each, 'type' | 'body' | 'meta'>
  : never;
export type Draft = Pick<Message, 'conversationId' | 'senderId' | 'clientId'> & Content;

export interface Stored {
  kind: 'stored';
  message: Message;
  peerId: string;
  /** The peer's, if this message changed it. */
  unread: UnreadCount | null;
}

export interface Repeat {
  kind: 'repeat';
  ack: MessageAck;
  /** Null when the repeat names a conversation that is not the sender's. */
  peerId: string | null;
}

export type Appended = Stored | Repeat | { kind: 'refused'; error: ApiError };

type Head = [place: number, id: string, seq: number, sentAtSeconds: number, peerId: string];
type ResultRow = {
  stored: [...Head, peerUnread: number, peerReadSeq: number][] | null;
  others: [...Head, refusal: ErrorCode | null][] | null;
  totals: [userId: string, total: number, version: number][] | null;
};

const timeOf = (seconds: number): string => isoTime(Math.round(seconds * 1000));

function encode(drafts: Draft[]): string {
  return JSON.stringify(
    drafts.map((draft, place) => {
      const { conversationId, senderId, clientId, type, body, meta } = draft;
      const counts = countsAsUnread(draft);
      return { place, conversationId, senderId, clientId, type, body, meta, counts };
    }),
  );
}

function decode(drafts: Draft[], { stored, others, totals }: ResultRow): Appended[] {
  const results = new Array<Appended>(drafts.length);
  for (const [place, id, seq, seconds, peerId, refusal] of others ?? []) {
    const { clientId } = drafts[place]!;
    results[place] = refusal
      ? { kind: 'refused', error: new ApiError(refusal) }
      : { kind: 'repeat', ack: { clientId, id, sentAt: timeOf(seconds), seq }, peerId };
  }

  // The totals are those after the last message, so walking backwards gives each message its own.
  const totalOf = new Map(totals?.map(([userId, total, version]) => [userId, { total, version }]));
  const lastFirst = (stored ?? []).sort((a, b) => b[0] - a[0]);
  for (const [place, id, seq, seconds, peerId, count, readSeq] of lastFirst) {
    const draft = drafts[place]!;
    const { conversationId, clientId, senderId, type, body, meta } = draft;
    const sentAt = timeOf(seconds);
    const message = { id, conversationId, seq, clientId, senderId, type, body, meta, sentAt };
    const running = countsAsUnread(draft) ? totalOf.get(peerId) : undefined;
    const unread = running && {
      conversationId,
      count,
      total: running.total--,
      version: running.version--,
      lastSeq: seq,
      readSeq,
    };
    results[place] = {
      kind: 'stored',
      message: message as Message,
      peerId,
      unread: unread ?? null,
    };
  }
  return results;
}

const prepared = new PgDialect().sqlToQuery(
  appendStatement(sql.placeholder('drafts'), sql.placeholder('now')),
);

/** One statement and one commit for all the drafts. No two may share a sender and client id. */
export async function appendMessages(
  { pool, clock }: Pick<Platform, 'pool' | 'clock'>,
  drafts: Draft[],
): Promise<Appended[]> {
  countAppended(pool, drafts.length);
  const { rows } = await pool.query<ResultRow>({
    name: statementName(pool, 'append-messages'),
    text: prepared.sql,
    values: fillPlaceholders(prepared.params, {
      drafts: encode(drafts),
      now: clock.now().toISOString(),
    }),
  });
  return decode(drafts, rows[0]!);
}

/** The same inside a transaction that holds the conversation, where a refusal undoes it all. */
export async function appendWithin(tx: Queryable, now: Date, drafts: Draft[]): Promise<Stored[]> {
  const { rows } = await tx.execute<ResultRow>(appendStatement(encode(drafts), now.toISOString()));
  return decode(drafts, rows[0]!).map((result) => {
    if (result.kind === 'stored') return result;
    // A repeat here raced in through another conversation; the next try finds it.
    throw result.kind === 'refused' ? result.error : new ApiError('unavailable');
  });
}

export function ackOf(result: Stored | Repeat): MessageAck {
  if (result.kind === 'repeat') return result.ack;
  const { clientId, id, sentAt, seq } = result.message;
  return { clientId, id, sentAt, seq };
}

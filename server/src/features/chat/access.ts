import type { Side } from '@art-jobs/contract/chat/vocabulary';
import type { ErrorCode } from '@art-jobs/contract/errors';
import { and, eq, getTableColumns, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Queryable } from '../../platform/database/database';
import { ApiError, found } from '../../platform/http/ApiError';
import { seekerVisibleTo, type Onlooker } from '../visibility/visibility';
import { conversations, type ConversationRow } from './tables';

export type Pair = Pick<ConversationRow, 'seekerId' | 'employerId'>;

/** A conversation as one of its two people holds it. */
export interface Seat extends ConversationRow {
  userId: string;
  side: Side;
  /** Why this person cannot write, or null. */
  refusal: ErrorCode | null;
}

export function sideOf({ seekerId }: Pair, userId: string): Side {
  return seekerId === userId ? 'seeker' : 'employer';
}

export function peerOf({ seekerId, employerId }: Pair, userId: string): string {
  return seekerId === userId ? employerId : seekerId;
}

/** This and the next two are conditions on `conversations`, which the query must hold under that name. */
export function takesPart(userId: SQLWrapper | string): SQL<boolean> {
  return sql`${userId} in (conversations.seeker_id, conversations.employer_id)`;
}

// Without `offset 0`, PostgreSQL may hash every block there is for each batch of messages.
export const isBlocked = sql<boolean>`exists (select from blocks
  where blocks.seeker_id = conversations.seeker_id
    and blocks.institution_id = conversations.institution_id offset 0)`;

/** Until its first message a chat has not begun, and lasts only while the employer may see her. */
export function hasLapsedFor(onlooker: Onlooker<SQLWrapper | string>): SQL<boolean> {
  return sql`(conversations.last_seq = 0 and (select ${seekerVisibleTo(onlooker)}
    from seekers where seekers.user_id = conversations.seeker_id) is not true)`;
}

const itsEmployer: Onlooker<SQL> = {
  userId: sql`conversations.employer_id`,
  role: 'employer',
  // The institution's own standing has its own refusals.
  membership: { institutionId: sql`conversations.institution_id`, isVerified: true },
};

const worksThere = (column: string): SQL =>
  sql.raw(`(select members.institution_id from members where members.user_id = conversations.${column})
    is not distinct from conversations.institution_id`);

/**
 * The one rule for who may write: an error code, or null. It reads the facts themselves, so a block
 * or a departure holds in every process from the moment it commits.
 */
export function writeRefusal(userId: SQLWrapper | string): SQL<ErrorCode | null> {
  const isPresent = (column: string): SQL =>
    sql`(select writer.deleted_at is null and (writer.suspended_at is null or writer.id <> ${userId})
      from users writer where writer.id = conversations.${sql.raw(column)}) is true`;
  return sql`(case
    when conversations.seeker_closed or conversations.employer_closed
      or not (${isPresent('seeker_id')}) or not (${isPresent('employer_id')})
      or not (${worksThere('employer_id')}) or ${worksThere('seeker_id')} then 'conversation_closed'
    when conversations.seeker_id = ${userId} then null
    when ${isBlocked} or ${hasLapsedFor(itsEmployer)} then 'conversation_closed'
    else (select case
        when sender_home.suspended_at is not null then 'institution_suspended'
        when sender_home.verify_state <> 'approved' then 'not_verified'
      end from institutions sender_home where sender_home.id = conversations.institution_id)
  end)`;
}

/** To an outsider the conversation does not exist. `lock` holds it for the rest of a transaction. */
export async function takeSeat(
  db: Queryable,
  userId: string,
  conversationId: string,
  lock?: 'lock',
): Promise<Seat> {
  const query = db
    .select({ ...getTableColumns(conversations), refusal: writeRefusal(userId) })
    .from(conversations)
    .where(and(eq(conversations.id, conversationId), takesPart(userId)));
  const row = found((await (lock ? query.for('no key update') : query))[0]);
  return { ...row, userId, side: sideOf(row, userId) };
}

export function requireWritable({ refusal }: Seat): void {
  if (refusal) throw new ApiError(refusal);
}

export function haveBothWritten({ seekerSent, employerSent }: ConversationRow): boolean {
  return seekerSent > 0 && employerSent > 0;
}

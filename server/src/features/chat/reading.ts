import type { UnreadCount } from '@art-jobs/contract/chat/events';
import type { ReadMark } from '@art-jobs/contract/chat/messages';
import type { UnreadTotal } from '@art-jobs/contract/chat/schemas';
import { eq } from 'drizzle-orm';
import type { Queryable } from '../../platform/database/database';
import type { Context } from '../../platform/feature';
import { found } from '../../platform/http/ApiError';
import { devicesOf } from './announce';
import { statementName } from './statementName';
import { unreadTotals } from './tables';

interface ReadRow {
  peerId: string;
  /** Null when the position did not move. */
  unread: UnreadCount | null;
}

// `target` is read without the lock, so it is a message that this statement's snapshot holds.
const MARK_READ = `
    with seat as (
      select id, seeker_id = $2 as is_seeker, least($3::float8, last_seq)::int as seq,
        case when seeker_id = $2 then employer_id else seeker_id end as peer_id
      from conversations where id = $1 and $2 in (seeker_id, employer_id)
    ),
    target as (
      select seq, is_seeker, (select case when is_seeker then employer_sent else seeker_sent end
        from messages where conversation_id = $1 and messages.seq = seat.seq) as peer_sent
      from seat
    ),
    moved as materialized (
      select seq, is_seeker, last_seq,
        case when is_seeker then unread_seeker else unread_employer end as was,
        case when is_seeker then employer_sent else seeker_sent end - peer_sent as count
      from conversations, target
      where id = $1 and seq > case when is_seeker then seeker_read_seq else employer_read_seq end
      for no key update of conversations
    ),
    advanced as (
      update conversations set
        changed_at = greatest(changed_at, $4),
        seeker_read_seq = case when is_seeker then seq else seeker_read_seq end,
        employer_read_seq = case when is_seeker then employer_read_seq else seq end,
        unread_seeker = case when is_seeker then count else unread_seeker end,
        unread_employer = case when is_seeker then unread_employer else count end
      from moved where id = $1
    ),
    totalled as (
      insert into unread_totals (user_id, total, version) select $2, count - was, 1 from moved
      on conflict (user_id) do update set
        total = unread_totals.total + excluded.total, version = unread_totals.version + 1
      returning *
    )
    select peer_id as "peerId",
      (select json_build_object('conversationId', seat.id, 'count', count, 'total', total,
          'version', version, 'lastSeq', last_seq, 'readSeq', moved.seq)
        from moved, totalled) as unread
    from seat`;

/** The position only moves forward, and anything past the end means the last message. */
export async function markRead(
  context: Context,
  userId: string,
  { conversationId, seq }: ReadMark,
): Promise<void> {
  const values = [conversationId, userId, seq, context.clock.now().toISOString()];
  const name = statementName(context.pool, 'mark-read');
  const { rows } = await context.pool.query<ReadRow>({ name, text: MARK_READ, values });
  const { peerId, unread } = found(rows[0]);
  if (!unread) return;
  devicesOf(context, userId, peerId).emit('read', { conversationId, userId, seq: unread.readSeq });
  devicesOf(context, userId).emit('unread.count', unread);
}

export async function readUnreadTotal(db: Queryable, userId: string): Promise<UnreadTotal> {
  const [row] = await db
    .select({ total: unreadTotals.total, version: unreadTotals.version })
    .from(unreadTotals)
    .where(eq(unreadTotals.userId, userId));
  return row ?? { total: 0, version: 0 };
}

import type { Conversation, InboxQuery } from '@art-jobs/contract/chat/schemas';
import { otherSide } from '@art-jobs/contract/chat/rules';
import type { Side } from '@art-jobs/contract/chat/vocabulary';
import { id } from '@art-jobs/contract/fields';
import type { Page } from '@art-jobs/contract/paging';
import { searchWords } from '@art-jobs/contract/typed';
import { and, desc, eq, gt, not, sql, type SQL } from 'drizzle-orm';
import { containing } from '../../platform/database/like';
import { z } from 'zod';
import type { Context } from '../../platform/feature';
import { cursorTime, decodeCursor, toPage } from '../../platform/http/cursor';
import type { Viewer } from '../../platform/http/viewer';
import { hasLapsedFor } from './access';
import { describeConversations } from './describe';
import { conversations } from './tables';

const position = z.tuple([z.boolean(), cursorTime, id]);

function mentionsAll(side: Side, words: string[]): SQL {
  const names = sql`lower(normalize(concat_ws(' ',
    (select display_name from users
      where users.id = ${conversations[`${otherSide(side)}Id`]} and users.deleted_at is null),
    (select name from institutions where institutions.id = conversations.institution_id),
    (select title from jobs where jobs.id = conversations.job_id)), nfkc))`;
  return sql`${names} like all (${sql.param(words.map(containing))}::text[])`;
}

function passesFilters(
  side: Side,
  now: Date,
  { filter, jobId, q = '' }: InboxQuery,
): SQL | undefined {
  const unread = side === 'seeker' ? conversations.unreadSeeker : conversations.unreadEmployer;
  const words = searchWords(q);
  return and(
    // Whoever opens a chat and writes nothing has not contacted anyone.
    sql`(last_seq > 0 or started_by = ${side})`,
    filter === 'unread' ? gt(unread, 0) : undefined,
    filter === 'interview'
      ? sql`conversations.id in (select conversation_id from interviews
          where interviews.${sql.raw(side)}_id = ${conversations[`${side}Id`]} and at > ${now.toISOString()})`
      : undefined,
    jobId ? eq(conversations.jobId, jobId) : undefined,
    words.length > 0 ? mentionsAll(side, words) : undefined,
  );
}

/** Reads one page from each side's index and merges them, so the size of the inbox does not matter. */
export async function listInbox(
  context: Context,
  viewer: Viewer,
  query: InboxQuery,
): Promise<Page<Conversation>> {
  const { cursor, limit } = query;
  const past = cursor === undefined ? undefined : decodeCursor(cursor, position);
  const { id: rowId, lastMessageAt: at } = conversations;
  const pageAs = (side: Side) => {
    const pinned = conversations[`${side}Pinned`];
    return context.db
      .select({ pinned: sql<boolean>`${pinned}`.as('pinned'), at, id: rowId })
      .from(conversations)
      .where(
        and(
          eq(conversations[`${side}Id`], viewer.userId),
          past && sql`(${pinned}, ${at}, ${rowId}) < (${past[0]}, ${past[1]}, ${past[2]})`,
          passesFilters(side, context.clock.now(), query),
          side === 'employer' ? not(hasLapsedFor(viewer)) : undefined,
        ),
      )
      .orderBy(desc(pinned), desc(at), desc(rowId))
      .limit(limit + 1);
  };
  const rows = await pageAs('seeker')
    .unionAll(pageAs('employer'))
    .orderBy(sql`1 desc, 2 desc, 3 desc`)
    .limit(limit + 1);

  const { items, nextCursor } = toPage(rows, limit, (last) => [last.pinned, last.at, last.id]);
  const described = await describeConversations(
    context,
    viewer,
    items.map((row) => row.id),
  );
  return { items: items.flatMap((row) => described.get(row.id) ?? []), nextCursor };
}

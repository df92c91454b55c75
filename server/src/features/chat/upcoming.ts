import type { MessageOf } from '@art-jobs/contract/chat/messages';
import type { Interview } from '@art-jobs/contract/chat/schemas';
import type { Page, PageQuery } from '@art-jobs/contract/paging';
import { addHours } from 'date-fns/addHours';
import { and, eq, gt, or } from 'drizzle-orm';
import createCalendar, { ICalEventStatus } from 'ical-generator';
import type { Context } from '../../platform/feature';
import { ApiError } from '../../platform/http/ApiError';
import { pastCursor, toPage } from '../../platform/http/cursor';
import type { Viewer } from '../../platform/http/viewer';
import { describeConversations, readConversation } from './describe';
import { takeMessage } from './history';
import { interviews, messages } from './tables';

export async function listInterviews(
  context: Context,
  viewer: Viewer,
  { cursor, limit }: PageQuery,
): Promise<Page<Interview>> {
  const { messageId, conversationId, seekerId, employerId, at } = interviews;
  const rows = await context.db
    .select({ id: messageId, conversationId, at, meta: messages.meta })
    .from(interviews)
    .innerJoin(messages, eq(messages.id, messageId))
    .where(
      and(
        or(eq(seekerId, viewer.userId), eq(employerId, viewer.userId)),
        gt(at, context.clock.now().toISOString()),
        pastCursor(cursor, [at, messageId], 'oldestFirst'),
      ),
    )
    .orderBy(at, messageId)
    .limit(limit + 1);
  const { items, nextCursor } = toPage(rows, limit, (last) => [last.at, last.id]);
  const chats = await describeConversations(
    context,
    viewer,
    items.map((row) => row.conversationId),
  );
  return {
    items: items.map(({ meta, ...row }) => {
      const { side, peer, institution, job } = chats.get(row.conversationId)!;
      return {
        ...row,
        ...(meta as Pick<Interview, 'place' | 'state'>),
        side,
        peer,
        institution,
        job,
      };
    }),
    nextCursor,
  };
}

/** A calendar that imports the file again takes the version with the higher sequence. */
function standingOf({ state }: MessageOf<'invite'>['meta']): {
  status: ICalEventStatus;
  sequence: number;
} {
  if (state === 'pending') return { status: ICalEventStatus.TENTATIVE, sequence: 0 };
  if (state === 'accepted') return { status: ICalEventStatus.CONFIRMED, sequence: 1 };
  return { status: ICalEventStatus.CANCELLED, sequence: 2 };
}

export async function writeCalendar(
  context: Context,
  viewer: Viewer,
  messageId: string,
): Promise<string> {
  const { message } = await takeMessage(context.db, viewer.userId, messageId);
  if (message.type !== 'invite') throw new ApiError('not_found');
  const { peer, institution, job } = await readConversation(
    context,
    viewer,
    message.conversationId,
  );
  const start = new Date(message.meta.at);
  const calendar = createCalendar({ prodId: { company: 'Art Jobs', product: 'Interviews' } });
  calendar.createEvent({
    id: message.id,
    stamp: context.clock.now(),
    start,
    end: addHours(start, 1),
    summary: ['面试 Interview', job?.title, institution.name, peer.displayName]
      .filter(Boolean)
      .join(' · '),
    location: message.meta.place,
    ...standingOf(message.meta),
  });
  return `${calendar.toString()}\r\n`;
}

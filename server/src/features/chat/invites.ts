import type { MessageOf, ParsedSend } from '@art-jobs/contract/chat/messages';
import { and, eq, gt, inArray } from 'drizzle-orm';
import type { Queryable } from '../../platform/database/database';
import { ApiError, invalid } from '../../platform/http/ApiError';
import { moveToInterview } from '../applications/moves';
import type { Seat } from './access';
import { amend } from './amend';
import type { Draft } from './append';
import { readMessages } from './history';
import type { Prepared } from './sendMessage';
import { interviews, messages } from './tables';

/** The pending and accepted invites whose time is still ahead. */
export async function invitesAhead(
  db: Queryable,
  now: Date,
  conversationId: string,
): Promise<MessageOf<'invite'>[]> {
  const ahead = db
    .select({ id: interviews.messageId })
    .from(interviews)
    .where(
      and(eq(interviews.conversationId, conversationId), gt(interviews.at, now.toISOString())),
    );
  return (await readMessages(db, inArray(messages.id, ahead))) as MessageOf<'invite'>[];
}

export async function prepareInvite(
  tx: Queryable,
  now: Date,
  seat: Seat,
  { at, place, replaces }: Extract<ParsedSend, { type: 'invite' }>['meta'],
): Promise<Prepared> {
  if (seat.side !== 'employer') throw new ApiError('employer_only');
  if (new Date(at) <= now) throw invalid({ 'meta.at': { code: 'notFuture' } });

  const events: Draft[] = [];
  for (const invite of await invitesAhead(tx, now, seat.id)) {
    if (invite.meta.state === 'pending' || invite.id === replaces)
      events.push((await amend(tx, seat.userId, invite, 'replaced')).event);
  }
  const { id: conversationId, seekerId, employerId, jobId } = seat;
  return {
    content: { type: 'invite', body: '', meta: { at, place, state: 'pending' } },
    events,
    movedApplications: await moveToInterview(tx, now, { seekerId, jobId }),
    record: ({ id: messageId }) =>
      tx.insert(interviews).values({ messageId, conversationId, seekerId, employerId, at }),
  };
}

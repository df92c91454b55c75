import { and, eq, gt, inArray, or, type SQL } from 'drizzle-orm';
import type { Context } from '../../platform/feature';
import { members } from '../institutions/tables';
import { takeSeat, takesPart } from './access';
import { amend } from './amend';
import { announceMessage, devicesOf } from './announce';
import { appendWithin, type Draft } from './append';
import { invitesAhead } from './invites';
import { contactDetails, conversations, interviews } from './tables';

// Who may write follows from `writeRefusal` alone. These tell the devices, after the change commits.

async function announceChanged(context: Context, which: SQL | undefined): Promise<void> {
  const { id, seekerId, employerId } = conversations;
  const inLockOrder = context.db
    .select({ id })
    .from(conversations)
    .where(which)
    .orderBy(id)
    .for('no key update');
  const changed = await context.db
    .update(conversations)
    .set({ changedAt: context.clock.now().toISOString() })
    .where(inArray(id, inLockOrder))
    .returning({ id, seekerId, employerId });
  for (const row of changed) {
    devicesOf(context, row.seekerId, row.employerId).emit('conversation.changed', {
      conversationId: row.id,
    });
  }
}

async function callOffInterviews(
  context: Context,
  userId: string,
  which: SQL | undefined,
): Promise<void> {
  const now = context.clock.now();
  const affected = await context.db
    .selectDistinct({ id: interviews.conversationId })
    .from(interviews)
    .where(and(which, gt(interviews.at, now.toISOString())));
  for (const { id } of affected) {
    const stored = await context.db.transaction(async (tx) => {
      await takeSeat(tx, userId, id, 'lock');
      const events: Draft[] = [];
      for (const invite of await invitesAhead(tx, now, id))
        events.push((await amend(tx, userId, invite, 'cancelled')).event);
      return appendWithin(tx, now, events);
    });
    for (const event of stored) announceMessage(context, event);
  }
}

/** For a block and for an unblock. */
export function announceBlock(
  context: Context,
  seekerId: string,
  institutionId: string,
): Promise<void> {
  return announceChanged(
    context,
    and(eq(conversations.seekerId, seekerId), eq(conversations.institutionId, institutionId)),
  );
}

/** For a suspension and for its end. Only the members' side of their chats changes. */
export async function announceSuspension(context: Context, institutionId: string): Promise<void> {
  const staff = await context.db
    .select({ userId: members.userId })
    .from(members)
    .where(eq(members.institutionId, institutionId));
  for (const { userId } of staff)
    devicesOf(context, userId).emit('conversation.changed', { conversationId: null });
}

export async function closeChatsOfMember(context: Context, userId: string): Promise<void> {
  await callOffInterviews(context, userId, eq(interviews.employerId, userId));
  await announceChanged(context, eq(conversations.employerId, userId));
}

/** For a deleted account, in both of its roles. */
export async function closeChatsOfUser(context: Context, userId: string): Promise<void> {
  await context.db.delete(contactDetails).where(eq(contactDetails.userId, userId));
  await callOffInterviews(
    context,
    userId,
    or(eq(interviews.seekerId, userId), eq(interviews.employerId, userId)),
  );
  await announceChanged(context, takesPart(userId));
}

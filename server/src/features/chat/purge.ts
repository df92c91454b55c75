import { and, eq, inArray, or, sql } from 'drizzle-orm';
import type { Queryable } from '../../platform/database/database';
import { takesPart } from './access';
import { contactDetails, conversations, interviews, messages, unreadTotals } from './tables';

/**
 * Leaves the other side the text of each chat. Images and résumé cards go, and so does a chat that
 * nobody is left to read. Call it before the user's row and uploads are removed.
 */
export async function purgeChatsOf(tx: Queryable, userId: string): Promise<void> {
  const { id } = conversations;
  const own = tx.select({ id }).from(conversations).where(takesPart(userId));
  await tx.select({ id }).from(conversations).where(takesPart(userId)).orderBy(id).for('update');

  const requests = tx
    .select({ id: messages.id })
    .from(messages)
    .where(and(inArray(messages.conversationId, own), sql`type = 'contact'`));
  await tx.delete(contactDetails).where(inArray(contactDetails.messageId, requests));
  await tx
    .delete(interviews)
    .where(or(eq(interviews.seekerId, userId), eq(interviews.employerId, userId)));
  await tx
    .update(messages)
    .set({ type: 'text', meta: { removed: true } })
    .where(
      and(
        inArray(messages.conversationId, own),
        eq(messages.senderId, userId),
        sql`type in ('image', 'resume')`,
      ),
    );

  const hasNoReader = sql`(last_seq = 0 or not exists (select from users
    where users.id in (conversations.seeker_id, conversations.employer_id) and users.id <> ${userId}))`;
  const abandoned = and(takesPart(userId), hasNoReader);
  await tx
    .delete(messages)
    .where(
      inArray(messages.conversationId, tx.select({ id }).from(conversations).where(abandoned)),
    );
  await tx.delete(conversations).where(abandoned);
  await tx.delete(unreadTotals).where(eq(unreadTotals.userId, userId));
}

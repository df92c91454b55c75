import { and, eq, inArray } from 'drizzle-orm';
import type { Queryable } from '../../platform/database/database';
import { takesPart } from './access';
import { readMessages } from './history';
import { readQuickReplies } from './preferences';
import { contactDetails, conversations, devices, messages } from './tables';

/** What the user wrote and saved. The other side's words are theirs. */
export async function exportChatsOf(
  db: Queryable,
  userId: string,
): Promise<Record<string, unknown>> {
  const { id, seekerId, employerId, institutionId, jobId, createdAt } = conversations;
  const own = db.select({ id }).from(conversations).where(takesPart(userId));
  return {
    conversations: await db
      .select({ id, seekerId, employerId, institutionId, jobId, createdAt })
      .from(conversations)
      .where(takesPart(userId)),
    messages: await readMessages(
      db,
      and(inArray(messages.conversationId, own), eq(messages.senderId, userId)),
    ),
    contactDetails: await db.select().from(contactDetails).where(eq(contactDetails.userId, userId)),
    quickReplies: await readQuickReplies(db, userId),
    devices: await db
      .select({ token: devices.token, platform: devices.platform })
      .from(devices)
      .where(eq(devices.userId, userId)),
  };
}

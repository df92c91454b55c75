import { recallRefusal } from '@art-jobs/contract/chat/rules';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../platform/feature';
import { ApiError } from '../../platform/http/ApiError';
import { removeMedia } from '../media/removal';
import { amend } from './amend';
import { announceMessage } from './announce';
import { appendWithin } from './append';
import { takeMessage } from './history';
import { conversations } from './tables';

const lastResumeAt = sql`(select sent_at from messages
  where conversation_id = conversations.id and type = 'resume' order by seq desc limit 1)`;

/** Repeating a recall, as after a lost reply, changes nothing. */
export async function recall(context: Context, userId: string, messageId: string): Promise<void> {
  const now = context.clock.now();
  const { message, stored } = await context.db.transaction(async (tx) => {
    const { seat, message } = await takeMessage(tx, userId, messageId, 'lock');
    const refusal = recallRefusal(message, userId, now);
    if (refusal === 'not_recallable' && 'recalled' in message.meta) return { message, stored: [] };
    if (refusal) throw new ApiError(refusal);
    const { event } = await amend(tx, userId, message, 'recalled');
    if (message.type === 'resume') {
      await tx
        .update(conversations)
        .set({ resumeSentAt: lastResumeAt })
        .where(eq(conversations.id, seat.id));
    }
    return { message, stored: await appendWithin(tx, now, [event]) };
  });
  for (const event of stored) announceMessage(context, event);
  if (message.type === 'image') await removeMedia(context, [message.meta.mediaPath]);
}

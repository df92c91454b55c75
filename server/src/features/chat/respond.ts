import type { Message, MessageResponse } from '@art-jobs/contract/chat/messages';
import { answerRefusal, outcomeOf } from '@art-jobs/contract/chat/rules';
import type { Context } from '../../platform/feature';
import { ApiError } from '../../platform/http/ApiError';
import { requireWritable } from './access';
import { amend } from './amend';
import { announceMessage } from './announce';
import { appendWithin } from './append';
import { giveContact } from './contacts';
import { takeMessage } from './history';

/** Repeating an answer, as after a lost reply, changes nothing. */
export async function respondTo(
  context: Context,
  userId: string,
  messageId: string,
  { answer, value }: MessageResponse,
): Promise<Message> {
  const now = context.clock.now();
  const outcome = outcomeOf[answer];
  const { amended, stored } = await context.db.transaction(async (tx) => {
    const { seat, message } = await takeMessage(tx, userId, messageId, 'lock');
    const refusal = answerRefusal(message, userId, answer, now);
    if (refusal === 'already_answered' && 'state' in message.meta && message.meta.state === outcome)
      return { amended: message, stored: [] };
    if (refusal) throw new ApiError(refusal);
    // Declining and cancelling stay possible in a closed chat: nobody should travel for nothing.
    if (answer === 'accept') requireWritable(seat);
    if (answer === 'accept' && message.type === 'contact')
      await giveContact(tx, userId, message, value);
    const { amended, event } = await amend(tx, userId, message, outcome);
    return { amended, stored: await appendWithin(tx, now, [event]) };
  });
  for (const event of stored) announceMessage(context, event);
  return amended;
}

import { randomUUID } from 'node:crypto';
import type { Message, MessageOf } from '@art-jobs/contract/chat/messages';
import { applyEvent } from '@art-jobs/contract/chat/rules';
import { eq } from 'drizzle-orm';
import type { Queryable } from '../../platform/database/database';
import type { Draft } from './append';
import { contactDetails, interviews, messages } from './tables';

/**
 * Changes a message of a locked conversation. The caller appends the event that is returned, which
 * is how devices that catch up by `seq` learn of the change.
 */
export async function amend(
  tx: Queryable,
  senderId: string,
  target: Message,
  kind: MessageOf<'event'>['meta']['kind'],
): Promise<{ amended: Message; event: Draft }> {
  const { id, conversationId } = target;
  const change = { kind, targetId: id, targetSeq: target.seq, targetType: target.type };
  const amended = applyEvent(target, change);
  const { type, body, meta } = amended;
  await tx.update(messages).set({ type, body, meta }).where(eq(messages.id, id));
  if (kind !== 'accepted' && target.type === 'invite')
    await tx.delete(interviews).where(eq(interviews.messageId, id));
  if (kind !== 'accepted' && target.type === 'contact')
    await tx.delete(contactDetails).where(eq(contactDetails.messageId, id));
  return {
    amended,
    event: {
      conversationId,
      senderId,
      clientId: randomUUID(),
      type: 'event',
      body: '',
      meta: change,
    },
  };
}

import type { ConversationChange, Device, QuickReplies } from '@art-jobs/contract/chat/schemas';
import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../../platform/database/database';
import type { Context } from '../../platform/feature';
import type { Viewer } from '../../platform/http/viewer';
import { peerOf, takeSeat } from './access';
import { devicesOf } from './announce';
import { conversations, devices, savedReplies } from './tables';

export async function changeConversation(
  context: Context,
  userId: string,
  conversationId: string,
  { pinned, muted, closed }: ConversationChange,
): Promise<void> {
  const seat = await takeSeat(context.db, userId, conversationId);
  const own =
    seat.side === 'seeker'
      ? { seekerPinned: pinned, seekerMuted: muted, seekerClosed: closed }
      : { employerPinned: pinned, employerMuted: muted, employerClosed: closed };
  await context.db
    .update(conversations)
    .set({ ...own, changedAt: context.clock.now().toISOString() })
    .where(eq(conversations.id, conversationId));
  const others = closed === undefined ? [] : [peerOf(seat, userId)];
  devicesOf(context, userId, ...others).emit('conversation.changed', { conversationId });
}

const replyColumns = { seeker: savedReplies.seeker, employer: savedReplies.employer };

export async function readQuickReplies(db: Queryable, userId: string): Promise<QuickReplies> {
  const [saved] = await db
    .select(replyColumns)
    .from(savedReplies)
    .where(eq(savedReplies.userId, userId));
  return saved ?? { seeker: null, employer: null };
}

export async function changeQuickReplies(
  db: Queryable,
  userId: string,
  change: Partial<QuickReplies>,
): Promise<QuickReplies> {
  const [saved] = await db
    .insert(savedReplies)
    .values({ userId, ...change })
    .onConflictDoUpdate({ target: savedReplies.userId, set: { userId, ...change } })
    .returning(replyColumns);
  return saved!;
}

/** A phone's token follows whoever signed in on it last. */
export async function registerDevice(
  db: Queryable,
  { userId, sessionId }: Viewer,
  device: Device,
): Promise<void> {
  await db.delete(devices).where(eq(devices.token, device.token));
  await db
    .insert(devices)
    .values({ sessionId, userId, ...device })
    .onConflictDoUpdate({ target: devices.sessionId, set: device });
}

export async function forgetDevice(db: Queryable, userId: string, token: string): Promise<void> {
  await db.delete(devices).where(and(eq(devices.token, token), eq(devices.userId, userId)));
}

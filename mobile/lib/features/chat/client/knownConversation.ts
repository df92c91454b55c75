import type { UnreadCount } from '@art-jobs/contract/chat/events';
import type { Message } from '@art-jobs/contract/chat/messages';
import { isStaleCount } from '@art-jobs/contract/chat/rules';
import type { Conversation } from '@art-jobs/contract/chat/schemas';

type Count = Pick<UnreadCount, 'count' | 'lastSeq' | 'readSeq'>;

/**
 * A conversation as this device knows it. Its `readSeq` and `unread` include what was read here
 * a moment ago; `counted` is the server's last word. Positions only rise, so reports may come in
 * any order.
 */
export interface KnownConversation extends Conversation {
  counted: Count;
}

export function withReadSeq(known: KnownConversation, seq: number): KnownConversation {
  const { counted } = known;
  const readSeq = Math.max(seq, known.readSeq, counted.readSeq);
  const unread = Math.min(counted.count, Math.max(0, counted.lastSeq - readSeq));
  return { ...known, readSeq, unread };
}

export function withCount(known: KnownConversation, report: Count): KnownConversation {
  if (isStaleCount(report, known.counted)) return known;
  const { count, lastSeq, readSeq } = report;
  const counted = { count, lastSeq, readSeq };
  return withReadSeq({ ...known, counted, lastSeq: Math.max(known.lastSeq, lastSeq) }, readSeq);
}

export function withMessage(known: KnownConversation, message: Message | null): KnownConversation {
  const last = known.lastMessage;
  if (!message || (last && last.seq >= message.seq)) return known;
  const lastSeq = Math.max(known.lastSeq, message.seq);
  return { ...known, lastSeq, lastMessage: message, lastMessageAt: message.sentAt };
}

export function withPeerReadSeq(known: KnownConversation, seq: number): KnownConversation {
  return seq > known.peerReadSeq ? { ...known, peerReadSeq: seq } : known;
}

/** Takes a fetched record's details, and from either side whichever positions are further. */
export function withFetched(
  known: KnownConversation | undefined,
  fetched: Conversation,
): KnownConversation {
  const { unread: count, lastSeq, readSeq } = fetched;
  const fresh = { ...fetched, counted: { count, lastSeq, readSeq } };
  if (!known) return fresh;
  const merged = withCount(withMessage(fresh, known.lastMessage), known.counted);
  return withReadSeq(withPeerReadSeq(merged, known.peerReadSeq), known.readSeq);
}

/** Pinned first, then by last message. */
export function inboxOrder(a: Conversation, b: Conversation): number {
  if (a.pinned !== b.pinned) return a.pinned ? -1 : 1;
  if (a.lastMessageAt !== b.lastMessageAt) return a.lastMessageAt < b.lastMessageAt ? 1 : -1;
  return a.id < b.id ? 1 : -1;
}

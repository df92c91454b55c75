import type { ErrorCode } from '../errors';
import { limits } from '../limits';
import type { Message, MessageOf } from './messages';
import type { Answer, InviteState, Outcome, Side } from './vocabulary';

/** Send `typing` at most this often, and stop showing it after `showMs` without another. */
export const typingTimes = { repeatMs: 3000, showMs: 5000 };

export const outcomeOf = {
  accept: 'accepted',
  decline: 'declined',
  cancel: 'cancelled',
} as const satisfies Record<Answer, Outcome>;

export function otherSide(side: Side): Side {
  return side === 'seeker' ? 'employer' : 'seeker';
}

type Content<Each = Message> = Each extends Message ? Pick<Each, 'type' | 'meta'> : never;

/** Unread is the number of the other side's messages past the read position that pass this test. */
export function countsAsUnread(message: Content): boolean {
  return message.type !== 'event' || !['recalled', 'replaced'].includes(message.meta.kind);
}

interface ReadPosition {
  lastSeq: number;
  readSeq: number;
}

/** Both figures only rise, so their sum orders two reports of a conversation's unread count. */
export function isStaleCount(report: ReadPosition, known: ReadPosition): boolean {
  return report.lastSeq + report.readSeq < known.lastSeq + known.readSeq;
}

export function inviteState({ at, state }: MessageOf<'invite'>['meta'], now: Date): InviteState {
  return state === 'pending' && new Date(at) <= now ? 'expired' : state;
}

/** The target of an event, as it is after that event. Applying one twice changes nothing. */
export function applyEvent(target: Message, { kind }: MessageOf<'event'>['meta']): Message {
  if (kind === 'recalled') return { ...target, type: 'text', body: '', meta: { recalled: true } };
  if (target.type !== 'invite' && target.type !== 'contact') return target;
  // An accepted invite may still be cancelled or replaced, and those are final.
  if (target.meta.state !== 'pending' && target.meta.state !== 'accepted') return target;
  return { ...target, meta: { ...target.meta, state: kind } } as Message;
}

/** Why this participant may not give this answer now, or null. */
export function answerRefusal(
  message: Message,
  userId: string,
  answer: Answer,
  now: Date,
): ErrorCode | null {
  if (message.type !== 'invite' && message.type !== 'contact') return 'not_answerable';
  const isSender = message.senderId === userId;
  if (answer === 'cancel' && !isSender) return 'sender_only';
  if (answer !== 'cancel' && isSender) return 'recipient_only';
  const { state } = message.meta;
  const isCalledOff = message.type === 'invite' && state === 'accepted' && answer === 'cancel';
  if (state !== 'pending' && !isCalledOff) return 'already_answered';
  return message.type === 'invite' && new Date(message.meta.at) <= now ? 'invite_expired' : null;
}

/** Why this participant may not recall the message now, or null. */
export function recallRefusal(message: Message, userId: string, now: Date): ErrorCode | null {
  if (message.senderId !== userId) return 'sender_only';
  const isAnswered = 'state' in message.meta && message.meta.state !== 'pending';
  const isErased = message.type === 'text' && message.body === '';
  if (message.type === 'event' || isAnswered || isErased) return 'not_recallable';
  const ageMs = now.getTime() - new Date(message.sentAt).getTime();
  return ageMs > limits.recallSeconds * 1000 ? 'recall_too_late' : null;
}

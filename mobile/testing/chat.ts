import { randomUUID } from 'node:crypto';
import type { Profile } from '@art-jobs/contract/accounts/schemas';
import type { Message } from '@art-jobs/contract/chat/messages';
import type { Conversation } from '@art-jobs/contract/chat/schemas';
import type { Page } from '@art-jobs/contract/paging';
import { employer, seeker } from './accounts';

export const CONVERSATION_ID = '00000000-0000-4000-8000-0000000000c1';

export const pianoJob = {
  id: '00000000-0000-4000-8000-0000000000b1',
  title: 'Piano teacher',
  type: 'fullTime',
  city: '510100',
  salaryMin: 8000,
  salaryMax: 12_000,
  state: 'open',
} as const;

/** A text, unless `rest` says otherwise. */
export function messageFrom(
  sender: Profile,
  seq: number,
  rest: string | Partial<Message>,
): Message {
  return {
    id: randomUUID(),
    clientId: randomUUID(),
    conversationId: CONVERSATION_ID,
    senderId: sender.id,
    seq,
    sentAt: new Date().toISOString(),
    type: 'text',
    body: '',
    meta: {},
    ...(typeof rest === 'string' ? { body: rest } : rest),
  } as Message;
}

export function eventAbout(
  target: Message,
  kind: 'recalled' | 'accepted' | 'cancelled',
  sender: Profile,
  seq: number,
): Message {
  const meta = { kind, targetId: target.id, targetSeq: target.seq, targetType: target.type };
  return messageFrom(sender, seq, { type: 'event', meta });
}

/** The chat between the test accounts, as `me` sees it, with everything read. */
export function conversationFor(
  me: Profile,
  history: Message[],
  rest: Partial<Conversation> = {},
): Conversation {
  const isSeeker = me.id === seeker.id;
  const { id, displayName } = isSeeker ? employer : seeker;
  const lastMessage = history.at(-1) ?? null;
  return {
    id: CONVERSATION_ID,
    seekerId: seeker.id,
    employerId: employer.id,
    jobId: pianoJob.id,
    channel: CONVERSATION_ID,
    lastMessageAt: lastMessage?.sentAt ?? new Date().toISOString(),
    unreadSeeker: 0,
    unreadEmployer: 0,
    side: isSeeker ? 'seeker' : 'employer',
    unread: 0,
    lastSeq: lastMessage?.seq ?? 0,
    readSeq: lastMessage?.seq ?? 0,
    peerReadSeq: 0,
    lastMessage,
    pinned: false,
    muted: false,
    closed: false,
    closedByMe: false,
    blockedByMe: false,
    canExchangeContact: true,
    peer: {
      id,
      displayName,
      avatarUrl: null,
      title: isSeeker ? 'Principal' : null,
      deleted: false,
    },
    institution: employer.membership!.institution,
    job: pianoJob,
    score: 95,
    application: null,
    interview: null,
    ...rest,
  };
}

/** What `GET /conversations/:id/messages` answers. */
export function pageOfHistory(history: Message[], query: Record<string, unknown>): Page<Message> {
  const { afterSeq, beforeSeq = Infinity, limit } = query as Record<string, number | undefined>;
  const items =
    afterSeq === undefined
      ? history.filter(({ seq }) => seq < beforeSeq).slice(-limit!)
      : history.filter(({ seq }) => seq > afterSeq).slice(0, limit);
  return { items, nextCursor: null };
}

import { z } from 'zod';
import { id, line, paragraphs, searchQuery, timestamp, wholeNumber } from '../fields';
import { limits } from '../limits';
import { pageQuery } from '../paging';
import { seekerCard } from '../seekers/profile';
import { applicationStates, jobStates, jobTypes } from '../vocabulary';
import { message } from './messages';
import { contactKinds, devicePlatforms, inboxFilters, sides } from './vocabulary';

export const chatJob = z.object({
  id,
  title: z.string(),
  type: z.enum(jobTypes),
  city: z.string(),
  salaryMin: z.int(),
  salaryMax: z.int(),
  state: z.enum(jobStates),
});
export type ChatJob = z.infer<typeof chatJob>;

const peer = z.object({
  id,
  /** "Deleted user" when `deleted`. */
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
  /** A recruiter's title at the institution. */
  title: z.string().nullable(),
  deleted: z.boolean(),
});

const appointment = z.object({
  /** The invite's message id. */
  id,
  at: timestamp,
  place: z.string(),
  state: z.enum(['pending', 'accepted']),
});

/** One shape for the inbox and the header, as the caller may know it. */
export const conversation = z.object({
  id,
  seekerId: id,
  employerId: id,
  jobId: id.nullable(),
  channel: z.string(),
  /** The time of creation while there is no message. */
  lastMessageAt: timestamp,
  unreadSeeker: z.int(),
  unreadEmployer: z.int(),
  /** The caller's side. */
  side: z.enum(sides),
  unread: z.int(),
  lastSeq: z.int(),
  readSeq: z.int(),
  peerReadSeq: z.int(),
  lastMessage: message.nullable(),
  pinned: z.boolean(),
  muted: z.boolean(),
  /** The caller cannot write. Why is told only where the cause is the caller's own. */
  closed: z.boolean(),
  closedByMe: z.boolean(),
  /** She blocks the institution, and can still write. Always false for the employer. */
  blockedByMe: z.boolean(),
  /** Both sides have written, so contact details may be asked for. */
  canExchangeContact: z.boolean(),
  peer,
  institution: z.object({ id, name: z.string() }),
  job: chatJob.nullable(),
  /** Null without a job, or when the caller may not see the seeker. */
  score: z.int().nullable(),
  application: z.object({ id, state: z.enum(applicationStates) }).nullable(),
  /** The next one that is still ahead. */
  interview: appointment.nullable(),
});
export type Conversation = z.infer<typeof conversation>;

export const interview = appointment.extend({
  conversationId: id,
  ...conversation.pick({ side: true, peer: true, institution: true, job: true }).shape,
});
export type Interview = z.infer<typeof interview>;

/** What a message's ids mean to this reader now. A null part is no longer available to them. */
export const card = z.discriminatedUnion('type', [
  z.object({ type: z.literal('image'), url: z.string(), thumbUrl: z.string() }),
  z.object({ type: z.literal('resume'), seeker: seekerCard.nullable() }),
  z.object({ type: z.literal('job'), job: chatJob, institutionName: z.string() }),
  z.object({
    type: z.literal('contact'),
    kind: z.enum(contactKinds),
    /** The other side's number or ID, once accepted. */
    value: z.string().nullable(),
  }),
]);
export type Card = z.infer<typeof card>;

export const unreadTotal = z.object({
  total: z.int(),
  /** Rises with each change. Of two totals, keep the one with the higher version. */
  version: z.int(),
});
export type UnreadTotal = z.infer<typeof unreadTotal>;

export const conversationStart = z.object({ jobId: id.optional(), seekerId: id.optional() });
export type ConversationStart = z.output<typeof conversationStart>;

export const conversationChange = z
  .object({ pinned: z.boolean(), muted: z.boolean(), closed: z.boolean() })
  .partial();
export type ConversationChange = z.output<typeof conversationChange>;

export const inboxQuery = pageQuery.extend({
  filter: z.enum(inboxFilters).optional(),
  jobId: id.optional(),
  /** Matches the other person's name, the institution and the job title. */
  q: searchQuery.optional(),
});
export type InboxQuery = z.output<typeof inboxQuery>;

const seq = wholeNumber(0, Number.MAX_SAFE_INTEGER);
export const historyQuery = pageQuery.extend({
  afterSeq: seq.optional(),
  beforeSeq: seq.optional(),
});
export type HistoryQuery = z.output<typeof historyQuery>;

/** Null means the app's own suggestions, in the reader's language. */
const savedReplies = z.array(z.string()).nullable();
export const quickReplies = z.object({ seeker: savedReplies, employer: savedReplies });
export type QuickReplies = z.infer<typeof quickReplies>;

export const quickReply = paragraphs(limits.shortText);
const editedReplies = z.array(quickReply).max(limits.quickReplies).nullable().optional();
export const quickRepliesChange = z.object({ seeker: editedReplies, employer: editedReplies });

export const device = z.object({ token: line(500), platform: z.enum(devicePlatforms) });
export type Device = z.output<typeof device>;

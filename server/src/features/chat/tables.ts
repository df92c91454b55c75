import type { Message } from '@art-jobs/contract/chat/messages';
import { devicePlatforms, sides } from '@art-jobs/contract/chat/vocabulary';
import { messageTypes } from '@art-jobs/contract/vocabulary';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../../platform/database/columns';
import { sessions, users } from '../accounts/tables';
import { institutions } from '../institutions/tables';
import { jobs } from '../jobs/tables';

const counter = () => integer().notNull().default(0);
const flag = () => boolean().notNull().default(false);

/** Whatever changes a conversation or its messages locks this row first, and `unreadTotals` last. */
export const conversations = pgTable(
  'conversations',
  {
    id: uuid().primaryKey().defaultRandom(),
    // No foreign keys to users: the other side keeps the chat after a purge.
    seekerId: uuid().notNull(),
    employerId: uuid().notNull(),
    institutionId: uuid()
      .notNull()
      .references(() => institutions.id),
    jobId: uuid().references(() => jobs.id),
    startedBy: text({ enum: sides }).notNull(),
    createdAt: instant().notNull(),
    lastMessageAt: instant().notNull(),
    /** Any change that devices hear of, for replaying what the relay lost. */
    changedAt: instant().notNull(),
    /** When she last sent her résumé card here; the visibility rule reads it. */
    resumeSentAt: instant(),
    employerFirstWroteAt: instant(),
    lastSeq: counter(),
    /** How many messages that count as unread each side has sent. */
    seekerSent: counter(),
    employerSent: counter(),
    seekerReadSeq: counter(),
    employerReadSeq: counter(),
    unreadSeeker: counter(),
    unreadEmployer: counter(),
    seekerPinned: flag(),
    employerPinned: flag(),
    seekerMuted: flag(),
    employerMuted: flag(),
    seekerClosed: flag(),
    employerClosed: flag(),
  },
  (table) => [
    unique('conversations_once')
      .on(table.seekerId, table.institutionId, table.employerId, table.jobId)
      .nullsNotDistinct(),
    index('conversations_seeker_inbox').on(table.seekerId, table.seekerPinned, table.lastMessageAt),
    index('conversations_employer_inbox').on(
      table.employerId,
      table.employerPinned,
      table.lastMessageAt,
    ),
  ],
);
export type ConversationRow = typeof conversations.$inferSelect;

/** Rows are added by `appendStatement` alone, which keeps the counters true. */
export const messages = pgTable(
  'messages',
  {
    /** A hash of sender and client id, so this one index also finds repeats. */
    id: uuid().notNull().unique(),
    // No foreign key: an insert already holds the conversation's lock, and the check costs a query a row.
    conversationId: uuid().notNull(),
    senderId: uuid().notNull(),
    clientId: uuid().notNull(),
    sentAt: instant().notNull(),
    seq: integer().notNull(),
    /** The conversation's two counters after this message: unread at any position is a subtraction. */
    seekerSent: integer().notNull(),
    employerSent: integer().notNull(),
    type: text({ enum: messageTypes }).notNull(),
    body: text().notNull(),
    meta: jsonb().$type<Message['meta']>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.conversationId, table.seq] }),
    index('messages_cards')
      .on(table.conversationId, table.type, table.seq)
      .where(sql`type <> 'text'`),
    index('messages_images')
      .on(sql`(meta ->> 'mediaPath')`)
      .where(sql`type = 'image'`),
  ],
);

export const unreadTotals = pgTable('unread_totals', {
  // No foreign key: a card in the chat of a purged user can still be declined.
  userId: uuid().primaryKey(),
  total: integer().notNull(),
  version: bigint({ mode: 'number' }).notNull(),
});

/** Finds the invites that are pending or accepted. The invite's message holds its state. */
export const interviews = pgTable(
  'interviews',
  {
    messageId: uuid().primaryKey(),
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id, { onDelete: 'cascade' }),
    seekerId: uuid().notNull(),
    employerId: uuid().notNull(),
    at: instant().notNull(),
  },
  (table) => [
    index().on(table.conversationId, table.at),
    index().on(table.seekerId, table.at),
    index().on(table.employerId, table.at),
  ],
);

/** Kept out of the message, so that nothing leaves before consent or outlives its owner. */
export const contactDetails = pgTable(
  'contact_details',
  {
    messageId: uuid().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    value: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.messageId, table.userId] }), index().on(table.userId)],
);

/** Over the last 30 days. No row while there are too few conversations to judge by. */
export const replyFigures = pgTable('reply_figures', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  percent: integer().notNull(),
  /** The median; null when nothing was answered. */
  minutes: integer(),
});

export const savedReplies = pgTable('saved_replies', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  seeker: text().array(),
  employer: text().array(),
});

export const devices = pgTable(
  'devices',
  {
    /** One token a session, gone at sign-out. */
    sessionId: uuid()
      .primaryKey()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    userId: uuid().notNull(),
    token: text().notNull(),
    platform: text({ enum: devicePlatforms }).notNull(),
  },
  (table) => [index().on(table.token), index().on(table.userId)],
);

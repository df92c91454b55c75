import { roles } from '@art-jobs/contract/vocabulary';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/database/columns';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    role: text({ enum: roles }).notNull(),
    displayName: text().notNull().default(''),
    phone: text().unique(),
    email: text().unique(),
    passwordHash: text(),
    avatarPath: text(),
    notifications: boolean().notNull().default(true),
    createdAt: instant().notNull(),
    lastActiveAt: instant().notNull(),
    suspendedAt: instant(),
    /** Set from deletion until the purge removes the row. */
    deletedAt: instant(),
  },
  (table) => [index().on(table.role)],
);

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    tokenHash: text().notNull().unique(),
    /** Valid until its successor is used, for a client that never got the reply. */
    previousTokenHash: text().unique(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const oneTimeCodes = pgTable('one_time_codes', {
  phone: text().primaryKey(),
  /** Null once used. The row stays to time the next code. */
  codeHash: text(),
  tries: integer().notNull(),
  sentAt: instant().notNull(),
});

export const oneTimeLinks = pgTable('one_time_links', {
  tokenHash: text().primaryKey(),
  purpose: text({ enum: ['adminSetup', 'passwordReset'] }).notNull(),
  userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
  expiresAt: instant().notNull(),
});

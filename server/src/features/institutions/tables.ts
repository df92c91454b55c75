import { disciplines, verifyStates } from '@art-jobs/contract/vocabulary';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../../platform/database/columns';
import { users } from '../accounts/tables';

export const institutions = pgTable(
  'institutions',
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull(),
    /** The name as search compares it. */
    foldedName: text().notNull().default(''),
    creditCode: text().notNull(),
    city: text().notNull(),
    disciplines: text({ enum: disciplines }).array().notNull(),
    licencePath: text().notNull(),
    verifyState: text({ enum: verifyStates }).notNull(),
    rejectReason: text(),
    reviewedAt: instant(),
    createdAt: instant().notNull(),
    suspendedAt: instant(),
    /** Set when the last member leaves, which releases the credit code. */
    dissolvedAt: instant(),
  },
  (table) => [
    uniqueIndex('institutions_approved_code')
      .on(table.creditCode)
      .where(sql`verify_state = 'approved' and dissolved_at is null`),
    index().on(table.createdAt, table.id),
    index('institutions_name_characters')
      .using('gin', sql`string_to_array(folded_name, null)`)
      .with({ fastupdate: 'off' }),
    // For blocks by name.
    index('institutions_name_key').on(sql`translate(folded_name, ' -', '')`),
    index().on(table.licencePath),
  ],
);

export const members = pgTable(
  'members',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id, { onDelete: 'cascade' }),
    institutionId: uuid()
      .notNull()
      .references(() => institutions.id),
    title: text().notNull(),
    isOwner: boolean().notNull(),
    joinedAt: instant().notNull(),
  },
  (table) => [index().on(table.institutionId, table.joinedAt, table.userId)],
);

/** Every credit code that an institution was ever approved under, so that blocks can follow it. */
export const heldCreditCodes = pgTable(
  'held_credit_codes',
  {
    creditCode: text().notNull(),
    institutionId: uuid()
      .notNull()
      .references(() => institutions.id),
  },
  (table) => [
    primaryKey({ columns: [table.creditCode, table.institutionId] }),
    index().on(table.institutionId),
  ],
);

/** The latest credentials sent for review. An approval copies them to the institution. */
export const submissions = pgTable(
  'submissions',
  {
    institutionId: uuid()
      .primaryKey()
      .references(() => institutions.id),
    version: integer().notNull(),
    name: text().notNull(),
    creditCode: text().notNull(),
    licencePath: text().notNull(),
    state: text({ enum: verifyStates }).notNull(),
    rejectReason: text(),
    /** It took the place of a version that was still pending. */
    isCorrection: boolean().notNull().default(false),
    submittedAt: instant().notNull(),
  },
  (table) => [
    index().on(table.state, table.submittedAt, table.institutionId),
    index().on(table.submittedAt, table.institutionId),
    index().on(table.licencePath),
  ],
);

/** The pending version that each admin was last shown, for a review that names none. */
export const shownSubmissions = pgTable(
  'shown_submissions',
  {
    adminId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    institutionId: uuid()
      .notNull()
      .references(() => institutions.id),
    version: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.adminId, table.institutionId] })],
);

export const colleagueInvites = pgTable(
  'colleague_invites',
  {
    id: uuid().primaryKey().defaultRandom(),
    institutionId: uuid()
      .notNull()
      .references(() => institutions.id),
    tokenHash: text().notNull().unique(),
    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.institutionId)],
);

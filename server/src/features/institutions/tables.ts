import { disciplines, verifyStates } from '@art-jobs/contract/vocabulary';
import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/database/columns';
import { users } from '../accounts/tables';

export const institutions = pgTable(
  'institutions',
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull(),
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
  (table) => [index().on(table.institutionId)],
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
  (table) => [primaryKey({ columns: [table.creditCode, table.institutionId] })],
);

import { disciplines, seekerStatuses } from '@art-jobs/contract/vocabulary';
import { boolean, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/database/columns';
import { users } from '../accounts/tables';
import { institutions } from '../institutions/tables';

export const seekers = pgTable('seekers', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  discipline: text({ enum: disciplines }).notNull(),
  city: text().notNull(),
  yearsExp: integer().notNull(),
  salaryMin: integer().notNull(),
  salaryMax: integer().notNull(),
  status: text({ enum: seekerStatuses }).notNull(),
  bio: text().notNull().default(''),
  visible: boolean().notNull(),
  /** When `visible` last went from true to false. Résumé cards sent before it stop opening. */
  hiddenAt: instant(),
  updatedAt: instant().notNull(),
});

export const blocks = pgTable(
  'blocks',
  {
    seekerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    institutionId: uuid()
      .notNull()
      .references(() => institutions.id),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.seekerId, table.institutionId] }),
    index().on(table.institutionId),
  ],
);

import { reportTargets } from '@art-jobs/contract/vocabulary';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/database/columns';
import { users } from '../accounts/tables';

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    reporterId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    targetType: text({ enum: reportTargets }).notNull(),
    targetId: uuid().notNull(),
    /** The person reported. An admin may see her profile while the report is open. */
    subjectUserId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    reason: text().notNull(),
    state: text({ enum: ['open', 'dismissed', 'actioned'] }).notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.subjectUserId)],
);

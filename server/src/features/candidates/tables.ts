import { date, index, integer, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { institutions } from '../institutions/tables';

/** Who was put on an institution's list on which day. */
export const dailyCandidates = pgTable(
  'daily_candidates',
  {
    institutionId: uuid()
      .notNull()
      .references(() => institutions.id),
    seekerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    day: date().notNull(),
    position: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.institutionId, table.day, table.seekerId] }),
    index().on(table.seekerId),
    index().on(table.day),
  ],
);

import { ticketStates } from '@art-jobs/contract/support/states';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/database/columns';
import { users } from '../accounts/tables';

export const tickets = pgTable(
  'tickets',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    body: text().notNull(),
    state: text({ enum: ticketStates }).notNull(),
    reply: text(),
    repliedAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.userId, table.createdAt, table.id),
    index().on(table.state, table.createdAt, table.id),
  ],
);

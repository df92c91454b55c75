import { index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/database/columns';
import { institutions } from '../institutions/tables';
import { jobs } from '../jobs/tables';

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
    /** When she last sent her résumé card here; the visibility rule reads it. */
    resumeSentAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.seekerId, table.institutionId)],
);

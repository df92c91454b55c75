import { applicationStates } from '@art-jobs/contract/vocabulary';
import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/database/columns';
import { users } from '../accounts/tables';
import { institutions } from '../institutions/tables';
import { jobs } from '../jobs/tables';

export const applications = pgTable(
  'applications',
  {
    id: uuid().primaryKey().defaultRandom(),
    jobId: uuid()
      .notNull()
      .references(() => jobs.id),
    institutionId: uuid()
      .notNull()
      .references(() => institutions.id),
    seekerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    state: text({ enum: applicationStates }).notNull(),
    /** The job's salary when she applied. */
    salaryMin: integer().notNull(),
    salaryMax: integer().notNull(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex('applications_once').on(table.seekerId, table.jobId),
    index().on(table.seekerId, table.institutionId),
    index('applications_of_seeker').on(table.seekerId, table.createdAt, table.id),
    index('applications_of_job').on(table.jobId, table.createdAt, table.id),
    index('applications_unopened')
      .on(table.institutionId)
      .where(sql`state = 'sent'`),
  ],
);

export type ApplicationRow = typeof applications.$inferSelect;

import { disciplines, jobStates, jobTypes } from '@art-jobs/contract/vocabulary';
import { integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/database/columns';
import { institutions } from '../institutions/tables';

export const jobs = pgTable('jobs', {
  id: uuid().primaryKey().defaultRandom(),
  institutionId: uuid()
    .notNull()
    .references(() => institutions.id),
  /** No foreign key: a closed job outlives its poster's account. */
  postedBy: uuid().notNull(),
  title: text().notNull(),
  discipline: text({ enum: disciplines }).notNull(),
  type: text({ enum: jobTypes }).notNull(),
  city: text().notNull(),
  salaryMin: integer().notNull(),
  salaryMax: integer().notNull(),
  description: text().notNull(),
  requirements: text().notNull(),
  headcount: integer().notNull(),
  state: text({ enum: jobStates }).notNull(),
  createdAt: instant().notNull(),
  updatedAt: instant().notNull(),
  /** Set at first publication and never renewed. */
  publishedAt: instant(),
  deletedAt: instant(),
});

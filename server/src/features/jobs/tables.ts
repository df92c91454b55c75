import { disciplines, jobStates, jobTypes } from '@art-jobs/contract/vocabulary';
import { sql } from 'drizzle-orm';
import { index, integer, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/database/columns';
import { users } from '../accounts/tables';
import { institutions } from '../institutions/tables';

export const jobs = pgTable(
  'jobs',
  {
    id: uuid().primaryKey().defaultRandom(),
    institutionId: uuid()
      .notNull()
      .references(() => institutions.id),
    /** No foreign key: a closed job outlives its poster's account. */
    postedBy: uuid().notNull(),
    /** Chosen by the app, so that a retried save finds its job. */
    clientId: uuid(),
    title: text().notNull(),
    discipline: text({ enum: disciplines }).notNull(),
    type: text({ enum: jobTypes }).notNull(),
    city: text().notNull(),
    salaryMin: integer().notNull(),
    salaryMax: integer().notNull(),
    description: text().notNull(),
    requirements: text().notNull(),
    headcount: integer().notNull(),
    address: text().notNull().default(''),
    payNote: text().notNull().default(''),
    /** Never open once deleted or taken down. */
    state: text({ enum: jobStates }).notNull(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
    /** Set at first publication and never renewed. */
    publishedAt: instant(),
    deletedAt: instant(),
    takenDownAt: instant(),
  },
  (table) => [
    index('jobs_of_institution').on(table.institutionId, table.state, table.createdAt, table.id),
    index('jobs_of_poster').on(table.postedBy),
    uniqueIndex('jobs_once')
      .on(table.institutionId, table.clientId)
      .where(sql`client_id is not null`),
  ],
);

export type JobRow = typeof jobs.$inferSelect;

/**
 * The jobs that seekers can find: open, at an institution in good standing. Derived from `jobs` by
 * `relistJobs`. Each index holds all that ranking reads, so that it never visits the table.
 */
export const listings = pgTable(
  'listings',
  {
    jobId: uuid()
      .primaryKey()
      .references(() => jobs.id, { onDelete: 'cascade' }),
    institutionId: uuid().notNull(),
    publishedAt: instant().notNull(),
    salaryMin: integer().notNull(),
    salaryMax: integer().notNull(),
    discipline: text({ enum: disciplines }).notNull(),
    type: text({ enum: jobTypes }).notNull(),
    city: text().notNull(),
    searchText: text().notNull(),
    searchKeys: integer().array().notNull(),
  },
  ({
    jobId,
    institutionId,
    publishedAt,
    salaryMin,
    salaryMax,
    discipline,
    type,
    city,
    searchKeys,
  }) => {
    const newest = [publishedAt, jobId] as const;
    const pay = [salaryMax, salaryMin] as const;
    return [
      index('listings_newest').on(...newest, ...pay, discipline, type, city),
      index('listings_newest_in_discipline').on(discipline, ...newest, ...pay, type, city),
      index('listings_newest_in_city').on(city, ...newest, ...pay, discipline, type),
      index('listings_newest_in_both').on(city, discipline, ...newest, ...pay, type),
      index('listings_pay_in_discipline').on(discipline, type, ...pay, ...newest, city),
      index('listings_pay_in_city').on(city, discipline, type, ...pay, ...newest),
      index('listings_of_institution').on(institutionId, ...newest),
      // Without a pending list a search never has unsorted entries to read through.
      index('listings_search').using('gin', searchKeys).with({ fastupdate: 'off' }),
    ];
  },
);

/** How many institutions pay each figure, kept in step with `listings`. */
export const payTallies = pgTable(
  'pay_tallies',
  {
    discipline: text({ enum: disciplines }).notNull(),
    type: text({ enum: jobTypes }).notNull(),
    /** A city code, or `country`. */
    area: text().notNull(),
    pay: integer().notNull(),
    institutions: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.discipline, table.type, table.area, table.pay] })],
);

export const savedJobs = pgTable(
  'saved_jobs',
  {
    seekerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    jobId: uuid()
      .notNull()
      .references(() => jobs.id),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.seekerId, table.jobId] }),
    index('saved_jobs_newest').on(table.seekerId, table.createdAt, table.jobId),
  ],
);

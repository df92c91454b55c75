import { experienceKinds } from '@art-jobs/contract/seekers/rules';
import { disciplines, seekerStatuses } from '@art-jobs/contract/vocabulary';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../../platform/database/columns';
import { users } from '../accounts/tables';
import { institutions } from '../institutions/tables';
import { media } from '../media/tables';

/** Only these seekers are in candidate lists and search, and so in their indexes. */
export const isListed = sql`visible and status <> 'notLooking'`;

export const seekers = pgTable(
  'seekers',
  {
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
    /** Set while she offers "Anyone with the link". Not hashed, since she is shown it again. */
    shareToken: text().unique(),
    /** Her name, bio, history and captions, as search compares them. */
    searchText: text().notNull().default(''),
    searchKeys: integer().array().notNull().default([]),
  },
  ({ userId, discipline, city, salaryMin, salaryMax, updatedAt, searchKeys }) => [
    index('seekers_search').using('gin', searchKeys).with({ fastupdate: 'off' }).where(isListed),
    index('seekers_listed').on(updatedAt, userId).where(isListed),
    index('seekers_listed_by_city').on(city, updatedAt, userId).where(isListed),
    // The salary columns let the daily pick skip seekers inside the index.
    index('seekers_listed_by_discipline')
      .on(discipline, updatedAt, userId, salaryMin, salaryMax)
      .where(isListed),
    index('seekers_listed_by_both')
      .on(discipline, city, updatedAt, userId, salaryMin, salaryMax)
      .where(isListed),
  ],
);

export const works = pgTable(
  'works',
  {
    id: uuid().primaryKey().defaultRandom(),
    seekerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    mediaPath: text()
      .notNull()
      .unique()
      .references(() => media.path),
    caption: text().notNull(),
    position: integer().notNull(),
  },
  (table) => [index().on(table.seekerId)],
);

export const experiences = pgTable(
  'experiences',
  {
    id: uuid().primaryKey().defaultRandom(),
    seekerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    kind: text({ enum: experienceKinds }).notNull(),
    org: text().notNull(),
    title: text().notNull(),
    start: date().notNull(),
    end: date(),
  },
  (table) => [index().on(table.seekerId)],
);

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

/** A block by name or credit code. It outlives its first match, since several employers can share a name. */
export const namedBlocks = pgTable(
  'named_blocks',
  {
    id: uuid().primaryKey().defaultRandom(),
    seekerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** As she typed it. */
    name: text().notNull(),
    key: text().notNull(),
    /** Its first match, which stands for it in her list. */
    institutionId: uuid().references(() => institutions.id),
    createdAt: instant().notNull(),
  },
  (table) => [unique().on(table.seekerId, table.key), index().on(table.key)],
);

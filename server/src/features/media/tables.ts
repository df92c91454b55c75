import { mediaKinds } from '@art-jobs/contract/vocabulary';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/database/columns';

/** One row for each upload; `path` and `thumbPath` are its keys in storage. */
export const media = pgTable(
  'media',
  {
    path: text().primaryKey(),
    thumbPath: text().notNull().unique(),
    /** No foreign key: the files must be removed before the row is. */
    ownerId: uuid().notNull(),
    kind: text({ enum: mediaKinds }).notNull(),
    bytes: integer().notNull(),
    thumbBytes: integer().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.ownerId)],
);

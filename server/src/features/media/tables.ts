import { mediaKinds } from '@art-jobs/contract/vocabulary';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/database/columns';

/** One row for each upload; `path` and `thumbPath` are its keys in storage. */
export const media = pgTable(
  'media',
  {
    path: text().primaryKey(),
    thumbPath: text().notNull().unique(),
    /** Null for a licence or a lesson that has outlived its uploader's account. */
    ownerId: uuid(),
    kind: text({ enum: mediaKinds }).notNull(),
    bytes: integer().notNull(),
    thumbBytes: integer().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    createdAt: instant().notNull(),
    /** When the sweep next asks whether anything holds it. */
    checkAt: instant().notNull().default('2000-01-01T00:00:00.000Z'),
  },
  (table) => [index().on(table.ownerId), index().on(table.checkAt)],
);

export type Upload = typeof media.$inferSelect;

/** Stored files that have no `media` row yet, or no longer. With this list a crash strands none. */
export const looseFiles = pgTable('loose_files', {
  key: text().primaryKey(),
  removeAt: instant().notNull(),
});

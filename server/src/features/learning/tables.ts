import { disciplines } from '@art-jobs/contract/vocabulary';
import { date, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/database/columns';
import { users } from '../accounts/tables';

export const learningItems = pgTable(
  'learning_items',
  {
    id: uuid().primaryKey().defaultRandom(),
    title: text().notNull(),
    coverPath: text().notNull(),
    body: text().notNull(),
    videoPath: text(),
    discipline: text({ enum: disciplines }),
    publishDate: date().notNull().unique('learning_items_one_a_day'),
  },
  (table) => [index().on(table.coverPath), index().on(table.videoPath)],
);

export const learningReads = pgTable(
  'learning_reads',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    itemId: uuid()
      .notNull()
      .references(() => learningItems.id, { onDelete: 'cascade' }),
    readAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.itemId] }), index().on(table.itemId)],
);

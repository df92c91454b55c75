import { pgTable, text, timestamp } from 'drizzle-orm/pg-core';

/** Values generated on first start, which every process shares. */
export const installation = pgTable('installation', {
  name: text().primaryKey(),
  value: text().notNull(),
});

export const taskSchedule = pgTable('task_schedule', {
  name: text().primaryKey(),
  dueAt: timestamp({ withTimezone: true }).notNull(),
});

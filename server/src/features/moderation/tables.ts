import type { Evidence } from '@art-jobs/contract/moderation/schemas';
import {
  reportActions,
  reportCategories,
  reportStates,
  staffActions,
} from '@art-jobs/contract/moderation/vocabulary';
import { reportTargets } from '@art-jobs/contract/vocabulary';
import { sql } from 'drizzle-orm';
import { index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/database/columns';
import { users } from '../accounts/tables';
import { institutions } from '../institutions/tables';

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    reporterId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    targetType: text({ enum: reportTargets }).notNull(),
    targetId: uuid().notNull(),
    /** The person reported; for a job, whoever was its poster then. */
    subjectUserId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    /** The institution whose job or member is reported. */
    institutionId: uuid().references(() => institutions.id),
    category: text({ enum: reportCategories }).notNull().default('other'),
    reason: text().notNull(),
    evidence: jsonb().$type<Evidence>().notNull().default({}),
    state: text({ enum: reportStates }).notNull(),
    action: text({ enum: reportActions }),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.subjectUserId),
    index().on(table.reporterId),
    index().on(table.state, table.createdAt, table.id),
    uniqueIndex('reports_open_once')
      .on(table.targetId, table.reporterId)
      .where(sql`state = 'open'`),
  ],
);

/** It names people by id alone, so that a purge leaves no trace of them here. */
export const staffLog = pgTable(
  'staff_log',
  {
    id: uuid().primaryKey().defaultRandom(),
    actorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    action: text({ enum: staffActions }).notNull(),
    subjectUserId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    /** An institution's name, or the title of a job or learning item. Never a person's. */
    label: text(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.createdAt, table.id),
    index().on(table.actorId),
    index().on(table.subjectUserId),
  ],
);

import { requestStates } from '@art-jobs/contract/consultants/states';
import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/database/columns';
import { users } from '../accounts/tables';
import { institutions } from '../institutions/tables';
import { jobs } from '../jobs/tables';

export const consultantRequests = pgTable(
  'consultant_requests',
  {
    id: uuid().primaryKey().defaultRandom(),
    jobId: uuid()
      .notNull()
      .references(() => jobs.id, { onDelete: 'cascade' }),
    institutionId: uuid()
      .notNull()
      .references(() => institutions.id),
    requestedBy: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    note: text().notNull(),
    state: text({ enum: requestStates }).notNull(),
    consultantId: uuid().references(() => users.id, { onDelete: 'set null' }),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.institutionId, table.createdAt, table.id),
    index().on(table.state, table.createdAt, table.id),
    index().on(table.consultantId, table.state, table.createdAt),
    index().on(table.requestedBy),
    index().on(table.jobId),
  ],
);

export const shortlistEntries = pgTable(
  'shortlist_entries',
  {
    requestId: uuid()
      .notNull()
      .references(() => consultantRequests.id, { onDelete: 'cascade' }),
    seekerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.requestId, table.seekerId] }),
    index().on(table.seekerId),
  ],
);

import { pgTable, uuid } from 'drizzle-orm/pg-core';

/** Deleted accounts that await the purge. No foreign key: her files are removed after her row. */
export const pendingPurges = pgTable('pending_purges', { userId: uuid().primaryKey() });

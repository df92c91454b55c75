import { randomUUID } from 'node:crypto';
import { getTableColumns, sql } from 'drizzle-orm';
import { searchColumnsOf } from '../features/seekers/editing';
import { seekers } from '../features/seekers/tables';
import type { Platform } from '../platform/platform';

export type BulkSeeker = Partial<typeof seekers.$inferInsert> & { displayName?: string };

const BATCH = 2000;

/** Seekers who never sign in, far quicker than through the API. By default each is the fixtures' seeker. */
export async function addSeekers({ db, clock }: Platform, people: BulkSeeker[]): Promise<string[]> {
  const now = clock.now().toISOString();
  const ids: string[] = [];
  for (let start = 0; start < people.length; start += BATCH) {
    const rows = people.slice(start, start + BATCH).map((person) => {
      const row = {
        userId: randomUUID(),
        displayName: '林晓雨',
        discipline: 'music' as const,
        city: '510100',
        yearsExp: 3,
        salaryMin: 8000,
        salaryMax: 12_000,
        status: 'looking',
        bio: '',
        visible: true,
        updatedAt: now,
        ...person,
      };
      return { ...row, ...searchColumnsOf(`${row.displayName} ${row.bio}`, row) };
    });
    const columns = Object.entries(getTableColumns(seekers));
    const shape = columns.map(([name, column]) => `"${name}" ${column.getSQLType()}`).join();
    await db.execute(sql`
      with given as (
        select * from jsonb_to_recordset(${JSON.stringify(rows)}::jsonb)
          as given("displayName" text, ${sql.raw(shape)})),
      accounts as (
        insert into users (id, role, display_name, created_at, last_active_at)
        select "userId", 'seeker', "displayName", "updatedAt", "updatedAt" from given)
      insert into seekers select ${sql.raw(columns.map(([name]) => `"${name}"`).join())} from given`);
    ids.push(...rows.map(({ userId }) => userId));
  }
  return ids;
}

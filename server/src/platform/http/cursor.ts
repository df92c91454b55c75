import { id } from '@art-jobs/contract/fields';
import type { Page } from '@art-jobs/contract/paging';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import { invalid } from './ApiError';

export function encodeCursor(position: unknown): string {
  return Buffer.from(JSON.stringify(position)).toString('base64url');
}

export function decodeCursor<Schema extends z.ZodType>(
  cursor: string,
  schema: Schema,
): z.output<Schema> {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalid({ cursor: { code: 'cursor' } });
  }
}

/** Makes a page of rows that were fetched with `limit + 1`. */
export function toPage<Item>(
  rows: Item[],
  limit: number,
  positionOf: (last: Item) => unknown,
): Page<Item> {
  const items = rows.slice(0, limit);
  const last = rows.length > limit ? items.at(-1) : undefined;
  return { items, nextCursor: last === undefined ? null : encodeCursor(positionOf(last)) };
}

/** A time in a cursor. PostgreSQL has no year zero. */
export const cursorTime = z.iso.datetime().regex(/^[12]/);

const timeAndId = z.tuple([cursorTime, id]);

/** The rows past a `[time, id]` cursor, in a list ordered by both columns in one direction. */
export function pastCursor(
  cursor: string | undefined,
  [timeColumn, idColumn]: [SQLWrapper, SQLWrapper],
  order: 'newestFirst' | 'oldestFirst' = 'newestFirst',
): SQL | undefined {
  if (cursor === undefined) return undefined;
  const [time, rowId] = decodeCursor(cursor, timeAndId);
  const past = sql.raw(order === 'newestFirst' ? '<' : '>');
  return sql`(${timeColumn}, ${idColumn}) ${past} (${time}::timestamptz, ${rowId}::uuid)`;
}

import { randomBytes } from 'node:crypto';
import { sql } from 'drizzle-orm';
import type { Queryable } from './database/database';
import { installation } from './database/tables';

/** Generates the secret on first start. Processes that start together all get the winner's. */
export async function loadSecret(db: Queryable): Promise<Uint8Array> {
  const [row] = await db
    .insert(installation)
    .values({ name: 'secret', value: randomBytes(32).toString('hex') })
    .onConflictDoUpdate({ target: installation.name, set: { value: sql`${installation.value}` } })
    .returning();
  return Buffer.from(row!.value, 'hex');
}

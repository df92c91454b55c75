import { limits } from '@art-jobs/contract/limits';
import type { Page, PageQuery } from '@art-jobs/contract/paging';
import type { Block } from '@art-jobs/contract/seekers/portfolio';
import { and, desc, eq, inArray, isNull, or, sql, type SQL } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import type { Queryable } from '../../platform/database/database';
import type { Context } from '../../platform/feature';
import { ApiError, invalid } from '../../platform/http/ApiError';
import { pastCursor, toPage } from '../../platform/http/cursor';
import { announceBlock } from '../chat/standing';
import { institutions } from '../institutions/tables';
import { blockKey, holdOffApprovals, withSameCodes } from './blockBinding';
import { blocks, namedBlocks } from './tables';

export interface NewBlocks {
  institutionIds?: string[];
  names?: string[];
}

function isWaiting(seekerId: string): SQL | undefined {
  return and(eq(namedBlocks.seekerId, seekerId), isNull(namedBlocks.institutionId));
}

/** Records the names, and returns the approved institutions that already answer to them. */
async function addNames(
  tx: Queryable,
  seekerId: string,
  names: string[],
  createdAt: string,
): Promise<string[]> {
  if (names.length === 0) return [];
  const keys = sql`${sql.param(names.map(blockKey))}::text[]`;
  const { rows: matches } = await tx.execute<{ id: string; key: string }>(sql`
    select id, key from unnest(${keys}) as key
      join institutions on translate(folded_name, ' -', '') = key and verify_state = 'approved'
    union all
    select institution_id, key from unnest(${keys}) as key
      join held_credit_codes on credit_code = upper(key)`);
  const rows = names.map((name) => {
    const key = blockKey(name);
    const institutionId = matches.find((match) => match.key === key)?.id;
    return { seekerId, name, key, institutionId, createdAt };
  });
  await tx.insert(namedBlocks).values(rows).onConflictDoNothing();
  return matches.map(({ id }) => id);
}

/** Returns the institutions that were not blocked before. */
export async function addBlocks(
  tx: Queryable,
  seekerId: string,
  { institutionIds = [], names = [] }: NewBlocks,
  now: string,
): Promise<string[]> {
  if (institutionIds.length + names.length === 0) return [];
  await holdOffApprovals(tx);
  const ids = [...institutionIds, ...(await addNames(tx, seekerId, names, now))];
  const { rows } = await tx.execute<{ id: string }>(sql`
    insert into blocks (seeker_id, institution_id, created_at)
    select ${seekerId}::uuid, id, ${now}::timestamptz from ${withSameCodes(ids)} related
    on conflict do nothing returning institution_id as id`);
  const total =
    (await tx.$count(blocks, eq(blocks.seekerId, seekerId))) +
    (await tx.$count(namedBlocks, isWaiting(seekerId)));
  if (total > limits.blocks) throw new ApiError('too_many_blocks', { limit: limits.blocks });
  return rows.map(({ id }) => id);
}

export async function hasBlocked(
  db: Queryable,
  seekerId: string,
  institutionId: string,
): Promise<boolean> {
  const hers = and(eq(blocks.seekerId, seekerId), eq(blocks.institutionId, institutionId));
  return (await db.$count(blocks, hers)) > 0;
}

async function allExist(db: Queryable, ids: string[]): Promise<boolean> {
  return (await db.$count(institutions, inArray(institutions.id, ids))) === new Set(ids).size;
}

/** A block that silently did nothing would leave her exposed. */
export async function requireBlockable(db: Queryable, ids: string[], field: string): Promise<void> {
  if (ids.length > 0 && !(await allExist(db, ids)))
    throw invalid({ [field]: { code: 'unknownRecord' } });
}

/** Tells the devices of her chats with these institutions. */
export async function announceBlocks(
  context: Context,
  seekerId: string,
  institutionIds: string[],
): Promise<void> {
  for (const institutionId of institutionIds) await announceBlock(context, seekerId, institutionId);
}

export async function block(context: Context, seekerId: string, wanted: NewBlocks): Promise<void> {
  const { db, clock } = context;
  if (wanted.institutionIds && !(await allExist(db, wanted.institutionIds)))
    throw new ApiError('not_found');
  const now = clock.now().toISOString();
  await announceBlocks(
    context,
    seekerId,
    await db.transaction((tx) => addBlocks(tx, seekerId, wanted, now)),
  );
}

/** `id` is an institution's, or a waiting block's. What the block spread to is lifted with it. */
export async function unblock(context: Context, seekerId: string, id: string): Promise<void> {
  const related = withSameCodes([id]);
  const lifted = await context.db.transaction(async (tx) => {
    const isNamed = or(eq(namedBlocks.id, id), sql`${namedBlocks.institutionId} in ${related}`);
    await tx.delete(namedBlocks).where(and(eq(namedBlocks.seekerId, seekerId), isNamed));
    return tx
      .delete(blocks)
      .where(and(eq(blocks.seekerId, seekerId), sql`${blocks.institutionId} in ${related}`))
      .returning({ id: blocks.institutionId });
  });
  await announceBlocks(
    context,
    seekerId,
    lifted.map((row) => row.id),
  );
}

export async function listBlocks(
  db: Queryable,
  seekerId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Block>> {
  const joined = db
    .select({
      id: institutions.id,
      name: institutions.name,
      city: sql<string | null>`${institutions.city}`.as('city'),
      createdAt: blocks.createdAt,
    })
    .from(blocks)
    .innerJoin(institutions, eq(institutions.id, blocks.institutionId))
    .where(eq(blocks.seekerId, seekerId));
  const waiting = db
    .select({
      id: namedBlocks.id,
      name: namedBlocks.name,
      city: sql<string | null>`null`.as('city'),
      createdAt: namedBlocks.createdAt,
    })
    .from(namedBlocks)
    .where(isWaiting(seekerId));
  const all = unionAll(joined, waiting).as('all_blocks');
  const rows = await db
    .select()
    .from(all)
    .where(pastCursor(cursor, [all.createdAt, all.id]))
    .orderBy(desc(all.createdAt), desc(all.id))
    .limit(limit + 1);
  return toPage(rows, limit, ({ createdAt, id }) => [createdAt, id]);
}

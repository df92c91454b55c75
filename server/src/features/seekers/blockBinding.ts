import { compact, foldText } from '@art-jobs/contract/typed';
import { and, inArray, isNull, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../platform/database/database';
import { namedBlocks } from './tables';

const BINDING_LOCK = sql`hashtextextended('block binding', 0)`;

/** Blocks and approvals take turns, or a block and the approval that it waits for could each miss the other. */
export async function holdOffApprovals(tx: Queryable): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock_shared(${BINDING_LOCK})`);
}

/** The form in which a typed name or code is compared with an institution's. */
export function blockKey(nameOrCode: string): string {
  return compact(foldText(nameOrCode)).replaceAll('-', '');
}

/** A subquery of these institutions, and of all that ever held one of their credit codes. */
export function withSameCodes(institutionIds: string[]): SQL {
  const ids = sql`${sql.param(institutionIds)}::uuid[]`;
  return sql`(
    select id from institutions where id = any(${ids})
    union
    select other.institution_id from held_credit_codes own
      join held_credit_codes other using (credit_code)
    where own.institution_id = any(${ids}))`;
}

/**
 * Hands a newly approved institution the blocks that wait for its name or code, and those of
 * every institution that held one of its codes. Call it in the approval's transaction, after the
 * code is recorded as held.
 */
export async function bindBlocks(
  tx: Queryable,
  { id, name, creditCode }: { id: string; name: string; creditCode: string },
  now: string,
): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(${BINDING_LOCK})`);
  const namesIt = inArray(namedBlocks.key, [blockKey(name), blockKey(creditCode)]);
  const related = withSameCodes([id]);
  await tx.execute(sql`
    insert into blocks (seeker_id, institution_id, created_at)
    select blocker.seeker_id, related.id, ${now}::timestamptz
    from (
      select seeker_id from blocks where institution_id in ${related}
      union select seeker_id from named_blocks where ${namesIt}) blocker, ${related} related
    on conflict do nothing`);
  await tx
    .update(namedBlocks)
    .set({ institutionId: id })
    .where(and(namesIt, isNull(namedBlocks.institutionId)));
}

import { eq, sql } from 'drizzle-orm';
import type { Queryable } from '../../platform/database/database';
import { found } from '../../platform/http/ApiError';
import { institutions } from './tables';

export type InstitutionRow = typeof institutions.$inferSelect;

/** Approved and still there: what holds a credit code. Spelt as the unique index spells it. */
export const isApprovedInstitution = sql<boolean>`(${institutions.verifyState} = 'approved' and ${institutions.dissolvedAt} is null)`;

export const isVerifiedInstitution = sql<boolean>`(${isApprovedInstitution} and ${institutions.suspendedAt} is null)`;

/** Every change to an institution's credentials, standing or members starts here, and so takes turns. */
export async function lockInstitution(tx: Queryable, id: string): Promise<InstitutionRow> {
  const [row] = await tx
    .select()
    .from(institutions)
    .where(eq(institutions.id, id))
    .for('no key update');
  return found(row);
}

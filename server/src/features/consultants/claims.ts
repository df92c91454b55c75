import { liveRequestStates } from '@art-jobs/contract/consultants/states';
import { and, eq, inArray } from 'drizzle-orm';
import type { Queryable } from '../../platform/database/database';
import { consultantRequests as requests } from './tables';

/** Puts the unfinished requests of a suspended or deleted consultant back in the queue. */
export async function releaseClaims(tx: Queryable, consultantId: string): Promise<void> {
  await tx
    .update(requests)
    .set({ state: 'open', consultantId: null })
    .where(and(eq(requests.consultantId, consultantId), eq(requests.state, 'inProgress')));
}

export async function cancelRequestsOf(tx: Queryable, institutionId: string): Promise<void> {
  await tx
    .update(requests)
    .set({ state: 'cancelled' })
    .where(
      and(eq(requests.institutionId, institutionId), inArray(requests.state, liveRequestStates)),
    );
}

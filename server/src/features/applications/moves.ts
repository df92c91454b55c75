import {
  APPLICATION_CHANGED,
  type ApplicationChanged,
} from '@art-jobs/contract/applications/events';
import {
  liveApplicationStates,
  nextApplicationStates,
} from '@art-jobs/contract/applications/states';
import {
  applicationStates,
  type ApplicationState,
  type PublicRole,
} from '@art-jobs/contract/vocabulary';
import { and, eq, inArray, not, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../platform/database/database';
import type { Context } from '../../platform/feature';
import { members } from '../institutions/tables';
import { shutsOut } from '../visibility/visibility';
import { applications, type ApplicationRow } from './tables';

/** One statement checks and moves, so of two racing moves only one can win. */
export function moveApplications(
  db: Queryable,
  now: Date,
  which: SQL | undefined,
  { side, state }: { side: PublicRole; state: ApplicationState },
): Promise<ApplicationRow[]> {
  const origins = applicationStates.filter((origin) =>
    nextApplicationStates(origin, side).includes(state),
  );
  return db
    .update(applications)
    .set({ state, updatedAt: now.toISOString() })
    .where(and(which, inArray(applications.state, origins)))
    .returning();
}

export async function moveToInterview(
  tx: Queryable,
  now: Date,
  { seekerId, jobId }: { seekerId: string; jobId: string | null },
): Promise<ApplicationRow[]> {
  if (!jobId) return [];
  const hers = and(eq(applications.seekerId, seekerId), eq(applications.jobId, jobId));
  return moveApplications(tx, now, hers, { side: 'employer', state: 'interview' });
}

/** For account deletion, which also ends those that she could no longer withdraw herself. */
export function withdrawApplicationsOf(
  tx: Queryable,
  now: Date,
  seekerId: string,
): Promise<ApplicationRow[]> {
  return tx
    .update(applications)
    .set({ state: 'withdrawn', updatedAt: now.toISOString() })
    .where(
      and(eq(applications.seekerId, seekerId), inArray(applications.state, liveApplicationStates)),
    )
    .returning();
}

/** Call it after the commit. An institution that she shuts out hears nothing. */
export async function announceApplications(
  { db, realtime }: Context,
  changed: ApplicationRow[],
): Promise<void> {
  if (changed.length === 0) return;
  const listeners = await db
    .select({ applicationId: applications.id, userId: members.userId })
    .from(applications)
    .innerJoin(members, eq(members.institutionId, applications.institutionId))
    .where(
      and(
        inArray(
          applications.id,
          changed.map(({ id }) => id),
        ),
        not(shutsOut(applications.seekerId, applications.institutionId)),
      ),
    );
  for (const { id, jobId, seekerId, state } of changed) {
    const memberIds = listeners.flatMap((row) => (row.applicationId === id ? row.userId : []));
    const event: ApplicationChanged = { id, jobId, state };
    realtime.io.to([seekerId, ...memberIds]).emit(APPLICATION_CHANGED, event);
  }
}

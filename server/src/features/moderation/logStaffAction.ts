import type { Queryable } from '../../platform/database/database';
import type { Viewer } from '../../platform/http/viewer';
import { staffLog } from './tables';

type Entry = Pick<typeof staffLog.$inferInsert, 'action' | 'subjectUserId' | 'label'>;

/** Call it in the action's own transaction, so that neither is stored without the other. */
export async function logStaffAction(
  tx: Queryable,
  now: Date,
  actor: Pick<Viewer, 'userId'>,
  entry: Entry,
): Promise<void> {
  await tx
    .insert(staffLog)
    .values({ ...entry, actorId: actor.userId, createdAt: now.toISOString() });
}

import type { LearningItem, LearningItemInput } from '@art-jobs/contract/learning/schemas';
import { eq } from 'drizzle-orm';
import type { Queryable } from '../../platform/database/database';
import { isUniqueViolation } from '../../platform/database/errors';
import { ApiError, found } from '../../platform/http/ApiError';
import type { Viewer } from '../../platform/http/viewer';
import type { Platform } from '../../platform/platform';
import { requireOwnUpload } from '../media/uploads';
import { logStaffAction } from '../moderation/logStaffAction';
import { readItem } from './items';
import { learningItems as items } from './tables';

/** Files that the item already has may be another admin's. */
async function requireOwnFiles(
  tx: Queryable,
  { userId }: Viewer,
  { coverPath, videoPath }: LearningItemInput,
  current?: typeof items.$inferSelect,
): Promise<void> {
  if (coverPath !== current?.coverPath)
    await requireOwnUpload(tx, userId, coverPath, 'coverPath', 'image');
  if (videoPath && videoPath !== current?.videoPath)
    await requireOwnUpload(tx, userId, videoPath, 'videoPath', 'video');
}

async function save(
  platform: Platform,
  admin: Viewer,
  input: LearningItemInput,
  action: 'publishItem' | 'editItem',
  write: (tx: Queryable) => Promise<{ id: string }[]>,
): Promise<LearningItem> {
  const [item] = await platform.db
    .transaction(async (tx) => {
      await logStaffAction(tx, platform.clock.now(), admin, { action, label: input.title });
      return write(tx);
    })
    .catch((error: unknown) => {
      const isTaken = isUniqueViolation(error, 'learning_items_one_a_day');
      throw isTaken ? new ApiError('learning_date_taken', { date: input.publishDate }) : error;
    });
  return readItem(platform, admin, found(item).id);
}

export function publishItem(
  platform: Platform,
  admin: Viewer,
  input: LearningItemInput,
): Promise<LearningItem> {
  return save(platform, admin, input, 'publishItem', async (tx) => {
    await requireOwnFiles(tx, admin, input);
    return tx.insert(items).values(input).returning({ id: items.id });
  });
}

export function replaceItem(
  platform: Platform,
  admin: Viewer,
  id: string,
  input: LearningItemInput,
): Promise<LearningItem> {
  return save(platform, admin, input, 'editItem', async (tx) => {
    const [current] = await tx.select().from(items).where(eq(items.id, id)).for('update');
    await requireOwnFiles(tx, admin, input, found(current));
    return tx.update(items).set(input).where(eq(items.id, id)).returning({ id: items.id });
  });
}

export function deleteItem({ db, clock }: Platform, admin: Viewer, id: string): Promise<void> {
  return db.transaction(async (tx) => {
    const [item] = await tx.delete(items).where(eq(items.id, id)).returning();
    await logStaffAction(tx, clock.now(), admin, {
      action: 'deleteItem',
      label: found(item).title,
    });
  });
}

import { addDays } from 'date-fns/addDays';
import { and, eq, inArray, lte, not, type SQL } from 'drizzle-orm';
import type { Platform } from '../../platform/platform';
import { looseFiles, media } from './tables';
import { isAttached } from './uses';

const BATCH = 200;
const RECHECK_DAYS = 7;

async function removeFiles({ db, storage }: Platform, keys: string[]): Promise<void> {
  if (keys.length === 0) return;
  for (const key of keys) await storage.remove(key);
  await db.delete(looseFiles).where(inArray(looseFiles.key, keys));
}

/** Rows go first, so a backup never names a file that is gone. */
async function removeUnattached(platform: Platform, which: SQL): Promise<void> {
  const removeAt = platform.clock.now().toISOString();
  const keys = await platform.db.transaction(async (tx) => {
    // One that is being attached is locked. The rest are judged by a later statement, which sees every commit.
    const idle = await tx
      .select({ path: media.path })
      .from(media)
      .where(which)
      .for('update', { skipLocked: true });
    const paths = idle.map(({ path }) => path);
    const removed = await tx
      .delete(media)
      .where(and(inArray(media.path, paths), not(isAttached())))
      .returning();
    const keys = removed.flatMap(({ path, thumbPath }) => [path, thumbPath]);
    if (keys.length > 0) await tx.insert(looseFiles).values(keys.map((key) => ({ key, removeAt })));
    return keys;
  });
  await removeFiles(platform, keys).catch((err: unknown) =>
    platform.log.warn({ err }, 'Files could not be removed; the next sweep tries again'),
  );
}

/** Removes those of the uploads that nothing holds any more. Call it outside any transaction. */
export async function removeMedia(platform: Platform, paths: string[]): Promise<void> {
  if (paths.length > 0) await removeUnattached(platform, inArray(media.path, paths));
}

/** Removes what is unattached among the rows; `kept` must take the others out of `which`. */
async function siftUploads(
  platform: Platform,
  which: SQL,
  kept: Partial<typeof media.$inferInsert>,
): Promise<void> {
  for (;;) {
    const rows = await platform.db
      .select({ path: media.path })
      .from(media)
      .where(which)
      .limit(BATCH);
    if (rows.length === 0) return;
    const paths = rows.map(({ path }) => path);
    await removeMedia(platform, paths);
    await platform.db.update(media).set(kept).where(inArray(media.path, paths));
  }
}

/** What an institution or a lesson still holds stays, with no trace of who uploaded it. */
export function removeUploadsOf(platform: Platform, userId: string): Promise<void> {
  return siftUploads(platform, eq(media.ownerId, userId), { ownerId: null });
}

export async function sweepMedia(platform: Platform): Promise<void> {
  const now = platform.clock.now();
  await siftUploads(platform, lte(media.checkAt, now.toISOString()), {
    checkAt: addDays(now, RECHECK_DAYS).toISOString(),
  });
  for (;;) {
    const due = await platform.db
      .select({ key: looseFiles.key })
      .from(looseFiles)
      .where(lte(looseFiles.removeAt, now.toISOString()))
      .limit(BATCH);
    if (due.length === 0) return;
    await removeFiles(
      platform,
      due.map(({ key }) => key),
    );
  }
}

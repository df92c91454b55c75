import { limits } from '@art-jobs/contract/limits';
import type { NewWork } from '@art-jobs/contract/seekers/inputs';
import type { WorkItem } from '@art-jobs/contract/seekers/portfolio';
import { and, asc, eq, sql } from 'drizzle-orm';
import type { Queryable } from '../../platform/database/database';
import { ApiError, found, invalid } from '../../platform/http/ApiError';
import type { Viewer } from '../../platform/http/viewer';
import type { Platform } from '../../platform/platform';
import { removeMedia } from '../media/removal';
import { media } from '../media/tables';
import { requireOwnUpload } from '../media/uploads';
import { linksFor, type LinkTo } from './cards';
import { editSeeker } from './editing';
import { works } from './tables';

export async function readWorks(
  db: Queryable,
  seekerId: string,
  linkTo: LinkTo,
): Promise<WorkItem[]> {
  const rows = await db
    .select({
      id: works.id,
      kind: media.kind,
      mediaPath: works.mediaPath,
      thumbPath: media.thumbPath,
      width: media.width,
      height: media.height,
      caption: works.caption,
    })
    .from(works)
    .innerJoin(media, eq(media.path, works.mediaPath))
    .where(eq(works.seekerId, seekerId))
    .orderBy(asc(works.position));
  return rows.map((row, order) => ({
    ...row,
    seekerId,
    order,
    mediaUrl: linkTo(row.mediaPath),
    thumbUrl: linkTo(row.thumbPath),
  }));
}

/** Runs an edit, and answers with the gallery as it then is. */
function editWorks(
  platform: Platform,
  viewer: Viewer,
  edit: (tx: Queryable) => Promise<void>,
): Promise<WorkItem[]> {
  return editSeeker(platform, viewer.userId, async (tx) => {
    await edit(tx);
    return readWorks(tx, viewer.userId, linksFor(platform, viewer));
  });
}

export async function addWork(
  platform: Platform,
  viewer: Viewer,
  work: NewWork,
): Promise<WorkItem> {
  const seekerId = viewer.userId;
  const gallery = await editWorks(platform, viewer, async (tx) => {
    await requireOwnUpload(tx, seekerId, work.mediaPath, 'mediaPath');
    const position = sql`(select coalesce(max(position) + 1, 0) from works where seeker_id = ${seekerId})`;
    await tx
      .insert(works)
      .values({ ...work, seekerId, position })
      .onConflictDoNothing();
    if ((await tx.$count(works, eq(works.seekerId, seekerId))) > limits.works)
      throw new ApiError('too_many_works', { limit: limits.works });
  });
  return found(gallery.find(({ mediaPath }) => mediaPath === work.mediaPath));
}

export async function changeCaption(
  platform: Platform,
  viewer: Viewer,
  id: string,
  caption: string,
): Promise<WorkItem> {
  const gallery = await editWorks(platform, viewer, async (tx) => {
    const isHers = and(eq(works.id, id), eq(works.seekerId, viewer.userId));
    found((await tx.update(works).set({ caption }).where(isHers).returning())[0]);
  });
  return found(gallery.find((work) => work.id === id));
}

/** A work that another device has just added is not in `ids`, and goes last. */
export function orderWorks(platform: Platform, viewer: Viewer, ids: string[]): Promise<WorkItem[]> {
  return editWorks(platform, viewer, async (tx) => {
    const isHers = eq(works.seekerId, viewer.userId);
    const rows = await tx
      .select({ id: works.id })
      .from(works)
      .where(isHers)
      .orderBy(works.position);
    const known = rows.map(({ id }) => id);
    if (new Set(ids).size < ids.length) throw invalid({ ids: { code: 'invalid' } });
    if (ids.some((id) => !known.includes(id))) throw invalid({ ids: { code: 'unknownRecord' } });
    const order = [...new Set([...ids, ...known])];
    await tx
      .update(works)
      .set({ position: sql`array_position(${sql.param(order)}::uuid[], ${works.id})` })
      .where(isHers);
  });
}

export async function removeWork(platform: Platform, seekerId: string, id: string): Promise<void> {
  const { mediaPath } = await editSeeker(platform, seekerId, async (tx) => {
    const isHers = and(eq(works.id, id), eq(works.seekerId, seekerId));
    return found((await tx.delete(works).where(isHers).returning())[0]);
  });
  await removeMedia(platform, [mediaPath]);
}

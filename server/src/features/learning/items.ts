import { learningItem, type LearningItem } from '@art-jobs/contract/learning/schemas';
import type { Page, PageQuery } from '@art-jobs/contract/paging';
import { and, between, desc, eq, getTableColumns, lt, lte, type SQL } from 'drizzle-orm';
import { found } from '../../platform/http/ApiError';
import { decodeCursor, toPage } from '../../platform/http/cursor';
import type { Viewer } from '../../platform/http/viewer';
import type { Platform } from '../../platform/platform';
import { listDay } from '../candidates/listDay';
import { mediaUrl } from '../media/links';
import { learningItems as items, learningReads as reads } from './tables';

const FALLBACK_DAYS = 7;
const cursorDate = learningItem.shape.publishDate.regex(/^2/);

function timingOf(publishDate: string, today: string): LearningItem['timing'] {
  if (publishDate === today) return 'today';
  return publishDate < today ? 'past' : 'scheduled';
}

async function selectItems(
  platform: Platform,
  viewer: Viewer,
  condition: SQL | undefined,
  limit: number,
): Promise<LearningItem[]> {
  const today = listDay(platform);
  const rows = await platform.db
    .select({ ...getTableColumns(items), readAt: reads.readAt })
    .from(items)
    .leftJoin(reads, and(eq(reads.itemId, items.id), eq(reads.userId, viewer.userId)))
    .where(condition)
    .orderBy(desc(items.publishDate))
    .limit(limit);
  return rows.map((row) => ({
    ...row,
    coverUrl: mediaUrl(platform, viewer, row.coverPath),
    videoUrl: row.videoPath && mediaUrl(platform, viewer, row.videoPath),
    timing: timingOf(row.publishDate, today),
  }));
}

export async function listItems(
  platform: Platform,
  viewer: Viewer,
  { cursor, limit }: PageQuery,
  condition?: SQL,
): Promise<Page<LearningItem>> {
  const past = cursor ? lt(items.publishDate, decodeCursor(cursor, cursorDate)) : undefined;
  const rows = await selectItems(platform, viewer, and(condition, past), limit + 1);
  return toPage(rows, limit, (last) => last.publishDate);
}

export async function listDailyItems(
  platform: Platform,
  viewer: Viewer,
  query: PageQuery,
): Promise<Page<LearningItem>> {
  const lastWeek = between(items.publishDate, listDay(platform, FALLBACK_DAYS), listDay(platform));
  const page = await listItems(platform, viewer, query, lastWeek);
  const [latest] = page.items;
  return latest?.timing === 'today' ? { items: [latest], nextCursor: null } : page;
}

export async function readItem(
  platform: Platform,
  viewer: Viewer,
  id: string,
): Promise<LearningItem> {
  const isOut = viewer.role === 'admin' ? undefined : lte(items.publishDate, listDay(platform));
  const [item] = await selectItems(platform, viewer, and(eq(items.id, id), isOut), 1);
  return found(item);
}

export async function markRead(platform: Platform, viewer: Viewer, itemId: string): Promise<void> {
  const isOut = and(eq(items.id, itemId), lte(items.publishDate, listDay(platform)));
  await platform.db.transaction(async (tx) => {
    // The lock keeps a deletion from landing between the check and the mark.
    const [item] = await tx.select({ id: items.id }).from(items).where(isOut).for('key share');
    await tx
      .insert(reads)
      .values({
        userId: viewer.userId,
        itemId: found(item).id,
        readAt: platform.clock.now().toISOString(),
      })
      .onConflictDoNothing();
  });
}

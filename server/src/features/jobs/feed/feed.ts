import { id } from '@art-jobs/contract/fields';
import type { FeedQuery, JobCard } from '@art-jobs/contract/jobs/schemas';
import type { JobTab } from '@art-jobs/contract/jobs/states';
import type { Page } from '@art-jobs/contract/paging';
import { searchWords } from '@art-jobs/contract/typed';
import { z } from 'zod';
import { cursorTime, decodeCursor, toPage } from '../../../platform/http/cursor';
import { requireAccess, type Viewer } from '../../../platform/http/viewer';
import { isoTime } from '../../../platform/isoTime';
import type { Platform } from '../../../platform/platform';
import { toCard } from '../cards';
import type { Ranker, Walk } from './walk';

/** The walk's "now", then the last job's rank. */
const positions = {
  recommended: z.tuple([cursorTime, z.int().min(1).max(100), cursorTime, id]),
  latest: z.tuple([cursorTime, z.literal(0), cursorTime, id]),
};

function resume(tab: JobTab, cursor: string): Pick<Walk, 'now' | 'after'> {
  const [now, score, publishedAt, jobId] = decodeCursor(cursor, positions[tab]);
  return { now: new Date(now), after: { score, publishedMs: Date.parse(publishedAt), id: jobId } };
}

export async function readFeed(
  { clock }: Platform,
  rank: Ranker,
  viewer: Viewer,
  { tab = viewer.seeker ? 'recommended' : 'latest', cursor, limit, q = '', ...filters }: FeedQuery,
): Promise<Page<JobCard>> {
  const expectations = tab === 'recommended' ? requireAccess(viewer, 'seeker').seeker : null;
  const now = clock.now();
  const start = cursor ? resume(tab, cursor) : { now, after: null };
  const walk = { ...start, viewerId: viewer.userId, expectations, filters, words: searchWords(q) };
  const { items, nextCursor } = toPage(await rank(walk, limit + 1), limit, (last) => [
    walk.now.toISOString(),
    last.score,
    isoTime(last.publishedMs),
    last.id,
  ]);
  return { items: items.map((row) => toCard(row, viewer, now, walk.now)), nextCursor };
}

import { id } from '@art-jobs/contract/fields';
import type { FeedQuery, JobCard } from '@art-jobs/contract/jobs/schemas';
import type { JobTab } from '@art-jobs/contract/jobs/states';
import type { Page } from '@art-jobs/contract/paging';
import { z } from 'zod';
import { cursorTime, decodeCursor, toPage } from '../../../platform/http/cursor';
import { requireAccess, type Viewer } from '../../../platform/http/viewer';
import type { Platform } from '../../../platform/platform';
import { readJobCards } from '../cards';
import type { Ranker, Walk } from './walk';

// Ranking compares times as text, so they must be spelt as the server spells them.
const time = cursorTime.length('2000-01-01T00:00:00.000Z'.length);

/** The walk's "now", then the last job's rank. */
const positions = {
  recommended: z.tuple([time, z.int().min(1).max(100), time, id]),
  latest: z.tuple([time, z.literal(0), time, id]),
};

function resume(tab: JobTab, cursor: string): Pick<Walk, 'now' | 'after'> {
  const [now, score, publishedAt, jobId] = decodeCursor(cursor, positions[tab]);
  return { now: new Date(now), after: { score, publishedAt, id: jobId } };
}

export async function readFeed(
  platform: Platform,
  rank: Ranker,
  viewer: Viewer,
  { tab = viewer.seeker ? 'recommended' : 'latest', cursor, limit, ...filters }: FeedQuery,
): Promise<Page<JobCard>> {
  const expectations = tab === 'recommended' ? requireAccess(viewer, 'seeker').seeker : null;
  const { now, after } = cursor ? resume(tab, cursor) : { now: platform.clock.now(), after: null };
  const ranks = await rank({ now, after, expectations, filters }, limit + 1);
  const page = toPage(ranks, limit, (last) => [now, last.score, last.publishedAt, last.id]);
  const ids = page.items.map((item) => item.id);
  const cards = await readJobCards(platform, viewer, ids, now);
  // One may have closed between the two reads.
  return { ...page, items: cards.filter(({ state }) => state === 'open') };
}

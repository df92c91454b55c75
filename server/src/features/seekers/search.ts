import type { Page } from '@art-jobs/contract/paging';
import type { SeekerCard } from '@art-jobs/contract/seekers/profile';
import type { SeekerSearch } from '@art-jobs/contract/seekers/routes';
import { searchWords } from '@art-jobs/contract/typed';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../platform/database/database';
import { ApiError, invalid } from '../../platform/http/ApiError';
import { pastCursor, toPage } from '../../platform/http/cursor';
import { requireAccess, type Viewer } from '../../platform/http/viewer';
import type { Platform } from '../../platform/platform';
import { keysOfWord } from '../jobs/searchKeys';
import { readerFor, readSeekerCards, type Reader } from './cards';
import { facetKeysOf } from './editing';
import { isOfferedTo } from './listed';
import { isListed, seekers } from './tables';

/** How many of the newest seekers are tried before the text index takes over. */
const PROBE_ROWS = 4000;

const newestFirst = sql`order by seekers.updated_at desc, seekers.user_id desc`;

async function requireSearcher(
  platform: Platform,
  viewer: Viewer,
  requestId: string | undefined,
): Promise<Reader> {
  if (viewer.role !== 'consultant') return requireAccess(viewer, 'verified');
  if (!requestId) throw invalid({ requestId: { code: 'required' } });
  const reader = await readerFor(platform, viewer, requestId);
  if (!reader.membership?.isVerified) throw new ApiError('institution_suspended');
  return reader;
}

/**
 * A common word fills a page from the newest few seekers, however many there are. Only a word that
 * is scarce among them goes to the text index, and being scarce it has few matches to sort.
 */
async function findIds(db: Queryable, reader: Reader, search: SeekerSearch): Promise<string[]> {
  const { discipline, city } = search;
  const words = searchWords(search.q ?? '');
  const count = search.limit + 1;
  const past = pastCursor(search.cursor, [seekers.updatedAt, seekers.userId]);
  const hasWords = and(...words.map((word) => sql`strpos(seekers.search_text, ${word}) > 0`));
  const columns = sql`user_id, updated_at, visible, hidden_at`;

  async function firstOffered(matches: SQL): Promise<string[]> {
    const { rows } = await db.execute<{ id: string }>(sql`
      select user_id as id from (${matches}) seekers
      where ${isOfferedTo(reader)} ${newestFirst} limit ${count}`);
    return rows.map(({ id }) => id);
  }

  const inRange = and(
    isListed,
    discipline && eq(seekers.discipline, discipline),
    city ? eq(seekers.city, city) : undefined,
    past,
  );
  const ranged = sql`select ${columns}, search_text from seekers where ${inRange}`;
  if (!hasWords) return firstOffered(ranged);

  // A filter narrows the text index too, so that it pays off sooner.
  const probeRows = PROBE_ROWS / (discipline ? 2 : 1) / (city ? 4 : 1);
  const probed = await firstOffered(
    sql`select ${columns} from (${ranged} ${newestFirst} limit ${probeRows}) seekers where ${hasWords}`,
  );
  if (probed.length === count) return probed;

  // `offset 0` fixes the order of work: the index, the sort, and the visibility rule only for the page.
  const keys = [...new Set([...words.flatMap(keysOfWord), ...facetKeysOf(search)])];
  return firstOffered(sql`
    select * from (
      select ${columns} from seekers
      where ${isListed} and search_keys @> ${sql.param(keys)}::int[] and ${hasWords} offset 0) seekers
    where ${past ?? sql`true`} ${newestFirst} offset 0`);
}

export async function searchSeekers(
  platform: Platform,
  viewer: Viewer,
  search: SeekerSearch,
): Promise<Page<SeekerCard>> {
  const reader = await requireSearcher(platform, viewer, search.requestId);
  const ids = await findIds(platform.db, reader, search);
  const cards = await readSeekerCards(platform, reader, ids);
  const rows = ids.flatMap((id) => cards.get(id) ?? []);
  return toPage(rows, search.limit, ({ updatedAt, userId }) => [updatedAt, userId]);
}

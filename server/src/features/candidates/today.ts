import type {
  Candidate,
  CandidateList,
  CandidateQuery,
} from '@art-jobs/contract/candidates/schemas';
import { and, eq, lt, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Queryable } from '../../platform/database/database';
import { decodeCursor, toPage } from '../../platform/http/cursor';
import type { MemberViewer } from '../../platform/http/viewer';
import type { Platform } from '../../platform/platform';
import { users } from '../accounts/tables';
import { cardColumns, linksFor, withAvatarUrl } from '../seekers/cards';
import { isOfferedTo } from '../seekers/listed';
import { isListed, seekers } from '../seekers/tables';
import { listDay } from './listDay';
import { bestFit, readOffers, type Offer } from './offers';
import { pickCandidates } from './pick';
import { dailyCandidates as shown } from './tables';

const LIST_SIZE = 20;
/** Someone shown on any of this many days before today is not shown again. */
const REST_DAYS = 7;

interface DailyList {
  viewer: MemberViewer;
  day: string;
  offers: Offer[];
}

function isOn({ viewer, day }: DailyList): SQL | undefined {
  return and(eq(shown.institutionId, viewer.membership.institutionId), eq(shown.day, day));
}

/** The list holds only ids, so whoever has hidden, blocked or stopped fitting since drops out here. */
async function readList(platform: Platform, db: Queryable, list: DailyList): Promise<Candidate[]> {
  const rows = await db
    .select(cardColumns)
    .from(shown)
    .innerJoin(seekers, eq(seekers.userId, shown.seekerId))
    .innerJoin(users, eq(users.id, seekers.userId))
    .where(and(isOn(list), isListed, isOfferedTo(list.viewer)))
    .orderBy(shown.position);
  const linkTo = linksFor(platform, list.viewer);
  return rows
    .flatMap((row) => {
      const fit = bestFit(row, list.offers, platform.clock.now());
      return fit ? { ...withAvatarUrl(row, linkTo), ...fit } : [];
    })
    .slice(0, LIST_SIZE)
    .sort((a, b) => b.match.score - a.match.score);
}

function topUp(platform: Platform, list: DailyList): Promise<Candidate[]> {
  const { viewer, day, offers } = list;
  const { institutionId } = viewer.membership;
  return platform.db.transaction(async (tx) => {
    // Colleagues who open the app together must get one list. A row lock would cost a disk write.
    await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${institutionId}, 0))`);
    const current = await readList(platform, tx, list);
    if (current.length === LIST_SIZE) return current;

    const eligible = sql`seekers.user_id not in (select seeker_id from daily_candidates
      where institution_id = ${institutionId} and day >= ${listDay(platform, REST_DAYS)})
      and ${isOfferedTo(viewer)}`;
    const count = LIST_SIZE - current.length;
    const ids = await pickCandidates(tx, { count, offers, eligible, now: platform.clock.now() });
    if (ids.length === 0) return current;

    const first = await tx.$count(shown, isOn(list));
    await tx
      .insert(shown)
      .values(
        ids.map((seekerId, index) => ({ institutionId, day, seekerId, position: first + index })),
      );
    return readList(platform, tx, list);
  });
}

export async function todaysCandidates(
  platform: Platform,
  viewer: MemberViewer,
  { discipline, city, cursor, limit }: CandidateQuery,
): Promise<CandidateList> {
  const start = cursor === undefined ? 0 : decodeCursor(cursor, z.int().min(0).max(LIST_SIZE));
  const offers = await readOffers(platform.db, viewer.membership.institutionId);
  if (offers.length === 0) return { items: [], nextCursor: null, hasOpenJobs: false };

  const list = { viewer, day: listDay(platform), offers };
  const stored = await readList(platform, platform.db, list);
  const all = stored.length === LIST_SIZE ? stored : await topUp(platform, list);
  const fitting = all.filter(
    (seeker) =>
      (!discipline || seeker.discipline === discipline) && (!city || seeker.city === city),
  );
  return { ...toPage(fitting.slice(start), limit, () => start + limit), hasOpenJobs: true };
}

export async function forgetOldLists(platform: Platform): Promise<void> {
  await platform.db.delete(shown).where(lt(shown.day, listDay(platform, REST_DAYS)));
}

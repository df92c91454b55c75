import type { SeekerCard } from '@art-jobs/contract/seekers/profile';
import { and, eq, inArray } from 'drizzle-orm';
import type { Platform } from '../../platform/platform';
import type { Viewer } from '../../platform/http/viewer';
import { users } from '../accounts/tables';
import { onlookerFor } from '../consultants/onlooker';
import { mediaUrl } from '../media/links';
import { seekerVisibleTo, type Onlooker } from '../visibility/visibility';
import { seekers } from './tables';

/** An onlooker, with what the links to her pictures must carry. A `Viewer` is one. */
export type Reader = Onlooker & { sessionId: string; requestId?: string };

export async function readerFor(
  { db }: Platform,
  viewer: Viewer,
  requestId?: string,
): Promise<Reader> {
  return { ...(await onlookerFor(db, viewer, requestId)), sessionId: viewer.sessionId, requestId };
}

export type LinkTo = (path: string) => string;

export function linksFor(platform: Platform, reader: Reader): LinkTo {
  const request = reader.requestId ? `&requestId=${reader.requestId}` : '';
  return (path) => mediaUrl(platform, reader, path) + request;
}

export const factColumns = {
  userId: seekers.userId,
  discipline: seekers.discipline,
  city: seekers.city,
  yearsExp: seekers.yearsExp,
  salaryMin: seekers.salaryMin,
  salaryMax: seekers.salaryMax,
  status: seekers.status,
  updatedAt: seekers.updatedAt,
};

/** For a query that joins `seekers` and `users`. */
export const cardColumns = {
  ...factColumns,
  displayName: users.displayName,
  avatarPath: users.avatarPath,
};

export function withAvatarUrl<Row extends { avatarPath: string | null }>(
  { avatarPath, ...row }: Row,
  linkTo: LinkTo,
): Omit<Row, 'avatarPath'> & { avatarUrl: string | null } {
  return { ...row, avatarUrl: avatarPath && linkTo(avatarPath) };
}

/** Holds only the seekers whom the reader may see. */
export async function readSeekerCards(
  platform: Platform,
  reader: Reader,
  ids: string[],
): Promise<Map<string, SeekerCard>> {
  if (ids.length === 0) return new Map();
  const rows = await platform.db
    .select(cardColumns)
    .from(seekers)
    .innerJoin(users, eq(users.id, seekers.userId))
    .where(and(inArray(seekers.userId, ids), seekerVisibleTo(reader)));
  const linkTo = linksFor(platform, reader);
  return new Map(rows.map((row) => [row.userId, withAvatarUrl(row, linkTo)]));
}

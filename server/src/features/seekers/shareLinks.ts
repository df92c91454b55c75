import { eq, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../platform/database/database';
import type { Viewer } from '../../platform/http/viewer';
import type { Platform } from '../../platform/platform';
import { randomToken } from '../../platform/tokens';
import { mediaUrl } from '../media/links';
import { shutsOut } from '../visibility/visibility';
import type { LinkTo } from './cards';
import { seekers } from './tables';

/** The condition on `seekers` under which "Anyone with the link" opens her portfolio and its files. */
export function opensByLink(token: string, viewer: Viewer | null): SQL {
  const institutionId = viewer?.membership?.institutionId;
  const isShutOut = institutionId
    ? sql`seekers.user_id <> ${viewer.userId} and ${shutsOut(sql`seekers.user_id`, institutionId)}`
    : sql`false`;
  return sql`(seekers.share_token = ${token} and seekers.visible and not (${isShutOut})
    and exists (select from users sharer where sharer.id = seekers.user_id
      and sharer.deleted_at is null and sharer.suspended_at is null))`;
}

/** A signed-in viewer's links say who she is, so that a later block closes them. */
export function sharedLinks(platform: Platform, token: string, viewer: Viewer | null): LinkTo {
  return (path) =>
    `${viewer ? `${mediaUrl(platform, viewer, path)}&` : `/api/media/${path}?`}share=${token}`;
}

export async function renewShareLink(db: Queryable, userId: string): Promise<string> {
  const shareToken = randomToken();
  await db.update(seekers).set({ shareToken }).where(eq(seekers.userId, userId));
  return shareToken;
}

export async function revokeShareLink(db: Queryable, userId: string): Promise<void> {
  await db.update(seekers).set({ shareToken: null }).where(eq(seekers.userId, userId));
}

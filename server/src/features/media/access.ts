import type { MediaCredentials } from '@art-jobs/contract/media/schemas';
import { and, eq, or, sql, type SQL } from 'drizzle-orm';
import { ApiError, found } from '../../platform/http/ApiError';
import type { Viewer } from '../../platform/http/viewer';
import type { Platform } from '../../platform/platform';
import { viewerOfSession } from '../accounts/authenticate';
import { onlookerFor } from '../consultants/onlooker';
import { inPortfolio } from '../seekers/mediaUses';
import { opensByLink } from '../seekers/shareLinks';
import { seekerVisibleTo } from '../visibility/visibility';
import { isSignedFor } from './links';
import { media } from './tables';
import { isOpenTo } from './uses';

export interface StoredFile {
  key: string;
  bytes: number;
}

async function signerOf(
  platform: Platform,
  path: string,
  { session, signature }: MediaCredentials,
): Promise<Viewer | null> {
  if (!session) return null;
  const isGenuine = isSignedFor(platform, session, path, signature ?? '');
  return found(isGenuine ? await viewerOfSession(platform, session) : null, 'unauthenticated');
}

async function rightOf(
  platform: Platform,
  viewer: Viewer | null,
  { share, requestId }: MediaCredentials,
): Promise<SQL> {
  const path = sql`media.path`;
  if (share) return inPortfolio(path, opensByLink(share, viewer));
  if (!viewer) throw new ApiError('unauthenticated');
  if (!requestId) return isOpenTo(platform, viewer);
  return inPortfolio(path, seekerVisibleTo(await onlookerFor(platform.db, viewer, requestId)));
}

/** Checked at every fetch. A file that is forbidden looks the same as one that does not exist. */
export async function requireOpenFile(
  platform: Platform,
  caller: Viewer | null,
  key: string,
  credentials: MediaCredentials,
): Promise<StoredFile> {
  const viewer = caller ?? (await signerOf(platform, key, credentials));
  const right = await rightOf(platform, viewer, credentials);
  const [row] = await platform.db
    .select({ path: media.path, bytes: media.bytes, thumbBytes: media.thumbBytes })
    .from(media)
    .where(and(or(eq(media.path, key), eq(media.thumbPath, key)), right));
  const { path, bytes, thumbBytes } = found(row);
  return { key, bytes: key === path ? bytes : thumbBytes };
}

import type { UploadedMedia } from '@art-jobs/contract/media/schemas';
import type { Request } from 'express';
import type { Viewer } from '../../platform/http/viewer';
import type { Platform } from '../../platform/platform';
import { mediaUrl } from './links';
import { receiveUpload } from './receive';
import { requireRoom, storeUpload } from './store';
import { inWorkFolder } from './workFolder';

export async function acceptUpload(
  platform: Platform,
  viewer: Viewer,
  request: Request,
): Promise<UploadedMedia> {
  // Someone with no room left hears so before sending the file.
  await requireRoom(platform.db, viewer.userId, 1);
  const { path, thumbPath, kind, width, height } = await inWorkFolder(
    platform.config,
    async (folder) => storeUpload(platform, viewer.userId, await receiveUpload(request, folder)),
  );
  return {
    mediaPath: path,
    thumbPath,
    mediaUrl: mediaUrl(platform, viewer, path),
    thumbUrl: mediaUrl(platform, viewer, thumbPath),
    kind,
    width,
    height,
  };
}

import { randomUUID } from 'node:crypto';
import { stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { limits } from '@art-jobs/contract/limits';
import { addHours } from 'date-fns/addHours';
import { eq, inArray, sum } from 'drizzle-orm';
import type { Queryable } from '../../platform/database/database';
import { ApiError } from '../../platform/http/ApiError';
import type { Platform } from '../../platform/platform';
import { lockUser } from '../accounts/users';
import { blankThumbnail, convertImage, thumbnailOf, type Jpeg, type Size } from './images';
import type { Received } from './receive';
import { looseFiles, media, type Upload } from './tables';
import { convertVideo } from './videos';
import { inWorkFolder } from './workFolder';

const UNATTACHED_HOURS = 24;

interface Converted extends Size {
  extension: string;
  thumbnail: Jpeg;
}

async function convert({ kind, file, poster }: Received, target: string): Promise<Converted> {
  if (kind === 'image') {
    const image = await convertImage(file);
    await writeFile(target, image.bytes);
    return { ...image, extension: 'jpg', thumbnail: await thumbnailOf(image) };
  }
  const thumbnail = await (poster ? thumbnailOf(await convertImage(poster)) : blankThumbnail());
  const { container, ...size } = await convertVideo(file, target);
  return { ...size, extension: container, thumbnail };
}

export async function requireRoom(db: Queryable, ownerId: string, bytes: number): Promise<void> {
  const [used] = await db
    .select({ files: sum(media.bytes), thumbnails: sum(media.thumbBytes) })
    .from(media)
    .where(eq(media.ownerId, ownerId));
  if (Number(used?.files) + Number(used?.thumbnails) + bytes > limits.mediaBytesPerUser)
    throw new ApiError('storage_full', { limit: limits.mediaBytesPerUser / 1024 ** 3 });
}

/** Checks, cleans and stores files that are on this machine. A refusal leaves nothing behind. */
export function storeUpload(
  { config, clock, db, storage }: Platform,
  ownerId: string,
  received: Received,
): Promise<Upload> {
  return inWorkFolder(config, async (folder) => {
    const [file, thumbnailFile] = [join(folder, 'file'), join(folder, 'thumbnail')];
    const { extension, thumbnail, width, height } = await convert(received, file);
    await writeFile(thumbnailFile, thumbnail.bytes);

    const name = randomUUID().replace(/^../, '$&/$&');
    const upload: Upload = {
      path: `${name}.${extension}`,
      thumbPath: `${name}-thumb.jpg`,
      ownerId,
      kind: received.kind,
      bytes: (await stat(file)).size,
      thumbBytes: thumbnail.bytes.length,
      width,
      height,
      createdAt: clock.now().toISOString(),
      checkAt: addHours(clock.now(), UNATTACHED_HOURS).toISOString(),
    };
    const keys = [upload.path, upload.thumbPath];

    await db.insert(looseFiles).values(keys.map((key) => ({ key, removeAt: upload.checkAt })));
    await storage.putFile(upload.path, file);
    await storage.putFile(upload.thumbPath, thumbnailFile);
    try {
      await db.transaction(async (tx) => {
        // Uploads that end together take turns, so the quota holds.
        await lockUser(tx, ownerId);
        await requireRoom(tx, ownerId, upload.bytes + upload.thumbBytes);
        await tx.insert(media).values(upload);
        await tx.delete(looseFiles).where(inArray(looseFiles.key, keys));
      });
    } catch (error) {
      // After any other error the commit may have gone through, so the sweep decides.
      if (error instanceof ApiError) await Promise.all(keys.map((key) => storage.remove(key)));
      throw error;
    }
    return upload;
  });
}

import { createHash } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { OperatorError } from '../platform/operatorError';
import type { Platform } from '../platform/platform';
import { MissingFileError, type Storage } from '../platform/storage/storage';

/** Names this install wherever it meets others, without giving its secret away. */
export function installationId(secret: Uint8Array): string {
  return createHash('sha256').update('installation').update(secret).digest('hex').slice(0, 16);
}

const markerKey = (secret: Uint8Array): string => `install-${installationId(secret)}.txt`;

/** Leaves a small file that says which database this storage belongs to. */
export async function markStorage(storage: Storage, secret: Uint8Array): Promise<void> {
  const dir = await mkdtemp(join(tmpdir(), 'art-jobs-'));
  try {
    await writeFile(
      join(dir, 'marker'),
      'Art Jobs keeps its media here. Do not delete this file.\n',
    );
    await storage.putFile(markerKey(secret), join(dir, 'marker'));
  } catch (error) {
    throw OperatorError.because('Cannot write to the media storage', error);
  } finally {
    await rm(dir, { recursive: true });
  }
}

/** Refuses storage other than the one that holds this database's media or that its peers use. */
export async function claimStorage(
  { storage, secret, pool }: Pick<Platform, 'storage' | 'secret' | 'pool'>,
  hasPeers: boolean,
): Promise<void> {
  try {
    (await storage.read(markerKey(secret))).destroy();
    return;
  } catch (error) {
    if (!(error instanceof MissingFileError)) throw error;
  }
  if (hasPeers || (await pool.query('select from media limit 1')).rowCount) {
    throw new OperatorError(
      'This database keeps its media somewhere else, and starting here would split it. Use the same ' +
        'S3_* settings or DATA_DIR as before, or move the install with "backup" and "restore".',
    );
  }
  await markStorage(storage, secret);
}

import { randomUUID } from 'node:crypto';
import { copyFile, mkdir, open, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { flushToDisk, hasErrorCode } from '../files';
import { checkedKey, MissingFileError, type OpenStorage } from './storage';

const PARTIAL_DIR = '.partial';

export function diskStorageDir(dataDir: string): string {
  return join(dataDir, 'media');
}

/** Removes the copies that a crash cut short. For when no other process is writing. */
export async function clearPartialFiles(root: string): Promise<void> {
  await rm(join(root, PARTIAL_DIR), { recursive: true, force: true });
}

export async function openDiskStorage(root: string): Promise<OpenStorage> {
  const pathOf = (key: string): string => join(root, checkedKey(key));
  await mkdir(root, { recursive: true, mode: 0o700 });

  return {
    async putFile(key, localPath) {
      const path = pathOf(key);
      const partial = join(root, PARTIAL_DIR, randomUUID());
      await mkdir(dirname(partial), { recursive: true });
      try {
        await copyFile(localPath, partial);
        await flushToDisk(partial);
        await mkdir(dirname(path), { recursive: true });
        await rename(partial, path);
      } finally {
        await rm(partial, { force: true });
      }
      for (let folder = path; folder !== root;) await flushToDisk((folder = dirname(folder)));
    },
    async read(key, range) {
      try {
        return (await open(pathOf(key))).createReadStream(range);
      } catch (error) {
        throw hasErrorCode(error, 'ENOENT') ? new MissingFileError(key) : error;
      }
    },
    remove: async (key) => rm(pathOf(key), { force: true }),
    close() {},
  };
}

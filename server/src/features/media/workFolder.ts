import { mkdir, mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { Config } from '../../platform/config';

const ABANDONED_AFTER_MS = 24 * 60 * 60 * 1000;

/** In the data folder, since the system's temporary one is often memory. */
async function openRoot({ dataDir }: Config): Promise<string> {
  const root = join(dataDir, 'incoming');
  await mkdir(root, { recursive: true, mode: 0o700 });
  return root;
}

/** Lends an empty folder, and removes it however the work ends. */
export async function inWorkFolder<Result>(
  config: Config,
  work: (folder: string) => Promise<Result>,
): Promise<Result> {
  const folder = await mkdtemp(join(await openRoot(config), 'upload-'));
  try {
    return await work(folder);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}

/** Removes the folders that a crash left. */
export async function clearWorkFolders(config: Config, now: Date): Promise<void> {
  const root = await openRoot(config);
  for (const name of await readdir(root)) {
    const folder = join(root, name);
    const stats = await stat(folder).catch(() => null);
    if (stats && now.getTime() - stats.mtimeMs > ABANDONED_AFTER_MS)
      await rm(folder, { recursive: true, force: true });
  }
}

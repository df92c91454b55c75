import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { npm, readJson, root, withLock, withProgress } from './shell.mjs';

export const INSTALLING = 'ART_JOBS_INSTALLING';

/** Optional packages are left out, since most are for other systems. */
function isInstalled() {
  const { packages } = readJson(join(root, 'package-lock.json'));
  return Object.entries(packages).every(
    ([path, { version, optional, devOptional, link }]) =>
      optional ||
      devOptional ||
      (link
        ? existsSync(join(root, path))
        : readJson(join(root, path, 'package.json'))?.version === version),
  );
}

export async function installIfStale() {
  if (isInstalled()) return;
  await withLock('install', async () => {
    if (isInstalled()) return;
    // `ci` would first delete node_modules, from under anything that is running.
    const command = existsSync(join(root, 'node_modules')) ? ['install', '--no-save'] : ['ci'];
    await withProgress('Installing packages', () =>
      npm([...command, '--include=dev', '--no-audit', '--no-fund'], { [INSTALLING]: '1' }),
    );
  });
}

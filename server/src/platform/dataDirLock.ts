import { randomBytes, randomInt } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, readdir, rename, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { isListening, withShortPath } from './localSocket';
import { OperatorError } from './operatorError';

type Release = () => Promise<void>;

const ATTEMPTS = 5;

/** A folder that only the owner can enter, for sockets and other things of a running process. */
export async function runDirOf(dataDir: string): Promise<string> {
  const runDir = join(dataDir, 'run');
  await mkdir(runDir, { recursive: true, mode: 0o700 }).catch((error: unknown) => {
    throw OperatorError.because('Cannot write to DATA_DIR', error);
  });
  return runDir;
}

async function hasRival(dir: string, ownName: string): Promise<boolean> {
  for (const name of await readdir(dir)) {
    if (name === ownName || !name.endsWith('.lock')) continue;
    if (await isListening(join(dir, name))) return true;
    await rm(join(dir, name), { force: true });
  }
  return false;
}

/** Announces itself before it looks for others, so two can both lose but never both win. */
async function tryLock(runDir: string, shortDir: string): Promise<Release | null> {
  const id = randomBytes(6).toString('hex');
  const name = `${id}.lock`;
  const server = createServer((socket) => socket.destroy()).unref();
  await once(server.listen(join(shortDir, id)), 'listening');
  await rename(join(runDir, id), join(runDir, name));

  const release = async (): Promise<void> => {
    await rm(join(runDir, name), { force: true });
    server.close();
  };
  if (!(await hasRival(shortDir, name))) return release;
  await release();
  return null;
}

/**
 * Takes the data folder for this process. The lock is a listening socket, so a crash releases it
 * at once, and it holds between containers that share the folder, where process ids mean nothing.
 */
export async function lockDataDir(dataDir: string): Promise<Release> {
  const runDir = await runDirOf(dataDir);
  for (let attempt = 1; attempt <= ATTEMPTS; attempt++) {
    const release = await withShortPath(runDir, (shortDir) => tryLock(runDir, shortDir));
    if (release) return release;
    await sleep(randomInt(10, 100));
  }
  throw new OperatorError(
    `Another Art Jobs process is using ${dataDir}. Stop it, or set another DATA_DIR.`,
  );
}

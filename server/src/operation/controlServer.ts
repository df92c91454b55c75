import { once } from 'node:events';
import { constants } from 'node:fs';
import { chmod, cp, mkdir, mkdtemp, readdir, rm } from 'node:fs/promises';
import { createServer, type Socket } from 'node:net';
import { basename, join } from 'node:path';
import { sql } from 'drizzle-orm';
import { addAdmin } from '../features/accounts/admins';
import { embeddedDatabaseDir } from '../platform/database/embedded';
import { runDirOf } from '../platform/dataDirLock';
import type { Context } from '../platform/feature';
import { withShortPath } from '../platform/localSocket';
import { CONTROL_SOCKET, readLine, type ControlReply, type ControlRequest } from './controlClient';

const SNAPSHOT_PREFIX = 'snapshot-';

const remove = (path: string): Promise<void> => rm(path, { recursive: true, force: true });

/** The transaction holds the only connection, so nothing writes while the files are copied. */
async function copyDatabase({ db, config }: Context, dataDir: string): Promise<void> {
  await mkdir(dataDir, { recursive: true });
  await db.transaction(async (tx) => {
    await tx.execute(sql`checkpoint`);
    await cp(embeddedDatabaseDir(config.dataDir), embeddedDatabaseDir(dataDir), {
      recursive: true,
      mode: constants.COPYFILE_FICLONE,
    });
  });
}

async function handle(context: Context, runDir: string, socket: Socket): Promise<void> {
  const hungUp = new Promise((resolve) => socket.on('error', resolve).on('close', resolve));
  const reply = (body: ControlReply): void => void socket.write(`${JSON.stringify(body)}\n`);
  let snapshotDir: string | null = null;
  try {
    const request = await readLine<ControlRequest>(socket);
    if (request.command === 'addAdmin') {
      await addAdmin(context, request.email, request.password);
      reply({});
    } else {
      snapshotDir = await mkdtemp(join(runDir, SNAPSHOT_PREFIX));
      await copyDatabase(context, snapshotDir);
      reply({ name: basename(snapshotDir) });
    }
  } catch (error) {
    reply({ error: error instanceof Error ? error.message : String(error) });
  }
  await hungUp;
  if (snapshotDir) await remove(snapshotDir);
}

/**
 * Lets `admin` and `backup` reach the embedded database while this process holds it, through a
 * socket that only the folder's owner can open. Returns the function that stops serving.
 */
export async function serveControl(context: Context): Promise<() => Promise<void>> {
  const runDir = await runDirOf(context.config.dataDir);
  await chmod(runDir, 0o700);
  for (const name of await readdir(runDir)) {
    const isLeftover = name === CONTROL_SOCKET || name.startsWith(SNAPSHOT_PREFIX);
    if (isLeftover) await remove(join(runDir, name));
  }

  const callers = new Map<Socket, Promise<unknown>>();
  const server = createServer((socket) => {
    const handled = handle(context, runDir, socket)
      .catch((err: unknown) => context.log.error({ err }, 'A snapshot could not be removed'))
      .finally(() => callers.delete(socket));
    callers.set(socket, handled);
  });
  await withShortPath(runDir, (dir) => once(server.listen(join(dir, CONTROL_SOCKET)), 'listening'));
  return async () => {
    server.close();
    // A backup under way fails, which is better than a copy of the database left behind.
    for (const socket of callers.keys()) socket.destroy();
    await Promise.all(callers.values());
  };
}

import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type pg from 'pg';
import { askRunningServer } from '../operation/controlClient';
import { createCleanups } from '../platform/cleanups';
import type { Config } from '../platform/config';
import { openDatabase } from '../platform/database/database';
import { embeddedDatabaseDir } from '../platform/database/embedded';
import { inTransaction } from '../platform/database/inTransaction';
import { runDirOf } from '../platform/dataDirLock';
import { createLog } from '../platform/log';
import { OperatorError } from '../platform/operatorError';
import { pinTextFormats } from './records';

/**
 * Reads the records as they were at one instant. A server that holds the embedded database hands
 * over a copy of its files, so that it pauses for the copy and not for the whole backup.
 */
export async function withSnapshot<T>(
  config: Config,
  read: (client: pg.ClientBase) => Promise<T>,
): Promise<T> {
  if (config.database.kind === 'disk' && !existsSync(embeddedDatabaseDir(config.dataDir))) {
    throw new OperatorError(`There is nothing to back up in ${config.dataDir}. Check DATA_DIR.`);
  }
  const cleanups = createCleanups();
  try {
    const copy = await askRunningServer(config, { command: 'snapshot' });
    cleanups.add(() => copy?.release());
    const dataDir = copy?.name ? join(await runDirOf(config.dataDir), copy.name) : config.dataDir;
    const { pool, close } = await openDatabase({ ...config, dataDir }, createLog('error'));
    cleanups.add(close);
    return await inTransaction(
      pool,
      'begin isolation level repeatable read read only',
      async (client) => {
        await pinTextFormats(client);
        return read(client);
      },
    );
  } finally {
    await cleanups.run();
  }
}

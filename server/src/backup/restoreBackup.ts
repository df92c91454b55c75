import { createWriteStream } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { gunzipSync } from 'node:zlib';
import { getTableName } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import type pg from 'pg';
import { markStorage } from '../operation/mediaLocation';
import { SeatTakenError, takeSeat } from '../operation/seat';
import { createCleanups, type Cleanups } from '../platform/cleanups';
import type { Config } from '../platform/config';
import { openDatabase } from '../platform/database/database';
import { inTransaction } from '../platform/database/inTransaction';
import {
  appliedMigrations,
  applyMigrations,
  readMigrations,
  refuseUnknownMigrations,
} from '../platform/database/migrate';
import { installation, taskSchedule } from '../platform/database/tables';
import { createLog } from '../platform/log';
import { OperatorError } from '../platform/operatorError';
import { loadSecret } from '../platform/secret';
import { openStorage } from '../platform/storage/openStorage';
import type { Storage } from '../platform/storage/storage';
import { readArchive } from './archive';
import { checkBackup } from './checkBackup';
import { MEDIA_PREFIX, RECORDS_PREFIX, type Footer, type Progress } from './format';
import {
  hasRows,
  listTables,
  pinTextFormats,
  withoutForeignKeys,
  writeRows,
  writeSequences,
} from './records';

/** A server writes to these by merely starting, so they do not make an install non-empty. */
const START_UP_TABLES: string[] = [installation, taskSchedule].map(getTableName);

async function prepareEmptyTarget(client: pg.ClientBase, backupMigrations: number): Promise<void> {
  const applied = await appliedMigrations(client);
  const tables = await listTables(client);
  for (const table of tables) {
    if (
      applied.length === 0 ||
      (!START_UP_TABLES.includes(table) && (await hasRows(client, table)))
    ) {
      throw new OperatorError('The target is not empty. Restore into a new DATA_DIR or database.');
    }
  }
  if (applied.length > backupMigrations) {
    throw new OperatorError('The target is newer than the backup. Use a new DATA_DIR or database.');
  }
  await applyMigrations(client, readMigrations().slice(0, backupMigrations));
  await client.query(`truncate ${START_UP_TABLES.join(', ')}`);
}

async function load(
  file: string,
  { droppedFiles }: Footer,
  target: { client: pg.ClientBase; storage: Storage; stagingFile: string },
  progress: Progress,
): Promise<void> {
  const dropped = new Set(droppedFiles);
  let [files, records] = [0, 0];
  for await (const { name, content } of readArchive(file)) {
    if (name.startsWith(MEDIA_PREFIX)) {
      const key = name.slice(MEDIA_PREFIX.length);
      if (dropped.has(key)) continue;
      progress('Restoring media', files++);
      await pipeline(content, createWriteStream(target.stagingFile));
      await target.storage.putFile(key, target.stagingFile);
    } else if (name.startsWith(RECORDS_PREFIX)) {
      progress('Restoring records', records);
      const rows = JSON.parse(gunzipSync(await buffer(content)).toString()) as string[];
      await writeRows(target.client, name.split('/')[1]!, rows);
      records += rows.length;
    }
  }
}

/** Opens the database, and keeps servers off it meanwhile. */
async function openAlone(config: Config, cleanups: Cleanups): Promise<pg.Pool> {
  const log = createLog('error');
  if (config.database.kind === 'server') {
    const seat = await takeSeat(config.database.url, false, log).catch((error: unknown) => {
      if (!(error instanceof SeatTakenError)) throw error;
      throw new OperatorError('A server is using this database. Stop it before restoring.');
    });
    cleanups.add(seat.leave);
  }
  const { pool, close } = await openDatabase(config, log);
  cleanups.add(close);
  return pool;
}

/** Loads the records in one transaction, so a restore that fails can simply be run again. */
export async function restoreBackup(
  config: Config,
  file: string,
  progress: Progress,
): Promise<Footer> {
  const backup = await checkBackup(file, progress);
  refuseUnknownMigrations(backup.migrations, readMigrations());

  const cleanups = createCleanups();
  try {
    const pool = await openAlone(config, cleanups);
    const storage = await openStorage(config);
    cleanups.add(storage.close);
    const workDir = await mkdtemp(join(tmpdir(), 'art-jobs-restore-'));
    cleanups.add(() => rm(workDir, { recursive: true, force: true }));

    await inTransaction(pool, 'begin', async (client) => {
      await pinTextFormats(client);
      await prepareEmptyTarget(client, backup.migrations.length);
      const target = { client, storage, stagingFile: join(workDir, 'file') };
      await withoutForeignKeys(client, () => load(file, backup, target, progress));
      await writeSequences(client, backup.sequences);
      await applyMigrations(client, readMigrations());
      await markStorage(storage, await loadSecret(drizzle(client)));
    });
    progress('Updating statistics', 0);
    await pool.query('analyze');
    return backup;
  } finally {
    await cleanups.run();
  }
}

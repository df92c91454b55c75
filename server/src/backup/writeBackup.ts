import { createWriteStream, existsSync } from 'node:fs';
import { mkdtemp, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { gzipSync } from 'node:zlib';
import type pg from 'pg';
import type { Config } from '../platform/config';
import {
  appliedMigrations,
  readMigrations,
  refuseUnknownMigrations,
} from '../platform/database/migrate';
import { flushToDisk } from '../platform/files';
import { OperatorError } from '../platform/operatorError';
import { openStorage } from '../platform/storage/openStorage';
import { MissingFileError, type Storage } from '../platform/storage/storage';
import { writeArchive, type ArchiveWriter } from './archive';
import {
  FOOTER_ENTRY,
  FORMAT,
  HEADER_ENTRY,
  MEDIA_PREFIX,
  RECORDS_PREFIX,
  type Footer,
  type Header,
  type Progress,
} from './format';
import { listTables, readMediaKeys, readRows, readSequences } from './records';
import { withSnapshot } from './snapshot';

export interface BackupSummary {
  records: number;
  files: number;
  /** Files that a record names and storage does not have. */
  missingFiles: string[];
}

interface Job {
  archive: ArchiveWriter;
  storage: Storage;
  /** tar needs a size before the bytes, so each file passes through here. */
  stagingFile: string;
  progress: Progress;
  /** Each key copied or found missing, with the last round whose records named it. */
  copied: Map<string, number>;
  missing: Map<string, number>;
}

const MOST_ROUNDS = 10;

const toBytes = (value: unknown): Buffer => Buffer.from(JSON.stringify(value));

async function addHeader(client: pg.ClientBase, { archive }: Job): Promise<void> {
  const migrations = await appliedMigrations(client);
  if (migrations.length === 0) throw new OperatorError('This database holds nothing to back up.');
  refuseUnknownMigrations(migrations, readMigrations());
  const header: Header = { format: FORMAT, createdAt: new Date().toISOString(), migrations };
  await archive.addBytes(HEADER_ENTRY, toBytes(header));
}

/** Copies the files that earlier rounds have not. False when one vanished during this round. */
async function addMedia(client: pg.ClientBase, job: Job, round: number): Promise<boolean> {
  let isComplete = true;
  for await (const keys of readMediaKeys(client)) {
    for (const key of keys) {
      await job.progress('Copying media', job.copied.size);
      try {
        if (!job.copied.has(key)) {
          await pipeline(await job.storage.read(key), createWriteStream(job.stagingFile));
          await job.archive.addFile(MEDIA_PREFIX + key, job.stagingFile);
        }
        job.copied.set(key, round);
      } catch (error) {
        if (!(error instanceof MissingFileError)) throw error;
        isComplete &&= job.missing.has(key);
        job.missing.set(key, round);
      }
    }
  }
  return isComplete;
}

async function addRecords(client: pg.ClientBase, { archive, progress }: Job): Promise<number> {
  let count = 0;
  for (const table of await listTables(client)) {
    for await (const rows of readRows(client, table)) {
      progress('Copying records', count);
      await archive.addBytes(`${RECORDS_PREFIX}${table}/${count}.json.gz`, gzipSync(toBytes(rows)));
      count += rows.length;
    }
  }
  return count;
}

async function finish(client: pg.ClientBase, job: Job, round: number): Promise<BackupSummary> {
  const records = await addRecords(client, job);
  const droppedFiles = [...job.copied.keys()].filter((key) => job.copied.get(key) !== round);
  const files = job.copied.size - droppedFiles.length;
  const sequences = await readSequences(client);
  const footer: Footer = {
    sha256: job.archive.checksum(),
    records,
    files,
    sequences,
    droppedFiles,
  };
  await job.archive.addBytes(FOOTER_ENTRY, toBytes(footer));
  const missingFiles = [...job.missing.keys()].filter((key) => job.missing.get(key) === round);
  return { records, files, missingFiles };
}

/**
 * Users can delete a file after the snapshot that names it. Then another round takes a newer
 * snapshot and copies only what is new, until the records and the files agree.
 */
async function fill(config: Config, job: Job): Promise<BackupSummary> {
  for (let round = 1; ; round++) {
    const summary = await withSnapshot(config, async (client) => {
      if (round === 1) await addHeader(client, job);
      const isComplete = await addMedia(client, job, round);
      return isComplete || round === MOST_ROUNDS ? finish(client, job, round) : null;
    });
    if (summary) return summary;
  }
}

/** The file appears only once it is whole and on the disk. */
export async function writeBackup(
  config: Config,
  file: string,
  progress: Progress,
): Promise<BackupSummary> {
  if (existsSync(file)) throw new OperatorError(`${file} already exists. Choose a new name.`);
  const storage = await openStorage(config);
  const workDir = await mkdtemp(`${file}.partial-`).catch((error: unknown) => {
    throw OperatorError.because(`Cannot write to ${dirname(file)}`, error);
  });
  try {
    const draft = join(workDir, 'backup');
    const stagingFile = join(workDir, 'file');
    progress('Taking a snapshot', 0);
    const summary = await writeArchive(draft, (archive) =>
      fill(config, {
        archive,
        storage,
        stagingFile,
        progress,
        copied: new Map(),
        missing: new Map(),
      }),
    );
    await flushToDisk(draft);
    await rename(draft, file);
    await flushToDisk(dirname(file));
    return summary;
  } finally {
    storage.close();
    await rm(workDir, { recursive: true, force: true });
  }
}

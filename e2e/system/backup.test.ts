import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { writeBackup } from '@art-jobs/server/backup/writeBackup';
import { seedDemo } from '@art-jobs/server/demo/seedDemo';
import { readConfig } from '@art-jobs/server/platform/config';
import { openPlatform } from '@art-jobs/server/platform/openPlatform';
import { noisyJpeg, uploadImage } from '@art-jobs/server/testing/mediaSamples';
import { runCli, type Settings } from '@art-jobs/server/testing/processes/serverProcess';
import { lacks } from '@art-jobs/server/testing/requirements';
import { scratchFolder } from '@art-jobs/server/testing/scratchFolder';
import { beforeAll, describe, expect, test } from 'vitest';
import {
  embeddedInstall,
  sharedInstall,
  startNode,
  startServices,
  withInstall,
  type Services,
} from '../faults/installs';
import { clientOf } from '../faults/people';
import { cleanupsAfterAll, cleanupsAfterTest } from './cleanups';

const AWKWARD_TEXT = '芭蕾 🩰 "quoted", (a,b) \\N \\\\ {x}\n\tNULL \'; --';
const DEMO_SEEKER = { email: 'seeker@demo.test', password: 'demo-password' };

const cleanups = cleanupsAfterAll();
let source: Settings;
let folder: string;
let file: string;
let original: Awaited<ReturnType<typeof contentsOf>>;

/** Every row as JSON and every file's hash, read without the backup's own code. */
async function contentsOf(settings: Settings) {
  const { pool, storage, close } = await openPlatform(readConfig(settings));
  try {
    const records: Record<string, string[]> = {};
    for (const { tablename } of (
      await pool.query(`select tablename from pg_tables where schemaname = 'public'`)
    ).rows) {
      const { rows } = await pool.query(
        `select to_jsonb(record.*)::text as json from "${tablename}" record`,
      );
      records[tablename] = rows.map((row) => row.json).sort();
    }
    const files: Record<string, string> = {};
    for (const key of (await pool.query('select path, thumb_path from media')).rows.flatMap(
      Object.values,
    )) {
      files[key] = createHash('sha256')
        .update(await buffer(await storage.read(key)))
        .digest('hex');
    }
    const keys = await pool.query(
      `select conname from pg_constraint where contype = 'f' order by conname collate "C"`,
    );
    return { records, files, foreignKeys: keys.rows };
  } finally {
    await close();
  }
}

async function succeeds(args: string[], settings: Settings) {
  const { status, output } = await runCli(args, settings);
  expect(status, output).toBe(0);
  return output;
}

const refusal = (reason: string) => ({ status: 1, output: expect.stringContaining(reason) });

beforeAll(async () => {
  [source, folder] = [await embeddedInstall(cleanups), await scratchFolder(cleanups)];
  await withInstall(source, async (server) => {
    await seedDemo(server.context);
    await server.image(await server.seeker({ bio: AWKWARD_TEXT }));
    // More rows than one batch holds.
    await server.context.pool.query(
      `insert into installation select 'filler ' || n, '' from generate_series(1, 2500) n`,
    );
    await server.runTasks();
  });
  const node = await startNode(source, cleanups);
  file = join(folder, 'live.tar');
  expect(await succeeds(['backup', file], source)).toMatch(
    /Copying media.*Copying records.*Saved/s,
  );
  await node.process().stop();
  original = await contentsOf(source);
  expect(original.records.messages.length).toBeGreaterThan(0);
});

test('a backup taken while the server runs is for its owner only, and leaves nothing behind', async () => {
  expect(statSync(file).mode & 0o777).toBe(0o600);
  expect(readdirSync(folder)).toEqual(['live.tar']);
  expect(
    readdirSync(join(source.DATA_DIR, 'run')).filter((name) => name.startsWith('snapshot')),
  ).toEqual([]);
  expect(await runCli(['backup', file], source)).toEqual(refusal('already exists'));
});

test('restore refuses a target that is not empty', async () => {
  expect(await runCli(['restore', file], source)).toEqual(refusal('not empty'));
  expect(await contentsOf(source)).toEqual(original);
});

test('a damaged file is refused before anything is written', async () => {
  const whole = readFileSync(file);
  const flipped = Buffer.from(whole);
  flipped[whole.indexOf('art-jobs-backup-1') + 40] ^= 1;
  const target = await embeddedInstall(cleanups);
  for (const bytes of [
    whole.subarray(0, whole.length / 2),
    flipped,
    Buffer.from('not a backup'),
    Buffer.alloc(0),
  ]) {
    writeFileSync(join(folder, 'damaged.tar'), bytes);
    expect(await runCli(['restore', join(folder, 'damaged.tar')], target)).toEqual(
      refusal('not a whole Art Jobs backup'),
    );
  }
  expect(readdirSync(target.DATA_DIR)).toEqual([]);
});

test('a wrong DATA_DIR gives no empty backup', async () => {
  const empty = await embeddedInstall(cleanups);
  expect(await runCli(['backup', join(folder, 'empty.tar')], empty)).toEqual(
    refusal('nothing to back up'),
  );
});

describe.skipIf(lacks('The tests that move an install', 'postgres', 'redis', 's3'))(
  'to PostgreSQL and S3',
  () => {
    const serviceCleanups = cleanupsAfterAll();
    let services: Services;
    beforeAll(async () => void (services = await startServices(serviceCleanups)));

    test('and back again, it matches row for row and byte for byte, and serves', async () => {
      const shared = await sharedInstall(services, cleanups);
      await succeeds(['restore', file], shared);
      expect(await contentsOf(shared)).toEqual(original);

      const embedded = await embeddedInstall(cleanups);
      await succeeds(['backup', join(folder, 'shared.tar')], shared);
      await succeeds(['restore', join(folder, 'shared.tar')], embedded);
      expect(await contentsOf(embedded)).toEqual(original);

      const node = await startNode(shared, cleanupsAfterTest());
      const seeker = clientOf(
        node,
        await clientOf(node).call('POST /auth/login', { body: DEMO_SEEKER }),
      );
      await uploadImage(seeker, await noisyJpeg());
      expect(await runCli(['restore', file], shared)).toEqual(refusal('Stop it before restoring'));
    });

    test('media deleted during a backup leaves neither a row nor a file in it', async () => {
      const shared = await sharedInstall(services, cleanups);
      const racing = join(folder, 'racing.tar');
      await withInstall(shared, async (server) => {
        const { pool, storage } = server.context;
        const owner = await server.user();
        const [first, second] = [
          await server.image(owner),
          await server.image(owner),
          await server.image(owner),
        ];
        const { rows: keys } = await pool.query('select path from media');
        expect(keys.slice(0, 2)).toEqual([{ path: first.mediaPath }, { path: second.mediaPath }]);

        // The first is deleted once it has been copied, and the second just before it would be.
        let isDeleted = false;
        const summary = await writeBackup(readConfig(shared), racing, async (_step, copied) => {
          if (copied < 2 || isDeleted) return;
          isDeleted = true;
          await pool.query('delete from media where path = any($1)', [
            [first.mediaPath, second.mediaPath],
          ]);
          await storage.remove(second.mediaPath);
        });
        expect(summary).toMatchObject({ files: 2, missingFiles: [] });
      });

      const target = await embeddedInstall(cleanups);
      await succeeds(['restore', racing], target);
      expect(await contentsOf(target)).toMatchObject({
        files: (await contentsOf(shared)).files,
        records: { media: [expect.any(String)] },
      });
      const restored = readdirSync(join(target.DATA_DIR, 'media'), {
        recursive: true,
        withFileTypes: true,
      });
      expect(
        restored.filter((entry) => entry.isFile() && !entry.name.startsWith('install-')),
      ).toHaveLength(2);
    });
  },
);

import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { lockDataDir } from './dataDirLock';

const parent = await mkdtemp(join(tmpdir(), 'art-jobs-lock-'));
afterAll(() => rm(parent, { recursive: true }));

test.each([
  ['a short path', 'data'],
  ['a path too long for a socket', '艺术 招聘/'.repeat(12)],
])('a folder with %s has one holder at a time', async (_name, folder) => {
  const dataDir = join(parent, folder);
  const release = await lockDataDir(dataDir);
  await expect(lockDataDir(dataDir)).rejects.toThrow('Another Art Jobs process');
  await release();
  await (
    await lockDataDir(dataDir)
  )();
});

test('of many that start together, never two win', async () => {
  const attempts = await Promise.allSettled(
    Array.from({ length: 6 }, () => lockDataDir(join(parent, 'race'))),
  );
  const winners = attempts.filter((attempt) => attempt.status === 'fulfilled');
  expect(winners.length).toBeLessThanOrEqual(1);
  await winners[0]?.value();
});

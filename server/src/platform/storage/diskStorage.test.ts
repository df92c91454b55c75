import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { testStorage } from '../../testing/storageBehaviour';
import { openDiskStorage } from './diskStorage';

const root = await mkdtemp(join(tmpdir(), 'art-jobs-storage-'));
const storage = await openDiskStorage(root);
afterAll(() => rm(root, { recursive: true }));

testStorage(() => storage);

test('a write that fails leaves nothing behind', async () => {
  await storage.putFile('taken', import.meta.filename);
  await expect(storage.putFile('taken/below', import.meta.filename)).rejects.toThrow();
  expect(await readdir(join(root, '.partial'))).toEqual([]);
});

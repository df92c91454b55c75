import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Cleanups } from '../platform/cleanups';

export async function scratchFolder(cleanups: Cleanups): Promise<string> {
  const dir = await mkdtemp(join(tmpdir(), 'art-jobs-test-'));
  cleanups.add(() => rm(dir, { recursive: true, force: true }));
  return dir;
}

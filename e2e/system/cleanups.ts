import { createCleanups, type Cleanups } from '@art-jobs/server/platform/cleanups';
import { afterAll, onTestFinished } from 'vitest';

export function cleanupsAfterTest(): Cleanups {
  const cleanups = createCleanups();
  onTestFinished(cleanups.run);
  return cleanups;
}

export function cleanupsAfterAll(): Cleanups {
  const cleanups = createCleanups();
  afterAll(cleanups.run);
  return cleanups;
}

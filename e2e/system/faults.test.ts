import { lacks } from '@art-jobs/server/testing/requirements';
import { beforeAll, describe, expect, test } from 'vitest';
import { FAULTS, survive } from '../faults/faults';
import { setStage, type Stage, type Store } from '../faults/stage';
import { cleanupsAfterAll } from './cleanups';

/** `npm run faults` runs the same at full scale. */
const SMALL_SCALE = { pairs: 2, kills: 2, crowd: 100 };

function testFaults(store: Store) {
  const cleanups = cleanupsAfterAll();
  let stage: Stage;
  beforeAll(async () => void (stage = await setStage(store, SMALL_SCALE, cleanups)));

  test.each(FAULTS.filter(({ stores }) => stores.includes(store)))(
    '$name: it heals and nothing is lost',
    async (fault) => {
      expect((await survive(fault, stage)).acknowledged).toBeGreaterThan(0);
    },
  );
}

describe('one process on the embedded store', () => testFaults('embedded'));

describe.skipIf(lacks('The fault tests of several processes', 'postgres', 'redis', 's3'))(
  'two processes on PostgreSQL, Redis and S3',
  () => testFaults('postgres'),
);

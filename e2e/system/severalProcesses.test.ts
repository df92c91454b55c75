import { randomUUID } from 'node:crypto';
import { systemClock } from '@art-jobs/server/platform/clock';
import { createLog } from '@art-jobs/server/platform/log';
import { createSharedLimiter } from '@art-jobs/server/platform/rateLimiter';
import { connectRedis, IMPATIENT } from '@art-jobs/server/platform/redis';
import { openS3Storage } from '@art-jobs/server/platform/storage/s3Storage';
import type { OpenStorage } from '@art-jobs/server/platform/storage/storage';
import { noisyJpeg, uploadImage } from '@art-jobs/server/testing/mediaSamples';
import { freePort, waitFor } from '@art-jobs/server/testing/processes/child';
import { runCli, type Settings } from '@art-jobs/server/testing/processes/serverProcess';
import { s3Settings, startRedis } from '@art-jobs/server/testing/processes/services';
import { lacks } from '@art-jobs/server/testing/requirements';
import { queryOnce } from '@art-jobs/server/testing/scratchDatabase';
import { testStorage } from '@art-jobs/server/testing/storageBehaviour';
import { nextEvent } from '@art-jobs/server/testing/testClient';
import { beforeAll, describe, expect, test } from 'vitest';
import {
  sharedInstall,
  startNode,
  startServices,
  type Node,
  type Services,
} from '../faults/installs';
import { clientOf } from '../faults/people';
import { cleanupsAfterAll, cleanupsAfterTest } from './cleanups';

describe.skipIf(lacks('The tests of several processes', 'postgres', 'redis', 's3'))(
  'two processes',
  () => {
    const cleanups = cleanupsAfterAll();
    let services: Services;
    let settings: Settings;
    let [a, b]: Node[] = [];

    beforeAll(async () => {
      services = await startServices(cleanups);
      settings = await sharedInstall(services, cleanups);
      [a, b] = await Promise.all([startNode(settings, cleanups), startNode(settings, cleanups)]);
    });

    const register = (email = `${randomUUID()}@example.com`) =>
      clientOf(a).call('POST /auth/register', {
        body: { email, password: 'first-password', role: 'seeker' },
      });

    async function expectRefusal(changed: Record<string, string>, reason: string) {
      expect(await runCli(['start'], { ...settings, ...changed })).toEqual({
        status: 1,
        output: expect.stringContaining(reason),
      });
    }

    test('started together on an empty database, they share sessions and media', async () => {
      const session = await register();
      const { mediaPath } = await uploadImage(clientOf(b, session), await noisyJpeg());
      expect((await clientOf(a, session).fetch(`/api/media/${mediaPath}`)).status).toBe(200);
    });

    test('signing out on one closes the socket on the other', async () => {
      const session = await register();
      const closed = nextEvent(await clientOf(b, session).connect(), 'disconnect');
      await clientOf(a).call('POST /auth/logout', { body: { refreshToken: session.refreshToken } });
      expect(await closed).toBe('io server disconnect');
    });

    test('failed passwords count across both', async () => {
      await register('guessed@example.com');
      const body = { email: 'guessed@example.com', password: 'wrong-password' };
      const statuses = [];
      for (let attempt = 0; attempt < 11; attempt++) {
        statuses.push(
          (await clientOf(attempt % 2 ? a : b).refused('POST /auth/login', { body })).status,
        );
      }
      expect(statuses).toEqual([...Array(10).fill(401), 429]);
    });

    test('a process without Redis, on another Redis or on another bucket is refused', async () => {
      await expectRefusal({ REDIS_URL: '' }, 'Several can run only when each has REDIS_URL');
      const otherRedis = await startRedis();
      cleanupsAfterTest().add(otherRedis.close);
      await expectRefusal({ REDIS_URL: otherRedis.url }, 'another Redis');
      await expectRefusal(
        s3Settings(await services.s3.createBucket()),
        'keeps its media somewhere else',
      );
    });

    test('a store that cannot be used is named at start', async () => {
      const closedPort = await freePort();
      await expectRefusal(
        { DATABASE_URL: `postgres://127.0.0.1:${closedPort}/jobs` },
        'database at DATABASE_URL',
      );
      await expectRefusal(
        { REDIS_URL: `redis://127.0.0.1:${closedPort}` },
        'Redis server at REDIS_URL',
      );
      await expectRefusal({ S3_BUCKET: 'absent' }, 'it does not exist');
      await expectRefusal({ S3_SECRET_ACCESS_KEY: 'wrong' }, 'it refused the keys');
    });

    test('limits hold, without stalling, while Redis is silent', async () => {
      const redis = await connectRedis(services.redis.url, IMPATIENT, createLog('silent'));
      const limiter = createSharedLimiter(
        { name: 'outage', points: 3, seconds: 600 },
        systemClock,
        redis,
      );
      const afterwards = cleanupsAfterTest();
      afterwards.add(() => redis.disconnect());
      expect(await limiter.consume('user')).toBe(0);

      process.kill(services.redis.pid(), 'SIGSTOP');
      afterwards.add(() => process.kill(services.redis.pid(), 'SIGCONT'));
      expect([await limiter.consume('user'), await limiter.consume('user')]).toEqual([0, 0]);
      expect(await limiter.consume('user')).toBeGreaterThan(0);
    });

    test('health follows the database, and the processes take their places again', async () => {
      await services.postgres.stop();
      expect((await clientOf(a).send('GET /health')).status).toBe(503);
      await services.postgres.start();
      await waitFor('health', async () => (await clientOf(a).send('GET /health')).ok);
      const seats = `select from pg_locks where locktype = 'advisory' and mode = 'ShareLock'`;
      await waitFor(
        'both seats',
        async () => (await queryOnce(settings.DATABASE_URL, seats)).length === 2,
      );
    });

    describe('S3 storage', () => {
      let storage: OpenStorage;
      beforeAll(async () => {
        storage = await openS3Storage(await services.s3.createBucket());
        return storage.close;
      });
      testStorage(() => storage);
    });
  },
);

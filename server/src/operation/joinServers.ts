import { setTimeout as sleep } from 'node:timers/promises';
import type { Redis } from 'ioredis';
import type { Cleanups } from '../platform/cleanups';
import type { Config } from '../platform/config';
import { createLog } from '../platform/log';
import { openPlatform } from '../platform/openPlatform';
import { OperatorError } from '../platform/operatorError';
import type { Platform } from '../platform/platform';
import { claimStorage, installationId } from './mediaLocation';
import { takeSeat, type Seat } from './seat';

/** Covers a peer that is shutting down, or reconnecting to a Redis that has just restarted. */
const PEER_CHECKS = 10;
const PEER_CHECK_EVERY_MS = 300;

/** Every process listens on one channel, so peers that are not on it use another Redis. */
async function meetPeers(redis: Redis, channel: string, seat: Seat): Promise<void> {
  for (let check = 0; check < PEER_CHECKS; check++) {
    const [, listeners] = await redis.pubsub('NUMSUB', channel);
    if (Number(listeners) > 0 || !(await seat.hasPeers())) return;
    await sleep(PEER_CHECK_EVERY_MS);
  }
  throw new OperatorError(
    'The other servers of this database use another Redis, which would split chat between them. ' +
      'Give them all the same REDIS_URL.',
  );
}

/** Opens the platform for a server, refusing any set-up that would split chat or media. */
export async function joinServers(config: Config, cleanups: Cleanups): Promise<Platform> {
  const log = createLog(config.logLevel);
  const { database } = config;
  // Taken first, so that a refused process has migrated nothing. The embedded store locks itself.
  const seat =
    database.kind === 'server' ? await takeSeat(database.url, Boolean(config.redisUrl), log) : null;
  if (seat) cleanups.add(seat.leave);

  const platform = await openPlatform(config, { log });
  cleanups.add(platform.close);
  await claimStorage(platform, (await seat?.hasPeers()) ?? false);

  if (seat && platform.redis) {
    const channel = `art-jobs:servers:${installationId(platform.secret)}`;
    await meetPeers(platform.redis, channel, seat);
    const presence = platform.redis.duplicate().on('error', () => undefined);
    cleanups.add(() => presence.disconnect());
    await presence.subscribe(channel);
  }
  await seat?.finishJoining();
  return platform;
}

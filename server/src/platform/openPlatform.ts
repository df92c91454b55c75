import { openInSteps } from './cleanups';
import { systemClock } from './clock';
import type { Config } from './config';
import { openDatabase } from './database/database';
import { migrate } from './database/migrate';
import { createLog } from './log';
import type { Platform } from './platform';
import { createMemoryLimiter, createSharedLimiter } from './rateLimiter';
import { connectRedis, IMPATIENT, PATIENT } from './redis';
import { loadSecret } from './secret';
import { createSmsWebhook } from './sms';
import { openStorage } from './storage/openStorage';

export type PlatformOverrides = Partial<Pick<Platform, 'clock' | 'sms' | 'log'>>;

/** Connects to everything that the settings name, and brings the database up to date. */
export function openPlatform(config: Config, overrides: PlatformOverrides = {}): Promise<Platform> {
  const {
    clock = systemClock,
    log = createLog(config.logLevel),
    sms = config.smsWebhook && createSmsWebhook(config.smsWebhook),
  } = overrides;

  return openInSteps(async (cleanups): Promise<Platform> => {
    const { db, pool, close } = await openDatabase(config, log);
    cleanups.add(close);
    await migrate(pool);

    const storage = await openStorage(config);
    cleanups.add(storage.close);

    const redis = config.redisUrl ? await connectRedis(config.redisUrl, PATIENT, log) : null;
    cleanups.add(() => redis?.disconnect());
    const counters = config.redisUrl ? await connectRedis(config.redisUrl, IMPATIENT, log) : null;
    cleanups.add(() => counters?.disconnect());

    return {
      config,
      clock,
      log,
      db,
      pool,
      storage,
      sms,
      redis,
      secret: await loadSecret(db),
      createRateLimiter: (rule) =>
        counters ? createSharedLimiter(rule, clock, counters) : createMemoryLimiter(rule, clock),
      close: cleanups.run,
    };
  });
}

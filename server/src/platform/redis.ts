import { Redis, type RedisOptions } from 'ioredis';
import type { Logger } from 'pino';
import { OperatorError } from './operatorError';

/** Commands wait out an outage. Socket.IO's adapter never catches a failed publish. */
export const PATIENT: RedisOptions = { maxRetriesPerRequest: null };

/** Commands fail at once during an outage, and within a second when the server goes silent. */
export const IMPATIENT: RedisOptions = {
  maxRetriesPerRequest: 0,
  enableOfflineQueue: false,
  socketTimeout: 1000,
};

export async function connectRedis(
  url: string,
  options: RedisOptions,
  log: Logger,
): Promise<Redis> {
  const redis = new Redis(url, {
    ...options,
    keepAlive: 10_000,
    retryStrategy: (attempt) => Math.min(attempt * 100, 1000),
  });
  try {
    await new Promise((resolve, reject) => redis.once('ready', resolve).once('error', reject));
  } catch (error) {
    redis.disconnect();
    throw OperatorError.because('Cannot use the Redis server at REDIS_URL', error);
  }

  let isDown = false;
  redis.on('error', (err) => {
    if (!isDown) log.warn({ err }, 'Redis is unreachable');
    isDown = true;
  });
  redis.on('ready', () => {
    if (isDown) log.info('Redis is back');
    isDown = false;
  });
  return redis;
}

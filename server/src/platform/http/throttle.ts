import type { ErrorCode } from '@art-jobs/contract/errors';
import type { Platform } from '../platform';
import { ApiError } from './ApiError';

export interface Throttle {
  /** Counts one use, or refuses with a message that names the limit. */
  take(key: string): Promise<void>;
  refund(key: string): Promise<void>;
}

export function createThrottle(
  platform: Platform,
  name: string,
  { points, seconds }: { points: number; seconds: number },
  code: ErrorCode = 'rate_limited',
): Throttle {
  const limiter = platform.createRateLimiter({ name, points, seconds });
  return {
    async take(key) {
      const waitMs = await limiter.consume(key);
      if (waitMs > 0)
        throw new ApiError(code, { limit: points, seconds, wait: Math.ceil(waitMs / 1000) });
    },
    refund: (key) => limiter.refund(key),
  };
}

import type { Redis } from 'ioredis';
import { RateLimiterRedis, RateLimiterRes } from 'rate-limiter-flexible';
import type { Clock } from './clock';

export interface RateRule {
  name: string;
  points: number;
  seconds: number;
}

export interface RateLimiter {
  /** 0 when allowed, else the milliseconds to wait. */
  consume(key: string, points?: number): Promise<number>;
  /** Gives one point back. */
  refund(key: string): Promise<void>;
}

export type CreateRateLimiter = (rule: RateRule) => RateLimiter;

export function createMemoryLimiter(rule: RateRule, clock: Clock): RateLimiter {
  const windows = new Map<string, { used: number; endsAt: number }>();
  let nextSweepAt = 0;

  function forgetEnded(now: number): void {
    nextSweepAt = now + rule.seconds * 1000;
    for (const [key, { endsAt }] of windows) if (endsAt <= now) windows.delete(key);
  }

  return {
    async consume(key, points = 1) {
      const now = clock.now().getTime();
      if (now >= nextSweepAt) forgetEnded(now);
      let window = windows.get(key);
      if (!window || window.endsAt <= now) {
        window = { used: 0, endsAt: now + rule.seconds * 1000 };
        windows.set(key, window);
      }
      if (window.used + points > rule.points) return window.endsAt - now;
      window.used += points;
      return 0;
    },
    async refund(key) {
      const window = windows.get(key);
      if (window?.used) window.used -= 1;
    },
  };
}

/** Counts across processes. Each also counts alone, which is the limit while Redis is down. */
export function createSharedLimiter(rule: RateRule, clock: Clock, redis: Redis): RateLimiter {
  const local = createMemoryLimiter(rule, clock);
  const shared = new RateLimiterRedis({
    storeClient: redis,
    keyPrefix: `art-jobs:limit:${rule.name}`,
    points: rule.points,
    duration: rule.seconds,
  });

  return {
    async consume(key, points = 1) {
      const localWait = await local.consume(key, points);
      if (localWait > 0 || redis.status !== 'ready') return localWait;
      try {
        await shared.consume(key, points);
        return 0;
      } catch (refusal) {
        if (!(refusal instanceof RateLimiterRes)) return 0;
        // A refused attempt costs nothing, or it would outlast the wait that it was told.
        await Promise.all(Array.from({ length: points }, () => local.refund(key)));
        return Math.max(refusal.msBeforeNext, 1);
      }
    },
    async refund(key) {
      await local.refund(key);
      await shared.reward(key).catch(() => undefined);
    },
  };
}

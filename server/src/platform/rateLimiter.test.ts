import { expect, test } from 'vitest';
import { createMemoryLimiter } from './rateLimiter';

function threeIn10Seconds() {
  const time = { ms: 0 };
  const limiter = createMemoryLimiter(
    { name: 'test', points: 3, seconds: 10 },
    { now: () => new Date(time.ms) },
  );
  return { time, limiter };
}

test('past the limit a key is told how long to wait, and others carry on', async () => {
  const { time, limiter } = threeIn10Seconds();
  expect(await limiter.consume('a', 3)).toBe(0);
  time.ms = 4000;
  expect(await limiter.consume('a')).toBe(6000);
  expect(await limiter.consume('b')).toBe(0);
  time.ms = 10_000;
  expect(await limiter.consume('a', 3)).toBe(0);
});

test('a refund gives back one point, and never more than was used', async () => {
  const { limiter } = threeIn10Seconds();
  await limiter.consume('a');
  await limiter.refund('a');
  await limiter.refund('a');
  expect(await limiter.consume('a', 3)).toBe(0);
  expect(await limiter.consume('a')).toBeGreaterThan(0);
});

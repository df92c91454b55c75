import type { Clock } from '../platform/clock';

export interface TestClock extends Clock {
  advance(ms: number): void;
  /** Stops the clock at this time, for checking an exact edge. */
  freezeAt(time: Date | string): void;
}

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Runs with real time until a test moves or stops it. */
export function createTestClock(): TestClock {
  let offset = 0;
  let frozen: number | null = null;
  return {
    now: () => new Date((frozen ?? Date.now()) + offset),
    advance: (ms) => void (offset += ms),
    freezeAt(time) {
      frozen = new Date(time).getTime();
      offset = 0;
    },
  };
}

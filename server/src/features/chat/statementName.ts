import type { Platform } from '../../platform/platform';

type Pool = Platform['pool'];

const appended = new WeakMap<Pool, number>();

export function countAppended(pool: Pool, messages: number): void {
  appended.set(pool, (appended.get(pool) ?? 0) + messages);
}

/**
 * A plan made while `messages` was a few pages scans the table, and is kept until the next ANALYZE,
 * however fast it grows. A new name gets a new plan, each time this process has stored four times more.
 */
export function statementName(pool: Pool, purpose: string): string {
  return `${purpose}-${Math.floor(Math.log2(1 + (appended.get(pool) ?? 0) / 256) / 2)}`;
}

import { isApiError } from '@/lib/api/ApiError';
import type { Times } from './ports';

/** Named timeouts that end together. */
export class Timers {
  private readonly running = new Map<string, ReturnType<typeof setTimeout>>();
  private isStopped = false;

  /** Replaces a running timer of that name. */
  start(name: string, delayMs: number, action: () => unknown): void {
    this.cancel(name);
    if (this.isStopped) return;
    const timer = setTimeout(() => {
      this.running.delete(name);
      action();
    }, delayMs);
    this.running.set(name, timer);
  }

  startUnlessRunning(name: string, delayMs: number, action: () => unknown): void {
    if (!this.isRunning(name)) this.start(name, delayMs, action);
  }

  isRunning(name: string): boolean {
    return this.running.has(name);
  }

  cancel(name: string): void {
    clearTimeout(this.running.get(name));
    this.running.delete(name);
  }

  cancelAll(): void {
    for (const name of [...this.running.keys()]) this.cancel(name);
  }

  /** For good: work that is still in flight can start no more. */
  stop(): void {
    this.isStopped = true;
    this.cancelAll();
  }
}

/** Doubles with each failure, up to the cap. The jitter keeps clients from returning all at once. */
export function retryDelay(failures: number, { firstRetryMs, longestRetryMs }: Times): number {
  return Math.min(longestRetryMs, firstRetryMs * 2 ** failures) * (0.5 + Math.random() / 2);
}

/** Whether the same request may succeed later. */
export function isPassing(error: unknown): boolean {
  return isApiError(error) && (error.status >= 500 || [0, 401, 429].includes(error.status));
}

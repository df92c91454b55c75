import { eq, lte } from 'drizzle-orm';
import { taskSchedule } from './database/tables';
import type { Platform } from './platform';

export interface Task {
  name: string;
  everyMs: number;
  /** Must be safe to repeat: a process can die halfway through. */
  run(): Promise<void>;
}

type TaskPlatform = Pick<Platform, 'db' | 'clock' | 'log'>;

/** How long a run keeps other processes away, and so how long a crash delays the next one. */
const LEASE_MS = 15 * 60_000;
const LONGEST_POLL_MS = 60_000;

/** Runs the task if it is due and no other process has taken this turn. */
export async function runIfDue({ db, clock }: TaskPlatform, task: Task): Promise<void> {
  const now = clock.now();
  const dueIn = (ms: number): { dueAt: Date } => ({ dueAt: new Date(now.getTime() + ms) });
  const claimed = await db
    .insert(taskSchedule)
    .values({ name: task.name, ...dueIn(LEASE_MS) })
    .onConflictDoUpdate({
      target: taskSchedule.name,
      set: dueIn(LEASE_MS),
      setWhere: lte(taskSchedule.dueAt, now),
    })
    .returning();
  if (claimed.length === 0) return;

  let waitMs = Math.min(task.everyMs, LONGEST_POLL_MS);
  try {
    await task.run();
    waitMs = task.everyMs;
  } finally {
    await db.update(taskSchedule).set(dueIn(waitMs)).where(eq(taskSchedule.name, task.name));
  }
}

/** Runs each task on its schedule, in one process at a time. `stop` waits for runs under way. */
export function startTasks(platform: TaskPlatform, tasks: Task[]): { stop(): Promise<void> } {
  const running = new Map<string, Promise<void>>();

  function poll(task: Task): void {
    if (running.has(task.name)) return;
    const run = runIfDue(platform, task)
      .catch((err: unknown) => platform.log.error({ err, task: task.name }, 'A task failed'))
      .finally(() => running.delete(task.name));
    running.set(task.name, run);
  }

  const timers = tasks.map((task) => {
    poll(task);
    return setInterval(poll, Math.min(task.everyMs / 4, LONGEST_POLL_MS), task).unref();
  });

  return {
    async stop() {
      timers.forEach(clearInterval);
      await Promise.all(running.values());
    },
  };
}

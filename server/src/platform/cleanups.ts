export interface Cleanups {
  add(cleanup: () => unknown): void;
  /** Runs each cleanup once, last added first. */
  run(): Promise<void>;
}

export function createCleanups(): Cleanups {
  const pending: (() => unknown)[] = [];
  return {
    add: (cleanup) => void pending.push(cleanup),
    async run() {
      for (const cleanup of pending.splice(0).reverse()) await cleanup();
    },
  };
}

/** Opens something in steps. If a step fails, what the earlier ones opened is closed. */
export async function openInSteps<T>(open: (cleanups: Cleanups) => Promise<T>): Promise<T> {
  const cleanups = createCleanups();
  try {
    return await open(cleanups);
  } catch (error) {
    await cleanups.run();
    throw error;
  }
}

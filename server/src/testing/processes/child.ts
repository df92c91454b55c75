import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

export interface Child {
  pid: number;
  stdin: NodeJS.WritableStream;
  /** The last of what it printed, on either stream. */
  output(): string;
  isRunning(): boolean;
  /** The exit status, or null when a signal ended it. */
  exited: Promise<number | null>;
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

const KEPT_OUTPUT = 200_000;

const running = new Set<{ kill(signal: NodeJS.Signals): void }>();
process.on('exit', () => running.forEach((child) => child.kill('SIGKILL')));

/** Starts a program that ends, at the latest, when this process does. */
export function startChild(command: string, args: string[], options: SpawnOptions = {}): Child {
  const child = spawn(command, args, { ...options, stdio: 'pipe' });
  running.add(child);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream
      .setEncoding('utf8')
      .on('data', (text: string) => (output = (output + text).slice(-KEPT_OUTPUT)));
  }
  const exited = once(child, 'close').then(([status]) => {
    running.delete(child);
    return status as number | null;
  });
  return {
    pid: child.pid!,
    stdin: child.stdin,
    output: () => output,
    isRunning: () => running.has(child),
    exited,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}

export async function runToEnd(
  command: string,
  args: string[],
  { input = '', ...options }: SpawnOptions & { input?: string } = {},
): Promise<{ status: number | null; output: string }> {
  const child = startChild(command, args, options);
  child.stdin.on('error', () => undefined).end(input);
  return { status: await child.exited, output: child.output() };
}

/** Polls until `check` gives something truthy. A throw counts as "not yet". */
export async function waitFor<T>(
  what: string,
  check: () => T | Promise<T>,
  timeoutMs = 60_000,
): Promise<NonNullable<T>> {
  const deadline = Date.now() + timeoutMs;
  let cause: unknown;
  while (Date.now() < deadline) {
    try {
      const result = await check();
      if (result) return result;
    } catch (error) {
      cause = error;
    }
    await sleep(50);
  }
  throw new Error(`Timed out waiting for ${what}`, { cause });
}

/** Waits for the child to be ready, and fails with its output if it ends or never is. */
export async function untilReady(child: Child, isReady: () => unknown): Promise<void> {
  await waitFor(
    'a program to start',
    async () => !child.isRunning() || (await isReady()),
    180_000,
  ).catch(() => child.stop('SIGKILL'));
  if (!child.isRunning()) throw new Error(`A program did not start:\n${child.output()}`);
}

const givenPorts = new Set<number>();

/**
 * A port for a program that must come back on the same one. It is below the range that the system
 * gives to outgoing connections, which could take it while the program is down.
 */
export async function freePort(): Promise<number> {
  for (;;) {
    const server = createServer().listen(10_000 + Math.floor(Math.random() * 20_000), '127.0.0.1');
    if (!(await once(server, 'listening').catch(() => null))) continue;
    const { port } = server.address() as AddressInfo;
    await once(server.close(), 'close');
    if (givenPorts.has(port)) continue;
    givenPorts.add(port);
    return port;
  }
}

import { join } from 'node:path';
import { SETTING_NAMES } from '../../platform/config';
import { packageRoot } from '../../platform/packagePaths';
import { runToEnd, startChild, untilReady, type Child } from './child';

/** `DATA_DIR` is required, so that nothing ever falls back on the user's real one. */
export type Settings = { DATA_DIR: string } & Record<string, string>;

export interface ServerProcess extends Child {
  url: string;
}

/** The bundle that `npm run build:server` writes. */
const CLI = join(packageRoot, 'dist', 'server', 'cli.js');

/** This process's environment, with the given settings in place of its own. */
export function environmentWith(settings: Settings): NodeJS.ProcessEnv {
  const inherited = Object.entries(process.env).filter(([name]) => !SETTING_NAMES.includes(name));
  return { ...Object.fromEntries(inherited), PORT: '0', LOG_LEVEL: 'warn', ...settings };
}

export async function untilServing(child: Child): Promise<ServerProcess> {
  const printedUrl = (): string | undefined => /is running at (\S+)\n/.exec(child.output())?.[1];
  await untilReady(child, printedUrl);
  return { ...child, url: printedUrl()! };
}

/** Runs `art-jobs start` or `art-jobs demo`, and waits until it serves. */
export function startServerProcess(
  settings: Settings,
  command: 'start' | 'demo' = 'start',
): Promise<ServerProcess> {
  return untilServing(
    startChild(process.execPath, [CLI, command], { env: environmentWith(settings) }),
  );
}

export function runCli(
  args: string[],
  settings: Settings,
  input?: string,
): ReturnType<typeof runToEnd> {
  return runToEnd(process.execPath, [CLI, ...args], { env: environmentWith(settings), input });
}

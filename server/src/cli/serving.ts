import { constants } from 'node:os';
import type { App } from '../app';
import type { Cleanups } from '../platform/cleanups';
import { hasErrorCode } from '../platform/files';
import { OperatorError } from '../platform/operatorError';
import type { Platform } from '../platform/platform';

const SHUTDOWN_DEADLINE_MS = 25_000;

/** Returns the address that the app listens on. */
export async function listen(app: App, { config }: Platform): Promise<string> {
  try {
    return await app.listen();
  } catch (error) {
    if (hasErrorCode(error, 'EADDRINUSE')) {
      throw new OperatorError(`Port ${config.port} is in use. Set PORT to another.`);
    }
    throw OperatorError.because(`Cannot listen on HOST ${config.host}, PORT ${config.port}`, error);
  }
}

/** Finishes the work in hand before the process ends. */
export function stopOnSignal(cleanups: Cleanups, { log }: Platform): void {
  let isStopping = false;

  async function stop(signal: NodeJS.Signals): Promise<void> {
    // Under npm, one Ctrl+C arrives twice: from the terminal, and passed on by npm.
    if (isStopping) return;
    isStopping = true;
    log.info({ signal }, 'Stopping');
    setTimeout(() => {
      log.error('Stopped before all requests had finished');
      process.exit(128 + constants.signals[signal]);
    }, SHUTDOWN_DEADLINE_MS);
    await cleanups.run();
    process.exit(0);
  }

  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, stop);
  // Node.js would print the whole error, with any query parameters that it carries.
  process.on('uncaughtException', (err) => {
    log.fatal({ err }, 'The server crashed');
    process.exit(1);
  });
}

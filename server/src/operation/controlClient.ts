import { connect } from 'node:net';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import type { Config } from '../platform/config';
import { runDirOf } from '../platform/dataDirLock';
import { isListening, withShortPath } from '../platform/localSocket';
import { OperatorError } from '../platform/operatorError';

export const CONTROL_SOCKET = 'control';

export type ControlRequest =
  | { command: 'addAdmin'; email: string; password: string }
  /** Copies the database into `run/NAME`, and keeps the copy until the caller hangs up. */
  | { command: 'snapshot' };

export type ControlReply = { error: string } | { name?: string };

/** Each side sends one line of JSON. */
export function readLine<T>(input: Readable): Promise<T> {
  return new Promise<string>((resolve, reject) => {
    const lines = createInterface({ input });
    input.once('close', () => lines.close());
    lines.once('line', resolve).on('error', reject);
    lines.once('close', () => reject(new OperatorError('The server stopped before it answered.')));
  }).then((line) => JSON.parse(line) as T);
}

/** Asks the server that holds the embedded database. Null when there is no such server. */
export async function askRunningServer(
  config: Config,
  request: ControlRequest,
): Promise<{ name?: string; release(): void } | null> {
  if (config.database.kind !== 'disk') return null;
  return withShortPath(await runDirOf(config.dataDir), async (runDir) => {
    const path = join(runDir, CONTROL_SOCKET);
    if (!(await isListening(path))) return null;
    const socket = connect(path);
    socket.write(`${JSON.stringify(request)}\n`);
    const reply = await readLine<ControlReply>(socket);
    if ('error' in reply) throw new OperatorError(reply.error);
    return { ...reply, release: () => socket.destroy() };
  });
}

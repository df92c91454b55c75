import { mkdtemp, rm, symlink } from 'node:fs/promises';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { hasErrorCode } from './files';

/** A socket's path is cut off at about 100 bytes, so a deep folder is reached through a link. */
export async function withShortPath<T>(
  dir: string,
  use: (shortDir: string) => Promise<T>,
): Promise<T> {
  if (Buffer.byteLength(dir) < 80) return use(dir);
  const holder = await mkdtemp(join(tmpdir(), 'aj-'));
  try {
    await symlink(dir, join(holder, 'd'));
    return await use(join(holder, 'd'));
  } finally {
    await rm(holder, { recursive: true });
  }
}

/** False for the socket file that a dead process leaves behind. */
export function isListening(socketPath: string): Promise<boolean> {
  return new Promise((resolve) => {
    const socket = connect(socketPath, () => {
      socket.destroy();
      resolve(true);
    });
    socket.on('error', (error) => resolve(!hasErrorCode(error, 'ECONNREFUSED', 'ENOENT')));
  });
}

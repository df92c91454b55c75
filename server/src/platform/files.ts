import { open } from 'node:fs/promises';

/** Puts a file's bytes, or a folder's entries, on the disk. */
export async function flushToDisk(path: string): Promise<void> {
  // Windows cannot flush through a read-only handle.
  if (process.platform === 'win32') return;
  const handle = await open(path, 'r');
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

export function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof Object && 'code' in error && codes.includes(String(error.code));
}

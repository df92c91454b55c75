import type { Readable } from 'node:stream';

/** Both ends are included, as in HTTP. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Keys are relative paths of letters, digits, `_`, `-`, `.` and `/`. */
export interface Storage {
  /** Copies the file in. It is durable once this resolves, and never visible in part. */
  putFile(key: string, localPath: string): Promise<void>;
  /** Rejects with `MissingFileError` when nothing is stored under the key. */
  read(key: string, range?: ByteRange): Promise<Readable>;
  /** Removing what is not there succeeds. */
  remove(key: string): Promise<void>;
}

export interface OpenStorage extends Storage {
  close(): void;
}

export class MissingFileError extends Error {
  constructor(key: string) {
    super(`Nothing is stored under ${key}`);
  }
}

export function checkedKey(key: string): string {
  if (!key.split('/').every((part) => /^[\w-][\w.-]*$/.test(part))) {
    throw new Error('Not a storage key');
  }
  return key;
}

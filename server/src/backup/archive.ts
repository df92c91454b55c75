import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import tar from 'tar-stream';

export interface ArchiveWriter {
  addBytes(name: string, bytes: Buffer): Promise<void>;
  addFile(name: string, path: string): Promise<void>;
  /** Of the names and contents so far. */
  checksum(): string;
}

export interface ArchiveEntry {
  name: string;
  content: AsyncIterable<Buffer>;
}

/** Writes a new tar file that only its owner can read. */
export async function writeArchive<T>(
  path: string,
  fill: (archive: ArchiveWriter) => Promise<T>,
): Promise<T> {
  const pack = tar.pack();
  const hash = createHash('sha256');

  async function add(name: string, size: number, content: Readable): Promise<void> {
    hash.update(name);
    const entry = pack.entry({ name, size, mode: 0o600 });
    await pipeline(
      content,
      async function* (chunks: AsyncIterable<Buffer>) {
        for await (const chunk of chunks) {
          hash.update(chunk);
          yield chunk;
        }
      },
      entry,
    );
  }

  const filled = fill({
    addBytes: (name, bytes) => add(name, bytes.length, Readable.from([bytes])),
    addFile: async (name, file) => add(name, (await stat(file)).size, createReadStream(file)),
    checksum: () => hash.copy().digest('hex'),
  });
  filled.then(
    () => pack.finalize(),
    (error: Error) => pack.destroy(error),
  );
  await pipeline(pack, createWriteStream(path, { flags: 'wx', mode: 0o600 }));
  return filled;
}

/** Yields each entry in turn. What the caller leaves unread is skipped. */
export async function* readArchive(path: string): AsyncGenerator<ArchiveEntry> {
  const extract = tar.extract();
  // A failure on either side destroys `extract`, and so surfaces in the loop below.
  pipeline(createReadStream(path), extract).catch(() => undefined);
  for await (const entry of extract) {
    yield { name: entry.header.name, content: entry as AsyncIterable<Buffer> };
    entry.resume();
  }
}

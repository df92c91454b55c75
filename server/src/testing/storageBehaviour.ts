import { readFileSync } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { MissingFileError, type Storage } from '../platform/storage/storage';

const SAMPLE_FILE = import.meta.filename;

/** The tests that every kind of storage must pass. */
export function testStorage(storage: () => Storage): void {
  test('a file is read back whole or by range', async () => {
    const bytes = readFileSync(SAMPLE_FILE);
    await storage().putFile('a/b/sample.jpg', SAMPLE_FILE);
    expect(await buffer(await storage().read('a/b/sample.jpg'))).toEqual(bytes);
    const range = await storage().read('a/b/sample.jpg', { start: 3, end: 9 });
    expect(await buffer(range)).toEqual(bytes.subarray(3, 10));
  });

  test('a removed file is missing, and can be removed again', async () => {
    await storage().putFile('removed.jpg', SAMPLE_FILE);
    await storage().remove('removed.jpg');
    await storage().remove('removed.jpg');
    await expect(storage().read('removed.jpg')).rejects.toThrow(MissingFileError);
  });

  test.each(['../outside.jpg', '/absolute.jpg', 'a//b.jpg', ''])('"%s" is no key', async (key) => {
    await expect(storage().putFile(key, SAMPLE_FILE)).rejects.toThrow('Not a storage key');
    await expect(storage().read(key)).rejects.toThrow('Not a storage key');
  });
}

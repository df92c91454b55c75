import { Directory, File, Paths } from 'expo-file-system';

// Keys are `<user id>/<name>`. The system empties the cache folder at will, but not this one.
export const fileOf = (key: string): File => new File(Paths.document, 'queued', key);

/** Takes over a picked file, so that it outlives a restart. */
export async function keepFile(key: string, uri: string): Promise<void> {
  const file = fileOf(key);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  await new File(uri).copy(file);
}

export async function sizeOfFile(uri: string): Promise<number> {
  return new File(uri).size;
}

/** Null once the file is gone. */
export async function keptFileUri(key: string): Promise<string | null> {
  const file = fileOf(key);
  return file.exists ? file.uri : null;
}

/** Resolves with false if the file is gone. */
export async function appendKeptFile(form: FormData, part: string, key: string): Promise<boolean> {
  const { exists, uri, name } = fileOf(key);
  // React Native streams a part of this shape from the disk. The server tells the type by content.
  if (exists) form.append(part, { uri, name, type: 'application/octet-stream' } as unknown as Blob);
  return exists;
}

export async function discardKeptFile(key: string): Promise<void> {
  const file = fileOf(key);
  if (file.exists) file.delete();
}

/** Also empties the cache folder, where the photo picker leaves a copy of every choice. */
export async function eraseKeptFiles(userId: string): Promise<void> {
  const folder = new Directory(Paths.document, 'queued', userId);
  if (folder.exists) folder.delete();
  await Promise.allSettled(Paths.cache.list().map(async (entry) => entry.delete()));
}

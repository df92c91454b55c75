import { createStore, del, get, keys, set } from 'idb-keyval';

// A picked file's blob: address dies with the page, so its bytes go into IndexedDB.
const store = createStore('artjobs-files', 'queued');
const addresses = new Map<string, string>();

const readBlob = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();

export async function keepFile(key: string, uri: string): Promise<void> {
  await set(key, await readBlob(uri), store);
  addresses.set(key, uri);
}

export async function sizeOfFile(uri: string): Promise<number> {
  return (await readBlob(uri)).size;
}

export async function keptFileUri(key: string): Promise<string | null> {
  const blob = addresses.has(key) ? undefined : await get<Blob>(key, store);
  if (blob) addresses.set(key, URL.createObjectURL(blob));
  return addresses.get(key) ?? null;
}

export async function appendKeptFile(form: FormData, part: string, key: string): Promise<boolean> {
  const blob = await get<Blob>(key, store);
  if (blob) form.append(part, blob, part);
  return blob !== undefined;
}

export async function discardKeptFile(key: string): Promise<void> {
  URL.revokeObjectURL(addresses.get(key) ?? '');
  addresses.delete(key);
  await del(key, store);
}

export async function eraseKeptFiles(userId: string): Promise<void> {
  const own = (await keys<string>(store)).filter((key) => key.startsWith(`${userId}/`));
  await Promise.all(own.map(discardKeptFile));
}

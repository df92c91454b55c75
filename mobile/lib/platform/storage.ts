import AsyncStorage from '@react-native-async-storage/async-storage';

export interface Storage {
  get<Value>(name: string): Promise<Value | undefined>;
  set(name: string, value: unknown): Promise<void>;
  getText(name: string): Promise<string | null>;
  setText(name: string, text: string): Promise<void>;
  remove(name: string): Promise<void>;
  /** Every value whose name starts with `prefix`, by the rest of its name. */
  entries<Value>(prefix: string): Promise<Record<string, Value>>;
}

const closedScopes = new Set<string>();

async function keysUnder(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

function scopedStorage(scope: string): Storage {
  const getText = (name: string): Promise<string | null> => AsyncStorage.getItem(scope + name);
  const setText = async (name: string, text: string): Promise<void> => {
    if (!closedScopes.has(scope)) await AsyncStorage.setItem(scope + name, text);
  };
  return {
    getText,
    setText,
    get: async (name) => JSON.parse((await getText(name)) ?? 'null') ?? undefined,
    set: (name, value) => setText(name, JSON.stringify(value)),
    remove: (name) => AsyncStorage.removeItem(scope + name),
    async entries(prefix) {
      const keys = await keysUnder(scope + prefix);
      const pairs = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
      return Object.fromEntries(
        pairs.flatMap(([key, json]) =>
          json === null ? [] : [[key.slice((scope + prefix).length), JSON.parse(json)]],
        ),
      );
    },
  };
}

export const DEVICE_SCOPE = 'artjobs:';
const accountScope = (userId: string): string => `${DEVICE_SCOPE}account:${userId}:`;

/** JSON values that belong to the device: the session, the language. */
export const deviceStorage = scopedStorage(DEVICE_SCOPE);

/** JSON values that belong to one account. Sign-out erases them; an expired session keeps them. */
export function accountStorage(userId: string): Storage {
  return scopedStorage(accountScope(userId));
}

export function openAccountStorage(userId: string): void {
  closedScopes.delete(accountScope(userId));
}

/** Until it is opened again, a late write (a throttled save, a slow reply) is dropped. */
export async function eraseAccountStorage(userId: string): Promise<void> {
  closedScopes.add(accountScope(userId));
  const keys = await keysUnder(accountScope(userId));
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

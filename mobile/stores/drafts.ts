import { useCallback } from 'react';
import { create } from 'zustand';
import { accountStorage } from '@/lib/platform/storage';
import { currentUserId } from './session';

const PREFIX = 'draft:';

// Each draft is stored by itself, so browser tabs do not overwrite each other's.
const useDrafts = create<Record<string, unknown>>(() => ({}));

export async function loadDrafts(userId: string): Promise<void> {
  useDrafts.setState(await accountStorage(userId).entries(PREFIX), true);
}

export function forgetDrafts(): void {
  useDrafts.setState({}, true);
}

export function readDraft<Value>(name: string): Value | undefined {
  return useDrafts.getState()[name] as Value | undefined;
}

/** Keeps a value for the signed-in account across restarts. `undefined` removes it. */
export function writeDraft(name: string, value: unknown): void {
  const userId = currentUserId();
  if (!userId) return;
  useDrafts.setState({ [name]: value });
  const storage = accountStorage(userId);
  const saved =
    value === undefined ? storage.remove(PREFIX + name) : storage.set(PREFIX + name, value);
  // On a full disk the draft still lives in memory, and typing must go on.
  saved.catch(() => undefined);
}

/** Like `useState`, but remembered for the account: filters, a half-written message. */
export function useDraft<Value>(
  name: string,
  initial: Value,
): [Value, (value: Value | undefined) => void] {
  const value = useDrafts((drafts) => drafts[name] as Value | undefined);
  const setValue = useCallback((next: Value | undefined) => writeDraft(name, next), [name]);
  return [value ?? initial, setValue];
}

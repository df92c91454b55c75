import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import { appVersion } from '@/lib/platform/appVersion';
import { accountStorage } from '@/lib/platform/storage';
import { queryClient } from './queryClient';

export const CACHE_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;
/** Android cannot read a value over 2 MB, and a UTF-16 unit takes up to three bytes. */
const MAX_CACHE_LENGTH = 600_000;
const MAX_PAGES = 3;
const STORAGE_NAME = 'cache';

type StoredQuery = DehydratedState['queries'][number];

function firstPages(data: unknown): unknown {
  const { pages, pageParams } = (data ?? {}) as Partial<InfiniteData<unknown>>;
  if (!pages || !pageParams) return data;
  return { pages: pages.slice(0, MAX_PAGES), pageParams: pageParams.slice(0, MAX_PAGES) };
}

/** The last good data, marked so that the next start shows it and asks again. */
function forStorage(query: StoredQuery): StoredQuery {
  const state = { ...query.state, data: firstPages(query.state.data), isInvalidated: true };
  return {
    ...query,
    state: { ...state, status: 'success', error: null, fetchFailureReason: null },
  };
}

/** Keeps the most recently fetched queries that fit. */
function serializeBounded(client: PersistedClient): string {
  let room = MAX_CACHE_LENGTH;
  const queries = client.clientState.queries
    .map(forStorage)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => {
      const { length } = JSON.stringify(query);
      if (length > room) return false;
      room -= length;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** Restores the account's cache and keeps it saved. The returned function stops and removes it. */
export async function persistCache(userId: string): Promise<() => Promise<void>> {
  const storage = accountStorage(userId);
  let isStopped = false;
  const persister = createAsyncStoragePersister({
    key: STORAGE_NAME,
    serialize: serializeBounded,
    storage: {
      getItem: (name) => storage.getText(name),
      setItem: async (name, text) => isStopped || storage.setText(name, text),
      removeItem: (name) => storage.remove(name),
    },
  });
  const options = { queryClient, persister, buster: appVersion };

  await persistQueryClientRestore({
    ...options,
    maxAge: CACHE_LIFETIME_MS,
    hydrateOptions: { defaultOptions: { queries: { gcTime: CACHE_LIFETIME_MS } } },
    // The library has removed an unreadable cache by now, and the app starts without one.
  }).catch(() => undefined);

  const unsubscribe = persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      shouldDehydrateQuery: ({ meta, state }) => meta?.persist === true && state.data !== undefined,
    },
  });

  return () => {
    isStopped = true;
    unsubscribe();
    return storage.remove(STORAGE_NAME);
  };
}

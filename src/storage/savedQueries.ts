import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

export const SAVED_FOR_MS = 7 * 24 * 60 * 60 * 1000;

// Android holds about 2 MB under one key, and a character can take three bytes.
const MOST_CHARACTERS = 600_000;

/** Keeps the most recent answers that fit. One that failed to refresh is saved as its last good answer. */
export function serializeNewest(saved: PersistedClient, room = MOST_CHARACTERS): string {
  const queries = saved.clientState.queries
    .map((query) => ({ ...query, state: { ...query.state, status: 'success', error: null, fetchFailureReason: null } }))
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => {
      const { length } = JSON.stringify(query);
      if (length > room) return false;
      room -= length;
      return true;
    });
  return JSON.stringify({ ...saved, clientState: { mutations: [], queries } });
}

const isSaved = (query: Query): boolean => query.meta?.persist === true && query.state.data !== undefined;

/** Restores one account's `meta: { persist: true }` queries and keeps saving them, until the result is called. */
export async function keepQueriesSaved(queryClient: QueryClient, userId: string): Promise<() => void> {
  let stopped = false;
  const persister = createAsyncStoragePersister({
    key: 'local-plans.queries',
    serialize: serializeNewest,
    storage: {
      getItem: AsyncStorage.getItem,
      removeItem: AsyncStorage.removeItem,
      // Writes are throttled, so one can come due after sign-out.
      setItem: async (key, value) => (stopped ? undefined : AsyncStorage.setItem(key, value)),
    },
  });
  const options = {
    queryClient: queryClient as never,
    persister,
    buster: `${userId}@${Constants.expoConfig?.version}`,
  };

  // A cache that can't be read is dropped, and the app starts without it.
  await persistQueryClientRestore({ ...options, maxAge: SAVED_FOR_MS }).catch(() => undefined);
  await queryClient.invalidateQueries({ refetchType: 'none' });
  const unsubscribe = persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: { shouldDehydrateQuery: isSaved as never },
  });
  return () => {
    stopped = true;
    unsubscribe();
  };
}

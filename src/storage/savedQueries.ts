import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { dehydrate, hydrate, type DehydratedState, type Query, type QueryClient } from '@tanstack/react-query';
import Constants from 'expo-constants';

export const SAVED_FOR_MS = 7 * 24 * 60 * 60 * 1000;

// Android holds about 2 MB under one key, and a character can take three bytes.
const MOST_CHARACTERS = 600_000;

type SavedQuery = DehydratedState['queries'][number];

const isSaved = (query: Query): boolean => query.meta?.persist === true && query.state.data !== undefined;

/** The most recent answers that fit in `room`. One that failed to refresh is kept as its last good answer. */
export function newestThatFit(queries: SavedQuery[], room: number): SavedQuery[] {
  const good = { status: 'success', error: null, fetchFailureReason: null, isInvalidated: true } as const;
  return queries
    .filter(({ state }) => Date.now() - state.dataUpdatedAt < SAVED_FOR_MS)
    .map((query) => ({ ...query, state: { ...query.state, ...good } }))
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => {
      const { length } = JSON.stringify(query);
      if (length > room) return false;
      room -= length;
      return true;
    });
}

/** Restores one account's `meta: { persist: true }` queries and keeps saving them, until the result is called. */
export async function keepQueriesSaved(queryClient: QueryClient, userId: string): Promise<() => void> {
  const owner = `${userId}@${Constants.expoConfig?.version}`;
  let stopped = false;
  const persister = createAsyncStoragePersister({
    key: 'local-plans.queries',
    serialize: ({ clientState, ...saved }) =>
      JSON.stringify({
        ...saved,
        clientState: { queries: newestThatFit(clientState.queries as SavedQuery[], MOST_CHARACTERS) },
      }),
    storage: {
      getItem: AsyncStorage.getItem,
      removeItem: AsyncStorage.removeItem,
      // Writes are throttled, so one can come due after sign-out.
      setItem: async (key, value) => (stopped ? undefined : AsyncStorage.setItem(key, value)),
    },
  });

  try {
    const saved = await persister.restoreClient();
    if (saved?.buster === owner && Date.now() - saved.timestamp < SAVED_FOR_MS)
      hydrate(queryClient, saved.clientState as DehydratedState);
  } catch {
    // The app starts without a cache that can't be read, and the next save replaces it.
  }

  const unsubscribe = queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (!query.meta?.persist || (type !== 'updated' && type !== 'removed')) return;
    const clientState = dehydrate(queryClient, { shouldDehydrateQuery: isSaved });
    void persister.persistClient({ buster: owner, timestamp: Date.now(), clientState });
  });
  return () => {
    stopped = true;
    unsubscribe();
  };
}

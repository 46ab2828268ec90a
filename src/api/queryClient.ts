import { QueryCache, QueryClient } from '@tanstack/react-query';

import { SAVED_FOR_MS } from '@/storage/savedQueries';

import type { RequestFailure } from './failure';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: RequestFailure;
    /** `persist` keeps the answer on the device, for a quick start and for reading offline. */
    queryMeta: { persist?: boolean };
  }
}

/** What is saved ahead for offline use isn't fetched again sooner than this. */
export const SAVED_COPY_FRESH_MS = 60_000;

// Calls are always tried and never parked, so a screen can say that it is offline and no write happens late.
export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    // What the server no longer shows must not stay readable offline.
    onError: ({ status }, query) => void (status === 404 && query.setState({ data: undefined })),
  }),
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: 'always',
      gcTime: SAVED_FOR_MS,
      retry: (failures, { status }) => status >= 500 && failures < 1,
    },
    mutations: { networkMode: 'always' },
  },
});

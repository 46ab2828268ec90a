import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useRefreshOnFocus } from '@/hooks/useRefreshOnFocus';

import { ErrorState, isRefusal, LoadingState } from './States';

interface Props<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Shows cached data while it refreshes or can't, but not once the server has refused it. */
export function QueryView<Data>({ query, children }: Props<Data>): ReactNode {
  const { data, error, refetch } = query;
  useRefreshOnFocus(() => query.isEnabled && refetch());
  if (data !== undefined && !isRefusal(error)) return children(data);
  return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;
}

import type { ListedPlace } from '@contract/places';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from './client';

export function usePlaceSearch(q: string): UseQueryResult<ListedPlace[]> {
  return useQuery({
    queryKey: ['places', q],
    queryFn: () => api.get<ListedPlace[]>('/places', { q }),
    enabled: q !== '',
    placeholderData: keepPreviousData,
    staleTime: 60_000,
    gcTime: 60_000,
  });
}

import type { DailyCast } from '@contract/casts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from './client';

export function useTodaysCast(): UseQueryResult<DailyCast> {
  return useQuery({ queryKey: ['cast'], queryFn: () => api.get<DailyCast>('/cast/today'), meta: { persist: true } });
}

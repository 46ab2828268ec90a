import type { DiscoverQuery } from '@contract/discover';
import type { PlanSummary } from '@contract/plans';

import { usePages, type PagesQuery } from './usePages';

export type DiscoverFilters = Omit<DiscoverQuery, 'cursor'>;

export const discoverKey = ['discover'] as const;

export function useNearbyPlans(filters: DiscoverFilters): PagesQuery<PlanSummary> {
  return usePages({ queryKey: [...discoverKey, 'plans'], path: '/discover/plans', params: filters, persist: true });
}

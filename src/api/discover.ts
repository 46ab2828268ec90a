import type { PeopleQuery } from '@contract/people';
import type { PlanSummary } from '@contract/plans';

import { usePages, type PagesQuery } from './usePages';

export type DiscoverFilters = Omit<PeopleQuery, 'cursor'>;

export const discoverKey = ['discover'] as const;

export function useNearbyPlans(filters: DiscoverFilters): PagesQuery<PlanSummary> {
  return usePages({ queryKey: [...discoverKey, 'plans'], path: '/discover/plans', params: filters, persist: true });
}

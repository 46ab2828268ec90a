import type { Intent } from '@contract/catalog';
import type { PeopleQuery } from '@contract/people';
import type { PlanSummary } from '@contract/plans';

import { usePages, type PagesQuery } from './usePages';

export type DiscoverFilters = Omit<PeopleQuery, 'cursor' | 'intent'> & { intent?: Intent };

/** Someone who is here for both, or open to anything, is here for friends and for dating. */
export function discoverParams({ intent, ...others }: DiscoverFilters): Record<string, unknown> {
  return { ...others, intent: intent === 'friends' || intent === 'dating' ? `${intent},both,open` : intent };
}

export const discoverKey = ['discover'] as const;

export function useNearbyPlans(filters: DiscoverFilters): PagesQuery<PlanSummary> {
  return usePages({
    queryKey: [...discoverKey, 'plans'],
    path: '/discover/plans',
    params: discoverParams(filters),
    persist: true,
  });
}

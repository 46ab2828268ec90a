import { create } from 'zustand';

import type { DiscoverFilters } from '@/api/discover';
import { onSessionEnd } from '@/auth/session';

/** Shared by every list in Discover. */
export const useDiscoverFilters = create<DiscoverFilters>(() => ({}));

export const clearFilters = (): void => useDiscoverFilters.setState({}, true);
onSessionEnd(clearFilters);

/** Without what only People has: "Verified only", and the reach beyond 25 km. */
export function useCommonFilters(): DiscoverFilters {
  const { band, category, intent } = useDiscoverFilters();
  return { band: band === '25+ km' ? undefined : band, category, intent };
}

export type DiscoverSegment = 'plans' | 'communities' | 'people';

export const useDiscoverSegment = create<{ segment: DiscoverSegment }>(() => ({ segment: 'plans' }));
export const showSegment = (segment: DiscoverSegment): void => useDiscoverSegment.setState({ segment });
onSessionEnd(() => showSegment('plans'));

import { create } from 'zustand';

import type { DiscoverFilters } from '@/api/discover';
import { onSessionEnd } from '@/auth/session';

/** Shared by every list in Discover. */
export const useDiscoverFilters = create<DiscoverFilters>(() => ({}));

export const clearFilters = (): void => useDiscoverFilters.setState({}, true);
onSessionEnd(clearFilters);

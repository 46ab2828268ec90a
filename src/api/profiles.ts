import type { OwnProfile } from '@contract/profiles';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useSession } from '@/auth/session';

import { api } from './client';

export const meKey = ['me'] as const;

export function useMe(): UseQueryResult<OwnProfile> {
  const signedIn = useSession((session) => session.token !== null);
  return useQuery({
    queryKey: meKey,
    queryFn: () => api.get<OwnProfile>('/me'),
    enabled: signedIn,
    staleTime: 30_000,
    meta: { persist: true },
  });
}

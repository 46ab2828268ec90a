import type { OwnProfile, ProfileBody, SignSuggestions } from '@contract/profiles';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useSession } from '@/auth/session';

import { api } from './client';
import { queryClient } from './queryClient';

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

async function keepAsMe(request: Promise<OwnProfile>): Promise<OwnProfile> {
  const me = await request;
  // A fetch that began earlier would put the old profile back.
  await queryClient.cancelQueries({ queryKey: meKey });
  queryClient.setQueryData(meKey, me);
  return me;
}

export function reloadMe(): Promise<OwnProfile> {
  return keepAsMe(api.get('/me'));
}

export function saveProfileFields(body: ProfileBody): Promise<OwnProfile> {
  return keepAsMe(api.put('/me/profile', body));
}

export function useSignSuggestions(me: OwnProfile): UseQueryResult<SignSuggestions> {
  const birth = { birth_date: me.birth_date, birth_time: me.birth_time, birth_place_id: me.birth_place_id };
  return useQuery({
    queryKey: ['sign-suggestions', birth],
    queryFn: () => api.post<SignSuggestions>('/signs/suggest', birth),
    staleTime: Infinity,
  });
}

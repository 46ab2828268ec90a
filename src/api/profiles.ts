import type { OwnProfile, ProfileBody, SignSuggestions } from '@contract/profiles';
import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useSession } from '@/auth/session';

import { api } from './client';
import { queryClient } from './queryClient';

export const meKey = ['me'] as const;

const FIRST_LOOK_MS = 3000;

const meQuery = queryOptions({
  queryKey: meKey,
  queryFn: () => api.get<OwnProfile>('/me'),
  staleTime: 30_000,
  meta: { persist: true },
});

export function useMe(): UseQueryResult<OwnProfile> {
  return useQuery({ ...meQuery, enabled: useSession((session) => session.token !== null) });
}

/** With no saved profile, gives it a moment to arrive. Until it does the router has no screens, and loses the link. */
export function awaitFirstProfile(): Promise<unknown> {
  return Promise.race([
    queryClient.ensureQueryData(meQuery),
    new Promise((resolve) => setTimeout(resolve, FIRST_LOOK_MS)),
  ]);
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

import type {
  CommunityChangeBody,
  CommunityDetail,
  CommunitySummary,
  NearbyCommunitiesQuery,
  NewCommunityBody,
  OwnCommunity,
  RosterEntry,
  RosterMove,
} from '@contract/communities';
import type { MembershipStatus } from '@contract/communities-limits';
import type { PlanSummary } from '@contract/plans';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from './client';
import { discoverKey } from './discover';
import { queryClient } from './queryClient';
import { usePages, type PagesQuery } from './usePages';

export type CommunityFilters = Omit<NearbyCommunitiesQuery, 'cursor'>;

const communitiesKey = ['communities'] as const;
const keyOf = (id: string, part: string): string[] => [...communitiesKey, id, part];
const pathOf = (id: string): string => `/communities/${encodeURIComponent(id)}`;

export function useCommunity(id: string): UseQueryResult<CommunityDetail> {
  return useQuery({
    queryKey: keyOf(id, 'detail'),
    queryFn: () => api.get<CommunityDetail>(pathOf(id)),
    meta: { persist: true },
  });
}

export function useOwnCommunities(role?: 'admin'): PagesQuery<OwnCommunity> {
  return usePages({ queryKey: [...communitiesKey, 'own'], path: '/me/communities', params: { role }, persist: true });
}

export function useNearbyCommunities(params: CommunityFilters): PagesQuery<CommunitySummary> {
  return usePages({ queryKey: [...discoverKey, 'communities'], path: '/discover/communities', params, persist: true });
}

export function useRoster(id: string, status: MembershipStatus): PagesQuery<RosterEntry> {
  return usePages({ queryKey: keyOf(id, 'roster'), path: `${pathOf(id)}/members`, params: { status }, persist: true });
}

export function useCommunityPlans(id: string): PagesQuery<PlanSummary> {
  return usePages({ queryKey: keyOf(id, 'plans'), path: `${pathOf(id)}/plans`, persist: true });
}

/** Also after a refusal, which usually means that the community changed under the member. */
export function refreshCommunities(): Promise<void> {
  void queryClient.invalidateQueries({ queryKey: discoverKey });
  return queryClient.invalidateQueries({ queryKey: communitiesKey });
}

function remember(community: CommunityDetail): CommunityDetail {
  queryClient.setQueryData(keyOf(community.id, 'detail'), community);
  void refreshCommunities();
  return community;
}

export function foundCommunity(body: NewCommunityBody): Promise<CommunityDetail> {
  return api.post<CommunityDetail>('/communities', body).then(remember);
}

export function changeCommunity(id: string, body: CommunityChangeBody): Promise<CommunityDetail> {
  return api.patch<CommunityDetail>(pathOf(id), body).then(remember);
}

export function joinCommunity(id: string): Promise<CommunityDetail> {
  return api.post<CommunityDetail>(`${pathOf(id)}/join`).finally(refreshCommunities);
}

/** Also cancels a request and declines an invitation. */
export function leaveCommunity(id: string): Promise<void> {
  return api.post(`${pathOf(id)}/leave`).finally(refreshCommunities);
}

export function inviteToCommunity(id: string, username: string): Promise<{ status: MembershipStatus }> {
  return api.post<{ status: MembershipStatus }>(`${pathOf(id)}/invitations`, { username }).finally(refreshCommunities);
}

export function moveMembership(id: string, memberId: string, move: RosterMove): Promise<void> {
  return api.post(`${pathOf(id)}/members/${memberId}/${move}`).finally(refreshCommunities);
}

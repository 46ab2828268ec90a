import type { Connection, ConnectionMove, ConnectionsQuery, NewConnectionBody } from '@contract/connections';
import type { ListedConnection, NearbyPerson } from '@contract/people';
import type { MemberProfile } from '@contract/profiles';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from './client';
import { discoverKey, discoverParams, type DiscoverFilters } from './discover';
import { queryClient } from './queryClient';
import { usePages, type PagesQuery } from './usePages';

const personKey = ['person'] as const;
const connectionsKey = ['connections'] as const;

export function useNearbyPeople(filters: DiscoverFilters): PagesQuery<NearbyPerson> {
  return usePages({
    queryKey: [...discoverKey, 'people'],
    path: '/discover/people',
    params: discoverParams(filters),
    persist: true,
  });
}

export function usePerson(id: string): UseQueryResult<MemberProfile> {
  return useQuery({
    queryKey: [...personKey, id],
    queryFn: () => api.get<MemberProfile>(`/users/${encodeURIComponent(id)}`),
  });
}

export function useConnections(status: ConnectionsQuery['status']): PagesQuery<ListedConnection> {
  return usePages({ queryKey: connectionsKey, path: '/connections', params: { status }, persist: true });
}

/** Also after a refusal, which usually means that the other member moved first. */
function refreshConnections(): Promise<unknown> {
  return Promise.all([personKey, connectionsKey].map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}

export function askToConnect(body: NewConnectionBody): Promise<Connection> {
  return api.post<Connection>('/connections', body).finally(refreshConnections);
}

export function moveConnection(id: string, move: ConnectionMove): Promise<Connection> {
  return api.post<Connection>(`/connections/${id}/${move}`).finally(refreshConnections);
}

import type { Trip, TripBody } from '@contract/travel';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from './client';
import { discoverKey } from './discover';
import { queryClient } from './queryClient';

const tripKey = ['trip'] as const;
const PATH = '/me/travel';

export function useTrip(): UseQueryResult<Trip | null> {
  return useQuery({ queryKey: tripKey, queryFn: () => api.get<Trip | null>(PATH), meta: { persist: true } });
}

/** Discover starts afresh, so that one city's rows never show under another's name. */
function adopt(trip: Trip | null): void {
  queryClient.setQueryData(tripKey, trip);
  void queryClient.resetQueries({ queryKey: discoverKey });
}

export function saveTrip(body: TripBody): Promise<void> {
  return api.put<Trip>(PATH, body).then(adopt);
}

export function setTripView(viewing: boolean): Promise<void> {
  return api.patch<Trip>(PATH, { viewing }).then(adopt);
}

export function endTrip(): Promise<void> {
  return api.delete(PATH).then(() => adopt(null));
}

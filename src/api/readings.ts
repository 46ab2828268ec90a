import { READING_LIMITS } from '@contract/limits';
import type { Reading, ReadingSide, ReadingSummary, SideChangeBody } from '@contract/readings';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServerEvent } from '@/realtime/events';

import { api } from './client';
import type { RequestFailure } from './failure';
import { queryClient, SAVED_COPY_FRESH_MS } from './queryClient';
import { pagesQuery, usePages, type PagesOptions, type PagesQuery } from './usePages';

const LISTS = ['readings', 'list'] as const;
const readingKey = (id: string): string[] => ['readings', 'one', id];
const sideKey = (id: string): string[] => ['readings', 'side', id];
const sidePath = ({ id, me }: Reading | ReadingSummary): string => `/readings/${id}/sides/${me.id}`;

function listOptions(planId?: string): PagesOptions {
  return { queryKey: LISTS, path: '/readings', params: planId ? { plan_id: planId } : undefined, persist: true };
}

function readingQuery(id: string): UseQueryOptions<Reading> {
  return {
    queryKey: readingKey(id),
    queryFn: () => api.get<Reading>(`/readings/${encodeURIComponent(id)}`),
    meta: { persist: true },
  };
}

function sideQuery(reading: Reading | ReadingSummary): UseQueryOptions<ReadingSide> {
  return {
    queryKey: sideKey(reading.id),
    queryFn: () => api.get<ReadingSide>(sidePath(reading)),
    meta: { persist: true },
  };
}

/** With the list by which its plan and chat link to it. */
export function saveReadingForOffline(reading: ReadingSummary): void {
  const staleTime = SAVED_COPY_FRESH_MS;
  void queryClient.prefetchQuery({ ...readingQuery(reading.id), staleTime });
  void queryClient.prefetchQuery({ ...sideQuery(reading), staleTime });
  void queryClient.prefetchInfiniteQuery({ ...pagesQuery(listOptions(reading.plan_id)), staleTime });
}

export function outdateSavedReading(id: string): void {
  for (const queryKey of [readingKey(id), sideKey(id), LISTS])
    void queryClient.invalidateQueries({ queryKey, type: 'inactive', refetchType: 'none' });
}

/** Polls while a reading brews. The socket ends the wait sooner, and also tells of a rewritten playbook. */
function useReadingNews(refetch: () => unknown, brewing: boolean, onlyId?: string): void {
  useServerEvent('reading:ready', ({ id }) => void ((!onlyId || id === onlyId) && refetch()));
  useEffect(() => {
    if (!brewing) return;
    const timer = setInterval(() => refetch(), READING_LIMITS.pollSeconds * 1000);
    return () => clearInterval(timer);
  }, [brewing, refetch]);
}

export function useReadingList(planId?: string): PagesQuery<ReadingSummary> {
  const query = usePages<ReadingSummary>(listOptions(planId));
  useReadingNews(query.refetch, !!query.data?.some(({ status }) => status === 'queued'));
  return query;
}

export function useReading(id: string): UseQueryResult<Reading> {
  const query = useQuery(readingQuery(id));
  useReadingNews(query.refetch, query.data?.status === 'queued', id);
  return query;
}

export function useReadingRetry(id: string): UseMutationResult<unknown, RequestFailure, void> {
  return useMutation({
    mutationFn: () => api.post(`/readings/${id}/retry`),
    // Also after a refusal, which can mean that the other reader has already retried.
    onSettled: () => queryClient.invalidateQueries({ queryKey: readingKey(id) }),
  });
}

export function useReadingSide(reading: Reading): UseQueryResult<ReadingSide> {
  return useQuery(sideQuery(reading));
}

export function useSideChange(reading: Reading): UseMutationResult<ReadingSide, RequestFailure, SideChangeBody> {
  const queryKey = sideKey(reading.id);
  return useMutation({
    // One at a time, so that the last answer holds both the mood and the note.
    scope: { id: sidePath(reading) },
    mutationFn: (change) => api.patch<ReadingSide>(sidePath(reading), change),
    onSuccess: async (side) => {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, side);
    },
  });
}

export function useReadingOptIn(planId: string): UseMutationResult<unknown, RequestFailure, boolean> {
  return useMutation({
    scope: { id: `reading-opt-in:${planId}` },
    mutationFn: (optIn) => api.put(`/plans/${planId}/reading-opt-in`, { opt_in: optIn }),
    onSuccess: () =>
      Promise.all([
        queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey.includes(planId) }),
        queryClient.invalidateQueries({ queryKey: LISTS }),
      ]),
  });
}

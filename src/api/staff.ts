import type { QueueCounts, QueueItems, StaffLogEntry } from '@contract/staff';
import type { QueueName } from '@contract/staff-limits';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from './client';
import { queryClient } from './queryClient';
import { usePages, type PagesQuery } from './usePages';

export const STAFF_REFRESH_MS = 20_000;

export const staffKey = (list: QueueName | 'log' | 'counts'): string[] => ['staff', list];
export const staffPhotoPath = (id: string): string => `/staff/photos/${id}`;

export function useQueueCounts(): UseQueryResult<QueueCounts> {
  return useQuery({
    queryKey: staffKey('counts'),
    queryFn: () => api.get<QueueCounts>('/staff/counts'),
    refetchInterval: STAFF_REFRESH_MS,
  });
}

export function useQueuePages<Name extends QueueName>(queue: Name): PagesQuery<QueueItems[Name]> {
  return usePages({ queryKey: staffKey(queue), path: `/staff/${queue}` });
}

export function useStaffLog(): PagesQuery<StaffLogEntry> {
  return usePages({ queryKey: staffKey('log'), path: '/staff/log' });
}

export function decideItem(queue: QueueName, id: string, action: string, body?: object): Promise<unknown> {
  return api
    .post(`/staff/${queue}/${id}/${action}`, body)
    .finally(() => void queryClient.invalidateQueries({ queryKey: staffKey('counts') }));
}

/** These change a member's standing, which any item may show. */
function thenReload(call: Promise<unknown>): Promise<unknown> {
  return call.finally(() => queryClient.invalidateQueries({ queryKey: ['staff'] }));
}

export function suspendAccount(id: string, reason: string): Promise<unknown> {
  return thenReload(api.post(`/staff/members/${id}/suspend`, { reason }));
}

export function reopenAccount(id: string): Promise<unknown> {
  return thenReload(api.post(`/staff/members/${id}/lift`));
}

export function saveBirthDateOf(id: string, birth_date: string): Promise<unknown> {
  return thenReload(api.put(`/staff/members/${id}/birth-date`, { birth_date }));
}

export function undoLogEntry(id: string): Promise<unknown> {
  return thenReload(api.post(`/staff/log/${id}/undo`));
}

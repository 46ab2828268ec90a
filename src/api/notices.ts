import type { Notice, NoticeSwitches, UnreadNotices } from '@contract/notices';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { api } from './client';
import type { RequestFailure } from './failure';
import { queryClient } from './queryClient';
import { usePages, type PagesQuery } from './usePages';

const inboxKey = ['inbox'] as const;
const switchesKey = ['notice-switches'] as const;
const SWITCHES_PATH = '/me/notifications';

export function useInbox(): PagesQuery<Notice> {
  return usePages({ queryKey: [...inboxKey, 'list'], path: '/inbox', persist: true });
}

export function useUnreadNotices(): UseQueryResult<UnreadNotices> {
  return useQuery({
    queryKey: [...inboxKey, 'unread'],
    queryFn: () => api.get<UnreadNotices>('/inbox/unread'),
    meta: { persist: true },
  });
}

export function refreshInbox(): void {
  void queryClient.invalidateQueries({ queryKey: inboxKey });
}

// If it fails, the notices simply stay unread until the next look.
const markRead = (path: string, body?: object): void => void api.post(path, body).then(refreshInbox, () => undefined);

export function markNoticeRead(id: string): void {
  markRead(`/inbox/${id}/read`);
}

export function markLinkRead(link: string): void {
  markRead('/inbox/read', { link });
}

export function markInboxRead(through: string): void {
  markRead('/inbox/read', { through });
}

export function useNoticeSwitches(): UseQueryResult<NoticeSwitches> {
  return useQuery({
    queryKey: switchesKey,
    queryFn: () => api.get<NoticeSwitches>(SWITCHES_PATH),
    meta: { persist: true },
  });
}

export function useSwitchChange(): UseMutationResult<NoticeSwitches, RequestFailure, Partial<NoticeSwitches>> {
  return useMutation({
    // One at a time, so that the last answer holds every change.
    scope: { id: SWITCHES_PATH },
    mutationFn: (change) => api.put<NoticeSwitches>(SWITCHES_PATH, change),
    onSuccess: async (switches) => {
      await queryClient.cancelQueries({ queryKey: switchesKey });
      queryClient.setQueryData(switchesKey, switches);
    },
  });
}

import type { ChatDetail, ChatSummary, MessagePage, UnreadTotal } from '@contract/chat';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api, send } from './client';
import { asFailure } from './failure';
import { queryClient } from './queryClient';
import { usePages, type PagesQuery } from './usePages';

/** Invalidate it when what a member may read changes, such as after a block. */
export const chatsKey = ['chats'] as const;
export const chatKey = (id: string): string[] => [...chatsKey, 'one', id];
export const threadKey = (id: string): string[] => [...chatsKey, 'thread', id];

const OVERVIEW = [...chatsKey, 'overview'] as const;
const UNREAD = [...OVERVIEW, 'unread'] as const;
const GATHER_MS = 400;

const chatPath = (id: string): string => `/conversations/${encodeURIComponent(id)}`;

/** Null stands for a chat that the member doesn't have. As an answer, it replaces the copy saved on the device. */
export function nullIfLost(error: unknown): null {
  if ([403, 404].includes(asFailure(error).status)) return null;
  throw error;
}

export function useChatList(): PagesQuery<ChatSummary> {
  return usePages({ queryKey: [...OVERVIEW, 'list'], path: '/conversations', persist: true });
}

export function useUnreadTotal(): number {
  const queryFn = (): Promise<UnreadTotal> => api.get('/conversations/unread');
  return useQuery({ queryKey: UNREAD, queryFn, meta: { persist: true } }).data?.unread_count ?? 0;
}

export function useChat(id: string): UseQueryResult<ChatDetail | null> {
  const queryFn = (): Promise<ChatDetail | null> => api.get<ChatDetail>(chatPath(id)).catch(nullIfLost);
  return useQuery({ queryKey: chatKey(id), queryFn, meta: { persist: true } });
}

export function loadMessagePage(id: string, params?: { cursor: string } | { after_seq: number }): Promise<MessagePage> {
  return send({ url: `${chatPath(id)}/messages`, params });
}

let gathering: ReturnType<typeof setTimeout> | undefined;

/** Previews and counts always come from the server, so none is counted twice. A burst of news costs one refresh. */
export function refreshChatOverview(): void {
  gathering ??= setTimeout(async () => {
    gathering = undefined;
    // An answer already on its way may be older than the news.
    if (queryClient.isFetching({ queryKey: OVERVIEW })) refreshChatOverview();
    else await queryClient.invalidateQueries({ queryKey: OVERVIEW });
  }, GATHER_MS);
}

export function stopRefreshingChats(): void {
  clearTimeout(gathering);
  gathering = undefined;
}

export async function markChatRead(id: string, seq: number): Promise<void> {
  await api.post(`${chatPath(id)}/read`, { seq });
  refreshChatOverview();
}

import type { SentMessage, ChatSummary } from '@contract/chat';
import type { UseQueryOptions } from '@tanstack/react-query';

import { chatKey, loadMessagePage, nullIfLost, threadKey } from '@/api/chat';
import { forgetPlansWithChat } from '@/api/plans';
import { queryClient } from '@/api/queryClient';

import { EMPTY_THREAD, mergeArrival, type Arrival, type Thread } from './merge';

/** Someone who missed more than this starts again from the newest page. */
const MOST_MISSED_PAGES = 4;

const cached = (id: string): Thread | null | undefined => queryClient.getQueryData(threadKey(id));

export function threadQuery(id: string): UseQueryOptions<Thread | null> {
  return {
    queryKey: threadKey(id),
    queryFn: () =>
      loadMessagePage(id).then(
        (page) => mergeArrival(cached(id) ?? EMPTY_THREAD, { kind: 'newest', page }),
        nullIfLost,
      ),
    // `catchUp` does these jobs, and keeps the reader's place in the history.
    refetchOnReconnect: false,
    refetchOnWindowFocus: false,
    meta: { persist: true },
  };
}

function merge(id: string, arrival: Arrival): void {
  const state = queryClient.getQueryState<Thread | null>(threadKey(id));
  if (!state || state.data === null || (!state.data && state.fetchStatus === 'idle')) return;
  queryClient.setQueryData(threadKey(id), mergeArrival(state.data ?? EMPTY_THREAD, arrival));
}

export function receiveMessage(message: SentMessage): void {
  merge(message.conversation_id, { kind: 'live', message });
}

export async function loadOlder(id: string): Promise<void> {
  const cursor = cached(id)?.older;
  if (cursor) merge(id, { kind: 'older', cursor, page: await loadMessagePage(id, { cursor }) });
}

/** Fetches what the socket didn't bring. */
export async function catchUp(id: string): Promise<void> {
  const state = queryClient.getQueryState(threadKey(id));
  if (state?.fetchStatus !== 'idle' || state.error) await queryClient.fetchQuery(threadQuery(id));

  for (let pages = 0; pages < MOST_MISSED_PAGES; pages += 1) {
    const after = cached(id)?.through ?? null;
    if (after === null) break;
    const page = await loadMessagePage(id, { after_seq: after }).catch(nullIfLost);
    if (!page) return forgetChat(id);
    merge(id, { kind: 'missed', after, page });
    if (!page.next) return;
  }
  await queryClient.fetchQuery(threadQuery(id));
}

/** For a chat that the member no longer has. Their unsent messages stay. */
export function forgetChat(id: string): void {
  forgetPlansWithChat((chatId) => chatId === id);
  for (const queryKey of [threadKey(id), chatKey(id)]) {
    void queryClient.cancelQueries({ queryKey }, { revert: false });
    queryClient.setQueriesData({ queryKey }, null);
  }
}

export function rejoinChat(id: string): void {
  for (const queryKey of [threadKey(id), chatKey(id)]) void queryClient.resetQueries({ queryKey });
}

/** Keeps a chat's newest messages on the device, for reading offline. */
export function saveThreadForOffline({ id, last_message }: ChatSummary): void {
  const isOpen = queryClient
    .getQueryCache()
    .find({ queryKey: threadKey(id) })
    ?.isActive();
  const isBehind = (cached(id)?.through ?? -1) < (last_message?.seq ?? 0);
  if (isBehind && !isOpen) void queryClient.prefetchQuery(threadQuery(id));
}

/** Drops the saved copies of chats that were lost while the app was closed. */
export function keepOnlyChats(chats: ChatSummary[]): void {
  const kept = new Set<unknown>(chats.map(({ id }) => id));
  forgetPlansWithChat((chatId) => !kept.has(chatId), 'inactive');
  for (const queryKey of [threadKey(''), chatKey('')].map((key) => key.slice(0, -1))) {
    queryClient.removeQueries({ queryKey, type: 'inactive', predicate: (query) => !kept.has(query.queryKey.at(-1)) });
  }
}

import type { NewTicketBody, Ticket, TicketReplyBody, TicketThread } from '@contract/support';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from './client';
import { queryClient } from './queryClient';
import { usePages, type PagesQuery } from './usePages';

const POLL_MS = 15_000;
const keyOf = (id: string): string[] => ['tickets', id];
const pathOf = (id: string): string => `/support/tickets/${encodeURIComponent(id)}`;

export function useTickets(): PagesQuery<Ticket> {
  return usePages({ queryKey: ['tickets', 'own'], path: '/support/tickets', persist: true });
}

/** It polls, because a suspended member has no socket. */
export function useTicket(id: string): UseQueryResult<TicketThread> {
  return useQuery({
    queryKey: keyOf(id),
    queryFn: () => api.get<TicketThread>(pathOf(id)),
    refetchInterval: POLL_MS,
    meta: { persist: true },
  });
}

export function sendTicket(body: NewTicketBody): Promise<Ticket> {
  return api.post('/support/tickets', body);
}

export async function sendTicketReply(id: string, body: TicketReplyBody): Promise<void> {
  queryClient.setQueryData(keyOf(id), await api.post<TicketThread>(`${pathOf(id)}/replies`, body));
}

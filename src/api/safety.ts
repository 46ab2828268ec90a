import type { BlockedMember, BlockOverlap, ViewStamp } from '@contract/blocks';
import type { MetMember, NewReportBody, ReportReceipt } from '@contract/reports';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from './client';
import { queryClient } from './queryClient';
import { usePages, type PagesQuery } from './usePages';

export const viewStampKey = ['view-stamp'] as const;

export function useViewStamp(): UseQueryResult<ViewStamp> {
  const queryFn = (): Promise<ViewStamp> => api.get('/me/view-stamp');
  return useQuery({ queryKey: viewStampKey, queryFn, meta: { persist: true } });
}

export const refreshViewStamp = (): Promise<void> => queryClient.invalidateQueries({ queryKey: viewStampKey });

export const sendReport = (report: NewReportBody): Promise<ReportReceipt> => api.post('/reports', report);
export type BlockTarget = { user_id: string } | { community_id: string };

export const sendBlock = (target: BlockTarget): Promise<void> => api.post('/blocks', target).then(refreshViewStamp);
export const sendUnblock = (id: string): Promise<void> => api.delete(`/blocks/${id}`).then(refreshViewStamp);

export function useBlockedMembers(): PagesQuery<BlockedMember> {
  return usePages({ queryKey: ['blocks', 'list'], path: '/blocks', persist: true });
}

export function useBlockOverlaps(): UseQueryResult<BlockOverlap[]> {
  return useQuery({ queryKey: ['blocks', 'overlaps'], queryFn: () => api.get<BlockOverlap[]>('/blocks/overlaps') });
}

export function useMetMembers(): PagesQuery<MetMember> {
  return usePages({ queryKey: ['met'], path: '/me/met' });
}

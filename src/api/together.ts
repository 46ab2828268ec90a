import type { NewPlanBody, PlanDetail, PlanSummary } from '@contract/plans';
import type { MemberCard } from '@contract/profiles';
import type { Together, TogetherMove } from '@contract/together';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from './client';
import { rememberPlan } from './plans';
import { queryClient } from './queryClient';
import { usePages, type PagesQuery } from './usePages';

const togetherKey = ['together'] as const;

export function useTogether(): UseQueryResult<Together | null> {
  return useQuery({
    queryKey: [...togetherKey, 'own'],
    queryFn: () => api.get<Together | null>('/together'),
    meta: { persist: true },
  });
}

export function useTogetherCandidates(): PagesQuery<MemberCard> {
  return usePages({ queryKey: [...togetherKey, 'candidates'], path: '/together/candidates' });
}

export function usePlansForTwo(id: string): PagesQuery<PlanSummary> {
  return usePages({ queryKey: [...togetherKey, 'plans', id], path: `/together/${id}/plans`, persist: true });
}

export function refreshTogether(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: togetherKey });
}

export function askForTogether(user_id: string): Promise<Together> {
  return api.post<Together>('/together', { user_id }).finally(refreshTogether);
}

export function moveTogether(id: string, move: TogetherMove): Promise<Together> {
  return api.post<Together>(`/together/${id}/${move}`).finally(refreshTogether);
}

export function proposePlan(id: string, body: NewPlanBody): Promise<PlanDetail> {
  return api.post<PlanDetail>(`/together/${encodeURIComponent(id)}/plans`, body).then(rememberPlan);
}

export function answerProposal(planId: string, answer: 'accept' | 'decline'): Promise<PlanDetail> {
  return api.post<PlanDetail>(`/plans/${planId}/${answer}`).then(rememberPlan);
}

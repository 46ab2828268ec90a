import type { NewPlanBody, OwnPlan, PlanChangeBody, PlanDetail, RequestState } from '@contract/plans';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import { api } from './client';
import { discoverKey } from './discover';
import { queryClient, SAVED_COPY_FRESH_MS } from './queryClient';
import { usePages, type PagesQuery } from './usePages';

export type PlanPeriod = 'upcoming' | 'past';
export type RequestMove = 'confirm' | 'decline' | 'remove' | 'withdraw';

const ownPlansKey = ['own-plans'] as const;
const planKey = (id: string): string[] => ['plan', id];
const planPath = (id: string): string => `/plans/${encodeURIComponent(id)}`;

function planQuery(id: string): UseQueryOptions<PlanDetail> {
  return { queryKey: planKey(id), queryFn: () => api.get<PlanDetail>(planPath(id)), meta: { persist: true } };
}

export function usePlan(id: string): UseQueryResult<PlanDetail> {
  return useQuery(planQuery(id));
}

/** Keeps a plan on the device, so that its venue can be read on the way there with no signal. */
export function savePlanForOffline(id: string): void {
  void queryClient.prefetchQuery({ ...planQuery(id), staleTime: SAVED_COPY_FRESH_MS });
}

/** A guest loses a plan's venue with its chat, so a copy that holds a lost chat must go. */
export function forgetPlansWithChat(isLost: (chatId: string) => boolean, type?: 'inactive'): void {
  for (const [queryKey, plan] of queryClient.getQueriesData<PlanDetail>({ queryKey: planKey('').slice(0, -1) })) {
    if (plan?.conversation_id && isLost(plan.conversation_id)) void queryClient.resetQueries({ queryKey, type });
  }
}

export function useOwnPlans(when: PlanPeriod): PagesQuery<OwnPlan> {
  return usePages({ queryKey: ownPlansKey, path: '/me/plans', params: { when }, persist: true });
}

function refreshLists(): void {
  for (const queryKey of [discoverKey, ownPlansKey]) void queryClient.invalidateQueries({ queryKey });
}

export function rememberPlan(plan: PlanDetail): PlanDetail {
  queryClient.setQueryData(planKey(plan.id), plan);
  refreshLists();
  return plan;
}

/** Also after a refusal, which usually means that the plan changed under the member. */
function refreshPlan(id: string): Promise<void> {
  refreshLists();
  return queryClient.invalidateQueries({ queryKey: planKey(id) });
}

export function publishPlan(body: NewPlanBody): Promise<PlanDetail> {
  return api.post<PlanDetail>('/plans', body).then(rememberPlan);
}

export function changePlan(id: string, body: PlanChangeBody): Promise<PlanDetail> {
  return api.patch<PlanDetail>(planPath(id), body).then(rememberPlan);
}

export function cancelPlan(id: string): Promise<PlanDetail> {
  return api.post<PlanDetail>(`${planPath(id)}/cancel`).then(rememberPlan);
}

export function askToJoin(planId: string, message: string): Promise<RequestState> {
  return api.post<RequestState>(`${planPath(planId)}/requests`, { message }).finally(() => refreshPlan(planId));
}

export function moveRequest(planId: string, requestId: string, move: RequestMove): Promise<RequestState> {
  return api.post<RequestState>(`/requests/${requestId}/${move}`).finally(() => refreshPlan(planId));
}

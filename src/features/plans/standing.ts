import type { PlanStatus, PlanSummary, RequestStatus } from '@contract/plans';
import dayjs from 'dayjs';

import { useSession } from '@/auth/session';

export type Phase = PlanStatus | 'started';

/** The viewer's part in a plan. */
export type Standing = 'host' | RequestStatus | 'visitor';

/** Reads the clock too, because a saved plan's status may be days old. */
export function phaseOf(plan: Pick<PlanSummary, 'status' | 'starts_at' | 'ends_at'>): Phase {
  if (plan.status === 'cancelled' || plan.status === 'past') return plan.status;
  if (!dayjs().isBefore(plan.ends_at)) return 'past';
  return dayjs().isBefore(plan.starts_at) ? plan.status : 'started';
}

export const isOver = (phase: Phase): phase is 'past' | 'cancelled' => phase === 'past' || phase === 'cancelled';

export const isGoing = (standing: Standing): boolean => standing === 'host' || standing === 'confirmed';

export function useStanding(plan: PlanSummary): Standing {
  const hosting = useSession((session) => session.userId === plan.host.id);
  return hosting ? 'host' : (plan.my_request?.status ?? 'visitor');
}

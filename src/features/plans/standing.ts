import type { PlanStatus, PlanSummary, RequestStatus } from '@contract/plans';
import dayjs from 'dayjs';

import { useSession } from '@/auth/session';
import { planStrings } from '@/i18n/en/plans';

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

/** In a few words, whether there is room, or for a plan for two whose turn it is. */
export function useRoomLabel(plan: PlanSummary): string {
  const { t } = planStrings;
  const [phase, standing] = [phaseOf(plan), useStanding(plan)];
  if (phase === 'open' && plan.for_two) return t(standing === 'host' ? 'proposal.host' : 'proposal.partner');
  if (phase === 'full' && plan.for_two) return t('proposal.accepted');
  return phase === 'open' ? t('spotsLeft', { count: plan.spots_left }) : t(`phases.${phase}`);
}

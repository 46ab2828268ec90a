import type { PlanDetail } from '@contract/plans';
import type { ReactElement } from 'react';

import { Note } from '@/components/Tag';
import { useStrings } from '@/i18n';
import { planStrings } from '@/i18n/en/plans';

import { isOver, phaseOf, useStanding, type Phase, type Standing } from '../standing';

const LOOKS = {
  cancelled: { tone: 'danger', icon: 'close-circle' },
  past: { icon: 'time-outline' },
  started: { icon: 'time-outline' },
  unanswered: { icon: 'time-outline' },
  full: { icon: 'people-outline' },
  requested: { tone: 'warning', icon: 'hourglass-outline' },
  requestedFull: { tone: 'warning', icon: 'hourglass-outline' },
  confirmed: { tone: 'success', icon: 'checkmark-circle' },
  declined: { icon: 'information-circle-outline' },
  withdrawn: { icon: 'information-circle-outline' },
  removed: { icon: 'information-circle-outline' },
} as const;

function noticeFor(phase: Phase, standing: Standing): keyof typeof LOOKS | undefined {
  if (isOver(phase)) return phase;
  if (standing === 'host') return undefined;
  if (standing === 'visitor') return phase === 'open' ? undefined : phase;
  if (standing === 'requested' && phase !== 'open') return phase === 'full' ? 'requestedFull' : 'unanswered';
  return standing;
}

/** One sentence on where the viewer stands, or why they can't ask to join. */
export function PlanNotice({ plan }: { plan: PlanDetail }): ReactElement | null {
  const t = useStrings(planStrings);
  const notice = noticeFor(phaseOf(plan), useStanding(plan));
  if (!notice) return null;
  const words = plan.for_two && notice === 'confirmed' ? 'accepted' : notice;
  return <Note {...LOOKS[notice]} label={t(`notices.${words}`, { host: plan.host.display_name })} />;
}

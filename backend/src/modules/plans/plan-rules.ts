import type { Category, PlanKind } from '../../../../contract/catalog';
import { PLAN_LIMITS } from '../../../../contract/limits';
import { conflict, invalid } from '../../shared/refusal';
import type { PlanRow } from './plans.queries';

const KIND_NAMES: Record<PlanKind, string> = {
  one_to_one: 'A one-to-one plan',
  group: 'A group plan',
  community: 'A community plan',
};

interface Terms {
  kind: PlanKind;
  category: Category;
  spots: number;
  lat?: number | null;
  lng?: number | null;
}

export function checkTerms({ kind, category, spots, lat, lng }: Terms): void {
  const { min, max } = PLAN_LIMITS.spots[kind];
  if (spots < min || spots > max) {
    throw invalid(
      'spots',
      `${KIND_NAMES[kind]} has ${min === max ? `exactly ${min} spot` : `${min} to ${max} spots`}.`,
    );
  }
  if (category === 'date' && kind !== 'one_to_one') throw invalid('category', 'A date must be a one-to-one plan.');
  if ((typeof lat === 'number') !== (typeof lng === 'number'))
    throw invalid('lat', 'A pin needs both a latitude and a longitude.');
}

export function checkCommunityNamed(kind: PlanKind, communityId?: string | null): void {
  if (kind === 'community' && !communityId)
    throw invalid('community_id', 'Choose the community that this plan is for.');
  if (kind !== 'community' && communityId) throw invalid('kind', 'A plan for a community must be a community plan.');
}

export function hasStarted(plan: Pick<PlanRow, 'starts_at'>, now: Date): boolean {
  return plan.starts_at <= now.toISOString();
}

export function checkNotOver(plan: PlanRow, now: Date): void {
  if (plan.status === 'cancelled') throw conflict('plan_cancelled', 'This plan was cancelled.');
  if (plan.ends_at <= now.toISOString()) throw conflict('plan_past', 'This plan is over.');
}

export function checkTakesGuests(plan: PlanRow, now: Date): void {
  checkNotOver(plan, now);
  if (hasStarted(plan, now)) throw conflict('plan_started', 'This plan has already started.');
  if (plan.status === 'full') throw conflict('plan_full', 'This plan is full.');
}

/** The stored status, once the spots or the guests have changed. A plan that has started doesn't reopen. */
export function statusAfterChange(
  plan: Pick<PlanRow, 'status' | 'spots' | 'confirmed_count' | 'starts_at'>,
  now: Date,
): PlanRow['status'] {
  if (plan.status === 'cancelled') return 'cancelled';
  if (plan.confirmed_count >= plan.spots) return 'full';
  return hasStarted(plan, now) ? plan.status : 'open';
}

import type { Context } from '../../shared/context';
import { ACTOR, COMMUNITY, notify, PLAN } from '../notices/notify';
import { findActiveIds } from './memberships.queries';

const TEXTS = {
  requested: `${ACTOR} asked to join ${COMMUNITY}.`,
  approved: `You are now a member of ${COMMUNITY}.`,
  invited: `${ACTOR} invited you to join ${COMMUNITY}.`,
  promoted: `You are now an admin of ${COMMUNITY}.`,
  demoted: `You are no longer an admin of ${COMMUNITY}.`,
  removed: `You were removed from ${COMMUNITY}.`,
  inherited: `You now own ${COMMUNITY}, because its owner has left.`,
};

/** Give `actorId` only for news whose text names them. */
export function tellOfMembership(
  ctx: Context,
  communityId: string,
  news: keyof typeof TEXTS,
  to: string[],
  actorId?: string,
): Promise<void> {
  const kind = { name: `community_${news}`, topic: 'communities' } as const;
  return notify(ctx, { to, kind, actorId, communityId, link: `/communities/${communityId}`, text: TEXTS[news] });
}

export async function tellOfCommunityPlan(
  ctx: Context,
  communityId: string,
  plan: { id: string; host_id: string },
): Promise<void> {
  await notify(ctx, {
    to: await findActiveIds(ctx.db, communityId),
    kind: { name: 'community_plan', topic: 'communities' },
    actorId: plan.host_id,
    communityId,
    planId: plan.id,
    link: `/plans/${plan.id}`,
    text: `${ACTOR} posted ${PLAN} in ${COMMUNITY}.`,
  });
}

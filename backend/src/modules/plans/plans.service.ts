import { PAGE_SIZE } from '../../../../contract/limits';
import type { ListedPlace } from '../../../../contract/places';
import type { NewPlanBody, OwnPlan, PlanChangeBody, PlanDetail } from '../../../../contract/plans';
import { cellOf } from '../../shared/cells';
import { transact, type Context } from '../../shared/context';
import { instantAndId, pageOf, readCursor, type Listing } from '../../shared/paging';
import { conflict, invalid, missing, notAllowed } from '../../shared/refusal';
import { addToChat } from '../chat/membership.service';
import { lockAsAdmin } from '../communities/community-access';
import { checkOwnPhoto } from '../photos/photos.service';
import { knownPlace } from '../places/known-place';
import { lockProfile } from '../profiles/profiles.queries';
import { rewriteReadingsOf } from '../readings/writing.service';
import { screenTexts } from '../screening/screening.service';
import { announcePlan } from './announce-plan';
import { tellOfCancellation, tellOfChange } from './plan-notices';
import { checkCommunityNamed, checkNotOver, checkTerms, statusAfterChange } from './plan-rules';
import {
  changePlanRow,
  findOwnPlans,
  findPlanByClientId,
  findPlanDetail,
  findTwinPlan,
  insertPlan,
  lockPlan,
  type PlanRow,
} from './plans.queries';
import { resolveSchedule } from './schedule';

export async function showPlan(ctx: Context, viewerId: string, planId: string): Promise<PlanDetail> {
  const plan = await findPlanDetail(ctx.db, viewerId, planId, ctx.now());
  if (!plan) throw missing('plan');
  return plan;
}

export async function listOwnPlans(
  ctx: Context,
  viewerId: string,
  upcoming: boolean,
  cursor?: string,
): Promise<Listing<OwnPlan>> {
  const plans = await findOwnPlans(ctx.db, viewerId, ctx.now(), upcoming, readCursor(cursor, instantAndId));
  return pageOf(plans, PAGE_SIZE, (plan) => [plan.starts_at, plan.id]);
}

export async function lockVisiblePlan(ctx: Context, viewerId: string, planId: string): Promise<PlanRow> {
  const plan = await lockPlan(ctx.db, viewerId, planId);
  if (!plan?.visible) throw missing('plan');
  return plan;
}

async function lockHostedPlan(ctx: Context, hostId: string, planId: string): Promise<PlanRow> {
  const plan = await lockVisiblePlan(ctx, hostId, planId);
  if (plan.host_id !== hostId) throw notAllowed('host_only', 'Only the host can change this plan.');
  return plan;
}

function areaColumns(area: ListedPlace): Pick<PlanRow, 'place_id' | 'area_name' | 'area_geohash5' | 'timezone'> {
  return { place_id: area.id, area_name: area.name, area_geohash5: cellOf(area), timezone: area.timezone };
}

/** With a partner, it is a private plan for two. */
export async function publishPlan(
  ctx: Context,
  hostId: string,
  body: NewPlanBody,
  partner_id?: string,
): Promise<PlanDetail> {
  const { starts_local, ends_local, ...fields } = body;
  checkCommunityNamed(body.kind, body.community_id);
  checkTerms(body);
  const area = areaColumns(knownPlace(ctx, body.place_id, 'place_id'));

  const planId = await transact(ctx, async (ctx) => {
    // A repeat that arrives while the first is still being saved waits here, and then finds it.
    await lockProfile(ctx.db, hostId);
    const repeated = body.client_id && (await findPlanByClientId(ctx.db, hostId, body.client_id));
    if (repeated) return repeated;
    if (body.community_id) await lockAsAdmin(ctx, hostId, body.community_id);

    const plan = {
      ...fields,
      ...area,
      ...resolveSchedule(body, area.timezone, ctx.now()),
      host_id: hostId,
      partner_id,
    };
    if (body.photo_id) await checkOwnPhoto(ctx, hostId, body.photo_id, 'plan');
    const twin = !body.client_id && (await findTwinPlan(ctx.db, plan));
    if (twin) return twin;

    const { id } = await insertPlan(ctx.db, plan);
    await screenTexts(ctx, { type: 'plan', id }, hostId, plan);
    await addToChat(ctx, { type: 'plan', id }, hostId);
    await announcePlan(ctx, id);
    return id;
  });
  return showPlan(ctx, hostId, planId);
}

export async function changePlan(
  ctx: Context,
  hostId: string,
  planId: string,
  body: PlanChangeBody,
): Promise<PlanDetail> {
  const { starts_local, ends_local, kind, ...typed } = body;
  await transact(ctx, async (ctx) => {
    const before = await lockHostedPlan(ctx, hostId, planId);
    checkNotOver(before, ctx.now());
    if (kind && kind !== before.kind) throw invalid('kind', "A plan's kind can't change. Publish a new plan instead.");
    if (body.photo_id) await checkOwnPhoto(ctx, hostId, body.photo_id, 'plan');

    const area = body.place_id ? areaColumns(knownPlace(ctx, body.place_id, 'place_id')) : undefined;
    const schedule = resolveSchedule(body, (area ?? before).timezone, ctx.now(), before);
    const fields = await screenTexts(ctx, { type: 'plan', id: planId }, hostId, typed);
    // A pin left over from the old venue would send guests to the wrong door.
    const moved =
      (area && area.place_id !== before.place_id) || (fields.place_name && fields.place_name !== before.place_name);
    const change = { ...(moved ? { lat: null, lng: null } : {}), ...fields, ...area, ...schedule };
    const wanted = { ...before, ...change };
    checkTerms(wanted);
    if (wanted.spots < before.confirmed_count) {
      throw conflict(
        'spots_taken',
        `${before.confirmed_count} guests are confirmed, so the plan needs at least that many spots.`,
        'spots',
      );
    }

    const after = await changePlanRow(ctx.db, planId, { ...change, status: statusAfterChange(wanted, ctx.now()) });
    await tellOfChange(ctx, before, after);
    if (before.moderation === 'flagged') await announcePlan(ctx, planId);
    const readingFacts = ['category', 'starts_at', 'ends_at', 'timezone'] as const;
    if (readingFacts.some((fact) => after[fact] !== before[fact])) await rewriteReadingsOf(ctx, after);
  });
  return showPlan(ctx, hostId, planId);
}

export async function cancelPlan(ctx: Context, hostId: string, planId: string): Promise<PlanDetail> {
  await transact(ctx, async (ctx) => {
    const plan = await lockHostedPlan(ctx, hostId, planId);
    if (plan.status === 'cancelled') return;
    checkNotOver(plan, ctx.now());
    await changePlanRow(ctx.db, planId, { status: 'cancelled' });
    await tellOfCancellation(ctx, plan);
  });
  return showPlan(ctx, hostId, planId);
}

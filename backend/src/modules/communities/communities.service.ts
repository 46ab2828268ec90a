import { z } from 'zod';

import type {
  CommunityChangeBody,
  CommunityDetail,
  NewCommunityBody,
  OwnCommunity,
} from '../../../../contract/communities';
import { PAGE_SIZE } from '../../../../contract/limits';
import type { PlanSummary } from '../../../../contract/plans';
import { cellOf } from '../../shared/cells';
import { transact, type Context } from '../../shared/context';
import { cursorInstant, instantAndId, pageOf, readCursor, type Listing } from '../../shared/paging';
import { missing } from '../../shared/refusal';
import { checkOwnPhoto } from '../photos/photos.service';
import { knownPlace } from '../places/known-place';
import { lockProfile } from '../profiles/profiles.queries';
import { screenTexts } from '../screening/screening.service';
import {
  changeCommunityRow,
  findCommunityDetail,
  findOwnCommunities,
  findRepeatedCommunity,
  insertCommunity,
  OWN_STATUSES,
  type CommunityRow,
} from './communities.queries';
import { checkIsMember, lockAsAdmin } from './community-access';
import { findCommunityPlans } from './community-plans.queries';
import { admit } from './memberships.service';

const ownPosition = z.tuple([z.enum(OWN_STATUSES), cursorInstant, z.guid()]);

export async function showCommunity(ctx: Context, viewerId: string, communityId: string): Promise<CommunityDetail> {
  const community = await findCommunityDetail(ctx.db, viewerId, communityId);
  if (!community) throw missing('community');
  return community;
}

export async function listOwnCommunities(
  ctx: Context,
  viewerId: string,
  { role, cursor }: { role?: 'admin'; cursor?: string },
): Promise<Listing<OwnCommunity>> {
  const own = await findOwnCommunities(ctx.db, viewerId, role === 'admin', readCursor(cursor, ownPosition));
  return pageOf(own, PAGE_SIZE, ({ membership, id }) => [membership!.status, membership!.since, id]);
}

export async function listCommunityPlans(
  ctx: Context,
  viewerId: string,
  communityId: string,
  cursor?: string,
): Promise<Listing<PlanSummary>> {
  checkIsMember((await showCommunity(ctx, viewerId, communityId)).membership);
  const plans = await findCommunityPlans(ctx.db, viewerId, communityId, ctx.now(), readCursor(cursor, instantAndId));
  return pageOf(plans, PAGE_SIZE, (plan) => [plan.starts_at, plan.id]);
}

function cityColumns(ctx: Context, cityId: number): Pick<CommunityRow, 'city' | 'geohash5'> {
  const city = knownPlace(ctx, cityId, 'city_id');
  return { city: city.name, geohash5: cellOf(city) };
}

export async function foundCommunity(ctx: Context, ownerId: string, body: NewCommunityBody): Promise<CommunityDetail> {
  const wanted = { ...body, ...cityColumns(ctx, body.city_id), owner_id: ownerId };
  const communityId = await transact(ctx, async (ctx) => {
    // A repeat that arrives while the first is still being saved waits here, and then finds it.
    await lockProfile(ctx.db, ownerId);
    const repeated = await findRepeatedCommunity(ctx.db, wanted);
    if (repeated) return repeated;

    if (body.cover_id) await checkOwnPhoto(ctx, ownerId, body.cover_id, 'cover', 'cover_id');
    const { id } = await insertCommunity(ctx.db, wanted);
    await screenTexts(ctx, { type: 'community', id }, ownerId, wanted);
    await admit(ctx, { community_id: id, user_id: ownerId }, 'admin');
    return id;
  });
  return showCommunity(ctx, ownerId, communityId);
}

export async function changeCommunity(
  ctx: Context,
  adminId: string,
  communityId: string,
  body: CommunityChangeBody,
): Promise<CommunityDetail> {
  await transact(ctx, async (ctx) => {
    const before = await lockAsAdmin(ctx, adminId, communityId);
    // The present cover may be another admin's photo.
    if (body.cover_id && body.cover_id !== before.cover_id)
      await checkOwnPhoto(ctx, adminId, body.cover_id, 'cover', 'cover_id');
    const fields = await screenTexts(ctx, { type: 'community', id: communityId }, adminId, body);
    await changeCommunityRow(ctx.db, communityId, { ...fields, ...cityColumns(ctx, body.city_id ?? before.city_id) });
  });
  return showCommunity(ctx, adminId, communityId);
}

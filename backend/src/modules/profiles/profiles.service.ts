import { DISCOVER_LIMITS, PROFILE_LIMITS } from '../../../../contract/limits';
import type {
  MemberProfile,
  OwnProfile,
  ProfileBody,
  SignSuggestionBody,
  SignSuggestions,
} from '../../../../contract/profiles';
import { labelOf } from '../../../../contract/catalog';
import { suggestSigns, sunSignOf, type Birth } from '../../astrology/birth-signs';
import { isDuplicate } from '../../database/errors';
import { ageOn, checkBirthDate } from '../../shared/age';
import { cellOf, quartersOf } from '../../shared/cells';
import { transact, type Context } from '../../shared/context';
import { DAY_SECONDS, type RateRule } from '../../shared/rate-limits';
import { conflict, invalid, missing } from '../../shared/refusal';
import { isStaff, type Viewer } from '../auth/viewer';
import { viewpointOf } from '../discover/viewpoint';
import { knownPlace } from '../places/known-place';
import { screenTexts } from '../screening/screening.service';
import { showsAsVisiting } from '../travel/visiting';
import {
  changeProfileRow,
  findMemberProfile,
  findOwnProfile,
  lockProfile,
  recheckCompleteness,
  type ProfileChange,
  type ProfileRow,
} from './profiles.queries';

// Moving about quickly would let someone narrow down where others are from their distance bands.
export const LOCATION_CHANGES: RateRule = {
  name: 'location-changes',
  most: PROFILE_LIMITS.locationChangesPerDay,
  seconds: DAY_SECONDS,
  message: `You can change your location ${PROFILE_LIMITS.locationChangesPerDay} times a day. Try again tomorrow.`,
};

function birthOf(ctx: Context, { birth_date, birth_time, birth_place_id }: SignSuggestionBody): Birth {
  return {
    date: birth_date,
    time: birth_time,
    place: birth_place_id ? knownPlace(ctx, birth_place_id, 'birth_place_id') : null,
  };
}

export function suggestSignsFor(ctx: Context, birth: SignSuggestionBody): SignSuggestions {
  checkBirthDate(birth.birth_date, ctx.now());
  return suggestSigns(birthOf(ctx, birth));
}

export async function showOwnProfile(ctx: Context, viewer: Viewer): Promise<OwnProfile> {
  const { user_id, sun_sign_chosen, verified_at, is_sample, as_typed, ...profile } = await findOwnProfile(
    ctx.db,
    viewer.id,
  );
  const placeOf = (id: number | null): OwnProfile['city'] => (id && ctx.places.byId(id)) || null;
  return {
    ...profile,
    ...as_typed,
    id: user_id,
    email: viewer.email,
    status: viewer.status,
    is_staff: isStaff(ctx, viewer),
    age: ageOn(profile.birth_date, ctx.now()),
    city: placeOf(profile.city_id),
    birth_place: placeOf(profile.birth_place_id),
    sun_sign_options: sunSignOf(birthOf(ctx, profile)).options,
  };
}

export async function showMemberProfile(ctx: Context, viewer: Viewer, memberId: string): Promise<MemberProfile> {
  const row = await findMemberProfile(ctx.db, viewer.id, memberId, ctx.now());
  if (!row) throw missing('profile');
  const { birth_date, geohash5, trip_cell, ...profile } = row;
  const from = viewer.geohash5 && viewpointOf(viewer, ctx.now()).cell;
  const visiting = !!from && showsAsVisiting(from, DISCOVER_LIMITS.planKm, geohash5, trip_cell);
  return { ...profile, visiting, age: ageOn(birth_date, ctx.now()) };
}

function locationChange(ctx: Context, { city_id, geohash5 }: ProfileBody): ProfileChange {
  const city = city_id
    ? knownPlace(ctx, city_id, 'city_id')
    : geohash5 && ctx.places.nearestCity(...quartersOf(geohash5));
  if (!city) return {};
  return { city_id: city.id, city: city.name, timezone: city.timezone, geohash5: geohash5 ?? cellOf(city) };
}

/** A sign that the member chose stands for as long as their birth data allows it. */
function sunChange(ctx: Context, current: ProfileRow, body: ProfileBody): ProfileChange {
  const { sign, options } = sunSignOf(birthOf(ctx, { ...current, ...body }));
  if (body.sun_sign && !options.includes(body.sun_sign)) {
    throw invalid('sun_sign', `On your birth date the Sun was in ${options.map(labelOf).join(' or ')}.`);
  }
  const choice = body.sun_sign === undefined && current.sun_sign_chosen ? current.sun_sign : body.sun_sign;
  return choice && options.includes(choice)
    ? { sun_sign: choice, sun_sign_chosen: true }
    : { sun_sign: sign, sun_sign_chosen: false };
}

export async function saveOwnProfile(ctx: Context, viewer: Viewer, body: ProfileBody): Promise<OwnProfile> {
  const { city_id, geohash5, ...fields } = body;
  const location = locationChange(ctx, body);
  const moves = viewer.geohash5 && location.geohash5 && location.geohash5 !== viewer.geohash5;
  if (moves) await ctx.limiter.spend(LOCATION_CHANGES, viewer.id);

  await transact(ctx, async (ctx) => {
    const current = await lockProfile(ctx.db, viewer.id);
    await changeProfileRow(ctx.db, viewer.id, {
      ...(await screenTexts(ctx, { type: 'profile', id: viewer.id }, viewer.id, fields)),
      ...location,
      ...sunChange(ctx, current, body),
    } as ProfileChange);
    await recheckCompleteness(ctx.db, viewer.id);
  }).catch((error: unknown) => {
    throw isDuplicate(error) ? conflict('username_taken', 'That username is taken. Try another.', 'username') : error;
  });
  return showOwnProfile(ctx, viewer);
}

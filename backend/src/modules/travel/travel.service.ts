import type { Trip, TripBody } from '../../../../contract/travel';
import { cellOf } from '../../shared/cells';
import type { Context } from '../../shared/context';
import { invalid, missing } from '../../shared/refusal';
import type { Viewer } from '../auth/viewer';
import { knownPlace } from '../places/known-place';
import { findOwnProfile } from '../profiles/profiles.queries';
import { LOCATION_CHANGES } from '../profiles/profiles.service';
import { findTrip, replaceTrip, setViewing } from './travel.queries';
import { spanOfTrip } from './trip-dates';

export async function showTrip(ctx: Context, userId: string): Promise<Trip | null> {
  const trip = await findTrip(ctx.db, userId, ctx.now());
  if (!trip) return null;
  const { city_id, from_date, to_date, viewing } = trip;
  return { city_id, city: knownPlace(ctx, city_id, 'city_id'), from: from_date, to: to_date, viewing };
}

/** A member has one trip, and a new one replaces it. */
export async function planTrip(ctx: Context, viewer: Viewer, { city_id, from, to }: TripBody): Promise<Trip | null> {
  const city = knownPlace(ctx, city_id, 'city_id');
  if (city_id === (await findOwnProfile(ctx.db, viewer.id)).city_id)
    throw invalid('city_id', 'That is your own city. Choose another.');
  const earlier = await findTrip(ctx.db, viewer.id, ctx.now());
  const sameCity = earlier?.city_id === city_id ? earlier : undefined;
  const span = spanOfTrip(from, to, { home: viewer.timezone!, there: city.timezone }, ctx.now(), sameCity?.from_date);
  // A trip moves the point that distances are measured from, as a new location does.
  if (!sameCity) await ctx.limiter.spend(LOCATION_CHANGES, viewer.id);
  await replaceTrip(ctx.db, {
    user_id: viewer.id,
    city_id,
    cell: cellOf(city),
    from_date: from,
    to_date: to,
    ...span,
    viewing: true,
  });
  return showTrip(ctx, viewer.id);
}

export async function viewTrip(ctx: Context, userId: string, viewing: boolean): Promise<Trip> {
  await setViewing(ctx.db, userId, viewing);
  const trip = await showTrip(ctx, userId);
  if (!trip) throw missing('trip');
  return trip;
}

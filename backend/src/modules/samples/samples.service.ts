import { DateTime } from 'luxon';

import { PLAN_LIMITS } from '../../../../contract/limits';
import { sunSignOf } from '../../astrology/birth-signs';
import { cellOf } from '../../shared/cells';
import { transact, type Context } from '../../shared/context';
import { findAccount, insertAccount } from '../auth/auth.queries';
import { addPhoto } from '../photos/photos.service';
import { knownPlace } from '../places/known-place';
import { publishPlan } from '../plans/plans.service';
import { askToJoin, moveRequest, REQUEST_MOVES } from '../plans/requests.service';
import { changeProfileRow } from '../profiles/profiles.queries';
import { drawAvatar } from './draw-avatar';
import {
  SAMPLE_AREAS,
  SAMPLE_MEMBERS,
  SAMPLE_PLANS,
  SAMPLE_ZONE,
  sampleEmail,
  type SampleMember,
  type SampleName,
  type SamplePlan,
} from './sample-city';
import { SAMPLE_COMMUNITIES } from './sample-communities';
import { addSampleCommunities } from './sample-communities.service';
import { addSampleConnections } from './sample-connections.service';
import {
  approvePhoto,
  findSampleCommunities,
  findSampleId,
  hasPlanStarting,
  markAnsweredRead,
  showSamples,
} from './samples.queries';

async function addSampleMember(ctx: Context, name: SampleName, index: number): Promise<void> {
  if (await findAccount(ctx.db, sampleEmail(name))) return;
  const { area, verified, ...profile }: SampleMember = SAMPLE_MEMBERS[name];
  const city = knownPlace(ctx, SAMPLE_AREAS.lisbon, 'city_id');
  const avatar = await drawAvatar(index);

  await transact(ctx, async (ctx) => {
    const id = await insertAccount(
      ctx.db,
      sampleEmail(name),
      profile.birth_date,
      sunSignOf({ date: profile.birth_date }).sign,
    );
    await changeProfileRow(ctx.db, id, {
      ...profile,
      username: `${name}.sample`,
      city_id: city.id,
      city: city.name,
      timezone: city.timezone,
      geohash5: cellOf(knownPlace(ctx, SAMPLE_AREAS[area], 'city_id')),
      verification: verified ? 'verified' : 'none',
      is_sample: true,
    });
    await approvePhoto(ctx.db, (await addPhoto(ctx, id, avatar, 'profile')).id);
  });
}

function nextStart({ weekday, hour }: SamplePlan, now: Date): DateTime {
  const earliest = DateTime.fromJSDate(now, { zone: SAMPLE_ZONE }).plus({ minutes: PLAN_LIMITS.leadMinutes + 1 });
  const thisWeek = earliest.set({ weekday, hour }).startOf('hour');
  return thisWeek > earliest ? thisWeek : thisWeek.plus({ weeks: 1 });
}

function publishSamplePlan(ctx: Context, sample: SamplePlan, community_id?: string): Promise<void> {
  const { host, title, category, spots, hours, area, place_name, description, going = [], waiting } = sample;
  return transact(ctx, async (ctx) => {
    const hostId = await findSampleId(ctx.db, sampleEmail(host));
    if (!hostId || (await hasPlanStarting(ctx.db, hostId, title, ctx.now()))) return;

    const start = nextStart(sample, ctx.now());
    const plan = await publishPlan(ctx, hostId, {
      title,
      category,
      spots,
      place_name,
      description,
      community_id,
      kind: community_id ? 'community' : spots === 1 ? 'one_to_one' : 'group',
      place_id: SAMPLE_AREAS[area],
      starts_at: start.toISO()!,
      ends_at: start.plus({ hours }).toISO()!,
    });
    for (const name of waiting ? [...going, waiting.name] : going) {
      const guestId = await findSampleId(ctx.db, sampleEmail(name));
      const request =
        guestId && (await askToJoin(ctx, guestId, plan.id, waiting?.name === name ? waiting.message : null));
      if (request && going.includes(name)) await moveRequest(ctx, hostId, request.id, REQUEST_MOVES.confirm);
    }
  });
}

/** Publishes next week's copy of each sample plan that has started, so that Discover never runs dry. */
export async function renewSamplePlans(ctx: Context): Promise<void> {
  if (!ctx.settings.sampleData) return;
  // Someone trying the app may have had one sample block another.
  const skip = (err: unknown): void => ctx.log.warn({ err }, 'sample plan skipped');
  for (const sample of SAMPLE_PLANS) await publishSamplePlan(ctx, sample).catch(skip);
  for (const { id, name } of await findSampleCommunities(ctx.db)) {
    const sample = SAMPLE_COMMUNITIES.find((community) => community.name === name);
    if (sample) await publishSamplePlan(ctx, sample.plan, id).catch(skip);
  }
}

export async function prepareSampleCity(ctx: Context): Promise<void> {
  await showSamples(ctx.db, ctx.settings.sampleData);
  if (!ctx.settings.sampleData) return;
  for (const [index, name] of (Object.keys(SAMPLE_MEMBERS) as SampleName[]).entries())
    await addSampleMember(ctx, name, index);
  await addSampleCommunities(ctx).catch((err: unknown) => ctx.log.warn({ err }, 'sample communities skipped'));
  await addSampleConnections(ctx).catch((err: unknown) => ctx.log.warn({ err }, 'sample connections skipped'));
  await markAnsweredRead(ctx.db);
  await renewSamplePlans(ctx);
}

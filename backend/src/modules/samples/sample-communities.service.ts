import { transact, type Context } from '../../shared/context';
import { postOnBehalf } from '../chat/membership.service';
import { changeCommunityRow } from '../communities/communities.queries';
import { foundCommunity } from '../communities/communities.service';
import { joinCommunity } from '../communities/memberships.service';
import { inviteByUsername, moveMembership, ROSTER_MOVES } from '../communities/roster.service';
import { SAMPLE_AREAS, sampleEmail, type SampleName } from './sample-city';
import { SAMPLE_COMMUNITIES, type SampleCommunity } from './sample-communities';
import { findSampleCommunities, findSampleId } from './samples.queries';

async function addSampleCommunity(ctx: Context, sample: SampleCommunity): Promise<void> {
  const { members, asking, invited, chat, plan, ...fields } = sample;
  const idOf = async (name: SampleName): Promise<string> => (await findSampleId(ctx.db, sampleEmail(name)))!;
  const ownerId = await idOf(plan.host);
  const { id } = await foundCommunity(ctx, ownerId, { ...fields, city_id: SAMPLE_AREAS.lisbon });
  await changeCommunityRow(ctx.db, id, { is_sample: true });

  for (const name of members) {
    const memberId = await idOf(name);
    if (fields.join_mode === 'invite') await inviteByUsername(ctx, ownerId, id, `${name}.sample`);
    await joinCommunity(ctx, memberId, id);
    if (fields.join_mode === 'approval') await moveMembership(ctx, ownerId, id, memberId, ROSTER_MOVES.approve);
  }
  if (asking) await joinCommunity(ctx, await idOf(asking), id);
  if (invited) await inviteByUsername(ctx, ownerId, id, `${invited}.sample`);
  for (const [name, line] of chat) await postOnBehalf(ctx, { type: 'community', id }, await idOf(name), line);
}

/** Only once, so that a restart doesn't undo what someone trying the app did to them. */
export function addSampleCommunities(ctx: Context): Promise<void> {
  return transact(ctx, async (ctx) => {
    if ((await findSampleCommunities(ctx.db)).length > 0) return;
    for (const sample of SAMPLE_COMMUNITIES) await addSampleCommunity(ctx, sample);
  });
}

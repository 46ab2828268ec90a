import { dataOf, type ApiCaller } from './client';
import { CITY, newPlan, type TestMember } from './scenes';

/** An open running club in Lisbon. */
export function communityBody(given: Record<string, unknown> = {}) {
  return {
    name: 'Sunrise Runners',
    type: 'habit',
    join_mode: 'open',
    description: 'Easy kilometres before work.',
    city_id: CITY.lisbon,
    ...given,
  };
}

/** Each of `members` is invited and accepts, in turn. The result has the community's `path` too. */
export async function newCommunity(owner: ApiCaller, given?: Record<string, unknown>, ...members: TestMember[]) {
  const community = await dataOf(owner.post('/communities', communityBody(given)));
  const path = `/communities/${community.id}`;
  for (const member of members) {
    await dataOf(owner.post(`${path}/invitations`, { username: member.username }));
    await dataOf(member.post(`${path}/join`));
  }
  return { ...community, path };
}

export function newCommunityPlan(admin: ApiCaller, community: { id: string }, given?: Record<string, unknown>) {
  return newPlan(admin, { kind: 'community', community_id: community.id, spots: 2, ...given });
}

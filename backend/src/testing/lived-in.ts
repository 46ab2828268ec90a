import { say } from './chats';
import { dataOf } from './client';
import { CITY, confirmGuest, connectMembers, eventually, newMember, newPlan, planBody, readingOf } from './scenes';

export const OWNER_NAME = 'Ottoline';
export const PRIVATE_WORDS = [
  'Kiosk at the ferry pier',
  'Meet me by the blue door',
  'A private thought',
  'ottoline@example.com',
  '1987-11-23',
];

/** One member with one of everything, and the id of each thing under the name that a route gives it. */
export async function livedInScene(server: { url: string }) {
  const owner = await newMember(server, {
    display_name: OWNER_NAME,
    email: 'ottoline@example.com',
    birth_date: '1987-11-23',
  });
  const [partner, asker] = [await newMember(server), await newMember(server)];
  const made = async (path: string, body?: object, member = owner) =>
    (await dataOf(member.post(path, body))).id as string;

  const plan = await newPlan(owner, { kind: 'group', spots: 20 });
  await confirmGuest(owner, partner, plan.id);
  for (const member of [owner, partner]) await dataOf(member.put(`/plans/${plan.id}/reading-opt-in`, { opt_in: true }));
  const reading = await readingOf(owner, plan.id);
  await dataOf(owner.patch(`/readings/${reading.id}/sides/${owner.id}`, { note: 'A private thought' }));
  await say(await owner.connect(), plan.conversation_id, 'Meet me by the blue door');

  const connection = await connectMembers(owner, partner);
  const together = await made('/together', { user_id: partner.id });
  await made(`/together/${together}/accept`, {}, partner);
  await made(`/together/${together}/plans`, planBody({ title: 'For two' }));
  const community = await made('/communities', {
    name: 'Early swimmers',
    type: 'habit',
    join_mode: 'open',
    city_id: CITY.lisbon,
  });
  await made(`/communities/${community}/join`, {}, partner);

  const ids: Record<string, string> = {
    users: owner.id,
    plans: plan.id,
    requests: await made(`/plans/${plan.id}/requests`, {}, asker),
    readings: reading.id,
    conversations: plan.conversation_id,
    connections: connection.id,
    together,
    communities: community,
    support: await made('/support/tickets', { subject: 'Hello', body: 'A private thought' }),
    inbox: (await dataOf(owner.get('/inbox')))[0].id,
    photos: (await eventually(async () => (await dataOf(partner.get(`/users/${owner.id}`))).photos[0])).id,
  };
  /** `:id` is the owner's thing of the path's kind, and `:user_id` is the owner. */
  const fillPath = (path: string) =>
    path.replace(':id', ids[path.split('/')[1]] ?? owner.id).replace(':user_id', owner.id);
  return { owner, partner, ids, fillPath };
}

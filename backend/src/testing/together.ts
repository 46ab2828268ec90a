import { dataOf } from './client';
import { confirmGuest, connectMembers, newMember, newPlan } from './scenes';

/** Ana and Bo are connected and share a confirmed plan, so either may ask for Together. */
export async function closePair(server: { url: string }) {
  const [ana, bo] = [await newMember(server, { display_name: 'Ana' }), await newMember(server, { display_name: 'Bo' })];
  await confirmGuest(ana, bo, (await newPlan(ana)).id);
  return { ana, bo, connectionId: (await connectMembers(ana, bo)).id };
}

export async function togetherPair(server: { url: string }) {
  const pair = await closePair(server);
  const { id } = await dataOf(pair.ana.post('/together', { user_id: pair.bo.id }));
  await dataOf(pair.bo.post(`/together/${id}/accept`));
  return { ...pair, id, path: `/together/${id}` };
}

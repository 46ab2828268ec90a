import { expect, test, vi } from 'vitest';

import { ROUTES } from './routes';
import { say } from './testing/chats';
import { dataOf } from './testing/client';
import { livedInScene } from './testing/lived-in';
import { CITY, confirmGuest, connectMembers, newMember, newPlan, readingOf } from './testing/scenes';
import { serverForSuite } from './testing/suite';

const server = serverForSuite();

test('no list makes more queries as it gets longer', async () => {
  const { owner, ids, fillPath } = await livedInScene(server);
  const paths = ROUTES.filter(({ method, access }) => method === 'GET' && access !== 'staff').map(({ path }) =>
    fillPath(path),
  );

  async function queriesFor() {
    const counts = {};
    const queries = vi.spyOn(server.ctx.db.getExecutor(), 'executeQuery');
    for (const path of paths) {
      // The least of a few tries, since jobs use the same connection now and then.
      const tries = [];
      for (let count = 0; count < 4; count++) {
        queries.mockClear();
        await (await owner.fetch(path)).arrayBuffer();
        tries.push(queries.mock.calls.filter(([{ sql }]) => !sql.includes('pgboss')).length);
      }
      counts[path] = Math.min(...tries);
    }
    queries.mockRestore();
    return counts;
  }

  const before = await queriesFor();
  for (let count = 0; count < 5; count++) {
    const member = await newMember(server);
    const plan = await newPlan(member);
    await confirmGuest(member, owner, plan.id);
    await confirmGuest(owner, member, ids.plans);
    await connectMembers(member, owner);
    await dataOf(member.post(`/communities/${ids.communities}/join`));
    await dataOf(
      member.post('/communities', { name: `Club ${count}`, type: 'city', join_mode: 'open', city_id: CITY.lisbon }),
    );
    await say(await member.connect(), ids.conversations, 'Hello');
    await readingOf(owner, plan.id);
  }
  expect(await queriesFor()).toEqual(before);
  expect(before['/conversations']).toBe(2);
});

import { expect, test } from 'vitest';

import { dataOf } from '../../testing/client';
import { CITY, hoursAhead, newMember, newPlan } from '../../testing/scenes';
import { serverForSuite } from '../../testing/suite';

const server = serverForSuite();
const placeNamed = (name) => server.ctx.places.search(name)[0].id;
const titlesFor = async (member, query = '') =>
  (await dataOf(member.get(`/discover/plans${query}`))).map(({ title }) => title);

test('lists the coming week within 25 km, soonest first, and filters never widen', async () => {
  const [host, viewer] = [await newMember(server, { intent: 'friends' }), await newMember(server)];
  await newPlan(host, { title: 'Later', starts_at: hoursAhead(100), category: 'sport' });
  await newPlan(host, { title: 'Oeiras', starts_at: hoursAhead(2), place_id: placeNamed('Oeiras, Portugal') });
  await newPlan(host, { title: 'Next week', starts_at: hoursAhead(7 * 24 + 1) });
  await newPlan(host, { title: 'Porto', place_id: CITY.porto });
  await host.post(`/plans/${(await newPlan(host, { title: 'Cancelled' })).id}/cancel`);

  expect(await titlesFor(viewer)).toEqual(['Oeiras', 'Later']);
  expect(await titlesFor(viewer, '?band=2-10')).toEqual(['Later']);
  expect(await titlesFor(viewer, `?band=${encodeURIComponent('25+ km')}&intent=friends`)).toEqual(['Oeiras', 'Later']);
  expect(await titlesFor(viewer, '?category=sport')).toEqual(['Later']);
  expect(await titlesFor(viewer, '?intent=dating')).toEqual([]);
  server.setClock(hoursAhead(2.1));
  expect(await titlesFor(viewer)).toEqual(['Later', 'Next week']);
});

test('pages through plans that start together, each once', async () => {
  const host = await newMember(server, { city_id: CITY.tokyo });
  const starts_at = hoursAhead(30);
  for (let count = 0; count < 25; count++)
    await newPlan(host, { title: `Plan ${count}`, starts_at, place_id: CITY.tokyo });

  const first = await host.get('/discover/plans');
  const second = await host.get(`/discover/plans?cursor=${first.next}`);
  expect([first.data.length, second.data.length, second.next]).toEqual([20, 5, null]);
  expect(new Set([...first.data, ...second.data].map(({ id }) => id)).size).toBe(25);
  expect((await host.get('/discover/plans?cursor=nonsense')).status).toBe(422);
});

test("leaves out a blocked or suspended host's plans, which then answer like missing ones", async () => {
  const [host, blocked, bystander] = await Promise.all(
    [1, 2, 3].map(() => newMember(server, { city_id: CITY.london })),
  );
  const plan = await newPlan(host, { title: 'Hidden', place_id: CITY.london });
  await server.ownerSql(`insert into blocks values ('${host.id}', '${blocked.id}')`);
  expect([await titlesFor(blocked), await titlesFor(bystander)]).toEqual([[], ['Hidden']]);
  expect(await blocked.get(`/plans/${plan.id}`)).toEqual(await blocked.get(`/plans/${host.id}`));
  expect((await blocked.post(`/plans/${plan.id}/requests`)).status).toBe(403);

  await server.ownerSql(`update users set status = 'suspended' where id = '${host.id}'`);
  expect(await titlesFor(bystander)).toEqual([]);
});

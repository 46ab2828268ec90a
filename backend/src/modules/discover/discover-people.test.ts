import { expect, test } from 'vitest';

import { INTERESTS } from '../../../../contract/catalog';
import { cellOf } from '../../shared/cells';
import { dataOf } from '../../testing/client';
import { CITY, newMember, signUp } from '../../testing/scenes';
import { serverForSuite } from '../../testing/suite';
import { CATEGORY_INTERESTS } from './category-interests';

const server = serverForSuite();
const namesFor = async (member, query = '') =>
  (await dataOf(member.get(`/discover/people${query}`))).map(({ display_name }) => display_name).sort();
const northOfLisbon = (km) => cellOf({ lat: 38.73 + km / 111.19, lng: -9.14 });

async function everyPage(member, query = '') {
  const pages = [await member.get(`/discover/people?${query}`)];
  while (pages.at(-1)!.next) pages.push(await member.get(`/discover/people?${query}&cursor=${pages.at(-1)!.next}`));
  return pages;
}

test('shows bands and never a place, reaches 25 km unless asked for more, and filters never widen', async () => {
  const at = (display_name, km, more = {}) => newMember(server, { display_name, geohash5: northOfLisbon(km), ...more });
  const viewer = await at('Me', 0);
  const here = await at('A', 0, { intent: 'dating', interests: ['chess', 'tea', 'books'], birth_date: '1990-01-15' });
  await Promise.all([at('B', 5), at('C', 20, { intent: 'dating' }), at('D', 90), at('E', 110)]);
  server.setClock('2030-01-14T12:00:00Z');

  const people = await dataOf(viewer.get('/discover/people?band=25'));
  expect(Object.fromEntries(people.map((person) => [person.display_name, person.distance_band]))).toEqual({
    A: '<2 km',
    B: '2–10 km',
    C: '10–25 km',
    D: '25+ km',
  });
  const { photo_url, ...shown } = people.find(({ id }) => id === here.id);
  expect(shown).toEqual({
    id: here.id,
    display_name: 'A',
    verified: false,
    is_sample: false,
    age: 39,
    distance_band: '<2 km',
    visiting: false,
    sun_sign: 'capricorn',
    intent: 'dating',
    interests: ['chess', 'tea', 'books'],
  });

  expect(await namesFor(viewer)).toEqual(['A', 'B', 'C']);
  expect(await namesFor(viewer, '?band=2')).toEqual(['A']);
  expect(await namesFor(viewer, '?band=2-10')).toEqual(['A', 'B']);
  expect(await namesFor(viewer, '?intent=dating')).toEqual(['A', 'C']);
  expect(await namesFor(viewer, '?category=music&intent=dating')).toEqual(['C']);
  expect(await namesFor(viewer, '?category=wellness')).toEqual([]);
  expect(await namesFor(viewer, '?verified_only=true')).toEqual([]);
  expect((await viewer.get('/discover/people?verified_only=perhaps')).status).toBe(422);
  expect((await viewer.get('/discover/people?cursor=nonsense')).status).toBe(422);
});

test('pages through everyone once, verified first, in an order and with cursors that no move changes', async () => {
  const viewer = await newMember(server, { geohash5: 'xn76u' });
  await server.ownerSql(`
    with made as (insert into users (email, profile_complete) select n || '@tokyo.example', true from generate_series(1, 70) n returning *)
    insert into profiles (user_id, birth_date, sun_sign, username, geohash5, verification)
    select id, '1990-01-01', 'capricorn', email, (array['xn76u', 'xn77h', 'xn76g'])[1 + row_number() over () % 3],
      case when row_number() over () <= 27 then 'verified' else 'pending' end from made`);
  const order = (pages) => pages.map(({ data, next }) => [data.map(({ id }) => id), next]);

  const pages = await everyPage(viewer);
  const people = pages.flatMap(({ data }) => data);
  expect(pages.map(({ data }) => data.length)).toEqual([20, 20, 20, 10]);
  expect(new Set(people.map(({ id }) => id)).size).toBe(70);
  expect(people.map(({ verified }) => verified)).toEqual([...Array(27).fill(true), ...Array(43).fill(false)]);
  expect((await everyPage(viewer, 'verified_only=true')).flatMap(({ data }) => data)).toEqual(people.slice(0, 27));

  await server.ownerSql(`
    update profiles set geohash5 = case geohash5 when 'xn76u' then 'xn77h' else 'xn76v' end where username like '%@tokyo.example'`);
  expect(order(await everyPage(viewer))).toEqual(order(pages));
});

test('leaves out blocked, suspended and unfinished members', async () => {
  const [viewer, blocker, suspended] = await Promise.all(
    ['Me', 'Blocker', 'Suspended', 'Seen'].map((display_name) =>
      newMember(server, { display_name, city_id: CITY.london }),
    ),
  );
  const unfinished = await signUp(server);
  expect((await unfinished.get('/discover/people')).status).toBe(403);
  await unfinished.put('/me/profile', { display_name: 'Unfinished', city_id: CITY.london });
  await server.ownerSql(`insert into blocks values ('${blocker.id}', '${viewer.id}')`);
  await server.ownerSql(`update users set status = 'suspended' where id = '${suspended.id}'`);
  expect([await namesFor(viewer), await namesFor(blocker)]).toEqual([['Seen'], ['Seen']]);
});

test('every interest can be found through some category', () => {
  expect(new Set(Object.values(CATEGORY_INTERESTS).flat())).toEqual(new Set(INTERESTS));
});

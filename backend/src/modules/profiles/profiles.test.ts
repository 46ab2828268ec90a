import { expect, test } from 'vitest';

import { dataOf } from '../../testing/client';
import { CITY, newMember, plainPhoto, planBody, signUp } from '../../testing/scenes';
import { serverForSuite } from '../../testing/suite';

const server = serverForSuite();

test("a profile is invisible, and can't host, until it is complete with a photo", async () => {
  const [member, other] = [await signUp(server), await newMember(server)];
  await dataOf(member.put('/me/profile', { display_name: 'Zoë', username: member.username }));
  const rest = {
    city_id: CITY.lisbon,
    intent: 'friends',
    interests: ['tea', 'dogs', 'film'],
    prompt_id: 2,
    prompt_answer: 'Picnics',
  };
  expect(await dataOf(member.put('/me/profile', rest))).toMatchObject({ display_name: 'Zoë', complete: false });
  expect([(await other.get(`/users/${member.id}`)).status, (await member.post('/plans', planBody())).status]).toEqual([
    404, 403,
  ]);

  await dataOf(member.upload('/photos', await plainPhoto()));
  expect([(await other.get(`/users/${member.id}`)).status, (await member.post('/plans', planBody())).status]).toEqual([
    200, 200,
  ]);
});

test('others get age and sun sign, and nothing else of the birth or location', async () => {
  const member = await newMember(server, {
    birth_date: '1990-07-25',
    birth_time: '04:20',
    birth_place_id: CITY.tokyo,
    moon_sign: 'virgo',
  });
  server.setClock('2027-07-24T12:00Z');
  const seen = await dataOf((await newMember(server)).get(`/users/${member.id}`));
  expect(seen).toMatchObject({ age: 36, sun_sign: 'leo', city: 'Lisbon' });
  expect(JSON.stringify(seen)).not.toMatch(/1990-|04:20|Tokyo|virgo|@|eycs|geohash/);
  expect(await dataOf(member.get('/me'))).toMatchObject({
    birth_date: '1990-07-25',
    birth_time: '04:20',
    moon_sign: 'virgo',
  });
});

test('usernames are unique whatever their case', async () => {
  await newMember(server, { username: 'Marta_1' });
  const answer = await (await signUp(server)).put('/me/profile', { username: ' @MARTA_1 ' });
  expect(answer).toMatchObject({ status: 409, error: { details: { username: expect.stringContaining('taken') } } });
});

test('the sun sign follows the birth time, and can be chosen only on a changeover day', async () => {
  const member = await newMember(server, { birth_date: '2000-03-20', birth_place_id: CITY.london });
  const sunAfter = async (change) => (await member.put('/me/profile', change)).data?.sun_sign;
  expect(await sunAfter({ birth_time: '05:00' })).toBe('pisces');
  expect(await sunAfter({ birth_time: '10:00' })).toBe('aries');
  expect(await sunAfter({ sun_sign: 'pisces' })).toBe('pisces');
  expect(await sunAfter({ display_name: 'Kit' })).toBe('pisces');
  expect(await sunAfter({ sun_sign: null })).toBe('aries');
  expect((await member.put('/me/profile', { sun_sign: 'leo' })).error?.message).toBe(
    'On your birth date the Sun was in Pisces or Aries.',
  );
});

test('suggesting signs stores none of them', async () => {
  const member = await newMember(server);
  const suggested = await dataOf(member.post('/signs/suggest', { birth_date: '1992-08-10', birth_time: '10:00' }));
  expect(suggested).toMatchObject({ sun: ['leo'], rising: [] });
  expect(await dataOf(member.get('/me'))).toMatchObject({ moon_sign: null, birth_time: null });
});

test('a cell whose centre is in the river still belongs to the city on its bank', async () => {
  const member = await signUp(server);
  expect((await dataOf(member.get('/places/nearest?geohash5=eycs0'))).name).toBe('Lisbon');
  expect((await dataOf(member.put('/me/profile', { geohash5: 'eycs0' }))).city.name).toBe('Lisbon');
});

test('a typed city replaces the city, cell and zone, up to 30 times a day', async () => {
  const member = await newMember(server, { geohash5: 'eyckr' });
  expect(await dataOf(member.put('/me/profile', { city_id: CITY.tokyo }))).toMatchObject({
    city: { name: 'Tokyo' },
    geohash5: 'xn774',
    timezone: 'Asia/Tokyo',
  });
  const statuses = [];
  for (let move = 0; move < 30; move++)
    statuses.push((await member.put('/me/profile', { city_id: move % 2 ? CITY.porto : CITY.london })).status);
  expect(statuses).toEqual([...Array(29).fill(200), 429]);
});

test.each([
  [{ display_name: '\u200b ' }, 'Your name is required.'],
  [{ display_name: 'é'.repeat(41) }, 'at most 40 characters'],
  [{ interests: ['film', 'film', 'film'] }, 'Choose 3 to 10 interests.'],
  [{ city_id: 7 }, 'not in our list'],
  [{ geohash5: 'eycs0p8' }, 'exactly 5 characters'],
  [{ birth_time: '25:00' }, 'HH:mm'],
])('%o is refused by name', async (change, message) => {
  const answer = await (await signUp(server)).put('/me/profile', change);
  expect(answer).toMatchObject({
    status: 422,
    error: { details: { [Object.keys(change)[0]]: expect.stringContaining(message) } },
  });
});

test('typed text is tidied, and counted in characters', async () => {
  const member = await signUp(server);
  const nameAfter = async (display_name) => (await dataOf(member.put('/me/profile', { display_name }))).display_name;
  expect(await nameAfter('  Zoe\u0308\u0000   da\nSilva ')).toBe('Zoë da Silva');
  expect(await nameAfter('🌻'.repeat(40))).toBe('🌻'.repeat(40));
});

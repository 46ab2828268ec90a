import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { dataOf } from '../../testing/client';
import { communityBody, newCommunity } from '../../testing/community-scenes';
import { CITY, hoursAhead, newMember, plainPhoto } from '../../testing/scenes';
import { serverForSuite } from '../../testing/suite';
import { findUnusedPhotos } from '../photos/photos.queries';

const server = serverForSuite();
const members = (count: number, given?) => Promise.all(Array.from({ length: count }, () => newMember(server, given)));
const ids = async (call) => (await dataOf(call)).map(({ id }) => id);

test('its founder owns it and is in its chat; an outsider sees only its card', async () => {
  const [owner, outsider] = await members(2);
  const { path, ...made } = await newCommunity(owner, { name: '  Café   Club ' });
  expect(made).toMatchObject({
    name: 'Café Club',
    city: 'Lisbon',
    member_count: 1,
    conversation_id: expect.any(String),
  });
  expect(made.membership).toMatchObject({ status: 'active', role: 'admin', owner: true });
  expect(await dataOf(outsider.get(path))).toEqual({ ...made, owner: null, membership: null, conversation_id: null });
  for (const part of ['members', 'plans']) expect((await outsider.get(`${path}/${part}`)).status).toBe(403);
});

test.each([
  ['name', ' '],
  ['name', 'n'.repeat(61)],
  ['type', 'club'],
  ['join_mode', 'secret'],
  ['description', 'd'.repeat(501)],
  ['city_id', 1],
  ['cover_id', randomUUID()],
])('a bad %s is refused by name', async (field, value) => {
  const { status, error } = await (await newMember(server)).post('/communities', communityBody({ [field]: value }));
  expect([status, Object.keys(error!.details!)]).toEqual([422, [field]]);
});

test.each([{ client_id: randomUUID() }, {}])('a repeated create makes one community: %o', async (given) => {
  const owner = await newMember(server);
  const [first, second] = await Promise.all([newCommunity(owner, given), newCommunity(owner, given)]);
  expect(second.id).toBe(first.id);
  expect(await ids(owner.get('/me/communities'))).toEqual([first.id]);
});

test('any admin edits it, and may keep the cover that another uploaded', async () => {
  const [owner, helper, outsider] = await members(3);
  const cover = await dataOf(owner.upload('/photos', await plainPhoto(), { purpose: 'cover' }));
  const { path } = await newCommunity(owner, { cover_id: cover.id }, helper);
  expect((await helper.patch(path, { name: 'Mine' })).error?.code).toBe('admin_only');
  await dataOf(owner.post(`${path}/members/${helper.id}/promote`));
  const changed = await dataOf(helper.patch(path, { city_id: CITY.porto, cover_id: cover.id }));
  expect(changed).toMatchObject({ name: 'Sunrise Runners', city: 'Porto' });
  expect((await helper.patch(path, {})).status).toBe(200);
  expect((await outsider.post('/communities', communityBody({ cover_id: cover.id }))).status).toBe(422);
});

test('a cover is served to others once it has passed, and cleaned up once it is unused', async () => {
  const [owner, outsider] = await members(2);
  const cover = await dataOf(owner.upload('/photos', await plainPhoto(), { purpose: 'cover' }));
  const { path } = await newCommunity(owner, { cover_id: cover.id });
  const seen = async (moderation) => {
    await server.ownerSql(`update photos set moderation = '${moderation}' where id = '${cover.id}'`);
    return [(await dataOf(outsider.get(path))).cover_url, (await outsider.fetch(cover.url)).status];
  };
  expect(await seen('rejected')).toEqual([null, 404]);
  expect(await seen('approved')).toEqual([cover.url, 200]);

  const unused = () => findUnusedPhotos(server.ctx.db, new Date(hoursAhead(1)));
  expect(await unused()).not.toContain(cover.id);
  await dataOf(owner.patch(path, { cover_id: null }));
  expect(await unused()).toContain(cover.id);
  expect(await seen('approved')).toEqual([null, 404]);
});

test('one under review stays only for its members, marked', async () => {
  const [owner, member, outsider] = await members(3, { city_id: CITY.losAngeles });
  const { id, path } = await newCommunity(owner, { city_id: CITY.losAngeles }, member);
  await dataOf(owner.post(`${path}/invitations`, { username: outsider.username }));
  await server.ownerSql(`update communities set moderation = 'hidden' where id = '${id}'`);

  expect((await dataOf(member.get(path))).under_review).toBe(true);
  for (const list of ['/discover/communities', '/me/communities']) expect(await ids(outsider.get(list))).toEqual([]);
  expect(await outsider.get(path)).toEqual(await outsider.get(`/communities/${randomUUID()}`));
  expect((await outsider.post(`${path}/join`)).status).toBe(404);
  expect(JSON.stringify(await dataOf(outsider.get('/inbox')))).not.toContain('Sunrise');
});

test('Discover lists the largest nearby first, by band and type, and never an invite-only one', async () => {
  const [owner, member] = await members(2, { city_id: CITY.london });
  const [wimbledon] = await dataOf(owner.get('/places?q=Wimbledon'));
  const near = await newCommunity(owner, { city_id: CITY.london, type: 'city', join_mode: 'approval' });
  const larger = await newCommunity(owner, { city_id: wimbledon.id }, member);
  await newCommunity(owner, { city_id: CITY.london, join_mode: 'invite' }, member);

  expect(await ids(member.get('/discover/communities'))).toEqual([larger.id, near.id]);
  expect(await ids(member.get('/discover/communities?band=<2'))).toEqual([near.id]);
  expect(await ids(member.get('/discover/communities?type=habit'))).toEqual([larger.id]);
  expect((await member.get('/discover/communities?cursor=nonsense')).status).toBe(422);
});

test('lists come in pages with no gap or repeat, and invitations lead a member’s own', async () => {
  const [owner, other] = await members(2, { city_id: CITY.tokyo });
  for (let number = 0; number < 23; number++) await newCommunity(owner, { name: `No. ${number}`, city_id: CITY.tokyo });
  const invitation = await newCommunity(other, { join_mode: 'invite' });
  await dataOf(other.post(`${invitation.path}/invitations`, { username: owner.username }));

  for (const [path, count] of [
    ['/discover/communities?', 23],
    ['/me/communities?', 24],
    ['/me/communities?role=admin&', 23],
  ] as const) {
    const first = await owner.get(path);
    const second = await owner.get(`${path}cursor=${first.next}`);
    expect([...first.data, ...second.data]).toHaveLength(count);
    expect([new Set([...first.data, ...second.data].map(({ id }) => id)).size, second.next]).toEqual([count, null]);
  }
  expect((await ids(owner.get('/me/communities')))[0]).toBe(invitation.id);
});

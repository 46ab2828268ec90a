import sharp from 'sharp';
import { expect, test } from 'vitest';

import { dataOf } from '../../testing/client';
import { newMember, plainPhoto, signUp } from '../../testing/scenes';
import { serverForSuite } from '../../testing/suite';

const server = serverForSuite();

test('a sideways photo with a position is served upright, with no metadata', async () => {
  const member = await signUp(server);
  const sideways = await sharp(await plainPhoto(200, 100))
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '38/1 43/1 0/1' } })
    .toBuffer();
  const { url } = await dataOf(member.upload('/photos', sideways));
  const served = await sharp(await (await member.fetch(url)).arrayBuffer()).metadata();
  expect([served.width, served.height, served.exif, served.orientation]).toEqual([100, 200, undefined, undefined]);
});

test('a photo that waits for review is for its owner only', async () => {
  const [owner, other] = [await newMember(server), await newMember(server)];
  const [{ id, url }] = (await dataOf(owner.get('/me'))).photos;
  const seen = async () => [
    (await owner.fetch(url)).status,
    (await other.fetch(url)).status,
    (await other.get(`/users/${owner.id}`)).data.photos.length,
  ];

  await server.ownerSql(`update photos set moderation = 'pending' where id = '${id}'`);
  expect(await seen()).toEqual([200, 404, 0]);
  await server.ownerSql(`update photos set moderation = 'approved' where id = '${id}'`);
  expect(await seen()).toEqual([200, 200, 1]);
  expect((await fetch(server.url + url)).status).toBe(401);
});

test.each([
  ['text', async () => Buffer.from('hello'), 'not_a_photo'],
  ['nothing', async () => Buffer.alloc(0), 'not_a_photo'],
  ['SVG', async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), 'not_a_photo'],
  ['half a JPEG', async () => (await plainPhoto(900, 900)).subarray(0, 2000), 'damaged_photo'],
  ['26 MB', async () => Buffer.alloc(26 * 1024 * 1024), 'too_large'],
])('%s is refused', async (_, bytes, code) => {
  expect((await (await signUp(server)).upload('/photos', await bytes())).error?.code).toBe(code);
});

test('a profile keeps one to six photos, in the order that the member gives', async () => {
  const member = await newMember(server);
  const photoIds = async () => (await dataOf(member.get('/me'))).photos.map(({ id }) => id);
  expect((await member.delete(`/photos/${(await photoIds())[0]}`)).error?.code).toBe('last_photo');

  const photo = await plainPhoto();
  const uploads = await Promise.all(Array.from({ length: 7 }, () => member.upload('/photos', photo)));
  expect(uploads.map(({ status }) => status).sort()).toEqual([200, 200, 200, 200, 200, 409, 409]);

  const [first, ...rest] = (await photoIds()).reverse();
  await dataOf(member.put('/me/photo-order', { ids: [first, ...rest] }));
  await dataOf(member.delete(`/photos/${first}`));
  expect(await photoIds()).toEqual(rest);
});

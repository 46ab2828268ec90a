import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import sharp from 'sharp';
import { expect, test } from 'vitest';

import { dataOf, nextEvent } from '../../testing/client';
import { eventually, newMember, plainPhoto, signUp } from '../../testing/scenes';
import { serverForSuite } from '../../testing/suite';
import { SCREEN_PHOTO } from './photos.service';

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

test('a photo is for its owner only until screening passes it', async () => {
  const [owner, other] = [await signUp(server), await newMember(server)];
  const reviewed = nextEvent(await owner.connect(), 'photo:reviewed');
  const { id, moderation } = await dataOf(owner.upload('/photos', await plainPhoto()));
  expect([moderation, await reviewed]).toEqual(['pending', { id }]);
  expect((await dataOf(owner.get('/me'))).photos).toMatchObject([{ moderation: 'approved' }]);

  const [{ url }] = (
    await eventually(async () => (await dataOf(owner.get(`/users/${other.id}`))).photos[0] && dataOf(other.get('/me')))
  ).photos;
  expect([(await owner.fetch(url)).status, (await fetch(server.url + url)).status]).toEqual([200, 401]);
  await server.ownerSql(
    `update photos set moderation = 'pending', held_for = 'doubtful' where user_id = '${other.id}'`,
  );
  expect([(await other.fetch(url)).status, (await owner.fetch(url)).status]).toEqual([200, 404]);
  expect((await dataOf(owner.get(`/users/${other.id}`))).photos).toEqual([]);
});

test('a photo that screening fails on waits for staff', async () => {
  const [owner, id] = [await signUp(server), randomUUID()];
  await server.ownerSql(`insert into photos (id, user_id, purpose) values ('${id}', '${owner.id}', 'profile')`);
  await server.ctx.jobs.add(server.ctx, SCREEN_PHOTO, [{ id }]);
  const held = await eventually(
    async () =>
      (await server.ownerSql(`select moderation, held_for from photos where id = '${id}' and held_for is not null`))[0],
  );
  expect(held).toEqual({ moderation: 'pending', held_for: 'unscreened' });
});

test.each([
  ['a CMYK JPEG', (image) => image.toColourspace('cmyk').jpeg()],
  ['a PNG with alpha', (image) => image.ensureAlpha(0.5).png()],
  ['a WebP', (image) => image.webp()],
  ['a GIF', (image) => image.gif()],
  ['48 megapixels', (image) => image.resize(8000, 6000).jpeg()],
])('%s is served as an RGB JPEG', async (_, convert) => {
  const member = await signUp(server);
  const { url } = await dataOf(member.upload('/photos', await convert(sharp(await plainPhoto())).toBuffer()));
  expect(await sharp(await (await member.fetch(url)).arrayBuffer()).metadata()).toMatchObject({
    format: 'jpeg',
    channels: 3,
  });
});

test("an iPhone's HEIC is served as a JPEG of the same colour", async () => {
  const member = await signUp(server);
  const { url } = await dataOf(
    member.upload('/photos', await readFile(new URL('../../testing/teal.heic', import.meta.url))),
  );
  const served = sharp(await (await member.fetch(url)).arrayBuffer());
  expect(await served.metadata()).toMatchObject({ format: 'jpeg', width: 128, height: 96 });
  const { channels } = await served.stats();
  expect(channels.map(({ mean }) => mean)).toEqual([0x17, 0x72, 0x8c].map((level) => expect.closeTo(level, -1)));
});

test.each([
  ['text', async () => Buffer.from('hello'), 'not_a_photo'],
  ['nothing', async () => Buffer.alloc(0), 'not_a_photo'],
  ['SVG', async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), 'not_a_photo'],
  ['half a JPEG', async () => (await plainPhoto(900, 900)).subarray(0, 2000), 'damaged_photo'],
  ['a broken HEIC', async () => Buffer.from('\0\0\0\x18ftypheic and no more'), 'damaged_photo'],
  ['65 megapixels', () => plainPhoto(8100, 8100), 'too_large'],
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

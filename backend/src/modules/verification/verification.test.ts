import { readdir } from 'node:fs/promises';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { dataOf } from '../../testing/client';
import { facePhoto, twoFacesPhoto, wallPhoto } from '../../testing/faces';
import { eventually, newMember, plainPhoto } from '../../testing/scenes';
import { serverForSuite } from '../../testing/suite';
import { findSelfieIds } from './verification.queries';
import { decideSelfie } from './verification.service';

const server = serverForSuite();
const files = () => readdir(join(server.ctx.settings.dataDir, 'files'));
const statusOf = async (member) => (await dataOf(member.get('/me'))).verification;

async function pendingMember() {
  const member = await newMember(server);
  expect(await dataOf(member.upload('/verification', await facePhoto()))).toEqual({ status: 'pending' });
  return { member, selfieId: (await findSelfieIds(server.ctx.db, member.id))[0] };
}

test.each([
  [wallPhoto, 'No face detected'],
  [twoFacesPhoto, 'Only one face, please'],
])('a refused selfie is not kept (%#)', async (photo, message) => {
  const member = await newMember(server);
  const before = await files();
  expect(await member.upload('/verification', await photo())).toMatchObject({ status: 422, error: { message } });
  expect([await files(), await statusOf(member)]).toEqual([before, 'none']);
});

test.each([
  [true, 'verified'],
  [false, 'rejected'],
])('a selfie is private, and deleted after the decision (%s)', async (approve, status) => {
  const [{ member, selfieId }, other] = [await pendingMember(), await newMember(server)];
  expect((await other.fetch(`/photos/${selfieId}`)).status).toBe(404);
  expect([await decideSelfie(server.ctx, selfieId, approve), await decideSelfie(server.ctx, selfieId, true)]).toEqual([
    true,
    false,
  ]);

  expect(await statusOf(member)).toBe(status);
  expect((await dataOf(other.get(`/users/${member.id}`))).verified).toBe(approve);
  await eventually(async () => !(await files()).some((file) => file.includes(selfieId)));
});

test('a new selfie replaces the one that is waiting', async () => {
  const { member, selfieId } = await pendingMember();
  await dataOf(member.upload('/verification', await facePhoto()));
  expect(await findSelfieIds(server.ctx.db, member.id)).toEqual([expect.not.stringMatching(selfieId)]);
});

test('the badge goes with the last photo that staff compared', async () => {
  const { member, selfieId } = await pendingMember();
  const [compared] = (await dataOf(member.get('/me'))).photos;
  await decideSelfie(server.ctx, selfieId, true);
  await dataOf(member.upload('/photos', await plainPhoto()));
  expect(await statusOf(member)).toBe('verified');
  await dataOf(member.delete(compared.url));
  expect(await statusOf(member)).toBe('none');
});

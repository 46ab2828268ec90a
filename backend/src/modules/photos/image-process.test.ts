import { execFileSync } from 'node:child_process';
import { mkdir, mkdtemp, readdir, readFile, rm, utimes, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { openUploads } from '../../shared/http/uploads';
import { dataOf } from '../../testing/client';
import { eventually, plainPhoto, signUp } from '../../testing/scenes';
import { serverForSuite } from '../../testing/suite';

const server = serverForSuite();
const incoming = () => readdir(join(server.ctx.settings.dataDir, 'incoming'));

function imageProcesses() {
  const rows = execFileSync('ps', ['-Ao', 'pid=,ppid=,nice=,args='], { encoding: 'utf8' }).split('\n');
  return rows
    .filter((row) => row.includes('images.worker'))
    .map((row) => row.trim().split(/\s+/).map(Number))
    .filter(([, parent]) => parent === process.pid)
    .map(([pid, , nice]) => ({ pid, nice }));
}

/** The member's photo has been screened, so the process has nothing to do. */
async function idleImageProcess(member) {
  const { id } = await dataOf(member.upload('/photos', await plainPhoto()));
  await eventually(
    async () => (await server.ownerSql(`select from photos where id = '${id}' and moderation = 'approved'`)).length,
  );
  return imageProcesses()[0];
}

async function kill({ pid }) {
  process.kill(pid, 'SIGKILL');
  await eventually(async () => imageProcesses().every((child) => child.pid !== pid));
}

function halfSentUpload({ token }) {
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'multipart/form-data; boundary=x' };
  const upload = request(`${server.url}/photos`, { method: 'POST', headers }).on('error', () => {});
  upload.write(`--x\r\ncontent-disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n${'a'.repeat(9999)}`);
  return upload;
}

test('photos are read at low priority, and again after that process dies', async () => {
  const member = await signUp(server);
  const child = await idleImageProcess(member);
  expect(child.nice).toBeGreaterThanOrEqual(10);
  await kill(child);
  expect((await member.upload('/photos', await plainPhoto())).status).toBe(200);
});

test('an upload outlives a signal that ends the image process under it', async () => {
  const member = await signUp(server);
  const child = await idleImageProcess(member);
  process.kill(child.pid, 'SIGSTOP');
  const answer = member.upload('/photos', await plainPhoto());
  await eventually(async () => (await incoming()).length === 1);
  await kill(child);
  expect((await answer).status).toBe(200);
});

test('the server stops after its image process has died', async () => {
  const member = await signUp(server);
  await kill(await idleImageProcess(member));
  await server.restart(async () => expect(imageProcesses()).toEqual([]));
  expect((await member.get('/me')).status).toBe(200);
});

test('a stop leaves no original and no process, with uploads arriving, waiting and stuck', async () => {
  const member = await signUp(server);
  process.kill((await idleImageProcess(member)).pid, 'SIGSTOP');
  const photo = await plainPhoto();
  for (let count = 0; count < 3; count++) member.upload('/photos', photo).catch(() => {});
  halfSentUpload(member);
  await eventually(async () => (await incoming()).length === 4);

  await server.restart(async () => {
    expect(await incoming()).toEqual([]);
    await eventually(async () => imageProcesses().length === 0);
  });
});

test.runIf(process.platform === 'linux')('the image process keeps to one core', async () => {
  await dataOf((await signUp(server)).upload('/photos', await plainPhoto()));
  expect(await readFile(`/proc/${imageProcesses()[0].pid}/status`, 'utf8')).toMatch(/^Cpus_allowed_list:\s+\d+$/m);
});

test('no original stays on disk, whether it is accepted, refused or broken off', async () => {
  const member = await signUp(server);
  for (const bytes of [await plainPhoto(), Buffer.from('hello'), Buffer.alloc(26 * 1024 * 1024)]) {
    await member.upload('/photos', bytes);
    expect(await incoming()).toEqual([]);
  }

  const halfSent = halfSentUpload(member);
  await eventually(async () => (await incoming()).length === 1);
  halfSent.destroy();
  await eventually(async () => (await incoming()).length === 0);
});

test('a start removes the uploads that a crash left, and not those of another node', async () => {
  const folder = join(await mkdtemp(join(tmpdir(), 'local-plans-uploads-')), 'incoming');
  await mkdir(folder);
  for (const name of ['old', 'arriving']) await writeFile(join(folder, name), '');
  await utimes(join(folder, 'old'), 0, 0);
  await (await openUploads(join(folder, '..'), server.ctx.log)).stop();
  expect(await readdir(folder)).toEqual(['arriving']);
  await rm(join(folder, '..'), { recursive: true });
});

test('a large file in the wrong field is refused, and the next upload works', async () => {
  const [member, body] = [await signUp(server), new FormData()];
  body.set('picture', new Blob([Buffer.alloc(40 * 1024 * 1024)]), 'a.jpg');
  const headers = { authorization: `Bearer ${member.token}` };
  expect((await fetch(`${server.url}/photos`, { method: 'POST', headers, body })).status).toBe(422);
  expect((await member.upload('/photos', await plainPhoto())).status).toBe(200);
});

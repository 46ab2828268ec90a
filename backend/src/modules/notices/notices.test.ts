import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { transact } from '../../shared/context';
import { dataOf, nextEvent } from '../../testing/client';
import { newMember, newPlan } from '../../testing/scenes';
import { serverForSuite } from '../../testing/suite';
import { ACTOR, notify, PLAN, type NoticeDraft } from './notify';

const server = serverForSuite();
const members = (...names: string[]) => Promise.all(names.map((display_name) => newMember(server, { display_name })));
const texts = async (member) => (await dataOf(member.get('/inbox'))).map(({ text }) => text);
const unread = async (member) => (await dataOf(member.get('/inbox/unread'))).unread;

const wave = (draft: Partial<NoticeDraft>, ctx = server.ctx) =>
  notify(ctx, {
    to: [],
    kind: { name: 'waved', topic: 'connections' },
    link: '/me',
    text: `${ACTOR} waved.`,
    ...draft,
  });

describe('notify', () => {
  test('reaches the inbox and the socket of each recipient once, and never the actor', async () => {
    const [ana, ben] = await members('Ana', 'Ben');
    const heard = nextEvent(await ben.connect(), 'notice:new');
    await wave({ to: [ben.id, ben.id, ana.id], actorId: ana.id });

    const notice = await heard;
    expect(notice).toMatchObject({ kind: 'waved', topic: 'connections', link: '/me', text: 'Ana waved.' });
    expect(await dataOf(ben.get('/inbox'))).toEqual([
      { ...notice, read: false, actor: expect.objectContaining({ id: ana.id, display_name: 'Ana' }) },
    ]);
    expect(await texts(ana)).toEqual([]);
  });

  test('tells nobody of something that was rolled back', async () => {
    const [ben] = await members('Ben');
    const heard = nextEvent(await ben.connect(), 'notice:new');
    const undone = transact(server.ctx, async (ctx) => {
      await wave({ to: [ben.id], text: 'Undone.' }, ctx);
      throw new Error('rolled back');
    });
    await expect(undone).rejects.toThrow('rolled back');
    await wave({ to: [ben.id], text: 'Done.' });

    expect((await heard).text).toBe('Done.');
    expect(await texts(ben)).toEqual(['Done.']);
  });

  test('skips anyone in a block with the actor, either way round and for good', async () => {
    const [ana, ben, cleo, dev] = await members('Ana', 'Ben', 'Cleo', 'Dev');
    await server.ownerSql(`insert into blocks values ('${ana.id}', '${ben.id}'), ('${cleo.id}', '${ana.id}')`);
    await wave({ to: [ben.id, cleo.id, dev.id], actorId: ana.id });
    await server.ownerSql(`delete from blocks`);
    expect(await Promise.all([ben, cleo, dev].map(texts))).toEqual([[], [], ['Ana waved.']]);
  });

  test('a notice vanishes while its actor is hidden, and is purged with them', async () => {
    const [ana, ben] = await members('Ana', 'Ben');
    await wave({ to: [ben.id], actorId: ana.id });
    await server.ownerSql(`update users set status = 'suspended' where id = '${ana.id}'`);
    expect([await texts(ben), await unread(ben)]).toEqual([[], 0]);

    await server.ownerSql(`delete from users where id = '${ana.id}'`);
    expect(await server.ownerSql(`select from notices where user_id = '${ben.id}'`)).toEqual([]);
  });

  test('a title stays text, and goes when its plan is held for review', async () => {
    const [ana, ben] = await members(`Ana${PLAN}`, 'Ben');
    const plan = await newPlan(ana, { title: `${ACTOR}'; $1 <b>茶</b>` });
    await wave({ to: [ben.id], actorId: ana.id, planId: plan.id, text: `${ACTOR} likes ${PLAN}.` });
    expect(await texts(ben)).toEqual([`Ana likes “'; $1 <b>茶</b>”.`]);

    await server.ownerSql(`update plans set moderation = 'flagged' where id = '${plan.id}'`);
    expect(await texts(ben)).toEqual(['Ana likes a plan.']);
  });
});

describe('the inbox', () => {
  test('pages newest first, with no gap or twin when more arrive', async () => {
    const [ben] = await members('Ben');
    for (let count = 1; count <= 25; count++) await wave({ to: [ben.id], text: `${count}` });
    const first = await ben.get('/inbox');
    await wave({ to: [ben.id], text: '26' });
    const second = await ben.get(`/inbox?cursor=${first.next}`);

    expect([...first.data, ...second.data].map(({ text }) => +text)).toEqual(
      Array.from({ length: 25 }, (_, at) => 25 - at),
    );
    expect(second.next).toBeNull();
    expect((await ben.get('/inbox?cursor=nonsense')).status).toBe(422);
  });

  test('marks one, those up to the last seen, or all as read, for the caller only', async () => {
    const [ben, cleo, dev] = await members('Ben', 'Cleo', 'Dev');
    for (const text of 'abcd') await wave({ to: [ben.id, cleo.id], text });
    const [, c, , a] = await dataOf(ben.get('/inbox'));

    expect(await dataOf(ben.post(`/inbox/${a.id}/read`))).toEqual({ unread: 3 });
    expect(await dataOf(ben.post('/inbox/read', { through: randomUUID() }))).toEqual({ unread: 3 });
    expect(await dataOf(ben.post('/inbox/read', { through: c.id }))).toEqual({ unread: 1 });
    expect(await dataOf(ben.post('/inbox/read'))).toEqual({ unread: 0 });
    expect(await unread(cleo)).toBe(4);
    expect((await dev.post(`/inbox/${a.id}/read`)).status).toBe(404);
  });
});

describe('the switches', () => {
  test('start on, change one at a time, and leave the inbox alone', async () => {
    const [ben] = await members('Ben');
    const start = await dataOf(ben.get('/me/notifications'));
    expect(start).toMatchObject({ plans: true, messages: true, email: true });

    await dataOf(ben.put('/me/notifications', { email: false, connections: false }));
    await dataOf(ben.put('/me/notifications', { email: true }));
    expect(await dataOf(ben.get('/me/notifications'))).toEqual({ ...start, connections: false });
    await wave({ to: [ben.id], text: 'Still here.' });
    expect(await texts(ben)).toEqual(['Still here.']);
  });

  test('refuse an unknown name or value, and say why', async () => {
    const [ben] = await members('Ben');
    expect(await ben.put('/me/notifications', { account: false })).toMatchObject({
      status: 422,
      error: { message: expect.stringContaining('The switches are: plans') },
    });
    expect((await ben.put('/me/notifications', { email: 'no' })).error?.message).toBe('A switch is true or false.');
  });
});

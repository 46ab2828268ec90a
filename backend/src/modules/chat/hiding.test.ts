import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { transact } from '../../shared/context';
import { listen, planChat, say, threadOf } from '../../testing/chats';
import { dataOf, nextEvent } from '../../testing/client';
import { CITY, newMember } from '../../testing/scenes';
import { serverForSuite } from '../../testing/suite';
import { addToChat, closeChat, postOnBehalf } from './membership.service';

const server = serverForSuite();

function block(blocker, blocked) {
  return server.ownerSql(`insert into blocks (blocker_id, blocked_id) values ('${blocker.id}', '${blocked.id}')`);
}

function membersNamed(...names: string[]) {
  return Promise.all(names.map((display_name) => newMember(server, { display_name })));
}

async function communityChat(members) {
  const chat = { type: 'community', id: randomUUID() } as const;
  await server.ownerSql(`insert into communities (id, name, type, join_mode, city_id, city, geohash5)
    values ('${chat.id}', 'Dawn runners', 'habit', 'open', ${CITY.lisbon}, 'Lisbon', 'eycs2')`);
  let chatId = '';
  for (const member of members) chatId = await addToChat(server.ctx, chat, member.id);
  return { chat, chatId };
}

async function directChat() {
  const [ana, ben] = await membersNamed('Ana', 'Ben');
  const chatId = randomUUID();
  await server.ownerSql(`
    insert into conversations (id, type) values ('${chatId}', 'direct');
    insert into conversation_members (conversation_id, user_id, joined_seq, read_seq, joined_at)
      values ('${chatId}', '${ana.id}', 0, 0, now()), ('${chatId}', '${ben.id}', 0, 0, now())`);
  await say(await ben.connect(), chatId, 'Hello');
  return { ana, ben, chatId };
}

describe('blocks', () => {
  test.each(['blocker', 'blocked'])(
    'the %s posts last in a shared community, and the other sees no trace',
    async (poster) => {
      const [ana, ben, cai] = await membersNamed('Ana', 'Ben', 'Cai');
      const { chat, chatId } = await communityChat([ana, ben, cai]);
      const [reader, writer, third] = await Promise.all([ana, ben, cai].map(listen));
      const { created_at } = await say(third.socket, chatId, 'Six tomorrow?');
      await (poster === 'blocker' ? block(ben, ana) : block(ana, ben));
      await say(writer.socket, chatId, 'Count me in');

      expect(await third.bodies()).toEqual(['Six tomorrow?', 'Count me in']);
      expect(await reader.bodies()).toEqual(['Six tomorrow?']);
      expect(await threadOf(ana, chatId)).toEqual(['Six tomorrow?']);
      expect(await ana.get(`/conversations/${chatId}/messages?after_seq=1`)).toMatchObject({
        data: [],
        through_seq: 2,
      });
      expect(await dataOf(ana.get('/conversations/unread'))).toEqual({ unread_count: 1 });
      expect(await dataOf(ana.get(`/conversations/${chatId}`))).toMatchObject({ member_count: 2 });
      expect(await dataOf(ana.get('/conversations'))).toMatchObject([
        {
          title: 'Dawn runners',
          ref_id: chat.id,
          last_message: { body: 'Six tomorrow?' },
          unread_count: 1,
          updated_at: created_at,
        },
      ]);
    },
  );

  test('a direct chat is gone for both, exactly like one that never was', async () => {
    const { ana, ben, chatId } = await directChat();
    expect(await dataOf(ana.get('/conversations'))).toMatchObject([{ title: 'Ben', member: { id: ben.id } }]);
    await block(ana, ben);

    const unknown = randomUUID();
    for (const member of [ana, ben]) {
      expect(await dataOf(member.get('/conversations'))).toEqual([]);
      for (const part of ['', '/messages']) {
        expect(await member.get(`/conversations/${chatId}${part}`)).toEqual(
          await member.get(`/conversations/${unknown}${part}`),
        );
      }
      const [socket, clientId] = [await member.connect(), randomUUID()];
      expect(await say(socket, chatId, 'Hi', clientId)).toEqual(await say(socket, unknown, 'Hi', clientId));
    }
  });

  test("a guest in a block with the host loses the plan's chat, and hears nothing from the other guests", async () => {
    const { host, guests, chatId } = await planChat(server, 2);
    const blocked = await listen(guests[0]);
    await block(host, guests[0]);
    await say(await guests[1].connect(), chatId, 'Where is the new venue?');

    expect(await blocked.bodies()).toEqual([]);
    expect(await dataOf(guests[0].get('/conversations'))).toEqual([]);
    expect(await threadOf(host, chatId)).toEqual(['Where is the new venue?']);
  });
});

test.each([
  [`update users set status = 'suspended'`, 'Unavailable member'],
  [`update users set status = 'deletion_pending'`, 'Deleted user'],
  ['delete from users', 'Deleted user'],
])('after "%s", a direct chat can be read but not written to', async (change, name) => {
  const { ana, ben, chatId } = await directChat();
  await server.ownerSql(`${change} where id = '${ben.id}'`);

  const id = name === 'Deleted user' ? null : ben.id;
  const chat = await dataOf(ana.get(`/conversations/${chatId}`));
  expect(chat).toMatchObject({ title: name, photo_url: null, member: { id }, can_send: false });
  const messages = await dataOf(ana.get(`/conversations/${chatId}/messages`));
  expect(messages).toMatchObject([{ body: 'Hello', sender: { id, display_name: name } }]);
  expect(await say(await ana.connect(), chatId, 'Hi')).toMatchObject({ code: 'member_unavailable', resend: false });
});

test('what another module posts is announced only on commit, and closing keeps it from everyone', async () => {
  const [ana, ben] = await membersNamed('Ana', 'Ben');
  const { chat, chatId } = await communityChat([ana, ben, ben]);
  const reader = await listen(ben);
  const undone = transact(server.ctx, async (ctx) => {
    await postOnBehalf(ctx, chat, ana.id, 'Undone');
    throw new Error('Rolled back');
  });
  await expect(undone).rejects.toThrow('Rolled back');
  await transact(server.ctx, (ctx) => postOnBehalf(ctx, chat, ana.id, 'Kept'));
  await reader.bodies();
  expect(reader.heard).toMatchObject([{ body: 'Kept', seq: 1, sender: { id: ana.id } }]);

  const changed = nextEvent(reader.socket, 'chat:changed');
  await closeChat(server.ctx, chat);
  expect(await changed).toEqual({ conversation_id: chatId, change: 'left' });
  expect(await dataOf(ana.get('/conversations'))).toEqual([]);
  expect(await server.ownerSql(`select body from messages where conversation_id = '${chatId}'`)).toEqual([
    { body: 'Kept' },
  ]);
});

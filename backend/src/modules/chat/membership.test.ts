import { describe, expect, test } from 'vitest';

import { listen, planChat, say, threadOf } from '../../testing/chats';
import { dataOf, nextEvent } from '../../testing/client';
import { confirmGuest, hoursAhead, newMember, newPlan } from '../../testing/scenes';
import { serverForSuite } from '../../testing/suite';

const server = serverForSuite();

describe('plan chats', () => {
  test('a waiting guest has no chat, and is told when they gain it', async () => {
    const { host, planId, chatId } = await planChat(server, 0);
    await say(await host.connect(), chatId, 'Welcome');
    const guest = await newMember(server);
    const request = await dataOf(guest.post(`/plans/${planId}/requests`));
    const socket = await guest.connect();

    expect(await dataOf(guest.get(`/plans/${planId}`))).not.toHaveProperty('conversation_id');
    expect(await dataOf(guest.get('/conversations'))).toEqual([]);
    expect(await say(socket, chatId, 'Let me in')).toMatchObject({ code: 'not_in_chat' });
    const chat = `/conversations/${chatId}`;
    for (const call of [guest.get(chat), guest.get(`${chat}/messages`), guest.post(`${chat}/read`)]) {
      expect((await call).status).toBe(404);
    }

    const changed = nextEvent(socket, 'chat:changed');
    await dataOf(host.post(`/requests/${request.id}/confirm`));
    expect(await changed).toEqual({ conversation_id: chatId, change: 'joined' });
    expect((await dataOf(guest.get(`/plans/${planId}`))).conversation_id).toBe(chatId);
    expect(await threadOf(guest, chatId)).toEqual(['Welcome']);
  });

  test.each(['remove', 'withdraw'])('after %s, the new venue never reaches the guest', async (verb) => {
    const { host, guests, requestIds, planId, chatId } = await planChat(server, 2);
    const [gone, staying] = await Promise.all(guests.map(listen));
    const changed = nextEvent(gone.socket, 'chat:changed');
    await dataOf((verb === 'remove' ? host : guests[0]).post(`/requests/${requestIds[0]}/${verb}`));
    await say(await host.connect(), chatId, 'Now at the Rose Garden');

    expect(await changed).toEqual({ conversation_id: chatId, change: 'left' });
    expect(await staying.bodies()).toEqual(['Now at the Rose Garden']);
    expect(await gone.bodies()).toEqual([]);
    expect(await dataOf(guests[0].get('/conversations'))).toEqual([]);
    expect(await dataOf(guests[0].get('/conversations/unread'))).toEqual({ unread_count: 0 });
    expect((await guests[0].get(`/conversations/${chatId}/messages`)).status).toBe(404);
    expect(await dataOf(guests[0].get(`/plans/${planId}`))).not.toHaveProperty('conversation_id');
    expect(JSON.stringify(await guests[0].get('/inbox'))).not.toContain('Rose Garden');
  });

  test("a one-to-one plan's replacement guest never sees the earlier chat", async () => {
    const [host, first, second] = await Promise.all([1, 2, 3].map(() => newMember(server)));
    const { id, conversation_id: chatId } = await newPlan(host);
    const socket = await host.connect();
    await say(socket, chatId, 'I will wear a red scarf');
    const requestId = await confirmGuest(host, first, id);
    await say(await first.connect(), chatId, 'Something private');
    expect(await threadOf(first, chatId)).toHaveLength(2);
    await dataOf(first.post(`/requests/${requestId}/withdraw`));
    await confirmGuest(host, second, id);

    expect(await dataOf(second.get('/conversations'))).toMatchObject([{ last_message: null, unread_count: 0 }]);
    await say(socket, chatId, 'Hello');
    expect(await threadOf(second, chatId)).toEqual(['Hello']);
    expect(await threadOf(second, chatId, '?after_seq=0')).toEqual(['Hello']);
    expect(await threadOf(host, chatId)).toHaveLength(3);
  });

  test('the chat outlasts a plan that is past or cancelled', async () => {
    const { host, guests, planId, chatId } = await planChat(server);
    const socket = await guests[0].connect();
    server.setClock(hoursAhead(48));
    expect(await say(socket, chatId, 'Thank you')).toMatchObject({ seq: 1 });
    server.setClock(null);
    await dataOf(host.post(`/plans/${planId}/cancel`));
    expect(await say(socket, chatId, 'Another day?')).toMatchObject({ seq: 2 });
    expect(await dataOf(guests[0].get(`/conversations/${chatId}`))).toMatchObject({
      plan: { status: 'cancelled' },
      can_send: true,
    });
  });

  test('a deleted host stays as "Deleted user", before and after the purge', async () => {
    const { host, guests, chatId } = await planChat(server);
    const unshared = await newPlan(host);
    await say(await host.connect(), chatId, 'See you');
    const sender = { id: null, display_name: 'Deleted user', photo_url: null };

    for (const step of [`update users set status = 'deletion_pending'`, 'delete from users']) {
      await server.ownerSql(`${step} where id = '${host.id}'`);
      expect(await dataOf(guests[0].get(`/conversations/${chatId}/messages`))).toMatchObject([
        { body: 'See you', sender },
      ]);
      expect(await dataOf(guests[0].get(`/conversations/${chatId}`))).toMatchObject({
        plan: null,
        member_count: 1,
        unread_count: 1,
        last_message: { sender },
      });
    }
    expect(await server.ownerSql(`select from conversations where id = '${unshared.conversation_id}'`)).toEqual([]);
  });

  test('a chat goes with its plan', async () => {
    const { guests, planId } = await planChat(server);
    await server.ownerSql(`delete from plans where id = '${planId}'`);
    expect(await dataOf(guests[0].get('/conversations'))).toEqual([]);
  });
});

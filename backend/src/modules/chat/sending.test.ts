import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { CHAT_LIMITS } from '../../../../contract/chat-limits';
import { listen, planChat, say, threadOf } from '../../testing/chats';
import { dataOf, nextEvent } from '../../testing/client';
import { confirmGuest, hoursAhead, newMember, newPlan } from '../../testing/scenes';
import { serverForSuite } from '../../testing/suite';

const server = serverForSuite();

describe('delivery', () => {
  test('a message is acked, and reaches everyone in the chat as history will show it', async () => {
    const { host, guests, chatId } = await planChat(server);
    const [sender, reader, stranger] = await Promise.all([host, guests[0], await newMember(server)].map(listen));
    const ack = await say(sender.socket, chatId, '  Olá\nat 7? \u0000');

    expect(ack).toMatchObject({ conversation_id: chatId, seq: 1, moderation: 'ok' });
    expect(await reader.bodies()).toEqual(['Olá\nat 7?']);
    expect(await sender.bodies()).toEqual(['Olá\nat 7?']);
    expect(await stranger.bodies()).toEqual([]);
    expect(reader.heard[0]).toMatchObject({ ...ack, sender: { id: host.id, display_name: 'Hana' } });
    const stored = await dataOf(guests[0].get(`/conversations/${chatId}/messages`));
    expect(stored).toEqual([{ ...reader.heard[0], sender: expect.objectContaining({ id: host.id }) }]);
  });

  test('a resend after a lost ack and a restart gets the first ack', async () => {
    const { host, guests, chatId } = await planChat(server);
    const first = await say(await host.connect(), chatId, 'Once');
    await server.restart();

    const reader = await listen(guests[0]);
    expect(await say(await host.connect(), chatId, 'Once', first.client_id)).toEqual(first);
    expect(await reader.bodies()).toEqual([]);
    expect(await threadOf(host, chatId)).toEqual(['Once']);
  });

  test('twins that arrive at once are stored once, and numbers have no gaps', async () => {
    const { host, guests, chatId } = await planChat(server);
    const reader = await listen(guests[0]);
    const sockets = await Promise.all([host, host, host, host].map((member) => member.connect()));
    const ids = Array.from({ length: 15 }, () => randomUUID());
    const [acks, ...others] = await Promise.all(
      sockets.map((socket) => Promise.all(ids.map((id) => say(socket, chatId, id, id)))),
    );

    expect(acks.map((ack) => ack.seq)).toEqual(ids.map((_, position) => position + 1));
    for (const other of others) expect(other).toEqual(acks);
    expect((await reader.bodies()).toSorted()).toEqual(ids.toSorted());
    expect(await threadOf(host, chatId)).toEqual(ids);
  });

  test('"ok" twice on purpose is two messages, and a client id belongs to its sender', async () => {
    const { host, guests, chatId } = await planChat(server);
    const socket = await host.connect();
    await say(socket, chatId, 'ok');
    const { client_id } = await say(socket, chatId, 'ok');
    await say(await guests[0].connect(), chatId, 'ok', client_id!.toUpperCase());
    expect(await threadOf(host, chatId)).toEqual(['ok', 'ok', 'ok']);
  });

  test('numbers decide the order, whatever a clock says', async () => {
    const { host, guests, chatId } = await planChat(server);
    await say(await host.connect(), chatId, 'First');
    server.setClock(hoursAhead(-1 / 6));
    await say(await guests[0].connect(), chatId, 'Second');
    for (const member of [host, guests[0]]) expect(await threadOf(member, chatId)).toEqual(['First', 'Second']);
  });
});

describe('refusals', () => {
  test('a queue for two plans goes on after the first refuses', async () => {
    const { host, guests, requestIds, chatId } = await planChat(server);
    const second = await newPlan(host);
    await confirmGuest(host, guests[0], second.id);
    const stored = await say(await guests[0].connect(), chatId, 'In time');
    await dataOf(host.post(`/requests/${requestIds[0]}/remove`));

    const socket = await guests[0].connect();
    const answers = await Promise.all([
      say(socket, chatId, 'In time', stored.client_id),
      say(socket, chatId, 'Too late'),
      say(socket, second.conversation_id, 'Still on?'),
    ]);
    expect(answers).toMatchObject([stored, { code: 'not_in_chat', resend: false }, { seq: 1 }]);
    expect(await threadOf(host, chatId)).toEqual(['In time']);
  });

  test.each(['suspended', 'deletion_pending'])('an open socket is no use once the account is %s', async (status) => {
    const { host, chatId } = await planChat(server, 0);
    const socket = await host.connect();
    await server.ownerSql(`update users set status = '${status}' where id = '${host.id}'`);
    expect(await say(socket, chatId, 'Hello')).toMatchObject({ code: 'account_inactive', resend: false });
  });

  test('a fault asks for a resend, and what waited behind it does not overtake', async () => {
    const { host, chatId } = await planChat(server, 0);
    const socket = await host.connect();
    await server.ownerSql(`
      create function break_slowly() returns trigger language plpgsql as $$ begin
        perform pg_sleep(0.2); raise 'The disk is full'; end $$;
      create trigger fault before insert on messages for each row when (new.body = 'One') execute function break_slowly()`);
    // The first keeps the line busy until the other two have joined it.
    const [, ...refused] = await Promise.all(['Zero', 'One', 'Two'].map((body) => say(socket, chatId, body)));
    await server.ownerSql('drop function break_slowly cascade');
    expect(refused).toMatchObject(Array(2).fill({ code: 'server_error', resend: true }));

    const resent = ['One', 'Two'].map((body, position) => say(socket, chatId, body, refused[position].client_id));
    expect(await Promise.all(resent)).toMatchObject([{ seq: 2 }, { seq: 3 }]);
  });

  test('length is counted in characters, and the refusal names the cause', async () => {
    const { host, chatId } = await planChat(server, 0);
    const socket = await host.connect();
    expect(await say(socket, chatId, '🍵'.repeat(2000))).toMatchObject({ seq: 1 });
    expect(await say(socket, chatId, 'a'.repeat(2001))).toMatchObject({
      message: 'The message can have at most 2000 characters.',
      resend: false,
    });
    expect(await say(socket, chatId, ' \n\u200b')).toMatchObject({ message: 'The message is required.' });
    expect(await say(socket, chatId, 'Hi', 'one')).toMatchObject({ message: 'The client id is not a valid id.' });
  });

  test('any ill-formed payload is refused, and the socket goes on working', async () => {
    const { host, chatId } = await planChat(server, 0);
    const socket = await host.connect();
    const oneBadField = fc
      .tuple(
        fc.constantFrom('conversation_id', 'client_id', 'body'),
        fc.jsonValue().filter((value) => typeof value !== 'string'),
      )
      .map(([field, value]) => ({ conversation_id: chatId, client_id: randomUUID(), body: 'Hi', [field]: value }));
    const payloads = fc.oneof(
      fc.jsonValue(),
      fc.uint8Array(),
      fc.constantFrom(undefined, () => {}),
      oneBadField,
    );
    await fc.assert(
      fc.asyncProperty(payloads, async (payload) => {
        socket.emit('message:send', payload);
        expect(await nextEvent(socket, 'message:refused')).toMatchObject({ code: 'invalid', resend: false });
      }),
      { seed: 4, numRuns: 150 },
    );
    expect(await say(socket, chatId, 'Still here')).toMatchObject({ seq: 1 });
  });

  test("the rate limit is the member's, over all their sockets", async () => {
    const { host, guests, chatId } = await planChat(server);
    const socket = await host.connect();
    for (let count = 1; count < CHAT_LIMITS.messagesPerMinute; count++) socket.emit('message:send', {});
    expect(await say(socket, chatId, 'The last')).toMatchObject({ seq: 1 });
    expect(await say(await host.connect(), chatId, 'One more')).toMatchObject({ code: 'rate_limited', resend: true });
    expect(await say(await guests[0].connect(), chatId, 'Mine')).toMatchObject({ seq: 2 });
  });
});

test('a burst keeps its order while the rate limit is being counted', async () => {
  const { host, chatId } = await planChat(server, 0);
  const socket = await host.connect();
  const acks = await Promise.all(Array.from({ length: 70 }, (_, index) => say(socket, chatId, `Line ${index}`)));
  expect(acks.map(({ seq }) => seq)).toEqual(acks.map((_, index) => index + 1));
});

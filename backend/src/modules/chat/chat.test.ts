import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { listen, planChat, say, threadOf } from '../../testing/chats';
import { dataOf } from '../../testing/client';
import { newMember, newPlan } from '../../testing/scenes';
import { serverForSuite } from '../../testing/suite';

const server = serverForSuite();

/** Numbers the messages from 1, each with its number as its body. `moderation` is SQL that may use `n`. */
async function fillChat(chatId, senderId, count, moderation = `'ok'`) {
  await server.ownerSql(`
    delete from messages where conversation_id = '${chatId}';
    insert into messages (conversation_id, seq, sender_id, client_id, body, moderation, created_at)
      select '${chatId}', n, '${senderId}', gen_random_uuid(), n, ${moderation}, now() from generate_series(1, ${count}) n;
    update conversations set last_seq = ${count} where id = '${chatId}'`);
}

async function allPages(member, path, firstQuery = '') {
  const pages = [await member.get(`${path}?${firstQuery}`)];
  while (pages.at(-1).next) pages.push(await member.get(`${path}?cursor=${pages.at(-1).next}`));
  return pages;
}

const numbersIn = (pages) => pages.flatMap((page) => page.data.map((message) => message.seq));

describe('history', () => {
  test('opens on the newest 30', async () => {
    const { host, chatId } = await planChat(server, 0);
    await fillChat(chatId, host.id, 65);
    const pages = await allPages(host, `/conversations/${chatId}/messages`);
    expect(pages.map(({ data, through_seq }) => [data[0].seq, data.at(-1).seq, through_seq])).toEqual([
      [36, 65, 65],
      [6, 35, 35],
      [1, 5, 5],
    ]);
  });

  test('paging back and catching up both give every readable message once', async () => {
    const { host, guests, chatId } = await planChat(server);
    const path = `/conversations/${chatId}/messages`;
    await fc.assert(
      fc.asyncProperty(fc.nat(130), fc.integer({ min: 1, max: 5 }), fc.nat(70), async (count, heldEvery, after) => {
        await fillChat(chatId, host.id, count, `case when n % ${heldEvery} = 0 then 'flagged' else 'ok' end`);
        const readable = Array.from({ length: count }, (_, index) => index + 1).filter((seq) => seq % heldEvery !== 0);
        expect(numbersIn((await allPages(guests[0], path)).toReversed())).toEqual(readable);

        const caughtUp = await allPages(guests[0], path, `after_seq=${after}`);
        expect(numbersIn(caughtUp)).toEqual(readable.filter((seq) => seq > after));
        const wholeUpTo = caughtUp.map((page) => (page.next ? page.data.at(-1).seq : count));
        expect(caughtUp.map((page) => page.through_seq)).toEqual(wholeUpTo);
      }),
      { seed: 4, numRuns: 20 },
    );
  });

  test('a held message is shown to its author only', async () => {
    const { host, guests, chatId } = await planChat(server);
    await fillChat(chatId, host.id, 3, `(array['ok', 'flagged', 'hidden'])[n]`);
    const own = await dataOf(host.get(`/conversations/${chatId}/messages`));
    expect(own.map((message) => message.moderation)).toEqual(['ok', 'flagged', 'hidden']);
    expect(await threadOf(guests[0], chatId)).toEqual(['1']);
    expect(await dataOf(guests[0].get('/conversations'))).toMatchObject([
      { last_message: { body: '1' }, unread_count: 1 },
    ]);
  });

  test.each(['after_seq=-1', 'after_seq=', 'after_seq=1.5', 'after_seq=99999999999', 'cursor=nonsense'])(
    '%s is refused',
    async (query) => {
      const member = await newMember(server);
      expect((await member.get(`/conversations/${randomUUID()}/messages?${query}`)).status).toBe(422);
    },
  );
});

describe('the list of chats', () => {
  test('is paged by 30, with the latest message first', async () => {
    const host = await newMember(server);
    const ids: string[] = [];
    for (let count = 0; count < 32; count++)
      ids.push((await newPlan(host, { title: `Plan ${count}` })).conversation_id);
    await say(await host.connect(), ids[0], 'é'.repeat(500));

    const pages = await allPages(host, '/conversations');
    expect(pages.map((page) => page.data.length)).toEqual([30, 2]);
    expect(pages.flatMap((page) => page.data.map((chat) => chat.id))).toEqual([ids[0], ...ids.slice(1).reverse()]);
    expect(pages[0].data[0]).toMatchObject({
      type: 'plan',
      title: 'Plan 0',
      category: 'coffee',
      unread_count: 0,
      last_message: { body: 'é'.repeat(140), sender: { id: host.id, display_name: 'Robin' } },
    });
  });

  test("three messages that arrive by both catch-up and socket count as three, and one's own as none", async () => {
    const { host, guests, chatId } = await planChat(server);
    const [reader, writer] = [await listen(guests[0]), await host.connect()];
    for (const body of ['One', 'Two', 'Three']) await say(writer, chatId, body);
    const mine = await say(reader.socket, chatId, 'Mine');

    const caughtUp = await dataOf(guests[0].get(`/conversations/${chatId}/messages?after_seq=0`));
    await reader.bodies();
    expect(caughtUp.map((message) => message.id)).toEqual(reader.heard.map((message) => message.id));
    expect(caughtUp[3]).toMatchObject(mine);
    expect(await dataOf(guests[0].get('/conversations'))).toMatchObject([{ unread_count: 3 }]);
    expect(await dataOf(guests[0].get('/conversations/unread'))).toEqual({ unread_count: 3 });
  });

  test('unread counts stop at 100, and the read mark moves neither back nor past the end', async () => {
    const { host, guests, chatId } = await planChat(server);
    await fillChat(chatId, host.id, 150);
    const readUpTo = async (seq?: number) =>
      (await dataOf(guests[0].post(`/conversations/${chatId}/read`, { seq }))).unread_count;

    expect(await dataOf(guests[0].get('/conversations'))).toMatchObject([{ unread_count: 100 }]);
    expect([await readUpTo(0), await readUpTo(140), await readUpTo(10), await readUpTo(9000)]).toEqual([
      100, 10, 10, 0,
    ]);
    await say(await host.connect(), chatId, 'New');
    expect(await dataOf(guests[0].get(`/conversations/${chatId}`))).toMatchObject({ unread_count: 1, read_seq: 150 });
    expect(await readUpTo()).toBe(0);
  });
});

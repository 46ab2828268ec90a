import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { CHAT_LIMITS } from '../../contract/chat-limits';
import { readSettings } from './config/settings';
import { startServer } from './server';
import { startBucket } from './testing/bucket';
import { listen, planChat, say } from './testing/chats';
import { ApiCaller, dataOf, nextEvent } from './testing/client';
import { CITY, confirmGuest, eventually, newMember, newPlan, plainPhoto } from './testing/scenes';
import { startTestServer } from './testing/server';

describe.runIf(process.env.TEST_DATABASE_URL && process.env.TEST_WEED_PATH)(
  'two nodes on one PostgreSQL and one bucket',
  () => {
    let bucket, one, two;
    beforeAll(async () => {
      bucket = await startBucket();
      one = await startTestServer(bucket.variables);
      two = await startServer(one.ctx.settings);
    });
    afterAll(async () => {
      await two?.stop();
      await one?.stop();
      await bucket?.stop();
    });
    const onTwo = ({ token }) => new ApiCaller(two.url, token);

    test('messages cross over, one too large for NOTIFY included', async () => {
      const { host, guests, chatId } = await planChat(one);
      const [socket, reader] = [await host.connect(), await listen(onTwo(guests[0]))];
      const bodies = ['Hello', '🍵'.repeat(2000)];
      for (const body of bodies) await say(socket, chatId, body);
      await eventually(async () => reader.heard.length === 2);
      expect(await reader.bodies()).toEqual(bodies);
    });

    test('a reading confirmed on one is announced on the other, once', async () => {
      const [host, guest] = [await newMember(one), await newMember(one)];
      const announced = nextEvent(await onTwo(guest).connect(), 'reading:ready');
      await confirmGuest(host, guest, (await newPlan(host)).id);
      const { id } = await announced;
      expect(await dataOf(onTwo(guest).get('/readings'))).toMatchObject([{ id, status: 'ready' }]);
    });

    test('a photo uploaded to one is served by the other, and leaves the bucket when it is removed', async () => {
      const member = await newMember(one);
      const { id, url } = await dataOf(member.upload('/photos', await plainPhoto()));
      const isStored = async () => (await bucket.keys()).some((key) => key.includes(id));
      expect([(await onTwo(member).fetch(url)).headers.get('content-type'), await isStored()]).toEqual([
        'image/jpeg',
        true,
      ]);
      await dataOf(onTwo(member).delete(url));
      await eventually(async () => !(await isStored()));
    });

    test('a rate limit counts calls to both', async () => {
      const member = await newMember(one);
      const statuses = [];
      for (let move = 0; move < 31; move++) {
        const [caller, city_id] = move % 2 ? [member, CITY.porto] : [onTwo(member), CITY.london];
        statuses.push((await caller.put('/me/profile', { city_id })).status);
      }
      expect(statuses.indexOf(429)).toBe(30);
    });

    test('so does the limit on messages, which each node counts in batches', async () => {
      const { host, chatId } = await planChat(one, 0);
      const sockets = [await host.connect(), await onTwo(host).connect()];
      let sent = 0;
      while (sent < 600 && (await say(sockets[sent % 2], chatId, 'Hello')).id) sent++;
      expect(sent).toBeGreaterThanOrEqual(CHAT_LIMITS.messagesPerMinute);
      expect(sent).toBeLessThanOrEqual(CHAT_LIMITS.messagesPerMinute + 40);
    });

    test('signing out on one closes the socket on the other', async () => {
      const member = await newMember(one);
      const closed = nextEvent(await onTwo(member).connect(), 'disconnect');
      await dataOf(member.post('/auth/sign-out'));
      expect(await closed).toBe('io server disconnect');
    });

    test('a node that stopped hearing the others has its clients reconnect, time after time', async () => {
      const { host, guests, chatId } = await planChat(one);
      for (let outage = 0; outage < 3; outage++) {
        const closed = Promise.all(
          [host, onTwo(guests[0])].map(async (member) => nextEvent(await member.connect(), 'disconnect')),
        );
        const dropListeners = `select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query like 'LISTEN%'`;
        await eventually(async () => (await one.ownerSql(dropListeners)).length > 0);
        expect(await closed).toEqual(['transport close', 'transport close']);
      }
      const reader = await listen(onTwo(guests[0]));
      await say(await host.connect(), chatId, 'Back');
      expect((await eventually(async () => reader.heard[0])).body).toBe('Back');
    });

    test('a wrong key for the bucket stops the start', async () => {
      const settings = readSettings({
        ...bucket.variables,
        S3_SECRET_ACCESS_KEY: 'wrong',
        DATA_DIR: one.ctx.settings.dataDir,
      });
      await expect(startServer(settings)).rejects.toThrow("S3_BUCKET photos can't be opened at S3_ENDPOINT (403)");
    });
  },
);

import { readdir } from 'node:fs/promises';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { DAYS_UNTIL_PURGE } from '../../../../contract/account-limits';
import { say } from '../../testing/chats';
import { dataOf } from '../../testing/client';
import { newCommunity } from '../../testing/community-scenes';
import { facePhoto } from '../../testing/faces';
import {
  CITY,
  confirmGuest,
  connectMembers,
  hoursAhead,
  newMember,
  newPlan,
  plainPhoto,
  readingOf,
  signUp,
  type TestMember,
} from '../../testing/scenes';
import { serverForSuite } from '../../testing/suite';
import { answerTicket } from '../support/support.service';
import { purgeDeletedAccounts } from './deletion.service';

const server = serverForSuite();

const REYKJAVIK = 3413829;
const PERSON = { display_name: 'Zephyrine', birth_date: '1987-03-04', birth_time: '04:56', birth_place_id: REYKJAVIK };
const KEPT_MESSAGE = 'This message outlives me.';

/** These have no column for a member's id or address. Every other table must name the member before the purge. */
const NAME_NOBODY = [
  'conversations',
  'kysely_migration',
  'kysely_migration_lock',
  'rate_limits',
  'socket_io_attachments',
];

/** Every row of every table in every schema, as text. */
async function everyTable(): Promise<[name: string, rows: string][]> {
  const tables = await server.ownerSql<{ name: string }>(`select format('%I.%I', schemaname, tablename) as name
    from pg_tables where schemaname not in ('pg_catalog', 'information_schema')`);
  const dump: [string, string][] = [];
  for (const { name } of tables) {
    const rows = await server.ownerSql<{ row: string }>(`select to_jsonb(t)::text as row from ${name} t`);
    dump.push([name, rows.map(({ row }) => row).join('\n')]);
  }
  return dump;
}

async function tablesWith(traces: string[]): Promise<string[]> {
  return (await everyTable()).filter(([, rows]) => traces.some((trace) => rows.includes(trace))).map(([name]) => name);
}

/** A feature with a table of its own adds its line here. */
async function useEveryFeature(member: TestMember): Promise<void> {
  const [friend, stranger] = [await newMember(server), await newMember(server)];
  const photo = await dataOf(member.upload('/photos', await plainPhoto(), { purpose: 'plan' }));
  const [hosted, joined] = [await newPlan(member, { photo_id: photo.id }), await newPlan(friend)];
  await confirmGuest(member, friend, hosted.id);
  await confirmGuest(friend, member, joined.id);
  await readingOf(member, hosted.id);
  await readingOf(member, joined.id);
  await connectMembers(member, friend);
  await newCommunity(member, {}, friend);
  await dataOf(member.post('/together', { user_id: friend.id }));
  await dataOf(member.get('/cast/today'));
  await dataOf(member.post('/assistant/draft', { kind: 'plan', prompt: 'coffee tomorrow' }));
  const nextWeek = hoursAhead(7 * 24).slice(0, 10);
  await dataOf(member.put('/me/travel', { city_id: CITY.porto, from: nextWeek, to: nextWeek }));

  const socket = await member.connect();
  const message = await say(socket, hosted.conversation_id, KEPT_MESSAGE);
  await server.ownerSql(`insert into held_texts (target_type, target_id, field, author_id, text, rules, urgent, created_at)
    values ('message', '${message.id}', 'body', '${member.id}', '${PERSON.display_name}', '{}', false, now())`);
  await dataOf(member.upload('/verification', await facePhoto()));
  await dataOf(member.put('/me/notifications', { messages: false }));
  await dataOf(member.post('/auth/otp/request', { email: member.email }));

  const ticket = await dataOf(
    member.post('/support/tickets', { subject: 'Hello', body: `I am ${PERSON.display_name}.` }),
  );
  const staff = await signUp(server, { email: 'staff@example.com' });
  await answerTicket(server.ctx, ticket.id, staff.id, `Hello, ${PERSON.display_name}.`);
  await dataOf(staff.put(`/staff/members/${member.id}/birth-date`, { birth_date: PERSON.birth_date }));
  await dataOf(member.post(`/support/tickets/${ticket.id}/replies`, { body: 'Thanks.' }));

  const report = (by: TestMember, target_type: string, target_id?: string) =>
    dataOf(by.post('/reports', { target_type, target_id, reason: 'scam' }));
  await report(friend, 'profile', member.id);
  await report(friend, 'plan', hosted.id);
  await report(friend, 'message', message.id);
  await report(member, 'profile', stranger.id);
  await dataOf(member.post('/blocks', { community_id: (await newCommunity(stranger)).id }));
  await dataOf(member.post('/blocks', { user_id: stranger.id }));
}

test('the purge leaves nothing of a member but their messages, and frees the address', async () => {
  const member = await newMember(server, PERSON);
  await useEveryFeature(member);
  const named = await tablesWith([member.id, member.email]);
  const unused = (await everyTable())
    .map(([name]) => name)
    .filter((name) => name.startsWith('public.') && !named.includes(name));
  expect
    .soft(unused.map((name) => name.replace('public.', '')).sort(), 'tables that useEveryFeature leaves out')
    .toEqual(NAME_NOBODY);

  const photos = await server.ownerSql<{ id: string }>(`select id from photos where user_id = '${member.id}'`);
  const ownFiles = async () =>
    (await readdir(join(server.ctx.settings.dataDir, 'files'))).filter((file) =>
      photos.some(({ id }) => file.includes(id)),
    );
  await dataOf(member.post('/me/deletion'));

  server.setClock(hoursAhead(DAYS_UNTIL_PURGE * 24 - 1));
  await purgeDeletedAccounts(server.ctx);
  expect(await ownFiles()).not.toEqual([]);
  await expect(signUp(server, { email: member.email })).rejects.toThrow('being deleted');

  server.setClock(hoursAhead(DAYS_UNTIL_PURGE * 24 + 1));
  await Promise.all([purgeDeletedAccounts(server.ctx), purgeDeletedAccounts(server.ctx)]);
  const { display_name, birth_date, birth_time } = PERSON;
  const traces = [
    member.id,
    member.email,
    member.username,
    display_name,
    birth_date,
    `"${birth_time}`,
    `: ${REYKJAVIK}`,
  ];
  expect(await tablesWith(traces)).toEqual([]);
  expect(await ownFiles()).toEqual([]);
  expect((await tablesWith([KEPT_MESSAGE])).sort()).toEqual(['public.messages', 'public.reports']);

  const afresh = await signUp(server, { email: member.email });
  expect(afresh.id).not.toBe(member.id);
  expect(await dataOf(afresh.get('/me'))).toMatchObject({ complete: false, display_name: null });
}, 120_000);

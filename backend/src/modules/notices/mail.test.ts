import { afterAll, beforeAll, expect, test } from 'vitest';

import { dataOf } from '../../testing/client';
import { openMailbox, type Mailbox } from '../../testing/mailbox';
import { confirmGuest, eventually, newMember, newPlan } from '../../testing/scenes';
import { startTestServer, type TestServer } from '../../testing/server';
import { noticeJobs } from './notices.jobs';

let mailbox: Mailbox;
let server: TestServer;
beforeAll(async () => {
  mailbox = await openMailbox();
  server = await startTestServer({ SMTP_URL: mailbox.url });
});
afterAll(async () => {
  await server.stop();
  await mailbox.close();
});

const members = (...names: string[]) => Promise.all(names.map((display_name) => newMember(server, { display_name })));
const lettersTo = ({ email }) => mailbox.letters.filter(({ to }) => to === email).map(({ raw }) => raw);
const subjectsTo = (member) => lettersTo(member).map((raw) => raw.match(/^Subject: (.*)/m)![1]);
const jobsIn = (states: string) =>
  server.ownerSql(`select data from pgboss.job where name = 'mail-notice' and state in (${states})`);
const allSent = () => eventually(async () => (await jobsIn(`'created', 'active', 'retry'`)).length === 0);

test('a confirmation, a change and a cancellation are mailed as plain text, without the place', async () => {
  const [host, guest] = await members('Ana', 'Ben');
  const plan = await newPlan(host);
  await confirmGuest(host, guest, plan.id);
  await dataOf(host.patch(`/plans/${plan.id}`, { place_name: 'Rooftop' }));
  await dataOf(host.post(`/plans/${plan.id}/cancel`));
  await allSent();

  expect(subjectsTo(guest).sort()).toEqual([
    'One of your plans has changed',
    'One of your plans was cancelled',
    'You are confirmed for a plan',
  ]);
  for (const raw of lettersTo(guest)) {
    const unfolded = raw.replaceAll('=\r\n', '');
    expect(unfolded).toMatch(/Content-Type: text\/plain[^]*Coffee by the river/);
    expect(unfolded).not.toMatch(/Kiosk|Rooftop|Lisbon/);
  }
  expect(lettersTo(host)).toEqual([]);
});

test('nothing is mailed to a sample member, or to one who turned e-mail off', async () => {
  const [host, ...guests] = await members('Ana', 'Sample', 'Quiet', 'Keen');
  await server.ownerSql(`update profiles set is_sample = true where user_id = '${guests[0].id}'`);
  await dataOf(guests[1].put('/me/notifications', { email: false }));
  const plan = await newPlan(host, { kind: 'group', spots: 3 });
  for (const guest of guests) await confirmGuest(host, guest, plan.id);
  await allSent();

  expect(guests.map((guest) => lettersTo(guest).length)).toEqual([0, 0, 1]);
});

test('a refused letter waits as ids only, survives a restart, and is sent once', async () => {
  const [host, guest] = await members('Ana', 'Ben');
  mailbox.refusing = true;
  await confirmGuest(host, guest, (await newPlan(host)).id);
  const { data } = await eventually(async () => (await jobsIn(`'retry'`))[0]);
  expect(data).toEqual({ id: expect.stringMatching(/^[\w-]{36}$/), user_id: guest.id });

  await server.restart();
  mailbox.refusing = false;
  await server.ownerSql(`update pgboss.job set start_after = now() where state = 'retry'`);
  await allSent();
  expect(lettersTo(guest)).toHaveLength(1);
  await noticeJobs[0].run(server.ctx, data as never);
  expect(lettersTo(guest)).toHaveLength(1);
});

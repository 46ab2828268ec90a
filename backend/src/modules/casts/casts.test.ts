import { describe, expect, test } from 'vitest';

import { dataOf } from '../../testing/client';
import { CITY, confirmGuest, connectionBody, eventually, newMember, newPlan } from '../../testing/scenes';
import { serverForSuite } from '../../testing/suite';
import { writeMorningCasts } from './casts.service';

const KATHMANDU = 1283240;

const server = serverForSuite();
const today = (member) => dataOf(member.get('/cast/today'));
const notices = async (member) =>
  (await dataOf(member.get('/inbox'))).filter((notice) => notice.kind === 'forecast_ready');
const datesOf = async ({ id }) =>
  (await server.ownerSql(`select date::text from daily_casts where user_id = '${id}' order by 1`)).map(
    (row) => row.date,
  );

async function oldMember(city_id = CITY.lisbon) {
  const member = await newMember(server, { city_id });
  await server.ownerSql(`update users set created_at = '2020-01-01' where id = '${member.id}'`);
  return member;
}

function runAt(instant) {
  server.setClock(instant);
  return writeMorningCasts(server.ctx);
}

describe('the morning job', () => {
  test.each([
    ['Tokyo', CITY.tokyo, '2027-05-09T21:00Z', '2027-05-10'],
    ['Kathmandu', KATHMANDU, '2027-05-10T00:15Z', '2027-05-10'],
    ['Los Angeles', CITY.losAngeles, '2027-05-10T13:00Z', '2027-05-10'],
    ['London as the clocks go forward', CITY.london, '2027-03-28T05:00Z', '2027-03-28'],
    ['London as the clocks go back', CITY.london, '2027-10-31T06:00Z', '2027-10-31'],
  ])('writes and tells once, at 06:00 in %s', async (_, city, six, date) => {
    const member = await oldMember(city);
    await runAt(new Date(Date.parse(six) - 60_000));
    expect(await datesOf(member)).not.toContain(date);

    await Promise.all([runAt(six), runAt(six)]);
    expect(await datesOf(member)).toContain(date);
    const told = await notices(member);
    expect(told).toMatchObject([{ link: '/today' }]);
    await runAt(new Date(Date.parse(six) + 900_000));
    expect(await notices(member)).toEqual(told);
  });

  test('a server that was down at 06:00 catches up when it starts', async () => {
    const member = await oldMember();
    server.setClock('2028-06-01T04:00Z');
    await server.restart(async () => server.setClock('2028-06-01T09:20Z'));
    await eventually(async () => (await datesOf(member)).includes('2028-06-01'));
    expect(await notices(member)).toHaveLength(1);
  });

  test('30 days bring 30 forecasts, and leave one notice and no old rows', async () => {
    const member = await oldMember();
    const seen = new Set();
    for (let day = 1; day <= 30; day++) {
      await runAt(new Date(Date.UTC(2029, 3, day, 5)));
      seen.add((await today(member)).forecast);
    }
    expect(seen.size).toBe(30);
    expect(await notices(member)).toHaveLength(1);
    expect(await datesOf(member)).toEqual(['2029-04-28', '2029-04-29', '2029-04-30']);
  });

  test('passes over the suspended, and those who have already read it', async () => {
    const [suspended, earlyBird] = [await oldMember(), await oldMember()];
    await server.ownerSql(`update users set status = 'suspended' where id = '${suspended.id}'`);
    server.setClock('2030-01-10T05:00Z');
    const read = await today(earlyBird);
    await runAt('2030-01-10T06:00Z');
    expect(await datesOf(suspended)).toEqual([]);
    expect(await today(earlyBird)).toEqual(read);
    expect(await notices(earlyBird)).toEqual([]);
  });
});

test('living 10 May in Tokyo and again in Los Angeles gives one forecast', async () => {
  const member = await newMember(server, { city_id: CITY.tokyo });
  server.setClock('2027-05-10T01:00Z');
  const [first, twin] = await Promise.all([today(member), today(member)]);
  expect(first).toMatchObject({ date: '2027-05-10', disclaimer: expect.stringContaining('entertainment') });
  expect(twin).toEqual(first);

  await runAt('2027-05-10T21:00Z');
  await dataOf(member.put('/me/profile', { city_id: CITY.losAngeles, moon_sign: 'pisces' }));
  expect(await today(member)).toEqual(first);
});

describe('the next step', () => {
  const link = async (member) => (await today(member)).next_step_link;
  const block = (one, other) =>
    server.ownerSql(`insert into blocks (blocker_id, blocked_id) values ('${one.id}', '${other.id}')`);
  const pairIn = async (city_id) => [await newMember(server, { city_id }), await newMember(server, { city_id })];

  test('follows a plan from open to confirmed, and lets go when it is cancelled', async () => {
    const [host, guest] = await pairIn(CITY.porto);
    await newPlan(host, { place_id: CITY.porto, category: 'games' });
    expect(await link(guest)).toMatch(/^\/plans\/new\?title=/);

    const { id } = await newPlan(host, { place_id: CITY.porto, category: 'sport' });
    expect(await today(guest)).toMatchObject({ next_step_link: `/plans/${id}`, next_step_label: 'See the plan' });
    const request = await dataOf(guest.post(`/plans/${id}/requests`));
    expect(await link(guest)).toMatch(/^\/plans\/new/);
    expect((await today(host)).next_step_label).toBe('Answer the request');

    await dataOf(host.post(`/requests/${request.id}/confirm`));
    expect(await today(guest)).toMatchObject({ next_step_link: `/plans/${id}`, next_step_label: 'Open the plan' });
    await dataOf(host.post(`/plans/${id}/cancel`));
    for (const member of [host, guest]) expect(await link(member)).toMatch(/^\/plans\/new/);
  });

  test('never leads to someone who is blocked', async () => {
    const [host, guest] = await pairIn(CITY.london);
    await confirmGuest(host, guest, (await newPlan(host, { place_id: CITY.london })).id);
    await newPlan(host, { place_id: CITY.london, category: 'sport' });
    await dataOf(host.post('/connections', connectionBody(guest)));
    expect(await link(guest)).toBe('/connections');
    await block(host, guest);
    expect(await link(guest)).toMatch(/^\/plans\/new/);
  });
});

import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';

import { DIMENSIONS } from '../../../../contract/zodiac';
import { transact } from '../../shared/context';
import { dataOf, nextEvent } from '../../testing/client';
import { confirmGuest, eventually, hoursAhead, newMember, newPlan, readingOf } from '../../testing/scenes';
import { serverForSuite } from '../../testing/suite';
import { unlockSidesOf } from './sides.queries';

const server = serverForSuite();

async function confirmedPair(planFields = {}) {
  const host = await newMember(server, { display_name: 'Ana', birth_date: '1990-08-01', moon_sign: 'pisces' });
  const guest = await newMember(server, { display_name: 'Bo', birth_date: '1993-09-05' });
  const plan = await newPlan(host, planFields);
  return { host, guest, plan, requestId: await confirmGuest(host, guest, plan.id) };
}

async function writtenPair(planFields = {}) {
  const pair = await confirmedPair(planFields);
  const reading = await readingOf(pair.host, pair.plan.id);
  return { ...pair, reading, sideOf: (member) => `/readings/${reading.id}/sides/${member.id}` };
}

describe('a one-to-one reading', () => {
  test('is the same for both, with seven scores and their rounded mean', async () => {
    const { guest, plan, reading } = await writtenPair();
    expect(Object.keys(reading.scores)).toEqual([...DIMENSIONS]);
    expect(reading.overall).toBe(Math.round(DIMENSIONS.reduce((sum, key) => sum + reading.scores[key], 0) / 7));
    expect([reading.me.sun_sign, reading.partner.sun_sign]).toEqual(['leo', 'virgo']);
    expect(await readingOf(guest, plan.id)).toEqual({ ...reading, me: expect.anything(), partner: expect.anything() });
    expect(Object.keys(reading)).not.toContain('input');
  });

  test('is announced on the socket', async () => {
    const [host, guest] = [await newMember(server), await newMember(server)];
    const announced = nextEvent(await guest.connect(), 'reading:ready');
    await confirmGuest(host, guest, (await newPlan(host)).id);
    expect((await guest.get(`/readings/${(await announced).id}`)).data.status).toBe('ready');
  });

  test('stays when the guest leaves, and their replacement never sees it', async () => {
    const { host, guest, plan, reading, requestId } = await writtenPair();
    await dataOf(guest.post(`/requests/${requestId}/withdraw`));
    const replacement = await newMember(server);
    await confirmGuest(host, replacement, plan.id);

    expect((await guest.get(`/readings/${reading.id}`)).data).toMatchObject({
      going_ahead: false,
      scores: reading.scores,
    });
    expect((await replacement.get(`/readings/${reading.id}`)).status).toBe(404);
    expect((await replacement.get(`/readings?plan_id=${plan.id}`)).data).toMatchObject([{ going_ahead: true }]);
  });

  test('is marked when the plan is cancelled', async () => {
    const { host, plan } = await writtenPair();
    await dataOf(host.post(`/plans/${plan.id}/cancel`));
    expect((await readingOf(host, plan.id)).going_ahead).toBe(false);
  });

  test('gets a new playbook for a changed plan, and keeps the rest even after a change of signs', async () => {
    const { host, plan, reading } = await writtenPair();
    await dataOf(host.put('/me/profile', { moon_sign: 'aries' }));
    await dataOf(host.patch(`/plans/${plan.id}`, { category: 'sport' }));
    const changed = await readingOf(host, plan.id);
    expect(changed.playbook).not.toEqual(reading.playbook);
    expect({ ...changed, playbook: reading.playbook, plan: reading.plan }).toEqual(reading);
  });

  test('turns friendly when a date becomes a coffee, keeping its scores and the note', async () => {
    const { host, plan, reading, sideOf } = await writtenPair({ category: 'date' });
    await dataOf(host.patch(sideOf(host), { note: 'Bring the book' }));
    await dataOf(host.patch(`/plans/${plan.id}`, { category: 'coffee' }));
    expect(reading.voice).toBe('romantic');
    expect(await readingOf(host, plan.id)).toMatchObject({ voice: 'friendly', scores: reading.scores });
    expect((await host.get(sideOf(host))).data.note).toBe('Bring the book');
  });

  test('knows whether the two have met at a plan before, and finds new words for them', async () => {
    const { host, guest, reading } = await writtenPair();
    server.setClock(hoursAhead(48));
    const second = await newPlan(host, { starts_at: hoursAhead(72) });
    await confirmGuest(host, guest, second.id);
    const again = await readingOf(host, second.id);
    const firstMeeting = async ({ id }) =>
      (await server.ownerSql(`select input -> 'first_meeting' as value from readings where id = '${id}'`))[0].value;
    expect([await firstMeeting(reading), await firstMeeting(again)]).toEqual([true, false]);
    expect(again.headline + again.summary).not.toBe(reading.headline + reading.summary);
  });
});

describe('Your Side', () => {
  test('is refused to the partner, and missing to anyone else', async () => {
    const { host, guest, sideOf } = await writtenPair();
    expect((await host.get(sideOf(host))).data.your_side.length).toBeGreaterThanOrEqual(4);
    expect((await guest.get(sideOf(host))).status).toBe(403);
    expect((await guest.patch(sideOf(host), { note: 'Hello' })).status).toBe(403);
    expect((await (await newMember(server)).get(sideOf(host))).status).toBe(404);
  });

  test('gains a section for a mood, and keeps a note, for its owner alone', async () => {
    const { host, guest, sideOf } = await writtenPair();
    const [before, partnerBefore] = [await dataOf(host.get(sideOf(host))), await dataOf(guest.get(sideOf(guest)))];
    await dataOf(host.patch(sideOf(host), { mood: 'nervous' }));
    const after = await dataOf(host.patch(sideOf(host), { note: ' It went well. ' }));

    expect(after).toEqual({
      your_side: [...before.your_side, expect.anything()],
      mood: 'nervous',
      note: 'It went well.',
    });
    expect(await dataOf(guest.get(sideOf(guest)))).toEqual(partnerBefore);
    expect(await dataOf(host.patch(sideOf(host), { mood: null, note: '' }))).toEqual(before);
  });

  test("is out of reach of SQL that runs as the app's role", async () => {
    const { host, guest, reading } = await writtenPair();
    const owners = async (db) =>
      (await sql`select user_id from reading_sides where reading_id = ${reading.id}`.execute(db)).rows;

    await transact(server.ctx, async ({ db }) => {
      await unlockSidesOf(db, host.id);
      expect(await owners(db)).toEqual([{ user_id: host.id }]);
      expect(
        (await sql`update reading_sides set note = 'x' where user_id = ${guest.id}`.execute(db)).numAffectedRows,
      ).toBe(0n);
      expect((await sql`delete from reading_sides where user_id = ${guest.id}`.execute(db)).numAffectedRows).toBe(0n);
    });
    expect(await owners(server.ctx.db)).toEqual([]);
    await expect(sql`alter table reading_sides disable row level security`.execute(server.ctx.db)).rejects.toThrow(
      'must be owner',
    );
  });
});

test('in a group, each pair that both opted in gets one reading', async () => {
  const [host, keen, shy, outsider] = await Promise.all([1, 2, 3, 4].map(() => newMember(server)));
  const plan = await newPlan(host, { kind: 'group', spots: 3 });
  for (const guest of [keen, shy]) await confirmGuest(host, guest, plan.id);
  const optIn = (member, opt_in = true) => member.put(`/plans/${plan.id}/reading-opt-in`, { opt_in });
  const counts = () =>
    Promise.all(
      [host, keen, shy].map(async (member) => (await member.get(`/readings?plan_id=${plan.id}`)).data.length),
    );

  await optIn(keen);
  expect(await counts()).toEqual([0, 0, 0]);
  expect((await host.get(`/plans/${plan.id}`)).data.reading_opt_in).toBe(false);
  for (const choice of [true, false, true]) await optIn(host, choice);
  expect(await counts()).toEqual([1, 1, 0]);
  await optIn(shy);
  expect(await counts()).toEqual([2, 2, 2]);
  expect((await optIn(outsider)).status).toBe(403);
});

describe('when writing goes wrong', () => {
  test('it is tried four times and fails, and Retry writes the same reading', async () => {
    await server.ownerSql(`create sequence tries;
      alter table reading_sides add constraint fault check (nextval('tries') < 0) not valid`);
    const { host, guest, plan } = await confirmedPair();
    const failed = await readingOf(host, plan.id, 'failed');
    expect(await server.ownerSql('select last_value from tries')).toEqual([{ last_value: 4 }]);

    await server.ownerSql('alter table reading_sides drop constraint fault');
    await dataOf(guest.post(`/readings/${failed.id}/retry`));
    expect((await readingOf(host, plan.id)).id).toBe(failed.id);
  });

  test('a reading whose job was cut off is written after a restart', async () => {
    await server.ownerSql('alter table reading_sides add constraint fault check (false) not valid');
    const { host, plan } = await confirmedPair();
    // As a crash leaves it: taken by a worker that never reports back.
    await eventually(
      async () =>
        (
          await server.ownerSql(
            `update pgboss.job set state = 'active' where name = 'write-reading' and state = 'retry' returning id`,
          )
        ).length,
    );
    await server.ownerSql('alter table reading_sides drop constraint fault');
    expect((await host.get(`/readings?plan_id=${plan.id}`)).data).toMatchObject([{ status: 'queued' }]);

    await server.restart();
    expect((await readingOf(host, plan.id)).status).toBe('ready');
  });
});

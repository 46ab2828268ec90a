import { expect, test } from 'vitest';

import { dataOf } from '../../testing/client';
import { confirmGuest, hoursAhead, newMember, newPlan, readingOf } from '../../testing/scenes';
import { serverForSuite } from '../../testing/suite';
import { tellOfCancellation } from './plan-notices';

const server = serverForSuite();
const members = (...names: string[]) => Promise.all(names.map((display_name) => newMember(server, { display_name })));
const groupPlan = (host) => newPlan(host, { kind: 'group', spots: 5, title: 'Picnic' });
const ask = async (guest, plan) => (await dataOf(guest.post(`/plans/${plan.id}/requests`))).id;
const inbox = async (member) => (await dataOf(member.get('/inbox'))).reverse();
const texts = async (member) => (await inbox(member)).map(({ text }) => text);

test('the host hears of a request, and the guest of the answer, once', async () => {
  const [host, ben, cleo] = await members('Ana', 'Ben', 'Cleo');
  const plan = await groupPlan(host);
  await dataOf(host.post(`/requests/${await confirmGuest(host, ben, plan.id)}/confirm`));
  await dataOf(host.post(`/requests/${await ask(cleo, plan)}/decline`));

  expect(await texts(host)).toEqual(['Ben asked to join “Picnic”.', 'Cleo asked to join “Picnic”.']);
  expect(await inbox(ben)).toMatchObject([{ text: 'Ana confirmed you for “Picnic”.', link: `/plans/${plan.id}` }]);
  expect(await inbox(cleo)).toMatchObject([{ kind: 'plan_declined' }]);
});

test('a removal names nobody, and the host hears only of a confirmed guest who leaves', async () => {
  const [host, ben, cleo, dev] = await members('Ana', 'Ben', 'Cleo', 'Dev');
  const plan = await groupPlan(host);
  await dataOf(host.post(`/requests/${await confirmGuest(host, ben, plan.id)}/remove`));
  await dataOf(cleo.post(`/requests/${await confirmGuest(host, cleo, plan.id)}/withdraw`));
  await dataOf(dev.post(`/requests/${await ask(dev, plan)}/withdraw`));

  expect((await inbox(ben)).at(-1)).toMatchObject({ text: 'You are no longer going to “Picnic”.', actor: null });
  expect((await inbox(host)).filter(({ kind }) => kind === 'plan_left')).toMatchObject([
    { text: 'Cleo is no longer coming to “Picnic”.' },
  ]);
});

test('a new time or place reaches confirmed guests, and a cancellation those waiting too', async () => {
  const [host, going, waiting, removed] = await members('Ana', 'Ben', 'Cleo', 'Dev');
  const plan = await groupPlan(host);
  await confirmGuest(host, going, plan.id);
  await ask(waiting, plan);
  await dataOf(host.post(`/requests/${await confirmGuest(host, removed, plan.id)}/remove`));

  const { starts_at, ends_at, place_name } = plan;
  for (const change of [
    { description: 'Bring a rug.', starts_at, ends_at, place_name },
    { place_name: 'Rooftop' },
    { starts_at: hoursAhead(48), ends_at: hoursAhead(49), lat: 38.7, lng: -9.1 },
  ]) {
    await dataOf(host.patch(`/plans/${plan.id}`, change));
  }
  await dataOf(host.post(`/plans/${plan.id}/cancel`));
  await dataOf(host.post(`/plans/${plan.id}/cancel`));

  const cancelled = "Cancelled: “Picnic” won't go ahead.";
  expect((await texts(going)).slice(1)).toEqual([
    'The host changed the place of “Picnic”.',
    'The host changed the time and place of “Picnic”.',
    cancelled,
  ]);
  expect(await texts(waiting)).toEqual([cancelled]);
  expect((await inbox(removed)).map(({ kind }) => kind)).toEqual(['plan_confirmed', 'plan_removed']);
});

test('a cancellation reaches the guests of a host who has just gone, and outlives the purge', async () => {
  const [host, guest] = await members('Ana', 'Ben');
  const plan = await groupPlan(host);
  await confirmGuest(host, guest, plan.id);
  await server.ownerSql(`update users set status = 'deletion_pending' where id = '${host.id}'`);
  await tellOfCancellation(server.ctx, { id: plan.id, host_id: host.id });
  expect(await texts(guest)).toEqual(["Cancelled: “Picnic” won't go ahead."]);

  await server.ownerSql(`delete from users where id = '${host.id}'`);
  expect(await texts(guest)).toEqual(["Cancelled: a plan won't go ahead."]);
});

test('both readers hear that a reading is ready, and not again when it is rewritten', async () => {
  const [host, guest] = await members('Ana', 'Ben');
  const plan = await newPlan(host);
  await confirmGuest(host, guest, plan.id);
  const link = `/readings/${(await readingOf(guest, plan.id)).id}`;
  await dataOf(host.patch(`/plans/${plan.id}`, { category: 'date' }));

  const ready = async (member) => (await inbox(member)).filter(({ kind }) => kind === 'reading_ready');
  expect(await ready(host)).toMatchObject([{ text: `Your reading with Ben for “${plan.title}” is ready.`, link }]);
  expect(await ready(guest)).toMatchObject([{ text: `Your reading with Ana for “${plan.title}” is ready.`, link }]);
});

import { expect, test } from 'vitest';

import { TICKET_LIMITS } from '../../../../contract/support-limits';
import { dataOf } from '../../testing/client';
import { newMember, signUp } from '../../testing/scenes';
import { serverForSuite } from '../../testing/suite';
import { answerTicket, closeTicket } from './support.service';

const server = serverForSuite();
const TICKET = { subject: 'A threat', body: 'He wrote "I will kill you".' };

test('a ticket is answered, closed and reopened, and only its member can reach it', async () => {
  const [member, other] = [await newMember(server), await signUp(server)];
  const { id, status } = await dataOf(member.post('/support/tickets', TICKET));
  const path = `/support/tickets/${id}`;
  expect(status).toBe('open');

  await answerTicket(server.ctx, id, other.id, 'We are on it.');
  expect(await dataOf(member.get('/inbox'))).toMatchObject([{ kind: 'ticket_answered', link: `/support/${id}` }]);
  expect((await other.get(path)).status).toBe(404);
  expect((await other.post(`${path}/replies`, { body: 'Me too' })).status).toBe(404);
  expect(await dataOf(member.get(path))).toMatchObject({
    ...TICKET,
    status: 'answered',
    replies: [{ from_staff: true }],
  });

  await closeTicket(server.ctx, id);
  expect(await dataOf(member.get('/support/tickets'))).toMatchObject([{ id, status: 'closed' }]);
  expect(await dataOf(member.post(`${path}/replies`, { body: 'Again' }))).toMatchObject({
    status: 'open',
    replies: [{ body: 'We are on it.' }, { body: 'Again', from_staff: false }],
  });
});

test('an unfinished profile can write, up to the daily limit', async () => {
  const member = await signUp(server);
  expect((await member.post('/support/tickets', { ...TICKET, body: ' ' })).status).toBe(422);
  for (let sent = 0; sent < TICKET_LIMITS.ticketsPerDay; sent++) await dataOf(member.post('/support/tickets', TICKET));
  expect((await member.post('/support/tickets', TICKET)).status).toBe(429);
});

test('a ticket or a reply that is sent again after a time-out is stored once', async () => {
  const member = await signUp(server);
  const twice = (path, body) => Promise.all([dataOf(member.post(path, body)), dataOf(member.post(path, body))]);
  const [{ id }] = await twice('/support/tickets', TICKET);
  await twice(`/support/tickets/${id}/replies`, { body: 'It happened again.' });
  expect(await dataOf(member.get('/support/tickets'))).toHaveLength(1);
  expect((await dataOf(member.get(`/support/tickets/${id}`))).replies).toHaveLength(1);
});

test('a ticket that speaks of danger, at first or later, goes to the top of the queue', async () => {
  const [member, staff] = [await signUp(server), await signUp(server, { email: 'staff@example.com' })];
  const open = (subject, body) => dataOf(member.post('/support/tickets', { subject, body }));
  const urgency = async (...tickets) => {
    const queue = await dataOf(staff.get('/staff/tickets'));
    return tickets.map(({ id }) => queue.find((item) => item.id === id).urgent);
  };
  const [plain, scared] = [await open('Age', 'My age is wrong.'), await open('Help', 'My date followed me home.')];
  expect(await urgency(plain, scared)).toEqual([false, true]);
  await dataOf(member.post(`/support/tickets/${plain.id}/replies`, { body: "Also, I don't feel safe." }));
  expect(await urgency(plain)).toEqual([true]);
});

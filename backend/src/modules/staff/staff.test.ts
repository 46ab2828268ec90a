import { beforeAll, beforeEach, expect, test } from 'vitest';

import { listen, planChat, say, threadOf } from '../../testing/chats';
import { dataOf } from '../../testing/client';
import { newMember, newPlan, signUp, type TestMember } from '../../testing/scenes';
import { seedHeldAnswer, seedHeldPhoto, seedManyReports, seedReport } from '../../testing/staff-scenes';
import { serverForSuite } from '../../testing/suite';
import { staffRoutes } from './staff.routes';

const server = serverForSuite({ STAFF_EMAILS: 'second@example.com' });
let staff: TestMember, second: TestMember, ana: TestMember, bo: TestMember;

// Neither moderator has a profile.
beforeAll(async () => {
  staff = await signUp(server, { email: 'staff@example.com' });
  second = await signUp(server, { email: 'second@example.com' });
});
beforeEach(async () => {
  await server.ownerSql('truncate reports, held_texts, support_tickets cascade');
  ana = await newMember(server, { display_name: 'Ana' });
  bo = await newMember(server, { display_name: 'Bo' });
});

const read = (name) => dataOf(staff.get(`/staff/${name}`));
const act = (path, body?) => dataOf(staff.post(`/staff/${path}`, body));
const refusalOf = async (path, body?) => {
  const { status, error } = await second.post(`/staff/${path}`, body);
  return `${status} ${error?.code}`;
};
const logged = async () => (await read('log')).map((entry) => `${entry.action} ${entry.target_type}`);
const photoStatus = async (id) => (await staff.fetch(`/staff/photos/${id}`)).status;
const openTicket = async () => (await dataOf(ana.post('/support/tickets', { subject: 'Help', body: 'My age' }))).id;

test('every route refuses a member', async () => {
  for (const { method, path } of staffRoutes) {
    expect((await ana.call(method, path.replace(':id', bo.id))).error?.code, path).toBe('staff_only');
  }
});

test('reports come urgent first, then oldest, over pages', async () => {
  const expected = await seedManyReports(server, ana, bo, 50, 2);
  const texts = [];
  for (let cursor: string | null | undefined = ''; cursor != null;) {
    const { data, next } = await staff.get(`/staff/reports?cursor=${cursor}`);
    texts.push(...data.map((item) => item.reports[0].snapshot.text));
    cursor = next;
  }
  expect(texts).toEqual(expected);
  expect((await read('counts')).reports).toBe(50);
  expect((await staff.get('/staff/reports?cursor=nonsense')).status).toBe(422);
});

test('reports of one target are one item, with notes, names and standing', async () => {
  const messages = [{ id: ana.id, sender_id: bo.id, body: 'Watch out', created_at: new Date().toISOString() }];
  await seedReport(server, { by: second, about: bo });
  await seedReport(server, { by: ana, about: bo, reason: 'threat', note: 'He scared me', snapshot: { messages } });
  expect(await read('reports')).toMatchObject([
    {
      id: bo.id,
      urgent: true,
      hidden: false,
      report_count: 2,
      member: { display_name: 'Bo', status: 'active', open_reports: 2, earlier_actions: [] },
      reports: [
        { reporter_name: 'Ana', note: 'He scared me', snapshot: { messages: [{ sender_name: 'Bo' }] } },
        { reason: 'scam' },
      ],
    },
  ]);
});

test('a hide takes a plan down, and the log restores it once', async () => {
  const { id } = await newPlan(bo);
  await seedReport(server, { by: ana, about: bo, target: { type: 'plan', id } });
  await act(`reports/${id}/hide`);
  expect((await ana.get(`/plans/${id}`)).status).toBe(404);
  const [entry] = await read('log');
  expect(entry).toMatchObject({ staff_email: staff.email, member_name: 'Bo', target_id: id, can_undo: true });

  await act(`log/${entry.id}/undo`);
  expect((await ana.get(`/plans/${id}`)).status).toBe(200);
  expect(await refusalOf(`log/${entry.id}/undo`)).toBe('409 cannot_undo');
  expect(await read('log')).toMatchObject([{ action: 'restore', can_undo: false }, { undone: true }]);
});

test('a hidden message leaves the chat, and comes back', async () => {
  const { host, guests, chatId } = await planChat(server);
  const id = (await say((await listen(host)).socket, chatId, 'See you there')).id!;
  await seedReport(server, { by: guests[0], about: host, target: { type: 'message', id } });
  await act(`reports/${id}/hide`);
  expect(await threadOf(guests[0], chatId)).not.toContain('See you there');
  await act(`log/${(await read('log'))[0].id}/undo`);
  expect(await threadOf(guests[0], chatId)).toContain('See you there');
});

test('of two moderators at once, one decides and the other gets 409', async () => {
  await seedReport(server, { by: ana, about: bo });
  const answers = await Promise.all([staff, second].map((one) => one.post(`/staff/reports/${bo.id}/dismiss`)));
  expect(answers.map(({ error }) => error?.code).sort()).toEqual(['already_decided', undefined]);
  expect(await logged()).toEqual(['dismiss profile']);
});

test('a report that came in meanwhile is not dismissed unread', async () => {
  for (const by of [ana, second]) await seedReport(server, { by, about: bo });
  expect(await refusalOf(`reports/${bo.id}/dismiss`, { seen: 1 })).toBe('409 changed');
  expect(await read('reports')).toMatchObject([{ report_count: 2 }]);
  expect(await logged()).toEqual([]);
});

test('held text is approved or rejected, urgent first', async () => {
  const mild = await seedHeldAnswer(server, ana, 'Send me a postcard');
  const urgent = await seedHeldAnswer(server, bo, 'Or else', true);
  expect(await read('texts')).toMatchObject([{ id: urgent, text: 'Or else' }, { id: mild }]);
  await act(`texts/${mild}/approve`);
  await act(`texts/${urgent}/reject`);
  expect((await dataOf(ana.get('/me'))).prompt_answer).toBe('Send me a postcard');
  expect(await refusalOf(`texts/${urgent}/approve`)).toBe('409 already_decided');
  expect(await logged()).toEqual(['reject text', 'approve text']);
});

test.each([
  ['approve', 'approved', 'verified'],
  ['reject', 'rejected', 'rejected'],
])(
  '%s decides a photo and a selfie, which staff see only while they wait',
  async (action, moderation, verification) => {
    const own = (await dataOf(ana.get('/me'))).photos[0].id;
    const photo = await seedHeldPhoto(server, ana, 'profile');
    expect(await read('photos')).toMatchObject([{ id: photo, held_for: 'doubtful' }]);
    expect([await photoStatus(photo), await photoStatus(own)]).toEqual([200, 404]);
    const selfie = await seedHeldPhoto(server, ana, 'selfie');
    expect(await read('selfies')).toMatchObject([{ id: selfie, profile_photo_ids: [own, photo] }]);
    expect([await photoStatus(selfie), await photoStatus(own)]).toEqual([200, 200]);

    await act(`photos/${photo}/${action}`);
    await act(`selfies/${selfie}/${action}`);
    expect(await dataOf(ana.get('/me'))).toMatchObject({ verification, photos: [{}, { moderation }] });
    expect(await Promise.all([photo, selfie, own].map(photoStatus))).toEqual([404, 404, 404]);
    expect(await refusalOf(`photos/${photo}/reject`)).toBe('409 already_decided');
    expect(await refusalOf(`selfies/${selfie}/reject`)).toBe('409 already_decided');
    expect(await logged()).toEqual([`${action} selfie`, `${action} photo`]);
  },
);

test("a report's photos are served while it is open", async () => {
  const own = (await dataOf(bo.get('/me'))).photos[0].id;
  await seedReport(server, { by: ana, about: bo, snapshot: { photo_ids: [own, ana.id] } });
  expect((await read('reports'))[0].reports[0].snapshot.photo_ids).toEqual([own]);
  expect(await photoStatus(own)).toBe(200);
  await act(`reports/${bo.id}/dismiss`);
  expect(await photoStatus(own)).toBe(404);
});

test('a ticket is answered, followed up and closed', async () => {
  const id = await openTicket();
  await act(`tickets/${id}/answer`, { body: 'Which date?', seen: 0 });
  expect(await refusalOf(`tickets/${id}/answer`, { body: 'Hello' })).toBe('409 already_decided');
  await dataOf(ana.post(`/support/tickets/${id}/replies`, { body: '1 May' }));
  expect(await read('tickets')).toMatchObject([
    { subject: 'Help', replies: [{ from_staff: true }, { body: '1 May' }] },
  ]);
  expect(await refusalOf(`tickets/${id}/close`, { seen: 0 })).toBe('409 changed');
  await act(`tickets/${id}/close`, { seen: 2 });
  expect((await dataOf(ana.get(`/support/tickets/${id}`))).status).toBe('closed');
  expect(await logged()).toEqual(['close ticket', 'answer ticket']);
});

test.each(['directly', 'from the log'])('a suspension gives its reason, and is lifted %s', async (way) => {
  expect(await refusalOf(`members/${bo.id}/suspend`, { reason: ' ' })).toBe('422 invalid');
  expect(await refusalOf(`members/${second.id}/suspend`, { reason: 'Oops' })).toBe('409 own_account');
  await act(`members/${bo.id}/suspend`, { reason: 'Threats' });
  expect(await refusalOf(`members/${bo.id}/suspend`, { reason: 'Again' })).toBe('409 already_suspended');
  const back = await signUp(server, { email: bo.email });
  expect(await dataOf(back.get('/me'))).toMatchObject({ status: 'suspended', suspension_reason: 'Threats' });

  await act(way === 'directly' ? `members/${bo.id}/lift` : `log/${(await read('log'))[0].id}/undo`);
  expect((await dataOf(back.get('/me'))).status).toBe('active');
  expect(await refusalOf(`members/${bo.id}/lift`)).toBe('409 not_suspended');
  expect(await read('log')).toMatchObject([{ action: 'lift' }, { action: 'suspend', can_undo: false }]);
});

test('a birth date is corrected, and a refused one is not logged', async () => {
  const correct = (birth_date) => staff.put(`/staff/members/${ana.id}/birth-date`, { birth_date });
  expect((await correct(`${new Date().getFullYear() - 10}-01-01`)).status).toBe(422);
  await dataOf(correct('1990-05-01'));
  expect((await dataOf(ana.get('/me'))).birth_date).toBe('1990-05-01');
  expect(await logged()).toEqual(['correct_birth_date profile']);
});

test('a purge leaves nothing of the member in the log', async () => {
  const { id } = await newPlan(ana);
  await seedReport(server, { by: bo, about: ana, target: { type: 'plan', id } });
  await act(`reports/${id}/hide`);
  await act(`tickets/${await openTicket()}/close`);
  await server.ownerSql(`delete from users where id = '${ana.id}'`);
  const blank = { target_id: null, target_name: null, member_name: null, can_undo: false };
  expect(await read('log')).toMatchObject([blank, blank]);
});

import { beforeAll, expect, test } from 'vitest';

import { ROUTES } from './routes';
import { ApiCaller, dataOf } from './testing/client';
import { livedInScene, OWNER_NAME, PRIVATE_WORDS } from './testing/lived-in';
import { CITY, newMember, plainPhoto, planBody } from './testing/scenes';
import { serverForSuite } from './testing/suite';

const server = serverForSuite();

// What each route answers when it is aimed at another member's things.
// The columns: a stranger, someone whom that member has blocked, a suspended member, and nobody.
const PUBLIC = [200, 200, 200, 200];
const OWN_ACCOUNT = [200, 200, 200, 401];
const OWN_THINGS = [200, 200, 403, 401];
const UNLESS_BLOCKED = [200, 404, 403, 401];
const SEEN_BUT_REFUSED = [403, 404, 403, 401];
const REFUSED = [403, 403, 403, 401];
const HIDDEN = [404, 404, 403, 401];

const each = (prefix, verbs, statuses) =>
  Object.fromEntries(verbs.split(' ').map((verb) => [`${prefix}${verb}`, statuses]));

const ANSWERS = {
  ...each('GET /', 'health catalog places', PUBLIC),
  ...each('POST /', 'auth/otp/request auth/otp/verify signs/suggest', PUBLIC),
  ...each('POST /', 'auth/sign-out me/deletion support/tickets', OWN_ACCOUNT),
  ...each('GET /', 'me support/tickets', OWN_ACCOUNT),
  'GET /support/tickets/:id': [404, 404, 404, 401],
  'POST /support/tickets/:id/replies': [404, 404, 404, 401],

  ...each('GET /me/', 'plans communities met notifications travel view-stamp', OWN_THINGS),
  ...each('PUT /me/', 'profile notifications travel', OWN_THINGS),
  'PUT /me/photo-order': [422, 422, 403, 401],
  'PATCH /me/travel': HIDDEN,
  'DELETE /me/travel': OWN_THINGS,
  'GET /places/nearest': OWN_THINGS,
  'GET /users/:id': UNLESS_BLOCKED,
  'POST /photos': OWN_THINGS,
  'GET /photos/:id': UNLESS_BLOCKED,
  'DELETE /photos/:id': HIDDEN,
  'POST /verification': [422, 422, 403, 401],
  ...each('GET /discover/', 'plans people communities', OWN_THINGS),
  ...each('GET /inbox', ' /unread', OWN_THINGS),
  'POST /inbox/read': OWN_THINGS,
  'POST /inbox/:id/read': HIDDEN,
  'GET /cast/today': OWN_THINGS,
  'POST /assistant/draft': OWN_THINGS,

  'POST /plans': OWN_THINGS,
  'GET /plans/:id': UNLESS_BLOCKED,
  'PATCH /plans/:id': SEEN_BUT_REFUSED,
  ...each('POST /plans/:id/', 'cancel accept decline', SEEN_BUT_REFUSED),
  'POST /plans/:id/requests': [200, 403, 403, 401],
  'PUT /plans/:id/reading-opt-in': SEEN_BUT_REFUSED,
  ...each('POST /requests/:id/', 'confirm decline remove withdraw', REFUSED),

  'GET /readings': OWN_THINGS,
  ...each('GET /readings/:id', ' /sides/:user_id', HIDDEN),
  'POST /readings/:id/retry': HIDDEN,
  'PATCH /readings/:id/sides/:user_id': HIDDEN,

  ...each('GET /conversations', ' /unread', OWN_THINGS),
  ...each('GET /conversations/:id', ' /messages', HIDDEN),
  'POST /conversations/:id/read': HIDDEN,

  'GET /connections': OWN_THINGS,
  'POST /connections': [200, 403, 403, 401],
  ...each('POST /connections/:id/', 'accept decline withdraw remove', HIDDEN),

  // A community is not its owner's alone, so a block doesn't hide it.
  'POST /communities': OWN_THINGS,
  'GET /communities/:id': OWN_THINGS,
  ...each('POST /communities/:id/', 'join leave', OWN_THINGS),
  'PATCH /communities/:id': REFUSED,
  ...each('GET /communities/:id/', 'plans members', REFUSED),
  'POST /communities/:id/invitations': REFUSED,
  ...each('POST /communities/:id/members/:user_id/', 'approve decline uninvite promote demote remove lift', REFUSED),

  ...each('GET /together', ' /candidates', OWN_THINGS),
  'POST /together': REFUSED,
  ...each('POST /together/:id/', 'accept pause resume end plans', HIDDEN),
  'GET /together/:id/plans': HIDDEN,

  ...each('GET /blocks', ' /overlaps', OWN_THINGS),
  'POST /blocks': OWN_THINGS,
  'DELETE /blocks/:user_id': OWN_THINGS,
  'POST /reports': OWN_THINGS,

  ...each('GET /staff/', 'counts reports texts photos selfies tickets photos/:id log', REFUSED),
  ...each('POST /staff/reports/:id/', 'hide dismiss', REFUSED),
  ...each('POST /staff/', 'texts/:id/approve texts/:id/reject photos/:id/approve photos/:id/reject', REFUSED),
  ...each('POST /staff/', 'selfies/:id/approve selfies/:id/reject tickets/:id/answer tickets/:id/close', REFUSED),
  ...each('POST /staff/', 'members/:id/suspend members/:id/lift log/:id/undo', REFUSED),
  'PUT /staff/members/:id/birth-date': REFUSED,
};

let scene, suspended, input;
beforeAll(async () => {
  scene = await livedInScene(server);
  suspended = () =>
    newMember(server).then(async (member) => {
      await server.ownerSql(`update users set status = 'suspended' where id = '${member.id}'`);
      return member;
    });
  const day = new Date(Date.now() + 5 * 86_400_000).toISOString().slice(0, 10);
  const { id } = scene.owner;
  // Every route ignores the fields that it doesn't know, so one body serves nearly all.
  const fields = {
    ...planBody(),
    ...{
      email: 'anyone@example.com',
      code: '000000',
      birth_date: '1990-01-01',
      subject: 'Hello',
      body: 'Hello',
      ids: [],
    },
    ...{
      name: 'Late risers',
      type: 'habit',
      join_mode: 'open',
      city_id: CITY.porto,
      from: day,
      to: day,
      viewing: true,
    },
    ...{ user_id: id, opt_in: true, target_type: 'profile', target_id: id, reason: 'other' },
  };
  input = {
    fields,
    'PUT /me/notifications': {},
    'POST /connections': { to_id: id, kind: 'social', context_type: 'message', context_ref: 'Hello' },
    'POST /communities/:id/invitations': { username: scene.partner.username },
    'POST /assistant/draft': { kind: 'plan', prompt: 'coffee tomorrow' },
  };
});

async function blocked() {
  const member = await newMember(server);
  await server.ownerSql(`insert into blocks values ('${scene.owner.id}', '${member.id}')`);
  return member;
}

async function call(caller: ApiCaller, { method, path, upload }) {
  const address = `${scene.fillPath(path)}?q=lis&geohash5=eycs2`;
  if (upload)
    return caller
      .upload(address, await plainPhoto())
      .then((answer) => ({ status: answer.status, text: JSON.stringify(answer) }));
  const body = method === 'GET' ? undefined : JSON.stringify(input[`${method} ${path}`] ?? input.fields);
  const response = await caller.fetch(address, { method, body, headers: { 'content-type': 'application/json' } });
  return { status: response.status, text: await response.text() };
}

test('every route has a row, and every row a route', () => {
  expect(ROUTES.map(({ method, path }) => `${method} ${path}`).sort()).toEqual(Object.keys(ANSWERS).sort());
});

test.each(ROUTES)('$method $path', async (route) => {
  // New callers for each route, since a call may sign them out or change what they may see.
  const callers = [await newMember(server), await blocked(), await suspended(), new ApiCaller(server.url)];
  const answers = [];
  for (const caller of callers) answers.push(await call(caller, route));

  expect(answers.map(({ status }) => status)).toEqual(ANSWERS[`${route.method} ${route.path}`]);
  const isOwnPlan = `${route.method} ${route.path}` === 'POST /plans';
  for (const { text } of isOwnPlan ? [] : answers) for (const words of PRIVATE_WORDS) expect(text).not.toContain(words);
  expect(answers[1].text).not.toContain(OWNER_NAME);
});

test('none of those calls changed anything of the member’s', async () => {
  expect(await dataOf(scene.owner.get(`/plans/${scene.ids.plans}`))).toMatchObject({
    status: 'open',
    spots: 20,
    spots_left: 19,
  });
  expect(await dataOf(scene.owner.get('/together'))).toMatchObject({ status: 'active' });
});

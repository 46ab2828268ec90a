import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { z } from 'zod';

import { outgoingMessage } from '../../contract/chat';
import { ROUTES } from './routes';
import { livedInScene } from './testing/lived-in';
import { CITY, hoursAhead, plainPhoto } from './testing/scenes';
import { serverForSuite } from './testing/suite';

const server = serverForSuite({ RATE_LIMITS: 'off', STAFF_EMAILS: 'ottoline@example.com' });
const RUNS = { seed: 2027, numRuns: 40, endOnFailure: true };
const ENDS_THE_SESSION = ['/auth/sign-out', '/me/deletion', '/staff/members/:id/suspend'];

let scene;
beforeAll(async () => void (scene = await livedInScene(server)));

const asCursor = (position) => Buffer.from(JSON.stringify(position)).toString('base64url');
const awkward = fc.constantFrom(
  ...['', ' ', '\0', '\ud800', "'; drop table users; --", '<script>', '__proto__', '$&', 'é'.repeat(3000), '%', '\\'],
  ...[
    '0000-00-00',
    '0000-01-01',
    '9999-12-31',
    '2027-02-30',
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59+23:59',
    '24:00',
    '0001-01-01T00:00',
  ],
  ...[0, -1, 1.5, 2 ** 31, -(2 ** 31), 2 ** 53, 1e308, true, null, [], {}, [[]], [null], { length: 1 }],
);
const illFormed = fc.oneof(
  { weight: 4, arbitrary: awkward },
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
);
const cursorPart = fc.oneof(
  awkward,
  fc.uuid(),
  fc.constantFrom('2027-01-01T00:00:00+23:59', '2000-01-01T00:00:00Z', 'before', 'active'),
);
const cursor = fc.array(cursorPart, { minLength: 1, maxLength: 3 }).map(asCursor);

/** A value that is likely to pass, so that one bad field at a time gets past the others and into the service. */
function plausible(name, schema) {
  const choices = schema.enum ?? (schema.const === undefined ? undefined : [schema.const]);
  if (choices) return fc.constantFrom(...choices);
  if (schema.anyOf) return plausible(name, schema.anyOf[0]);
  if (name === 'cursor') return cursor;
  if (schema.type === 'array') return fc.array(plausible(name, schema.items), { minLength: 3, maxLength: 4 });
  if (schema.type === 'boolean') return fc.boolean();
  if (/(city|place)_id$/.test(name)) return fc.constantFrom(...Object.values(CITY));
  if (schema.type === 'integer' || schema.type === 'number') return fc.constantFrom(1, 2);
  if (schema.format === 'uuid' || /_id$/.test(name))
    return fc.constantFrom(scene.partner.id, ...Object.values(scene.ids));
  if (schema.format === 'date') return fc.constantFrom('1990-01-01', hoursAhead(72).slice(0, 10));
  if (schema.format === 'date-time') return fc.constant(hoursAhead(name.startsWith('ends') ? 26 : 25));
  return fc.constant(
    { email: 'a@example.com', code: '000000', geohash5: 'eycs2', birth_time: '10:00' }[name] ?? 'coffee',
  );
}

function inputsFor(zodSchema) {
  if (!zodSchema) return fc.constant(undefined);
  const schema = z.toJSONSchema(zodSchema, { io: 'input', unrepresentable: 'any' });
  const shapes = (schema.oneOf ?? schema.anyOf ?? [schema]).flatMap(({ properties = {}, required = [] }) => {
    const names = Object.keys(properties);
    if (names.length === 0) return [];
    const fair = fc.record(Object.fromEntries(names.map((name) => [name, plausible(name, properties[name])])), {
      requiredKeys: required,
    });
    return [
      fair,
      fc
        .tuple(fair, fc.constantFrom(...names), illFormed)
        .map(([fields, name, value]) => ({ ...fields, [name]: value })),
    ];
  });
  return fc.oneof(illFormed, ...shapes.map((arbitrary, index) => ({ arbitrary, weight: index % 2 ? 6 : 3 })));
}

const queryText = (query) =>
  new URLSearchParams(
    Object.entries(query ?? {}).map(([name, value]) => [
      name,
      typeof value === 'string' ? value : JSON.stringify(value),
    ]),
  );

test.each(ROUTES.filter(({ path }) => !ENDS_THE_SESSION.includes(path)))(
  '$method $path never answers 500',
  async (route) => {
    const { method, path, upload } = route;
    const strayId = fc.oneof(fc.uuid(), fc.string({ minLength: 1 }).map(encodeURIComponent));
    const address = fc.oneof(
      { weight: 5, arbitrary: fc.constant(scene.fillPath(path)) },
      strayId.map((id) => path.replace(/:\w+/g, () => `${id}`)),
    );
    const photo = await plainPhoto();
    const file = fc.oneof(
      fc.uint8Array(),
      fc.nat(photo.length).map((end) => photo.subarray(0, end)),
    );

    const property = fc.asyncProperty(
      address,
      inputsFor(route.query),
      inputsFor(route.body),
      file,
      async (address, query, body, bytes) => {
        const init = { method, headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) };
        const { status } = upload
          ? await scene.owner.upload(address, bytes, Object.fromEntries(queryText(body)))
          : await scene.owner
              .fetch(`${address}?${queryText(query)}`, init)
              .then(async (response) => (await response.arrayBuffer(), response));
        expect(status).toBeLessThan(500);
      },
    );
    await fc.assert(property, { ...RUNS, numRuns: route.body || route.query || upload ? RUNS.numRuns : 8 });
  },
);

test('the socket answers every message:send, and ignores unknown events', async () => {
  const socket = await scene.partner.connect();
  const property = fc.asyncProperty(inputsFor(outgoingMessage), illFormed, async (payload, stray) => {
    const answered = new Promise((resolve) =>
      socket.offAny().onAny((event, answer) => /ack|refused/.test(event) && resolve(answer)),
    );
    socket.emit('message:unknown', stray).emit('message:send', payload, stray);
    expect(await answered).not.toMatchObject({ code: 'server_error' });
  });
  await fc.assert(property, { ...RUNS, numRuns: 200 });
  expect([socket.connected, (await scene.partner.get('/health')).status]).toEqual([true, 200]);
});

import { request } from 'node:http';

import { afterAll, describe, expect, test } from 'vitest';

import { readSettings } from '../../config/settings';
import { ApiCaller, dataOf, nextEvent } from '../../testing/client';
import { openMailbox } from '../../testing/mailbox';
import { hoursAhead, signUp } from '../../testing/scenes';
import { serverForSuite } from '../../testing/suite';
import { mayUseStandIn } from './stand-in';

const mailbox = await openMailbox();
const server = serverForSuite({ SMTP_URL: mailbox.url });
afterAll(() => mailbox.close());

const post = (path, body) => new ApiCaller(server.url).post(path, body);
const verify = (email, code, birth_date: string | null = '1990-01-01') =>
  post('/auth/otp/verify', { email, code, birth_date });
const accountsOf = (email) => server.ownerSql(`select id from users where email = '${email}'`);

async function mailedCode(email) {
  await dataOf(post('/auth/otp/request', { email }));
  return /code is (\d{6})/.exec(mailbox.letters.at(-1)!.raw)![1];
}

const anotherThan = (code) => (code === '111111' ? '222222' : '111111');

describe('a mailed code', () => {
  test('signs in once, however the address and code are typed', async () => {
    const code = await mailedCode('  Ines@Example.COM ');
    expect(mailbox.letters.at(-1)!.to).toBe('ines@example.com');
    expect(await accountsOf('ines@example.com')).toEqual([]);

    const { token, user } = await dataOf(verify('INES@example.com', `${code.slice(0, 3)} ${code.slice(3)}`));
    expect((await new ApiCaller(server.url, token).get('/me')).data).toMatchObject({
      id: user.id,
      email: 'ines@example.com',
    });
    expect((await verify('ines@example.com', code)).error?.code).toBe('code_expired');
    expect(JSON.stringify(await server.ownerSql('select * from sessions'))).not.toContain(token);
  });

  test('allows five tries, even when they come at once', async () => {
    const code = await mailedCode('guess@example.com');
    const answers = await Promise.all(Array.from({ length: 12 }, () => verify('guess@example.com', anotherThan(code))));
    expect(answers.filter(({ error }) => error?.code === 'wrong_code')).toHaveLength(5);
    expect((await verify('guess@example.com', code)).error?.code).toBe('code_expired');
  });

  test('ends after ten minutes', async () => {
    const code = await mailedCode('late@example.com');
    server.setClock(hoursAhead(11 / 60));
    expect((await verify('late@example.com', code)).status).toBe(422);
  });

  test('is still good after a new member is asked for their birth date, which is asked only once', async () => {
    const code = await mailedCode('new@example.com');
    expect((await verify('new@example.com', code, null)).error?.code).toBe('birth_date_required');
    expect((await verify('new@example.com', code)).status).toBe(200);
    expect((await verify('new@example.com', await mailedCode('new@example.com'), null)).status).toBe(200);
  });

  test('that could not be sent gives a clear error, and a second try works', async () => {
    mailbox.refusing = true;
    expect(await post('/auth/otp/request', { email: 'unlucky@example.com' })).toMatchObject({
      status: 503,
      error: { code: 'mail_failed' },
    });
    mailbox.refusing = false;
    expect(await accountsOf('unlucky@example.com')).toEqual([]);
    expect((await verify('unlucky@example.com', await mailedCode('unlucky@example.com'))).status).toBe(200);
  });

  test('is throttled for anyone who is not at this machine', async () => {
    const statuses = [];
    for (let count = 0; count < 6; count++) {
      const headers = { 'content-type': 'application/json', 'x-forwarded-for': '203.0.113.9' };
      statuses.push(
        (
          await fetch(`${server.url}/auth/otp/request`, {
            method: 'POST',
            headers,
            body: '{"email":"flood@example.com"}',
          })
        ).status,
      );
    }
    expect(statuses).toEqual([200, 200, 200, 200, 200, 429]);
  });
});

test.each([
  ['2009-06-16', '2027-06-15T12:00Z', 403],
  ['2009-06-15', '2027-06-15T12:00Z', 200],
  ['2008-02-29', '2026-02-28T12:00Z', 403],
  ['2008-02-29', '2026-03-01T12:00Z', 200],
  ['1990-02-30', '2027-06-15T12:00Z', 422],
  ['2030-01-01', '2027-06-15T12:00Z', 422],
  ['0000-01-01', '2027-06-15T12:00Z', 422],
])('born %s, at %s: %i, and an account only for an adult', async (birthDate, now, status) => {
  const email = `${birthDate}.${status}@example.com`;
  server.setClock(now);
  expect((await verify(email, '000000', birthDate)).status).toBe(status);
  expect(await accountsOf(email)).toHaveLength(status === 200 ? 1 : 0);
});

describe('the stand-in code', () => {
  const statusWith = (headers) =>
    new Promise((resolve) => {
      const options = { method: 'POST', headers: { 'content-type': 'application/json', ...headers } };
      request(`${server.url}/auth/otp/verify`, options, (response) => resolve(response.resume().statusCode)).end(
        '{"email":"local@example.com","code":"000000","birth_date":"1990-01-01"}',
      );
    });

  test.each([
    [{}, 200],
    [{ host: 'localhost:4000' }, 200],
    [{ host: 'plans.example.com' }, 422],
    [{ host: '127.0.0.1.example.com' }, 422],
    [{ 'x-forwarded-for': '203.0.113.9' }, 422],
    [{ forwarded: 'for=203.0.113.9' }, 422],
  ])('with headers %o gives %i', async (headers, status) => {
    expect(await statusWith(headers)).toBe(status);
  });

  test.each([{ HOST: '0.0.0.0' }, { NODE_ENV: 'production', DATABASE_URL: 'postgres://db', SMTP_URL: 'smtp://mail' }])(
    'is off with %o',
    (variables) => {
      expect(mayUseStandIn(readSettings(variables), { headers: { host: '127.0.0.1' } } as never)).toBe(false);
    },
  );
});

test('signing out revokes that token and closes its socket, and leaves other devices alone', async () => {
  const phone = await signUp(server);
  const laptop = await signUp(server, { email: phone.email });
  const closed = nextEvent(await phone.connect(), 'disconnect');
  await dataOf(phone.post('/auth/sign-out'));

  expect(await closed).toBe('io server disconnect');
  await expect(phone.connect()).rejects.toThrow('Sign in to continue.');
  expect([(await phone.get('/me')).status, (await laptop.get('/me')).status]).toEqual([401, 200]);
});

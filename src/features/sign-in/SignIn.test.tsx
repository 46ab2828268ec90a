import { screen } from '@testing-library/react-native';

import { secrets } from '@/storage/secrets';
import { fakeApi, ok, refusal } from '@/testing/fakeApi';
import { ME } from '@/testing/fixtures/account';
import { fill, openApp, pass, press } from '@/testing/openApp';

const NEEDS_BIRTH_DATE = refusal(422, 'birth_date_required', 'Enter your birth date.');

async function askForCode(link = '/') {
  const app = await openApp(link, { signedIn: false });
  await press('Continue with e-mail');
  await fill('E-mail', ' ana@example.com ');
  await press('Send code');
  return app;
}

async function enterBirthDate(day, month, year) {
  await fill('Day', day);
  await fill('Month', month);
  await fill('Year', year);
  await press('Continue');
}

test('a member signs in and arrives at the link they came by', async () => {
  const app = await askForCode('/me?from=mail');
  await fill('Code', '123 456');

  expect(app.getPathnameWithParams()).toBe('/me?from=mail');
  expect(fakeApi.callsTo('POST /auth/otp/verify')).toMatchObject([
    { body: { email: 'ana@example.com', code: '123456' } },
  ]);
  expect(await secrets.read('local-plans.session')).toContain('new-token');
});

test('a slow server times out after 15 seconds with Try again', async () => {
  fakeApi.reply({ 'POST /auth/otp/request': 'silence' });
  await askForCode();
  await pass(14_900);
  expect(screen.getByRole('button', { name: 'Send code' })).toBeBusy();

  await pass(200);
  expect(screen.getByText(/took too long/)).toBeOnTheScreen();
  expect(screen.queryByText(/Reconnecting/)).toBeNull();

  fakeApi.reply({ 'POST /auth/otp/request': ok({ stand_in_code: '000000' }) });
  await press('Try again');
  expect(screen.getByText(/the code is 000000/)).toBeOnTheScreen();
});

test('an unreachable server shows the banner until it is back', async () => {
  fakeApi.reply({ 'POST /auth/otp/request': 'unreachable', 'GET /health': 'unreachable' });
  await askForCode();
  await pass(10_000);
  expect(screen.getByText(/Reconnecting/)).toBeOnTheScreen();

  fakeApi.reply({ 'GET /health': ok() });
  await pass(3000);
  expect(screen.queryByText(/Reconnecting/)).toBeNull();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(/ana@example.com/);
});

test('a wrong code is refused inline, and a new one can be asked for after the countdown', async () => {
  fakeApi.reply({ 'POST /auth/otp/verify': refusal(422, 'wrong_code', 'That code is wrong.') });
  await askForCode();
  await fill('Code', '111111');
  expect(screen.getByText('That code is wrong.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();

  await pass(31_000);
  await press('Send a new code');
  expect(fakeApi.callsTo('POST /auth/otp/request')).toHaveLength(2);
});

test('a new member gives a real birth date, with the same code, and starts onboarding', async () => {
  fakeApi.reply({
    'POST /auth/otp/verify': ({ body }) => (body.birth_date ? ok({ token: 't', user: ME }) : NEEDS_BIRTH_DATE),
    'GET /me': ok({ ...ME, complete: false }),
  });
  const app = await askForCode();
  await fill('Code', '123456');
  await enterBirthDate('31', '4', '1994');
  expect(screen.getByText(/doesn’t exist/)).toBeOnTheScreen();

  await enterBirthDate('3', '8', '1994');
  expect(fakeApi.callsTo('POST /auth/otp/verify')[1].body).toMatchObject({ code: '123456', birth_date: '1994-08-03' });
  expect(app.getPathname()).toBe('/onboarding');
});

test('someone under 18 is refused and gets no session', async () => {
  fakeApi.reply({
    'POST /auth/otp/verify': ({ body }) =>
      body.birth_date ? refusal(403, 'under_age', 'Adults only.') : NEEDS_BIRTH_DATE,
  });
  await askForCode();
  await fill('Code', '123456');
  await enterBirthDate('1', '1', String(new Date().getFullYear() - 17));

  expect(screen.getByText(/for adults, 18 and over/)).toBeOnTheScreen();
  expect(await secrets.read('local-plans.session')).toBeNull();
});

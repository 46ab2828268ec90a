import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { queryClient } from '@/api/queryClient';
import { beginSession, useSession } from '@/auth/session';
import { secrets } from '@/storage/secrets';
import { fakeApi, ok, refusal } from '@/testing/fakeApi';
import { ME } from '@/testing/fixtures/account';
import { openApp, pass, press } from '@/testing/openApp';

async function visitThenQuit() {
  const app = await openApp('/me');
  await pass(2000);
  app.unmount();
  const saved = await AsyncStorage.getItem('local-plans.queries');
  queryClient.clear();
  await pass(2000);
  await AsyncStorage.setItem('local-plans.queries', saved);
  useSession.setState(useSession.getInitialState());
}

test('an unfinished profile goes to onboarding', async () => {
  fakeApi.reply({ 'GET /me': ok({ ...ME, complete: false }) });
  expect((await openApp('/me')).getPathname()).toBe('/onboarding');
});

test('a profile finished on another device skips onboarding', async () => {
  fakeApi.reply({ 'GET /me': ok({ ...ME, complete: false }) });
  await visitThenQuit();
  fakeApi.reply({ 'GET /me': ok(ME) });
  expect((await openApp('/me')).getPathname()).toBe('/me');
});

test('a visitor can’t open onboarding', async () => {
  expect((await openApp('/onboarding', { signedIn: false })).getPathname()).toBe('/welcome');
});

test('a revoked token signs out', async () => {
  fakeApi.reply({ 'GET /me': refusal(401, 'signed_out', 'Sign in again.') });
  expect((await openApp('/me')).getPathname()).toBe('/welcome');
  expect(await secrets.read('local-plans.session')).toBeNull();
});

test('the app starts offline from what it saved', async () => {
  await visitThenQuit();
  fakeApi.reply({ 'GET /me': 'unreachable' });
  await openApp('/me');

  expect(screen.getByText('Ana, 32')).toBeOnTheScreen();
  expect(screen.getByText(/Reconnecting/)).toBeOnTheScreen();
});

test('another account gets nothing of what was saved', async () => {
  await visitThenQuit();
  await act(() => beginSession({ token: 'other', userId: 'someone-else' }));
  expect(queryClient.getQueryData(['me'])).toBeUndefined();
});

test('signing out tells the server and leaves nothing on the device', async () => {
  const app = await openApp('/settings');
  await press(/Sign out/);
  fireEvent.press(screen.getByLabelText('Sign out'));
  await pass(2000);

  expect(app.getPathname()).toBe('/welcome');
  expect(fakeApi.callsTo('POST /auth/sign-out')).toMatchObject([{ token: 'token' }]);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(await secrets.read('local-plans.session')).toBeNull();
  expect(useSession.getState().destination).toBeNull();
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { secrets } from '@/storage/secrets';

import { ME } from './fixtures/account';

/** Moves the fake clock on, and lets every reply and render that is due finish. */
export async function pass(ms = 0) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
  for (let turn = 0; turn < 5; turn += 1) await act(() => jest.advanceTimersByTimeAsync(1));
}

/** Starts the whole app at a link, against `fakeApi`. */
export async function openApp(initialUrl: string, { signedIn = true } = {}) {
  if (signedIn) await secrets.write('local-plans.session', JSON.stringify({ token: 'token', userId: ME.id }));
  const app = renderRouter('./app', { initialUrl });
  await pass();
  return app;
}

export async function press(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await pass();
}

export async function fill(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await pass();
}

import { screen } from '@testing-library/react-native';

import { fakeApi, ok, refusal } from '@/testing/fakeApi';
import { openApp, pass, press } from '@/testing/openApp';

test('a failed decision keeps the item, and a second try clears it', async () => {
  fakeApi.reply({ 'POST /staff/reports/:id/hide': refusal(503, 'not_ready', 'Try again soon.') });
  await openApp('/staff');
  await pass(500);
  await press('Hide');
  expect(screen.getByText('Try again soon.')).toBeOnTheScreen();
  expect(screen.getByText('You will regret this')).toBeOnTheScreen();

  fakeApi.reply({ 'POST /staff/reports/:id/hide': ok(null) });
  await press('Hide');
  expect(screen.getByText('Nothing is waiting')).toBeOnTheScreen();
});

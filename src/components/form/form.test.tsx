import { act, renderHook, screen } from '@testing-library/react-native';
import { router, Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { useForm } from 'react-hook-form';

import { RequestFailure } from '@/api/failure';
import { pass, press } from '@/testing/openApp';

import { Overlays } from '../overlay/Overlays';
import { Screen } from '../Screen';
import { showFailure } from './Form';
import { useDiscardGuard } from './useDiscardGuard';

test('a refusal lands on its fields, and the rest on the form', () => {
  const { result } = renderHook(() => useForm({ defaultValues: { title: '', area: '' } }));
  const details = { title: 'Too long.', place_id: 'Unknown area.', photo_id: 'Unknown photo.' };
  const failure = new RequestFailure(422, { code: 'invalid', message: 'Too long.', details });
  act(() => showFailure(result.current, failure, { place_id: 'area' }));

  const messages = ['title', 'area', 'root'].map((name) => result.current.getFieldState(name).error?.message);
  expect(messages).toEqual(['Too long.', 'Unknown area.', 'Unknown photo.']);
});

test('a form opened by a link asks before it is left, and then leaves', async () => {
  function Draft() {
    useDiscardGuard(true);
    return <Screen />;
  }
  const routes = {
    _layout: () => (
      <>
        <Stack />
        <Overlays />
      </>
    ),
    index: () => null,
    '(member)/_layout': () => <Stack />,
    '(member)/draft': Draft,
  };
  const app = renderRouter(routes, { initialUrl: '/draft' });
  await pass();
  expect(router.canGoBack()).toBe(false);

  await press('Back');
  await press('Keep editing');
  expect(app.getPathname()).toBe('/draft');

  await press('Back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  await press('Discard');
  expect(app.getPathname()).toBe('/');
});

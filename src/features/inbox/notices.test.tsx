import notifee from '@notifee/react-native';
import { act, screen } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';

import { liveEvents } from '@/realtime/events';
import { fakeApi, ok } from '@/testing/fakeApi';
import { openApp, pass } from '@/testing/openApp';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  AuthorizationStatus: { NOT_DETERMINED: -1, DENIED: 0, AUTHORIZED: 1 },
  EventType: { DISMISSED: 0, PRESS: 1 },
  AndroidImportance: { HIGH: 4 },
  default: {
    getNotificationSettings: jest.fn(),
    createChannel: async ({ id }) => id,
    displayNotification: jest.fn(),
    getInitialNotification: async () => null,
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: () => () => {},
  },
}));

const NOTICE = {
  id: 'n1',
  kind: 'plan_requested',
  topic: 'plans',
  text: '<b>Bo</b> asked to join.',
  link: '/my-plans',
};

async function arrives(event, payload, appState = 'background') {
  AppState.currentState = appState;
  act(() => void liveEvents.emit(event, payload));
  await pass();
}

beforeEach(() => {
  jest.clearAllMocks();
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus: 1 });
});

test('in the background a notice shows on the device as plain text, and a tap opens its link', async () => {
  const app = await openApp('/me');
  await arrives('notice:new', NOTICE);
  const [notification] = notifee.displayNotification.mock.lastCall;
  expect(notification.body).toBe(Platform.OS === 'android' ? '&lt;b>Bo&lt;/b> asked to join.' : NOTICE.text);

  await act(() => notifee.onBackgroundEvent.mock.lastCall[0]({ type: 1, detail: { notification } }));
  expect(app.getPathname()).toBe('/my-plans');
});

test('in the foreground it is a toast', async () => {
  await openApp('/me');
  await arrives('notice:new', NOTICE, 'active');
  expect(screen.getByText(NOTICE.text)).toBeOnTheScreen();
  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test.each([
  ['permission is denied', () => notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus: 0 })],
  ['the native module fails', () => notifee.getNotificationSettings.mockRejectedValue(new Error('Not found'))],
  ['its switch is off', () => fakeApi.reply({ 'GET /me/notifications': ok({ plans: false }) })],
])('only the inbox has it when %s', async (_, arrange) => {
  arrange();
  await openApp('/inbox');
  const fetched = fakeApi.callsTo('GET /inbox').length;
  await arrives('notice:new', NOTICE);
  expect(notifee.displayNotification).not.toHaveBeenCalled();
  expect(fakeApi.callsTo('GET /inbox').length).toBeGreaterThan(fetched);
});

test('a message shows who wrote, and not what', async () => {
  await openApp('/me');
  const sender = { id: 'bo', display_name: 'Bo' };
  await arrives('message:new', {
    id: 'm1',
    conversation_id: 'c1',
    client_id: 'x',
    seq: 1,
    sender,
    body: 'At the pier',
  });
  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    title: 'Bo',
    body: 'Sent you a message',
    data: { link: '/chats/c1' },
  });
});

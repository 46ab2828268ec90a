import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { endSession } from '@/auth/session';
import { liveEvents } from '@/realtime/events';
import { connectedSocket } from '@/realtime/socket';
import { fakeApi } from '@/testing/fakeApi';
import { ME } from '@/testing/fixtures/account';
import { CHAT, chatMessage, messagePage } from '@/testing/fixtures/chat';
import { fill, openApp, pass, press } from '@/testing/openApp';

import { RESEND_MS } from './courier';
import { useOutbox } from './outbox';

jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes) => jest.requireActual('node:crypto').randomFillSync(bytes),
}));

const THREAD = `/chats/${CHAT.id}`;
const MINE = { ...chatMessage(0).sender, id: ME.id };
let sent;

beforeEach(() => {
  sent = [];
  (connectedSocket as jest.Mock).mockReturnValue({ emit: (_event, message) => sent.push(message) });
});

async function serverSays(event, payload?) {
  act(() => void liveEvents.emit(event, payload));
  await pass();
}

async function write(text) {
  await fill('Message', text);
  await press('Send');
}

const bubbles = () =>
  screen
    .queryAllByTestId('message-body')
    .map(({ props }) => props.children)
    .reverse();

test('a message is resent under its id until it is acked, and the next waits its turn', async () => {
  await openApp(THREAD);
  await write('First');
  await write('Second');
  await serverSays('message:refused', { client_id: sent[0].client_id, message: 'Slow down.', resend: true });
  await pass(RESEND_MS);
  await serverSays('connect');
  expect(sent).toEqual([sent[0], sent[0], sent[0]]);
  expect(screen.getAllByText('Sending…')).toHaveLength(2);

  await serverSays('message:ack', chatMessage(2, { client_id: sent[0].client_id }));
  await serverSays('message:new', chatMessage(2, { ...sent[0], sender: MINE }));
  await serverSays('message:ack', chatMessage(3, { client_id: sent[3].client_id, moderation: 'flagged' }));
  expect(bubbles()).toEqual(['Message 1', 'First', 'Second']);
  expect(screen.queryByText('Sending…')).toBeNull();
  expect(screen.getByText('Held for review')).toBeOnTheScreen();
});

test('a refused message lets the next one go, and can be retried or edited', async () => {
  await openApp(THREAD);
  await write('First');
  await write('Second');
  const refusal = { client_id: sent[0].client_id, message: 'Not now.', resend: false };
  await serverSays('message:refused', refusal);
  expect(screen.getByText('Not sent · Not now.')).toBeOnTheScreen();
  await serverSays('message:ack', chatMessage(2, { client_id: sent[1].client_id }));

  await press('Retry');
  expect(sent[2]).toEqual(sent[0]);
  await serverSays('message:refused', refusal);
  await press('Edit');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('First');
  expect(bubbles()).toEqual(['Message 1', 'Second']);
});

test('a gap in the numbers is fetched, and a screen reader can open a message’s menu', async () => {
  await openApp(THREAD);
  const deleted = { ...MINE, id: null, display_name: 'Deleted user' };
  fakeApi.reply({
    'GET /conversations/:id/messages': messagePage([chatMessage(2, { sender: deleted }), chatMessage(4)]),
  });
  await serverSays('message:new', chatMessage(4));
  expect(fakeApi.callsTo(`GET /conversations/${CHAT.id}/messages`).at(-1).params).toEqual({ after_seq: 1 });
  expect(bubbles()).toEqual(['Message 1', 'Message 2', 'Message 4']);
  expect(screen.getByText('Deleted user')).toBeOnTheScreen();

  fireEvent(screen.getByLabelText('Ben: Message 4'), 'accessibilityAction', {
    nativeEvent: { actionName: 'activate' },
  });
  await pass();
  expect(screen.getByRole('button', { name: 'View profile' })).toBeOnTheScreen();
});

test('a queue stored in format 1 is sent for its own account only, and sign-out wipes it', async () => {
  const stored = { conversation_id: CHAT.id, client_id: 'kept', body: 'Hello' };
  const queue = [
    { ...stored, client_id: 'foreign', sender_id: 'someone-else', chat_title: CHAT.title },
    { ...stored, sender_id: ME.id, chat_title: CHAT.title },
  ];
  await AsyncStorage.setItem('local-plans.outbox', JSON.stringify({ version: 1, state: { queue } }));
  await useOutbox.persist.rehydrate();
  await openApp('/discover');
  expect(sent).toEqual([stored]);

  await act(endSession);
  expect(useOutbox.getState().queue).toEqual([]);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

import { act, screen } from '@testing-library/react-native';

import { liveEvents } from '@/realtime/events';
import { fakeApi, ok, refusal } from '@/testing/fakeApi';
import { READING } from '@/testing/fixtures/readings';
import { openApp, pass, press } from '@/testing/openApp';

const LINK = `/readings/${READING.id}`;
const serve = (change = {}) => fakeApi.reply({ 'GET /readings/:id': ok({ ...READING, ...change }) });

async function announceReady() {
  act(() => void liveEvents.emit('reading:ready', { id: READING.id }));
  await pass();
}

test('a score opens its reasons, counted from 50', async () => {
  await openApp(LINK);
  expect(screen.getByLabelText('Overall score 54 out of 100')).toBeOnTheScreen();
  expect(screen.getByText('Your Leo laugh carries across a room.')).toBeOnTheScreen();

  await press('Spark, 46 out of 100');
  for (const text of ['50', 'A reason for attraction.', '−4', 'Open Your signs'])
    expect(screen.getByText(text)).toBeOnTheScreen();

  await press('Next score');
  expect(screen.getByText('+16')).toBeOnTheScreen();
  expect(screen.queryByText('Open Your signs')).toBeNull();
});

test('the romantic voice keeps the names attraction and intimacy', async () => {
  serve({ voice: 'romantic' });
  await openApp(LINK);
  expect(screen.getByLabelText('Attraction, 46 out of 100')).toBeOnTheScreen();
  expect(screen.getByLabelText('Intimacy, 58 out of 100')).toBeOnTheScreen();
});

test('with no socket, a brewing reading is asked for every five seconds until it is ready', async () => {
  serve({ status: 'queued' });
  await openApp(LINK);
  serve();
  await pass(4000);
  expect(screen.getByText('Brewing…')).toBeOnTheScreen();
  await pass(1000);
  expect(screen.getByText(READING.headline)).toBeOnTheScreen();
  await pass(11_000);
  expect(fakeApi.callsTo(`GET ${LINK}`)).toHaveLength(2);
});

test('the socket ends the wait at once, and brings a rewritten playbook', async () => {
  serve({ status: 'queued' });
  await openApp(LINK);
  serve();
  await announceReady();
  expect(screen.getByText(READING.headline)).toBeOnTheScreen();

  serve({ playbook: [{ key: 'before', title: 'Before you go', text: 'Book a table.' }] });
  await announceReady();
  expect(screen.getByText('Book a table.')).toBeOnTheScreen();
});

test('a reading that the server now hides is no longer shown', async () => {
  await openApp(LINK);
  fakeApi.reply({ 'GET /readings/:id': refusal(404, 'not_found', 'That reading is gone.') });
  await announceReady();
  expect(screen.getByText('That reading is gone.')).toBeOnTheScreen();
  expect(screen.queryByText(READING.headline)).toBeNull();
});

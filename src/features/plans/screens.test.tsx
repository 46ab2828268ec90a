import { screen } from '@testing-library/react-native';

import { fakeApi, ok } from '@/testing/fakeApi';
import { HOSTED_PLAN, OPEN_PLAN } from '@/testing/fixtures/plans';
import { fill, openApp, pass, press } from '@/testing/openApp';

test.each([
  [{ starts_at: '2020-01-01T10:00:00Z' }, 'This plan has already started.'],
  [{ starts_at: '2020-01-01T10:00:00Z', ends_at: '2020-01-01T11:00:00Z' }, 'This plan is over.'],
  [{ status: 'cancelled' }, 'This plan was cancelled.'],
])('Request is disabled, with the reason, for %j', async (change, reason) => {
  fakeApi.reply({ 'GET /plans/:id': ok({ ...OPEN_PLAN, ...change }) });
  await openApp(`/plans/${OPEN_PLAN.id}`);
  expect(screen.getByText(reason)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Request to join' })).toBeDisabled();
});

test('publishing again after a time-out makes one plan, with what was typed since', async () => {
  fakeApi.reply({ 'POST /plans': 'silence' });
  const app = await openApp('/plans/new?title=Coffee&category=coffee');
  await fill('Venue or address', 'The kiosk');
  await press('Publish');
  await pass(15_000);

  fakeApi.reply({ 'POST /plans': ok(HOSTED_PLAN), 'PATCH /plans/:id': ok(HOSTED_PLAN) });
  await fill('Venue or address', 'The other kiosk');
  await press('Publish');

  const [first, second] = fakeApi.callsTo('POST /plans');
  expect(first.body.client_id).toMatch(/^[\da-f-]{36}$/);
  expect(second.body.client_id).toBe(first.body.client_id);
  expect(fakeApi.callsTo(`PATCH /plans/${HOSTED_PLAN.id}`)[0].body.place_name).toBe('The other kiosk');
  expect(app.getPathname()).toBe(`/plans/${HOSTED_PLAN.id}`);
});

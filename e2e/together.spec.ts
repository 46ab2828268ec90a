import { closePair, togetherPair } from '../backend/src/testing/together';
import { expect, test } from './support';
import { press, textbox } from './support/sign-up';

test('a request shows in Connections, and the two then share a forecast that either can pause or end', async ({
  server,
  openAs,
}) => {
  const { ana, bo } = await closePair(server);
  const [asker, asked] = [await openAs(ana, '/app/me'), await openAs(bo, '/app/connections')];
  await press(asker, 'Together');
  await press(asker, 'Ask Bo');
  await press(asked, 'Accept');
  const forecast = asker.getByText('Today, for the two of you');
  await expect(forecast).toBeVisible();

  await asked.goto('/app/together');
  await press(asked, 'Pause');
  await expect(asker.getByText('Bo paused Together, and can resume it.')).toBeVisible();
  await expect(forecast.or(asker.getByRole('button', { name: 'Resume' }))).toBeHidden();
  await press(asked, 'Resume');
  await expect(forecast).toBeVisible();

  await press(asker, 'End Together');
  await asker.getByRole('dialog').getByRole('button', { name: 'End Together' }).click();
  await expect(asked.getByRole('button', { name: 'Ask Ana' })).toBeVisible();
});

test('one proposes a plan for two, the other accepts, and it gets a reading', async ({ server, openAs }) => {
  const { ana, bo } = await togetherPair(server);
  const [host, partner] = [await openAs(ana, '/app/together'), await openAs(bo, '/app/together')];
  await press(host, 'Propose a plan');
  await textbox(host, 'Title').fill('Picnic for two');
  await host.getByRole('radio', { name: 'Outdoors' }).click();
  await textbox(host, 'Venue or address').fill('Under the big fig tree');
  await press(host, 'Propose');

  await partner.getByRole('button', { name: /Picnic for two/ }).click();
  await press(partner, 'Accept');
  await expect(partner.getByText('Under the big fig tree')).toBeVisible();
  await expect(partner.getByText('Cosmic Tea with Ana')).toBeVisible();
});

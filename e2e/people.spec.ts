import { dataOf, expect, newMember, test } from './support';
import { button, expectBubbles } from './support/chat';

test('People lists the verified first, filters, and opens a profile', async ({ server, openAs }) => {
  await newMember(server, { display_name: 'Bo', intent: 'friends' });
  const cy = await newMember(server, { display_name: 'Cy' });
  await server.ownerSql(`update profiles set verification = 'verified' where user_id = '${cy.id}'`);
  const page = await openAs(await newMember(server));
  await page.getByRole('tab', { name: 'People' }).click();

  await expect(page.getByText(/^(Bo|Cy), \d+$/)).toHaveText([/Cy/, /Bo/]);
  await expect(page.getByText('Not verified yet')).toBeVisible();
  await page.getByText('Verified only').click();
  await expect(page.getByText(/^(Bo|Cy), \d+$/)).toHaveText([/Cy/]);
  await page.getByText(/^Cy, \d+$/).click();
  await expect(page.getByText('A long walk and a late lunch.')).toBeVisible();
});

test('Discover has communities too', async ({ server, openAs }) => {
  const owner = await newMember(server);
  await dataOf(
    owner.post('/communities', {
      name: 'River runners',
      type: 'habit',
      join_mode: 'open',
      description: 'Tuesdays',
      city_id: 2267057,
    }),
  );
  const page = await openAs(await newMember(server));
  await page.getByRole('tab', { name: 'Communities' }).click();
  await page.getByText('River runners').click();
  await expect(button(page, 'Join')).toBeVisible();
});

test('a request needs a context, and once accepted its message opens the chat', async ({ server, openAs }) => {
  const [ana, bo] = [
    await newMember(server, { display_name: 'Ana' }),
    await newMember(server, { display_name: 'Bo', intent: 'friends' }),
  ];
  const asker = await openAs(ana, `/app/people/${bo.id}`);
  const asked = await openAs(bo, '/app/connections');
  await button(asker, 'Connect').click();
  await expect(asker.getByRole('radio', { name: 'Romantic' })).toBeDisabled();
  await button(asker, 'Send request').click();
  await expect(asker.getByText('Write a message.')).toBeVisible();
  await asker.getByLabel('Your message').fill('Which jazz bar?');
  await button(asker, 'Send request').click();

  await button(asked, 'Accept Ana').click();
  await button(asker, 'Message Bo').click();
  await expectBubbles(asker, ['Which jazz bar?']);
});

test('a decline is not announced, and a connection can be removed', async ({ server, openAs }) => {
  const [ana, bo] = [await newMember(server, { display_name: 'Ana' }), await newMember(server, { display_name: 'Bo' })];
  await dataOf(
    ana.post('/connections', { to_id: bo.id, kind: 'romantic', context_type: 'interest', context_ref: 'jazz' }),
  );
  const page = await openAs(bo, '/app/connections');
  await expect(page.getByText('In common: Jazz')).toBeVisible();
  await button(page, 'Decline Ana').click();
  await expect(page.getByText('No requests waiting')).toBeVisible();
  expect(await dataOf(ana.get('/connections'))).toMatchObject([{ status: 'pending' }]);

  await page.getByRole('tab', { name: 'Declined' }).click();
  await button(page, 'Accept Ana').click();
  await expect(page.getByText('Nothing declined')).toBeVisible();
  await page.goto(`/app/people/${ana.id}`);
  await button(page, 'More options').click();
  await page.getByText('Remove connection').click();
  await button(page, 'Remove connection').click();
  await expect(button(page, 'Connect')).toBeVisible();
});

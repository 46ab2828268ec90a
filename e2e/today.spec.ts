import type { Page } from '@playwright/test';

import { connectMembers, dataOf, expect, newMember, newPlan, test } from './support';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

async function ask(page: Page, prompt: string) {
  await page.getByRole('textbox', { name: /What would you like/ }).fill(prompt);
  await page.getByRole('button', { name: /Write a draft|Try another/ }).click();
}

async function connectedPair(server) {
  const [ana, ben] = [await newMember(server, { display_name: 'Ana' }), await newMember(server)];
  const { conversation_id } = await connectMembers(ana, ben);
  const messages = () => dataOf(ana.get(`/conversations/${conversation_id}/messages`));
  return { ben, path: `/app/chats/${conversation_id}`, messages };
}

test('check 10: the 21st draft of the day is refused, and help is still given', async ({ server, openAs }) => {
  const member = await newMember(server);
  server.setClock('2030-05-10T12:00Z');
  for (let made = 0; made < 20; made++) await dataOf(member.post('/assistant/draft', { kind: 'plan', prompt: 'tea' }));
  const page = await openAs(member, '/app/today');
  await ask(page, 'coffee tomorrow');
  await expect(page.getByText('Daily draft limit reached')).toBeInViewport();
  await expect(field(page, 'What would you like to do?')).toHaveValue('coffee tomorrow');

  await ask(page, 'someone is following me');
  await expect(page.getByText(/call your emergency number/)).toBeInViewport();
  await expect(button(page, 'Use')).toHaveCount(0);
});

test('Today shows the forecast, and a next step that keeps up with a cancellation', async ({ server, openAs }) => {
  const [host, member] = [await newMember(server), await newMember(server)];
  const plan = await newPlan(host, { title: 'Riverside 5k', category: 'sport' });
  const page = await openAs(member, '/app/discover');
  await page.getByRole('tab', { name: 'Today' }).click();
  const { forecast, disclaimer } = await dataOf(member.get('/cast/today'));
  await expect(page.getByText(forecast)).toBeVisible();
  await expect(page.getByText(disclaimer)).toBeVisible();

  await button(page, 'See the plan').click();
  await expect(page).toHaveURL(new RegExp(plan.id));
  await dataOf(host.post(`/plans/${plan.id}/cancel`));
  await button(page, 'Back').click();
  await button(page, 'Start this plan').click();
  await expect(field(page, 'Title')).toHaveValue(/run|film|jazz/);
});

test('a plan is drafted, discarded, drafted again, edited and taken to the form', async ({ server, openAs }) => {
  const page = await openAs(await newMember(server), '/app/today');
  await ask(page, ' ');
  await expect(page.getByText('Your request is required.')).toBeVisible();
  await ask(page, 'qwerty');
  await expect(page.getByText(/I can draft a plan from an activity/)).toBeVisible();
  await button(page, 'Discard').click();
  await expect(button(page, 'Use')).toHaveCount(0);

  await ask(page, 'a hike with friends on Saturday morning');
  await expect(page.getByText('18 drafts left today')).toBeInViewport();
  await button(page, 'Edit').click();
  await field(page, 'Title').fill('100% hills & views');
  await button(page, 'Try another').click();
  await page.getByRole('dialog').getByRole('button', { name: /keep/i }).click();
  await button(page, 'Use').click();
  await expect(page).toHaveURL(/plans\/new/);
  await expect(field(page, 'Title')).toHaveValue('100% hills & views');
  await expect(page.getByRole('radio', { name: 'Outdoors' })).toBeChecked();
  expect(await server.ownerSql('select from plans')).toEqual([]);
});

test('Draft fills the plan form, after asking about what was typed', async ({ server, openAs }) => {
  const page = await openAs(await newMember(server), '/app/plans/new');
  await field(page, 'Title').fill('My own idea');
  await button(page, 'Draft').click();
  await ask(page, 'chess tomorrow at 6.30pm');
  await button(page, 'Use').click();
  await button(page, 'Replace').click();
  await expect(field(page, 'Title')).toHaveValue(/game of chess/);
  await expect(page.locator('input[type=time]').first()).toHaveValue('18:30');
  await expect(page.locator('input[type=time]').last()).toHaveValue('20:00');
  expect(await server.ownerSql('select from plans')).toEqual([]);
});

test('a draft in a chat joins what was typed, unsent', async ({ server, openAs }) => {
  const { ben, path, messages } = await connectedPair(server);
  const page = await openAs(ben, path);
  await field(page, 'Message').fill('Good news!');
  await button(page, 'Ask the assistant').click();
  await ask(page, 'invite her for coffee on Sunday');
  await button(page, 'Use').click();
  await expect(field(page, 'Message')).toHaveValue(/^Good news!\nHi Ana\. .*a coffee on Sunday/);
  expect(await messages()).toHaveLength(1);
});

test('a message drafted on Today goes to the chosen chat’s composer, unsent', async ({ server, openAs }) => {
  const { ben, messages } = await connectedPair(server);
  const page = await openAs(ben, '/app/today');
  await page.getByText('A message', { exact: true }).click();
  await button(page, 'Say thanks').click();
  await button(page, 'Write a draft').click();
  await button(page, 'Use').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Ana' }).click();
  await expect(field(page, 'Message')).toHaveValue(/thank you/i);
  expect(await messages()).toHaveLength(1);
});

import { liftSuspension, suspendMember } from '../backend/src/modules/account/account.service';
import { answerTicket } from '../backend/src/modules/support/support.service';
import { dataOf, expect, newMember, signUp, test } from './support';

test('check 12: a member who deletes their account is signed out and gone for others', async ({ server, openAs }) => {
  const [leaver, other] = [await newMember(server, { display_name: 'Marisol' }), await newMember(server)];
  const onlooker = await openAs(other, `/app/people/${leaver.id}`);
  await expect(onlooker.getByText('Marisol').first()).toBeVisible();

  const page = await openAs(leaver, '/app/settings');
  await page.getByRole('button', { name: 'Request data deletion' }).click();
  await expect(page.getByText('Your messages stay')).toBeVisible();
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page).toHaveURL(/welcome/);

  await onlooker.reload();
  await expect(onlooker.getByText('This profile is not available.')).toBeVisible();
  expect(await dataOf(other.get('/discover/people'))).toEqual([]);
});

test('a member writes to support, reads the answer and replies', async ({ server, openAs }) => {
  const [member, staff] = [await newMember(server), await signUp(server, { email: 'staff@example.com' })];
  const page = await openAs(member, '/app/settings');
  await page.getByRole('button', { name: 'Support' }).click();
  await page.getByRole('button', { name: 'Write to support' }).click();
  await page.getByRole('textbox', { name: 'Subject' }).fill('My birth date is wrong');
  await page.getByRole('textbox', { name: 'Message' }).fill('I typed August, but it is June.');
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByText('We have your message.')).toBeVisible();

  const [ticket] = await dataOf(member.get('/support/tickets'));
  await answerTicket(server.ctx, ticket.id, staff.id, 'It now says June.');
  await page.goto('/app/inbox');
  await page.getByText('Support answered your message.').click();
  await expect(page.getByText('It now says June.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Your reply' }).fill('Thank you!');
  await page.getByRole('button', { name: 'Send reply' }).click();
  await expect(page.getByText('Open', { exact: true })).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Your reply' })).toBeEmpty();
});

test('a suspended member sees why and reaches support, until it is lifted', async ({ server, openAs }) => {
  const member = await newMember(server);
  await suspendMember(server.ctx, member.id, 'Asking members for money.');
  const page = await openAs(await signUp(server, { email: member.email }), '/app/chats');
  await expect(page.getByText('Asking members for money.')).toBeVisible();
  await page.getByRole('button', { name: 'Contact support' }).click();
  await expect(page.getByText('How can we help?')).toBeVisible();

  await liftSuspension(server.ctx, member.id);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('tab', { name: 'Discover' })).toBeVisible();
});

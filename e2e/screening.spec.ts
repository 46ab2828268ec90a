import { confirmGuest } from '../backend/src/testing/scenes';
import { dataOf, expect, newMember, newPlan, test } from './support';

test('a host sees a held title marked, and a guest sees it only once it is mended', async ({ server, openAs }) => {
  const [host, guest] = [await newMember(server), await newMember(server)];
  const { id } = await newPlan(host);
  await confirmGuest(host, guest, id);
  await dataOf(host.patch(`/plans/${id}`, { title: 'Double your money' }));

  const hostPage = await openAs(host, `/app/plans/${id}`);
  await expect(hostPage.getByText('Double your money')).toBeVisible();
  await expect(hostPage.getByText(/^Held for review: your title/)).toBeVisible();
  const guestPage = await openAs(guest, `/app/plans/${id}`);
  await expect(guestPage.getByText('Held for review', { exact: true })).toBeVisible();
  await expect(guestPage.getByText('Double your money')).toHaveCount(0);

  await hostPage.getByRole('button', { name: /^Edit/ }).click();
  await hostPage.getByRole('textbox', { name: /title/i }).fill('Double espresso');
  await hostPage.getByRole('button', { name: /^Save/ }).click();
  await expect(hostPage).toHaveURL(new RegExp(`/plans/${id}$`));
  await expect(hostPage.getByText(/^Held for review/)).toHaveCount(0);
  await guestPage.reload();
  await expect(guestPage.getByText('Double espresso')).toBeVisible();
});

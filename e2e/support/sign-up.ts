import type { Page } from '@playwright/test';

import { expect, plainPhoto } from '.';

export function press(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function textbox(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export async function signInAsNew(page: Page, email: string, birthDate: string) {
  const [year, month, day] = birthDate.split('-');
  await page.goto('/app');
  await press(page, 'Continue with e-mail');
  await textbox(page, 'E-mail').fill(email);
  await press(page, 'Send code');
  await textbox(page, 'Code').fill('000000');
  await textbox(page, 'Day').fill(day);
  await textbox(page, 'Month').fill(month);
  await textbox(page, 'Year').fill(year);
  await press(page, 'Continue');
}

export async function continueTo(page: Page, step: number) {
  await press(page, 'Continue');
  await expect(page.getByText(`Step ${step} of 6`)).toBeVisible();
}

export async function choosePlace(page: Page, field: string, name: string) {
  await textbox(page, field).fill(name);
  await page.getByRole('button', { name }).first().click();
}

export async function pickFiles(page: Page, ...contents: Buffer[]) {
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Add photos');
  await (await chooser).setFiles(contents.map((buffer, at) => ({ name: `${at}.jpg`, mimeType: 'image/jpeg', buffer })));
}

/** From the welcome screen to Discover, as a member in Lisbon who skips all that is optional. */
export async function signUpThroughScreens(page: Page, name: string, birthDate: string) {
  await signInAsNew(page, `${name}@example.com`, birthDate);
  await textbox(page, 'Name').fill(name);
  for (const step of [2, 3, 4]) await continueTo(page, step);
  await choosePlace(page, 'City', 'Lisbon');
  await continueTo(page, 5);
  await page.getByRole('radio', { name: 'Friends' }).click();
  for (const interest of ['Hiking', 'Coffee', 'Jazz']) await page.getByRole('checkbox', { name: interest }).click();
  await continueTo(page, 6);
  await pickFiles(page, await plainPhoto());
  await expect(page.getByRole('button', { name: /^Photo 1/ })).toBeEnabled();
  await textbox(page, 'Your answer').fill('A long walk and a late lunch.');
  await press(page, 'Finish');
  await press(page, 'Skip for now');
  await expect(page).toHaveURL(/\/app\/discover$/);
}

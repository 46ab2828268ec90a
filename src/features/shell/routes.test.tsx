import { readdirSync } from 'node:fs';

import { screen } from '@testing-library/react-native';

import { commonStrings } from '@/i18n/en/common';
import { fakeApi, ok } from '@/testing/fakeApi';
import { ME } from '@/testing/fixtures/account';
import { openApp } from '@/testing/openApp';

const FOR_VISITORS = ['/welcome', '/sign-in'];
const FORWARDS = { '/': '/discover', '/create': '/plans/new' };

const linkTo = (file) =>
  `/${file.replaceAll('\\', '/')}`
    .replace(/\/\([^)]+\)/g, '')
    .replace(/\[[^\]]+\]/g, '00000000-0000-4000-8000-0000000000aa')
    .replace(/(\/index)?\.tsx$/, '') || '/';

const links = readdirSync('app', { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.tsx') && !/(_layout|\+[\w-]+|\.web)\.tsx$/.test(file))
  .map(linkTo);

test.each(links)('%s renders', async (link) => {
  if (link === '/onboarding') fakeApi.reply({ 'GET /me': ok({ ...ME, complete: false, photos: [] }) });
  const app = await openApp(link, { signedIn: !FOR_VISITORS.includes(link) });

  expect(app.getPathname()).toBe(FORWARDS[link] ?? link);
  expect(screen.queryByText(commonStrings.t('crash.title'))).toBeNull();
  expect(screen.queryByLabelText(commonStrings.t('loading'))).toBeNull();
});

test('an unknown link says so', async () => {
  await openApp('/no/such/page');
  expect(screen.getByText('Nothing here')).toBeOnTheScreen();
});

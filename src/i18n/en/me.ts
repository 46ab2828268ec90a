import { defineStrings } from '..';

export const meStrings = defineStrings('me', {
  title: 'Me',
  nameAndAge: '{{name}}, {{age}}',
  verified: 'Verified',
  groups: { activity: 'Activity', profile: 'Profile', account: 'Account' },
  rows: {
    plans: 'My plans',
    communities: 'Communities',
    readings: 'Readings',
    editProfile: 'Edit profile',
    signs: 'Your signs',
  },
  signOut: {
    label: 'Sign out',
    title: 'Sign out?',
    message: 'To come back, you’ll need a new code sent to {{email}}.',
  },
});

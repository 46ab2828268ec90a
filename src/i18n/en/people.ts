import { defineStrings } from '..';

export const peopleStrings = defineStrings('people', {
  scope: 'People near {{city}}',
  verifiedOnly: 'Verified only',
  groups: { verified: 'Verified', unverified: 'Not verified yet' },
  empty: {
    filtered: 'Your filters may be hiding some people.',
    message: 'Nobody is within reach yet. A plan gives newcomers something to join.',
  },
  nameAndAge: '{{name}}, {{age}}',
  away: 'Roughly {{band}} away',
  visiting: 'Visiting',
  profile: {
    title: 'Profile',
    more: 'More options',
    photo: 'Photo {{number}} of {{name}}',
    interests: 'Interests',
    inCommon: 'Interests · {{count}} in common',
    plans: 'Plans together',
  },
});

import { defineStrings } from '..';

export const meStrings = defineStrings('me', {
  title: 'Me',
  nameAndAge: '{{name}}, {{age}}',
  underReview: 'Under review: hidden from others',
  verified: 'Verified',
  news: {
    requests_one: '{{count}} request is waiting',
    requests_other: '{{count}} requests are waiting',
    invitations_one: '{{count}} invitation is waiting',
    invitations_other: '{{count}} invitations are waiting',
    asked: '{{name}} has asked you',
    trip: '{{city}}, until {{to}}',
    pending: 'Pending',
  },
  groups: { activity: 'Activity', profile: 'You' },
  rows: {
    plans: 'My plans',
    communities: 'Communities',
    readings: 'Readings',
    connections: 'Connections',
    together: 'Together',
    travel: 'Travel mode',
    editProfile: 'Edit profile',
    signs: 'Your signs',
    verification: 'Verification',
    settings: 'Settings',
    staff: 'Staff',
  },
});

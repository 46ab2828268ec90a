import { defineStrings } from '..';

export const meStrings = defineStrings('me', {
  title: 'Me',
  nameAndAge: '{{name}}, {{age}}',
  underReview: 'Under review: hidden from others',
  verified: 'Verified',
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

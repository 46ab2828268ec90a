import { defineStrings } from '..';

export const settingsStrings = defineStrings('settings', {
  title: 'Settings',
  groups: { profile: 'Profile', app: 'App', account: 'Account', about: 'About' },
  rows: {
    editProfile: 'Profile, photos and city',
    signs: 'Your signs',
    support: 'Support',
    notifications: 'Notifications',
    blocked: 'Blocked list',
  },
  signOut: {
    label: 'Sign out',
    title: 'Sign out?',
    message: 'To come back, you’ll need a new code sent to {{email}}.',
  },
  about: {
    astrology:
      'Astrology here is for entertainment and self-reflection only, with no guarantee of compatibility or outcomes.',
    places: 'Place names come from GeoNames (geonames.org), under CC BY 4.0.',
  },
  notifications: {
    always: 'Everything goes to your inbox, whatever you choose here.',
    topics: 'Alert me about',
    mail: 'When the app is closed',
    switches: {
      plans: 'Plans',
      readings: 'Readings',
      messages: 'Messages',
      connections: 'Connections',
      communities: 'Communities',
      forecasts: 'Morning forecast',
      email: 'E-mail',
    },
    emailHint: 'Confirmations, changes and cancellations',
    permission: {
      unasked: 'This device hasn’t been asked to show notifications yet.',
      denied: 'Notifications are off for Local Plans on this device.',
      unavailable: 'Here, alerts show only while the app is open.',
    },
    allow: 'Allow notifications',
  },
});

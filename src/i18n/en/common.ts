import { defineStrings } from '..';

export const commonStrings = defineStrings('common', {
  appName: 'Local Plans',
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  done: 'Done',
  save: 'Save',
  clear: 'Clear {{label}}',
  retry: 'Try again',
  loading: 'Loading',
  signOut: 'Sign out',
  withCount: '{{label}}, {{count}} new',
  offline: 'Can’t reach the server. Reconnecting…',
  failure: {
    title: 'That didn’t load',
    offlineTitle: 'You’re offline',
    missingTitle: 'Not available',
    timeout: 'The server took too long to answer. Try again.',
    unreachable: 'Can’t reach the server. Check your connection and try again.',
    unexpected: 'Something went wrong on our side. Try again.',
  },
  discard: {
    title: 'Discard your changes?',
    message: 'What you typed hasn’t been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  field: { tooLong: 'Use at most {{max}} characters.', chooseDate: 'Choose a date', chooseTime: 'Choose a time' },
  place: {
    placeholder: 'Search for a city or area',
    none: 'No place is called “{{query}}”. Try the nearest town.',
    credit: 'Places from GeoNames, CC BY 4.0',
  },
  photo: {
    tooLarge: 'That photo is over {{megabytes}} MB. Choose a smaller one.',
    unreadable: 'That file can’t be read as a photo. Choose another one.',
  },
  tabs: { discover: 'Discover', chats: 'Chats', create: 'Create a plan', today: 'Today', me: 'Me' },
  notFound: { title: 'Nothing here', message: 'This link may be old or mistyped.', action: 'Go to Discover' },
  crash: { title: 'Something went wrong', message: 'This screen stopped working. Everything you saved is safe.' },
});

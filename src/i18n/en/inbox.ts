import { defineStrings } from '..';

export const inboxStrings = defineStrings('inbox', {
  title: 'Inbox',
  appName: 'Local Plans',
  newMessage: 'Sent you a message',
  unread: 'New',
  channel: 'Plans and messages',
  age: {
    now: 'Just now',
    minutes: '{{count}} min ago',
    hours: '{{count}} h ago',
    days_one: '1 day ago',
    days_other: '{{count}} days ago',
  },
  empty: {
    title: 'No news yet',
    message: 'Requests, confirmations and changes to your plans will show up here.',
    action: 'Find a plan',
  },
});

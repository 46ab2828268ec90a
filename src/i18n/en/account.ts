import { defineStrings } from '..';

export const accountStrings = defineStrings('account', {
  suspended: {
    title: 'Your account is suspended',
    message:
      'Others can’t see your profile, and the plans you were hosting are cancelled. If we got this wrong, tell us.',
    reason: 'Reason',
    contact: 'Contact support',
  },
  deletion: {
    title: 'Request data deletion',
    heading: 'Delete your account?',
    effects: {
      hidden: {
        title: 'You disappear at once',
        text: 'Your profile is hidden, and you’re signed out on every device.',
      },
      plans: { title: 'Your plans are cancelled', text: 'Your guests are told, and you leave the plans you joined.' },
      people: { title: 'Your connections end', text: 'Communities that you run pass to another member.' },
      messages: { title: 'Your messages stay', text: 'People you wrote to still see them, from “Deleted user”.' },
      erased: {
        title: 'The rest is erased in {{days}} days',
        text: 'Photos, birth data, readings and your address. After that, the address can sign up again.',
      },
    },
    action: 'Delete my account',
    confirm: { title: 'Delete for good?', message: 'This can’t be undone.', label: 'Delete' },
    done: 'Your account was deleted.',
  },
});

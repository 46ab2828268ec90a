import { defineStrings } from '..';

export const assistantStrings = defineStrings('assistant', {
  title: 'Ask the assistant',
  promise: 'It only suggests. Nothing is sent or published until you do it.',
  kindLabel: 'What to draft',
  plan: {
    name: 'A plan',
    question: 'What would you like to do?',
    example: 'A run on Saturday morning',
    ideas: { first: 'Coffee tomorrow', second: 'Something this weekend' },
    text: 'Description',
  },
  message: {
    name: 'A message',
    question: 'What would you like to say?',
    example: 'Invite them to a film on Friday',
    ideas: { first: 'Break the ice', second: 'Say thanks' },
    text: 'Your message',
  },
  planTitle: 'Title',
  when: '{{day}}, {{time}}',
  ask: 'Write a draft',
  again: 'Try another',
  use: 'Use',
  edit: 'Edit',
  discard: 'Discard',
  draft: 'Draft',
  left_one: '1 draft left today',
  left_other: '{{count}} drafts left today',
  backAtMidnight: 'You get {{count}} new drafts at midnight.',
  offline: 'The assistant needs a connection.',
  help: 'Help is available',
  replace: {
    title: 'Replace what you typed?',
    message: 'The draft takes the place of your title and description.',
    confirm: 'Replace',
  },
});

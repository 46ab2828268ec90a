import { defineStrings } from '..';

export const supportStrings = defineStrings('support', {
  title: 'Support',
  write: 'Write to support',
  report: { title: 'Report someone I met', hint: 'Even if they have blocked you' },
  emergency: 'If anyone is in danger, call your local emergency number first.',
  empty: { title: 'How can we help?', message: 'What you send us, and our answers, will be here.' },
  status: { open: 'Open', answered: 'Answered', closed: 'Closed' },
  form: {
    subject: 'Subject',
    subjectRequired: 'Say in a few words what this is about.',
    body: 'Message',
    bodyHint: 'Only our staff can read this.',
    bodyRequired: 'Write your message first.',
    send: 'Send',
  },
  thread: {
    title: 'Your ticket',
    you: 'You',
    staff: 'Support',
    open: 'We have your message. Our answer will show here.',
    closed: 'This ticket is closed. A reply opens it again.',
    reply: 'Your reply',
    send: 'Send reply',
  },
});

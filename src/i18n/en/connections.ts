import { defineStrings } from '..';

export const connectionStrings = defineStrings('connections', {
  title: 'Connections',
  connect: 'Connect',
  message: 'Message',
  messageTo: 'Message {{name}}',
  findPeople: 'Find people',
  kinds: { social: 'Social', romantic: 'Romantic' },
  lists: {
    pending: {
      label: 'Pending',
      title: 'No requests waiting',
      message: 'Requests that you send and receive wait here.',
    },
    accepted: { label: 'Accepted', title: 'No connections yet', message: 'Open a profile and ask to connect.' },
    declined: {
      label: 'Declined',
      title: 'Nothing declined',
      message: 'Requests that you decline stay here, in case you change your mind.',
    },
  },
  standing: {
    sent: 'Request sent',
    received: 'Wants to connect',
    accepted: 'Connected',
    declined: 'You declined',
    ended: 'Your request has ended. {{name}} can still ask you.',
  },
  context: {
    message: '“{{message}}”',
    interest: 'In common: {{interest}}',
    plan: 'Shared plan: {{title}}',
    hiddenPlan: 'A shared plan',
  },
  ask: {
    title: 'Connect with {{name}}',
    kind: 'Kind of connection',
    friendsOnly: 'Romantic is off, because one of you is here for friends only.',
    context: 'Start with',
    contexts: { message: 'A message', interest: 'A common interest', plan: 'A shared plan' },
    fields: { message: 'Your message', interest: 'Interest', plan: 'Plan' },
    required: { message: 'Write a message.', interest: 'Choose an interest.', plan: 'Choose a plan.' },
    placeholder: 'Say what caught your eye',
    hint: 'If {{name}} accepts, this is the first line of your chat.',
    send: 'Send request',
  },
  moves: {
    keep: 'Keep it',
    accept: { label: 'Accept', spoken: 'Accept {{name}}', done: 'You and {{name}} are connected' },
    decline: { label: 'Decline', spoken: 'Decline {{name}}', done: 'Declined. {{name}} won’t be told.' },
    withdraw: {
      label: 'Withdraw request',
      spoken: 'Withdraw request to {{name}}',
      title: 'Withdraw your request?',
      message: 'This is final: you can’t ask {{name}} again.',
      done: 'Request withdrawn',
    },
    remove: {
      label: 'Remove connection',
      spoken: 'Remove connection with {{name}}',
      title: 'Remove {{name}}?',
      message: 'Your chat ends for both of you, and so does Together if you share it.',
      done: 'Connection removed',
    },
  },
});

import { defineStrings } from '..';

export const togetherStrings = defineStrings('together', {
  title: 'Together',
  intro: 'A private space for two, with your own plans and one forecast a day to share.',
  nobody: {
    title: 'Nobody to ask yet',
    message: 'You can ask someone once you are connected and have a confirmed plan in common.',
  },
  ask: 'Ask',
  askSpoken: 'Ask {{name}}',
  standing: {
    sent: 'You asked {{name}} to start Together.',
    received: '{{name}} asked to start Together: a private space for two, with your own plans and a shared forecast.',
    pausedByMe: 'You paused Together. There is no forecast and no notices until you resume.',
    pausedByThem: '{{name}} paused Together, and can resume it.',
  },
  moves: {
    accept: 'Accept',
    decline: 'Decline',
    withdraw: 'Withdraw request',
    pause: 'Pause',
    resume: 'Resume',
    end: 'End Together',
  },
  ending: {
    title: 'End Together with {{name}}?',
    message: 'You stay connected, and plans that you both accepted still stand.',
  },
  declining: { title: 'Decline this plan?', message: 'It is cancelled, and {{name}} is told.' },
  forecast: 'Today, for the two of you',
  plans: {
    title: 'Plans for two',
    propose: 'Propose a plan',
    empty: 'Nothing planned yet',
    emptyMessage: 'Only the two of you can see these plans, and each gets a reading.',
    proposed: '{{name}} proposed this plan for the two of you.',
  },
});

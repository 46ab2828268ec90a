import { defineStrings } from '..';

export const onboardingStrings = defineStrings('onboarding', {
  staffConsole: 'Open the staff console instead',
  progress: 'Step {{step}} of {{steps}}',
  continue: 'Continue',
  finish: 'Finish',
  name: { title: 'What should we call you?', lead: 'A first name is plenty. It shows on your profile and your plans.' },
  birth: {
    title: 'The day you were born',
    lead: 'Time and place are optional. They help work out your signs, and nobody else sees them.',
  },
  signs: { title: 'Your signs', lead: 'Your sun sign is enough for a full reading.' },
  city: { title: 'Where do you make plans?', lead: 'Others see your city and a rough distance, never where you are.' },
  tastes: { title: 'What brings you here?', lead: 'This helps the right people find you. You can change it any time.' },
  showcase: { title: 'Show who you are', lead: 'One photo and one answer, and you’re in.' },
  signOut: { title: 'Sign out?', message: 'The steps you finished are saved. Sign in as {{email}} to carry on.' },
});

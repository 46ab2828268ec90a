import { defineStrings } from '..';

export const signStrings = defineStrings('signs', {
  title: 'Your signs',
  saved: 'Signs saved',
  birth: {
    title: 'Birth details',
    date: 'Birth date',
    dateHint: 'Only support can change this.',
    time: 'Birth time (optional)',
    timeHint: 'As the clocks showed where you were born.',
    place: 'Birth place (optional)',
    placeNotChosen: 'Choose your birth place from the list, or clear this field.',
    placeHint: 'Type the town, then choose it from the list.',
  },
  sun: {
    label: 'Your sun sign',
    named: 'Sun in {{sign}}',
    shown: 'The only sign that others see.',
    changeover: 'The Sun changed sign around your birth, so the choice is yours.',
  },
  more: {
    title: 'More signs, if you like',
    privacy:
      'These make readings richer and are never shown to anyone. Someone determined could still work them out from the scores, so they start off.',
    off: 'Off',
    pick: 'Your {{body}} sign',
    clear: 'Turn off {{body}}',
  },
  bodies: {
    moon: { name: 'Moon', adds: 'Moods, and what comforts you' },
    rising: { name: 'Rising', adds: 'The first impression you make' },
    mercury: { name: 'Mercury', adds: 'How you talk and listen' },
    venus: { name: 'Venus', adds: 'How you show affection' },
    mars: { name: 'Mars', adds: 'Your drive and your pace' },
  },
  suggest: {
    open: 'Work them out for me',
    title: 'From your birth details',
    lead: 'Keep the ones you want. Nothing is used until you accept and save.',
    unsure: 'It changed sign around then. A birth time and place would settle it.',
    clockChange: 'It could be either: the clocks changed in the hour you were born.',
    needsBirth: 'Needs your birth time and place.',
    addBirth: 'Add time and place',
    checkRising: 'Please check this one. Clock records before 1970 can be an hour off.',
    accept_zero: 'Choose a sign to use',
    accept_one: 'Use this sign',
    accept_other: 'Use these {{count}} signs',
  },
});

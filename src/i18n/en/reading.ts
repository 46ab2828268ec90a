import { defineStrings } from '..';

export const readingStrings = defineStrings('reading', {
  title: 'Cosmic Tea',
  withPartner: 'Cosmic Tea with {{name}}',
  brewing: 'Brewing…',
  unavailable: 'Reading unavailable, try again',
  notGoingAhead: 'Not going ahead',
  overallSpoken: 'Overall score {{score}} out of 100',
  optIn: {
    title: 'Cosmic Tea readings',
    hint: 'Get a reading with anyone here who also turns this on. Nobody sees your choice unless it’s mutual.',
    waiting: 'A reading will appear here as soon as it’s mutual.',
  },
});

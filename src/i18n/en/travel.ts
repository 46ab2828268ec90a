import { defineStrings } from '..';

export const travelStrings = defineStrings('travel', {
  title: 'Travel mode',
  intro:
    'See a city’s plans, people and communities before you get there. On your dates, people there see you with a Visiting tag. Nobody sees the dates.',
  city: { label: 'City', required: 'Choose a city from the list.' },
  from: { label: 'First day', required: 'Choose the first day.' },
  to: { label: 'Last day', required: 'Choose the last day.', hint: 'Up to {{days}} days in all.' },
  save: 'Explore this city',
  end: {
    label: 'End trip',
    title: 'End this trip?',
    message: 'Discover goes back to your own city, and the Visiting tag goes.',
  },
  banner: '{{city}} · {{from}} – {{to}}',
  exit: 'Exit',
  exited: 'Your trip is still on. You’ll find it in Me, under Travel mode.',
  exitSpoken: 'Exit travel mode',
});

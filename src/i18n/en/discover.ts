import { defineStrings } from '..';

export const discoverStrings = defineStrings('discover', {
  title: 'Discover',
  segments: { plans: 'Plans', communities: 'Communities', people: 'People' },
  thisWeek: 'Plans this week near {{city}}',
  duringTrip: 'Plans during your trip to {{city}}',
  myPlans: 'My plans',
  empty: {
    title: 'Nothing nearby yet — create the first plan.',
    message: 'A coffee or a walk is enough. People near you can ask to join.',
    filteredTitle: 'Nothing matches these filters',
    filtered: 'Your filters may be hiding some plans.',
    create: 'Create the first plan',
    clear: 'Clear filters',
  },
  filters: {
    label: 'Filters',
    band: {
      name: 'Distance',
      hint: 'Distances are approximate, because nobody’s exact location is used.',
      upTo: 'Up to about {{km}} km',
    },
    category: { name: 'Category', any: 'Any category' },
    intent: {
      name: 'Intent',
      hint: 'What the host is here for.',
      any: 'Any intent',
      friends: 'Friends',
      dating: 'Dating',
      both: 'Friends and dating',
      open: 'Open to anything',
    },
  },
});

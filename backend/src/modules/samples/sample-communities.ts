import type { NewCommunityBody } from '../../../../contract/communities';
import type { SampleName, SamplePlan } from './sample-city';

export interface SampleCommunity extends Omit<NewCommunityBody, 'city_id'> {
  members: SampleName[];
  asking?: SampleName;
  invited?: SampleName;
  chat: [SampleName, string][];
  /** Its host owns the community. */
  plan: SamplePlan;
}

export const SAMPLE_COMMUNITIES: SampleCommunity[] = [
  {
    name: 'Riverside Runners',
    type: 'habit',
    join_mode: 'open',
    description: 'We run along the Tagus at talking pace and finish at a bakery. Nobody is left behind.',
    members: ['gus', 'noor', 'tiago', 'marta'],
    chat: [
      ['amara', 'Welcome, everyone. Sunday is flat all the way, I promise.'],
      ['gus', 'You said that about Graça.'],
      ['noor', 'Can I bring the dog? She is faster than me.'],
    ],
    plan: {
      host: 'amara',
      title: 'Sunday run to Belém',
      category: 'sport',
      spots: 25,
      weekday: 7,
      hour: 9,
      hours: 2,
      area: 'lisbon',
      place_name: 'Cais do Sodré, by the ferry gates',
      description: 'Seven flat kilometres, then custard tarts and the train back.',
      going: ['gus', 'noor'],
    },
  },
  {
    name: 'Slow Readers',
    type: 'interest',
    join_mode: 'approval',
    description: 'One short book at a time. Come even if you are only on chapter two.',
    members: ['jun', 'leonor'],
    asking: 'farid',
    chat: [
      ['marta', 'The next one is under 200 pages, as requested.'],
      ['jun', 'No spoilers, please. I am saving the end for the tram.'],
    ],
    plan: {
      host: 'marta',
      title: 'Quiet reading hour',
      category: 'culture',
      spots: 8,
      weekday: 3,
      hour: 19,
      hours: 2,
      area: 'alvalade',
      place_name: 'The garden of the Coruchéus library',
      description: 'An hour of reading side by side, and an hour of talking about it.',
      going: ['jun'],
    },
  },
  {
    name: 'Lisbon Supper Table',
    type: 'city',
    join_mode: 'invite',
    description: 'Neighbours who take turns to cook. The table is small, so we grow by invitation.',
    members: ['leonor', 'farid'],
    invited: 'marta',
    chat: [
      ['tiago', 'My turn this week. Is there anything that you don’t eat?'],
      ['leonor', 'Only coriander. I’ll bring the wine.'],
    ],
    plan: {
      host: 'tiago',
      title: 'Friday supper',
      category: 'food',
      spots: 6,
      weekday: 5,
      hour: 20,
      hours: 3,
      area: 'lisbon',
      place_name: 'The shared kitchen in Mouraria',
      description: 'I make the rice. Bring something to go with it.',
      going: ['leonor'],
    },
  },
];

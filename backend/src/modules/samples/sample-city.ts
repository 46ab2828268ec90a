import type { Category, Intent, Interest } from '../../../../contract/catalog';
import type { Sign } from '../../../../contract/zodiac';

/** Made-up members and plans for local mode. Every screen marks them as samples. */

export const SAMPLE_ZONE = 'Europe/Lisbon';

/** GeoNames ids. */
export const SAMPLE_AREAS = { lisbon: 2267057, alvalade: 6930162, benfica: 2270962, almada: 2271961, oeiras: 2265464 };

export interface SampleMember {
  display_name: string;
  birth_date: string;
  area: keyof typeof SAMPLE_AREAS;
  intent: Intent;
  interests: Interest[];
  prompt_id: number;
  prompt_answer: string;
  moon_sign?: Sign;
  venus_sign?: Sign;
  verified?: true;
}

export const SAMPLE_MEMBERS = {
  marta: {
    display_name: 'Marta',
    birth_date: '1993-08-04',
    area: 'lisbon',
    intent: 'both',
    interests: ['coffee', 'books', 'film', 'hiking'],
    prompt_id: 1,
    prompt_answer: 'A market, a second-hand bookshop and nowhere to be until six.',
    moon_sign: 'taurus',
    venus_sign: 'cancer',
    verified: true,
  },
  tiago: {
    display_name: 'Tiago',
    birth_date: '1991-11-30',
    area: 'lisbon',
    intent: 'open',
    interests: ['film', 'cycling', 'cooking', 'jazz'],
    prompt_id: 4,
    prompt_answer: 'Why every good film has a scene in a kitchen.',
    moon_sign: 'virgo',
    verified: true,
  },
  amara: {
    display_name: 'Amara',
    birth_date: '1995-04-11',
    area: 'alvalade',
    intent: 'friends',
    interests: ['running', 'podcasts', 'baking'],
    prompt_id: 6,
    prompt_answer: 'Banana bread, and a route with no hills. Few hills.',
    verified: true,
  },
  jun: {
    display_name: 'Jun',
    birth_date: '1989-02-07',
    area: 'benfica',
    intent: 'friends',
    interests: ['chess', 'quizzes', 'tea', 'history'],
    prompt_id: 2,
    prompt_answer: 'Anything with a scoreboard.',
  },
  leonor: {
    display_name: 'Leonor',
    birth_date: '1987-10-09',
    area: 'lisbon',
    intent: 'dating',
    interests: ['museums', 'painting', 'wine', 'travel'],
    prompt_id: 7,
    prompt_answer: 'Getting the window seat on the ferry.',
    moon_sign: 'pisces',
    verified: true,
  },
  farid: {
    display_name: 'Farid',
    birth_date: '1996-06-02',
    area: 'almada',
    intent: 'both',
    interests: ['photography', 'surfing', 'languages'],
    prompt_id: 5,
    prompt_answer: 'The view of Lisbon, which Lisbon can’t have.',
  },
  noor: {
    display_name: 'Noor',
    birth_date: '1998-03-05',
    area: 'oeiras',
    intent: 'open',
    interests: ['volunteering', 'swimming', 'dogs', 'yoga'],
    prompt_id: 3,
    prompt_answer: 'A sea swim in every month, February included.',
  },
  gus: {
    display_name: 'Gus',
    birth_date: '1984-01-12',
    area: 'alvalade',
    intent: 'friends',
    interests: ['jazz', 'guitar', 'restaurants', 'running'],
    prompt_id: 8,
    prompt_answer: 'Portuguese that is good enough to argue in.',
  },
} satisfies Record<string, SampleMember>;

export type SampleName = keyof typeof SAMPLE_MEMBERS;

export function sampleEmail(name: SampleName): string {
  return `${name}@example.com`;
}

export interface SamplePlan {
  host: SampleName;
  title: string;
  category: Category;
  spots: number;
  /** 1 is Monday. The plan comes round every week. */
  weekday: 1 | 2 | 3 | 4 | 5 | 6 | 7;
  hour: number;
  hours: number;
  area: keyof typeof SAMPLE_AREAS;
  place_name: string;
  description: string;
  going?: SampleName[];
  waiting?: { name: SampleName; message: string };
}

export const SAMPLE_PLANS: SamplePlan[] = [
  {
    host: 'marta',
    title: 'Coffee and a book swap',
    category: 'coffee',
    spots: 1,
    weekday: 6,
    hour: 10,
    hours: 1,
    area: 'lisbon',
    place_name: 'The kiosk in Jardim da Estrela',
    description: 'Bring one book that you loved and leave with one of mine.',
    waiting: { name: 'tiago', message: 'I have a novel that I keep pressing on people. Coffee is on me.' },
  },
  {
    host: 'amara',
    title: 'Easy 5 km before work',
    category: 'sport',
    spots: 6,
    weekday: 2,
    hour: 7,
    hours: 1,
    area: 'alvalade',
    place_name: 'By the lake in Campo Grande',
    description: 'Talking pace. Nobody gets left behind.',
    going: ['gus', 'noor'],
  },
  {
    host: 'jun',
    title: 'Board games for beginners',
    category: 'games',
    spots: 4,
    weekday: 3,
    hour: 19,
    hours: 3,
    area: 'benfica',
    place_name: 'The library café, long table',
    description: 'I bring the games and explain the rules in under five minutes.',
    going: ['farid'],
  },
  {
    host: 'leonor',
    title: 'One gallery, one glass',
    category: 'date',
    spots: 1,
    weekday: 5,
    hour: 18,
    hours: 2,
    area: 'lisbon',
    place_name: 'Main entrance of the Gulbenkian',
    description: 'We each pick a painting to take home, then defend the choice.',
  },
  {
    host: 'farid',
    title: 'Sunset photo walk on the quay',
    category: 'outdoors',
    spots: 5,
    weekday: 7,
    hour: 17,
    hours: 2,
    area: 'almada',
    place_name: 'Cacilhas ferry terminal',
    description: 'A phone is camera enough. Flat all the way.',
    going: ['marta', 'leonor'],
  },
  {
    host: 'noor',
    title: 'Beach clean, then a swim',
    category: 'volunteering',
    spots: 12,
    weekday: 6,
    hour: 14,
    hours: 3,
    area: 'oeiras',
    place_name: 'West end of Santo Amaro beach',
    description: 'Gloves and bags provided. The swim is optional.',
    going: ['amara'],
  },
  {
    host: 'gus',
    title: 'Open jazz session',
    category: 'music',
    spots: 3,
    weekday: 4,
    hour: 21,
    hours: 2,
    area: 'lisbon',
    place_name: 'Praça da Alegria, by the fountain',
    description: 'I go to listen. Come and tell me what I am hearing.',
    going: ['tiago'],
  },
  {
    host: 'tiago',
    title: 'Market lunch, one dish each',
    category: 'food',
    spots: 3,
    weekday: 1,
    hour: 13,
    hours: 1,
    area: 'lisbon',
    place_name: 'Campo de Ourique market, main door',
    description: 'Everyone orders something new and we share.',
  },
];
